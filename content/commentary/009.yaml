- from: 1
  to: 6
  text: "Başında besmele bulunmayan tek sûre olan Tevbe, antlaşmalarını bozan müşriklere yönelik bir bildiriyle açılır. Bu bildiriyi hicretin dokuzuncu yılında, Hz. Ebû Bekir'in yönettiği hacda Hz. Ali duyurmuştur. Muhataplara dört ay süre tanınır. Beşinci âyetteki savaş emri bu çerçeveye aittir; hemen öncesinde, sözüne sadık kalanlarla antlaşmanın sonuna kadar sürdürülmesi istenir. Hemen sonrasında da sığınma isteyen müşrikin korunması, Kur'an'ı dinlemesine fırsat verilmesi ve ardından güvende olacağı yere kadar götürülmesi emredilir."
- from: 7
  to: 16
  text: "Antlaşmaların neden sona erdirildiği açıklanır. Söz konusu müşrikler güç bulduklarında ne akrabalık ne de ahit tanımış, yeminlerini bozmuş, Hz. Peygamber'i yurdundan çıkarmaya çalışmış ve saldırıyı ilk başlatan taraf olmuşlardır. Dürüst davrananlara karşı ise dürüstlük emredilir. Savaşın hedefi düşmanlığın elebaşlarıdır, amacı da onları vazgeçirmektir. Tövbe edip namaz kılan ve zekât verenler, geçmişleri ne olursa olsun din kardeşi sayılır. Bu süreç müminler için de bir imtihandır; kimin gerçekten Allah'a ve Resulü'ne bağlı olduğunu ortaya çıkarır."
- from: 17
  to: 24
  text: "Kureyşliler Kâbe'nin bakımı ve sikāye, yani hacılara su dağıtma göreviyle övünürlerdi. Âyetler bu hizmetlerin imanın yerini tutamayacağını bildirir. Mescidleri imar etmek, binasını korumakla birlikte içini ibadetle yaşatmaktır; bu da imanını namaz ve zekâtla gösteren, yalnız Allah'tan çekinen kimselerin işidir. Hicret edip fedakârlık gösterenler ilâhî hoşnutlukla müjdelenir. Son âyetler aile, mal, ticaret ve ev sevgisini sayar. Kınanan, bunları sevmek değil, tercih anında Allah'ın, Resulü'nün ve O'nun yolunda gayretin önüne geçirmektir."
- from: 25
  to: 29
  text: "Mekke'nin fethinden hemen sonraki Huneyn Savaşı'nda Müslümanlar kalabalık oluşlarına güvenmiş, fakat ilk baskında dağılmışlardı; Allah'ın indirdiği sekînetle toparlandılar. Ardından müşriklerin artık Mescid-i Harâm'a yaklaşmayacağı bildirilir. Onlara nispet edilen pislik, âlimlerin çoğuna göre bedenle değil inançla ilgilidir. Ticaretin azalmasından korkanlara Allah'ın lütfu hatırlatılır. Son âyet, Bizans ve müttefikleriyle gerginliğin arttığı Tebük seferi dönemine aittir. Burada geçen cizye, tarihte gayrimüslim tebaanın kendi dininde kalarak can ve mal güvencesi karşılığında ödediği vergidir."
- from: 30
  to: 37
  text: "Üzeyir'i veya Hz. Îsâ'yı Allah'ın oğlu sayanların sözleri reddedilir. Din adamlarını rab edinmek, onların helâl ve haram diye belirlediklerine Allah'ın hükmüne aykırı olsa da uymak şeklinde açıklanmıştır. Allah'ın nuru ise engellemelere rağmen tamamlanacaktır. Dini kazanç aracı yapanlar ve servet yığıp hakkını vermeyenler uyarılır. On iki ayın dördü olan haram aylar zilkade, zilhicce, muharrem ve receptir. Nesî, Câhiliye Araplarının bu ayların yerini işlerine geldiği gibi değiştirmesidir; sayıyı koruyup yasağın özünü çiğneyen bu hile kaldırılır."
