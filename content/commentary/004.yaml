- from: 1
  to: 10
  text: "Adı “kadınlar” anlamına gelen sûre Medine'de inmiştir ve bütün insanların ortak kökenini hatırlatarak başlar. Akrabalık bağı ve zayıfların hakları bu temele oturtulur. Yetimin malı emanettir; rüşde, yani onu yönetebilecek olgunluğa ulaştığında kendisine teslim edilir. Birden fazla evlilik, yetim kızlara haksızlık endişesi bağlamında anılır, sayı ve adalet şartıyla sınırlanır. Mehir kadının kendi malıdır. Câhiliye'de mirastan dışlanan kadınların da payı olduğu ilân edilir. Velilerden, geride kendi küçük çocuklarını bıraksalar ne hissedeceklerini düşünmeleri istenir."
- from: 11
  to: 14
  text: "Çocukların, anne babanın, eşlerin ve anne bir kardeşlerin miras payları açıklanır; ferâiz denilen miras ilminin başlıca dayanağı bu âyetlerdir. Malı yalnız savaşabilen erkeklere bırakan eski düzenin yerine, kadınları ve küçükleri de kapsayan bir paylaşım getirilir. Borcun ve vasiyetin önce geldiği tekrar tekrar belirtilir; bunlar mirasçıya zarar verme aracı yapılamaz. Kelâle, geride babası ve çocuğu bulunmayan kimsenin durumudur. İnsan hangi yakınının kendisine daha yararlı olacağını bilemediği için paylar ilâhî bilgiye dayandırılır ve Allah'ın sınırları diye nitelenir."
- from: 15
  to: 22
  text: 'İffete aykırı fiillerle ilgili ilk düzenlemeler, suçlamayı dört şahit şartına bağlar; konu daha sonra Nûr sûresinde yeniden ele alınmıştır. Tövbe edenin artık incitilmemesi istenir. Makbul tövbe, ölüm gelip çatıncaya kadar ertelenmeyen dönüştür. Ardından kadını ezen Câhiliye âdetleri kaldırılır: Dul kadını miras malı saymak, mehrini geri almak için ona baskı yapmak ve üvey anneyle evlenmek. Eşlerle iyi geçinmek emredilir, hoşa gitmeyen bir durumda da hayır bulunabileceği hatırlatılır. Nikâh, ağır sorumluluk taşıyan sağlam bir söz olarak nitelenir.'
- from: 23
  to: 25
  text: 'Kendileriyle evlenilemeyecek kadınlar sayılır. Yakınlık üç yoldan doğar: Kan bağı, süt emme ve evlilikle kurulan hısımlık. Sütannenin öz anneyle aynı âyette anılması bu bağa verilen değeri gösterir. Bu sınırlar aile içindeki güveni ve saygıyı korur. Evliliğin amacı iffetin koruma altına alınması olarak ifade edilir; mehir ve karşılıklı rıza vurgulanır. Köleliğin yaygın olduğu o dönemde câriyelerle evlilik de izin ve mehirle kurulan bir nikâh olarak düzenlenir; hür olsun olmasın herkesin aynı kökten geldiği hatırlatılır.'
- from: 26
  to: 33
  text: "Aileye ilişkin düzenlemelerin gayesi açıklanır: Allah yol göstermek, bağışlamak ve zayıf yaratılışlı insanın yükünü azaltmak ister. Ardından malın ve canın dokunulmazlığı gelir; meşrû kazancın örneği, iki tarafın gönül rızasına dayanan ticarettir. Büyük günahlardan uzak duranlara küçük kusurlarının örtüleceği müjdelenir. Başkasına verilene göz dikmek yerine Allah'ın lütfundan istemek öğütlenir; kadın da erkek de emeğinin karşılığını alacaktır. Son âyet, mirasçıların belirlenmiş olduğunu hatırlatır ve sözleşmeyle bağ kurulan kimselerin hakkına değinir."
- from: 34
  to: 42
  text: "Erkek için kullanılan kavvâm kelimesi, ailenin yönetimini, korunmasını ve geçimini üstlenmeyi anlatır. Nüşûz, evlilik sorumluluklarına ciddi biçimde karşı çıkmaktır. Bu durumda anılan tedbirler, eşlerine hiç el kaldırmamış olan Hz. Peygamber'in örnekliğiyle birlikte okunur; âyet de eşin aleyhine bahane aramayı yasaklar. Anlaşmazlık büyürse iki aileden hakemler devreye girer. Sonra iyilik çemberi anne babadan komşuya ve yolcuya kadar genişletilir; kibir, cimrilik ve gösteriş kınanır. Hz. Peygamber, ümmetine şahit olacağını bildiren 41. âyeti İbn Mes'ûd'dan dinlerken ağlamıştır."
