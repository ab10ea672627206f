invocations:
  - arabic: يَا حَبِيبَ الْبَكَّائِينَ
    transliteration: Yâ habîbe'l-bekkâîn
    tr: Ey çok gözyaşı dökenlerin sevgilisi
    en: O Beloved of those who often weep
  - arabic: يَا سَنَدَ الْمُتَوَكِّلِينَ
    transliteration: Yâ senede'l-mütevekkilîn
    tr: Ey tevekkül edenlerin dayanağı
    en: O Mainstay of those who trust
  - arabic: يَا هَادِيَ الْمُضِلِّينَ
    transliteration: Yâ hâdiye'l-mudıllîn
    tr: Ey yoldan çıkanlara yol gösteren
    en: O Guide of those who have lost the way
  - arabic: يَا وَلِيَّ الْمُؤْمِنِينَ
    transliteration: Yâ veliyye'l-mü'minîn
    tr: Ey müminlerin dostu ve koruyucusu
    en: O Protecting Friend of believers
  - arabic: يَا أَنِيسَ الذَّاكِرِينَ
    transliteration: Yâ enîse'z-zâkirîn
    tr: Ey zikredenlerin can yoldaşı
    en: O Close Friend of those who remember You
  - arabic: يَا أَقْدَرَ الْقَادِرِينَ
    transliteration: Yâ akdera'l-kâdirîn
    tr: Ey güçlülerin en güçlüsü
    en: O Most Powerful of the powerful
  - arabic: يَا أَبْصَرَ النَّاظِرِينَ
    transliteration: Yâ ebsara'n-nâzırîn
    tr: Ey bakanların en iyi göreni
    en: O Keenest of those who see
  - arabic: يَا أَعْلَمَ الْعَالِمِينَ
    transliteration: Yâ a'leme'l-âlimîn
    tr: Ey bilenlerin en iyi bileni
    en: O Most Knowing of those who know
  - arabic: يَا مَفْزَعَ الْمَلْهُوفِينَ
    transliteration: Yâ mefzea'l-melhûfîn
    tr: Ey darda kalanların sığınağı
    en: O Refuge of the anguished
  - arabic: يَا أَنْصَرَ النَّاصِرِينَ
    transliteration: Yâ ensara'n-nâsırîn
    tr: Ey yardım edenlerin en çok yardım edeni
    en: O Greatest of helpers
refrain: neccina
