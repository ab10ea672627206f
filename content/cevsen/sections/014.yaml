invocations:
  - arabic: يَا دَلِيلَ الْمُتَحَيِّرِينَ
    transliteration: Yâ delîle'l-mütehayyirîn
    tr: Ey şaşırmışların rehberi
    en: O Guide of the bewildered
  - arabic: يَا غِيَاثَ الْمُسْتَغِيثِينَ
    transliteration: Yâ ğıyâse'l-müsteğîsîn
    tr: Ey yardım isteyenlerin yardımcısı
    en: O Aid of those who seek aid
  - arabic: يَا صَرِيخَ الْمُسْتَصْرِخِينَ
    transliteration: Yâ sarîha'l-müstasrihîn
    tr: Ey feryat edenlerin imdadına yetişen
    en: O Rescuer of those who cry out
  - arabic: يَا جَارَ الْمُسْتَجِيرِينَ
    transliteration: Yâ câra'l-müstecîrîn
    tr: Ey korunma dileyenlerin koruyucusu
    en: O Protector of those who seek protection
  - arabic: يَا مَلْجَأَ الْعَاصِينَ
    transliteration: Yâ melcee'l-âsîn
    tr: Ey âsilerin sığınağı
    en: O Refuge of the disobedient
  - arabic: يَا غَافِرَ الْمُذْنِبِينَ
    transliteration: Yâ ğâfira'l-müznibîn
    tr: Ey günahkârları bağışlayan
    en: O Forgiver of sinners
  - arabic: يَا أَمَانَ الْخَائِفِينَ
    transliteration: Yâ emâne'l-hâifîn
    tr: Ey korkanların güvencesi
    en: O Safety of the fearful
  - arabic: يَا رَاحِمَ الْمَسَاكِينِ
    transliteration: Yâ râhime'l-mesâkîn
    tr: Ey yoksullara merhamet eden
    en: O You who have mercy on the destitute
  - arabic: يَا أَنِيسَ الْمُسْتَوْحِشِينَ
    transliteration: Yâ enîse'l-müstevhişîn
    tr: Ey yalnızlık çekenlerin dostu
    en: O Close Friend of the lonely
  - arabic: يَا مُجِيبَ دَعْوَةِ الْمُضْطَرِّينَ
    transliteration: Yâ mücîbe da'veti'l-mudtarrîn
    tr: Ey çaresizlerin duasına karşılık veren
    en: O Answerer of the prayer of the desperate
refrain: hallisna
