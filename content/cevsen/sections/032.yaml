invocations:
  - arabic: يَا عَزِيزًا لَا يُضَامُ
    transliteration: Yâ azîzen lâ yudâm
    tr: Ey asla alt edilemeyen Azîz
    en: O Mighty One who cannot be oppressed
  - arabic: يَا لَطِيفًا لَا يُرَامُ
    transliteration: Yâ latîfen lâ yürâm
    tr: Ey zâtına erişilemeyen Latîf
    en: O Subtle One who is beyond reach
  - arabic: يَا رَقِيبًا لَا يَنَامُ
    transliteration: Yâ rakîben lâ yenâm
    tr: Ey hiç uyumayan gözetici
    en: O Watchful One who never sleeps
  - arabic: يَا قَائِمًا لَا يَفُوتُ
    transliteration: Yâ kâimen lâ yefût
    tr: Ey hiç yitip gitmeyen Kâim
    en: O Abiding One who never passes away
  - arabic: يَا حَيًّا لَا يَمُوتُ
    transliteration: Yâ hayyen lâ yemût
    tr: Ey hiç ölmeyen diri
    en: O Living One who never dies
  - arabic: يَا مَلِكًا لَا يَزُولُ
    transliteration: Yâ meliken lâ yezûl
    tr: Ey saltanatı bitmeyen hükümdar
    en: O King whose reign never ends
  - arabic: يَا بَاقِيًا لَا يَفْنَى
    transliteration: Yâ bâkıyen lâ yefnâ
    tr: Ey hiç yok olmayan Bâkî
    en: O Everlasting One who never perishes
  - arabic: يَا عَالِمًا لَا يَجْهَلُ
    transliteration: Yâ âlimen lâ yechel
    tr: Ey bilmediği hiçbir şey olmayan Âlim
    en: O Knower who is never unaware
  - arabic: يَا صَمَدًا لَا يُطْعَمُ
    transliteration: Yâ sameden lâ yut'am
    tr: Ey doyurulmaya muhtaç olmayan Samed
    en: O Eternal Refuge who is never fed
  - arabic: يَا قَوِيًّا لَا يُضْعَفُ
    transliteration: Yâ kaviyyen lâ yud'af
    tr: Ey asla zayıf düşürülemeyen Kavî
    en: O Strong One who cannot be weakened
refrain: ecirna
