- from: 1
  to: 9
  text: Mekke'de inen Şûrâ sûresi, Hz. Muhammed'e ve önceki peygamberlere gelen vahyin aynı kaynaktan olduğunu bildirir. İlâhî azamet karşısında gökler çatlayacak gibidir; melekler ise tesbih eder ve yeryüzündekiler için af diler. Arapça Kur'an, “Ümmü'l-kurâ”, yani şehirlerin anası Mekke'den başlayarak insanları toplanma gününe karşı uyarmak üzere indirilmiştir. Allah dileseydi herkesi tek bir inançta birleştirirdi; Peygamber de kimsenin bekçisi değildir. Başka koruyucular arayanlara, gerçek velînin ölüleri dirilten Allah olduğu hatırlatılır.
- from: 10
  to: 19
  text: "Anlaşmazlıklarda son hüküm, eşi ve benzeri bulunmayan Allah'ındır. O'nun hiçbir şeye benzemediğini, aynı zamanda işitip gördüğünü bildiren 11. âyet, İslâm'daki tenzih inancının temelidir. Hz. Nûh, Hz. İbrâhim, Hz. Mûsâ, Hz. Îsâ ve Hz. Muhammed'e aynı görev verilmiştir: dini ayakta tutmak ve onda bölünmemek. Ayrılıklar bilgisizlikten değil, kıskançlık ve ihtirastan doğmuştur. Resûlullah'tan davet, doğruluk ve adalet istenir. Kitapla birlikte indirilen “mîzan” adalet ölçüsüdür; inananlar kıyameti aceleyle istemez, onun sorumluluğunu duyarlar."
- from: 20
  to: 29
  text: "İnsanın çabası ekine benzetilir: Âhiret için ekenin ürünü artırılır, yalnız dünyayı isteyenin ötede payı kalmaz. Allah'ın izin vermediği şeyleri din hâline getirenler uyarılır. Hz. Peygamber tebliği için ücret istemez; 23. âyette andığı sevgi, akrabalık bağının gözetilmesi, onun yakınlarının sevilmesi veya Allah'a yakınlık arzusu olarak açıklanmıştır. Vahyi uydurduğu iddiası reddedilir ve tövbelerin kabul edildiği müjdelenir. Rızkın ölçüyle verilmesi insanları azgınlıktan korur; umutlar tükendiğinde yağan yağmur da kulların unutulmadığını gösterir."
- from: 30
  to: 43
  text: "İnsanın yaptıklarının başına gelenlerdeki payı hatırlatılır; Allah yine de çoğunu affetmektedir. Rüzgâra muhtaç gemiler, insanın O'na bağımlılığını gösterir. Kalıcı ödüle erişenler tevekkül eden, büyük günahlardan kaçınan, öfkeliyken bağışlayan kimselerdir. Sûreye adını veren “şûrâ”, işleri danışarak yürütmektir ve namazla infak arasında anılır. Haksızlık karşısında bir denge kurulur: Mazlum, ölçüyü aşmadan hakkını aradığı için kınanamaz; kınanacak olan zalimdir. Bununla birlikte affedip arayı düzeltenin ödülünü Allah üstlenir ve sabırla bağışlamak üstün bir erdem sayılır."
- from: 44
  to: 53
  text: "Azabı görünce dönüş yolu arayan zalimlerin hâli anlatılır ve insanlar, o gün gelmeden ilâhî çağrıya uymaya davet edilir. Peygamber'in görevi duyurmaktır. Kız veya erkek çocuk sahibi olmak da çocuksuz kalmak da Allah'ın takdiridir; kızlar ve oğullar aynı kelimeyle, birer bağış olarak anılır. Elli birinci âyet Allah'ın insanla konuşmasının üç yolunu bildirir: doğrudan vahiy, perde arkasından hitap ve elçi göndermek. Vahiyle başlayan sûre yine vahiyle biter; o, kalplere hayat veren bir ruh ve yol gösteren bir nurdur."
