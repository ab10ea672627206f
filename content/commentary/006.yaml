- from: 1
  to: 10
  text: "Mekke'de inen En'âm sûresi tevhid, peygamberlik ve âhiret konularını delilleriyle işler. Gökleri, yeri, karanlığı ve ışığı var edene hamd ile başlar; insanı yaratıp ecelini belirleyene başkalarının denk tutulmasındaki tutarsızlığı gösterir. Daha geniş imkânlara sahip nesillerin günahları yüzünden yok olduğu hatırlatılır. İnkârcıların sorunu delil eksikliği değildir: Elleriyle tutacakları bir kitap inse büyü diyecek, elçi melek olsa onu da insan sûretinde görüp yine kuşkulanacaklardır. Hz. Peygamber, önceki elçilerle de alay edildiği söylenerek teselli edilir."
- from: 11
  to: 20
  text: "Art arda gelen “de ki” emirleriyle Hz. Peygamber'e müşriklere nasıl sesleneceği öğretilir. Geçmiş toplumların izleri ibret için gezilip görülmelidir. Her şeyin sahibi olan Allah, hiçbir zorunluluk altında olmadığı hâlde merhameti kendine ilke edinmiştir. Herkesi doyuran, kendisi ise hiçbir şeye muhtaç olmayan O'dur; sıkıntıyı da ancak O kaldırır. Peygamberliğin en büyük şahidi yine Allah'tır. Kur'an'ın, ulaştığı herkesi uyarmak için indirildiğinin belirtilmesi, çağrısının ilk muhataplarıyla ve kendi çağıyla sınırlı olmadığını gösterir."
- from: 21
  to: 30
  text: "Allah adına yalan uydurmak ve âyetlerini reddetmek en büyük haksızlık sayılır. Mahşerde, güvendikleri ortakları yanlarında bulamayan müşrikler geçmişlerini yeminle inkâr etmeye kalkışırlar. Oysa dünyada Kur'an'ı yalnızca tartışmak için dinlemiş, ona esâtîrü'l-evvelîn, yani eskilerin masalları demiş, başkalarını da ondan uzak tutmuşlardır. Ateşin başında geri dönmeyi dilerler; fakat dönseler yine aynı şeyleri yapacakları bildirilir. Hayatı bu dünyadan ibaret sayanlar, dirilişin gerçek olduğunu ancak itirafın yarar sağlamadığı bir anda kabul ederler."
- from: 31
  to: 41
  text: "Âhiret hesaba katılmadan yaşanan dünya hayatı gelip geçici bir oyuna döner; geriye sırtta taşınan günah yükü kalır. Hz. Peygamber'in üzüntüsünü Allah bilmektedir: Reddedilen aslında onun dürüstlüğü değil, getirdiği âyetlerdir. Ondan önceki elçiler gibi sabretmesi istenir; çünkü daveti ancak dinlemeye niyeti olanlar kabul eder. Mûcize bekleyenlerin dikkati, insanlar gibi birer ümmet olan hayvanlara ve kuşlara çekilir. Büyük bir tehlike anında putlarını unutup yalnız Allah'a yalvarmaları da kendi içlerinde taşıdıkları bir delildir."
- from: 42
  to: 50
  text: "Geçmiş toplumlar hem darlıkla hem bollukla sınanmıştır. Sıkıntının amacı tazarru, yani kulun aczini anlayıp Allah'a yakarmasıdır. Bundan ders almayanlara bütün imkânlar açılmış, şımardıkları sırada her şeylerini kaybetmişlerdir; demek ki refah her zaman ilâhî hoşnutluğu göstermez. İşitme, görme ve anlama gücü de geri alınabilecek birer nimettir. Son âyet peygamberliğin sınırlarını çizer: Hz. Peygamber hazinelere sahip olduğunu, gaybı bildiğini veya melek olduğunu ileri sürmez. O, vahye uyarak müjdeleyen ve uyaran bir insandır."
- from: 51
  to: 55
  text: "Müslim'in Sa'd b. Ebû Vakkās'tan naklettiğine göre müşrikler, aralarında Bilâl ve İbn Mes'ûd'un da bulunduğu yoksul müminleri yanından uzaklaştırmasını Hz. Peygamber'den istemişlerdi. Âyetler bu talebi kesin biçimde reddeder: Gün boyu Rablerinin rızasını arayanları kovmak zulüm olur. İnsanlar arasındaki konum farkları bir imtihandır; Allah katında değer şükürle kazanılır. Hz. Peygamber'e, bu müminleri selâmla karşılaması ve hata edip ardından tövbeyle hâlini düzeltenlere Rablerinin rahmet sözünü müjdelemesi emredilir."
- from: 56
  to: 60
  text: "Hz. Peygamber, açık bir delile dayandığını ve müşriklerin arzularına uymayacağını ilân eder. Onların alay ederek hemen istedikleri azap kendisinin elinde değildir; karar Allah'ındır. Ardından ilâhî bilginin genişliği anlatılır: İnsanın erişemediği gaybın anahtarları O'nda olduğu gibi, dalından kopan tek bir yaprak ve toprağın altındaki tohum da bilgisi içindedir. Uyku ölüme, uyanış dirilişe benzetilir. Her sabah yeniden verilen hayat, belirlenmiş ömür doluncaya kadar sürer; sonra insana bütün yaptıkları haber verilir."
