invocations:
  - arabic: يَا مَنْ هُوَ فِي مُلْكِهِ مُقِيمٌ
    transliteration: Yâ men hüve fî mülkihî mukîm
    tr: Ey mülkünde daim olan
    en: O You who are abiding in Your dominion
  - arabic: يَا مَنْ هُوَ فِي جَلَالِهِ عَظِيمٌ
    transliteration: Yâ men hüve fî celâlihî azîm
    tr: Ey celâlinde büyük olan
    en: O You who are great in Your majesty
  - arabic: يَا مَنْ هُوَ فِي سُلْطَانِهِ قَدِيمٌ
    transliteration: Yâ men hüve fî sultânihî kadîm
    tr: Ey saltanatında ezelî olan
    en: O You who are eternal in Your authority
  - arabic: يَا مَنْ هُوَ عَلَى عَبْدِهِ رَحِيمٌ
    transliteration: Yâ men hüve alâ abdihî rahîm
    tr: Ey kuluna merhametli olan
    en: O You who are merciful to Your servant
  - arabic: يَا مَنْ هُوَ بِكُلِّ شَيْءٍ عَلِيمٌ
    transliteration: Yâ men hüve bikülli şey'in alîm
    tr: Ey her şeyi hakkıyla bilen
    en: O You who have knowledge of all things
  - arabic: يَا مَنْ هُوَ لِمَنْ جَفَاهُ حَلِيمٌ
    transliteration: Yâ men hüve limen cefâhü halîm
    tr: Ey kendisinden yüz çevirene yumuşak davranan
    en: O You who are forbearing with those who shun You
  - arabic: يَا مَنْ هُوَ لِمَنْ تَرَجَّاهُ كَرِيمٌ
    transliteration: Yâ men hüve limen teraccâhü kerîm
    tr: Ey kendisine ümit bağlayana cömert olan
    en: O You who are generous to those who set their hope on You
  - arabic: يَا مَنْ هُوَ فِي مَقَادِيرِهِ حَكِيمٌ
    transliteration: Yâ men hüve fî mekâdîrihî hakîm
    tr: Ey takdirlerinde hikmetli olan
    en: O You who are wise in all You ordain
  - arabic: يَا مَنْ هُوَ فِي حُكْمِهِ لَطِيفٌ
    transliteration: Yâ men hüve fî hükmihî latîf
    tr: Ey hükmünde lütufkâr olan
    en: O You who are kind in Your judgement
  - arabic: يَا مَنْ هُوَ فِي لُطْفِهِ قَدِيرٌ
    transliteration: Yâ men hüve fî lutfihî kadîr
    tr: Ey lütfunda kudretli olan
    en: O You who are powerful in Your kindness
refrain: hallisna
