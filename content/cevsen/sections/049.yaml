opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا مُنَوِّلُ
    transliteration: Yâ Münevvil
    tr: Ey nimete erdiren
    en: O Granter of gifts
  - arabic: يَا مُفَصِّلُ
    transliteration: Yâ Müfassıl
    tr: Ey ayrı ayrı açıklayan
    en: O You who set out in detail
  - arabic: يَا مُبَدِّلُ
    transliteration: Yâ Mübeddil
    tr: Ey değiştiren
    en: O Changer of things
  - arabic: يَا مُسَهِّلُ
    transliteration: Yâ Müsehhil
    tr: Ey kolaylık veren
    en: O You who make easy
  - arabic: يَا مُذَلِّلُ
    transliteration: Yâ Müzellil
    tr: Ey boyun eğdiren
    en: O Humbler
  - arabic: يَا مُنَزِّلُ
    transliteration: Yâ Münezzil
    tr: Ey indiren
    en: O You who send down
  - arabic: يَا مُحَوِّلُ
    transliteration: Yâ Muhavvil
    tr: Ey hâlden hâle çeviren
    en: O Transformer of states
  - arabic: يَا مُجَمِّلُ
    transliteration: Yâ Mücemmil
    tr: Ey güzelleştiren
    en: O Beautifier
  - arabic: يَا مُكَمِّلُ
    transliteration: Yâ Mükemmil
    tr: Ey kemale erdiren
    en: O Perfecter
  - arabic: يَا مُفَضِّلُ
    transliteration: Yâ Müfaddıl
    tr: Ey üstün kılan
    en: O Giver of excellence
refrain: ecirna
