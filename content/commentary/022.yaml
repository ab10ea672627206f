- from: 1
  to: 10
  text: Hac sûresi, anneye emzirdiği yavrusunu unutturacak kadar şiddetli olan kıyamet sarsıntısıyla açılır. Dirilişten şüphe edenlere, gözleriyle izleyebilecekleri iki delil sunulur. Birincisi insanın nutfe, alaka ve mudga denilen rahimdeki evrelerden çocukluğa, olgunluğa ve yaşlılığa uzanan yolculuğudur. İkincisi, kurumuş toprağın yağmurla kabarıp yeşermesidir. Bunları gerçekleştiren kudret, kabirdekilere de hayat verecektir. Bilgiye, rehbere ve aydınlatıcı bir kitaba dayanmadan Allah hakkında kibirle tartışanlar uyarılır; görecekleri karşılık kendi yaptıklarının sonucudur.
- from: 11
  to: 22
  text: "Allah'a “bir kenardan” kulluk eden kişi, inancını çıkarına bağlayan kimsedir: İşleri iyi giderse memnun olur, sınanınca geri döner ve iki dünyayı da yitirir. Fayda vermeyen varlıklara yalvarması veya Allah'ın yardımına öfkelenmesi kimseye bir şey kazandırmaz. Farklı inanç toplulukları arasındaki son hüküm kıyamette Allah'a aittir. Secde âyeti olan 18. âyet, güneşten ağaçlara kadar bütün varlığın O'na boyun eğdiğini bildirir. Ardından Rableri hakkında çekişen iki taraftan, inkârı seçenlerin ağır azabı tasvir edilir."
- from: 23
  to: 25
  text: "Önceki âyetlerdeki ateşten giysilerin karşısına, müminlerin cennetteki ipek elbiseleri, altın ve inci süsleri konur. Onların eriştirildiği “güzel söz”, kelime-i tevhid veya cennetteki hamd ve selâm olarak açıklanmıştır. Ardından hac konusuna giriş yapılır: Mescid-i Harâm, Mekke'de oturanla uzaktan gelenin eşit olduğu bir mâbeddir. İnsanları oradan alıkoyanlar ve bu kutsal yerde haksızlığa yönelenler acı bir azapla uyarılır. Burada geçen “ilhâd” kelimesi, doğru yoldan sapmak ve haktan ayrılmak anlamına gelir."
- from: 26
  to: 33
  text: "Kâbe'nin baştan beri tevhid için kurulduğu, Hz. İbrâhim'e verilen görevlerle hatırlatılır: Allah'ın evini ibadet edenler için temiz tutmak ve insanları hacca davet etmek. Uzak yollardan gelenler Allah'ın adını anar, kurbanlarından yoksulları doyurur, adaklarını yerine getirip tavaf ederler. “Beyt-i Atîk”, Kâbe'nin kadîm ve değerli oluşunu anlatır. Putlarla yalan söz aynı uyarıda birleştirilir; şirk, gökten düşüp savrulmaya benzetilir. “Şeâir”, yani dinin simgeleri karşısında gösterilen saygının kaynağı ise kalpteki takvâdır."
- from: 34
  to: 38
  text: "Kurbanın bütün ümmetlerde bulunan bir ibadet olduğu ve rızkı veren tek Allah'ın adını anma amacı taşıdığı bildirilir. Müjdelenen “muhbitler”, O anıldığında yüreği ürperen, sabreden, namaz kılan ve paylaşan alçak gönüllü kullardır. Kurban etinde, ihtiyacını söyleyen kadar söylemeyen yoksul da gözetilir. Otuz yedinci âyet ibadetin özünü açıklar: Allah katında değer taşıyan, et ve kan değil, kulun takvâsıdır. Son âyetteki müminleri savunma vaadi, hemen ardından gelecek savaş iznine zemin hazırlar."
