- from: 1
  to: 5
  text: "Medine döneminin sonlarında inen sûre, Allah'a ve insanlara verilen sözlere bağlılık emriyle açılır. Hacca ve hacılara saygı istenir; vaktiyle Kâbe yolunu kapatanlara duyulan öfke bile haksızlığa gerekçe olamaz. Dayanışma iyilikte ve takvâda olmalıdır. Yasak yiyecekler sayılır, temiz olanların helâl kılındığı belirtilir; avlanmaya, Ehl-i kitabın yemeğine ve onlarla evliliğe değinilir. Dinin kemale erdirildiğini bildiren cümlenin Vedâ haccında, bir cuma günü Arafat'ta indiği Hz. Ömer'den sahih olarak nakledilmiştir."
- from: 6
  to: 11
  text: "Abdest, gusül ve teyemmüm tek âyette bir araya getirilir. Namaz öncesindeki bu hazırlığın amacı da açıklanır: Allah kullarına güçlük çıkarmayı değil, onları temizlemeyi ve nimetini tamamlamayı diler. Müminlere, verdikleri itaat sözü hatırlatıldıktan sonra bu sözün en zor gereklerinden biri gelir: Kin duyulan bir topluluğa karşı bile âdil olmak. Takvâya en yakın davranış budur. İman ile inkârın karşılığı belirtilir; Allah'ın, saldırmaya niyetlenen bir topluluğu engellemiş olması da O'na güvenmek için bir sebep olarak anılır."
- from: 12
  to: 19
  text: "Müslümanlardan alınan sözün ardından önceki ümmetlerin sözleri hatırlatılır. İsrâiloğulları'nın on iki nakîbi, boylarının temsilcileridir. Ahdi bozmak kalpleri katılaştırmış; Hıristiyanların kendilerine verilen öğüdün bir kısmını unutması da aralarında düşmanlığa yol açmıştır. Hz. Peygamber'e yine de affedici olması söylenir. Hz. Îsâ'yı ilâhlaştırmak ve kendini Allah'ın ayrıcalıklı çocukları saymak reddedilir; herkes O'nun yarattığı birer insandır. Son elçi fetretten, yani peygambersiz geçen bir dönemden sonra, esenlik yollarını gösteren aydınlık bir kitapla gelmiştir."
- from: 20
  to: 26
  text: "Mısır'dan çıkışın ardından Hz. Mûsâ, kavmine Allah'ın nimetlerini hatırlatıp kutsal topraklara girmelerini ister. Onlar ise oradaki güçlü halktan korkar. İçlerinden yalnız iki kişi harekete geçmeyi ve Allah'a güvenmeyi öğütler; çoğunluk, savaşı peygamberlerine ve Rabbine bırakıp oturacağını söyler. Sonuç, kırk yıl boyunca yurtsuz dolaşmaktır. Vaat edilen nimete gayret göstermeden ulaşılamamıştır. Bedir öncesinde Mikdâd b. Esved bu olayı hatırlatarak Hz. Peygamber'e, kendilerinin böyle demeyeceklerini ve onun yanında yer alacaklarını bildirmiştir."
- from: 27
  to: 34
  text: 'Gelenekte Hâbil ve Kābil diye bilinen iki kardeşin kıssası, kıskançlığın insanı nereye götürebileceğini gösterir. Kurbanı kabul edilmeyen, kusuru kendinde arayacağına kardeşine kıyar; öteki ise Allah korkusuyla el kaldırmaz. Katil, cesedi gömmeyi bir kargadan öğrenecek kadar çaresizdir. Buradan evrensel bir ilkeye varılır: Bir masumu öldürmek bütün insanlığa kıymak, bir hayatı kurtarmak hepsini yaşatmak gibidir. Son âyetlerdeki ağır cezalar hirâbe denilen silâhlı eşkıyalık ve yol kesme suçuyla ilgilidir; yakalanmadan önce tövbe edenler ayrı tutulur.'
