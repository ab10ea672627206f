invocations:
  - arabic: يَا مَنْ هُوَ فِي الْبَرِّ وَالْبَحْرِ سَبِيلُهُ
    transliteration: Yâ men hüve fi'l-berri ve'l-bahri sebîlüh
    tr: Ey karada ve denizde yolu olan
    en: O You whose way is on land and sea
  - arabic: يَا مَنْ هُوَ فِي الْآفَاقِ آيَاتُهُ
    transliteration: Yâ men hüve fi'l-âfâkı âyâtüh
    tr: Ey ufuklarda âyetleri olan
    en: O You whose signs are on the horizons
  - arabic: يَا مَنْ هُوَ فِي الْآيَاتِ بُرْهَانُهُ
    transliteration: Yâ men hüve fi'l-âyâti bürhânüh
    tr: Ey âyetlerde delili olan
    en: O You whose proof is in the signs
  - arabic: يَا مَنْ هُوَ فِي الْمَمَاتِ قُدْرَتُهُ
    transliteration: Yâ men hüve fi'l-memâti kudratüh
    tr: Ey ölümde kudreti görünen
    en: O You whose power is seen in death
  - arabic: يَا مَنْ هُوَ فِي الْقُبُورِ عِزَّتُهُ
    transliteration: Yâ men hüve fi'l-kubûri izzetüh
    tr: Ey kabirlerde izzeti görünen
    en: O You whose might is seen in the graves
  - arabic: يَا مَنْ هُوَ فِي الْقِيَامَةِ مِلْكَتُهُ
    transliteration: Yâ men hüve fi'l-kıyâmeti milketüh
    tr: Ey kıyamette hükümranlığı görünen
    en: O You whose rule is seen at the Resurrection
  - arabic: يَا مَنْ هُوَ فِي الْحِسَابِ هَيْبَتُهُ
    transliteration: Yâ men hüve fi'l-hisâbi heybetüh
    tr: Ey hesapta heybeti görünen
    en: O You whose majesty is seen at the Reckoning
  - arabic: يَا مَنْ هُوَ فِي الْمِيزَانِ قَضَاؤُهُ
    transliteration: Yâ men hüve fi'l-mîzâni kadâüh
    tr: Ey mizanda hükmü geçen
    en: O You whose judgement is in the Balance
  - arabic: يَا مَنْ هُوَ فِي الْجَنَّةِ رَحْمَتُهُ
    transliteration: Yâ men hüve fi'l-cenneti rahmetüh
    tr: Ey cennette rahmeti olan
    en: O You whose mercy is in the Garden
  - arabic: يَا مَنْ هُوَ فِي النَّارِ عَذَابُهُ
    transliteration: Yâ men hüve fi'n-nâri azâbüh
    tr: Ey ateşte azabı olan
    en: O You whose punishment is in the Fire
refrain: ecirna
