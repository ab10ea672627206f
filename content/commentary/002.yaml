- from: 1
  to: 7
  text: "Medine'de inen ve Kur'an'ın en uzun sûresi olan Bakara, hurûf-ı mukattaa denilen, tek tek okunan harflerle başlar. Fâtiha'da istenen hidayetin bu kitapta bulunduğu bildirilir. Ondan yararlananlar takvâ sahipleri, yani Allah'a karşı sorumluluğunu gözetenlerdir. Bunlar duyularla kavranamayan gayb âlemine inanır, namazı ve paylaşmayı hayatlarına yerleştirir, önceki vahiyleri de tanır, âhiretten kuşku duymazlar. Son iki âyet uyarıya kendini bütünüyle kapatanları anlatır. Kalbin mühürlenmesi, inkârda ısrarın sonunda insanın gerçeği duyamaz ve göremez hâle gelmesini ifade eder."
- from: 8
  to: 20
  text: "Müminlerden ve inkârcılardan sonra, diliyle inandığını söyleyip içinden reddeden münafıklar tanıtılır. Medine'de Müslümanların güçlenmesiyle beliren bu kimseler ortama göre konuşur, çıkardıkları karışıklığı düzeltme çabası diye sunar, samimi müminleri küçümserler. Kalplerindeki hastalık şüphe ve ikiyüzlülüktür. Durumları iki benzetmeyle canlandırılır: Yaktığı ateşin aydınlığını birden yitiren adam ile fırtınalı gecede ancak şimşek çaktıkça birkaç adım atabilen yolcu. Her iki tabloda da ışık insanın yanı başına kadar gelmiş, fakat içten benimsenmediği için ona kalıcı bir rehber olamamıştır."
- from: 21
  to: 29
  text: "Hitap bütün insanlara yönelir ve kulluk çağrısı herkesin görebildiği nimetlere dayandırılır: Yaşamaya elverişli yeryüzü, gök, yağmur ve ürünler. Kur'an'ın kaynağından kuşku duyanlardan ona denk tek bir sûre ortaya koymaları istenir; bu meydan okumaya tehaddî denir. Ateş uyarısını, iman edip iyi işler yapanlara verilen cennet müjdesi izler. Sivrisinek örneği, bir misalin değerinin anlattığı hakikatte olduğunu gösterir. Fâsıklar ise sözünden dönmek, korunması gereken bağları koparmak ve düzeni bozmakla tanımlanır. İlk hayatı verenin yeniden dirilteceği de hatırlatılır."
- from: 30
  to: 39
  text: "İnsanın yeryüzündeki konumu halife kelimesiyle anlatılır: O, kendisine yetki ve sorumluluk verilmiş bir varlıktır. Melekler onun kan dökebilecek yönünü sorar; Hz. Âdem'e isimlerin öğretilmesiyle öğrenme kabiliyeti ortaya çıkar. Ona yapılan secde ibadet anlamı taşımaz, Allah'ın emriyle gösterilen bir saygıdır. İblîs kibri yüzünden bundan kaçınır. Hz. Âdem ile eşi de yasak ağaç konusunda yanılır, fakat tövbeleri kabul edilir. Böylece dünya hayatı, bağışlanmış bir hatanın ardından ve ilâhî rehberliğe uyanların korkudan emin olacağı vaadiyle başlar."
- from: 40
  to: 46
  text: "İsrâil, Hz. Ya'kūb'un diğer adıdır; onun soyundan gelenlere yönelik uzun hitap burada başlar. Medine'de Müslümanlarla komşu olan Yahudiler, gördükleri nimetleri hatırlamaya, Allah'a verdikleri sözü tutmaya ve kendi kitaplarını doğrulayan vahyi kabule çağrılır. Dinî bilgiyi çıkar aracı yapmak ve doğruyu yanlışla örtmek kınanır. Başkasına iyiliği öğütlerken kendini ihmal etme uyarısı, kitap okuyan herkesi ilgilendirir. Bu tutarlılığa ulaşmak için sabır ve namaz gösterilir. Namazı kolaylaştıran ise huşû, yani Rabbine kavuşacağını bilen kalbin derin saygısıdır."
