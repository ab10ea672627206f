invocations:
  - arabic: يَا أَوَّلَ كُلِّ شَيْءٍ وَآخِرَهُ
    transliteration: Yâ evvele külli şey'in ve âhırah
    tr: Ey her şeyin öncesi ve sonrası
    en: O First before all things and Last after them
  - arabic: يَا إِلَٰهَ كُلِّ شَيْءٍ وَصَانِعَهُ
    transliteration: Yâ ilâhe külli şey'in ve sâniah
    tr: Ey her şeyin ilâhı ve sanatkârı
    en: O God and Maker of all things
  - arabic: يَا رَازِقَ كُلِّ شَيْءٍ وَخَالِقَهُ
    transliteration: Yâ râzıka külli şey'in ve hâlıkah
    tr: Ey her şeye rızık veren ve her şeyi yaratan
    en: O Provider and Creator of all things
  - arabic: يَا فَاطِرَ كُلِّ شَيْءٍ وَمَلِيكَهُ
    transliteration: Yâ fâtıra külli şey'in ve melîkeh
    tr: Ey her şeyin yaratıcısı ve hükümdarı
    en: O Originator and King of all things
  - arabic: يَا قَابِضَ كُلِّ شَيْءٍ وَبَاسِطَهُ
    transliteration: Yâ kâbıda külli şey'in ve bâsıtah
    tr: Ey her şeyi daraltan ve genişleten
    en: O You who restrict and extend all things
  - arabic: يَا مُبْدِئَ كُلِّ شَيْءٍ وَمُعِيدَهُ
    transliteration: Yâ mübdie külli şey'in ve muîdeh
    tr: Ey her şeyi ilk defa ve yeniden yaratan
    en: O You who begin and restore all things
  - arabic: يَا مُسَبِّبَ كُلِّ شَيْءٍ وَمُقَدِّرَهُ
    transliteration: Yâ müsebbibe külli şey'in ve mukaddirah
    tr: Ey her şeyin sebebini yaratan ve ölçüsünü koyan
    en: O You who cause and ordain all things
  - arabic: يَا مُرَبِّيَ كُلِّ شَيْءٍ وَمُدَبِّرَهُ
    transliteration: Yâ mürabbiye külli şey'in ve müdebbirah
    tr: Ey her şeyi yetiştiren ve idare eden
    en: O You who nurture and direct all things
  - arabic: يَا مُكَوِّرَ كُلِّ شَيْءٍ وَمُحَوِّلَهُ
    transliteration: Yâ mükevvira külli şey'in ve muhavvileh
    tr: Ey her şeyi döndüren ve değiştiren
    en: O You who turn and transform all things
  - arabic: يَا مُحْيِيَ كُلِّ شَيْءٍ وَمُمِيتَهُ
    transliteration: Yâ muhyiye külli şey'in ve mümîteh
    tr: Ey her şeye hayatı ve ölümü veren
    en: O You who give life and death to all things
refrain: hallisna
