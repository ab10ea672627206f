invocations:
  - arabic: يَا كَافِيَ مَنِ اسْتَكْفَاهُ
    transliteration: Yâ kâfiye meni'stekfâh
    tr: Ey kendisiyle yetinmek isteyene yeten
    en: O You who suffice those who ask You to suffice them
  - arabic: يَا هَادِيَ مَنِ اسْتَهْدَاهُ
    transliteration: Yâ hâdiye meni'stehdâh
    tr: Ey hidayet dileyene hidayet veren
    en: O Guide of those who ask You for guidance
  - arabic: يَا كَالِيَ مَنِ اسْتَكْلَاهُ
    transliteration: Yâ kâliye meni'steklâh
    tr: Ey gözetilmeyi dileyeni gözeten
    en: O Keeper of those who ask You for safekeeping
  - arabic: يَا دَاعِيَ مَنِ اسْتَدْعَاهُ
    transliteration: Yâ dâiye meni'sted'âh
    tr: Ey davetini dileyeni davet eden
    en: O You who invite those who ask to be invited
  - arabic: يَا شَافِيَ مَنِ اسْتَشْفَاهُ
    transliteration: Yâ şâfiye meni'steşfâh
    tr: Ey şifa dileyene şifa veren
    en: O Healer of those who ask You for healing
  - arabic: يَا قَاضِيَ مَنِ اسْتَقْضَاهُ
    transliteration: Yâ kâdıye meni'stakdâh
    tr: Ey hükmünü dileyene hüküm veren
    en: O Judge for those who ask You for judgement
  - arabic: يَا مُغْنِيَ مَنِ اسْتَغْنَاهُ
    transliteration: Yâ muğniye meni'stağnâh
    tr: Ey zenginlik dileyeni zengin eden
    en: O Enricher of those who ask You for sufficiency
  - arabic: يَا مُوفِيَ مَنِ اسْتَوْفَاهُ
    transliteration: Yâ mûfiye meni'stevfâh
    tr: Ey tamamını dileyene eksiksiz veren
    en: O You who give in full to those who ask it of You
  - arabic: يَا مُقَوِّيَ مَنِ اسْتَقْوَاهُ
    transliteration: Yâ mukavviye meni'stakvâh
    tr: Ey kuvvet dileyene kuvvet veren
    en: O Strengthener of those who ask You for strength
  - arabic: يَا وَلِيَّ مَنِ اسْتَوْلَاهُ
    transliteration: Yâ veliyye meni'stevlâh
    tr: Ey dostluğunu dileyene dost olan
    en: O Protecting Friend of those who ask for Your friendship
refrain: ecirna
