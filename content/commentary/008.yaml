- from: 1
  to: 10
  text: "Sûre, hicretin ikinci yılındaki Bedir Savaşı'nın ardından inmiştir; enfâl, ganimetler demektir. Paylaşım konusunda anlaşamayan müminlerden önce aralarını düzeltmeleri istenir. Gerçek mümin, Allah anılınca yüreği ürperen, âyetlerle imanı güçlenen, tevekkül eden, namaz kılan ve paylaşan kişidir. Sonra savaşın başlangıcına dönülür: İki topluluktan biri Kureyş kervanı, diğeri Mekke ordusudur. Müslümanlar kolay olanı arzularken Allah hakkın üstün gelmesini dilemiştir. Yakarışlarına meleklerle destek müjdesi verilmiş, zaferin ise yalnız O'ndan geldiği bildirilmiştir."
- from: 11
  to: 19
  text: "Bedir'de müminlere verilen yardımlar sayılır: Korkuyu dindiren bir uyku, temizlenmelerini ve ayaklarını sağlam basmalarını sağlayan yağmur, yüreklerini pekiştiren melekler. Sert ifadeler, çarpışmanın yaşandığı savaş meydanını anlatır. Manevra yapmak veya başka bir birliğe katılmak dışında cepheyi terk etmek ağır biçimde kınanır. Hz. Peygamber'in atışının bile Allah'a nispet edilmesi, kulun çabasını sonuca ulaştıranın O olduğunu öğretir ve zaferle övünmeyi önler. Hüküm isteyen müşriklere de cevabı aldıkları, düşmanlığı bırakmalarının kendi yararlarına olacağı söylenir."
- from: 20
  to: 28
  text: "Gerçek işitme, duyduğunu anlayıp gereğini yapmaktır; buradaki sağırlık ve dilsizlik, aklını hakka kapatmayı ifade eder. Allah'ın ve Resulü'nün çağrısı insana hayat veren bir çağrıdır. Kalpler O'nun elinde olduğu için cevabı geciktirmemek gerekir. Yayılmasına göz yumulan kötülüğün sonuçları yalnız suçluları değil bütün toplumu etkiler. Müminlere Mekke'deki korkulu günleri ve sonra kavuştukları güven hatırlatılır. Emanete hıyanet yasağının hemen ardından mal ve evlâdın imtihan olarak anılması, insanın en çok sevdikleri uğruna yanlışa düşebileceğine dikkat çeker."
- from: 29
  to: 37
  text: "Takvânın meyvesi furkan, yani doğruyu yanlıştan ayırma gücüdür. Hicret öncesinde Kureyş ileri gelenlerinin Hz. Peygamber'i hapsetme, öldürme veya sürme planları hatırlatılır; Allah hepsini boşa çıkarmıştır. Meydan okuyarak azap isteyenlere iki güvence sebebiyle süre tanındığı bildirilir: Peygamber'in aralarında bulunması ve istiğfar. İnsanları Kâbe'den alıkoyan, ibadeti ıslık ve alkışa çevirenler o mâbedin koruyuculuğuna lâyık değildir; bu görev takvâ sahiplerinindir. Hakkı engellemek için harcadıkları servet ise kendilerine pişmanlık ve yenilgi olarak dönecektir."
- from: 38
  to: 44
  text: "Müşriklere, vazgeçmeleri hâlinde geçmişlerinin bağışlanacağı duyurulur; mücadelenin hedefi fitnenin, yani şirkin dayattığı baskının sona ermesidir. Sûrenin başındaki ganimet sorusu burada ayrıntılı cevabını bulur: Ayrılan beşte birlik payda yetimler, yoksullar ve yolcular da gözetilir. Bedir, hak ile bâtılın ayrıldığı gün anlamında yevmü'l-furkān diye anılır. İki ordunun önceden sözleşmeksizin aynı vadide karşılaşması ve tarafların birbirine az gösterilmesi ilâhî takdirin eseridir. Böylece imanı seçen de inkârı seçen de bunu açık bir delili gördükten sonra yapacaktır."
