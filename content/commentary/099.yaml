- from: 1
  to: 8
  text: Zilzâl sûresi adını kıyametteki büyük sarsıntıdan alır. Yeryüzü, içindeki ölüleri ve sakladığı her şeyi dışarı atar; insan şaşkınlıkla olup biteni sorar. Yerin haberlerini anlatması, Allah'ın emriyle, üzerinde yapılan işlere tanıklık etmesi olarak açıklanmıştır. İnsanlar amellerini görmek üzere ayrı gruplar hâlinde gelirler. “Zerre”, gözle seçilebilen en küçük şeyi anlatır; o kadarlık bir iyilik de kötülük de sahibinin karşısına çıkacaktır. Buhârî ve Müslim'in rivayetine göre Hz. Peygamber, bu son ifadeleri eşsiz ve kapsamlı diye nitelemiştir.