- from: 43
  to: 50
  text: "İlk âyet namazın bilinç ve temizlik istediğini bildirir. Sarhoşken namaza yaklaşmama emri, içkinin bütünüyle yasaklanmasından önceki aşamaya aittir. Su bulunamadığında temiz toprakla yapılan teyemmüm bir kolaylık olarak gösterilir. Ardından Medine'de kelimeleri çarpıtarak Hz. Peygamber'le ve dinle alay eden bir Yahudi grubu uyarılıp imana çağrılır. Tövbe edilmeyen şirkin bağışlanmayacağı, diğer günahların affının ise Allah'ın dilemesine bağlı olduğu açıklanır. Kendini temiz ve üstün ilân etmek de eleştirilir; kimin gerçekten arındığına hükmedecek olan Allah'tır."
- from: 51
  to: 59
  text: "Kitap sahibi oldukları hâlde putperestleri müminlerden daha doğru yolda gösterenlerin tutumu kıskançlıkla açıklanır. Cibt ve tâğût, putları ve Allah'tan uzaklaştıran bâtıl güçleri ifade eder. İnkârın ve imanın âhiretteki karşılığı anlatıldıktan sonra toplum düzeninin iki temeli konur: Emaneti sahibine ve ehline vermek, insanlar arasında adaletle karar vermek. Emanet, mal kadar görev ve yetkiyi de kapsar. Allah'a ve Resulü'ne itaatin ardından ülü'l-emr, yani yetki sahipleri anılır; anlaşmazlık çıktığında başvurulacak ölçü Kur'an ve sünnettir."
- from: 60
  to: 70
  text: "İnandıklarını söyledikleri hâlde davalarını Hz. Peygamber'e getirmekten kaçınıp işlerine gelen hükmü başka yerde arayan münafıklar anlatılır. Başları sıkışınca iyi niyet yemini eden bu kimselere bile içlerine işleyecek sözlerle öğüt verilmesi istenir; af dileme yolu önlerinde açıktır. İman, Peygamber'in hakemliğini kabul edip kararına gönülden razı olmayı gerektirir. İtaatin mükâfatı ise seçkin bir beraberliktir: Peygamberler, doğrulukta zirveye ulaşan sıddîklar, şehitler ve sâlihler. Fâtiha'da yollarına iletilmeyi dilediğimiz nimet sahipleri böylece tanıtılmış olur."
- from: 71
  to: 76
  text: "Saldırı tehdidi altındaki Medine toplumuna tedbirli ve düzenli olması emredilir. Seferden geri kalıp yenilgide kurtulduğuna sevinen, zaferde ise kaçırdığı kazanca yanan kişinin çıkarcılığı gözler önüne serilir. Mücadelenin gerekçesi 75. âyette belirginleşir: Müstaz'aflar, yani güçsüz bırakılıp ezilen erkekler, kadınlar ve çocuklar kurtuluş için dua etmektedir. Bunlar, hicret edemeyip Mekke'de baskı altında kalan Müslümanlardır. Allah yolunda olmak onların çağrısına kulak vermeyi gerektirir; zorbalığın dayandığı şeytanî düzen ise göründüğü kadar güçlü değildir."
- from: 77
  to: 87
  text: "Önceleri savaştan el çekmeleri istenen bazı kimseler, savaş emri gelince korkuya kapılır; oysa ölümden kaleler de korumaz. Her şey Allah'ın yaratmasıyla olur; iyilik O'nun lütfudur, kötülükte ise insan kendi payını görmelidir. Peygamber'e itaat sözü verip gizlice aksini planlayanlar tedebbüre, yani Kur'an üzerinde derinlemesine düşünmeye çağrılır; onun tutarlılığı kaynağının delilidir. Güvenlikle ilgili haberlerin yayılmadan önce ehline götürülmesi istenir. İyiliğe de kötülüğe de aracı olan, sonucundan pay alır. Selâma daha güzeliyle karşılık vermek öğütlenir."
- from: 88
  to: 91
  text: "Müslüman görünüp düşmanla birlikte hareket eden bazı gruplara nasıl davranılacağı konusunda müminler ikiye ayrılmıştı. Âyetler, savaş ortamındaki bu kimseleri tutumlarına göre ayırır. Sert hükümler, düşmanlığı sürdüren ve her fırsatta saldırganlara katılanlar hakkındadır. Antlaşmalı bir topluluğa sığınanlar ile iki tarafla da çarpışmak istemeyenler açıkça bunun dışında tutulur. 90. âyet, savaştan uzak durup barış önerenlere karşı Allah'ın müminlere hiçbir yol bırakmadığını bildirir. Bu sebeple öncesindeki ve sonrasındaki emirler bu kayıtla birlikte anlaşılır."
