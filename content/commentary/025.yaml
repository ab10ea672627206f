- from: 1
  to: 9
  text: Sûreye adını veren “Furkān”, hakkı bâtıldan ayıran Kur'an'dır ve bütün âlemlere uyarı olarak indirilmiştir. Her şeyi ölçüyle yaratan Allah'ın karşısında, müşriklerin ilâhları ne hayata ne ölüme hükmedebilir. İnkârcılar önce kitabı hedef alıp onu başkalarının yardımıyla derlenmiş eski masallar sayarlar. Sonra elçinin yemek yemesini, çarşıda dolaşmasını, hazinesi ve yanında bir meleği bulunmamasını yadırgarlar. Cevap olarak vahyin, evrenin bütün sırlarını bilenden geldiği bildirilir; bu yakıştırmalar sahiplerini gerçeğe giden yoldan uzaklaştırmıştır.
- from: 10
  to: 20
  text: "Allah dilese elçisine, müşriklerin beklediğinden daha güzel bahçeler ve saraylar verebilirdi; itirazlarının gerçek sebebi kıyamete inanmamalarıdır. Uğultusu uzaktan duyulan cehennemin darlığı ile takvâ sahiplerinin her dilediğini bulduğu cennet karşılaştırılır. Mahşerde, kendilerine tapılan varlıklar bu kulluğu reddedecek, uzun süren refahın o insanlara Allah'ı unutturduğunu söyleyecektir. Önceki peygamberler de herkes gibi gündelik hayatın içinde yaşamıştır. Yirminci âyetteki “fitne” imtihan anlamındadır: İnsanlar farklı durumlarıyla birbirleri için bir sabır sınavı olurlar."
- from: 21
  to: 34
  text: "İnanmak için melekleri veya Allah'ı görmeyi şart koşanlar, melekleri gördükleri gün hiçbir müjde alamayacak, yaptıkları da savrulan toza dönecektir. Pişmanlıkla ellerini ısıran zalimin yakınması, yanlış dostluğun insanı nereye sürüklediğini gösterir. Hz. Peygamber, kavminin Kur'an'ı “mehcûr”, yani terk edilmiş bıraktığından şikâyet eder; ona her elçinin düşmanları olduğu hatırlatılır. Kitabın neden bir defada inmediği sorusu da cevaplanır: Vahyin bölüm bölüm gelişi, Resûlullah'ın kalbini güçlendirmekte ve ortaya çıkan itirazları yerinde karşılamaktadır."
- from: 35
  to: 44
  text: Hz. Mûsâ ile Hz. Hârûn'u yalanlayanlar, Nûh kavmi, Âd, Semûd ve Res halkı kısaca anılır; hiçbiri uyarılmadan cezalandırılmamıştır. Res halkının kimliği hakkında Kur'an ayrıntı vermez. Mekkeliler, Lût kavminin felâket yağmuruna tutulan yurdundan geçtikleri hâlde dirilişi beklemedikleri için ders almaz, elçiyle alay ederler. Kırk üçüncü âyet bu tavrın kaynağını “hevâ”yı, yani bencil arzuyu ilâh edinmek olarak gösterir. Hayvanlarla yapılan karşılaştırma, kendisine verilen dinleme ve düşünme yetisini kullanmayan insana yönelik bir kınamadır.
- from: 45
  to: 60
  text: Uzayıp kısalan gölge, dinlendiren uyku, yağmuru müjdeleyen rüzgâr, tatlı ve tuzlu sular, insanlar arasındaki soy ve evlilik bağları ilâhî kudretin işaretleri olarak sıralanır. Mekke'de inen 52. âyetteki “büyük cihad”, inkâra karşı Kur'an'la verilen mücadeledir. Hz. Peygamber bu görev için ücret istemez; dayanağı, hiç ölmeyecek olan Allah'tır. Bütün bu nimetlerin sahibi Rahmân'a secdeye çağrılan müşrikler ise o ismi tanımazlıktan gelip daha da uzaklaşırlar. Bunu anlatan 60. âyet secde âyetlerindendir.
- from: 61
  to: 77
  text: "Gökyüzünün düzeni ve geceyle gündüzün nöbetleşmesi anıldıktan sonra “Rahmân'ın kulları” tanıtılır. Onlar tevazuyla yürür, sataşana selâmla karşılık verir, geceleri ibadet eder, harcamada dengeyi gözetirler. Şirkten, cana kıymaktan, zinadan ve yalancı şahitlikten uzak durur, âyetleri dikkatle dinlerler. Bu günahlara düşmüş olanlara da umut verilir: Tövbe, iman ve iyi amelle kötülükler iyiliğe çevrilir. Göz aydınlığı olacak eş ve çocuklar dileyen bu kullar cennette selâmla karşılanır. Son âyet insanın değerini duasına bağlar."
