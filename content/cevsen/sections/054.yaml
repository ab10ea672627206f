invocations:
  - arabic: يَا مَنْ لَحِقَ كُلَّ شَيْءٍ عِلْمُهُ
    transliteration: Yâ men lehika külle şey'in ilmüh
    tr: Ey ilmi her şeye ulaşan
    en: O You whose knowledge reaches all things
  - arabic: يَا مَنْ نَفَذَ بِكُلِّ شَيْءٍ بَصَرُهُ
    transliteration: Yâ men nefeze bikülli şey'in basaruh
    tr: Ey görmesi her şeye nüfuz eden
    en: O You whose sight penetrates all things
  - arabic: يَا مَنْ بَلَغَتْ إِلَى كُلِّ شَيْءٍ قُدْرَتُهُ
    transliteration: Yâ men beleğat ilâ külli şey'in kudratüh
    tr: Ey kudreti her şeye erişen
    en: O You whose power extends to all things
  - arabic: يَا مَنْ لَا يُحْصِي الْعِبَادُ نَعْمَاءَهُ
    transliteration: Yâ men lâ yuhsı'l-ibâdü na'mâeh
    tr: Ey nimetlerini kulların sayamadığı
    en: O You whose blessings Your servants cannot count
  - arabic: يَا مَنْ لَا تَبْلُغُ الْخَلَائِقُ شُكْرَهُ
    transliteration: Yâ men lâ tebluğu'l-halâiku şükrah
    tr: Ey yaratılmışların hakkıyla şükredemediği
    en: O You whom creatures cannot thank enough
  - arabic: يَا مَنْ لَا تُدْرِكُ الْأَفْهَامُ جَلَالَهُ
    transliteration: Yâ men lâ tüdrikü'l-efhâmü celâleh
    tr: Ey ululuğunu akılların kavrayamadığı
    en: O You whose majesty minds cannot grasp
  - arabic: يَا مَنْ لَا تَنَالُ الْأَوْهَامُ كُنْهَهُ
    transliteration: Yâ men lâ tenâlü'l-evhâmü künheh
    tr: Ey hakikatine hayallerin erişemediği
    en: O You whose essence imagination cannot reach
  - arabic: يَا مَنِ الْعَظَمَةُ وَالْكِبْرِيَاءُ رِدَاؤُهُ
    transliteration: Yâ meni'l-azametü ve'l-kibriyâü ridâüh
    tr: Ey örtüsü azamet ve büyüklük olan
    en: O You whose mantle is greatness and grandeur
  - arabic: يَا مَنِ الْهَيْبَةُ وَالسُّلْطَانُ بَهَاؤُهُ
    transliteration: Yâ meni'l-heybetü ve's-sultânü behâüh
    tr: Ey ihtişamı heybet ve saltanat olan
    en: O You whose splendour is awe and authority
  - arabic: يَا مَنْ تَعَزَّزَ بِالْعِزِّ بَقَاؤُهُ
    transliteration: Yâ men teazzeze bi'l-izzi bekâüh
    tr: Ey sonsuzluğu izzetle yücelen
    en: O You whose permanence is exalted in might
refrain: ecirna
