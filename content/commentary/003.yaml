- from: 1
  to: 9
  text: "Medine'de inen sûrenin ilk bölümü, Necran'dan gelen Hıristiyan heyetiyle yapılan görüşmelerle ilişkilendirilir. Tevrat'ı, İncil'i ve Kur'an'ı indirenin, insana rahimde biçim verenin aynı tek Allah olduğu bildirilir. Âyetler ikiye ayrılır: Muhkemler anlamı açık olan ve kitabın esasını oluşturanlardır; müteşâbihler ise birden fazla anlama gelebilen veya mahiyeti tam kavranamayanlardır. Art niyetliler karışıklık çıkarmak için ikincilerin peşine düşer. Bilgide kökleşenler ise kitabın tamamına inanır, ilimlerine güvenmek yerine kalplerinin doğruluktan kaymaması için dua ederler."
- from: 10
  to: 20
  text: "Servetin ve evlâdın inkârcıyı kurtaramayacağına Firavun'un sonu ile Bedir'de karşılaşan iki ordu örnek verilir. Aile, mal ve mülk sevgisinin insana çekici kılındığı belirtilir; ancak bunlar geçicidir, cennet ve Allah'ın hoşnutluğu daha değerlidir. Buna erişenlerin nitelikleri sabır, doğruluk, itaat, cömertlik ve seherde istiğfardır. Allah'ın birliğine şahitlikte ilim sahiplerinin meleklerle birlikte anılması bilginin değerini gösterir. O'nun katındaki din İslâm, yani O'na teslimiyettir. Tartışmayı sürdürenler karşısında Hz. Peygamber'in görevi mesajı ulaştırmaktan ibarettir."
- from: 21
  to: 30
  text: "Adaleti savunanların canına kıymak, peygamberleri öldürmekle yan yana anılır. Kitabın hakemliğinden kaçanların bu cesareti, azaptan ucuz kurtulacakları kuruntusundan aldıkları belirtilir. Ardından Mâlikü'l-mülk olan Allah'a bir yakarış öğretilir: Geceyi gündüze çeviren O olduğu gibi iktidarı, şerefi ve rızkı veren de O'dur. Bu yüzden müminler, kendi topluluklarını bırakıp inkârcıları velî, yani koruyucu ve dayanak edinmemeleri için uyarılır; tehlike hâli ayrı tutulur. Herkesin yaptığını karşısında bulacağı günün önceden haber verilmesi de Allah'ın kullarına şefkatindendir."
- from: 31
  to: 41
  text: "Allah'ı sevmenin göstergesi Peygamber'e uymak, karşılığı ise sevilmek ve bağışlanmaktır. Sonra sûreye adını veren İmrân ailesi anlatılır. İmrân'ın eşi, doğacak çocuğunu mâbed hizmetine adar; kız doğurunca şaşırsa da Allah adağını en güzel şekilde kabul eder. Hz. Meryem, Hz. Zekeriyyâ'nın gözetiminde büyür. Mihrap, onun mâbedde ibadete çekildiği odadır. Orada gördüğü umulmadık rızık, yaşlı peygamberi temiz bir nesil istemeye yöneltir. Duasına Hz. Yahyâ müjdesiyle karşılık verilir; üç gün konuşamaması da bunun işareti olur."
- from: 42
  to: 54
  text: "Melekler Hz. Meryem'e seçildiğini bildirir ve onu ibadete çağırır. Hz. Îsâ'nın “Allah'tan bir kelime” diye müjdelenmesi, babasız olarak “ol” emriyle yaratılmasıyla açıklanır. Çamurdan kuşa can verilmesi, hastaların iyileşmesi ve ölülerin dirilmesi anlatılırken bunların Allah'ın izniyle gerçekleştiği özellikle belirtilir. Hz. Îsâ, Tevrat'ı doğrulayan ve insanları kendisinin de Rabbi olan Allah'a kulluğa çağıran bir elçidir. İnkârla karşılaştığında havâriler, yani ona gönülden bağlı yardımcıları yanında yer alır; düşmanlarının kurduğu tuzak ise boşa çıkarılır."
