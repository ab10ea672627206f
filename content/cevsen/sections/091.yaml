opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا كَاشِفُ
    transliteration: Yâ Kâşif
    tr: Ey sıkıntıyı kaldıran
    en: O Remover of trouble
  - arabic: يَا فَارِجُ
    transliteration: Yâ Fâric
    tr: Ey ferahlık veren
    en: O Giver of relief
  - arabic: يَا فَاتِحُ
    transliteration: Yâ Fâtih
    tr: Ey kapıları açan
    en: O Opener
  - arabic: يَا نَاصِرُ
    transliteration: Yâ Nâsır
    tr: Ey yardım eden
    en: O Helper
  - arabic: يَا ضَامِنُ
    transliteration: Yâ Dâmin
    tr: Ey güvence veren
    en: O Guarantor
  - arabic: يَا آمِرُ
    transliteration: Yâ Âmir
    tr: Ey emreden
    en: O You who command
  - arabic: يَا نَاهِي
    transliteration: Yâ Nâhî
    tr: Ey yasaklayan
    en: O You who forbid
  - arabic: يَا رَجَا
    transliteration: Yâ Racâ
    tr: Ey ümit kaynağı
    en: O Hope
  - arabic: يَا مُرْتَجَى
    transliteration: Yâ Mürtecâ
    tr: Ey kendisine ümit bağlanan
    en: O You in whom hope is placed
  - arabic: يَا عَظِيمَ الرَّجَا
    transliteration: Yâ azîme'r-racâ
    tr: Ey kendisinden büyük şeyler umulan
    en: O You from whom great things are hoped
refrain: hallisna
