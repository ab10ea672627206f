invocations:
  - arabic: يَا بَدِيعَ السَّمَاوَاتِ
    transliteration: Yâ bedîa's-semâvât
    tr: Ey gökleri örneksiz yaratan
    en: O Originator of the heavens
  - arabic: يَا جَاعِلَ الظُّلُمَاتِ
    transliteration: Yâ câile'z-zulümât
    tr: Ey karanlıkları var eden
    en: O Maker of the darkness
  - arabic: يَا عَالِمَ الْخَفِيَّاتِ
    transliteration: Yâ âlime'l-hafiyyât
    tr: Ey gizlilikleri bilen
    en: O Knower of hidden things
  - arabic: يَا رَاحِمَ الْعَبَرَاتِ
    transliteration: Yâ râhime'l-aberât
    tr: Ey gözyaşlarına merhamet eden
    en: O You who have mercy on tears
  - arabic: يَا سَاتِرَ الْعَوْرَاتِ
    transliteration: Yâ sâtira'l-avrât
    tr: Ey utanılacak hâlleri örten
    en: O Concealer of what brings shame
  - arabic: يَا كَاشِفَ الْبَلِيَّاتِ
    transliteration: Yâ kâşife'l-beliyyât
    tr: Ey belâları kaldıran
    en: O Remover of calamities
  - arabic: يَا مُحْيِيَ الْأَمْوَاتِ
    transliteration: Yâ muhyiye'l-emvât
    tr: Ey ölüleri dirilten
    en: O Reviver of the dead
  - arabic: يَا ضَاعِفَ الْحَسَنَاتِ
    transliteration: Yâ dâife'l-hasenât
    tr: Ey iyilikleri kat kat artıran
    en: O Multiplier of good deeds
  - arabic: يَا مُنْزِلَ الْبَرَكَاتِ
    transliteration: Yâ münzile'l-berakât
    tr: Ey bereketleri indiren
    en: O You who send down blessings
  - arabic: يَا شَدِيدَ النَّقَمَاتِ
    transliteration: Yâ şedîde'n-nekamât
    tr: Ey cezaları çetin olan
    en: O You who are severe in retribution
refrain: hallisna
