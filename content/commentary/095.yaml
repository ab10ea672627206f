- from: 1
  to: 8
  text: İncire, zeytine, Sînâ dağına ve güvenli şehir Mekke'ye yemin edilir. İlk ikisi, bilinen meyveler veya onların yetiştiği peygamberler diyarı olarak açıklanmıştır. Yeminin konusu, insanın “ahsen-i takvîm” üzere, yani bedeni ve yetenekleriyle en güzel kıvamda yaratılmasıdır. “Esfel-i sâfilîn” ise bu değeri yitirip en aşağıya düşmek yahut yaşlılığın düşkünlüğü şeklinde anlaşılmıştır. İman edip iyi işler yapanların ödülü hiç kesilmez. İnsanı böyle yaratan ve hükmü en âdil olan Allah'ın onu hesapsız bırakması düşünülemez.
