- from: 1
  to: 10
  text: "Mekke'de inen Yûnus sûresi, vahyin bir insana gelmesini yadırgayanlara cevapla başlar. Kâinatı yaratıp yöneten Allah'ın kullarına yol göstermesinde şaşılacak bir şey yoktur. Dirilişin amacı, herkese yaptığının karşılığını adaletle vermektir. Güneş için ziyâ, ay için nur kelimesi kullanılır; ayın evreleri zamanı hesaplamayı sağlar. Dünyayla yetinip bu işaretleri görmeyenlerin karşısında, imanları kendilerine rehber olanlar vardır. Onların cennetteki hayatı üç sözle özetlenir: Allah'ı tesbih, birbirlerine selâm ve her duanın sonunda hamd."
- from: 11
  to: 20
  text: "Allah cezayı insanların acelesine göre vermez, onlara süre tanır. İnsan ise darda kalınca her hâlinde dua eder, rahatlayınca hiç yalvarmamış gibi yoluna gider. Müşrikler, işlerine gelmeyen Kur'an'ın değiştirilmesini isterler. Hz. Peygamber buna yetkisi olmadığını söyler ve vahiyden önce aralarında geçirdiği ömrü delil gösterir: Kırk yıl boyunca ondan ne bir yalan ne de böyle sözler duymuşlardır. Putları şefaatçi saymanın dayanağı yoktur. Anlaşmazlıkların hemen hükme bağlanmaması ve istenen mûcizelerin gelmemesi de Allah'ın takdirindedir."
- from: 21
  to: 30
  text: "Fırtınaya yakalanan gemi yolcuları yalnız Allah'a yalvarır, karaya çıkınca yeniden haksızlığa başlarlar; oysa taşkınlığın zararı sahibine döner. Dünya hayatı, tam hasat edileceği sanılırken bir gecede yok olan yemyeşil tarlaya benzetilir. Allah ise insanları kalıcı esenlik yurduna çağırır. İyilere en güzel karşılık ve bir de “ziyade” vaat edilir; Müslim'in naklettiği hadiste bu fazlalık, cennette Allah'ı görmek olarak açıklanmıştır. Kötülük yalnız dengiyle cezalandırılır. Mahşerde, tapınılan varlıklar kendilerine tapanları tanımayacak, herkes kendi ameliyle yüzleşecektir."
- from: 31
  to: 40
  text: "Müşrikler, rızkı verenin ve kâinatı yönetenin Allah olduğunu kabul ediyorlardı. Âyetler sorularla onları bu kabulün sonucuna götürür: Yaratamayan, diriltemeyen ve yol gösteremeyen varlıklara niçin uyulsun? İnançlarının dayanağı zandır; zan ise gerçeğin yerini tutmaz. Kur'an'ın uydurma olduğunu ileri sürenlerden, diledikleri herkesin yardımıyla benzer bir sûre getirmeleri istenir. Asıl hataları, henüz kavramadıkları bir şeyi incelemeden reddetmeleridir. Bununla birlikte hepsi aynı değildir; içlerinde inanacak olanlar da vardır ve Allah bozguncuları bilir."
- from: 41
  to: 53
  text: "Yalanlamakta direnenlere Hz. Peygamber'in söyleyeceği söz, herkesin kendi işinden sorumlu olduğudur. Anlama niyeti olmadan dinlemek ve bakmak kimseyi doğruya ulaştırmaz; bu mahrumiyet Allah'ın haksızlığı değil, insanın kendine yaptığıdır. Mahşerde bütün bir ömür, tanışmaya ancak yetecek kısa bir an gibi görünecektir. Azabın zamanını soranlara Peygamber'in kendisi için bile yarar ve zarara sahip olmadığı, her toplumun belirli bir süresi bulunduğu bildirilir. Ceza geldikten sonra inanmanın yararı yoktur; vaadin gerçekliği yeminle pekiştirilir."