- from: 55
  to: 63
  text: "Allah, Hz. Îsâ'ya onu kendi katına yükselteceğini ve inkârcılardan kurtaracağını bildirir; hakkındaki anlaşmazlıkların son hükmü âhirette verilecektir. Babasız doğumu ilâhlık delili sayanlara Hz. Âdem hatırlatılır: O da aynı yaratıcı emirle, üstelik topraktan var edilmiştir. 61. âyet mübâhele âyeti diye bilinir. Mübâhele, tarafların aileleriyle bir araya gelip yalancı olana Allah'ın lânetini dilemesidir. Kaynaklara göre Hz. Peygamber Necran heyetine bunu teklif etmiş, heyet ise çekinerek antlaşma yapmayı tercih etmiş ve yurduna dönmüştür."
- from: 64
  to: 71
  text: "Ehl-i kitap ortak bir ilkeye davet edilir: Yalnız Allah'a kulluk etmek ve hiçbir insanı rab konumuna çıkarmamak. Hz. Peygamber, Bizans İmparatoru Herakleios'a gönderdiği mektupta da bu âyete yer vermiştir. Hz. İbrâhim'i kendi dinlerine mal edenlere, onun Tevrat'tan ve İncil'den önce yaşadığı hatırlatılır. O, tek Allah'a teslim olmuş bir hanîftir; ona yakınlık, yolunu izlemekle kazanılır. Bilgi sahibi olunmayan konuda tartışmak, müminleri saptırmaya çalışmak ve bilinen gerçeği yanlışla örtmek eleştirilir."
- from: 72
  to: 80
  text: "Bir grubun, sabah inanmış görünüp akşam dönerek Müslümanları kuşkuya düşürme planı açığa çıkarılır; oysa Allah lütfunu dilediğine verir. Ehl-i kitap hakkında toptan hüküm verilmez: İçlerinde büyük bir serveti eksiksiz iade eden de tek bir dinarı vermeyen de vardır. Kendinden olmayanın hakkını yemeyi dinle gerekçelendirmek, Allah'a iftira sayılır. Yeminini çıkara satanlar ve kendi sözünü vahiy gibi okuyanlar uyarılır. Hiçbir peygamber insanları kendine kul olmaya çağırmaz; onlardan rabbânî, yani öğrenip öğreterek Rabbine bağlanan kimseler olmalarını ister."
- from: 81
  to: 91
  text: "Peygamberlerden, kendilerindekini doğrulayan elçiye inanıp destek olacaklarına dair söz alındığı bildirilir. Bu söz, vahyin tek bir zincir oluşturduğunu gösterir; Müslümanlar da bütün peygamberleri tasdik eder. Göklerde ve yerdeki her varlık Allah'a boyun eğmişken insandan kabul edilecek din de İslâm'dır. Gerçeği tanıdıktan sonra inkâra dönenler ağır biçimde uyarılır, fakat tövbe edip hâlini düzeltenlere af vaat edilir. İnkârını artırarak sürdüren ve öylece ölen kimseyi ise dünya dolusu altın bile kurtaramayacaktır."
- from: 92
  to: 101
  text: "Gerçek iyiliğe ulaşmak, sevilen şeyden verebilmeye bağlanır. Bu âyet inince Ebû Talha, en sevdiği bahçesi Beyruhâ'yı bağışlamış, Hz. Peygamber de onu akrabasına vermesini tavsiye etmiştir. Yiyecek yasaklarıyla ilgili itiraza Tevrat şahit gösterilerek cevap verilir. İbadet için kurulan ilk evin Bekke'de, yani Mekke'de olduğu bildirilir; Makām-ı İbrâhim'i barındıran bu güvenli yeri haccetmek, gücü yetenlerin Allah'a karşı borcudur. Son âyetler, müminleri yollarından çevirmek isteyenlere karşı onları vahye kulak vermeye ve Allah'a sımsıkı bağlanmaya çağırır."
