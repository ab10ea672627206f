invocations:
  - arabic: يَا مَنْ لَا مَفَرَّ إِلَّا إِلَيْهِ
    transliteration: Yâ men lâ meferra illâ ileyh
    tr: Ey kendisinden başka kaçılacak yer olmayan
    en: O You to whom alone one can flee
  - arabic: يَا مَنْ لَا مَفْزَعَ إِلَّا إِلَيْهِ
    transliteration: Yâ men lâ mefzea illâ ileyh
    tr: Ey korkuda kendisinden başka koşulacak yer olmayan
    en: O You to whom alone one can run in fear
  - arabic: يَا مَنْ لَا مَلْجَأَ إِلَّا إِلَيْهِ
    transliteration: Yâ men lâ melcee illâ ileyh
    tr: Ey kendisinden başka sığınak olmayan
    en: O You with whom alone is refuge
  - arabic: يَا مَنْ لَا يُتَوَكَّلُ إِلَّا عَلَيْهِ
    transliteration: Yâ men lâ yütevekkelü illâ aleyh
    tr: Ey ancak kendisine tevekkül edilen
    en: O You on whom alone one relies
  - arabic: يَا مَنْ لَا مَقْصَدَ إِلَّا إِلَيْهِ
    transliteration: Yâ men lâ maksade illâ ileyh
    tr: Ey kendisinden başka varılacak gaye olmayan
    en: O You who alone are the goal
  - arabic: يَا مَنْ لَا مَنْجَأَ إِلَّا إِلَيْهِ
    transliteration: Yâ men lâ mencee illâ ileyh
    tr: Ey kendisinden başka kurtuluş yeri olmayan
    en: O You with whom alone is deliverance
  - arabic: يَا مَنْ لَا يُرْغَبُ إِلَّا إِلَيْهِ
    transliteration: Yâ men lâ yürğabü illâ ileyh
    tr: Ey ancak kendisine rağbet edilen
    en: O You to whom alone longing is directed
  - arabic: يَا مَنْ لَا يُعْبَدُ إِلَّا إِيَّاهُ
    transliteration: Yâ men lâ yu'bedü illâ iyyâh
    tr: Ey ancak kendisine ibadet edilen
    en: O You who alone are worshipped
  - arabic: يَا مَنْ لَا يُسْتَعَانُ إِلَّا مِنْهُ
    transliteration: Yâ men lâ yüsteânü illâ minh
    tr: Ey ancak kendisinden yardım istenen
    en: O You from whom alone help is sought
  - arabic: يَا مَنْ لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِهِ
    transliteration: Yâ men lâ havle ve lâ kuvvete illâ bih
    tr: Ey güç ve kuvvet ancak kendisiyle olan
    en: O You without whom there is no power or strength
refrain: ecirna
