invocations:
  - arabic: يَا رَبَّ الْعَالَمِينَ
    transliteration: Yâ rabbe'l-âlemîn
    tr: Ey âlemlerin Rabbi
    en: O Lord of the worlds
  - arabic: يَا مَالِكَ يَوْمِ الدِّينِ
    transliteration: Yâ mâlike yevmi'd-dîn
    tr: Ey hesap gününün sahibi
    en: O Master of the Day of Judgement
  - arabic: يَا مَنْ يُحِبُّ الصَّابِرِينَ
    transliteration: Yâ men yuhibbü's-sâbirîn
    tr: Ey sabredenleri seven
    en: O You who love the patient
  - arabic: يَا مَنْ يُحِبُّ التَّوَّابِينَ
    transliteration: Yâ men yuhibbü't-tevvâbîn
    tr: Ey çok tövbe edenleri seven
    en: O You who love those who often repent
  - arabic: يَا مَنْ يُحِبُّ الْمُتَطَهِّرِينَ
    transliteration: Yâ men yuhibbü'l-mütatahhirîn
    tr: Ey temizlenenleri seven
    en: O You who love those who purify themselves
  - arabic: يَا مَنْ يُحِبُّ الْمُحْسِنِينَ
    transliteration: Yâ men yuhibbü'l-muhsinîn
    tr: Ey iyilik edenleri seven
    en: O You who love those who do good
  - arabic: يَا مَنْ هُوَ خَيْرُ النَّاصِرِينَ
    transliteration: Yâ men hüve hayru'n-nâsırîn
    tr: Ey yardım edenlerin en hayırlısı olan
    en: O You who are the best of those who help
  - arabic: يَا مَنْ هُوَ خَيْرُ الْفَاصِلِينَ
    transliteration: Yâ men hüve hayru'l-fâsılîn
    tr: Ey haklıyı haksızdan ayıranların en hayırlısı olan
    en: O You who are the best of those who decide
  - arabic: يَا مَنْ هُوَ خَيْرُ الشَّاكِرِينَ
    transliteration: Yâ men hüve hayru'ş-şâkirîn
    tr: Ey iyiliğin karşılığını verenlerin en hayırlısı olan
    en: O You who are the best of those who appreciate
  - arabic: يَا مَنْ هُوَ أَعْلَمُ بِالْمُفْسِدِينَ
    transliteration: Yâ men hüve a'lemü bi'l-müfsidîn
    tr: Ey bozguncuları en iyi bilen
    en: O You who know best those who spread corruption
refrain: neccina
