- from: 1
  to: 9
  text: "Mekke'de inen ve pek çok nimeti saydığı için “nimetler sûresi” diye de anılan Nahl, Allah'ın hükmünün kesinlikle geleceğini bildirerek başlar. İlk anılan nimet vahiydir; kalplere hayat verdiği için ona “ruh” denir. Bir damla sudan yaratılan insanın Rabbine karşı tartışmaya kalkması hayret vericidir. Hayvanlar ısınma, beslenme ve taşımaya yarar; otlağa gidiş ve dönüşlerindeki güzellik de ayrıca nimet sayılır. Allah insanın bilmediği şeyleri de yaratır. Yolculuk için binekleri veren, eğri yollar arasında doğru olanı da gösterir."
- from: 10
  to: 21
  text: "Nimetler gökten denize doğru sıralanır: İçilen ve ekinleri büyüten yağmur, gece ile gündüz, gök cisimleri, yeryüzünün renkleri, denizden çıkan yiyecek ve süsler. Dağlar, ırmaklar ve yıldızlar da yolcuya kılavuzluk eder. Âyet sonları insanı sırayla düşünmeye, aklını kullanmaya, öğüt almaya ve şükre çağırır. Varılan sonuç açıktır: Bunları yaratan, kendileri yaratılmış cansız putlarla bir tutulamaz. Nimetlerin sayılamayacağı belirtildikten hemen sonra Allah'ın bağışlayıcılığının anılması, şükürde eksik kalan kullar için bir ümit kaynağıdır."
- from: 22
  to: 25
  text: "Sayılan bütün nimetler tek bir ilâhı gösterdiği hâlde âhirete inanmayanlar bunu kabule yanaşmaz. Âyetler sebebi istikbâr, yani kendini gerçeğe boyun eğmeyecek kadar büyük görme olarak belirler; Allah içlerindeki bu kibri bilir ve sevmez. Kur'an hakkında soru soranlara onun eski masallardan ibaret olduğunu söyleyerek başkalarını da yanıltırlar. Bu yüzden kendi günahlarının yanında, saptırdıklarının yükünden de pay alacaklardır. Müslim'in naklettiği bir hadis, yanlışa çağıranın bu payının, ona uyanların günahını eksiltmeyeceğini açıklar."
- from: 26
  to: 34
  text: 'Hakka karşı kurulan düzenler, temeli çökünce tavanı sahiplerinin üstüne inen bir binaya benzer. Ardından iki ölüm sahnesi karşılaştırılır. Kendilerine zulmedenler can verirken suçlarını inkâr etmeye çalışır; temiz bir hayat sürenleri ise melekler selâmla ve cennet müjdesiyle karşılar. Aradaki fark, vahye verdikleri cevapta başlamıştır: Kibirlilerin masal dediği kitabı takvâ sahipleri baştan sona iyilik diye nitelemiştir. Güzel davrananlar dünyada da iyilik görür. İnanmak için azabı bekleyenler ise yalnız kendilerine haksızlık eder.'
- from: 35
  to: 40
  text: "Müşrikler putlara tapmalarını ve uydurdukları yasakları Allah'ın dilemesine bağlayarak sorumluluktan kaçmak isterler. Oysa her topluma, Allah'a kulluğa ve tâğuttan, yani sahte ilâhlardan kaçınmaya çağıran bir elçi gönderilmiş olması, O'nun şirke razı olmadığını gösterir. Peygamber ne kadar istese de sapkınlıkta direneni yola getiremez. Ölülerin dirilmeyeceğine yemin edenlere bunun kesin bir vaat olduğu bildirilir; anlaşmazlıkların gerçeği o gün ortaya çıkacaktır. Dilediği şey tek bir emriyle var olan Allah için diriltmenin hiçbir güçlüğü yoktur."
