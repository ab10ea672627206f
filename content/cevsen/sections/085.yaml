invocations:
  - arabic: يَا مَعْرُوفَ مَنْ عَرَفَهُ
    transliteration: Yâ ma'rûfe men arafeh
    tr: Ey kendisini tanıyanın tanıdığı
    en: O You who are known by those who know You
  - arabic: يَا مَعْبُودَ مَنْ عَبَدَهُ
    transliteration: Yâ ma'bûde men abedeh
    tr: Ey kendisine kulluk edenin mâbudu
    en: O You who are worshipped by those who worship You
  - arabic: يَا مَشْكُورَ مَنْ شَكَرَهُ
    transliteration: Yâ meşkûra men şekerah
    tr: Ey kendisine şükredenin şükrettiği
    en: O You who are thanked by those who thank You
  - arabic: يَا مَذْكُورَ مَنْ ذَكَرَهُ
    transliteration: Yâ mezkûra men zekerah
    tr: Ey kendisini ananın andığı
    en: O You who are remembered by those who remember You
  - arabic: يَا مَحْمُودَ مَنْ حَمِدَهُ
    transliteration: Yâ mahmûde men hamideh
    tr: Ey kendisine hamdedenin övdüğü
    en: O You who are praised by those who praise You
  - arabic: يَا مَوْجُودَ مَنْ طَلَبَهُ
    transliteration: Yâ mevcûde men talebeh
    tr: Ey kendisini arayanın bulduğu
    en: O You who are found by those who seek You
  - arabic: يَا مَوْصُوفَ مَنْ وَحَّدَهُ
    transliteration: Yâ mevsûfe men vahhadeh
    tr: Ey kendisini bir bilenin vasfettiği
    en: O You who are described by those who affirm Your oneness
  - arabic: يَا مَحْبُوبَ مَنْ أَحَبَّهُ
    transliteration: Yâ mahbûbe men ehabbeh
    tr: Ey kendisini sevenin sevgilisi
    en: O Beloved of those who love You
  - arabic: يَا مَرْغُوبَ مَنْ أَرَادَهُ
    transliteration: Yâ merğûbe men erâdeh
    tr: Ey kendisini dileyenin arzusu
    en: O Desire of those who want You
  - arabic: يَا مَقْصُودَ مَنْ أَنَابَ إِلَيْهِ
    transliteration: Yâ maksûde men enâbe ileyh
    tr: Ey kendisine yönelenin gayesi
    en: O Goal of those who turn to You
refrain: neccina
