invocations:
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ خَاضِعٌ لَهُ
    transliteration: Yâ men hüve küllü şey'in hâdıun leh
    tr: Ey her şeyin kendisine boyun eğdiği
    en: O You to whom all things submit
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ كَائِنٌ لَهُ
    transliteration: Yâ men hüve küllü şey'in kâinün leh
    tr: Ey her şeyin kendisi için meydana geldiği
    en: O You for whom all things come to be
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ مَوْجُودٌ لَهُ
    transliteration: Yâ men hüve küllü şey'in mevcûdün leh
    tr: Ey her şeyin kendisi için var olduğu
    en: O You for whom all things exist
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ مُنِيبٌ لَهُ
    transliteration: Yâ men hüve küllü şey'in münîbün leh
    tr: Ey her şeyin kendisine yöneldiği
    en: O You to whom all things turn
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ خَائِفٌ مِنْهُ
    transliteration: Yâ men hüve küllü şey'in hâifün minh
    tr: Ey her şeyin kendisinden korktuğu
    en: O You whom all things fear
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ مُسَبِّحٌ لَهُ
    transliteration: Yâ men hüve küllü şey'in müsebbihun leh
    tr: Ey her şeyin kendisini tesbih ettiği
    en: O You whom all things glorify
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ قَائِمٌ بِهِ
    transliteration: Yâ men hüve küllü şey'in kâimün bih
    tr: Ey her şeyin kendisiyle ayakta durduğu
    en: O You by whom all things stand
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ خَاشِعٌ لَهُ
    transliteration: Yâ men hüve küllü şey'in hâşiun leh
    tr: Ey her şeyin kendisine huşû duyduğu
    en: O You before whom all things are humbled
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ صَائِرٌ إِلَيْهِ
    transliteration: Yâ men hüve küllü şey'in sâirun ileyh
    tr: Ey her şeyin sonunda kendisine vardığı
    en: O You to whom all things come in the end
  - arabic: يَا مَنْ هُوَ كُلُّ شَيْءٍ هَالِكٌ إِلَّا وَجْهَهُ
    transliteration: Yâ men hüve küllü şey'in hâlikün illâ vecheh
    tr: Ey zâtından başka her şeyin yok olacağı
    en: O You besides whose Face all things perish
refrain: ecirna
