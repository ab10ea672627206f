invocations:
  - arabic: يَا مَنْ هُوَ فِي السَّمَاءِ عَظَمَتُهُ
    transliteration: Yâ men hüve fi's-semâi azametüh
    tr: Ey gökte büyüklüğü görünen
    en: O You whose greatness is seen in the sky
  - arabic: يَا مَنْ هُوَ فِي الْأَرْضِ آيَاتُهُ
    transliteration: Yâ men hüve fi'l-ardı âyâtüh
    tr: Ey yerde âyetleri olan
    en: O You whose signs are on the earth
  - arabic: يَا مَنْ هُوَ فِي كُلِّ شَيْءٍ دَلَائِلُهُ
    transliteration: Yâ men hüve fî külli şey'in delâilüh
    tr: Ey her şeyde delilleri olan
    en: O You whose proofs are in all things
  - arabic: يَا مَنْ هُوَ فِي الْبِحَارِ عَجَائِبُهُ
    transliteration: Yâ men hüve fi'l-bihâri acâibüh
    tr: Ey denizlerde harikaları olan
    en: O You whose wonders are in the seas
  - arabic: يَا مَنْ يَبْدَأُ الْخَلْقَ ثُمَّ يُعِيدُهُ
    transliteration: Yâ men yebdeü'l-halka sümme yuîdüh
    tr: Ey yaratmayı başlatan, sonra onu tekrarlayan
    en: O You who begin creation and then repeat it
  - arabic: يَا مَنْ هُوَ فِي الْجِبَالِ خَزَائِنُهُ
    transliteration: Yâ men hüve fi'l-cibâli hazâinüh
    tr: Ey dağlarda hazineleri olan
    en: O You whose treasures are in the mountains
  - arabic: يَا مَنْ أَحْسَنَ كُلَّ شَيْءٍ خَلَقَهُ
    transliteration: Yâ men ahsene külle şey'in halakah
    tr: Ey yarattığı her şeyi güzel yapan
    en: O You who made well all that You created
  - arabic: يَا مَنْ إِلَيْهِ يُرْجَعُ الْأَمْرُ كُلُّهُ
    transliteration: Yâ men ileyhi yürceu'l-emru küllüh
    tr: Ey bütün işlerin kendisine döndürüldüğü
    en: O You to whom every matter is returned
  - arabic: يَا مَنْ ظَهَرَ فِي كُلِّ شَيْءٍ لُطْفُهُ
    transliteration: Yâ men zahera fî külli şey'in lutfüh
    tr: Ey lütfu her şeyde görünen
    en: O You whose kindness shows in all things
  - arabic: يَا مَنْ يُعَرِّفُ الْخَلَائِقَ قُدْرَتَهُ
    transliteration: Yâ men yuarrifü'l-halâika kudrateh
    tr: Ey kudretini yaratılmışlara tanıtan
    en: O You who make Your power known to creatures
refrain: ecirna
