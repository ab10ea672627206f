invocations:
  - arabic: يَا مَنْ لَا مُلْكَ إِلَّا مُلْكُهُ
    transliteration: Yâ men lâ mülke illâ mülküh
    tr: Ey mülkünden başka mülk olmayan
    en: O You whose dominion is the only dominion
  - arabic: يَا مَنْ لَا يُحْصِي الْعِبَادُ ثَنَاءَهُ
    transliteration: Yâ men lâ yuhsı'l-ibâdü senâeh
    tr: Ey övgüsünü kulların sayıp bitiremediği
    en: O You whose praise Your servants cannot exhaust
  - arabic: يَا مَنْ لَا تَصِفُ الْخَلَائِقُ جَلَالَهُ
    transliteration: Yâ men lâ tasıfü'l-halâiku celâleh
    tr: Ey ululuğunu yaratılmışların anlatamadığı
    en: O You whose majesty creatures cannot describe
  - arabic: يَا مَنْ لَا يُدْرِكُ الْأَبْصَارُ كَمَالَهُ
    transliteration: Yâ men lâ yüdrikü'l-ebsâru kemâleh
    tr: Ey kemalini gözlerin kavrayamadığı
    en: O You whose perfection eyes cannot perceive
  - arabic: يَا مَنْ لَا يَبْلُغُ الْأَفْهَامُ صِفَاتِهِ
    transliteration: Yâ men lâ yebluğu'l-efhâmü sıfâtih
    tr: Ey sıfatlarına akılların ulaşamadığı
    en: O You whose attributes minds cannot reach
  - arabic: يَا مَنْ لَا يَنَالُ الْأَفْكَارُ كِبْرِيَاءَهُ
    transliteration: Yâ men lâ yenâlü'l-efkâru kibriyâeh
    tr: Ey büyüklüğüne düşüncelerin erişemediği
    en: O You whose grandeur thoughts cannot attain
  - arabic: يَا مَنْ لَا يُحْسِنُ الْإِنْسَانُ نُعُوتَهُ
    transliteration: Yâ men lâ yuhsinü'l-insânü nuûteh
    tr: Ey vasıflarını insanın gereğince dile getiremediği
    en: O You whose qualities no one can rightly express
  - arabic: يَا مَنْ لَا يَرُدُّ الْعِبَادُ قَضَاءَهُ
    transliteration: Yâ men lâ yeruddü'l-ibâdü kadâeh
    tr: Ey hükmünü kulların geri çeviremediği
    en: O You whose decree Your servants cannot turn back
  - arabic: يَا مَنْ ظَهَرَ فِي كُلِّ شَيْءٍ آيَاتُهُ
    transliteration: Yâ men zahera fî külli şey'in âyâtüh
    tr: Ey âyetleri her şeyde görünen
    en: O You whose signs show in all things
refrain: neccina
