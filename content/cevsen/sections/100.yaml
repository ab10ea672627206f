opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا رَبَّنَا
    transliteration: Yâ Rabbenâ
    tr: Ey Rabbimiz
    en: O our Lord
  - arabic: يَا إِلَٰهَنَا
    transliteration: Yâ İlâhenâ
    tr: Ey ilâhımız
    en: O our God
  - arabic: يَا سَيِّدَنَا
    transliteration: Yâ Seyyidenâ
    tr: Ey efendimiz
    en: O our Master
  - arabic: يَا مَوْلَانَا
    transliteration: Yâ Mevlânâ
    tr: Ey Mevlâmız
    en: O our Protector
  - arabic: يَا نَاصِرَنَا
    transliteration: Yâ Nâsıranâ
    tr: Ey yardımcımız
    en: O our Helper
  - arabic: يَا حَافِظَنَا
    transliteration: Yâ Hâfızanâ
    tr: Ey koruyucumuz
    en: O our Guardian
  - arabic: يَا قَادِرَنَا
    transliteration: Yâ Kâdiranâ
    tr: Ey bize gücü yeten
    en: O You who have power over us
  - arabic: يَا رَازِقَنَا
    transliteration: Yâ Râzıkanâ
    tr: Ey rızkımızı veren
    en: O our Provider
  - arabic: يَا دَلِيلَنَا
    transliteration: Yâ Delîlenâ
    tr: Ey yol gösterenimiz
    en: O our Guide
  - arabic: يَا مُغِيثَنَا
    transliteration: Yâ Muğîsenâ
    tr: Ey imdadımıza yetişen
    en: O our Rescuer
refrain: hallisna
