invocations:
  - arabic: يَا مَنْ لَا شَرِيكَ لَهُ وَلَا وَزِيرَ
    transliteration: Yâ men lâ şerîke lehû ve lâ vezîr
    tr: Ey ortağı da veziri de olmayan
    en: O You who have no partner and no minister
  - arabic: يَا مَنْ لَا شَبِيهَ لَهُ وَلَا نَظِيرَ
    transliteration: Yâ men lâ şebîhe lehû ve lâ nazîr
    tr: Ey benzeri de dengi de olmayan
    en: O You who have no likeness and no equal
  - arabic: يَا خَالِقَ الشَّمْسِ وَالْقَمَرِ الْمُنِيرِ
    transliteration: Yâ hâlıka'ş-şemsi ve'l-kameri'l-münîr
    tr: Ey güneşi ve parlak ayı yaratan
    en: O Creator of the sun and the shining moon
  - arabic: يَا مُغْنِيَ الْبَائِسِ الْفَقِيرِ
    transliteration: Yâ muğniye'l-bâisi'l-fakîr
    tr: Ey düşkün yoksulu zengin eden
    en: O Enricher of the wretched poor
  - arabic: يَا رَازِقَ الطِّفْلِ الصَّغِيرِ
    transliteration: Yâ râzıka't-tıfli's-sağîr
    tr: Ey küçük yavruya rızık veren
    en: O Provider for the little child
  - arabic: يَا رَاحِمَ الشَّيْخِ الْكَبِيرِ
    transliteration: Yâ râhime'ş-şeyhı'l-kebîr
    tr: Ey yaşı ilerlemiş ihtiyara merhamet eden
    en: O You who have mercy on the very old
  - arabic: يَا عِصْمَةَ الْخَائِفِ الْمُسْتَجِيرِ
    transliteration: Yâ ismete'l-hâifi'l-müstecîr
    tr: Ey korkup sığınanın koruyucusu
    en: O Defence of the fearful who seek shelter
  - arabic: يَا مَنْ هُوَ بِعِبَادِهِ بَصِيرٌ
    transliteration: Yâ men hüve biibâdihî basîr
    tr: Ey kullarını hakkıyla gören
    en: O You who see Your servants fully
  - arabic: يَا مَنْ هُوَ بِحَوَائِجِ الْعِبَادِ خَبِيرٌ
    transliteration: Yâ men hüve bihavâici'l-ibâdi habîr
    tr: Ey kulların ihtiyaçlarından haberdar olan
    en: O You who are aware of Your servants' needs
  - arabic: يَا مَنْ هُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
    transliteration: Yâ men hüve alâ külli şey'in kadîr
    tr: Ey her şeye gücü yeten
    en: O You who have power over all things
refrain: neccina
