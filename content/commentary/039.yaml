- from: 1
  to: 9
  text: Zümer sûresinin ana konusu ihlâs, yani kulluğu yalnız Allah'a ayırmaktır. Putlara kendilerini O'na yaklaştırsınlar diye taptıklarını söyleyenlerin gerekçesi reddedilir. Geceyi gündüze saran, insanı anne karnında üç karanlık içinde evreden evreye geçiren Allah'ın ne çocuğa ne ortağa ihtiyacı vardır. Kullarına muhtaç olmadığı hâlde onların şükründen hoşnut olur. Yalnız sıkışınca dua eden kişiyle, geceleri âhiret kaygısı ve rahmet umuduyla ibadet eden karşılaştırılır. Bilenlerle bilmeyenlerin eşit olmadığını bildiren soru, bu bağlamda bilgiyi kullukla birleştirir.
- from: 10
  to: 21
  text: İnançlarını yaşamakta zorlanan müminlere yeryüzünün genişliği hatırlatılır ve sabrın ödülünün hesapsız verileceği müjdelenir. Hz. Peygamber de ihlâsla kulluk etmekle yükümlüdür; gerçek kayıp, kişinin âhirette kendisini ve ailesini yitirmesidir. “Tâğût”, Allah'ın yerine konup boyun eğilen her türlü azgın güç ve sahte ilâhtır. Ondan uzak duran, sözü dinleyip en güzelini izleyen kimseler akıl sahipleri olarak övülür, cennet köşkleriyle müjdelenir. Yağmurla yeşerip sonra sararan ve ufalanan ekin ise dünya hayatının geçiciliğini düşündürür.
- from: 22
  to: 31
  text: "Gönlü İslâm'a açılmış insanla kalbi katılaşmış olan bir değildir. Sözlerin en güzeli olan Kur'an, “müteşâbih” ve “mesânî” diye nitelenir; yani bölümleri birbiriyle uyumludur ve öğütleri tekrar tekrar işlenir. Onu dinleyen mümin önce ürperir, sonra Allah'ı anarak huzur bulur. Yalanlayanların âkıbeti hatırlatıldıktan sonra bir örnek verilir: Birbiriyle çekişen efendilere hizmet eden kişi şirkin dağınıklığını, tek kişiye bağlı olan ise tevhidin iç bütünlüğünü temsil eder. Peygamber de karşıtları da ölecek, dava Allah'ın huzurunda görülecektir."
- from: 32
  to: 41
  text: Allah adına yalan uydurup gerçeği reddedenlerin karşısında, doğruyu getiren ve onu tasdik edenler yer alır. Allah onların en kötü işlerini bile örter, ödüllerini en güzel amellerine göre verir. Müşrikler Hz. Peygamber'i putlarıyla korkutmaya çalışmaktadır; oysa Allah kuluna yeter. Yaratıcı olmadığını kendilerinin de bildiği bu varlıklar ne bir zararı kaldırabilir ne bir rahmeti durdurabilir. Resûlullah'a öğretilen “Hasbiyallah” sözü bu güvenin ifadesidir. Kitap bütün insanlar için indirilmiştir; ona uymanın da ondan sapmanın da sonucu kişiye aittir.
- from: 42
  to: 52
  text: "Uyku ile ölüm arasındaki benzerlik hatırlatılır: Canları her ikisinde de Allah alır, eceli gelmeyeni geri gönderir. Hayat bütünüyle O'nun elinde olduğu gibi şefaat de O'na aittir. Yalnız Allah'ın anılmasından rahatsız olanlar, âhirette hiç hesaba katmadıkları şeylerle karşılaşacak, dünyanın iki katını verseler kurtulamayacaktır. İnsan sıkıntıda yalvarır, nimete kavuşunca bunu kendi bilgisinin eseri sayar; oysa nimet de bir sınavdır. Aynı sözü söyleyen öncekileri kazançları kurtarmamıştır, çünkü rızkı genişleten ve daraltan Allah'tır."
- from: 53
  to: 63
  text: "Kur'an'ın en çok umut veren âyetlerinden sayılan 53. âyette Allah, günahta aşırı gidenlere bile “kullarım” diye seslenir; hiçbir günah O'nun bağışlamasından büyük değildir. Müjdeyi hemen bir çağrı izler: “İnâbe”, yani gönülden dönüş, teslimiyet ve vahye uymak geciktirilmemelidir. Fırsatı kaçıranın üç sözü önceden haber verilir: ihmaline yanması, kendisine yol gösterilmediğini ileri sürmesi ve geri dönmek istemesi. Oysa âyetler ona ulaşmıştır. Takvâ sahiplerini ise göklerin ve yerin anahtarlarını elinde tutan Allah üzüntüden uzak bir kurtuluşa erdirir."
- from: 64
  to: 70
  text: "Hz. Peygamber'i başka ilâhlara kulluğa çağıranlara kesin bir cevap verilir: Şirkin amelleri boşa çıkardığı bütün elçilere bildirilmiştir. Müşrikler Allah'ın büyüklüğünü kavrayamamıştır. Yeryüzünün O'nun avucunda, göklerin dürülmüş olması, yaratılmışlara benzemeyen Allah'ın mutlak kudretini ve hâkimiyetini anlatır. Sûra ilk üflenişte O'nun diledikleri dışında herkes ölür, ikincisinde ayağa kalkar. Ardından büyük mahkeme tasvir edilir: Yer ilâhî nurla aydınlanır, amel kayıtları ortaya konur, peygamberler ve şahitler çağrılır; kimseye haksızlık edilmeden herkesin karşılığı tam verilir."
- from: 71
  to: 75
  text: Sûreye adını veren “zümer”, bölükler demektir. Hüküm verildikten sonra inkârcılar gruplar hâlinde cehenneme götürülür; bekçilerin sorusu üzerine kendilerine uyarıcı geldiğini itiraf ederler. Onları oraya getiren özellik kibir olarak anılır. Takvâ sahipleri de topluluklar hâlinde cennete varır, kapıda selâmla ve tertemiz geldikleri müjdesiyle karşılanırlar. İlk sözleri, vaadini gerçekleştiren Allah'a hamdetmek olur. Son sahnede melekler arşın çevresinde tesbih etmektedir; adalet yerini bulmuş, bütün hesap âlemlerin Rabbine hamd ile kapanmıştır.