- from: 47
  to: 59
  text: "İsrâiloğulları'na tarihlerindeki büyük lütuflar sırayla hatırlatılır: Firavun'un zulmünden kurtuluş, denizin yarılması, Hz. Mûsâ'ya kitap verilmesi, çölde gölge ve yiyecek. Âyette geçen menn ve selvâ, kudret helvası ile bıldırcındır. Nimetlerin yanında buzağıya tapma, Allah'ı gözle görmeyi şart koşma ve bağışlanma sözünü değiştirme gibi hatalar da anılır. Affın tekrar tekrar gelmesi, şükre fırsat tanımak içindir. Baştaki âhiret uyarısı, bir zamanlar verilmiş üstünlüğün hesap gününde kimseye ayrıcalık sağlamayacağını, herkesin kendi yaptığıyla karşılaşacağını bildirir."
- from: 60
  to: 61
  text: "Çölde susuz kalan kavmi için dua eden Hz. Mûsâ'ya, asâsını kayaya vurması emredilir. Çıkan on iki kaynak, İsrâiloğulları'nın boylarının sayısına denktir; böylece su çekişmeye yol açmadan paylaşılır. Fakat topluluk, zahmetsizce gelen rızıktan usanıp alıştığı sebzeleri ister. Hz. Mûsâ'nın sitemi, ellerindeki nimetin kıymetini bilmemelerinedir. Âyetin sonunda anılan zillet ise açıkça davranışlara bağlanır: Vahyi reddetmek, peygamberlerin canına kıymak, isyan etmek ve sınırı aşmak. Kınamanın sebebi bir soya mensup olmak değil, işlenen bu fiillerdir."
- from: 62
  to: 71
  text: "Farklı din toplulukları anılarak Allah katındaki mükâfatın gerçek imana ve sâlih amele bağlı olduğu bildirilir. Ardından Tûr'da alınan söz ve cumartesi yasağını çiğneyenlerin âkıbeti hatırlatılır. Sûreye adını veren olay da buradadır; bakara, sığır demektir. Hz. Mûsâ bir sığır kesilmesi emrini ilettiğinde kavmi önce bunu şaka sanır, sonra hayvanın yaşını, rengini ve özelliklerini sorup durur. Her cevapla seçenekler daralır. Başlangıçta kolayca yapılabilecek bir iş, isteksizlik ve gereksiz sorular yüzünden neredeyse yapılamaz hâle gelir."
- from: 72
  to: 82
  text: "Faili gizlenen bir cinayetin mûcizeyle aydınlatılması, Allah'ın ölüleri diriltmeye gücünün yettiğine delil gösterilir. Buna şahit olanların kalpleri yine de yumuşamaz; içinden su çıkan kayalar bile onlardan daha duyarlıdır. Ardından vahye karşı iki yanlış tutum anlatılır: Bilenlerin tahrife, yani sözü bilerek çarpıtmaya başvurması ve bilmeyenlerin kuruntuyla yetinmesi. Kendi yazdığını kazanç uğruna Allah'a nispet edenler ağır biçimde uyarılır. Azabın kendilerine ancak birkaç gün dokunacağı iddiası reddedilir; âkıbeti belirleyen, kişinin imanı ve yaptıklarıdır."
- from: 83
  to: 86
  text: "İsrâiloğulları'ndan alınan mîsâk, yani bağlayıcı söz, Allah'a kulluğu insanlara iyilikle birleştirir: Anne babayı, akrabayı, yetimi ve yoksulu gözetmek, güzel konuşmak, namaz ve zekât. Cana ve yurda dokunmamak da bu sözün içindedir. Oysa Medine'deki Yahudi kabileleri, Evs ile Hazrec'in savaşlarında karşı saflarda yer alıyor, birbirlerini yurtlarından ediyor, sonra da esir düşen dindaşlarını kitapları emrettiği için fidyeyle kurtarıyorlardı. Âyetler bu çelişki üzerinden, vahyin işine gelen kısmını uygulayıp gerisini bırakmayı ve dünyayı âhirete tercih etmeyi kınar."
