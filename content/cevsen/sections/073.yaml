invocations:
  - arabic: يَا مَنْ هُوَ أَحَدٌ بِلَا ضِدٍّ
    transliteration: Yâ men hüve ehadün bilâ dıdd
    tr: Ey zıddı olmayan Bir
    en: O You who are One with no opposite
  - arabic: يَا مَنْ هُوَ فَرْدٌ بِلَا نِدٍّ
    transliteration: Yâ men hüve ferdün bilâ nidd
    tr: Ey dengi olmayan yegâne
    en: O You who are Unique with no rival
  - arabic: يَا مَنْ هُوَ صَمَدٌ بِلَا عَيْبٍ
    transliteration: Yâ men hüve samedün bilâ ayb
    tr: Ey kusuru olmayan Samed
    en: O You who are the Eternal Refuge with no flaw
  - arabic: يَا مَنْ هُوَ وِتْرٌ بِلَا شَفْعٍ
    transliteration: Yâ men hüve vitrun bilâ şef'
    tr: Ey çifti olmayan tek
    en: O You who are Single with no pair
  - arabic: يَا مَنْ هُوَ رَبٌّ بِلَا وَزِيرٍ
    transliteration: Yâ men hüve rabbün bilâ vezîr
    tr: Ey veziri olmayan Rab
    en: O You who are Lord with no minister
  - arabic: يَا مَنْ هُوَ غَنِيٌّ بِلَا فَقْرٍ
    transliteration: Yâ men hüve ğaniyyün bilâ fakr
    tr: Ey yoksulluğu olmayan zengin
    en: O You who are Rich with no need
  - arabic: يَا مَنْ هُوَ سُلْطَانٌ بِلَا عَزْلٍ
    transliteration: Yâ men hüve sultânün bilâ azl
    tr: Ey tahtından indirilemeyen sultan
    en: O You who are Sovereign and never deposed
  - arabic: يَا مَنْ هُوَ مَلِيكٌ بِلَا عَجْزٍ
    transliteration: Yâ men hüve melîkün bilâ acz
    tr: Ey âcizliği olmayan hükümdar
    en: O You who are King with no weakness
  - arabic: يَا مَنْ هُوَ مَوْجُودٌ بِلَا مِثْلٍ
    transliteration: Yâ men hüve mevcûdün bilâ misl
    tr: Ey benzeri olmaksızın var olan
    en: O You who exist with no likeness
refrain: neccina
