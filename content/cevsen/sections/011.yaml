invocations:
  - arabic: يَا عُدَّتِي عِنْدَ شِدَّتِي
    transliteration: Yâ uddetî inde şiddetî
    tr: Ey darlığımda dayanağım
    en: O my resource in my hardship
  - arabic: يَا رَجَائِي عِنْدَ مُصِيبَتِي
    transliteration: Yâ racâî inde musîbetî
    tr: Ey musibetimde ümidim
    en: O my hope in my misfortune
  - arabic: يَا مُؤْنِسِي عِنْدَ وَحْشَتِي
    transliteration: Yâ mü'nisî inde vahşetî
    tr: Ey yalnızlığımda can yoldaşım
    en: O my solace in my loneliness
  - arabic: يَا صَاحِبِي عِنْدَ غُرْبَتِي
    transliteration: Yâ sâhibî inde ğurbetî
    tr: Ey gurbetimde dostum
    en: O my companion when I am far from home
  - arabic: يَا وَلِيِّي عِنْدَ نِعْمَتِي
    transliteration: Yâ veliyyî inde ni'metî
    tr: Ey nimete erdiğimde velinimetim
    en: O my benefactor in my blessings
  - arabic: يَا كَاشِفِي عِنْدَ كُرْبَتِي
    transliteration: Yâ kâşifî inde kürbetî
    tr: Ey sıkıntımda beni ferahlatan
    en: O my reliever in my distress
  - arabic: يَا غِيَاثِي عِنْدَ افْتِقَارِي
    transliteration: Yâ ğıyâsî inde'ftikârî
    tr: Ey muhtaç olduğumda imdadıma yetişen
    en: O my aid in my need
  - arabic: يَا مَلْجَئِي عِنْدَ اضْطِرَارِي
    transliteration: Yâ melceî inde'dtırârî
    tr: Ey çaresizliğimde sığınağım
    en: O my refuge in my desperation
  - arabic: يَا مُعِينِي عِنْدَ فَزَعِي
    transliteration: Yâ muînî inde fezeî
    tr: Ey korktuğumda yardımcım
    en: O my helper in my fear
  - arabic: يَا دَلِيلِي عِنْدَ حَيْرَتِي
    transliteration: Yâ delîlî inde hayretî
    tr: Ey şaşırdığımda yol gösterenim
    en: O my guide in my bewilderment
refrain: hallisna