- from: 87
  to: 96
  text: "Hz. Mûsâ'dan Hz. Îsâ'ya kadar gelen peygamberlerin, arzulara uymayan bir mesaj getirdiklerinde dirençle karşılaştıkları hatırlatılır. Hz. Îsâ'yı destekleyen Rûhulkudüs, yaygın yoruma göre Cebrâil'dir. Bekledikleri vahiy gelince onu reddedenlerin asıl engeli, peygamberliğin başka bir topluluktan birine verilmesini kıskanmalarıdır. Yalnız kendi kitaplarına inandıkları iddiası, buzağı olayı ve peygamberlere yapılanlarla sorgulanır. Âhiretin sırf kendilerine ait olduğunu söylerken bin yıl yaşamayı arzulamaları da bir çelişkidir; ömrün uzaması insanı yaptıklarının hesabını vermekten kurtarmaz."
- from: 97
  to: 103
  text: "Cebrâil vahyi Allah'ın izniyle getirdiği için ona düşmanlık, onu gönderene düşmanlık sayılır. Ardından ilâhî kitabı bir yana bırakıp büyünün peşine düşenler anlatılır. Hz. Süleyman'ın saltanatını sihre bağlayan söylentiler reddedilir ve o, inkâr isnadından temize çıkarılır. Bâbil'deki Hârût ile Mârût hakkında âyet, onların bir imtihan vesilesi olduklarını söyleyerek insanları uyardıklarını bildirir; kimliklerinin ayrıntısına girmez. Eşleri birbirinden ayırmaya çalışanlar, öğrendikleriyle kendi âhiretlerini yıkarlar. Allah izin vermedikçe kimsenin zarar veremeyeceği gerçeği, mümini yersiz korkulardan korur."
- from: 104
  to: 112
  text: "Müminlerin Hz. Peygamber'e “bizi gözet” anlamında söyledikleri râinâ sözünü bazı kimseler hakarete çeviriyordu; bunun yerine istismara kapalı olan unzurnâ kelimesi öğretilir. Ardından nesih, yani bir ilâhî hükmün yerini başka bir hükmün alması konusu gelir: Mülkün sahibi, kaldırdığının yerine dengini veya daha iyisini koyar. Müslümanları kıskançlıkla dinlerinden çevirmek isteyenlere karşı af, namaz ve zekât öğütlenir. Cenneti kendi topluluğuna ayıranlardan delil istenir; mükâfat, bütün benliğiyle Allah'a yönelen ve güzel davranan kimseye vaat edilir."
- from: 113
  to: 121
  text: "Kitap okudukları hâlde birbirlerini bütünüyle temelsiz sayan Yahudi ve Hıristiyanların anlaşmazlığı âhiretteki hükme bırakılır. Mâbedlerde Allah'ın anılmasını engellemek en ağır zulümler arasında gösterilir; bununla birlikte bütün yönler O'nundur ve kul her yerde O'na yönelebilir. Çocuk isnadı, Allah'ın bedî', yani örneksiz yaratan oluşuyla reddedilir. Hz. Peygamber'in görevi müjdelemek ve uyarmaktır; başkalarını memnun etmek için vahiyden ayrılamaz. Son âyette övülen hakkıyla tilâvet, kitabı okumanın yanında onu anlamayı ve izinden gitmeyi de kapsar."
- from: 122
  to: 129
  text: "İsrâiloğulları'na yapılan son hatırlatmadan sonra söz, ortak ata Hz. İbrâhim'e gelir. O, imtihanlarını başarıyla tamamlayınca imam, yani insanlara önder kılınır; ancak bu makamın zalim torunlara miras kalmayacağı bildirilir. Kâbe, insanların dönüp dönüp geldiği bir güven yeridir. Baba ile oğlu Hz. İsmâil duvarları örerken emeklerinin kabulünü, nesillerinin Allah'a bağlı kalmasını ve içlerinden bir elçi çıkmasını dilerler. Âyetleri okuyacak, kitabı ve hikmeti öğretecek, insanları arındıracak elçi için yapılan bu dua Hz. Muhammed ile gerçekleşmiştir."
