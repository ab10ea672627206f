invocations:
  - arabic: يَا مَنْ هُوَ إِلَيْهِ يَهْرُبُ الْخَائِفُونَ
    transliteration: Yâ men hüve ileyhi yehrubü'l-hâifûn
    tr: Ey korkanların kendisine kaçtığı
    en: O You to whom the fearful flee
  - arabic: يَا مَنْ هُوَ إِلَيْهِ يَفْزَعُ الْمُذْنِبُونَ
    transliteration: Yâ men hüve ileyhi yefzeu'l-müznibûn
    tr: Ey günahkârların kendisine koştuğu
    en: O You to whom sinners run
  - arabic: يَا مَنْ هُوَ إِلَيْهِ يَقْصِدُ الْمُنِيبُونَ
    transliteration: Yâ men hüve ileyhi yaksıdü'l-münîbûn
    tr: Ey tövbe edenlerin kendisine yöneldiği
    en: O You to whom the penitent make their way
  - arabic: يَا مَنْ هُوَ إِلَيْهِ يَلْجَأُ الْعَاصُونَ
    transliteration: Yâ men hüve ileyhi yelceü'l-âsûn
    tr: Ey âsilerin kendisine sığındığı
    en: O You with whom the disobedient take refuge
  - arabic: يَا مَنْ هُوَ إِلَيْهِ يَرْغَبُ الزَّاهِدُونَ
    transliteration: Yâ men hüve ileyhi yerğabü'z-zâhidûn
    tr: Ey zâhidlerin kendisini arzuladığı
    en: O You for whom those who renounce the world long
  - arabic: يَا مَنْ هُوَ فِيهِ يَطْمَعُ الْخَاطِئُونَ
    transliteration: Yâ men hüve fîhi yatmeu'l-hâtıûn
    tr: Ey hata edenlerin kendisine ümit bağladığı
    en: O You in whom wrongdoers place their hope
  - arabic: يَا مَنْ هُوَ يَسْتَأْنِسُ بِهِ الْمُرِيدُونَ
    transliteration: Yâ men hüve yeste'nisü bihi'l-mürîdûn
    tr: Ey dileyenlerin kendisinde dostluk bulduğu
    en: O You in whom seekers find companionship
  - arabic: يَا مَنْ هُوَ يَفْتَخِرُ بِهِ الْمُحْسِنُونَ
    transliteration: Yâ men hüve yeftehıru bihi'l-muhsinûn
    tr: Ey iyilik edenlerin kendisiyle övündüğü
    en: O You in whom those who do good take pride
  - arabic: يَا مَنْ هُوَ عَلَيْهِ يَتَوَكَّلُ الْمُتَوَكِّلُونَ
    transliteration: Yâ men hüve aleyhi yetevekkelü'l-mütevekkilûn
    tr: Ey tevekkül edenlerin kendisine dayandığı
    en: O You on whom the trusting rely
  - arabic: يَا مَنْ هُوَ يَسْكُنُ بِهِ الْمُوقِنُونَ
    transliteration: Yâ men hüve yeskünü bihi'l-mûkınûn
    tr: Ey kesin inananların kendisiyle huzur bulduğu
    en: O You in whom those of sure faith find rest
refrain: ecirna
