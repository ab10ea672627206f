invocations:
  - arabic: يَا مَنْ أَنْعَمَ بِحَوْلِهِ
    transliteration: Yâ men en'ame bihavlih
    tr: Ey gücüyle nimet veren
    en: O You who bless by Your strength
  - arabic: يَا مَنْ أَكْرَمَ بِطَوْلِهِ
    transliteration: Yâ men ekrame bitavlih
    tr: Ey bol ihsanıyla ikram eden
    en: O You who give generously from Your abundance
  - arabic: يَا مَنْ عَادَ بِلُطْفِهِ
    transliteration: Yâ men âde bilutfih
    tr: Ey lütfuyla tekrar tekrar veren
    en: O You who give again and again in Your kindness
  - arabic: يَا مَنْ تَعَزَّزَ بِقُدْرَتِهِ
    transliteration: Yâ men teazzeze bikudratih
    tr: Ey kudretiyle üstün olan
    en: O You who are mighty by Your power
  - arabic: يَا مَنْ قَدَّرَ بِحِكْمَتِهِ
    transliteration: Yâ men kaddera bihikmetih
    tr: Ey hikmetiyle takdir eden
    en: O You who ordain by Your wisdom
  - arabic: يَا مَنْ حَكَمَ بِتَدْبِيرِهِ
    transliteration: Yâ men hakeme bitedbîrih
    tr: Ey tedbiriyle hükmeden
    en: O You who rule by Your design
  - arabic: يَا مَنْ دَبَّرَ بِعِلْمِهِ
    transliteration: Yâ men debbera biilmih
    tr: Ey ilmiyle idare eden
    en: O You who direct by Your knowledge
  - arabic: يَا مَنْ تَجَاوَزَ بِحِلْمِهِ
    transliteration: Yâ men tecâveze bihilmih
    tr: Ey hilmiyle kusurlardan geçen
    en: O You who overlook in Your forbearance
  - arabic: يَا مَنْ دَنَا فِي عُلُوِّهِ
    transliteration: Yâ men denâ fî ulüvvih
    tr: Ey yüceliği içinde yakın olan
    en: O You who are near in Your exaltedness
  - arabic: يَا مَنْ عَلَا فِي دُنُوِّهِ
    transliteration: Yâ men alâ fî dünüvvih
    tr: Ey yakınlığı içinde yüce olan
    en: O You who are exalted in Your nearness
refrain: neccina