- from: 130
  to: 141
  text: "Hz. İbrâhim'in dini tek kelimeyle özetlenir: Teslimiyet. O da torunu Hz. Ya'kūb da çocuklarına bunu vasiyet etmiş; Hz. Ya'kūb son nefesinde onların kime kulluk edeceğini sormuştur. Hanîf, şirkten uzak durup tek Allah'a yönelen kişidir. Müslümanlar bu çizgideki bütün peygamberlere ayırım yapmadan inanır. “Allah'ın boyası” demek olan sıbgatullah, imanın ve temiz yaratılışın insana kazandırdığı kimliği anlatır. İki kez tekrarlanan âyet ise atalarla övünmenin yetmeyeceğini, her neslin kendi amelinden sorumlu olduğunu bildirir."
- from: 142
  to: 147
  text: "Müslümanlar hicretten sonra on altı veya on yedi ay Kudüs'e yönelerek namaz kılmış, ardından kıble Mescid-i Harâm'a çevrilmiştir. İtiraz edenlere bütün yönlerin Allah'a ait olduğu, değişikliğin Peygamber'e bağlılığı ortaya çıkaran bir imtihan niteliği taşıdığı söylenir. Önceki kıbleye doğru kılınan namazlar da boşa gitmemiştir. Hz. Peygamber'in göğe bakarak vahiy beklemesi, bu değişikliği arzuladığını gösterir. Burada geçen “vasat ümmet” ifadesi, aşırılıklardan uzak, adaletli ve yaşayışıyla insanlığa şahitlik eden bir topluluğu anlatır."
- from: 148
  to: 152
  text: "Her topluluğun bir kıblesi olduğu belirtilerek dikkat, yön tartışmasından iyilikte öne geçmeye çevrilir. Mescid-i Harâm'a dönme emrinin tekrarlanması, yolculukta da evde de bütün müminleri aynı merkezde birleştirir; haksız eleştirilerden çekinmeye gerek yoktur. Kıble nimeti, insanları arındıran ve onlara bilmediklerini öğreten bir elçinin gönderilmesiyle birlikte anılır. Bunların karşılığında istenen zikir ve şükürdür. Zikir, Allah'ı dille, kalple ve itaatle anmaktır; son âyet, Rabbini anan kula O'nun tarafından anılma müjdesini verir."
- from: 153
  to: 163
  text: "Korku, açlık, mal ve can kaybı hayatın imtihanları arasında sayılır; müminin dayanağı sabır ve namazdır. Şehitlerin, bizim kavrayamadığımız bir hayatla diri oldukları bildirilir. Musibet anında söylenen ve istircâ denilen “innâ lillâh” sözü, insanın Allah'a ait olduğunun ve O'na döneceğinin ikrarıdır. Safâ ile Merve'nin dinin nişanelerinden sayılması, Câhiliye hatıraları yüzünden orada sa'y etmekten çekinenlerin tereddüdünü gidermiştir. Vahyi gizleyenlerin tövbesi, hâllerini düzeltip sakladıklarını açıklamalarına bağlanır. İnkâr üzere ölenlere yönelik uyarıyı Allah'ın birliği ve rahmetinin ilânı izler."
- from: 164
  to: 167
  text: "Bir önceki âyette ilân edilen tevhidin delilleri gözler önüne serilir: Gökler ve yer, gece ve gündüz, yük taşıyan gemiler, toprağı canlandıran yağmur, canlılar, rüzgâr ve bulutlar. Aklını kullanan, bu uyumda tek bir yaratıcıyı tanır. Buna rağmen bazıları endâd edinir, yani başka varlıkları Allah'a denk tutup O'na ait sevgiyi onlara yöneltir. Müminin en güçlü sevgisi ise Rabbinedir. Âhirette, körü körüne izlenen önderler takipçilerini tanımayacak; geride yalnızca karşılıksız kalan bir geri dönme arzusu ve pişmanlık kalacaktır."
