invocations:
  - arabic: يَا نُورَ النُّورِ
    transliteration: Yâ nûra'n-nûr
    tr: Ey nurun nuru
    en: O Light of light
  - arabic: يَا مُنَوِّرَ النُّورِ
    transliteration: Yâ münevvira'n-nûr
    tr: Ey nuru nurlandıran
    en: O Illuminator of light
  - arabic: يَا مُصَوِّرَ النُّورِ
    transliteration: Yâ musavvira'n-nûr
    tr: Ey nura şekil veren
    en: O Fashioner of light
  - arabic: يَا خَالِقَ النُّورِ
    transliteration: Yâ hâlıka'n-nûr
    tr: Ey nuru yaratan
    en: O Creator of light
  - arabic: يَا مُقَدِّرَ النُّورِ
    transliteration: Yâ mukaddira'n-nûr
    tr: Ey nura ölçü koyan
    en: O Ordainer of light
  - arabic: يَا مُدَبِّرَ النُّورِ
    transliteration: Yâ müdebbira'n-nûr
    tr: Ey nuru idare eden
    en: O Director of light
  - arabic: يَا نُورًا قَبْلَ كُلِّ نُورٍ
    transliteration: Yâ nûran kable külli nûr
    tr: Ey her nurdan önce var olan Nur
    en: O Light before every light
  - arabic: يَا نُورًا بَعْدَ كُلِّ نُورٍ
    transliteration: Yâ nûran ba'de külli nûr
    tr: Ey her nurdan sonra var olan Nur
    en: O Light after every light
  - arabic: يَا نُورًا فَوْقَ كُلِّ نُورٍ
    transliteration: Yâ nûran fevka külli nûr
    tr: Ey her nurun üstünde olan Nur
    en: O Light above every light
  - arabic: يَا نُورًا لَيْسَ مِثْلَهُ نُورٌ
    transliteration: Yâ nûran leyse mislehû nûr
    tr: Ey hiçbir nurun kendisine benzemediği Nur
    en: O Light unlike any other light
refrain: ecirna
