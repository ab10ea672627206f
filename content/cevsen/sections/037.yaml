opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا كَافِي
    transliteration: Yâ Kâfî
    tr: Ey kuluna yeten
    en: O You who suffice
  - arabic: يَا شَافِي
    transliteration: Yâ Şâfî
    tr: Ey şifa veren
    en: O Healer
  - arabic: يَا وَافِي
    transliteration: Yâ Vâfî
    tr: Ey sözünü yerine getiren
    en: O Keeper of promises
  - arabic: يَا مُعَافِي
    transliteration: Yâ Muâfî
    tr: Ey âfiyet veren
    en: O Giver of well-being
  - arabic: يَا عَالِي
    transliteration: Yâ Âlî
    tr: Ey yüce olan
    en: O Exalted One
  - arabic: يَا دَاعِي
    transliteration: Yâ Dâî
    tr: Ey kullarını davet eden
    en: O You who invite
  - arabic: يَا رَاضِي
    transliteration: Yâ Râdî
    tr: Ey razı olan
    en: O You who are well pleased
  - arabic: يَا قَاضِي
    transliteration: Yâ Kâdî
    tr: Ey hüküm veren
    en: O You who decree
  - arabic: يَا بَاقِي
    transliteration: Yâ Bâkî
    tr: Ey varlığının sonu olmayan
    en: O Everlasting One
  - arabic: يَا هَادِي
    transliteration: Yâ Hâdî
    tr: Ey hidayet veren
    en: O Guide
refrain: ecirna
