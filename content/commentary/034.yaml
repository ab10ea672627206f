- from: 1
  to: 9
  text: "Mekke'de inen Sebe sûresi, dünyada da âhirette de hamdin Allah'a ait olduğunu bildirerek açılır. Toprağa giren, ondan çıkan, gökten inen ve göğe yükselen her şey O'nun bilgisindedir. Bu vurgu, dağılıp toprağa karışmış bedenlerin dirilmesini alay konusu yapanlara cevaptır: Zerreden küçük olanı bile bilen için hiçbir şey kaybolmaz. Kıyamet, iyilerle âyetlere karşı savaşanların karşılık görmesi için gelecektir. İlim sahipleri vahyin doğruluğunu tanırken, elçiyi yalancılık veya delilikle suçlayanlar kendilerini kuşatan göğe ve yere bakmaya çağrılır."
- from: 10
  to: 21
  text: Nimet karşısında iki tutum yan yana konur. Hz. Dâvûd'a demiri işleme, Hz. Süleyman'a rüzgârı ve cinleri çalıştırma imkânı verilmiş, onlardan şükrü amelle göstermeleri istenmiştir. Hz. Süleyman'ın ölümünü fark edemeyen cinlerin gaybı bilmediği de ortaya çıkmıştır. Yemen'deki Sebe halkı ise verimli bahçelerin ve güvenli yolların değerini bilmemiştir. Me'rib Seddi'nin yıkılmasıyla ilişkilendirilen Arim seli bağlarını çoraklaştırmış, kendileri de dağılıp gitmiştir. İblîs'in onları zorlayacak bir gücü yoktu; ona kendi tercihleriyle uymuşlardı.
- from: 22
  to: 30
  text: "Şirkin dayanabileceği ihtimaller birer birer kaldırılır: Tapılan varlıklar evrende zerre kadar bir şeyin sahibi, ortağı veya Allah'ın yardımcısı değildir; şefaat de O'nun iznine bağlıdır. Hz. Peygamber'e tartışmada ölçülü bir dil öğretilir. İki taraftan birinin doğru yolda olduğunu söyleyerek muhatabını düşünmeye bırakır; herkesin kendi yaptığından sorulacağını belirtir. Burada geçen Fettâh ismi, adaletle hükmedip anlaşmazlığı çözen demektir. Yirmi sekizinci âyet onun bütün insanlığa gönderildiğini bildirir; vaktini sordukları gün ise ne öne alınır ne ertelenir."
- from: 31
  to: 36
  text: Kur'an'ı da önceki kitapları da reddedenlerin mahşerdeki çekişmesi anlatılır. Güçsüz bırakılanlar inkârlarının suçunu önderlerine yükler; büyüklük taslayanlar ise onları zorlamadıklarını ileri sürer. Zayıflar gece gündüz süren telkin ve hileleri hatırlatsa da iki taraf da kendi yaptığının karşılığını görür. Elçilere karşı çıkanların başında hep “mütrefler”, yani refahın şımarttığı kimseler gelmiştir. Mal ve evlât çokluğunu azaptan korunma güvencesi sayan bu kişilere, rızkın genişliğinin veya darlığının Allah'ın takdirine bağlı olduğu söylenir.
- from: 37
  to: 45
  text: İnsanı Allah'a yaklaştıranın servet ve çocuklar değil, iman ve iyi amel olduğu açıklanır. Rızkı genişleten de daraltan da O'dur; hayra harcananın yerini dolduracağını vaat eder. Mahşerde melekler, kendilerine taptığını sananlardan uzak olduklarını, onların aslında cinlere bağlandığını söyleyecektir. Müşrikler Kur'an'a uydurma ve büyü derken ne bir kitaba ne bir peygamberin sözüne dayanmaktadır; tek gerekçeleri atalarının âdetidir. Oysa imkânlarının onda birine bile ulaşamadıkları eski toplumlar, aynı yalanlama yüzünden yok olup gitmiştir.
- from: 46
  to: 54
  text: 'Hz. Peygamber muhataplarına tek bir şey önerir: Kalabalığın etkisinden sıyrılıp yalnız başlarına veya ikişer kişi hâlinde, Allah için samimiyetle düşünmek. Böyle yaparlarsa yıllardır tanıdıkları bu insanda delilik bulunmadığını, onlardan bir çıkar da beklemediğini göreceklerdir. Hak geldiğinde bâtılın ortaya koyacağı bir şey kalmaz. Son âyetler, yakalandıkları anda iman ettiklerini söyleyenleri, çok uzaktaki bir şeye el uzatan kimseler gibi tasvir eder. Dünyada gayb hakkında bilgisizce konuşup kuşku içinde yaşayanlar için artık fırsat geçmiştir.'