- from: 54
  to: 60
  text: "Azabı gören zalim, kurtulmak için yeryüzündeki her şeyi vermeye razı olur; fakat o gün hüküm adaletle verilmiştir. Buna karşılık kurtuluş imkânı bugün insanın elindedir. Kur'an dört niteliğiyle tanıtılır: Öğüt, gönüllerdeki dertlere şifa, hidayet ve rahmet. İyileştirdiği hastalıklar şüphe, inkâr ve kötü huylardır. Asıl sevinilecek şey biriktirilen servet değil, bu ilâhî lütuftur. Son âyetler, Allah'ın verdiği rızkı kendi keyfine göre helâl ve haram diye ayıranlara bu yetkiyi kimden aldıklarını sorar."
- from: 61
  to: 70
  text: "İnsan hangi işe dalmış olursa olsun Allah ona şahittir; zerreden küçük şeyler bile O'nun bilgisi dışında kalmaz. Bu yakınlık, evliyâullah denilen Allah dostları için bir güvendir: Gelecekten korkmaz, geçmişe üzülmezler. Kur'an onları iki özellikle tanımlar: İman ve takvâ. İki dünyada da müjde onlarındır. Hz. Peygamber'e, bütün güç Allah'a ait olduğu için incitici sözlere üzülmemesi söylenir. Geceyi ve gündüzü insanın yararına düzenleyen, hiçbir şeye muhtaç olmayan Allah'a çocuk yakıştırmak ise delilsiz bir iddiadır."
- from: 71
  to: 82
  text: "Hz. Nûh kıssasının burada öne çıkan yönü tevekküldür. Kavmine, bütün güçlerini birleştirip ellerinden geleni yapmalarını söyleyecek kadar Allah'a güvenir ve onlardan hiçbir karşılık beklemez. Sonraki elçiler de benzer bir inatla karşılaşır. Firavun ve çevresi, Hz. Mûsâ ile Hz. Hârûn'u ataların yolunu bozmak ve iktidarı ele geçirmek istemekle suçlar; daveti kendi hırslarının ölçüsüyle değerlendirirler. Hz. Mûsâ sihirbazların karşısında sonuçtan emindir: Allah bozguncuların işini başarıya ulaştırmaz, hakkı ise suçlulara rağmen üstün kılar."
- from: 83
  to: 92
  text: "Firavun'un saldığı korku yüzünden Hz. Mûsâ'ya başlangıçta yalnız küçük bir genç topluluğu inanır. Baskı altındaki müminlere tevekkül, evlerini ibadet yeri edinmeleri ve namaz öğütlenir. Servetini insanları saptırmak için kullanan Firavun'a karşı edilen dua kabul edilirken iki peygamberden doğrulukta sebat istenir. Firavun ancak boğulurken inandığını söyler; yeis hâlindeki, yani hayattan ümit kesildiği andaki bu iman kabul görmez. Cesedinin sudan çıkarılması, ilâhlık taslayan bir hükümdarın âcizliğini sonraki nesillere gösteren bir ibret olur."
- from: 93
  to: 103
  text: "Güzel bir yurda yerleştirilen İsrâiloğulları'nın, bilgi geldikten sonra ayrılığa düştüğü hatırlatılır. Şüphe hâlinde önceki kitapları okuyanlara sorma emri, Hz. Peygamber'in şahsında tereddüt edenlere yönelik bir hitap olarak anlaşılmıştır. Sûreye adını veren Hz. Yûnus'un kavmi, helâk edilen toplumlar arasında bir istisnadır: İş işten geçmeden inanmış ve azaptan kurtulmuştur. Allah dilese herkes inanırdı; öyleyse Peygamber de kimseyi imana zorlayamaz. İnsanlara düşen, akıllarını kullanıp göklere ve yere ibretle bakmaktır. Allah müminleri kurtarmayı üzerine almıştır."
- from: 104
  to: 109
  text: "Sûre, bütün insanlara yapılan iki duyuruyla sona erer. İlkinde Hz. Peygamber, başkaları kuşku duysa da kendi inancının açık olduğunu bildirir: O, yalnızca canları alacak olan Allah'a kulluk eder ve hanîf olarak, yani şirkten uzak biçimde O'na yönelir. Zararı kaldıran da hayrı ulaştıran da Allah'tır; lütfunu kimse geri çeviremez. İkinci duyuru, gerçeğin artık geldiğini ve tercihin sonucunun herkesin kendisine ait olduğunu söyler. Peygamber'e düşen, vahye uymak ve ilâhî hükmü sabırla beklemektir."
