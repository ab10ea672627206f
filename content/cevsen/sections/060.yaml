opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا أَوَّلُ
    transliteration: Yâ Evvel
    tr: Ey her şeyden önce olan
    en: O First
  - arabic: يَا آخِرُ
    transliteration: Yâ Âhır
    tr: Ey her şeyden sonra kalan
    en: O Last
  - arabic: يَا ظَاهِرُ
    transliteration: Yâ Zâhir
    tr: Ey varlığı açık olan
    en: O Manifest One
  - arabic: يَا بَاطِنُ
    transliteration: Yâ Bâtın
    tr: Ey zâtı gizli olan
    en: O Hidden One
  - arabic: يَا خَالِقُ
    transliteration: Yâ Hâlık
    tr: Ey yaratan
    en: O Creator
  - arabic: يَا رَازِقُ
    transliteration: Yâ Râzık
    tr: Ey rızık veren
    en: O Provider
  - arabic: يَا صَادِقُ
    transliteration: Yâ Sâdık
    tr: Ey sözü doğru olan
    en: O Truthful One
  - arabic: يَا سَابِقُ
    transliteration: Yâ Sâbık
    tr: Ey her şeyin önünde olan
    en: O You who precede all
  - arabic: يَا سَائِقُ
    transliteration: Yâ Sâik
    tr: Ey her şeyi sevk eden
    en: O You who drive all things onward
  - arabic: يَا فَالِقُ
    transliteration: Yâ Fâlık
    tr: Ey yarıp çıkaran
    en: O You who split open and bring forth
refrain: ecirna
