opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا مَانِعُ
    transliteration: Yâ Mâni'
    tr: Ey dilediğine engel olan
    en: O Withholder
  - arabic: يَا دَافِعُ
    transliteration: Yâ Dâfi'
    tr: Ey zararı savan
    en: O Averter of harm
  - arabic: يَا نَافِعُ
    transliteration: Yâ Nâfi'
    tr: Ey fayda veren
    en: O Giver of benefit
  - arabic: يَا سَامِعُ
    transliteration: Yâ Sâmi'
    tr: Ey işiten
    en: O Hearer
  - arabic: يَا رَافِعُ
    transliteration: Yâ Râfi'
    tr: Ey yükselten
    en: O Exalter
  - arabic: يَا صَانِعُ
    transliteration: Yâ Sâni'
    tr: Ey sanatla yaratan
    en: O Maker
  - arabic: يَا شَافِعُ
    transliteration: Yâ Şâfi'
    tr: Ey şefaatin sahibi
    en: O Lord of intercession
  - arabic: يَا جَامِعُ
    transliteration: Yâ Câmi'
    tr: Ey bir araya toplayan
    en: O Gatherer
  - arabic: يَا وَاسِعُ
    transliteration: Yâ Vâsi'
    tr: Ey her şeyi kuşatan
    en: O All-Embracing
  - arabic: يَا مُوسِعُ
    transliteration: Yâ Mûsi'
    tr: Ey genişlik veren
    en: O Expander
refrain: hallisna
