opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا مُؤْمِنُ
    transliteration: Yâ Mü'min
    tr: Ey güven veren
    en: O Giver of security
  - arabic: يَا مُهَيْمِنُ
    transliteration: Yâ Müheymin
    tr: Ey gözetip koruyan
    en: O Guardian over all
  - arabic: يَا مُكَوِّنُ
    transliteration: Yâ Mükevvin
    tr: Ey var eden
    en: O Giver of being
  - arabic: يَا مُلَقِّنُ
    transliteration: Yâ Mülakkın
    tr: Ey öğretip ilham eden
    en: O Instructor
  - arabic: يَا مُبَيِّنُ
    transliteration: Yâ Mübeyyin
    tr: Ey açıklayan
    en: O You who make clear
  - arabic: يَا مُهَوِّنُ
    transliteration: Yâ Mühevvin
    tr: Ey zorluğu hafifleten
    en: O You who lighten hardship
  - arabic: يَا مُزَيِّنُ
    transliteration: Yâ Müzeyyin
    tr: Ey süsleyen
    en: O Adorner
  - arabic: يَا مُعَظِّمُ
    transliteration: Yâ Muazzım
    tr: Ey yücelten
    en: O Giver of greatness
  - arabic: يَا مُعَوِّنُ
    transliteration: Yâ Muavvin
    tr: Ey yardım ulaştıran
    en: O Giver of help
  - arabic: يَا مُلَوِّنُ
    transliteration: Yâ Mülevvin
    tr: Ey renk veren
    en: O Giver of colour
refrain: hallisna
