invocations:
  - arabic: يَا مَنْ هُوَ فِي عَهْدِهِ وَفِيٌّ
    transliteration: Yâ men hüve fî ahdihî vefiyy
    tr: Ey ahdinde vefalı olan
    en: O You who are faithful in Your covenant
  - arabic: يَا مَنْ هُوَ فِي وَفَائِهِ قَوِيٌّ
    transliteration: Yâ men hüve fî vefâihî kaviyy
    tr: Ey vefasında kuvvetli olan
    en: O You who are strong in Your faithfulness
  - arabic: يَا مَنْ هُوَ فِي قُوَّتِهِ عَلِيٌّ
    transliteration: Yâ men hüve fî kuvvetihî aliyy
    tr: Ey kuvvetinde yüce olan
    en: O You who are exalted in Your strength
  - arabic: يَا مَنْ هُوَ فِي عُلُوِّهِ قَرِيبٌ
    transliteration: Yâ men hüve fî ulüvvihî karîb
    tr: Ey yüceliğinde yakın olan
    en: O You who are near in Your exaltedness
  - arabic: يَا مَنْ هُوَ فِي قُرْبِهِ لَطِيفٌ
    transliteration: Yâ men hüve fî kurbihî latîf
    tr: Ey yakınlığında lütufkâr olan
    en: O You who are kind in Your nearness
  - arabic: يَا مَنْ هُوَ فِي لُطْفِهِ شَرِيفٌ
    transliteration: Yâ men hüve fî lutfihî şerîf
    tr: Ey lütfunda şerefli olan
    en: O You who are noble in Your kindness
  - arabic: يَا مَنْ هُوَ فِي شَرَفِهِ عَزِيزٌ
    transliteration: Yâ men hüve fî şerafihî azîz
    tr: Ey şerefinde izzetli olan
    en: O You who are mighty in Your nobility
  - arabic: يَا مَنْ هُوَ فِي عِزَّتِهِ عَظِيمٌ
    transliteration: Yâ men hüve fî izzetihî azîm
    tr: Ey izzetinde büyük olan
    en: O You who are great in Your might
  - arabic: يَا مَنْ هُوَ فِي عَظَمَتِهِ مَجِيدٌ
    transliteration: Yâ men hüve fî azametihî mecîd
    tr: Ey büyüklüğünde şanlı olan
    en: O You who are glorious in Your greatness
  - arabic: يَا مَنْ هُوَ فِي مَجْدِهِ حَمِيدٌ
    transliteration: Yâ men hüve fî mecdihî hamîd
    tr: Ey şanında övgüye lâyık olan
    en: O You who are praiseworthy in Your glory
refrain: ecirna
