- from: 1
  to: 9
  text: Mekke döneminde inen Şuarâ sûresi, kavmi inanmadığı için kendini tüketircesine üzülen Hz. Peygamber'i teselli ederek başlar. Allah dilese herkesi boyun eğmeye mecbur bırakacak bir mûcize indirebilirdi; ancak insanlar apaçık bir kitapla düşünmeye çağrılmıştır. Delil arayan için topraktan çıkan türlü bitkiler yeterlidir. Sekizinci ve dokuzuncu âyetler sûredeki kıssaların ardından tekrarlanacaktır. Burada birlikte geçen Azîz ve Rahîm isimleri, Allah'ın karşı konulamaz gücünü ve kullarına süre tanıyan merhametini bir arada anlatır.
- from: 10
  to: 33
  text: Firavun'a gönderilen Hz. Mûsâ, yalanlanma korkusunu, konuşma güçlüğünü ve hakkındaki eski suçlamayı Rabbine açar; kardeşiyle desteklenir. Firavun onu sarayda büyüttüğünü başına kakınca, geçmişteki hatasını gizlemez, fakat bu sözde iyiliğin ardında bir halkın köleleştirilmesi bulunduğunu söyler. Âlemlerin Rabbini göklerin, yerin, geçmiş nesillerin, doğunun ve batının sahibi olarak tanıtır. Firavun ise alaydan delilik ithamına, oradan hapis tehdidine geçer. Hz. Mûsâ konudan ayrılmaz ve sonunda asâ ile parlayan el mûcizelerini gösterir.
- from: 34
  to: 52
  text: Mûcizeler karşısında Firavun, çevresini yurtlarını kaybetmekle korkutur ve ülkenin usta sihirbazlarını toplatır. Sihirbazlar meydana ücret ve saraya yakınlık umuduyla çıkar, Firavun'un gücü üzerine yemin ederler. Asâ düzenlerini yutunca aynı insanlar secdeye varıp âlemlerin Rabbine iman ettiklerini açıklar. İnanmayı bile kendi iznine bağlayan hükümdarın ölüm tehdidi onları döndüremez; az önce ödül isterken artık yalnız bağışlanmayı ummaktadırlar. Son âyette Hz. Mûsâ'ya, inananları gece yola çıkarması emredilir ve izlenecekleri haber verilir.
- from: 53
  to: 69
  text: Firavun, İsrâiloğulları'nı önemsiz bir azınlık diye küçümserken onlara karşı şehirlerden asker toplar. Bu takip, kendisinin ve adamlarının bahçelerinden, hazinelerinden ebediyen ayrılışı olacaktır. Gün doğarken iki topluluk birbirini görür; önlerinde deniz bulunan halk yakalandığını sanır. Hz. Mûsâ ise henüz hiçbir çıkış görünmezken Rabbinin kendisiyle olduğunu ve yol göstereceğini söyler. Asânın vurulmasıyla deniz yarılır, inananlar kurtulur, takipçiler boğulur. Altmış dokuzuncu âyetle sûrenin ikinci kıssasına, Hz. İbrâhim'in haberine geçilir.
- from: 70
  to: 104
  text: "Hz. İbrâhim'in soruları karşısında kavmi, putlara tapmak için atalarını taklitten başka gerekçe bulamaz. O ise Rabbini kendi hayatındaki lütuflarla tanıtır: Yaratan, yol gösteren, doyuran, şifa veren, öldürüp diriltecek olan O'dur. Ardından hikmet, iyilerle beraberlik, hayırla anılmak ve cennet için dua eder. Servetin ve evlâdın işe yaramadığı günde değer taşıyan “kalb-i selîm”, şirkten ve kötü niyetten arınmış kalptir. Sahte ilâhlara bağlananlar o gün dostsuz kalacak, birbirleriyle çekişip dünyaya dönmeyi boş yere isteyecektir."