- from: 102
  to: 109
  text: "Ömür boyu takvâ çağrısını birlik emri izler. Hep birlikte tutunulması istenen “Allah'ın ipi”, Kur'an ve İslâm olarak açıklanmıştır. Medine'nin iki kabilesi Evs ile Hazrec yıllarca savaşmış, iman sayesinde kardeş olmuştu; âyet o eski hâli bir ateş uçurumunun kıyısında durmaya benzetir. Bu kardeşliğin sürmesi için hayra çağıran, iyiliği yayıp kötülüğü önleyen bir topluluk gerekir. Açık delillere rağmen bölünenlerin durumuna düşülmemesi istenir. Âhirette yüzlerin ağarması ve kararması, sevinç ile utancın ifadesidir."
- from: 110
  to: 120
  text: 'Ümmetin hayırlı oluşu, imanına ve insanlar için iyiliği yayıp kötülüğü engellemesine bağlanır. Ehl-i kitaptan düşmanlık edenlerin âkıbeti anlatıldıktan sonra hepsinin aynı olmadığı vurgulanır; geceleri ibadet eden, inanan ve hayra koşanlar övülür. İnkârcıların harcamaları dondurucu rüzgârın vurduğu ekine benzetilir. Bitâne, elbisenin astarı gibi insana yakın olan sırdaş demektir. Müminlerden, yüzlerine gülüp arkalarından kin besleyenlere sırlarını açmamaları istenir. Başkasının acısına sevinen bu kimselerin tuzaklarına karşı gösterilen korunma yolu sabır ve takvâdır.'
- from: 121
  to: 129
  text: "Hicretin üçüncü yılındaki Uhud Savaşı'nın değerlendirilmesi, Hz. Peygamber'in orduyu mevzilere yerleştirmesiyle başlar. Bir an geri dönmeyi düşünen iki grup Benî Seleme ile Benî Hârise'dir; Allah onlara sebat vermiştir. Bedir'de zayıfken gelen yardım hatırlatılır. Meleklerle destek vaadi gönülleri yatıştıran bir müjdedir; zaferin asıl kaynağı Allah'tır. Müslim'in rivayetine göre 128. âyet, Uhud'da yaralanan Hz. Peygamber'in kavminin nasıl kurtulacağını sorması üzerine inmiş, affın da cezanın da yalnız Allah'a ait olduğunu bildirmiştir."
- from: 130
  to: 143
  text: 'Uhud anlatılırken araya giren öğütler, toplumun ahlâkını onarmaya yönelir. Katlanarak büyüyen faiz yasaklanır, müminler bağışlanmaya ve cennete koşmaya çağrılır. Takvâ sahipleri darlıkta da verir, öfkesini tutar, affeder; günah işlediklerinde ise ısrar etmeyip istiğfara yönelirler. Sonra yaralı topluluk teselli edilir: Karşı taraf da yara almıştır, zafer ve yenilgi günleri insanlar arasında dönüp durur. Tarihte işleyen bu ilâhî kanun samimi olanları ortaya çıkarır ve arındırır. Cennete giden yol gayretten ve sabırdan geçer.'
- from: 144
  to: 148
  text: "Uhud'da Hz. Peygamber'in öldürüldüğü söylentisi yayılınca bazı Müslümanlar sarsılmıştı. Âyet, onun da önceki elçiler gibi ölümlü olduğunu, dine bağlılığın onun hayatıyla sınırlanamayacağını bildirir. Hz. Ebû Bekir, Resûlullah'ın vefat ettiği gün bu âyeti okuyarak sahâbeyi teskin etmiştir. Her canın eceli belirlenmiştir. Geçmiş peygamberlerin yanında mücadele eden ve ribbiyyûn diye anılan Allah erleri örnek gösterilir: Sıkıntı karşısında yılmamış, önce kendi kusurları için af, sonra sebat ve yardım dilemiş, iki dünyanın mükâfatına ermişlerdir."
