invocations:
  - arabic: يَا مَنْ عَطَاؤُهُ شَرِيفٌ
    transliteration: Yâ men atâühû şerîf
    tr: Ey bağışı şerefli olan
    en: O You whose giving is noble
  - arabic: يَا مَنْ فِعْلُهُ لَطِيفٌ
    transliteration: Yâ men fi'lühû latîf
    tr: Ey işi ince ve güzel olan
    en: O You whose action is subtle
  - arabic: يَا مَنْ لُطْفُهُ مُقِيمٌ
    transliteration: Yâ men lutfühû mukîm
    tr: Ey lütfu sürekli olan
    en: O You whose kindness is abiding
  - arabic: يَا مَنْ إِحْسَانُهُ قَدِيمٌ
    transliteration: Yâ men ihsânühû kadîm
    tr: Ey ihsanı ezelî olan
    en: O You whose goodness is eternal
  - arabic: يَا مَنْ قَوْلُهُ حَقٌّ
    transliteration: Yâ men kavlühû hakk
    tr: Ey sözü hak olan
    en: O You whose word is truth
  - arabic: يَا مَنْ وَعْدُهُ صِدْقٌ
    transliteration: Yâ men va'dühû sıdk
    tr: Ey vaadi doğru olan
    en: O You whose promise is true
  - arabic: يَا مَنْ عَفْوُهُ فَضْلٌ
    transliteration: Yâ men afvühû fadl
    tr: Ey affı lütuf olan
    en: O You whose pardon is grace
  - arabic: يَا مَنْ عَذَابُهُ عَدْلٌ
    transliteration: Yâ men azâbühû adl
    tr: Ey azabı adalet olan
    en: O You whose punishment is justice
  - arabic: يَا مَنْ ذِكْرُهُ حُلْوٌ
    transliteration: Yâ men zikruhû hulv
    tr: Ey zikri tatlı olan
    en: O You whose remembrance is sweet
  - arabic: يَا مَنْ أُنْسُهُ لَذِيذٌ
    transliteration: Yâ men ünsühû lezîz
    tr: Ey dostluğu lezzetli olan
    en: O You whose company is a delight
refrain: ecirna
