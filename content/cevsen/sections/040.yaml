invocations:
  - arabic: يَا مَنْ هُوَ خَلَقَ فَسَوَّى
    transliteration: Yâ men hüve halaka fesevvâ
    tr: Ey yaratıp düzene koyan
    en: O You who created and proportioned
  - arabic: يَا مَنْ هُوَ قَدَّرَ فَهَدَى
    transliteration: Yâ men hüve kaddera fehedâ
    tr: Ey takdir edip yol gösteren
    en: O You who ordained and guided
  - arabic: يَا مَنْ هُوَ يَكْشِفُ الْبَلْوَى
    transliteration: Yâ men hüve yekşifü'l-belvâ
    tr: Ey belâyı kaldıran
    en: O You who lift affliction
  - arabic: يَا مَنْ هُوَ يَسْمَعُ النَّجْوَى
    transliteration: Yâ men hüve yesmeu'n-necvâ
    tr: Ey gizli yakarışı işiten
    en: O You who hear the whispered plea
  - arabic: يَا مَنْ هُوَ يُنْقِذُ الْغَرْقَى
    transliteration: Yâ men hüve yünkızü'l-ğarkâ
    tr: Ey boğulanları kurtaran
    en: O You who rescue the drowning
  - arabic: يَا مَنْ هُوَ يُنْجِي الْهَلْكَى
    transliteration: Yâ men hüve yünci'l-helkâ
    tr: Ey helâke düşenleri selâmete çıkaran
    en: O You who save the perishing
  - arabic: يَا مَنْ هُوَ يَشْفِي الْمَرْضَى
    transliteration: Yâ men hüve yeşfi'l-merdâ
    tr: Ey hastalara şifa veren
    en: O You who heal the sick
  - arabic: يَا مَنْ هُوَ أَمَاتَ وَأَحْيَا
    transliteration: Yâ men hüve emâte ve ahyâ
    tr: Ey öldüren ve dirilten
    en: O You who give death and life
  - arabic: يَا مَنْ هُوَ أَضْحَكَ وَأَبْكَى
    transliteration: Yâ men hüve adhake ve ebkâ
    tr: Ey güldüren ve ağlatan
    en: O You who bring laughter and tears
  - arabic: يَا مَنْ هُوَ أَضَلَّ وَأَهْدَى
    transliteration: Yâ men hüve adalle ve ehdâ
    tr: Ey sapkınlıkta bırakan ve hidayete erdiren
    en: O You who leave astray and who guide
refrain: ecirna
