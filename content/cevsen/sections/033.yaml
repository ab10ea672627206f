opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا وَاحِدُ
    transliteration: Yâ Vâhid
    tr: Ey bir olan
    en: O You who are One
  - arabic: يَا وَاجِدُ
    transliteration: Yâ Vâcid
    tr: Ey dilediğini bulan
    en: O You who find all You will
  - arabic: يَا شَاهِدُ
    transliteration: Yâ Şâhid
    tr: Ey her şeye şahit olan
    en: O Witness
  - arabic: يَا مَاجِدُ
    transliteration: Yâ Mâcid
    tr: Ey şanı yüce olan
    en: O Noble One
  - arabic: يَا رَاشِدُ
    transliteration: Yâ Râşid
    tr: Ey doğruya ileten
    en: O Guide to what is right
  - arabic: يَا بَاعِثُ
    transliteration: Yâ Bâis
    tr: Ey yeniden dirilten
    en: O Raiser of the dead
  - arabic: يَا وَارِثُ
    transliteration: Yâ Vâris
    tr: Ey her şeyin son sahibi
    en: O Inheritor
  - arabic: يَا ضَارُّ
    transliteration: Yâ Dârr
    tr: Ey zararı hikmetle yaratan
    en: O You who ordain harm
  - arabic: يَا نَافِعُ
    transliteration: Yâ Nâfi'
    tr: Ey fayda veren
    en: O Giver of benefit
  - arabic: يَا هَادِي
    transliteration: Yâ Hâdî
    tr: Ey hidayet veren
    en: O Guide
refrain: ecirna
