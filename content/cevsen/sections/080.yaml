opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا عَادِلُ
    transliteration: Yâ Âdil
    tr: Ey adaletli olan
    en: O Just One
  - arabic: يَا قَابِلُ
    transliteration: Yâ Kâbil
    tr: Ey kabul eden
    en: O You who accept
  - arabic: يَا فَاضِلُ
    transliteration: Yâ Fâdıl
    tr: Ey üstünlük sahibi
    en: O Excellent One
  - arabic: يَا فَاعِلُ
    transliteration: Yâ Fâil
    tr: Ey dilediğini yapan
    en: O Doer of all You will
  - arabic: يَا كَافِلُ
    transliteration: Yâ Kâfil
    tr: Ey kullarının işini üstlenen
    en: O You who take all into Your care
  - arabic: يَا جَاعِلُ
    transliteration: Yâ Câil
    tr: Ey meydana getiren
    en: O You who bring about
  - arabic: يَا كَامِلُ
    transliteration: Yâ Kâmil
    tr: Ey her yönden eksiksiz olan
    en: O Perfect One
  - arabic: يَا فَاطِرُ
    transliteration: Yâ Fâtır
    tr: Ey yoktan yaratan
    en: O Originator
  - arabic: يَا طَالِبُ
    transliteration: Yâ Tâlib
    tr: Ey kullarını isteyen
    en: O You who seek
  - arabic: يَا مَطْلُوبُ
    transliteration: Yâ Matlûb
    tr: Ey kullarınca aranan
    en: O You who are sought
refrain: neccina