- from: 149
  to: 155
  text: "İnkârcıların telkinlerine uymama uyarısından sonra Uhud'da üstünlüğün nasıl kaybedildiği açıklanır. Geçidi tutan okçuların çoğu, savaşın kazanıldığını sanıp ganimet için yerinden ayrılmış; ordu arkadan kuşatılınca dağılmıştı. Âyet sebepleri gevşeme, çekişme ve emre uymama olarak sayar. Üst üste gelen üzüntülerin ardından samimi müminlere güven veren bir uyuklama inmiş, yalnız kendini düşünenler ise Allah hakkında kötü zanna kapılmıştır. Hatalar açıkça söylenmekle birlikte, o gün geri çekilenlerin affedildiği iki ayrı âyette bildirilir."
- from: 156
  to: 171
  text: "Kayıpların ardından “yanımızda kalsalardı ölmezlerdi” demenin yalnızca iç acısını büyüttüğü belirtilir. Hz. Peygamber'in Uhud'da hata edenlere yumuşak davranması ilâhî rahmetin eseri sayılır; ondan affetmesi, istişareyi sürdürmesi ve karardan sonra tevekkül etmesi istenir. Ortak mala hıyanetin bir peygamberle bağdaşmayacağı, onun gönderilişinin büyük bir lütuf olduğu hatırlatılır. Yenilginin sebebini soranlar kendi davranışlarına bakmaya çağrılır; o gün münafıklar da belli olmuştur. Şehitler ise Rablerinin katında yaşamakta, nimetlere sevinmekte ve geride kalanlar adına müjde duymaktadır."
- from: 172
  to: 180
  text: "Uhud'un hemen ertesinde Müslümanlar, yaralı oldukları hâlde Hz. Peygamber'in çağrısıyla düşmanı Hamrâülesed'e kadar izlemişlerdi. Kendilerini büyük bir orduyla korkutanlara cevapları “Hasbünallâhü ve ni'me'l-vekîl” olmuştur; bu söz, elinden geleni yapanın Allah'ı kendine yeterli görmesini ifade eder. İnkârcılara tanınan süre, onların iyi durumda olduğunu göstermez. Sıkıntılar samimi olanla olmayanı ayırır; gaybı ise Allah ancak seçtiği elçilere bildirir. Son âyet, cimrinin sakladığı malın âhirette boynuna yük olacağını, her şeyin sonunda Allah'a kalacağını hatırlatır."
- from: 181
  to: 189
  text: "İnfak çağrısıyla alay edip Allah'a yoksulluk yakıştıranların sözlerinin kayda geçtiği bildirilir. İnanmak için ateşin yakacağı bir kurban isteyenlere, bu mûcizeyi getiren peygamberlere de kıyıldığı hatırlatılır. Her canlı ölümle karşılaşacaktır; gerçek başarı ateşten kurtulup cennete girmektir. Müminler mal ve canla sınanacak, incitici sözler duyacaklardır; onlara düşen sabır ve takvâdır. Kitap verilenlerin onu açıklama sözünü çıkar uğruna terk etmesi kınanır. Yapmadığı işlerle övülmeyi sevenlere yönelik uyarı da bu samimiyetsizliğin başka bir yüzünü gösterir."
- from: 190
  to: 200
  text: "Hz. Peygamber'in gece namazına kalktığında okuduğu bu âyetler zikirle tefekkürü birleştirir. Ülü'l-elbâb, yani sağlam akıl sahipleri, her hâllerinde Allah'ı anar, kâinata bakıp onun amaçsız olmadığını kavrar ve duaya yönelirler. Dualarına verilen cevap, kadın veya erkek hiç kimsenin emeğinin zayi edilmeyeceğidir; hicret edenler ve eziyet çekenler özellikle anılır. İnkârcıların refahı geçicidir. Ehl-i kitaptan iman edip Allah'a saygıyla bağlananların mükâfatı da korunur. Sûre sabır, direnç, uyanıklık ve takvâ öğüdüyle tamamlanır."
