invocations:
  - arabic: يَا مَنْ أَظْهَرَ الْجَمِيلَ
    transliteration: Yâ men azhera'l-cemîl
    tr: Ey güzeli ortaya çıkaran
    en: O You who bring to light what is beautiful
  - arabic: يَا مَنْ سَتَرَ عَلَى الْقَبِيحِ
    transliteration: Yâ men setera ale'l-kabîh
    tr: Ey çirkinin üstünü örten
    en: O You who cover what is ugly
  - arabic: يَا مَنْ لَا يُؤَاخِذُ بِالْجَرِيمَةِ
    transliteration: Yâ men lâ yüâhızü bi'l-cerîmeh
    tr: Ey suç yüzünden hemen cezalandırmayan
    en: O You who do not hasten to punish an offence
  - arabic: يَا مَنْ لَا يَهْتِكُ السِّتْرَ
    transliteration: Yâ men lâ yehtikü's-sitr
    tr: Ey ayıpların perdesini yırtmayan
    en: O You who do not tear away the veil over faults
  - arabic: يَا عَظِيمَ الْعَفْوِ
    transliteration: Yâ azîme'l-afv
    tr: Ey affı büyük olan
    en: O You whose pardon is great
  - arabic: يَا حَسَنَ التَّجَاوُزِ
    transliteration: Yâ hasene't-tecâvüz
    tr: Ey kusurlardan güzellikle geçen
    en: O You who overlook graciously
  - arabic: يَا وَاسِعَ الْمَغْفِرَةِ
    transliteration: Yâ vâsia'l-mağfirah
    tr: Ey bağışlaması geniş olan
    en: O You whose forgiveness is vast
  - arabic: يَا بَاسِطَ الْيَدَيْنِ بِالرَّحْمَةِ
    transliteration: Yâ bâsıta'l-yedeyni bi'r-rahmeh
    tr: Ey ellerini rahmetle açan
    en: O You whose hands are outspread in mercy
  - arabic: يَا صَاحِبَ كُلِّ نَجْوَى
    transliteration: Yâ sâhibe külli necvâ
    tr: Ey her gizli yakarışta hazır olan
    en: O You who are present at every whispered plea
  - arabic: يَا مُنْتَهَى كُلِّ شَكْوَى
    transliteration: Yâ müntehâ külli şekvâ
    tr: Ey her şikâyetin son mercii
    en: O You to whom every complaint comes at last
refrain: hallisna
