- from: 1
  to: 20
  text: Bütünüyle Hz. Nûh'un davetine ayrılan sûrede o, çabasını Rabbine kendi diliyle anlatır. Kavmini kulluğa, takvâya ve itaate gece gündüz, hem topluca hem özel olarak çağırmış; onlar ise kulaklarını tıkayıp giysilerine bürünmüşlerdir. Yalnız uyarmakla kalmamış, istiğfarın ardından gelecek yağmuru, bolluğu ve evlâtları da müjdelemiştir. Düşünmeleri için insanın evre evre yaratılışını, gökleri, ayın aydınlığını, güneşin ışığını ve yeryüzündeki yolları göstermiştir. İnsanın topraktan bitki gibi yetiştirilmesi, oraya dönüp yeniden çıkarılacağının da işaretidir.
- from: 21
  to: 28
  text: Uzun davetin sonunda halk, Hz. Nûh'u değil, serveti ve çocuklarıyla övünen önderleri izlemiştir. Bunlar Ved, Süvâ', Yegūs, Yeûk ve Nesr putlarına bağlılığı telkin eder. Buhârî'nin İbn Abbas'tan naklettiğine göre bu adlar, hatıralarına dikilen taşlara zamanla tapılan iyi insanlara aitti. Kavim kendi günahları yüzünden boğulur. Hz. Nûh'un bedduası, inkârın yeni nesillere aktarılması kaygısına dayanır; Hûd sûresine göre, artık başka kimsenin inanmayacağı kendisine bildirilmiştir. Son duası ise anne babasını ve kadın erkek bütün müminleri kuşatır.