- from: 61
  to: 70
  text: "İnsan hayatı boyunca hafaza denilen, onu koruyan ve yaptıklarını kaydeden meleklerin gözetimindedir; ölümle gerçek sahibine döner. Karada ve denizde çaresiz kalınca Allah'a yalvaranların kurtulunca şirke dönmesi kınanır. Gökten ve yerden gelebilecek felâketlerin yanında, toplumun gruplara bölünüp birbirine acı çektirmesi de bir azap türü olarak sayılır. Âyetlerin alaya alındığı ortamdan, söz değişinceye kadar uzaklaşmak istenir. Bununla birlikte öğüt verme görevi sürer; amaç, kimsenin kendi yaptıkları yüzünden mahvolmamasıdır."
- from: 71
  to: 82
  text: "İmandan sonra şirke dönmek, arkadaşlarının çağrısına rağmen ıssız yerde şaşkın dolaşan yolcunun hâline benzetilir. Ardından Hz. İbrâhim'in, putlara ve gök cisimlerine tapan kavmine getirdiği delil anlatılır. Yıldızı, ayı ve güneşi sırayla ele alır; batıp kaybolan bir varlığın rab olamayacağını göstererek hepsini yaratana yönelir. Putlarla korkutulduğunda, asıl güvenin imanına zulüm karıştırmayanlara ait olduğu cevabı verilir. Sahâbe bu ifadeden kaygılanınca Hz. Peygamber, Lokmân sûresinin 13. âyetini hatırlatarak buradaki zulmün şirk olduğunu açıklamıştır."
- from: 83
  to: 90
  text: "Hz. İbrâhim'in kavmine karşı kullandığı delilin Allah vergisi olduğu belirtilir ve onunla birlikte on sekiz peygamberin adı anılır. Aralarında hükümdarlık yapanlar da ağır sıkıntılarla sınananlar da vardır; hepsini birleştiren, hidayet ve tevhiddir. Şirk koşsalardı onların bile amellerinin boşa gideceğinin söylenmesi, bu konuda kimseye ayrıcalık tanınmadığını gösterir. Birileri vahyi reddetse de ona sahip çıkacak bir topluluk bulunacaktır. Hz. Peygamber'den bu elçilerin yolunu izlemesi ve daveti için karşılık beklemediğini duyurması istenir."
- from: 91
  to: 94
  text: "Vahyi bütünüyle reddetmek, Allah'ı hakkıyla tanımamaktır; böyle söyleyenlere Hz. Mûsâ'nın kitabının kimden geldiği sorulur. Kur'an da aynı kaynaktan gelen bereketli bir kitaptır. Uyarısı Ümmülkurâ'dan, yani “şehirlerin anası” Mekke'den başlayıp çevreye yayılır. Yalan yere vahiy aldığını veya Kur'an'ın benzerini getirebileceğini ileri sürenlerin ölüm anındaki hâli tasvir edilir. Son âyet insanın Allah'ın huzuruna, dünyaya geldiği gibi tek başına çıkacağını bildirir: Biriktirdikleri geride kalmış, aracı sandıklarıyla bütün bağları kopmuştur."
- from: 95
  to: 100
  text: "Allah, tohumu çatlatıp filizi çıkaran ve karanlığı yarıp sabahı getiren olarak tanıtılır; ikisi için de fâlik, yani “yaran” kelimesi kullanılır. Gece dinlenmeye, güneş ve ay zamanı hesaplamaya, yıldızlar yön bulmaya yarar. İnsanlar tek bir candan çoğalmış, aynı sudan hurma, üzüm, zeytin ve nar gibi farklı ürünler yetişmiştir. Meyvenin oluşumunu ve olgunlaşmasını gözlemlemek imana götüren bir yol olarak gösterilir. Bütün bunlar ortadayken, kendileri de yaratılmış olan cinleri ortak saymanın ve Allah'a çocuk yakıştırmanın dayanağı yoktur."
- from: 101
  to: 110
  text: "Her şeyi örneksiz yaratan Allah, eş ve çocuk edinmekten uzaktır. Gözler O'nu kuşatamaz; O ise Latîf ve Habîr'dir, en ince şeyleri bilir. Vahyin getirdiği deliller basâir, yani kalp gözünü açan aydınlıklar diye anılır; onlardan yararlanmak kişinin kendi sorumluluğundadır, Peygamber kimsenin bekçisi değildir. 108. âyet önemli bir edep öğretir: Başkalarının taptıklarına hakaret edilmemelidir, çünkü bu onları Allah'a dil uzatmaya iter. Mûcize görürse inanacağına yemin edenlerin önündeki gerçek engel ise inatlarıdır."