- from: 39
  to: 48
  text: Bu âyetler, yaygın kabule göre Müslümanlara savaş izni veren ilk âyetlerdir. İznin gerekçesi, saldırıya uğramaları ve yalnız inançları yüzünden yurtlarından sürülmeleridir. Zulme karşı konulmazsa mescidlerle birlikte manastır, kilise ve havraların da yıkılacağı belirtilir. Güç kazanan müminlerden beklenen namaz, zekât ve iyiliği yaymaktır. Peygamberlerini yalanlayan kavimlerden kalan ıssız kuyular ve saraylar ibret olarak gösterilir; asıl körlük bunları anlamayan kalbin körlüğüdür. Azabı acele isteyenlere, Allah katındaki zaman ölçüsünün insanlarınkine benzemediği hatırlatılır.
- from: 49
  to: 57
  text: Hz. Peygamber'in görevinin açıkça uyarmak olduğu belirtilir; inananlara bağışlanma vaat edilirken âyetleri etkisiz kılmaya çalışanlar ikaz edilir. Şeytan her peygamberin davetine bir şeyler karıştırmaya uğraşmış, fakat Allah bunları boşa çıkarıp vahyini korumuştur. Elli ikinci âyetteki “temennî”, hem arzu etmek hem okumak anlamında açıklanmıştır. Ortaya atılan şüpheler, kalbi hasta ve katı olanlar için sınava dönüşür; ilim sahiplerinin ise bağlılığı artar. Kuşkuda direnenlerle inananlar arasındaki hüküm, bütün egemenliğin Allah'a ait olduğu gün verilecektir.
- from: 58
  to: 64
  text: Allah yolunda yurdunu terk edenlere, ister öldürülsünler ister ecelleriyle ölsünler, güzel bir rızık ve razı olacakları bir yurt vaat edilir. Uğradığı haksızlığa ölçüyü aşmadan karşılık verip yeniden saldırıya uğrayana da ilâhî yardım sözü verilir; bu sözün af ve mağfiretle bitmesi dikkat çekicidir. Geceyle gündüzü birbirine katan, yağmurla toprağı yeşerten Allah, mazlumun hâlini değiştirmeye de kadirdir. Âyet sonlarındaki isimlerden Halîm cezada acele etmeyeni, Latîf en ince işleri bilip lütfedeni anlatır.
- from: 65
  to: 72
  text: Yeryüzünün insanın hizmetine verilmesi, gemilerin yüzmesi ve göğün ayakta tutulması Allah'ın şefkatinin eserleri olarak anılır. Hayatı da ölümü de O verdiği hâlde insan nankörlük edebilmektedir. Her ümmet için belirlenen “mensek”, ibadet yolu ve usulü demektir. Hz. Peygamber'den bu konuda çekişmeye girmeden davetini sürdürmesi, anlaşmazlığın hükmünü her şeyi bilen Allah'a bırakması istenir. İnançları hiçbir bilgiye dayanmayan müşrikler ise âyetleri duyunca öfkelenmekte, okuyanlara saldıracak hâle gelmektedir; onlara âhiretteki ateş hatırlatılır.
- from: 73
  to: 78
  text: "Sahte ilâhların âcizliği sinek örneğiyle gösterilir: Hepsi birleşse onu yaratamaz, kaptığı şeyi bile geri alamazlar. Şirkin kökünde, Allah'ın büyüklüğünü gereğince tanımamak vardır. Elçileri O'nun seçtiği belirtildikten sonra müminler rükûa, secdeye, iyiliğe ve O'nun uğrunda bütün güçleriyle gayrete çağrılır. Hz. İbrâhim'in yolu olan bu dinde insanı çaresiz bırakacak bir güçlük yoktur. “Müslüman” adını taşımak, insanlığa şahit ve örnek olma sorumluluğu getirir. Sûre namaz, zekât ve Allah'a sımsıkı bağlanma çağrısıyla tamamlanır."