- from: 35
  to: 43
  text: "Müminlerden aranması istenen vesile, kulu Allah'a yaklaştıran itaat ve iyi işlerdir; âhirette ise hiçbir servet kurtuluş bedeli olamaz. Mal güvenliğini çiğneyen hırsızlığın cezası bildirilir, hemen ardından tövbe edip düzelenin bağışlanacağı belirtilir. Sonraki âyetler münafıkları ve Hz. Peygamber'in hakemliğine ancak istedikleri karar çıkarsa uymayı düşünen bir Yahudi grubunu anlatır. Onların yediği söylenen suht, rüşvet gibi haram kazançtır. Niyetleri ne olursa olsun, Hz. Peygamber'den aralarında hüküm verdiği takdirde adaletten ayrılmaması istenir."
- from: 44
  to: 50
  text: "Tevrat, İncil ve Kur'an aynı kaynaktan gelen rehberler olarak sırayla anılır. Tevrat'taki kısas hatırlatılırken hakkından vazgeçmenin günahlara kefâret olduğu belirtilir. İndirilenle hükmetmeyenler için üç ağır niteleme kullanılır; âlimler burada hükmü inkâr etmekle, inandığı hâlde ona aykırı davranmayı birbirinden ayırmıştır. Kur'an müheymindir, yani önceki kitapları gözeten ve onlara ölçü olan kitaptır. Her ümmete bir şeriat ve yol verilmesi imtihanın parçasıdır. İstenen, keyfî arzulara ve Câhiliye ölçülerine uymadan hayırda yarışmaktır."
- from: 51
  to: 56
  text: "“Dost” diye çevrilen velî kelimesi; koruyucu, müttefik ve işlerin teslim edildiği kimse anlamlarını taşır. Âyetler, Medine'de şartlar tersine döner korkusuyla Yahudi ve Hıristiyan çevrelerin himayesine koşanları eleştirir. Barış içinde yaşayanlara iyilik ve adaletle davranmanın yasaklanmadığı ise Mümtehine sûresinin 8. âyetinde açıklanır. Dinden dönenler olursa Allah, sevdiği ve kendisini seven, müminlere karşı alçak gönüllü, kınanmaktan çekinmeyen bir topluluk getirecektir. Müminin asıl dayanağı Allah, Resulü ve namazını kılıp zekâtını veren inananlardır."
- from: 57
  to: 66
  text: "Dini ve namaz çağrısını eğlence konusu yapanlara bel bağlanmaması istenir; 58. âyet ezana işaret eder. Günaha ve haram kazanca koşanlar kadar, onları uyarmayan din bilginleri de sorumlu tutulur. Allah'a cimrilik yakıştıran söz reddedilir; “iki elinin açık olması” O'nun sınırsız cömertliğini anlatır. Savaş ateşini körükleyenlerin çabasını O boşa çıkarır. Ehl-i kitaba, inanıp vahyin gereğini yaşamaları hâlinde af ve bolluk vaat edilir; içlerinde ölçülü davranan bir kesimin bulunduğu da teslim edilir."
- from: 67
  to: 77
  text: "Hz. Peygamber'e vahyi eksiksiz duyurması emredilir ve insanlardan korunacağı güvencesi verilir. Ehl-i kitaba, indirileni yaşamadıkça sağlam bir zeminde olamayacakları söylenir; kurtuluş iman ve sâlih amele bağlanır. Hoşlarına gitmeyen peygamberleri reddedenlerin ardından, Hz. Îsâ'yı ilâhlaştıranlar ele alınır. Oysa o, insanları kendi Rabbine kulluğa çağırmış bir elçi, annesi de sıddîka, yani özü sözü doğru bir kadındır. İkisinin de yemek yemesi, ihtiyaç sahibi birer insan olduklarını gösterir. Uyarılara tövbe daveti ve aşırılığı bırakma çağrısı eşlik eder."
- from: 78
  to: 86
  text: "İsrâiloğulları'ndan inkâra sapanların kendi peygamberlerince lânetlenmesi, isyanlarına ve aralarındaki kötülüğe ses çıkarmamalarına bağlanır. Ardından ilk Müslümanların karşılaştığı farklı tutumlar anlatılır: Yahudi gruplarıyla müşrikler sert düşmanlık göstermiş, Hıristiyanlar daha yakın durmuştur. Bu yakınlığın sebebi, aralarında ilim ve ibadetle meşgul, kibirsiz insanların bulunmasıdır. Kur'an'ı dinlerken gerçeği tanıyıp gözyaşlarıyla iman edenler övülür ve cennetle müjdelenir. Kaynaklar bu âyetleri çoğunlukla, Müslümanlara kucak açan Habeşistan hükümdarı Necâşî ve çevresiyle ilişkilendirir."