- from: 111
  to: 121
  text: "İnanmamaya kararlı olanı meleklerin inmesi veya ölülerin konuşması da ikna etmez. Her peygamberin karşısına, yaldızlı sözlerle insanları aldatan düşmanlar çıkmıştır. Allah'ın sözü ise haberlerinde doğru, hükümlerinde âdildir. Zanna dayanan bir görüş, çoğunluk benimsedi diye gerçek olmaz. Bu ilke, müşriklerin tartışma konusu yaptığı et meselesine uygulanır: Helâl ve haramı arzular değil vahiy belirler, hayvan kesilirken Allah'ın adının anılması da tevhidin bir ifadesidir. Günahın görünenini de gizli kalanını da terk etmek istenir."
- from: 122
  to: 129
  text: 'İman, ölüyken dirilmeye ve insanlar arasında bir ışıkla yürümeye benzetilir; inkâr ise çıkışı bulunamayan karanlıktır. Şehirlerin nüfuzlu suçluları hakka karşı düzen kurar, peygamberliğin kendilerine de verilmesini isterler; oysa bu göreve kimin lâyık olduğunu Allah bilir. Hidayet gönül genişliğiyle, sapkınlık göğe tırmanan kişinin göğüs darlığıyla anlatılır. Öğüt alanları dârüsselâm, yani esenlik yurdu olan cennet bekler. Birbirini kötülükte kullanan insanlar ve cinler ise mahşerde bu ortaklığı itiraf edecek, sonucunu da paylaşacaklardır.'
- from: 130
  to: 140
  text: "Cinler ve insanlar, kendilerine uyarıcı geldiğini mahşerde kabul edeceklerdir; Allah habersiz bir toplumu cezalandırmaz ve herkese ameline göre derece verir. Ardından Câhiliye inançlarından örnekler sıralanır. Müşrikler ürün ve hayvanlardan Allah'a ve putlara pay ayırır, sonra bu paylaşımı da putların lehine bozarlardı. Bazı hayvanları dokunulmaz sayar, bazı yiyecekleri kadınlara yasaklar, hatta çocuklarını öldürmeyi doğru görürlerdi. Âyetler, din adına uydurulan bu kuralları Allah'a iftira olarak niteler; bedelini en çok güçsüzlerin ödediği de örneklerden anlaşılır."
- from: 141
  to: 144
  text: "Bağları, ekinleri ve meyveleri yaratan Allah, bunlardan yenmesini, hasat gününde yoksulun hakkının verilmesini ve israftan kaçınılmasını ister. Sûreye adını veren en'âm; koyun, keçi, deve ve sığırdır. Âyetteki sekiz sayısı bu dört türün erkeği ile dişisini ifade eder. Müşriklere, yasakladıkları hayvanları neye göre seçtikleri sorulur: Erkek oldukları için mi, dişi oldukları için mi, yoksa ana karnında bulundukları için mi? Tutarlı bir cevapları yoktur. Böylece Allah adına konuşmanın bilgiye dayanması gerektiği ortaya konur."
- from: 145
  to: 150
  text: "Müşriklerin uydurma yasaklarına karşılık vahyin bildirdikleri sayılır: Leş, akıtılmış kan, domuz eti ve Allah'tan başkası adına kesilenler. Çaresiz kalanın durumu ayrıca gözetilir. Yahudilere konan ek yasakların, taşkınlıkları sebebiyle onlara özgü olduğu belirtilir. Ardından müşriklerin, Allah istemeseydi şirke düşmeyecekleri yolundaki savunması ele alınır. İlâhî iradeyi kendi tercihine mazeret yapmak bilgiye değil tahmine dayanır. Hüccet-i bâliğa, yani kesin ve yeterli delil Allah'ındır; onlar ise iddialarını doğrulayacak güvenilir bir şahit getiremezler."
- from: 151
  to: 154
  text: "Asılsız yasakların ardından Allah'ın gerçekten ne istediği bildirilir. Şirkten kaçınmak, anne babaya iyilik, çocukların ve her masumun canını korumak, hayâsızlıktan uzak durmak ilk sırada gelir. Bunları yetim malını gözetmek, dürüst ölçüp tartmak, yakını aleyhine de olsa doğru konuşmak ve ahde vefa izler. Üç âyetin sonunda sırasıyla düşünme, öğüt alma ve takvâ anılır. Bu ilkeler Allah'ın dosdoğru yolunu oluşturur; başka yollar insanı dağıtır. Hz. Mûsâ'ya verilen kitabın hatırlatılması, aynı rehberliğin sürekliliğini gösterir."
- from: 155
  to: 165
  text: "Kur'an'ın gelişiyle, kitabın yalnız Yahudi ve Hıristiyanlara indiği mazereti ortadan kalkmıştır. İmanı, kıyamet alâmetlerinin belireceği zamana ertelemek yarar sağlamaz. Dinlerini bölüp hiziplere ayrılanlar uyarılır. İyiliğe on kat, kötülüğe yalnız dengiyle karşılık verilmesi ilâhî lütfu ve adaleti birlikte gösterir. Hz. Peygamber, Hz. İbrâhim'in yolunda olduğunu, ibadetiyle birlikte bütün hayatını ve ölümünü Allah'a adadığını ilân eder. Sûre, sorumluluğun kişisel olduğunu ve insanlar arasındaki imkân farklarının birer imtihan sayıldığını bildirerek sona erer."