- from: 105
  to: 122
  text: Hz. Nûh, kavmine onların kardeşi ve güvenilir bir elçi olarak seslenir; davetine karşılık hiçbir ücret beklemez. Aynı sözler sûredeki sonraki peygamberlerin dilinde de tekrarlanır; bir elçiyi reddetmek bu yüzden hepsini reddetmek sayılır. Kavmin itirazı, ona inananların toplumda hor görülen kimseler olmasıdır. Hz. Nûh, insanların hesabının Allah'a ait olduğunu söyler ve müminleri yanından uzaklaştırmayı kabul etmez. Taşlanmakla tehdit edilince hükmü Rabbinden ister; kendisi ve küçümsenen o insanlar gemide kurtulur, diğerleri boğulur.
- from: 123
  to: 140
  text: Hz. Hûd, Âd kavminin güç ve gösteriş tutkusunu eleştirir. Tepelere sırf övünmek için anıtlar dikmekte, hiç ölmeyecekmiş gibi yapılar kurmakta, ellerine düşenlere acımasız davranmaktadırlar. Peygamberleri onlara sürülerin, çocukların, bağların ve pınarların Allah'ın bağışı olduğunu hatırlatır; karşılık beklemeden, âkıbetlerinden endişe ederek öğüt verir. Onlar ise öğüdü duymakla duymamayı bir tutar, eskilerin âdetine sığınır ve cezalandırılmayacaklarını ileri sürerler. Sağlam binaları ve kuvvetleri, yalanlamanın ardından gelen helâki önleyemez.
- from: 141
  to: 159
  text: 'Semûd halkı bahçeler, pınarlar ve dağlara ustalıkla oyduğu evler içinde kendini güvende sanmaktadır. Hz. Sâlih bu rahatlığın sürekli olmadığını hatırlatır ve bozgunculuk yapan önderlere uymamalarını ister. Bu önderler için kullanılan “müsrif” kelimesi, her konuda haddi aşanı anlatır. İstedikleri mûcize bir dişi deve olarak gelir ve beraberinde bir sınav getirir: Su sırayla paylaşılacak, hayvana zarar verilmeyecektir. Bu sınırı çiğneyip deveyi öldürürler; sonradan duydukları pişmanlık, haber verilen azabı geri çevirmez.'
- from: 160
  to: 175
  text: Hz. Lût da önceki elçiler gibi güvenilirliğini ve ücret istemediğini belirterek kavmini takvâya çağırır. Kendileri için yaratılan eşleri bırakıp erkeklere yönelmelerini, sınırı aşmak olarak niteler. Kavmi bu uyarıya onu şehirden sürme tehdidiyle karşılık verir. Hz. Lût yaptıkları işi reddettiğini açıkça söyler, kendisi ve ailesi için Allah'tan kurtuluş diler. Geride kalan yaşlı kadının onun eşi olduğu başka sûrelerde belirtilir; peygambere yakınlık onu kurtarmamıştır. Uyarıya kulak asmayanlar, üzerlerine yağan azapla helâk edilir.
- from: 176
  to: 191
  text: "Sûredeki son kıssa, adını sık ağaçlı yurtlarından alan Eyke halkına aittir. Hz. Şuayb onları Allah'a saygıya çağırırken bunun çarşıdaki karşılığını da gösterir: ölçüde ve tartıda dürüst olmak, kimsenin malını değerinden düşük göstermemek, toplumun düzenini bozmamak. Halk onu büyülenmiş bir yalancı sayar ve üzerlerine gökten parçalar düşürmesini isteyerek meydan okur. Peygamber cezayı kendi yetkisinde görmez, durumu Rabbinin bilgisine havale eder. Sonunda onları, Kur'an'ın “gölge günü” diye andığı günün azabı yakalar."
- from: 192
  to: 227
  text: Kıssaların ardından söz Kur'an'ın kaynağına döner. Onu Hz. Peygamber'in kalbine açık bir Arapça ile indiren “Rûhu'l-emîn” Cebrâil'dir; şeytanların vahye erişmesi mümkün değildir. Süre tanınan inkârcıları refahları kurtarmayacaktır. Resûlullah'tan yakın akrabasını uyarması, müminlere şefkat göstermesi ve Allah'a güvenmesi istenir; sahih rivayetlere göre bu emir üzerine Safâ tepesinden Kureyş'e seslenmiştir. Sûreye adını veren şairler, sözleriyle işleri birbirini tutmadığı için eleştirilir. İman eden, Allah'ı anan ve zulme karşı kendini savunan şairler ise bu eleştirinin dışında tutulur.
