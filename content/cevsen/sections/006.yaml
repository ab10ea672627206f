invocations:
  - arabic: يَا مَنْ تَوَاضَعَ كُلُّ شَيْءٍ لِعَظَمَتِهِ
    transliteration: Yâ men tevâdaa küllü şey'in liazametih
    tr: Ey büyüklüğü karşısında her şeyin eğildiği
    en: O You before whose greatness all things are humble
  - arabic: يَا مَنِ اسْتَسْلَمَ كُلُّ شَيْءٍ لِقُدْرَتِهِ
    transliteration: Yâ meni'stesleme küllü şey'in likudratih
    tr: Ey kudretine her şeyin teslim olduğu
    en: O You to whose power all things surrender
  - arabic: يَا مَنْ ذَلَّ كُلُّ شَيْءٍ لِعِزَّتِهِ
    transliteration: Yâ men zelle küllü şey'in liizzetih
    tr: Ey izzeti karşısında her şeyin küçüldüğü
    en: O You before whose might all things are lowly
  - arabic: يَا مَنْ خَضَعَ كُلُّ شَيْءٍ لِهَيْبَتِهِ
    transliteration: Yâ men hadaa küllü şey'in liheybetih
    tr: Ey heybetine her şeyin boyun eğdiği
    en: O You before whose majesty all things bow
  - arabic: يَا مَنِ انْقَادَ كُلُّ شَيْءٍ لِمُلْكَتِهِ
    transliteration: Yâ meni'nkâde küllü şey'in limülketih
    tr: Ey hükümranlığına her şeyin uyduğu
    en: O You to whose rule all things yield
  - arabic: يَا مَنْ دَانَ كُلُّ شَيْءٍ مِنْ مَخَافَتِهِ
    transliteration: Yâ men dâne küllü şey'in min mehâfetih
    tr: Ey korkusuyla her şeyin itaat ettiği
    en: O You in fear of whom all things obey
  - arabic: يَا مَنِ انْشَقَّتِ الْجِبَالُ مِنْ خَشْيَتِهِ
    transliteration: Yâ meni'nşakkati'l-cibâlü min haşyetih
    tr: Ey haşyetinden dağların yarıldığı
    en: O You in awe of whom the mountains split
  - arabic: يَا مَنْ قَامَتِ السَّمَاوَاتُ بِأَمْرِهِ
    transliteration: Yâ men kâmeti's-semâvâtü biemrih
    tr: Ey emriyle göklerin ayakta durduğu
    en: O You by whose command the heavens stand
  - arabic: يَا مَنِ اسْتَقَرَّتِ الْأَرْضُ بِإِذْنِهِ
    transliteration: Yâ meni'stekarrati'l-ardu biiznih
    tr: Ey izniyle yerin karar bulduğu
    en: O You by whose leave the earth is settled
  - arabic: يَا مَنْ لَا يَعْتَدِي عَلَى أَهْلِ مَمْلَكَتِهِ
    transliteration: Yâ men lâ ya'tedî alâ ehli memleketih
    tr: Ey mülkünde yaşayanlara haksızlık etmeyen
    en: O You who never wrong the people of Your kingdom
refrain: hallisna
