invocations:
  - arabic: يَا مَنْ لَا يُرْجَى إِلَّا فَضْلُهُ
    transliteration: Yâ men lâ yürcâ illâ fadlüh
    tr: Ey ancak lütfu umulan
    en: O You whose grace alone is hoped for
  - arabic: يَا مَنْ لَا يُخَافُ إِلَّا عَدْلُهُ
    transliteration: Yâ men lâ yuhâfü illâ adlüh
    tr: Ey ancak adaletinden korkulan
    en: O You whose justice alone is feared
  - arabic: يَا مَنْ لَا يُنْتَظَرُ إِلَّا بِرُّهُ
    transliteration: Yâ men lâ yüntazaru illâ birruh
    tr: Ey ancak iyiliği beklenen
    en: O You whose goodness alone is awaited
  - arabic: يَا مَنْ لَا يُسْأَلُ إِلَّا عَفْوُهُ
    transliteration: Yâ men lâ yüs'elü illâ afvüh
    tr: Ey ancak affı istenen
    en: O You whose pardon alone is asked
  - arabic: يَا مَنْ لَا يَدُومُ إِلَّا مُلْكُهُ
    transliteration: Yâ men lâ yedûmü illâ mülküh
    tr: Ey ancak kendi mülkü sürüp giden
    en: O You whose dominion alone endures
  - arabic: يَا مَنْ لَا سُلْطَانَ إِلَّا سُلْطَانُهُ
    transliteration: Yâ men lâ sultâne illâ sultânüh
    tr: Ey saltanatından başka saltanat olmayan
    en: O You whose authority is the only authority
  - arabic: يَا مَنْ لَا بُرْهَانَ إِلَّا بُرْهَانُهُ
    transliteration: Yâ men lâ bürhâne illâ bürhânüh
    tr: Ey delilinden başka delil olmayan
    en: O You whose proof is the only proof
  - arabic: يَا مَنْ وَسِعَتْ كُلَّ شَيْءٍ رَحْمَتُهُ
    transliteration: Yâ men vesiat külle şey'in rahmetüh
    tr: Ey rahmeti her şeyi kaplayan
    en: O You whose mercy embraces all things
  - arabic: يَا مَنْ سَبَقَتْ رَحْمَتُهُ عَلَى غَضَبِهِ
    transliteration: Yâ men sebekat rahmetühû alâ ğadabih
    tr: Ey rahmeti gazabını geçen
    en: O You whose mercy precedes Your anger
  - arabic: يَا مَنْ أَحَاطَ بِكُلِّ شَيْءٍ عِلْمُهُ
    transliteration: Yâ men ehâta bikülli şey'in ilmüh
    tr: Ey ilmi her şeyi kuşatan
    en: O You whose knowledge encompasses all things
refrain: hallisna