- from: 168
  to: 176
  text: 'Rızık konusunda iki nitelik birlikte anılır: Helâl, dinin izin verdiği; tayyib ise temiz ve hoş olandır. Şeytanın adımlarını izlemek, insanı kötülüğe ve Allah adına bilgisizce konuşmaya götürür. Ataların yolunu hiç düşünmeden sürdürenler, sesi duyup anlamını kavramayanlara benzetilir. Yasak yiyecekler leş, kan, domuz eti ve başkası adına kesilenler olarak sayılırken çaresiz kalanın durumu da gözetilir. Son âyetler haram lokmanın başka bir türüne dikkat çeker: Vahyi gizleyerek elde edilen kazanç, sahibinin karnında ateştir.'
- from: 177
  to: 182
  text: 'Birr, yani gerçek iyilik, yalnızca bir yöne dönmekle elde edilmez; imanı, sevilen maldan vermeyi, ibadeti, sözünde durmayı ve zor günde sabrı birlikte gerektirir. Ardından can ve mal güvenliğine geçilir. Kısas, kabilelerin ölçüsüz intikam geleneğine karşı cezayı hukukla sınırlar; hayatı koruması da caydırıcılığından ve kan davasını önlemesindendir. Bağışlama ve diyet yolunun açık tutulması rahmet olarak nitelenir. Vasiyet âyetleri ise yakınların gözetilmesini, ölenin sözünün değiştirilmemesini ve haksızlık ihtimalinde tarafların uzlaştırılmasını konu edinir.'
- from: 183
  to: 188
  text: "Önceki ümmetlerin de tuttuğu orucun amacı takvâ olarak açıklanır. Ramazan değerini Kur'an'ın bu ayda indirilmesinden alır; hastaya ve yolcuya tanınan ruhsat, Allah'ın kulları için kolaylık dilediğini gösterir. Oruç âyetlerinin tam ortasında, O'nun dua edene yakın olduğu müjdelenir. Eşler birbirini örten ve koruyan elbiseye benzetilir. Beyaz ve siyah ipliği Hz. Peygamber, gündüzün aydınlığı ile gecenin karanlığı diye açıklamıştır. İtikâfın anılmasından sonra gelen haksız kazanç ve rüşvet uyarısı, oruçla kazanılan iradeyi kul hakkı alanına taşır."
- from: 189
  to: 196
  text: "Hilâllerin vakitleri ve hac zamanını belirlemeye yaradığı bildirilir; ihramlıyken eve arkadan girme âdetinin dindarlıkla ilgisi olmadığı açıklanır. Savaş âyetleri, Müslümanları yurtlarından çıkaran ve Kâbe'den alıkoyan Mekkeli müşriklerle çatışma ortamına aittir. Saldırana karşılık verilirken sınırın aşılmaması, vazgeçene dokunulmaması istenir. Buradaki fitne, şirk ve inanç yüzünden uygulanan baskı olarak açıklanmıştır. Harcamaktan kaçınmanın toplumu tehlikeye düşüreceği hatırlatılır. Son âyet, hac ve umrenin Allah için tamamlanmasını, yolda engellenen veya hastalananlara gösterilen kolaylıkları anlatır."
- from: 197
  to: 210
  text: "Hac, kötü sözden ve kavgadan uzak durulan bir yolculuktur; en değerli azığı takvâdır. Arafat'tan Müzdelife'deki Meş'ar-i Harâm'a, oradan Mina günlerine kadar her durakta Allah'ı anmak öğütlenir. Zikir, Câhiliye'deki atalarla övünme âdetinin yerini alır. Yalnız dünyayı isteyenlere karşılık iki dünyanın iyiliğini dileyen “Rabbenâ âtinâ” duası örnek gösterilir. Sonra iki insan karşılaştırılır: Tatlı konuşup güç kazanınca ekini ve nesli mahveden ile kendini Allah'ın rızasına adayan. Müminler topluca “silm”e, yani barışa ve teslimiyete çağrılır."
