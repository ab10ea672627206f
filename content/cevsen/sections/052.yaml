invocations:
  - arabic: يَا سُرُورَ الْعَارِفِينَ
    transliteration: Yâ sürûra'l-ârifîn
    tr: Ey âriflerin sevinci
    en: O Joy of those who know You
  - arabic: يَا أَنِيسَ الْمُرِيدِينَ
    transliteration: Yâ enîse'l-mürîdîn
    tr: Ey kendisini dileyenlerin dostu
    en: O Close Friend of seekers
  - arabic: يَا مُغِيثَ الْمُشْتَاقِينَ
    transliteration: Yâ muğîse'l-müştâkîn
    tr: Ey özlem çekenlerin imdadına yetişen
    en: O Aid of those who yearn
  - arabic: يَا حَبِيبَ التَّوَّابِينَ
    transliteration: Yâ habîbe't-tevvâbîn
    tr: Ey çok tövbe edenlerin sevgilisi
    en: O Beloved of those who often repent
  - arabic: يَا رَازِقَ الْمُقِلِّينَ
    transliteration: Yâ râzıka'l-mukıllîn
    tr: Ey darda olanlara rızık veren
    en: O Provider of those who have little
  - arabic: يَا رَجَاءَ الْمُذْنِبِينَ
    transliteration: Yâ racâe'l-müznibîn
    tr: Ey günahkârların ümidi
    en: O Hope of sinners
  - arabic: يَا كَاشِفَ الْمَكْرُوبِينَ
    transliteration: Yâ kâşife'l-mekrûbîn
    tr: Ey dertlilerin derdini gideren
    en: O Reliever of the distressed
  - arabic: يَا مُنَفِّسًا عَنِ الْمَغْمُومِينَ
    transliteration: Yâ müneffisen ani'l-mağmûmîn
    tr: Ey kederlilere nefes aldıran
    en: O You who give respite to the grieving
  - arabic: يَا مُفَرِّجًا عَنِ الْمَحْزُونِينَ
    transliteration: Yâ müferricen ani'l-mahzûnîn
    tr: Ey hüzünlüleri ferahlatan
    en: O You who bring ease to the sorrowful
  - arabic: يَا إِلَٰهَ الْأَوَّلِينَ وَالْآخِرِينَ
    transliteration: Yâ ilâhe'l-evvelîne ve'l-âhırîn
    tr: Ey öncekilerin ve sonrakilerin ilâhı
    en: O God of the first and the last
refrain: ecirna