- from: 92
  to: 96
  text: "İnsan hayatının dokunulmazlığı, yanlışlıkla öldürmenin bile karşılıksız bırakılmamasıyla vurgulanır. Diyet, ölenin ailesine ödenen tazminattır; kefâret olarak da bir köleyi özgürlüğüne kavuşturmak, buna imkân yoksa oruç anılır. Bir mümini bilerek öldürmek, Kur'an'ın en ağır tehditlerinden biriyle karşılanır. Seferde bile acele hüküm verilmemesi, selâm verenin imanının ganimet hırsıyla reddedilmemesi istenir. Son âyetler, mazereti olanları ayrı tutarak, malı ve canıyla cihad edenlerin geride kalanlardan üstün olduğunu, bununla birlikte hepsine güzel karşılık vaat edildiğini bildirir."
- from: 97
  to: 100
  text: "İmkânı olduğu hâlde Medine'ye hicret etmeyip Mekke'de müşriklerin arasında kalan ve dinini yaşayamayan kimseler konu edilir. Ölüm anında ileri sürdükleri güçsüzlük mazeretine melekler, yeryüzünün genişliğini hatırlatarak cevap verir. Gerçekten çıkış yolu bulamayan erkekler, kadınlar ve çocuklar ise bu kınamanın dışındadır. İnancı uğruna yurdundan ayrılana barınacak yer ve bolluk vaat edilir. Yola çıkıp da varamadan ölenin mükâfatını Allah'ın üstlenmesi, samimi niyetle başlanan bir işin yarım kalsa bile O'nun katında değer taşıdığını gösterir."
- from: 101
  to: 104
  text: "Yolculukta namazın kısaltılması ve düşman karşısında nasıl kılınacağı anlatılır. Salâtü'l-havf, yani korku namazı denilen uygulamada bir grup Hz. Peygamber'le namaza dururken diğeri nöbet tutar, sonra yer değiştirirler. Böylece ne ibadet ne de tedbir ihmal edilir; yağmur ve hastalık gibi güçlükler de hesaba katılır. Namazın vakitlere bağlı bir farz olduğu bildirilirken Allah'ı anmanın her durumda süreceği hatırlatılır. Yorulan müminlere, karşı tarafın da acı çektiği, kendilerinin ise Allah'a bağlanan bir ümide sahip oldukları söylenir."
- from: 105
  to: 112
  text: "Rivayetlere göre bu âyetler, Medine'de hırsızlık yapan bir kişinin suçunu bir masuma yüklemesi ve yakınlarının onu Hz. Peygamber'in huzurunda savunması üzerine inmiştir. Vahiy gerçeği açığa çıkarır ve kimden olursa olsun hainin savunulmamasını ister. İnsanlardan saklanan gece planları Allah'tan saklanamaz; dünyada suçluya arka çıkanlar âhirette bunu yapamayacaktır. Günah işleyenin önündeki doğru yol bağışlanma dilemektir ve bunu yapan Allah'ı merhametli bulur. Suçunu başkasına atan ise ilk günahına bir de bühtan, yani iftira yükünü ekler."
- from: 113
  to: 115
  text: "Bir suçluyu aklamak için Hz. Peygamber'i yanıltmaya çalışanların amacına ulaşamadığı bildirilir; Allah onu kitapla, hikmetle ve öğrettiği bilgiyle korumuştur. Buradan necvâ, yani gizli konuşma hakkında genel bir ölçüye geçilir: Fısıldaşmaların çoğu yararsızdır. Bir muhtaca yardımı, bir iyiliği veya dargınları barıştırmayı amaçlayanlar bunun dışındadır; mükâfatları da Allah rızası için yapılmalarına bağlıdır. Gerçeği gördükten sonra Peygamber'e karşı çıkıp müminlerin yolundan ayrılan kimse ise kendi tercihiyle baş başa bırakılır ve sonucuna katlanır."
- from: 116
  to: 126
  text: "Şirkin bağışlanmayacağı yinelenir ve şeytanın insanı nasıl saptırdığı anlatılır: Boş umutlar aşılar, hayvanların kulaklarını putlar adına yarmak gibi hurafelere ve yaratılışı bozmaya sürükler. Onun aldatıcı vaadinin karşısında Allah'ın gerçek vaadi vardır. Kurtuluş, ne Müslümanların ne de Ehl-i kitabın temennileriyle elde edilir; kötülük karşılığını bulur, inanarak iyilik yapan kadın ve erkek cennete girer. En güzel dindarlık, teslimiyeti güzel davranışla birleştirmektir. Bunun örneği, Allah'ın halîl, yani dost edindiği Hz. İbrâhim'dir."