- from: 41
  to: 50
  text: "Zulüm yüzünden yurdunu terk eden, sabır ve tevekkül sahibi müminlere iki dünyada da güzel karşılık vaat edilir. Önceki peygamberlerin de insan olduğu, bilmeyenlerin bunu ehl-i zikre, yani vahiy bilgisine sahip olanlara sorabileceği belirtilir. Hz. Peygamber'in görevi Kur'an'ı ulaştırmanın yanında onu açıklamaktır; sünnetin önemi buradan anlaşılır. Kötülük tasarlayanlar kendilerini güvende sanmamalıdır; tanınan süre Allah'ın merhametindendir. Uzayıp kısalan gölgelerin, bütün canlıların ve meleklerin O'na boyun eğdiğini anlatan son kısımda secde âyeti yer alır."
- from: 51
  to: 60
  text: "İlâh birdir ve insanın elindeki her nimet O'ndandır. Darda kalınca Allah'a yalvaranların, rahatlayınca O'nun verdiği rızıktan putlara pay ayırması nankörlüktür. Müşrikler melekleri Allah'ın kızları sayar, kendileri ise kız babası olmaktan utanırlardı. Âyetler, doğum haberini alınca yüzü kararan, insanlardan kaçan ve bebeğini toprağa gömmeyi düşünen adamı tasvir ederek bu anlayışı mahkûm eder. Kur'an'ın kız çocuğunun doğumu için “müjde” kelimesini kullanması dikkat çekicidir. Çirkin nitelikler âhirete inanmayanlara, en yüce sıfatlar Allah'a aittir."
- from: 61
  to: 65
  text: "Her haksızlık anında cezalandırılsaydı yeryüzünde hayat kalmazdı; Allah insanlara belirli bir vakte kadar süre tanır. Müşrikler ise kendilerine yakıştıramadıklarını O'na nispet eder, üstelik en güzel sonun kendilerini beklediğini ileri sürerler. Önceki toplumları da şeytan, yaptıklarını hoş göstererek aldatmıştır. Kur'an, insanların anlaşamadığı konuları aydınlatmak, inananlara rehber ve rahmet olmak üzere indirilmiştir. Hemen ardından yağmurun anılması bu ikisi arasındaki benzerliği düşündürür: Su ölü toprağı nasıl canlandırırsa vahiy de kendisini dinleyen kalbi öyle diriltir."
- from: 66
  to: 70
  text: "Her gün tüketilen gıdalar birer ibret olarak gösterilir. Hayvanın bedeninde, sindirilen yem ile kan arasından tertemiz süt çıkar. Hurma ve üzümden hem sarhoşluk veren içki hem güzel rızık elde edilir; bu âyet içki yasağından önce inmiştir. Sûreye adını veren nahl, bal arısıdır. Ona yapılan vahiy, yuvasını kurmayı ve yolunu bulmayı yaratılıştan bilmesi anlamındadır; ürettiği balda şifa vardır. Son âyetteki erzel-i ömür, insanın bildiklerini unuttuğu düşkünlük çağıdır ve kalıcı bilginin, kudretin yalnız Allah'a ait olduğunu hatırlatır."
- from: 71
  to: 76
  text: "İnsanlar, ellerinin altındakileri mallarına eşit ortak yapmaya yanaşmazken Allah'ın kullarını O'na ortak sayarlar; âyet bu çelişkiyi gösterir. Eşler, çocuklar, torunlar ve temiz rızıklar O'nun bağışıdır; putların ise verecek hiçbir şeyi yoktur. Ardından o günün toplumundan iki örnek getirilir: Hiçbir yetkisi olmayan köle ile malından dilediği gibi dağıtan kişi; elinden iş gelmeyen biri ile adaleti emredip doğru yolda yürüyen kişi. Örneklerin amacı insanları küçümsemek değil, âciz putların her şeye gücü yeten Allah'a denk olamayacağını anlatmaktır."
- from: 77
  to: 83
  text: "Kıyameti gerçekleştirmek Allah için göz açıp kapamaktan daha kısa bir iştir. O'nun kudreti insanın kendi hayatında da görülür: Hiçbir şey bilmeden doğan bebek, işitme, görme ve kavrama yetenekleriyle donatılır. Havada süzülen kuşlardan sonra, alışıldığı için fark edilmeyen nimetler sayılır: Huzur bulunan ev, kolay taşınan çadır, yünden eşyalar, gölge, barınak, elbise ve zırh. Bunların amacı insanı şükre ve teslimiyete yöneltmektir. Nimeti tanıdığı hâlde sahibini reddedenler karşısında Peygamber'e düşen, gerçeği açıkça duyurmaktır."
