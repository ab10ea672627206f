- from: 1
  to: 25
  text: Yıldıza yeminle başlayan Necm sûresi, Hz. Peygamber'in bildirdiklerinin kendi arzusundan değil vahiyden geldiğini açıklar. O, Cebrâil'i bir kez ufukta, bir kez de Sidretü'l-müntehâ'nın yanında görmüştür; ikinci görüş mi'racla ilişkilendirilir. “Kābe kavseyn”, iki yay kadar mesafe demektir ve yakınlığı anlatır. Gözün ve kalbin doğruladığı bu bilginin karşısına müşriklerin Lât, Uzzâ ve Menât hakkındaki inançları konur. O putlar, ataların taktığı adlardan ibarettir; onlara bağlanan umutlar zanna ve arzuya dayanır, oysa dünya da âhiret de Allah'ındır.
- from: 26
  to: 32
  text: Melekler bile Allah'ın izni ve rızası olmadan şefaat edemez. Onları dişi sayanlar bilgiye değil zanna uymaktadır; zan ise gerçeğin yerini tutmaz. Bütün ilgisi dünya olanın bilgisi de orada tükenir. Güzel karşılık vaat edilenler, büyük günahlardan ve çirkinliklerden kaçınanlardır. Ayrı tutulan “lemem”, küçük kusurlar veya ısrar edilmeyen sürçmeler olarak açıklanmış, ardından ilâhî affın genişliği hatırlatılmıştır. Bununla birlikte kimse kendini kusursuz ilân etmemelidir; insanı anne karnındaki hâlinden beri bilen Allah, kimin takvâ sahibi olduğunu da bilir.
- from: 33
  to: 62
  text: "Biraz verip sonra elini kapatan kişiye, Hz. Mûsâ ile Hz. İbrâhim'in sahifelerindeki ilkeler hatırlatılır: Kimse başkasının günahını taşımaz, insanın eline geçecek olan kendi emeğidir ve bu emek tam karşılık görür. Sevinç ve keder, hayat ve ölüm, zenginlik hep Allah'tandır. Bazı Arapların taptığı parlak Şi'râ yıldızının Rabbi de O'dur. Eski kavimlerin sonu ve yaklaşan kıyamet anıldıktan sonra, gülüp oyalananlar kulluğa çağrılır. Sahih rivayetlere göre Hz. Peygamber sûreyi okuyup sonunda secde etmiş, yanındakiler de ona katılmıştır."
