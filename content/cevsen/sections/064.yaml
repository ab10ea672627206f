opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا غَفَّارُ
    transliteration: Yâ Ğaffâr
    tr: Ey tekrar tekrar bağışlayan
    en: O Ever-Forgiving
  - arabic: يَا سَتَّارُ
    transliteration: Yâ Settâr
    tr: Ey kusurları hep örten
    en: O You who ever conceal faults
  - arabic: يَا قَهَّارُ
    transliteration: Yâ Kahhâr
    tr: Ey her şeye boyun eğdiren
    en: O All-Subduing
  - arabic: يَا جَبَّارُ
    transliteration: Yâ Cebbâr
    tr: Ey dilediğini mutlaka yaptıran
    en: O Compeller
  - arabic: يَا صَبَّارُ
    transliteration: Yâ Sabbâr
    tr: Ey sabrı sonsuz olan
    en: O Ever-Patient
  - arabic: يَا رَزَّاقُ
    transliteration: Yâ Rezzâk
    tr: Ey bol rızık veren
    en: O All-Providing
  - arabic: يَا فَتَّاحُ
    transliteration: Yâ Fettâh
    tr: Ey bütün kapıları açan
    en: O Opener of every door
  - arabic: يَا عَلَّامُ
    transliteration: Yâ Allâm
    tr: Ey her şeyi hakkıyla bilen
    en: O Knower of all
  - arabic: يَا وَهَّابُ
    transliteration: Yâ Vehhâb
    tr: Ey karşılıksız veren
    en: O Bestower
  - arabic: يَا تَوَّابُ
    transliteration: Yâ Tevvâb
    tr: Ey tövbeleri çokça kabul eden
    en: O Accepter of repentance
refrain: neccina
