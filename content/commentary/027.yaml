- from: 1
  to: 14
  text: Mekke'de inen Neml sûresi, Kur'an'ı namaz kılan, zekât veren ve âhirete kesin inananlar için rehber ve müjde olarak tanıtır. Vahyin hikmet sahibi Allah'tan alındığı belirtildikten sonra Hz. Mûsâ'nın ilk vahiy tecrübesi anlatılır. Ailesini ısıtacak bir ateş ararken ilâhî hitabı duyar; asâsının canlanmasından korkunca güven içinde olduğu bildirilir. Firavun ve kavmi, gösterilen mûcizelerin gerçek olduğunu içten içe bildikleri hâlde onlara sihir derler. On dördüncü âyet, bu inkârın delil eksikliğinden değil, zulüm ve kibirden doğduğunu açıklar.
- from: 15
  to: 31
  text: Hz. Dâvûd ile Hz. Süleyman, kendilerine verilen ilmi hamdle karşılar. Kuşların dilini bilen Hz. Süleyman, büyük ordusuyla ilerlerken diğerlerini yuvaya çağıran bir karıncayı duyar; gülümser ve şükredebilmek için dua eder. Sûre adını bu karıncadan alır. Hüdhüd kuşu, Yemen'deki Sebe halkının bir kraliçe tarafından yönetildiğini ve güneşe taptığını haber verir. Hz. Süleyman haberi araştırmadan doğru kabul etmez ve kraliçeye besmeleyle başlayan bir davet mektubu gönderir. Secdenin yalnız Allah'a yapılacağını hatırlatan bu bölümde tilâvet secdesi bulunur.
- from: 32
  to: 44
  text: Sebe kraliçesi mektubu danışmanlarıyla görüşür. Onlar askerî güçlerine güvenirken o, savaşın getireceği yıkımı düşünerek hediye göndermeyi seçer. Hz. Süleyman hediyeyi kabul etmez; amacı servet değildir. Kitaptan bilgisi olan biri kraliçenin tahtını bir anda getirince bunu da bir şükür imtihanı sayar. Değiştirilmiş tahtı karşısında ihtiyatlı konuşan kraliçe, billûr zemini su sanarak görünüşün yanıltabileceğini görür. Sonunda geçmişteki yanlışını kabul edip âlemlerin Rabbine teslim olur. Gelenekte Belkıs diye bilinen kraliçenin adı Kur'an'da geçmez.
- from: 45
  to: 58
  text: Hz. Sâlih'in daveti üzerine Semûd halkı ikiye ayrılır. Bağışlanma dilemeye çağrılan inkârcılar, sıkıntılarını peygamberin ve müminlerin uğursuzluğuna bağlar; o ise sınanmakta olduklarını söyler. Şehirdeki dokuz bozguncu, onu ailesiyle birlikte gece öldürüp cinayeti inkâr etmek üzere yeminleşir, fakat kendileri helâk olur ve evleri ıssız kalır. Ardından Hz. Lût'un, kavmini açıkça işledikleri hayâsızlıktan sakındırması anlatılır. Temiz kalma isteğini bile sürgün gerekçesi yapan bu toplum cezalandırılır; eşi dışında Hz. Lût'un ailesi kurtarılır.
- from: 59
  to: 66
  text: "Allah'a hamd ve seçtiği kullara selâmla başlayan bölümde, O'nun yanında başka bir ilâh olup olamayacağı beş kez sorulur. Her sorudan önce bir gerçek hatırlatılır: yağmurla yetişen bahçeler, yaşamaya elverişli yeryüzü, çaresizin duasının kabulü, karanlıkta bulunan yol, yaratılış ve rızık. Altmış ikinci âyetteki “muztar”, bütün imkânları tükenmiş, Allah'tan başka sığınağı kalmamış kimsedir. Ortak koşanlardan iddialarına delil getirmeleri istenir. Gaybı yalnız Allah bilir; onların âhiret hakkındaki tutumu ise bilgiye değil, şüpheye ve körlüğe dayanmaktadır."
- from: 67
  to: 82
  text: Dirilişi masal sayanlar, yeryüzünü dolaşıp öncekilerin sonunu görmeye çağrılır. Azabın gecikmesi Allah'ın lütfudur; yoksa kalplerde saklananlar dâhil hiçbir şey O'ndan gizli değildir. Kur'an, İsrâiloğulları'nın tartıştığı birçok konuyu aydınlatan bir rehber olarak tanıtılır. Hz. Peygamber'e üzülmemesi ve tevekkül etmesi söylenir; dinlemek istemeyenlere söz duyurmak onun elinde değildir. Son âyette yerden çıkarılacağı bildirilen canlı “dâbbetü'l-arz” diye anılır ve hadislerde kıyamet alâmetleri arasında sayılır. Kur'an onun şekli ve mahiyeti hakkında ayrıntı vermez.
- from: 83
  to: 93
  text: "Mahşerde, âyetleri anlamaya çalışmadan yalanlayanlar sorguya çekilir ve söyleyecek söz bulamazlar. Oysa dinlendiren gece ile aydınlatan gündüz bile onlara delil olarak yeterdi. Sûra üflendiğinde herkes dehşete kapılır; sabit sanılan dağların bulut gibi geçişi, her şeyi sağlam yapan Allah'ın sanatı olarak anılır. İyilikle gelen, daha güzel bir karşılık ve güven bulacaktır. Sûrenin sonunda Hz. Peygamber görevini özetler: dokunulmaz kılınan şehrin, yani Mekke'nin Rabbine kulluk etmek, O'na teslim olmak ve Kur'an'ı okuyup duyurmak."
