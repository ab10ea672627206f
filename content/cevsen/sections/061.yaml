invocations:
  - arabic: يَا مَنْ يُقَلِّبُ اللَّيْلَ وَالنَّهَارَ
    transliteration: Yâ men yukallibü'l-leyle ve'n-nehâr
    tr: Ey geceyi ve gündüzü birbirine çeviren
    en: O You who alternate night and day
  - arabic: يَا مَنْ خَلَقَ الظُّلُمَاتِ وَالنُّورَ
    transliteration: Yâ men halaka'z-zulümâti ve'n-nûr
    tr: Ey karanlıkları ve aydınlığı yaratan
    en: O You who created darkness and light
  - arabic: يَا مَنْ جَعَلَ الظِّلَّ وَالْحَرُورَ
    transliteration: Yâ men ceale'z-zılle ve'l-harûr
    tr: Ey gölgeyi ve sıcağı var eden
    en: O You who made shade and heat
  - arabic: يَا مَنْ سَخَّرَ الشَّمْسَ وَالْقَمَرَ
    transliteration: Yâ men sahhara'ş-şemse ve'l-kamer
    tr: Ey güneşi ve ayı emrine boyun eğdiren
    en: O You who subjected the sun and the moon
  - arabic: يَا مَنْ خَلَقَ الْمَوْتَ وَالْحَيَاةَ
    transliteration: Yâ men halaka'l-mevte ve'l-hayâh
    tr: Ey ölümü ve hayatı yaratan
    en: O You who created death and life
  - arabic: يَا مَنْ لَهُ الْخَلْقُ وَالْأَمْرُ
    transliteration: Yâ men lehü'l-halku ve'l-emr
    tr: Ey yaratmak ve emretmek kendisine ait olan
    en: O You to whom creation and command belong
  - arabic: يَا مَنْ لَمْ يَتَّخِذْ صَاحِبَةً وَلَا وَلَدًا
    transliteration: Yâ men lem yettehız sâhibeten ve lâ veledâ
    tr: Ey eş de çocuk da edinmemiş olan
    en: O You who have taken neither spouse nor child
  - arabic: يَا مَنْ لَمْ يَكُنْ لَهُ شَرِيكٌ فِي الْمُلْكِ
    transliteration: Yâ men lem yekün lehû şerîkün fi'l-mülk
    tr: Ey mülkte ortağı olmayan
    en: O You who have no partner in dominion
  - arabic: يَا مَنْ لَمْ يَكُنْ لَهُ وَلِيٌّ مِنَ الذُّلِّ
    transliteration: Yâ men lem yekün lehû veliyyün mine'z-züll
    tr: Ey âciz olmayıp bir koruyucuya ihtiyaç duymayan
    en: O You who have no weakness that needs a protector
  - arabic: يَا مَنْ لَهُ الْحَوْلُ وَالْقُوَّةُ
    transliteration: Yâ men lehü'l-havlü ve'l-kuvveh
    tr: Ey güç ve kuvvet kendisinin olan
    en: O You to whom power and strength belong
refrain: neccina