- from: 87
  to: 93
  text: 'Dindarlık adına helâl nimetleri kendine yasaklamak da sınırı aşmak da doğru bulunmaz. Ağız alışkanlığıyla söylenen yemin ile bilerek edilen yemin ayrılır; ikincisinin kefâreti yoksulu doyurmak ve giydirmek gibi iyiliklerle açıklanır. Ardından içki ve kumar kesin biçimde yasaklanır. Gerekçesi hem toplumsal hem mânevîdir: İnsanları birbirine düşürür, zikirden ve namazdan uzaklaştırırlar. Sahâbe, yasaktan önce içki içmiş ve vefat etmiş arkadaşlarının durumunu sorunca, iman ve takvâ sahiplerinin bundan sorumlu olmadığını bildiren 93. âyet inmiştir.'
- from: 94
  to: 100
  text: "İhramlı kişinin elini uzatsa yakalayabileceği ava dokunmaması, Allah'a görmeden duyulan saygının imtihanıdır. Yasağı çiğnemenin telâfisi kurban, yoksulu doyurma veya oruç olarak açıklanır; deniz avı ise serbest bırakılır. Kâbe, haram ay ve kurbanlıklar, insanların dinî ve dünyevî hayatını ayakta tutan bir güven düzeninin parçalarıdır. Allah'ın cezası ile affı birlikte hatırlatılır; Peygamber'e düşen duyurmaktır. Son âyet bir değer ölçüsü verir: Kötü olan, ne kadar çok ve çekici görünse de temiz olana denk olamaz."
- from: 101
  to: 108
  text: 'Vahiy inerken, cevabı yükü ağırlaştıracak gereksiz sorular sorulmaması istenir. Bahîre, sâibe, vasîle ve hâm, Câhiliye Araplarının putlar adına dokunulmaz saydığı hayvanlardır; bu âdetlerin ilâhî bir dayanağı yoktur. Müminlere kendi sorumluluklarına bakmaları söylenir. Hz. Ebû Bekir, bu âyetin zulme seyirci kalmak şeklinde anlaşılmaması için insanları uyarmıştır. Son üç âyet, yolculukta ölmek üzere olan kişinin vasiyetine şahit tutulmasını ve şahitlerden kuşkulanıldığında başvurulacak yemini anlatır; amaç, ölenin emanetinin hak sahiplerine eksiksiz ulaşmasıdır.'
- from: 109
  to: 115
  text: "Mahşerde peygamberlere nasıl karşılandıkları sorulur; onlar gerçek bilgiyi Allah'a havale ederler. Hz. Îsâ'ya ve annesine verilen nimetler sayılırken “iznimle” sözünün tekrarlanması, mûcizelerin asıl sahibini gösterir. Sûreye adını veren mâide, sofra demektir. Havâriler kalplerinin yatışması için gökten bir sofra isterler. Hz. Îsâ önce onları takvâya çağırır, sonra bunun bir bayram ve işaret olması için dua eder. Gelen cevap bir uyarı da taşır: Böylesine açık bir delili gördükten sonra inkâr etmenin sorumluluğu çok ağırdır."
- from: 116
  to: 120
  text: "Hesap gününde Hz. Îsâ'ya, kendisinin ve annesinin ilâh edinilmesini isteyip istemediği sorulur. Cevabı bilinen bu soru, gerçeği onun ağzından herkese duyurmak içindir. O, büyük bir edeple Allah'ı tenzih eder, yalnızca O'na kulluğa çağırdığını söyler ve ümmeti hakkındaki kararı Rabbine bırakır. Müslim'in rivayetine göre Hz. Peygamber 118. âyeti okuyup kendi ümmeti için ağlayarak dua etmiştir. Sözlere bağlılık emriyle başlayan sûre, sadakat gösterenlerin cennete ve Allah'ın hoşnutluğuna kavuşacağı müjdesiyle biter."
