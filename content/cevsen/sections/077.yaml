invocations:
  - arabic: يَا ذَا الْعَرْشِ الْمَجِيدِ
    transliteration: Yâ ze'l-arşi'l-mecîd
    tr: Ey şanlı arşın sahibi
    en: O Lord of the glorious Throne
  - arabic: يَا ذَا الْقَوْلِ السَّدِيدِ
    transliteration: Yâ ze'l-kavli's-sedîd
    tr: Ey dosdoğru sözün sahibi
    en: O Lord of the sound word
  - arabic: يَا ذَا الْفَضْلِ الرَّشِيدِ
    transliteration: Yâ ze'l-fadli'r-raşîd
    tr: Ey doğruya ileten lütfun sahibi
    en: O Lord of grace that guides aright
  - arabic: يَا ذَا الْبَطْشِ الشَّدِيدِ
    transliteration: Yâ ze'l-batşi'ş-şedîd
    tr: Ey yakalaması çetin olan
    en: O Lord of the mighty grasp
  - arabic: يَا ذَا الْوَعْدِ وَالْوَعِيدِ
    transliteration: Yâ ze'l-va'di ve'l-vaîd
    tr: Ey vaat ve uyarı sahibi
    en: O Lord of the promise and the warning
  - arabic: يَا قَرِيبًا غَيْرَ بَعِيدٍ
    transliteration: Yâ karîben ğayra baîd
    tr: Ey hiç uzak olmayan yakın
    en: O Near One who is never far
  - arabic: يَا مَنْ هُوَ الْوَلِيُّ الْحَمِيدُ
    transliteration: Yâ men hüve'l-veliyyü'l-hamîd
    tr: Ey övgüye lâyık dost olan
    en: O You who are the Protecting Friend, the Praiseworthy
  - arabic: يَا مَنْ هُوَ عَلَى كُلِّ شَيْءٍ شَهِيدٌ
    transliteration: Yâ men hüve alâ külli şey'in şehîd
    tr: Ey her şeye şahit olan
    en: O You who are witness over all things
  - arabic: يَا مَنْ هُوَ لَيْسَ بِظَلَّامٍ لِلْعَبِيدِ
    transliteration: Yâ men hüve leyse bizallâmin li'l-abîd
    tr: Ey kullarına asla zulmetmeyen
    en: O You who are never unjust to Your servants
  - arabic: يَا مَنْ هُوَ أَقْرَبُ إِلَيْهِ مِنْ حَبْلِ الْوَرِيدِ
    transliteration: Yâ men hüve akrabü ileyhi min habli'l-verîd
    tr: Ey insana şah damarından daha yakın olan
    en: O You who are nearer to a person than the jugular vein
refrain: neccina
