invocations:
  - arabic: يَا مَنْ هُوَ لِمَنْ دَعَاهُ مُجِيبٌ
    transliteration: Yâ men hüve limen deâhü mücîb
    tr: Ey kendisine dua edene karşılık veren
    en: O You who answer those who call on You
  - arabic: يَا مَنْ هُوَ لِمَنْ أَطَاعَهُ حَبِيبٌ
    transliteration: Yâ men hüve limen atâahû habîb
    tr: Ey kendisine itaat edeni seven
    en: O You who love those who obey You
  - arabic: يَا مَنْ هُوَ لِمَنْ أَحَبَّهُ قَرِيبٌ
    transliteration: Yâ men hüve limen ehabbehû karîb
    tr: Ey kendisini sevene yakın olan
    en: O You who are near to those who love You
  - arabic: يَا مَنْ هُوَ بِمَنْ أَرَادَهُ عَلِيمٌ
    transliteration: Yâ men hüve bimen erâdehû alîm
    tr: Ey kendisini dileyeni bilen
    en: O You who know those who seek You
  - arabic: يَا مَنْ هُوَ لِمَنْ رَجَاهُ كَرِيمٌ
    transliteration: Yâ men hüve limen racâhü kerîm
    tr: Ey kendisinden umana cömert olan
    en: O You who are generous to those who hope in You
  - arabic: يَا مَنْ هُوَ بِمَنْ عَصَاهُ حَلِيمٌ
    transliteration: Yâ men hüve bimen asâhü halîm
    tr: Ey kendisine karşı gelene yumuşak davranan
    en: O You who are forbearing with those who disobey You
  - arabic: يَا مَنْ هُوَ فِي حِلْمِهِ حَكِيمٌ
    transliteration: Yâ men hüve fî hilmihî hakîm
    tr: Ey hilminde hikmetli olan
    en: O You who are wise in Your forbearance
  - arabic: يَا مَنْ هُوَ فِي حُكْمِهِ عَظِيمٌ
    transliteration: Yâ men hüve fî hükmihî azîm
    tr: Ey hükmünde büyük olan
    en: O You who are great in Your judgement
  - arabic: يَا مَنْ هُوَ فِي عَظَمَتِهِ رَحِيمٌ
    transliteration: Yâ men hüve fî azametihî rahîm
    tr: Ey büyüklüğünde merhametli olan
    en: O You who are merciful in Your greatness
  - arabic: يَا مَنْ هُوَ فِي إِحْسَانِهِ قَدِيمٌ
    transliteration: Yâ men hüve fî ihsânihî kadîm
    tr: Ey ihsanında ezelî olan
    en: O You who are eternal in Your goodness
refrain: hallisna
