invocations:
  - arabic: يَا مَنْ تَبَارَكَ اسْمُهُ
    transliteration: Yâ men tebârake'smüh
    tr: Ey ismi mübarek olan
    en: O You whose name is blessed
  - arabic: يَا مَنْ تَعَالَى جَدُّهُ
    transliteration: Yâ men teâlâ ceddüh
    tr: Ey şanı yüce olan
    en: O You whose majesty is exalted
  - arabic: يَا مَنْ جَلَّ ثَنَاؤُهُ
    transliteration: Yâ men celle senâüh
    tr: Ey övgüsü ulu olan
    en: O You whose praise is sublime
  - arabic: يَا مَنْ لَا إِلَٰهَ غَيْرُهُ
    transliteration: Yâ men lâ ilâhe ğayruh
    tr: Ey kendisinden başka ilâh olmayan
    en: O You besides whom there is no god
  - arabic: يَا مَنْ تَقَدَّسَتْ أَسْمَاؤُهُ
    transliteration: Yâ men tekaddeset esmâüh
    tr: Ey isimleri mukaddes olan
    en: O You whose names are holy
  - arabic: يَا مَنْ يَدُومُ بَقَاؤُهُ
    transliteration: Yâ men yedûmü bekâüh
    tr: Ey varlığı hep süren
    en: O You whose being lasts for ever
  - arabic: يَا مَنِ الْعَظَمَةُ بَهَاؤُهُ
    transliteration: Yâ meni'l-azametü behâüh
    tr: Ey ihtişamı azamet olan
    en: O You whose splendour is greatness
  - arabic: يَا مَنِ الْكِبْرِيَاءُ رِدَاؤُهُ
    transliteration: Yâ meni'l-kibriyâü ridâüh
    tr: Ey örtüsü büyüklük olan
    en: O You whose mantle is grandeur
  - arabic: يَا مَنْ لَا يُحْصَى آلَاؤُهُ
    transliteration: Yâ men lâ yuhsâ âlâüh
    tr: Ey iyilikleri hesaba sığmayan
    en: O You whose bounties cannot be reckoned
  - arabic: يَا مَنْ لَا يُعَدُّ نَعْمَاؤُهُ
    transliteration: Yâ men lâ yuaddü na'mâüh
    tr: Ey nimetleri sayılamayan
    en: O You whose blessings cannot be counted
refrain: neccina
