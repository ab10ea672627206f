invocations:
  - arabic: يَا مَنْ هُوَ عِلْمُهُ سَابِقٌ
    transliteration: Yâ men hüve ilmühû sâbık
    tr: Ey ilmi her şeyden önce olan
    en: O You whose knowledge comes before all
  - arabic: يَا مَنْ هُوَ وَعْدُهُ صَادِقٌ
    transliteration: Yâ men hüve va'dühû sâdık
    tr: Ey vaadi doğru olan
    en: O You whose promise is true
  - arabic: يَا مَنْ هُوَ لُطْفُهُ ظَاهِرٌ
    transliteration: Yâ men hüve lutfühû zâhir
    tr: Ey lütfu apaçık olan
    en: O You whose kindness is manifest
  - arabic: يَا مَنْ هُوَ أَمْرُهُ غَالِبٌ
    transliteration: Yâ men hüve emruhû ğâlib
    tr: Ey emri üstün gelen
    en: O You whose command prevails
  - arabic: يَا مَنْ هُوَ كِتَابُهُ مُحْكَمٌ
    transliteration: Yâ men hüve kitâbühû muhkem
    tr: Ey kitabı sapasağlam olan
    en: O You whose Book is firm and flawless
  - arabic: يَا مَنْ هُوَ قَضَاؤُهُ كَائِنٌ
    transliteration: Yâ men hüve kadâühû kâin
    tr: Ey hükmü mutlaka gerçekleşen
    en: O You whose decree comes to pass
  - arabic: يَا مَنْ هُوَ قُرْآنُهُ مَجِيدٌ
    transliteration: Yâ men hüve kur'ânühû mecîd
    tr: Ey Kur'an'ı şanlı olan
    en: O You whose Qur'an is glorious
  - arabic: يَا مَنْ هُوَ مُلْكُهُ قَدِيمٌ
    transliteration: Yâ men hüve mülkühû kadîm
    tr: Ey mülkü ezelî olan
    en: O You whose dominion is eternal
  - arabic: يَا مَنْ هُوَ فَضْلُهُ مُقِيمٌ
    transliteration: Yâ men hüve fadlühû mukîm
    tr: Ey ihsanı sürekli olan
    en: O You whose grace is abiding
  - arabic: يَا مَنْ هُوَ عَرْشُهُ عَظِيمٌ
    transliteration: Yâ men hüve arşühû azîm
    tr: Ey arşı büyük olan
    en: O You whose Throne is great
refrain: hallisna
