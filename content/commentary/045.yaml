- from: 1
  to: 11
  text: 'Câsiye sûresi, kitabın âyetleriyle evrendeki âyetleri birlikte sunar. Gökler ve yer, insanın ve canlıların yaratılışı, geceyle gündüz, yağmur ve rüzgârlar; inanan, kesin bilgi arayan ve aklını kullanan kimseler için delillerle doludur. Bunlara inanmayanın başka hangi söze inanacağı sorulur. Yedinci âyetteki “effâk”, yalanı huy edinmiş kişidir: Vahyi duyar, duymamış gibi kibirlenir, öğrendiğini de alay konusu yapar. Küçümsemesinin karşılığı küçük düşürücü bir azaptır; ne kazancı ne de edindiği koruyucular onu kurtarabilir.'
- from: 12
  to: 21
  text: Denizin, göklerde ve yerdeki imkânların insanın yararına sunulması, şükrü ve düşünmeyi gerektirir. Müminlerden, Allah'ın hesap günlerini beklemeyenlerin incitmelerini bağışlamaları istenir; herkes kendi yaptığının karşılığını görecektir. Kitap, hüküm ve peygamberlik verilen İsrâiloğulları'nın bilgiye rağmen kıskançlıkla bölünmesi bir uyarıdır. Hz. Peygamber'e de bir “şeriat”, yani izlenecek açık bir din yolu verilmiş, bilmeyenlerin arzularına uymaması emredilmiştir. Kötülük işleyenlerin, hayatta ve ölümde iyilerle aynı tutulacaklarını sanmaları ise ilâhî adaletle bağdaşmayan bir yargıdır.
- from: 22
  to: 26
  text: Evrenin hak üzere yaratılması ile herkesin yaptığının karşılığını görmesi birbirine bağlanır. Arzusunu ilâh edinen kişi, bilgisi olsa bile gerçeği duyamaz ve göremez hâle gelir. Böyleleri hayatı dünyadan ibaret sayar, ölümü de “dehr”e, yani zamanın akışına bağlar. Kur'an bu görüşün bilgiye değil, zanna dayandığını belirtir. Tek itirazları, ölmüş atalarının hemen geri getirilmesini istemektir. Onlara hayatı verenin de alanın da Allah olduğu, toplanmanın ise O'nun belirlediği kıyamet gününde gerçekleşeceği söylenir.
- from: 27
  to: 37
  text: Sûreye adını veren “câsiye”, diz çökmüş demektir; mahşerde her topluluk hesabını bu hâlde bekler. İnsanlar, yaptıklarını eksiksiz dile getiren amel defterlerine çağrılır. İman edip iyilik yapanlar rahmete alınır. Kıyameti bir tahminden ibaret sayan, âyetlerle alay eden ve dünyaya aldananlara ise unutulacakları söylenir; buradaki unutma, rahmetten yoksun bırakılmak anlamındadır. Büyüklük taslayanların sonunu anlatan sûre, hamdin ve “kibriyâ”nın, yani gerçek büyüklüğün göklerde ve yerde yalnız Allah'a ait olduğunu bildirerek biter.
