invocations:
  - arabic: يَا عَلَّامَ الْغُيُوبِ
    transliteration: Yâ allâme'l-ğuyûb
    tr: Ey gaybları hakkıyla bilen
    en: O Knower of all that is unseen
  - arabic: يَا غَفَّارَ الذُّنُوبِ
    transliteration: Yâ ğaffâra'z-zünûb
    tr: Ey günahları çokça bağışlayan
    en: O Constant Forgiver of sins
  - arabic: يَا سَتَّارَ الْعُيُوبِ
    transliteration: Yâ settâra'l-uyûb
    tr: Ey ayıpları örten
    en: O Concealer of faults
  - arabic: يَا كَشَّافَ الْكُرُوبِ
    transliteration: Yâ keşşâfe'l-kürûb
    tr: Ey sıkıntıları gideren
    en: O Remover of troubles
  - arabic: يَا مُقَلِّبَ الْقُلُوبِ
    transliteration: Yâ mukallibe'l-kulûb
    tr: Ey kalpleri hâlden hâle çeviren
    en: O Turner of hearts
  - arabic: يَا مُزَيِّنَ الْقُلُوبِ
    transliteration: Yâ müzeyyine'l-kulûb
    tr: Ey kalpleri süsleyen
    en: O Adorner of hearts
  - arabic: يَا مُنَوِّرَ الْقُلُوبِ
    transliteration: Yâ münevvira'l-kulûb
    tr: Ey kalpleri aydınlatan
    en: O Illuminator of hearts
  - arabic: يَا طَبِيبَ الْقُلُوبِ
    transliteration: Yâ tabîbe'l-kulûb
    tr: Ey kalplerin tabibi
    en: O Physician of hearts
  - arabic: يَا حَبِيبَ الْقُلُوبِ
    transliteration: Yâ habîbe'l-kulûb
    tr: Ey kalplerin sevgilisi
    en: O Beloved of hearts
  - arabic: يَا أَنِيسَ الْقُلُوبِ
    transliteration: Yâ enîse'l-kulûb
    tr: Ey kalplerin yakın dostu
    en: O Close Friend of hearts
refrain: hallisna
