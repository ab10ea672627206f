invocations:
  - arabic: يَا مَنْ لَهُ ذِكْرٌ لَا يُنْسَى
    transliteration: Yâ men lehû zikrun lâ yünsâ
    tr: Ey unutulmayan bir zikri olan
    en: O You whose remembrance is never forgotten
  - arabic: يَا مَنْ لَهُ نُورٌ لَا يُطْفَى
    transliteration: Yâ men lehû nûrun lâ yutfâ
    tr: Ey söndürülemeyen bir nuru olan
    en: O You whose light cannot be put out
  - arabic: يَا مَنْ لَهُ ثَنَاءٌ لَا يُحْصَى
    transliteration: Yâ men lehû senâün lâ yuhsâ
    tr: Ey saymakla bitmeyen övgüsü olan
    en: O You whose praise is beyond reckoning
  - arabic: يَا مَنْ لَهُ نُعُوتٌ لَا تُغَيَّرُ
    transliteration: Yâ men lehû nuûtün lâ tuğayyer
    tr: Ey değiştirilemeyen vasıfları olan
    en: O You whose qualities cannot be altered
  - arabic: يَا مَنْ لَهُ نِعَمٌ لَا تُعَدُّ
    transliteration: Yâ men lehû niamün lâ tuadd
    tr: Ey sayılamayan nimetleri olan
    en: O You whose blessings cannot be counted
  - arabic: يَا مَنْ لَهُ مُلْكٌ لَا يَزُولُ
    transliteration: Yâ men lehû mülkün lâ yezûl
    tr: Ey sona ermeyen bir mülkü olan
    en: O You whose dominion never ends
  - arabic: يَا مَنْ لَهُ جَلَالٌ لَا يُكَيَّفُ
    transliteration: Yâ men lehû celâlün lâ yükeyyef
    tr: Ey tarife sığmayan bir ululuğu olan
    en: O You whose majesty cannot be defined
  - arabic: يَا مَنْ لَهُ قَضَاءٌ لَا يُرَدُّ
    transliteration: Yâ men lehû kadâün lâ yüradd
    tr: Ey geri çevrilemeyen bir hükmü olan
    en: O You whose decree cannot be turned back
  - arabic: يَا مَنْ لَهُ صِفَاتٌ لَا تُبَدَّلُ
    transliteration: Yâ men lehû sıfâtün lâ tübeddel
    tr: Ey yerine başkası konamayan sıfatları olan
    en: O You whose attributes cannot be changed
  - arabic: يَا مَنْ لَهُ كَمَالٌ لَا يُدْرَكُ
    transliteration: Yâ men lehû kemâlün lâ yüdrak
    tr: Ey kavranamayan bir kemali olan
    en: O You whose perfection cannot be grasped
refrain: neccina
