opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا قَرِيبُ
    transliteration: Yâ Karîb
    tr: Ey kullarına yakın olan
    en: O Near One
  - arabic: يَا رَقِيبُ
    transliteration: Yâ Rakîb
    tr: Ey her an gözeten
    en: O Watchful One
  - arabic: يَا حَبِيبُ
    transliteration: Yâ Habîb
    tr: Ey seven ve sevilen
    en: O Beloved
  - arabic: يَا مُجِيبُ
    transliteration: Yâ Mücîb
    tr: Ey duaya karşılık veren
    en: O Answerer of prayer
  - arabic: يَا حَسِيبُ
    transliteration: Yâ Hasîb
    tr: Ey hesap gören
    en: O Reckoner
  - arabic: يَا طَبِيبُ
    transliteration: Yâ Tabîb
    tr: Ey dertlere deva veren
    en: O Physician
  - arabic: يَا بَصِيرُ
    transliteration: Yâ Basîr
    tr: Ey her şeyi gören
    en: O All-Seeing
  - arabic: يَا خَبِيرُ
    transliteration: Yâ Habîr
    tr: Ey her şeyden haberdar olan
    en: O All-Aware
  - arabic: يَا مُنِيرُ
    transliteration: Yâ Münîr
    tr: Ey nur veren
    en: O Giver of light
  - arabic: يَا مُبِينُ
    transliteration: Yâ Mübîn
    tr: Ey apaçık olan
    en: O Manifest One
refrain: ecirna
