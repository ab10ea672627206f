- from: 1
  to: 13
  text: Kasas sûresi Hz. Mûsâ'nın hayatını doğumundan başlayarak anlatır. Firavun halkı sınıflara bölmüş, ezdiği topluluğun erkek çocuklarını öldürtmektedir; Allah ise o güçsüzleri önder kılmayı dilemiştir. Annesine, bebeğini suya bırakması ilham edilir ve ona yeniden kavuşacağı müjdelenir. Çocuk, Firavun'un eşinin şefkatiyle, kendisini yok etmek isteyenlerin sarayında korunur. Hiçbir sütanneyi kabul etmeyince ablasının önerisiyle annesine döner. Yüreği dayanamayacak hâle gelen bir annenin güçlendirilmesi ve verilen sözün gerçekleşmesi, ilâhî takdirin sessizce işleyişini gösterir.
- from: 14
  to: 21
  text: Olgunluk çağına erişen Hz. Mûsâ, şehirde kavga eden iki kişiden kendi halkından olanın yardımına koşar; attığı yumruk, istemeden ötekinin ölümüne yol açar. Mazeret aramaz, hatasını kabul edip af diler ve bağışlanır. Bir daha suçlulara arka çıkmayacağına söz verir. Ertesi gün aynı adamı yine kavga içinde bulur ve olay açığa çıkar. Şehrin uzak ucundan gelen iyi niyetli biri, yöneticilerin onu öldürmeyi görüştüğünü haber verir. Peygamberliğinden önceki bu olay, zalimlerden kurtulma duasıyla Mısır'dan ayrılmasıyla sonuçlanır.
- from: 22
  to: 28
  text: Medyen'e yalnız bir yolcu olarak varan Hz. Mûsâ, su başında çobanların çekilmesini bekleyen iki kadının hayvanlarını karşılık istemeden sular. Sonra gölgede, Rabbinden gelecek her iyiliğe muhtaç olduğunu dile getirir. Bu duanın ardından güvenli bir barınak, iş ve aile bulur. Kızlardan birinin onu överken andığı güç ve güvenilirlik, işi ehline vermenin iki ölçüsüdür. Yaşlı babayla yapılan anlaşmada süre açıkça belirlenir, çalışana zorluk çıkarılmayacağı söylenir ve Allah vekil tutulur. Kur'an bu babanın adını belirtmez.
- from: 29
  to: 42
  text: Medyen'deki süresini tamamlayan Hz. Mûsâ, ailesiyle yoldayken Tûr tarafında ilâhî hitaba erişir ve iki mûcizeyle görevlendirilir. Kendisinden daha açık konuşan Hz. Hârûn'u yardımcı olarak ister; dileği kabul edilir. Firavun ise daveti sihir sayar, ilâhlık iddiasını yineler ve alay ederek Hâmân'a göğe yükselen bir kule yaptırmak ister. Bu kibrin ardında hesaba çekilmeyeceği zannı vardır. Ordusuyla denize gömülür. Sûrenin başında ezilenlere vaat edilen önderliğin karşısında, Firavun ve adamları insanları ateşe çağıran önderler olarak anılır.
- from: 43
  to: 50
  text: "Tevrat'ın insanlara basîret, hidayet ve rahmet olarak verildiği belirtildikten sonra kıssadan bir delil çıkarılır: Hz. Muhammed ne Tûr'da ne Medyen'de bulunmuştur; bu olayları ancak vahiyle bilmektedir. Onun gönderilişi, uyarıcı görmemiş bir toplum için rahmettir ve mazeretleri ortadan kaldırır. Hz. Mûsâ'ya verilenin benzerini isteyenlere, onun getirdiğinin de inkâr edildiği hatırlatılır. Her iki kitabı reddedenlerden daha doğru bir rehber getirmeleri istenir. Bunu yapamamaları, itirazlarının hakikat arayışından değil, kendi arzularına uymaktan kaynaklandığını gösterir."
- from: 51
  to: 60
  text: Önceki kitaplara inanıp Kur'an'ı da tasdik edenlere iki kat ödül vaat edilir; onlar kötülüğe iyilikle karşılık verir, boş söze selâm deyip geçerler. Elli altıncı âyet, Hz. Peygamber'in çok sevdiği birini bile kendi isteğiyle hidayete erdiremeyeceğini, bunun yalnız Allah'ın elinde olduğunu bildirir. İman ederlerse yurtlarından olacaklarını söyleyen Mekkelilere, güvenliği ve rızkı zaten Allah'ın verdiği hatırlatılır. Şehirleri yıkıma götüren, şımarıklık ve zulümdür; kaybetmekten korktukları dünya nimetleri ise geçicidir.
- from: 61
  to: 75
  text: "Allah'ın güzel vaadine kavuşanla geçici refahın ardından azaba götürülen bir değildir. Mahşerde müşriklere iki soru yöneltilir: Ortak saydıkları varlıklar nerededir ve elçilere ne karşılık vermişlerdir? Saptıran önderler takipçilerinden uzaklaşır, yardım çağrıları cevapsız kalır. Tövbe edenler için ise kurtuluş umudu vardır. Yaratmanın ve seçmenin Allah'a ait olduğu, gecenin yahut gündüzün hiç bitmediği bir dünya düşündürülerek anlatılır; “sermed” kesintisiz demektir. Dinlenme ve çalışma vakitlerinin birbirini izlemesi, alışıldığı için fark edilmeyen bir rahmettir."
- from: 76
  to: 88
  text: Hz. Mûsâ'nın kavminden olan Kārûn, servetini yalnız kendi bilgisine bağlayarak şımarır. Ona dünyadan nasibini unutmadan âhireti araması, gördüğü iyiliği başkalarına da yapması öğütlenmiştir. İhtişamına imrenenler, eviyle birlikte yere batırıldığını görünce bilgi sahiplerinin haklılığını anlarlar. Âhiret yurdu, üstünlük ve bozgunculuk peşinde olmayanlarındır. Hz. Peygamber'e vaat edilen “meâd”, yani dönüş yeri, Mekke veya âhiret olarak açıklanmıştır. İktidarın ve servetin sonunu gösteren sûre, Allah'ın zâtı dışında her şeyin fâni olduğunu bildirerek tamamlanır.
