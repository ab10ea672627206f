invocations:
  - arabic: يَا عِمَادَ مَنْ لَا عِمَادَ لَهُ
    transliteration: Yâ imâde men lâ imâde leh
    tr: Ey desteği olmayanın desteği
    en: O Support of those who have no support
  - arabic: يَا سَنَدَ مَنْ لَا سَنَدَ لَهُ
    transliteration: Yâ senede men lâ senede leh
    tr: Ey dayanağı olmayanın dayanağı
    en: O Mainstay of those who have no mainstay
  - arabic: يَا ذُخْرَ مَنْ لَا ذُخْرَ لَهُ
    transliteration: Yâ zuhra men lâ zuhra leh
    tr: Ey birikimi olmayanın hazinesi
    en: O Treasure of those who have nothing in store
  - arabic: يَا غِيَاثَ مَنْ لَا غِيَاثَ لَهُ
    transliteration: Yâ ğıyâse men lâ ğıyâse leh
    tr: Ey imdadına koşanı olmayanın imdadı
    en: O Aid of those who have no aid
  - arabic: يَا حِرْزَ مَنْ لَا حِرْزَ لَهُ
    transliteration: Yâ hirze men lâ hirze leh
    tr: Ey sığınağı olmayanın sığınağı
    en: O Shelter of those who have no shelter
  - arabic: يَا فَخْرَ مَنْ لَا فَخْرَ لَهُ
    transliteration: Yâ fahra men lâ fahra leh
    tr: Ey övüncü olmayanın övüncü
    en: O Pride of those who have nothing to be proud of
  - arabic: يَا عِزَّ مَنْ لَا عِزَّ لَهُ
    transliteration: Yâ izze men lâ izze leh
    tr: Ey izzeti olmayanın izzeti
    en: O Honour of those who have no honour
  - arabic: يَا مُعِينَ مَنْ لَا مُعِينَ لَهُ
    transliteration: Yâ muîne men lâ muîne leh
    tr: Ey yardımcısı olmayanın yardımcısı
    en: O Helper of those who have no helper
  - arabic: يَا أَنِيسَ مَنْ لَا أَنِيسَ لَهُ
    transliteration: Yâ enîse men lâ enîse leh
    tr: Ey dostu olmayanın dostu
    en: O Close Friend of those who have no friend
  - arabic: يَا غُنْيَةَ مَنْ لَا غُنْيَةَ لَهُ
    transliteration: Yâ ğunyete men lâ ğunyete leh
    tr: Ey zenginliği olmayanın zenginliği
    en: O Wealth of those who have no wealth
refrain: hallisna
