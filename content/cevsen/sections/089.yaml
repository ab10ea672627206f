invocations:
  - arabic: يَا كَافِيَ كُلِّ شَيْءٍ
    transliteration: Yâ kâfiye külli şey'
    tr: Ey her şeye yeten
    en: O You who suffice all things
  - arabic: يَا قَائِمًا عَلَى كُلِّ شَيْءٍ
    transliteration: Yâ kâimen alâ külli şey'
    tr: Ey her şeyi gözetip yöneten
    en: O You who watch over all things
  - arabic: يَا مَنْ لَا يُشْبِهُهُ شَيْءٌ
    transliteration: Yâ men lâ yüşbihühû şey'
    tr: Ey hiçbir şeyin kendisine benzemediği
    en: O You whom nothing resembles
  - arabic: يَا مَنْ لَا يَزِيدُ فِي مُلْكِهِ شَيْءٌ
    transliteration: Yâ men lâ yezîdü fî mülkihî şey'
    tr: Ey mülkünü hiçbir şeyin artırmadığı
    en: O You to whose dominion nothing can add
  - arabic: يَا مَنْ لَا يَنْقُصُ مِنْ خَزَائِنِهِ شَيْءٌ
    transliteration: Yâ men lâ yenkusu min hazâinihî şey'
    tr: Ey hazinelerinden hiçbir şey eksilmeyen
    en: O You whose treasures never diminish
  - arabic: يَا مَنْ لَا يَخْفَى عَلَيْهِ شَيْءٌ
    transliteration: Yâ men lâ yahfâ aleyhi şey'
    tr: Ey kendisine hiçbir şey gizli kalmayan
    en: O You from whom nothing is hidden
  - arabic: يَا مَنْ لَيْسَ كَمِثْلِهِ شَيْءٌ
    transliteration: Yâ men leyse kemislihî şey'
    tr: Ey hiçbir şeyin kendisi gibi olmadığı
    en: O You who are unlike anything
  - arabic: يَا مَنْ بِيَدِهِ مَقَالِيدُ كُلِّ شَيْءٍ
    transliteration: Yâ men biyedihî mekâlîdü külli şey'
    tr: Ey her şeyin anahtarları elinde olan
    en: O You in whose hand are the keys of all things
  - arabic: يَا مَنْ وَسِعَتْ رَحْمَتُهُ كُلَّ شَيْءٍ
    transliteration: Yâ men vesiat rahmetühû külle şey'
    tr: Ey rahmeti her şeyi kaplayan
    en: O You whose mercy embraces all things
  - arabic: يَا مَنْ يَبْقَى وَيَفْنَى كُلُّ شَيْءٍ
    transliteration: Yâ men yebkâ ve yefnâ küllü şey'
    tr: Ey her şey yok olurken kendisi bâki kalan
    en: O You who remain while all things pass away
refrain: neccina
