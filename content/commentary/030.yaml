- from: 1
  to: 10
  text: Sûreye adını veren Rumlar, o yıllarda Sâsânîler karşısında ağır yenilgiye uğrayan Bizanslılardır. Mekkeli müşrikler bu sonuca sevinmiş, Müslümanlar ise kitap ehlinin yenilmesine üzülmüştü. Âyetler, birkaç yıl içinde durumun tersine döneceğini haber vermiş ve Bizans gerçekten galip gelmiştir. Kullanılan “bid'” kelimesi üç ile dokuz arasındaki sayıları anlatır. Hayatın yalnız görünen yüzünü bilenler, yaratılışın amacı üzerinde düşünmeye çağrılır. Toprağı işleyip ülkeler imar etmiş daha güçlü toplumlar da âyetlerle alay ederek kendi sonlarını hazırlamıştır.
- from: 11
  to: 19
  text: Yaratmayı başlatan Allah onu tekrarlayacak, kıyamette insanlar iki gruba ayrılacaktır. Suçlular umutlarını yitirip ortak koştukları varlıklardan destek bulamazken iman edip iyi işler yapanlar bir cennet bahçesinde sevinç içinde ağırlanır. Ardından akşam, sabah, gün sonu ve öğle vakitlerinde Allah'ı tesbih ve hamd ile anma çağrısı gelir; İbn Abbas'tan nakledilen açıklamaya göre bu âyetler beş vakit namaza işaret eder. Cansızdan canlının çıkması ve kuruyan toprağın yeniden yeşermesi, insanın dirilişinin göz önündeki örnekleridir.
- from: 20
  to: 27
  text: "Art arda altı âyet aynı ifadeyle başlayarak Allah'ın varlığına ve kudretine işaret eden delilleri sayar: topraktan yaratılış, eşler, dillerin ve renklerin çeşitliliği, uyku ve çalışma, şimşek ve yağmur, göğün ve yerin ayakta duruşu. Evlilik, eşlerin birbirinde huzur bulmasıyla, “meveddet” denilen sevgiyle ve merhametle tanımlanır. İnsanların farklı dil ve renklere sahip olması da göklerin yaratılışıyla birlikte anılan bir âyettir. Bütün bunları ilk kez var eden için, insanları tek bir çağrıyla yeniden diriltmekte hiçbir güçlük yoktur."
- from: 28
  to: 40
  text: Kölelerini mallarına ortak etmeye razı olmayan müşriklere, Allah'ın kullarını O'na nasıl ortak saydıkları sorulur. Ardından insan, “fıtrat”a uygun olan dine yönelmeye çağrılır; fıtrat, yaratılıştan gelen hakkı tanıma ve kabul etme yatkınlığıdır. Darda kalanın Rabbine yalvarması bunun izidir; dini parçalamak, bollukta şımarıp sıkıntıda umutsuzluğa düşmek ise kınanır. Rızkı Allah verdiğine göre onda akrabanın, yoksulun ve yolcunun hakkı vardır. Çoğalsın diye verilen faiz O'nun katında artmaz; gerçekten katlanan, rızası için verilen zekâttır.
- from: 41
  to: 53
  text: Karada ve denizde görülen “fesat”, yani düzenin bozulması, insanların kendi yaptıklarına bağlanır. Sonuçların bir kısmının tattırılması, yanlıştan dönmeleri içindir. Geri çevrilemeyecek gün gelmeden doğru dine yönelenler, kendi geleceklerini hazırlamış olurlar. Rüzgârın bulutları yayması ve umudunu kesmiş insanların yağmurla sevinmesi, hem ilâhî rahmetin hem dirilişin işareti olarak anlatılır. Ne var ki aynı insanlar ekinleri sararınca nankörlük edebilmektedir. Hz. Peygamber'e, müminlere yardımın ilâhî bir söz olduğu, çağrısını ise ancak gönlünü açanların duyacağı bildirilir.
- from: 54
  to: 60
  text: "İnsan ömrü tek bir âyette özetlenir: çocukluğun zayıflığı, gençliğin gücü, ardından yine zayıflık ve ağaran saçlar. Bu değişimi yöneten insanın kendisi değildir. Kıyamette suçlular pek az kaldıklarına yemin edecek, ilim ve iman sahipleri ise onlara inkâr ettikleri diriliş gününe vardıklarını söyleyecektir. Kur'an'da her türlü örnek verildiği için o gün mazeret geçmez. Allah'ın vaadini haber vererek başlayan sûre aynı vaadi hatırlatarak biter; Hz. Peygamber'den sabretmesi ve inanmayanların tavrı karşısında sarsılmaması istenir."
