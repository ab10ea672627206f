opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا غَافِرُ
    transliteration: Yâ Ğâfir
    tr: Ey bağışlayan
    en: O Forgiver
  - arabic: يَا سَاتِرُ
    transliteration: Yâ Sâtir
    tr: Ey kusurları örten
    en: O Concealer of faults
  - arabic: يَا قَاهِرُ
    transliteration: Yâ Kâhir
    tr: Ey her şeye galip olan
    en: O Subduer
  - arabic: يَا قَادِرُ
    transliteration: Yâ Kâdir
    tr: Ey gücü yeten
    en: O Powerful One
  - arabic: يَا نَاظِرُ
    transliteration: Yâ Nâzır
    tr: Ey görüp gözeten
    en: O Observer
  - arabic: يَا فَاطِرُ
    transliteration: Yâ Fâtır
    tr: Ey yoktan yaratan
    en: O Originator
  - arabic: يَا شَاكِرُ
    transliteration: Yâ Şâkir
    tr: Ey şükrün karşılığını veren
    en: O Appreciative One
  - arabic: يَا ذَاكِرُ
    transliteration: Yâ Zâkir
    tr: Ey kendisini ananı anan
    en: O You who remember
  - arabic: يَا نَاصِرُ
    transliteration: Yâ Nâsır
    tr: Ey yardım eden
    en: O Helper
  - arabic: يَا جَابِرُ
    transliteration: Yâ Câbir
    tr: Ey kırılanı onaran
    en: O Mender of what is broken
refrain: ecirna
