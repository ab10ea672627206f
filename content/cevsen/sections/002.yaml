invocations:
  - arabic: يَا سَيِّدَ السَّادَاتِ
    transliteration: Yâ seyyide's-sâdât
    tr: Ey efendilerin efendisi
    en: O Master of masters
  - arabic: يَا مُجِيبَ الدَّعَوَاتِ
    transliteration: Yâ mücîbe'd-deavât
    tr: Ey dualara karşılık veren
    en: O Answerer of prayers
  - arabic: يَا وَلِيَّ الْحَسَنَاتِ
    transliteration: Yâ veliyye'l-hasenât
    tr: Ey iyiliklerin sahibi
    en: O Patron of good deeds
  - arabic: يَا رَفِيعَ الدَّرَجَاتِ
    transliteration: Yâ rafîa'd-deracât
    tr: Ey dereceleri yüce olan
    en: O You who are exalted in rank
  - arabic: يَا عَظِيمَ الْبَرَكَاتِ
    transliteration: Yâ azîme'l-berakât
    tr: Ey bereketleri büyük olan
    en: O You whose blessings are great
  - arabic: يَا غَافِرَ الْخَطِيئَاتِ
    transliteration: Yâ ğâfira'l-hatîât
    tr: Ey hataları bağışlayan
    en: O Forgiver of misdeeds
  - arabic: يَا دَافِعَ الْبَلِيَّاتِ
    transliteration: Yâ dâfia'l-beliyyât
    tr: Ey belâları savan
    en: O Averter of calamities
  - arabic: يَا سَامِعَ الْأَصْوَاتِ
    transliteration: Yâ sâmia'l-asvât
    tr: Ey sesleri işiten
    en: O Hearer of voices
  - arabic: يَا مُعْطِيَ الْمَسْؤُولَاتِ
    transliteration: Yâ mu'tıye'l-mes'ûlât
    tr: Ey istenenleri veren
    en: O Giver of what is asked
  - arabic: يَا عَالِمَ السِّرِّ وَالْخَفِيَّاتِ
    transliteration: Yâ âlime's-sirri ve'l-hafiyyât
    tr: Ey sırrı ve gizli şeyleri bilen
    en: O Knower of secrets and hidden things
refrain: hallisna
