opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا مُسَبِّبُ
    transliteration: Yâ Müsebbib
    tr: Ey sebepleri yaratan
    en: O Creator of causes
  - arabic: يَا مُقَرِّبُ
    transliteration: Yâ Mukarrib
    tr: Ey yaklaştıran
    en: O You who bring near
  - arabic: يَا مُعَقِّبُ
    transliteration: Yâ Muakkıb
    tr: Ey birbiri ardınca getiren
    en: O You who make one thing follow another
  - arabic: يَا مُقَلِّبُ
    transliteration: Yâ Mukallib
    tr: Ey evirip çeviren
    en: O Turner of all things
  - arabic: يَا مُقَدِّرُ
    transliteration: Yâ Mukaddir
    tr: Ey ölçüyle takdir eden
    en: O Ordainer
  - arabic: يَا مُرَتِّبُ
    transliteration: Yâ Mürattib
    tr: Ey sıraya ve düzene koyan
    en: O Arranger
  - arabic: يَا مُرَغِّبُ
    transliteration: Yâ Mürağğıb
    tr: Ey iyiliğe özendiren
    en: O You who awaken longing
  - arabic: يَا مُذَكِّرُ
    transliteration: Yâ Müzekkir
    tr: Ey hatırlatan
    en: O You who remind
  - arabic: يَا مُكَوِّنُ
    transliteration: Yâ Mükevvin
    tr: Ey var eden
    en: O Giver of being
  - arabic: يَا مُتَكَبِّرُ
    transliteration: Yâ Mütekebbir
    tr: Ey büyüklükte eşsiz olan
    en: O Supreme One
refrain: hallisna
