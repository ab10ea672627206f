opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا مُصَوِّرُ
    transliteration: Yâ Musavvir
    tr: Ey şekil veren
    en: O Fashioner
  - arabic: يَا مُقَدِّرُ
    transliteration: Yâ Mukaddir
    tr: Ey ölçüyle takdir eden
    en: O Ordainer
  - arabic: يَا مُطَهِّرُ
    transliteration: Yâ Mutahhir
    tr: Ey temizleyen
    en: O Purifier
  - arabic: يَا مُنَوِّرُ
    transliteration: Yâ Münevvir
    tr: Ey aydınlatan
    en: O Illuminator
  - arabic: يَا مُقَدِّمُ
    transliteration: Yâ Mukaddim
    tr: Ey öne alan
    en: O You who bring forward
  - arabic: يَا مُؤَخِّرُ
    transliteration: Yâ Müahhır
    tr: Ey geriye bırakan
    en: O You who put back
  - arabic: يَا مُيَسِّرُ
    transliteration: Yâ Müyessir
    tr: Ey kolaylaştıran
    en: O Giver of ease
  - arabic: يَا مُنْذِرُ
    transliteration: Yâ Münzir
    tr: Ey uyaran
    en: O Warner
  - arabic: يَا مُبَشِّرُ
    transliteration: Yâ Mübeşşir
    tr: Ey müjdeleyen
    en: O Giver of good news
  - arabic: يَا مُدَبِّرُ
    transliteration: Yâ Müdebbir
    tr: Ey her işi düzenleyen
    en: O Director of all affairs
refrain: hallisna