- from: 38
  to: 42
  text: "Hicretin dokuzuncu yılında Bizans tehdidine karşı düzenlenen Tebük seferi, şiddetli sıcağa ve hasat zamanına rastlamıştı. Ağır davrananlara dünya rahatının âhiret yanında ne kadar küçük kaldığı hatırlatılır. Allah'ın, elçisini desteklemek için kimseye muhtaç olmadığına hicret örnek verilir: Sevr mağarasında yanında yalnız Hz. Ebû Bekir varken Hz. Peygamber, Allah'ın kendileriyle olduğunu söyleyerek onu teselli etmişti. Müminler kolay veya zor her durumda göreve çağrılır. Yol kısa, kazanç yakın olsa katılacak kimselerin yeminli mazeretleri ise asılsızdır."
- from: 43
  to: 59
  text: "Tebük'e katılmamak için bahane uyduranlara izin veren Hz. Peygamber, önce af anılarak nazikçe uyarılır. Münafıkların hiç hazırlık yapmamış olması niyetlerini ele verir; gelselerdi de yalnızca huzursuzluk çıkaracaklardı. Müminlerin sıkıntısına sevinen bu kimselere, başa ancak Allah'ın takdir ettiğinin geleceği söylenir. “İki güzellik” zafer ve şehitliktir. İmansız ve gönülsüz yapılan harcama kabul görmez; servetleri de imrenilecek bir şey değildir. Sadaka dağıtımını aldıkları paya göre övüp yerenlere, verilene razı olmanın ve Allah'tan ummanın daha hayırlı olduğu hatırlatılır."
- from: 60
  to: 66
  text: "Dağıtıma dil uzatanlara cevap olarak zekâtın sekiz harcama yerini bizzat Allah belirler: Fakirler, düşkünler, zekât görevlileri, müellefe-i kulûb denilen gönlü kazanılacak kimseler, özgürlüğüne kavuşturulacak köleler, borçlular, Allah yolundakiler ve yolda kalmışlar. Ardından Hz. Peygamber'in herkesi dinlemesini saflık sayıp ona “kulak” diyen münafıklar anlatılır; oysa onun dinleyişi hayır ve rahmettir. İç yüzlerini açıklayacak bir sûreden korkan bu kimseler, yakalanınca şakalaştıklarını söylerler. Allah'ı, âyetlerini ve elçisini alaya almanın böyle bir mazereti olamayacağı bildirilir."
- from: 67
  to: 72
  text: "İki topluluk, birbirinin tam karşıtı özelliklerle tanıtılır. Münafık erkekler ve kadınlar kötülüğü yayar, iyiliği engeller, cimrilik eder ve Allah'ı hatırlamazlar. Kendilerinden daha güçlü olan eski kavimlerin sonu onlara ders olmalıydı. Mümin erkekler ve kadınlar ise birbirinin dostu ve destekçisidir; iyiliği yayma, kötülüğü önleme, namaz ve zekât sorumluluğunu birlikte taşırlar. Onlara Adn cennetlerinde güzel yurtlar vaat edilir. Bütün bu nimetlerden daha büyük olduğu bildirilen mükâfat ise rıdvân, yani Allah'ın kulundan razı olmasıdır."
- from: 73
  to: 80
  text: "Hz. Peygamber'den inkârcılara ve münafıklara karşı kararlı olması istenir. O, münafıklarla silâhlı savaşa girmediğinden onlarla cihad, sözle ve tavırla mücadele olarak anlaşılmıştır. Söylediklerini yeminle inkâr edenlere yine de tövbe teklif edilir. Zenginleşirse cömert olacağına söz verip sonra cimrileşenlerin örneği, yalanın ve sözden dönmenin nifakı kalbe yerleştirdiğini gösterir. Münafıklar çok vereni gösterişle suçlamış, azıcık verebilen yoksulla da eğlenmişlerdir. Yetmiş sayısı çokluk bildirir: İnkârda direnen kimseye başkasının istiğfarı yarar sağlamaz."
- from: 81
  to: 89
  text: "Tebük seferinden kaçtığına sevinen ve sıcağı bahane ederek başkalarını da caydıranlara cehennemin sıcağı hatırlatılır. Zor günde oturmayı seçtikleri için sonraki seferlere de alınmayacaklardır. Buhârî ve Müslim'in rivayetine göre Hz. Peygamber, münafıkların önderi Abdullah b. Übeyy'in cenaze namazını oğlunun ricasıyla kıldırmış, bunu yasaklayan 84. âyet ardından inmiştir. İmkânı olduğu hâlde izin isteyen varlıklı kimselerin karşısına, malını ve canını ortaya koyan Peygamber ile müminler konur; kalıcı iyilikler ve cennet onlara vaat edilir."
