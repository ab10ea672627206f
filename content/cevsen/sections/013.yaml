opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا جَلِيلُ
    transliteration: Yâ Celîl
    tr: Ey ululuk sahibi
    en: O Majestic One
  - arabic: يَا جَمِيلُ
    transliteration: Yâ Cemîl
    tr: Ey güzellik sahibi
    en: O Beautiful One
  - arabic: يَا وَكِيلُ
    transliteration: Yâ Vekîl
    tr: Ey kendisine güvenilip dayanılan
    en: O Trustee
  - arabic: يَا كَفِيلُ
    transliteration: Yâ Kefîl
    tr: Ey her şeye kefil olan
    en: O Guarantor
  - arabic: يَا دَلِيلُ
    transliteration: Yâ Delîl
    tr: Ey yol gösteren
    en: O Guide
  - arabic: يَا مُقِيلُ
    transliteration: Yâ Mukîl
    tr: Ey sürçmeleri bağışlayan
    en: O Pardoner of lapses
  - arabic: يَا خَبِيرُ
    transliteration: Yâ Habîr
    tr: Ey her şeyden haberdar olan
    en: O All-Aware
  - arabic: يَا لَطِيفُ
    transliteration: Yâ Latîf
    tr: Ey lütfu ince olan
    en: O Subtle and Kind One
  - arabic: يَا عَزِيزُ
    transliteration: Yâ Azîz
    tr: Ey mutlak üstün olan
    en: O Almighty
  - arabic: يَا مَلِيكُ
    transliteration: Yâ Melîk
    tr: Ey her şeyin hükümdarı
    en: O Sovereign King
refrain: hallisna
