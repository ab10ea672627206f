invocations:
  - arabic: يَا مَنْ خَلَقَنِي وَسَوَّانِي
    transliteration: Yâ men halakanî ve sevvânî
    tr: Ey beni yaratan ve biçimlendiren
    en: O You who created me and shaped me
  - arabic: يَا مَنْ رَزَقَنِي وَرَبَّانِي
    transliteration: Yâ men razekanî ve rabbânî
    tr: Ey bana rızık veren ve beni yetiştiren
    en: O You who provided for me and raised me
  - arabic: يَا مَنْ أَطْعَمَنِي وَسَقَانِي
    transliteration: Yâ men at'amenî ve sekânî
    tr: Ey beni yediren ve içiren
    en: O You who fed me and gave me drink
  - arabic: يَا مَنْ قَرَّبَنِي وَأَدْنَانِي
    transliteration: Yâ men karrabenî ve ednânî
    tr: Ey beni kendine yaklaştıran ve yakın kılan
    en: O You who drew me near and brought me close
  - arabic: يَا مَنْ عَصَمَنِي وَكَفَانِي
    transliteration: Yâ men asamenî ve kefânî
    tr: Ey beni kötülükten sakındıran ve bana yeten
    en: O You who defended me and sufficed me
  - arabic: يَا مَنْ حَفِظَنِي وَكَلَانِي
    transliteration: Yâ men hafizanî ve kelânî
    tr: Ey beni koruyan ve gözeten
    en: O You who guarded me and watched over me
  - arabic: يَا مَنْ وَفَّقَنِي وَهَدَانِي
    transliteration: Yâ men veffekanî ve hedânî
    tr: Ey bana başarı ve hidayet veren
    en: O You who gave me success and guided me
  - arabic: يَا مَنْ أَعَزَّنِي وَأَغْنَانِي
    transliteration: Yâ men eazzenî ve ağnânî
    tr: Ey beni aziz kılan ve zengin eden
    en: O You who honoured me and enriched me
  - arabic: يَا مَنْ أَمَاتَنِي وَأَحْيَانِي
    transliteration: Yâ men emâtenî ve ahyânî
    tr: Ey beni öldüren ve dirilten
    en: O You who give me death and give me life
  - arabic: يَا مَنْ آنَسَنِي وَآوَانِي
    transliteration: Yâ men ânesenî ve âvânî
    tr: Ey bana dost olan ve beni barındıran
    en: O You who kept me company and sheltered me
refrain: neccina
