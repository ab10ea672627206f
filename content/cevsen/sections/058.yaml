invocations:
  - arabic: يَا حَبِيبَ مَنْ لَا حَبِيبَ لَهُ
    transliteration: Yâ habîbe men lâ habîbe leh
    tr: Ey sevgilisi olmayanın sevgilisi
    en: O Beloved of those who have no beloved
  - arabic: يَا طَبِيبَ مَنْ لَا طَبِيبَ لَهُ
    transliteration: Yâ tabîbe men lâ tabîbe leh
    tr: Ey tabibi olmayanın tabibi
    en: O Physician of those who have no physician
  - arabic: يَا مُجِيبَ مَنْ لَا مُجِيبَ لَهُ
    transliteration: Yâ mücîbe men lâ mücîbe leh
    tr: Ey cevap vereni olmayana cevap veren
    en: O Answerer of those whom no one answers
  - arabic: يَا شَفِيقَ مَنْ لَا شَفِيقَ لَهُ
    transliteration: Yâ şefîka men lâ şefîka leh
    tr: Ey şefkat göstereni olmayana şefkat gösteren
    en: O You who care for those for whom no one cares
  - arabic: يَا رَفِيقَ مَنْ لَا رَفِيقَ لَهُ
    transliteration: Yâ rafîka men lâ rafîka leh
    tr: Ey yoldaşı olmayanın yoldaşı
    en: O Companion of those who have no companion
  - arabic: يَا شَفِيعَ مَنْ لَا شَفِيعَ لَهُ
    transliteration: Yâ şefîa men lâ şefîa leh
    tr: Ey şefaatçisi olmayanın şefaatçisi
    en: O Intercessor of those who have no intercessor
  - arabic: يَا مُغِيثَ مَنْ لَا مُغِيثَ لَهُ
    transliteration: Yâ muğîse men lâ muğîse leh
    tr: Ey imdadına yetişeni olmayana yetişen
    en: O Rescuer of those who have no rescuer
  - arabic: يَا دَلِيلَ مَنْ لَا دَلِيلَ لَهُ
    transliteration: Yâ delîle men lâ delîle leh
    tr: Ey rehberi olmayanın rehberi
    en: O Guide of those who have no guide
  - arabic: يَا قَائِدَ مَنْ لَا قَائِدَ لَهُ
    transliteration: Yâ kâide men lâ kâide leh
    tr: Ey önderi olmayanın önderi
    en: O Leader of those who have no leader
  - arabic: يَا رَاحِمَ مَنْ لَا رَاحِمَ لَهُ
    transliteration: Yâ râhime men lâ râhime leh
    tr: Ey merhamet edeni olmayana merhamet eden
    en: O You who have mercy on those whom no one pities
refrain: ecirna