- from: 45
  to: 48
  text: "Zor bir karşılaşmada başarının şartları sıralanır: Sebat, Allah'ı çokça anmak, itaat, birlik ve sabır. Çekişmenin götürdüğü kuvvet, âyette “rüzgâr” kelimesiyle ifade edilir; birbirine düşen topluluk hızını ve etkisini yitirir. Olumsuz örnek, kervanı kurtulduğu hâlde gücünü sergilemek için Bedir'e yürüyen Kureyş ordusudur. Şeytan onlara yenilmez olduklarını telkin etmiş, destek sözü vermiş, fakat ordular karşılaşınca onları ortada bırakmıştır. Müminlerden, haklı bir mücadelede bile kibirden ve gösterişten uzak durmaları istenir."
- from: 49
  to: 58
  text: "Müslümanların azlığına bakıp inançlarının onları aldattığını söyleyenler, Allah'a güvenmenin gücünü hesaba katmamıştır. İnkârcıların ölüm anındaki azabı kendi yaptıklarının sonucudur; Firavun ve adamları da aynı yoldan geçmiştir. Burada bir toplum kanunu bildirilir: İnsanlar kendi hâllerini bozmadıkça Allah verdiği nimeti geri almaz. Son âyetler antlaşmalarını sürekli çiğneyenlere karşı caydırıcı olmayı ister. Bununla birlikte ihanet belirtisi görüldüğünde bile gizlice saldırılmaz; antlaşmanın sona erdiği karşı tarafa açıkça bildirilir, çünkü hainlik kimden gelirse gelsin Allah'ın sevmediği bir davranıştır."
- from: 59
  to: 64
  text: "Savunmaya hazırlık ile barışa açıklık art arda emredilir. Güç hazırlamanın amacı, bilinen ve bilinmeyen düşmanları saldırıdan caydırmaktır; atlar o günün başlıca savaş aracı olarak anılır. Karşı taraf barışa yöneldiğinde buna olumlu karşılık verilmesi istenir; aldatılma ihtimaline karşı Allah'ın yeterli olduğu hatırlatılır. O'nun desteğinin en açık örneği, yıllarca birbiriyle savaşmış insanların kalplerini kaynaştırmasıdır. Evs ile Hazrec arasında görülen bu ülfet, dünyanın bütün serveti harcansa elde edilemeyecek bir nimettir."
- from: 65
  to: 69
  text: 'Sayıca az olan müminlere güçlerinin sabırdan ve ne uğruna mücadele ettiklerini bilmekten geldiği öğretilir. Önce on kat düşmana karşı direnmeleri istenmiş, sonra zayıflıkları gözetilerek bu ölçü iki kata indirilmiştir. Devamındaki âyetler Bedir esirleriyle ilgilidir. Hz. Peygamber ashabına danışmış ve esirlerin fidye karşılığında bırakılması görüşünü benimsemişti. Vahiy, düşmanın gücü henüz kırılmamışken maddî kazancın gözetilmesini eleştirir ve asıl hedefin âhiret olduğunu hatırlatır. Uyarının ardından af gelir, alınanların helâl olduğu bildirilir.'
- from: 70
  to: 75
  text: 'Bedir esirlerine umut verilir: Kalplerinde hayır varsa ödedikleri fidyeden daha iyisine ve bağışlanmaya kavuşacaklardır. Ardından Medine toplumunu kuran bağ anlatılır. Yurtlarını bırakan muhacirler ile onlara kucak açan ensar birbirinin velîsi, yani koruyucusudur. Hicret etmemiş müminlere de din uğrunda yardım edilir; ancak bu yardım bile yürürlükteki bir antlaşmayı çiğneyemez. Dayanışmanın ihmali büyük bir kargaşaya yol açar. Sonradan katılanlar da topluluğun parçası sayılır; son âyet, din kardeşliğinin yanında akrabalık haklarının önceliğini korur.'
