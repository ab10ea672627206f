opening:
  arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Allâhümme innî es'elüke biesmâike
  tr: Allah'ım, isimlerinle Senden diliyorum
  en: O Allah, I ask You by Your names
invocations:
  - arabic: يَا اللَّهُ
    transliteration: Yâ Allâh
    tr: Ey Allah
    en: O Allah
  - arabic: يَا رَحْمَٰنُ
    transliteration: Yâ Rahmân
    tr: Ey rahmeti herkesi kuşatan
    en: O All-Merciful
  - arabic: يَا رَحِيمُ
    transliteration: Yâ Rahîm
    tr: Ey çok merhamet eden
    en: O Most Compassionate
  - arabic: يَا عَلِيمُ
    transliteration: Yâ Alîm
    tr: Ey her şeyi bilen
    en: O All-Knowing
  - arabic: يَا حَلِيمُ
    transliteration: Yâ Halîm
    tr: Ey cezada acele etmeyen
    en: O Forbearing One
  - arabic: يَا عَظِيمُ
    transliteration: Yâ Azîm
    tr: Ey pek yüce olan
    en: O Magnificent One
  - arabic: يَا حَكِيمُ
    transliteration: Yâ Hakîm
    tr: Ey her işi hikmetli olan
    en: O All-Wise
  - arabic: يَا قَدِيمُ
    transliteration: Yâ Kadîm
    tr: Ey varlığının başlangıcı olmayan
    en: O You who have no beginning
  - arabic: يَا مُقِيمُ
    transliteration: Yâ Mukîm
    tr: Ey her şeyi ayakta tutan
    en: O Upholder of all
  - arabic: يَا كَرِيمُ
    transliteration: Yâ Kerîm
    tr: Ey keremi bol olan
    en: O Most Generous
refrain: hallisna
