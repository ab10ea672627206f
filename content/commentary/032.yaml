- from: 1
  to: 11
  text: Secde sûresi, Kur'an'ın uydurulduğu iddiasını reddederek onun âlemlerin Rabbinden geldiğini bildirir. Allah evreni yaratmakla kalmaz, gökten yere bütün işleri yönetir; bin yıla denk gün ifadesi, ilâhî ölçülerin insanın zaman hesabını aştığını gösterir. Her şeyi güzel yapan yaratıcı, çamurdan başlattığı insana ruh, işitme, görme ve kavrama gücü vermiştir. Toprakta kaybolup gideceklerini sananlara, canlarını görevli meleğin alacağı ve Rablerine dönecekleri söylenir. Sahih hadislerde Hz. Peygamber'in cuma günü sabah namazında bu sûreyi okuduğu nakledilir.
- from: 12
  to: 22
  text: Mahşerde başlarını eğip dünyaya dönmek isteyen suçluların karşısına, dünyada gönüllü olarak secde eden müminler konur. Onlar kibirlenmez, gece yataklarından kalkıp korku ve umutla dua eder, ellerindekini paylaşırlar. Sûreye adını veren 15. âyet secde âyetidir. Gözlerden uzak yapılan bu kulluğa, kimsenin hayal edemeyeceği saklı bir ödül vaat edilir. İnananla yoldan çıkanın sonu bir olmayacaktır. Büyük azaptan önce tattırılan “yakın azap” ise dünyadaki sıkıntılar olarak açıklanmıştır; amacı, vakit varken insanı dönüşe yöneltmektir.
- from: 23
  to: 30
  text: "Hz. Mûsâ'ya da kitap verildiği hatırlatılarak Hz. Peygamber'in aynı vahiy geleneği içinde olduğu belirtilir. İsrâiloğulları arasından yol gösteren önderler çıkması iki niteliğe bağlanır: sabır ve “yakīn”, yani şüphesiz inanç. İnkârcılar, kalıntıları arasında dolaştıkları nesillerin haberine kulak vermeye ve suyla canlanan çorak toprağa bakmaya çağrılır. Alay ederek vaktini sordukları “fetih”, burada iki taraf arasındaki kesin hüküm anlamındadır. O gün geldiğinde inanmak fayda vermeyeceğinden, Resûlullah'a onlarla çekişmeyi bırakıp sonucu beklemesi söylenir."