- from: 127
  to: 134
  text: "Kadınlar hakkındaki sorular üzerine sûrenin başındaki konulara dönülür; yetim kızların ve korumasız çocukların hakları yeniden vurgulanır. Kocasından kötü muamele veya ilgisizlik gören kadının durumunda sulh, yani uzlaşma öne çıkarılır; bunu zorlaştıran, insanın içindeki bencilliktir. Eşler arasında tam denkliğin sağlanamayacağı belirtilir ve bir kadını ne evli ne bekâr sayılacak hâlde bırakmak yasaklanır. Ayrılık olursa Allah iki tarafa da imkân verir. Her şeyin sahibi O'dur; öncekilere de bu ümmete de ortak öğüdü takvâdır."
- from: 135
  to: 141
  text: "Müminden, kendisinin veya ailesinin zararına olsa bile doğru şahitlik yapması istenir. Ne zenginin hatırı ne de yoksula duyulan acıma gerçeği değiştirebilir. İnananlara yöneltilen iman çağrısı, inançta sebat ve derinleşme anlamındadır. Ardından iman ile inkâr arasında gidip gelen münafıklar anlatılır: İtibarı inkârcıların yanında arar, kim kazanırsa ondan yana görünürler. Oysa izzet, yani gerçek güç ve şeref Allah'ındır. Âyetlerle alay edilen bir mecliste, konu değişinceye kadar oturulmaması da inanca saygının gereği olarak hatırlatılır."
- from: 142
  to: 152
  text: "Münafığın iç dünyası ibadetine yansır: Namaza isteksiz kalkar, görülmek için kılar, Allah'ı nadiren anar ve iki taraf arasında kararsız kalır. Cezası çok ağır olsa da tövbe edip ihlâsa yönelenler müminlerle birlikte sayılır; Allah, şükreden ve inanan kuluna azap edecek değildir. Kötü sözün açıkça söylenmesi hoş görülmez; ancak haksızlığa uğrayan derdini dile getirebilir, affetmesi ise ayrıca teşvik edilir. Son âyetler, peygamberlerin bazısını kabul edip bazısını reddetmenin imanla bağdaşmadığını bildirir."
- from: 153
  to: 162
  text: "Gökten yazılı bir kitap indirilmesini isteyenlere, Hz. Mûsâ'dan daha büyük taleplerde bulunulduğu ve verilen sözlerin yine de bozulduğu hatırlatılır. Hz. Meryem'e atılan iftira ile Hz. Îsâ'yı öldürme iddiası reddedilir: O öldürülmemiş, çarmıha gerilmemiş, Allah onu kendine yükseltmiştir. Kur'an olayın nasıl gerçekleştiğine dair ayrıntı vermez. Bazı nimetlerin yasaklanması zulüm, faiz ve haksız kazançla açıklanır. Son âyet, aynı topluluktan ilimde kökleşip iman edenleri ayırarak onlara büyük bir mükâfat vaat eder."
- from: 163
  to: 171
  text: "Hz. Muhammed'e gelen vahiy, Hz. Nûh'tan beri süren zincirin devamıdır. Kur'an peygamberlerin yalnız bir kısmını anlatır; hepsinin gönderiliş amacı, insanların “bilmiyorduk” diyebilecekleri bir mazeret bırakmamaktır. İnkârcılar reddetse de Allah ve melekler bu vahye şahittir. Son âyet Hıristiyanları gulüvden, yani dinde aşırılıktan sakındırır. Hz. Îsâ Allah'ın elçisidir; “kelime” ve “ruh” diye anılması, O'nun emriyle özel biçimde yaratıldığını anlatır. Üçlü tanrı inancı olan teslis reddedilir; her şeyin sahibi olan Allah, çocuk edinmekten uzaktır."
- from: 172
  to: 176
  text: "Allah'a kul olmak bir şereftir; ne Hz. Îsâ ne de O'na en yakın melekler bunu kendilerine ağır görür. Kulluğu benimseyenlere hak ettiklerinden fazlası verilecek, kibirlenenler ise yardımcısız kalacaktır. Bütün insanlara bir burhan, yani kesin delil ve aydınlatıcı bir nur olan Kur'an'ın geldiği duyurulur. Son âyet kelâleyi, geride babası ve çocuğu kalmayan kişinin mirasında kardeşlerin durumunu açıklar. Böylece akrabalık haklarıyla açılan sûre, yine aile içindeki hakları güvenceye alan bir açıklamayla tamamlanır."
