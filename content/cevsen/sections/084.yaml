opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا فَرْدُ
    transliteration: Yâ Ferd
    tr: Ey eşsiz olan
    en: O Unique One
  - arabic: يَا وِتْرُ
    transliteration: Yâ Vitr
    tr: Ey tek olan
    en: O Single One
  - arabic: يَا أَحَدُ
    transliteration: Yâ Ehad
    tr: Ey bir ve biricik olan
    en: O One and Only
  - arabic: يَا صَمَدُ
    transliteration: Yâ Samed
    tr: Ey her şey kendisine muhtaç olan
    en: O Eternal Refuge
  - arabic: يَا أَمْجَدُ
    transliteration: Yâ Emced
    tr: Ey en şanlı olan
    en: O Most Glorious
  - arabic: يَا أَعَزُّ
    transliteration: Yâ Eazz
    tr: Ey en izzetli olan
    en: O Most Mighty
  - arabic: يَا أَجَلُّ
    transliteration: Yâ Ecell
    tr: Ey en ulu olan
    en: O Most Majestic
  - arabic: يَا أَحَقُّ
    transliteration: Yâ Ehakk
    tr: Ey en gerçek ve en lâyık olan
    en: O Most True and Most Worthy
  - arabic: يَا أَبَرُّ
    transliteration: Yâ Eberr
    tr: Ey iyiliği en bol olan
    en: O Most Beneficent
  - arabic: يَا أَبَدُ
    transliteration: Yâ Ebed
    tr: Ey ebedî olan
    en: O Endless One
refrain: neccina
