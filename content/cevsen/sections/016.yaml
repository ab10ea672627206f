invocations:
  - arabic: يَا مَنْ هُوَ رَبُّ كُلِّ شَيْءٍ
    transliteration: Yâ men hüve rabbü külli şey'
    tr: Ey her şeyin Rabbi olan
    en: O You who are the Lord of all things
  - arabic: يَا مَنْ هُوَ إِلَٰهُ كُلِّ شَيْءٍ
    transliteration: Yâ men hüve ilâhü külli şey'
    tr: Ey her şeyin ilâhı olan
    en: O You who are the God of all things
  - arabic: يَا مَنْ هُوَ خَالِقُ كُلِّ شَيْءٍ
    transliteration: Yâ men hüve hâlıku külli şey'
    tr: Ey her şeyin yaratıcısı olan
    en: O You who are the Creator of all things
  - arabic: يَا مَنْ هُوَ فَوْقَ كُلِّ شَيْءٍ
    transliteration: Yâ men hüve fevka külli şey'
    tr: Ey her şeyden üstün olan
    en: O You who are above all things
  - arabic: يَا مَنْ هُوَ قَبْلَ كُلِّ شَيْءٍ
    transliteration: Yâ men hüve kable külli şey'
    tr: Ey her şeyden önce var olan
    en: O You who are before all things
  - arabic: يَا مَنْ هُوَ بَعْدَ كُلِّ شَيْءٍ
    transliteration: Yâ men hüve ba'de külli şey'
    tr: Ey her şeyden sonra var olan
    en: O You who are after all things
  - arabic: يَا مَنْ هُوَ عَالِمُ كُلِّ شَيْءٍ
    transliteration: Yâ men hüve âlimü külli şey'
    tr: Ey her şeyi bilen
    en: O You who know all things
  - arabic: يَا مَنْ هُوَ قَادِرُ كُلِّ شَيْءٍ
    transliteration: Yâ men hüve kâdiru külli şey'
    tr: Ey her şeye gücü yeten
    en: O You who have power over all things
  - arabic: يَا مَنْ هُوَ صَانِعُ كُلِّ شَيْءٍ
    transliteration: Yâ men hüve sâniu külli şey'
    tr: Ey her şeyi sanatla yaratan
    en: O You who are the Maker of all things
  - arabic: يَا مَنْ هُوَ يَبْقَى وَيَفْنَى كُلُّ شَيْءٍ
    transliteration: Yâ men hüve yebkâ ve yefnâ küllü şey'
    tr: Ey her şey yok olurken kendisi bâki kalan
    en: O You who remain while all things pass away
refrain: hallisna
