opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا قَائِمُ
    transliteration: Yâ Kâim
    tr: Ey kendi zâtıyla var olan
    en: O Self-Subsisting One
  - arabic: يَا دَائِمُ
    transliteration: Yâ Dâim
    tr: Ey varlığı sürekli olan
    en: O Everlasting One
  - arabic: يَا رَاحِمُ
    transliteration: Yâ Râhim
    tr: Ey merhamet eden
    en: O Giver of mercy
  - arabic: يَا حَاكِمُ
    transliteration: Yâ Hâkim
    tr: Ey hükmeden
    en: O Judge
  - arabic: يَا عَالِمُ
    transliteration: Yâ Âlim
    tr: Ey bilen
    en: O Knower
  - arabic: يَا عَاصِمُ
    transliteration: Yâ Âsım
    tr: Ey koruyan
    en: O Defender
  - arabic: يَا قَاسِمُ
    transliteration: Yâ Kâsim
    tr: Ey paylaştıran
    en: O Apportioner
  - arabic: يَا سَالِمُ
    transliteration: Yâ Sâlim
    tr: Ey her kusurdan uzak olan
    en: O Flawless One
  - arabic: يَا قَابِضُ
    transliteration: Yâ Kâbıd
    tr: Ey daraltan
    en: O You who restrict
  - arabic: يَا بَاسِطُ
    transliteration: Yâ Bâsıt
    tr: Ey genişleten
    en: O You who extend
refrain: hallisna
