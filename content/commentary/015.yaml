- from: 1
  to: 15
  text: "Mekke'de inen Hicr sûresi, inkârcıların bir gün Müslüman olmadıklarına yanacaklarını bildirir. Şimdilik onları yeme içme ve bitmeyen emeller oyalamaktadır; fakat her toplumun süresi bellidir. Hz. Peygamber'e deli diyerek melek getirmesini isteyenlere, melekler inince artık mühlet kalmayacağı söylenir. Dokuzuncu âyetteki “zikir” Kur'an'dır ve Allah onu korumayı üzerine almıştır; ezberlenerek ve yazılarak nesilden nesile aktarılması bu vaadin tecellisidir. Önceki elçilerle de alay edilmiştir. İnatçılar göğe çıkarılsalar bile gördüklerini büyüyle açıklamaya çalışacaklardır."
- from: 16
  to: 25
  text: "Gökyüzü burçlarla, yani yıldız kümeleriyle süslenmiş ve şeytanlardan korunmuştur; onların gayb haberlerini ele geçirmesine izin verilmez. Yeryüzünde ise her şey ölçüyle yetişir. Rızkını insanın sağlamadığı canlılar da burada geçimini bulur. Bütün nimetlerin hazinesi Allah'ın katındadır ve onlar belirli miktarda indirilir. Aşılayıcı rüzgârlar ve insanın kendi gücüyle depolayamayacağı yağmur suları bunun örneğidir. Hayatı ve ölümü veren, herkes gittikten sonra bâki kalan O'dur; geçmiş ve gelecek bütün nesilleri bilir ve hepsini toplayacaktır."
- from: 26
  to: 44
  text: "İnsan salsâlden, yani kurumuş çamurdan, cinler ise ateşten yaratılmıştır. İnsana değerini veren, kendisine üflenen ruhtur; Allah'ın bu ruhu kendine nispet etmesi onu şereflendirmek içindir. İblîs yalnızca çamuru görür ve secdeyi reddeder. Kovulunca yöntemini açıklar: Kötülüğü süsleyip güzel gösterecektir. Bununla birlikte ihlâsa erdirilmiş kulları saptıramayacağını kendisi de kabul eder. Allah, onun kulları üzerinde zorlayıcı bir gücü olmadığını bildirir. Yedi kapılı cehennem, kendi isteğiyle onun peşinden gidenlerin varacağı yerdir."
- from: 45
  to: 60
  text: "Cennet nimetleri arasında güven, yorgunluğun bitmesi ve gönüllerin kinden arınması öne çıkar; takvâ sahipleri orada kardeşçe yüz yüze otururlar. Allah önce bağışlayıcılığının, ardından azabının duyurulmasını ister; kul böylece ümit ile korku arasında yaşar. Hz. İbrâhim'in konukları her ikisinin örneğini getirir: Ona yaşlılığında bilgili bir oğul müjdeler, Lût kavmi için ise ceza haberi verirler. Hz. İbrâhim'in şaşkınlığı ümitsizlikten değildir; Allah'ın rahmetinden ancak yolunu yitirenlerin ümit keseceğini bizzat kendisi söyler."
- from: 61
  to: 79
  text: "Hz. Lût, tanımadığı konukların, kavminin inanmadığı azabı getiren melekler olduğunu öğrenir. Ailesini gece yola çıkarması ve kendisinin en arkadan yürümesi istenir. Kapısına dayanan halka karşı konuklarını savunur, onları meşrû evliliğe yönlendirir; fakat tutkuları akıllarını örtmüştür. 72. âyetteki yemin, yaygın yoruma göre Hz. Peygamber'in hayatı üzerinedir. Şehir gün doğarken yıkılır. Hz. Şuayb'ın uyardığı Eyke halkı da zulmünün karşılığını görür. İki yurdun kalıntıları kervan yolları üzerindedir ve işaretleri okuyabilenler için birer ibrettir."
- from: 80
  to: 99
  text: "Sûreye adını veren Hicr, Semûd kavminin yurdudur; kayalara oydukları evler onları koruyamamıştır. Hz. Peygamber'den güzellikle hoş görmesi, başkalarının servetine bakmaması ve müminlere kol kanat germesi istenir. Ona verilen seb'-i mesânî, yani tekrarlanan yedi âyet, sahih hadiste Fâtiha olarak açıklanmıştır. Vahyi bölüp bir kısmını reddedenler sorgulanacaktır; Peygamber ise alaycılara aldırmadan mesajı açıkça duyurmalıdır. İç daralmasına karşı tesbih, hamd ve secde gösterilir. Son âyetteki yakîn ölüm demektir; kulluk son nefese kadar sürer."
