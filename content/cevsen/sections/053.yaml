invocations:
  - arabic: يَا رَبَّ الْجَنَّةِ وَالنَّارِ
    transliteration: Yâ rabbe'l-cenneti ve'n-nâr
    tr: Ey cennetin ve cehennemin Rabbi
    en: O Lord of the Garden and the Fire
  - arabic: يَا رَبَّ النَّبِيِّينَ وَالْأَخْيَارِ
    transliteration: Yâ rabbe'n-nebiyyîne ve'l-ahyâr
    tr: Ey peygamberlerin ve hayırlı kulların Rabbi
    en: O Lord of the prophets and the good
  - arabic: يَا رَبَّ الصِّدِّيقِينَ وَالْأَبْرَارِ
    transliteration: Yâ rabbe's-sıddîkîne ve'l-ebrâr
    tr: Ey sıddıkların ve iyilerin Rabbi
    en: O Lord of the truthful and the righteous
  - arabic: يَا رَبَّ الصِّغَارِ وَالْكِبَارِ
    transliteration: Yâ rabbe's-sığâri ve'l-kibâr
    tr: Ey küçüklerin ve büyüklerin Rabbi
    en: O Lord of the small and the great
  - arabic: يَا رَبَّ الْحُبُوبِ وَالْأَثْمَارِ
    transliteration: Yâ rabbe'l-hubûbi ve'l-esmâr
    tr: Ey tanelerin ve meyvelerin Rabbi
    en: O Lord of grains and fruits
  - arabic: يَا رَبَّ الْأَنْهَارِ وَالْأَشْجَارِ
    transliteration: Yâ rabbe'l-enhâri ve'l-eşcâr
    tr: Ey ırmakların ve ağaçların Rabbi
    en: O Lord of rivers and trees
  - arabic: يَا رَبَّ الصَّحَارَى وَالْقِفَارِ
    transliteration: Yâ rabbe's-sahârâ ve'l-kıfâr
    tr: Ey çöllerin ve ıssız yerlerin Rabbi
    en: O Lord of deserts and wastelands
  - arabic: يَا رَبَّ الْعَبِيدِ وَالْأَحْرَارِ
    transliteration: Yâ rabbe'l-abîdi ve'l-ahrâr
    tr: Ey kölelerin ve hürlerin Rabbi
    en: O Lord of the enslaved and the free
  - arabic: يَا رَبَّ الْإِعْلَانِ وَالْإِسْرَارِ
    transliteration: Yâ rabbe'l-i'lâni ve'l-isrâr
    tr: Ey açığa vurulanın ve gizlenenin Rabbi
    en: O Lord of what is declared and what is kept secret
  - arabic: يَا رَبَّ اللَّيْلِ وَالنَّهَارِ
    transliteration: Yâ rabbe'l-leyli ve'n-nehâr
    tr: Ey gecenin ve gündüzün Rabbi
    en: O Lord of night and day
refrain: ecirna