- from: 211
  to: 216
  text: 'İsrâiloğulları örneğiyle, hidayet nimetini değiştirmenin sonucu hatırlatılır; dünyadaki varlığına güvenip müminlerle eğlenenlerin ölçüsü âhirette geçersizdir. İnsanlar başlangıçta tek topluluktu; peygamberler ve kitaplar anlaşmazlıklarını çözmek için gönderildi. Bilgi geldikten sonraki ayrılığın sebebi bağy, yani kıskançlık ve üstünlük hırsıdır. Önceki müminler de yardımın ne zaman geleceğini soracak kadar sarsılmışlardır. Harcamada anne babadan başlayan bir sıra gösterilir. Savaş yükümlülüğü vesilesiyle de insanın hoşlanıp hoşlanmamasının, bir şeyin hayırlı olup olmadığına ölçü olamayacağı öğretilir.'
- from: 217
  to: 221
  text: "Medine toplumunun Hz. Peygamber'e yönelttiği sorular cevaplanır. Haram ayda savaşmanın ağırlığı kabul edilir; fakat insanları yurtlarından sürmenin ve dinlerinden dönmeye zorlamanın daha ağır olduğu bildirilir. İçki ve kumarın günahının yararını aştığını söyleyen âyet, Mâide sûresindeki kesin yasağa giden aşamalardan biridir. İnfak için ihtiyaç fazlası gösterilir. Yetimlerle ilişkide ölçü, onları kardeş bilip durumlarını iyileştirmektir. Müşriklerle evliliği konu alan son âyet ise eş seçiminde imanı, beğeninin ve toplumsal konumun önüne koyar."
- from: 222
  to: 228
  text: 'Aile hayatına dair bu âyetler, âdet hâlini bir rahatsızlık dönemi olarak niteler. Hz. Peygamber, buradaki uzak durmanın cinsel ilişkiyle ilgili olduğunu, birlikte yiyip içmeyi kapsamadığını açıklamıştır. Tarla benzetmesi neslin devamına işaret eder. Yeminin iyiliğe ve barıştırmaya engel yapılmaması istenir. Îlâ, kocanın eşine yaklaşmamaya yemin etmesidir; buna süre konularak kadının belirsizlik içinde bırakılması önlenir. Boşanma sonrasındaki bekleme süresi olan iddet, hamileliğin anlaşılmasına ve barışmaya imkân verir. Kadınların yükümlülükleri yanında haklarının da bulunduğu açıkça belirtilir.'
- from: 229
  to: 231
  text: "Câhiliye döneminde erkek, eşini defalarca boşayıp geri alarak onu süresiz biçimde askıda bırakabiliyordu. Bu âyetler dönüşü mümkün olan boşamaya sınır getirir ve iki yol gösterir: Evliliği güzellikle sürdürmek veya incitmeden ayrılmak. Kadına verilmiş mehir korunur; evlilik yürümediğinde kadının bir bedelle ayrılabilmesinden ve üçüncü boşamanın sonucundan da söz edilir. Sık sık tekrarlanan hudûdullah, Allah'ın koyduğu sınırlar demektir. Eşine zarar vermek için nikâhı elinde tutan kimse kendine zulmetmekle ve âyetleri hafife almakla uyarılır."
- from: 232
  to: 235
  text: "Ayrılık ve ölümün ardından kadının ve çocuğun korunması ele alınır. İlk âyetin, kız kardeşinin eski eşiyle yeniden evlenmesine karşı çıkan Ma'kıl b. Yesâr hakkında indiği rivayet edilir. Emzirme, nafaka ve sütten kesme konularında ölçü, tarafların gücü ve karşılıklı danışmadır; çocuk, anneye veya babaya zarar verme aracı yapılamaz. Eşi ölen kadının bekleme süresi ve bu sırada evlilik niyetini dile getirmenin edebi de açıklanır. Tekrarlanan ma'rûf kelimesi, dinin ve sağduyunun uygun bulduğu davranışı anlatır."
