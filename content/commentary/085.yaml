- from: 1
  to: 22
  text: Burçlarla dolu göğe yeminle başlayan sûre, Mekke'de işkence gören müminlere “Ashâbü'l-uhdûd”u, yani hendek sahiplerini anlatır. Bu zalimler, yalnız Allah'a inandıkları için insanları ateş dolu hendeklere atmış ve oturup seyretmişlerdir. Oysa olanların şahidi Allah'tır. Azap tehdidinin tövbe etmemeleri şartına bağlanması, böyle bir suçtan sonra bile dönüş kapısının açık olduğunu gösterir. Yakalaması çetin olan Allah, aynı zamanda bağışlayan ve Vedûd, yani çok sevendir. Firavun'un ve Semûd'un orduları yok olmuştur; yalanlanan Kur'an ise levh-i mahfûzda korunmaktadır.
