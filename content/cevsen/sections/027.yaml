invocations:
  - arabic: يَا رَبَّ الْبَيْتِ الْحَرَامِ
    transliteration: Yâ rabbe'l-beyti'l-harâm
    tr: Ey Beytülharâm'ın Rabbi
    en: O Lord of the Sacred House
  - arabic: يَا رَبَّ الشَّهْرِ الْحَرَامِ
    transliteration: Yâ rabbe'ş-şehri'l-harâm
    tr: Ey haram ayın Rabbi
    en: O Lord of the sacred month
  - arabic: يَا رَبَّ الْمَسْجِدِ الْحَرَامِ
    transliteration: Yâ rabbe'l-mescidi'l-harâm
    tr: Ey Mescid-i Harâm'ın Rabbi
    en: O Lord of the Sacred Mosque
  - arabic: يَا رَبَّ الْبَلَدِ الْحَرَامِ
    transliteration: Yâ rabbe'l-beledi'l-harâm
    tr: Ey kutsal belde Mekke'nin Rabbi
    en: O Lord of the sacred city
  - arabic: يَا رَبَّ الرُّكْنِ وَالْمَقَامِ
    transliteration: Yâ rabbe'r-rükni ve'l-makâm
    tr: Ey Rükn'ün ve Makâm-ı İbrâhim'in Rabbi
    en: O Lord of the Kaaba's Corner and the Station of Abraham
  - arabic: يَا رَبَّ الْمَشْعَرِ الْحَرَامِ
    transliteration: Yâ rabbe'l-meş'ari'l-harâm
    tr: Ey Meş'ar-i Harâm'ın Rabbi
    en: O Lord of the Sacred Landmark
  - arabic: يَا رَبَّ الْحِلِّ وَالْحَرَامِ
    transliteration: Yâ rabbe'l-hilli ve'l-harâm
    tr: Ey helâlin ve haramın Rabbi
    en: O Lord of the permitted and the forbidden
  - arabic: يَا رَبَّ النُّورِ وَالظَّلَامِ
    transliteration: Yâ rabbe'n-nûri ve'z-zalâm
    tr: Ey aydınlığın ve karanlığın Rabbi
    en: O Lord of light and darkness
  - arabic: يَا رَبَّ التَّحِيَّةِ وَالسَّلَامِ
    transliteration: Yâ rabbe't-tahiyyeti ve's-selâm
    tr: Ey selâmın ve esenliğin Rabbi
    en: O Lord of greeting and peace
  - arabic: يَا رَبَّ الْجَلَالِ وَالْإِكْرَامِ
    transliteration: Yâ rabbe'l-celâli ve'l-ikrâm
    tr: Ey celâl ve ikramın Rabbi
    en: O Lord of majesty and honour
refrain: hallisna