- from: 236
  to: 242
  text: 'Birlikte yaşamaya başlamadan sona eren evliliklerde de kadının hakkı ve gönlü gözetilir. Mehir belirlenmemişse imkâna göre bir ikramdan, belirlenmişse yarısından söz edilir; taraflar cömert davranmaya ve aralarındaki iyiliği hatırda tutmaya çağrılır. Aile konularının ortasında namazın anılması, sıkıntılı zamanlarda, hatta tehlike altında bile Allah ile bağın sürmesi gerektiğini gösterir. “Orta namaz” âlimlerin çoğuna göre ikindidir. Son âyetler, eşini kaybeden veya boşanan kadının geçiminin düşünülmesini ister ve bunu takvânın gereği sayar.'
- from: 243
  to: 248
  text: "Ölümden kaçmak için yurtlarını bırakan kalabalığın öldürülüp diriltilmesi, hayatın Allah'ın elinde olduğunu gösterir. O'nun yolunda harcanan mal karz-ı hasen, yani karşılığı kat kat ödenecek güzel bir borç diye anılır. Ardından yurtlarından edilen İsrâiloğulları'nın bir hükümdar istemesi, fakat sıra mücadeleye gelince çoğunun geri çekilmesi anlatılır. Tâlût'a zengin olmadığı için itiraz ederler; oysa onun ehliyeti bilgisinde ve gücündedir. Hükümdarlığının işareti, Hz. Mûsâ ile Hz. Hârûn'un ailelerinden hatıralar taşıyan ve sekînet, yani iç huzuru veren sandıktır."
- from: 249
  to: 253
  text: "Tâlût'un askerleri düşmanla karşılaşmadan önce susuzlukla sınanır; ırmaktan bir avuçla yetinebilenler azdır. Allah'a kavuşacağına inanan bu küçük grup, sonucu sayının belirlemediğini bilir ve sabır dileyerek Câlût'un karşısına çıkar. Câlût'u öldüren Hz. Dâvûd'a hükümdarlık ve hikmet verilir. İnsanların bir kısmının diğerleriyle engellenmesi, yeryüzünü bozulmaktan koruyan bir lütuf olarak sunulur. Son âyet, peygamberlere farklı dereceler verildiğini, onlardan sonra gelenlerin ise açık delillere rağmen iman ve inkâr yollarına ayrılıp çatıştıklarını bildirir."
- from: 254
  to: 257
  text: "Hiçbir pazarlığın işe yaramayacağı gün gelmeden infak etme çağrısını Âyetü'l-kürsî izler. Hz. Peygamber'in Kur'an'daki en büyük âyet diye nitelediği bu âyette Allah, Hay ve Kayyûm isimleriyle tanıtılır: Hayatı kendindendir ve her şeyi ayakta tutan O'dur. Uyumaz, yorulmaz; şefaat de bilgi de O'nun iznine bağlıdır. Hemen ardından inancın zorla benimsetilemeyeceği bildirilir, çünkü doğru yol açıkça belli olmuştur. Tâğût, insanı Allah'tan uzaklaştıran her türlü azgın güçtür; onu reddedip iman eden, karanlıklardan nura çıkarılır."
- from: 258
  to: 260
  text: 'Üç olay, hayatı ve ölümü verenin Allah olduğunu gösterir. İlkinde, geleneğin Nemrud diye andığı hükümdar kendi gücünü ilâhî kudretle bir tutar; Hz. İbrâhim güneşin doğuşunu delil getirince cevapsız kalır. İkincisinde, harap bir beldenin nasıl canlanacağını soran kişi yüz yıl sonra diriltilerek cevabı kendi üzerinde görür; âyet onun adını vermez. Üçüncüsünde Hz. İbrâhim dirilişi görmek ister ve kendisine dört kuşla gösterilir. Onun isteği şüpheden doğmaz; aradığı, inanan kalbin görerek kavuştuğu huzur, yani itminandır.'
