opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا مُكْرِمُ
    transliteration: Yâ Mükrim
    tr: Ey ikram eden
    en: O Generous Giver
  - arabic: يَا مُعَظِّمُ
    transliteration: Yâ Muazzım
    tr: Ey yücelten
    en: O Giver of greatness
  - arabic: يَا مُنَعِّمُ
    transliteration: Yâ Müna''im
    tr: Ey nimetlerle donatan
    en: O Giver of blessings
  - arabic: يَا مُعْطِي
    transliteration: Yâ Mu'tî
    tr: Ey veren
    en: O Giver
  - arabic: يَا مُغْنِي
    transliteration: Yâ Muğnî
    tr: Ey zengin eden
    en: O Enricher
  - arabic: يَا مُحْيِي
    transliteration: Yâ Muhyî
    tr: Ey hayat veren
    en: O Giver of life
  - arabic: يَا مُبْدِي
    transliteration: Yâ Mübdî
    tr: Ey ilk defa var eden
    en: O You who first bring forth
  - arabic: يَا مُرْضِي
    transliteration: Yâ Murdî
    tr: Ey hoşnut eden
    en: O Giver of contentment
  - arabic: يَا مُنْجِي
    transliteration: Yâ Müncî
    tr: Ey kurtaran
    en: O Saviour
  - arabic: يَا مُحْسِنُ
    transliteration: Yâ Muhsin
    tr: Ey iyilik eden
    en: O Doer of good
refrain: neccina
