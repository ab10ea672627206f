opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا مُبْدِئُ
    transliteration: Yâ Mübdi'
    tr: Ey ilk defa yaratan
    en: O You who begin creation
  - arabic: يَا مُعِيدُ
    transliteration: Yâ Muîd
    tr: Ey yeniden yaratan
    en: O Restorer
  - arabic: يَا حَفِيظُ
    transliteration: Yâ Hafîz
    tr: Ey her şeyi koruyan
    en: O Preserver
  - arabic: يَا مُحِيطُ
    transliteration: Yâ Muhît
    tr: Ey her şeyi çepeçevre kuşatan
    en: O All-Encompassing
  - arabic: يَا حَمِيدُ
    transliteration: Yâ Hamîd
    tr: Ey her övgüye lâyık olan
    en: O Praiseworthy One
  - arabic: يَا مَجِيدُ
    transliteration: Yâ Mecîd
    tr: Ey şanı pek yüce olan
    en: O Glorious One
  - arabic: يَا مُقِيتُ
    transliteration: Yâ Mukît
    tr: Ey her canlının azığını veren
    en: O Nourisher
  - arabic: يَا مُغِيثُ
    transliteration: Yâ Muğîs
    tr: Ey imdada yetişen
    en: O Rescuer
  - arabic: يَا مُعِزُّ
    transliteration: Yâ Muizz
    tr: Ey izzet veren
    en: O Giver of honour
  - arabic: يَا مُذِلُّ
    transliteration: Yâ Müzill
    tr: Ey dilediğini alçaltan
    en: O You who bring low
refrain: neccina
