invocations:
  - arabic: يَا مَنْ لَمْ يَتَّخِذْ صَاحِبَةً وَلَا وَلَدًا
    transliteration: Yâ men lem yettehız sâhibeten ve lâ veledâ
    tr: Ey eş de çocuk da edinmemiş olan
    en: O You who have taken neither spouse nor child
  - arabic: يَا مَنْ لَا يُشْرِكُ فِي حُكْمِهِ أَحَدًا
    transliteration: Yâ men lâ yüşrikü fî hükmihî ehadâ
    tr: Ey hükmüne kimseyi ortak etmeyen
    en: O You who share Your rule with no one
  - arabic: يَا مَنْ جَعَلَ لِكُلِّ شَيْءٍ قَدْرًا
    transliteration: Yâ men ceale likülli şey'in kadrâ
    tr: Ey her şeye bir ölçü koyan
    en: O You who set a measure for all things
  - arabic: يَا مَنْ لَمْ يَزَلْ رَحِيمًا
    transliteration: Yâ men lem yezel rahîmâ
    tr: Ey daima merhametli olan
    en: O You who have never ceased to be merciful
  - arabic: يَا جَاعِلَ الْمَلَائِكَةِ رُسُلًا
    transliteration: Yâ câile'l-melâiketi rusülâ
    tr: Ey melekleri elçi yapan
    en: O You who make the angels messengers
  - arabic: يَا مَنْ جَعَلَ فِي السَّمَاءِ بُرُوجًا
    transliteration: Yâ men ceale fi's-semâi bürûcâ
    tr: Ey gökte burçlar var eden
    en: O You who placed constellations in the sky
  - arabic: يَا مَنْ جَعَلَ الْأَرْضَ قَرَارًا
    transliteration: Yâ men ceale'l-arda karârâ
    tr: Ey yeri yerleşmeye elverişli kılan
    en: O You who made the earth a settled home
  - arabic: يَا مَنْ جَعَلَ مِنَ الْمَاءِ بَشَرًا
    transliteration: Yâ men ceale mine'l-mâi beşerâ
    tr: Ey sudan insan yaratan
    en: O You who made human beings from water
  - arabic: يَا مَنْ أَحْصَى كُلَّ شَيْءٍ عَدَدًا
    transliteration: Yâ men ahsâ külle şey'in adedâ
    tr: Ey her şeyi tek tek sayan
    en: O You who have counted all things one by one
  - arabic: يَا مَنْ أَحَاطَ بِكُلِّ شَيْءٍ عِلْمًا
    transliteration: Yâ men ehâta bikülli şey'in ilmâ
    tr: Ey her şeyi ilmiyle kuşatan
    en: O You who encompass all things in knowledge
refrain: neccina
