invocations:
  - arabic: يَا مَنْ جَعَلَ الْأَرْضَ مِهَادًا
    transliteration: Yâ men ceale'l-arda mihâdâ
    tr: Ey yeri bir döşek yapan
    en: O You who made the earth a resting place
  - arabic: يَا مَنْ جَعَلَ الْجِبَالَ أَوْتَادًا
    transliteration: Yâ men ceale'l-cibâle evtâdâ
    tr: Ey dağları birer kazık yapan
    en: O You who made the mountains pegs
  - arabic: يَا مَنْ جَعَلَ الشَّمْسَ سِرَاجًا
    transliteration: Yâ men ceale'ş-şemse sirâcâ
    tr: Ey güneşi bir kandil yapan
    en: O You who made the sun a lamp
  - arabic: يَا مَنْ جَعَلَ الْقَمَرَ نُورًا
    transliteration: Yâ men ceale'l-kamera nûrâ
    tr: Ey ayı bir nur yapan
    en: O You who made the moon a light
  - arabic: يَا مَنْ جَعَلَ اللَّيْلَ لِبَاسًا
    transliteration: Yâ men ceale'l-leyle libâsâ
    tr: Ey geceyi bir örtü yapan
    en: O You who made the night a covering
  - arabic: يَا مَنْ جَعَلَ النَّهَارَ مَعَاشًا
    transliteration: Yâ men ceale'n-nehâra meâşâ
    tr: Ey gündüzü geçim vakti yapan
    en: O You who made the day for livelihood
  - arabic: يَا مَنْ جَعَلَ النَّوْمَ سُبَاتًا
    transliteration: Yâ men ceale'n-nevme sübâtâ
    tr: Ey uykuyu dinlenme vesilesi kılan
    en: O You who made sleep for rest
  - arabic: يَا مَنْ جَعَلَ السَّمَاءَ بِنَاءً
    transliteration: Yâ men ceale's-semâe binââ
    tr: Ey göğü bir bina yapan
    en: O You who made the sky a canopy
  - arabic: يَا مَنْ جَعَلَ الْأَشْيَاءَ أَزْوَاجًا
    transliteration: Yâ men ceale'l-eşyâe ezvâcâ
    tr: Ey varlıkları çift çift yaratan
    en: O You who made things in pairs
  - arabic: يَا مَنْ جَعَلَ النَّارَ مِرْصَادًا
    transliteration: Yâ men ceale'n-nâra mirsâdâ
    tr: Ey ateşi bir gözetleme yeri yapan
    en: O You who made the Fire lie in wait
refrain: neccina