- from: 90
  to: 99
  text: "Gerçek mazeret ile bahane birbirinden ayrılır. Zayıflar, hastalar ve yol masrafını bulamayanlar, samimi oldukları sürece kınanmaz. Binek bulunamadığı için ağlayarak dönen sahâbîler, İslâm tarihinde bekkâîn, yani “çok ağlayanlar” diye anılmıştır. Sorumlu tutulanlar, varlıklı oldukları hâlde geri kalıp yeminlerle insanları hoşnut etmeye çalışanlardır. A'râb, çölde yaşayan bedevîlerdir; eğitimden uzak kalmaları katılıklarını artırmıştır. Fakat hepsi bir değildir: Verdiğini zarar sayanların yanında, onu Allah'a yakınlık ve Peygamber'in duası için vesile bilenler de vardır."
- from: 100
  to: 110
  text: "İlk muhacirler, ensar ve onları güzelce izleyenler Allah'ın rızasıyla müjdelenir. Nifakta direnenlerden farklı olarak suçunu itiraf edenlere af umudu verilir; sadakaları onları arındıracak, Peygamber'in duası içlerini yatıştıracaktır. Ardından Mescid-i Dırâr anlatılır: Münafıklar bu binayı müminleri bölmek ve düşmana üs hazırlamak için yapmışlardı. Hz. Peygamber'in orada namaz kılması yasaklanır. Takvâ üzerine kurulan mescid ise rivayetlerde Kubâ Mescidi ve Mescid-i Nebevî olarak açıklanır. Kötü niyetle yükselen yapı, adı mescid de olsa çökmek üzere olan bir uçurumun kenarındadır."
- from: 111
  to: 118
  text: "Müminin canını ve malını Allah yoluna adaması, karşılığı cennet olan bir alışverişe benzetilir; bu insanlar tövbe, ibadet, hamd ve iyiliğe çağrıyla tanınır. Şirk üzere öldüğü belli olanlar için af dilenmeyeceği, Hz. İbrâhim'in duasının ise bir söze dayandığı açıklanır. Son âyetteki üç kişi Kâ'b b. Mâlik, Mürâre b. Rebî' ve Hilâl b. Ümeyye'dir. Tebük'e mazeretsiz katılmamış, fakat yalana sığınmamışlardı. Kimsenin kendileriyle konuşmadığı, dünyanın onlara dar geldiği elli günün sonunda tövbelerinin kabul edildiği müjdelenmiştir."
- from: 119
  to: 122
  text: 'Doğru sözlülükleri sayesinde bağışlanan üç sahâbînin ardından bütün müminler sâdıklarla birlikte olmaya çağrılır. Hz. Peygamber zorluğa katlanırken kendi rahatını düşünmek onlara yakışmaz. Allah yolunda çekilen susuzluk, yorgunluk ve açlık, yapılan en küçük harcama ve aşılan her vadi sâlih amel olarak kaydedilir. Son âyet bir iş bölümü getirir: Herkes sefere çıkmayacak, her topluluktan bir grup tefakkuh, yani dinde derin bir anlayış kazanmak ve halkını aydınlatmak için çalışacaktır. İlim böylece toplumun vazgeçilmez görevleri arasına girer.'
- from: 123
  to: 129
  text: "Savaş şartlarındaki müminlerden yakın çevredeki düşmana karşı sağlam durmaları ve takvâdan ayrılmamaları istenir. Yeni inen bir sûre inananların imanını ve sevincini artırırken, kalbi hasta olanlar bakışıp sessizce meclisten sıvışır; yaşadıkları imtihanlardan da ders almazlar. Sert uyarılarla başlayan sûre, Hz. Peygamber'in şefkatini anlatarak biter: Ümmetinin sıkıntısı ona ağır gelir, onların üzerine titrer. Allah'ın isimlerinden olan raûf ve rahîm burada onun için kullanılır. İnsanlar yüz çevirse bile ona öğretilen söz “Hasbiyallah”, yani Allah'ın kendisine yettiğidir."
