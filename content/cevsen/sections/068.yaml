opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا شَفِيعُ
    transliteration: Yâ Şefî'
    tr: Ey şefaati elinde tutan
    en: O Master of intercession
  - arabic: يَا سَمِيعُ
    transliteration: Yâ Semî'
    tr: Ey her şeyi işiten
    en: O All-Hearing
  - arabic: يَا رَفِيعُ
    transliteration: Yâ Rafî'
    tr: Ey şanı yüksek olan
    en: O Lofty One
  - arabic: يَا مَنِيعُ
    transliteration: Yâ Menî'
    tr: Ey kendisine güç yetirilemeyen
    en: O Unassailable One
  - arabic: يَا بَدِيعُ
    transliteration: Yâ Bedî'
    tr: Ey örneksiz yaratan
    en: O Incomparable Originator
  - arabic: يَا سَرِيعُ
    transliteration: Yâ Serî'
    tr: Ey dilediğini çabucak yapan
    en: O Swift One
  - arabic: يَا بَشِيرُ
    transliteration: Yâ Beşîr
    tr: Ey müjde veren
    en: O Giver of good news
  - arabic: يَا نَذِيرُ
    transliteration: Yâ Nezîr
    tr: Ey uyarıp sakındıran
    en: O Warner
  - arabic: يَا قَدِيرُ
    transliteration: Yâ Kadîr
    tr: Ey her şeye gücü yeten
    en: O All-Powerful
  - arabic: يَا مُقْتَدِرُ
    transliteration: Yâ Muktedir
    tr: Ey mutlak iktidar sahibi
    en: O You whose power prevails
refrain: neccina