- from: 84
  to: 89
  text: 'Mahşerde her ümmetin peygamberi, mesajı ulaştırdığına ve nasıl karşılandığına şahitlik edecektir. Artık özür dileme ve hatayı telâfi etme vakti geçmiştir. Müşrikler taptıkları varlıkları gösterince onlar tarafından yalanlanır ve çaresizce teslim olurlar. İnkârına başkalarını engellemeyi de ekleyenlerin cezası artırılır. Hz. Muhammed de kendi ümmetine şahit olacaktır. Ona indirilen kitap tibyân, yani açıklama olarak nitelenir; insanın doğru yolu bulmak için muhtaç olduğu esasları bildirir, teslim olanlara rahmet ve müjde getirir.'
- from: 90
  to: 100
  text: "Cuma hutbelerinin sonunda okunan 90. âyet adaleti, ihsanı ve yakınlara yardımı emreder; hayâsızlığı, kötülüğü ve zorbalığı yasaklar. Adalet hakkı vermek, ihsan daha güzelini yapmaktır. Daha güçlü bir taraf bulunca antlaşmasını bozanlar, eğirdiği ipliği söken kadına benzetilir. Eldeki çıkar tükenir, Allah katındaki kalır. İnanıp iyi işler yapan kadın ve erkeğe hayât-ı tayyibe, yani temiz ve huzurlu bir hayat vaat edilir. Kur'an okumaya eûzü ile başlamak da 98. âyete dayanır."
- from: 101
  to: 110
  text: "Vahye yöneltilen iki itiraz cevaplanır. Bir âyetin yerine başkasının gelmesi, ne indirdiğini bilen Allah'ın takdiridir; Kur'an'ı müminleri güçlendirmek üzere Cebrâil getirmiştir. Hz. Peygamber'e öğretmenlik ettiği ileri sürülen kişi ise yabancı dillidir, oysa Kur'an eşsiz bir Arapçadır. Ardından, gönüllü olarak inkâra dönenlerle baskı altında inkâr sözü söyleyenler ayrılır. Kalbi imanla dolu olanı mazur sayan âyetin, işkence gören Ammâr b. Yâsir hakkında indiği rivayet edilir. Eziyetten sonra hicret edip sabredenlere bağışlanma müjdelenir."
- from: 111
  to: 119
  text: "Herkesin yalnız kendini savunacağı gün hatırlatıldıktan sonra, güven ve bolluk içindeyken nankörlük eden bir şehir örnek verilir; birçok âlim bunu Mekke olarak anlamıştır. Âyetin aslında açlık ve korku, insanı saran bir elbiseye benzetilir. Doğru tutum helâl ve temiz rızıktan yiyip şükretmektir. Yasaklar sayılıdır, zorda kalana da kolaylık tanınmıştır. Delile dayanmadan bir şeye helâl veya haram demek Allah'a iftira sayılır. Yahudilere konan özel yasaklara değinildikten sonra, cahillikle günah işleyip tövbe eden ve düzelenlere af vaat edilir."
- from: 120
  to: 128
  text: "Nimetleri anlatan sûre, şükrün örneği olan Hz. İbrâhim'le tamamlanır. O, bir topluluğun erdemlerini kendinde toplayan bir önder olduğu için tek başına “ümmet” diye anılır; cumartesi yükümlülüğü ise sonraki bir topluluğa özgüdür. Onun yoluna çağırmanın üç yöntemi bildirilir: Hikmet, güzel öğüt ve en güzel biçimde tartışma. Haksızlığa karşılık verilecekse yapılanın dengi aşılamaz; sabretmek ise daha hayırlıdır. Bu sabır Allah'ın yardımıyla mümkün olur ve O, takvâ sahipleriyle, işini güzel yapanlarla beraberdir."