- from: 261
  to: 266
  text: 'İnfakın değeri ve onu yok eden tutumlar, topraktan alınan dört örnekle anlatılır. Allah için verilen mal, bire yedi yüz veren tohuma ve az yağmurla bile ürün veren bahçeye benzer. Gösteriş için verilen ise kayanın üstündeki ince toprak gibi ilk sağanakta akıp gider. Başa kakmak ve incitmek de sadakayı böyle tüketir; gönül alan bir söz ondan üstündür. Yaşlılığında bahçesi yanan adam örneği, amellerine en çok muhtaç olduğu gün onları kaybetmiş bulan kişinin çaresizliğini duyurur.'
- from: 267
  to: 273
  text: "Neyin, nasıl ve kime verileceği açıklanır. İnsan, kendisine sunulsa almak istemeyeceği şeyi sadaka diye ayırmamalıdır. Verirken duyulan yoksullaşma korkusu şeytanın telkinidir; Allah'ın vaadi ise bağışlanma ve bolluktur. Hikmet, doğruyu kavrayıp ona göre davranma yeteneğidir. Açıktan yardım güzel, yoksula gizlice ulaştırılanı daha hayırlıdır. Hidayetin Allah'a ait olduğu hatırlatılarak yardımda yalnız O'nun rızasının aranması istenir. Son âyet, kendini Allah yoluna verdiği için kazanç sağlayamayan ve iffetinden dolayı hâlini söylemeyen yoksulları fark etmeye çağırır."
- from: 274
  to: 281
  text: "Karşılıksız vermeyi öven âyetlerin ardından bunun zıddı olan ribâ, yani faiz ele alınır. Câhiliye'de vadesinde ödenemeyen borç artırılır, borçlu gittikçe ezilirdi. Faizi ticaretle bir tutan anlayış reddedilir; bereketin sadakada olduğu bildirilir. Kalan faiz alacaklarından vazgeçmeyenlere çok ağır bir uyarı yöneltilirken ana para korunur: İlke, ne zulmetmek ne de zulme uğramaktır. Sıkıntıdaki borçluya süre tanımak, daha iyisi alacağını bağışlamak öğütlenir. Allah'a dönüş gününü hatırlatan 281. âyetin, en son inen âyetlerden olduğu rivayet edilir."
- from: 282
  to: 283
  text: "Kur'an'ın en uzun âyeti, borçlanmayı konu aldığı için müdâyene âyeti diye bilinir. Vadeli borcun, miktarına bakılmadan yazılması ve şahitlerle sağlamlaştırılması istenir; amaç unutmayı, kuşkuyu ve anlaşmazlığı önlemektir. Metni borçlu yazdırır, bunu yapamayanın hakkını velisi gözetir. Kâtip ve şahit dürüst davranmakla yükümlüdür, kendileri de zarardan korunur. Yolculukta yazma imkânı yoksa rehin alınabileceği belirtilir. Bütün bu tedbirlerin temelinde emanet bilinci vardır; şahitliği saklamak, doğrudan kalbe nispet edilen bir günah olarak anılır."
- from: 284
  to: 286
  text: "Sûre, başındaki gibi iman esaslarıyla sona erer. İçlerinde sakladıklarından da hesaba çekilecekleri haberi sahâbeye ağır gelmiş, onlar yine de işitip itaat ettiklerini söylemişlerdir. Ardından kimsenin gücünü aşan şeyle yükümlü tutulmayacağı bildirilmiştir. “Âmenerresûlü” diye bilinen son iki âyet, peygamberler arasında ayırım yapmayan imanı ve unutma, yanılma, ağır yükler karşısında Allah'ın affına sığınmayı öğretir. Buhârî ve Müslim'in naklettiği hadiste, bu iki âyeti geceleyin okuyana bunların yeteceği haber verilmiştir."
