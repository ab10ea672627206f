opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا مُعِينُ
    transliteration: Yâ Muîn
    tr: Ey yardımcı olan
    en: O Helper
  - arabic: يَا مُبِينُ
    transliteration: Yâ Mübîn
    tr: Ey apaçık olan
    en: O Manifest One
  - arabic: يَا أَمِينُ
    transliteration: Yâ Emîn
    tr: Ey kendisine güvenilen
    en: O Trustworthy One
  - arabic: يَا مَكِينُ
    transliteration: Yâ Mekîn
    tr: Ey hükümranlığı sarsılmayan
    en: O Unshakeable One
  - arabic: يَا مَتِينُ
    transliteration: Yâ Metîn
    tr: Ey gücü sapasağlam olan
    en: O Firm One
  - arabic: يَا شَدِيدُ
    transliteration: Yâ Şedîd
    tr: Ey kuvveti çetin olan
    en: O Formidable One
  - arabic: يَا شَهِيدُ
    transliteration: Yâ Şehîd
    tr: Ey her şeye tanık olan
    en: O Witness of all
  - arabic: يَا رَشِيدُ
    transliteration: Yâ Raşîd
    tr: Ey her işi doğru olan
    en: O Unerring Guide
  - arabic: يَا حَمِيدُ
    transliteration: Yâ Hamîd
    tr: Ey her övgüye lâyık olan
    en: O Praiseworthy One
  - arabic: يَا مَجِيدُ
    transliteration: Yâ Mecîd
    tr: Ey şanı pek yüce olan
    en: O Glorious One
refrain: neccina
