invocations:
  - arabic: يَا مَنْ يُحِقُّ الْحَقَّ بِكَلِمَاتِهِ
    transliteration: Yâ men yuhıkku'l-hakka bikelimâtih
    tr: Ey sözleriyle hakkı gerçekleştiren
    en: O You who establish the truth by Your words
  - arabic: يَا مَنْ لَا مُعَقِّبَ لِحُكْمِهِ
    transliteration: Yâ men lâ muakkıbe lihükmih
    tr: Ey hükmünü bozacak kimse olmayan
    en: O You whose judgement none can overturn
  - arabic: يَا مَنْ لَا رَادَّ لِقَضَائِهِ
    transliteration: Yâ men lâ râdde likadâih
    tr: Ey kararını geri çevirecek kimse olmayan
    en: O You whose decree none can turn back
  - arabic: يَا مَنْ يَحُولُ بَيْنَ الْمَرْءِ وَقَلْبِهِ
    transliteration: Yâ men yehûlü beyne'l-mer'i ve kalbih
    tr: Ey kişi ile kalbi arasına giren
    en: O You who come between a person and their heart
  - arabic: يَا مَنْ يَقْبَلُ التَّوْبَةَ عَنْ عِبَادِهِ
    transliteration: Yâ men yakbelü't-tevbete an ibâdih
    tr: Ey kullarının tövbesini kabul eden
    en: O You who accept repentance from Your servants
  - arabic: يَا مَنْ لَا تَنْفَعُ الشَّفَاعَةُ إِلَّا بِإِذْنِهِ
    transliteration: Yâ men lâ tenfeu'ş-şefâatü illâ biiznih
    tr: Ey izni olmadan şefaatin fayda vermediği
    en: O You without whose leave no intercession avails
  - arabic: يَا مَنِ السَّمَاوَاتُ مَطْوِيَّاتٌ بِيَمِينِهِ
    transliteration: Yâ meni's-semâvâtü matviyyâtün biyemînih
    tr: Ey göklerin kudret eliyle dürüldüğü
    en: O You in whose right hand the heavens are rolled up
  - arabic: يَا مَنْ هُوَ أَعْلَمُ بِمَنْ ضَلَّ عَنْ سَبِيلِهِ
    transliteration: Yâ men hüve a'lemü bimen dalle an sebîlih
    tr: Ey yolundan sapanı en iyi bilen
    en: O You who know best who has strayed from Your path
  - arabic: يَا مَنْ يُسَبِّحُ الرَّعْدُ بِحَمْدِهِ وَالْمَلَائِكَةُ مِنْ خِيفَتِهِ
    transliteration: Yâ men yüsebbihu'r-ra'dü bihamdihî ve'l-melâiketü min hîfetih
    tr: Ey gök gürültüsünün hamd ile, meleklerin de korkusuyla tesbih ettiği
    en: O You whom the thunder glorifies with praise, and the angels in awe
  - arabic: يَا مَنْ يُرْسِلُ الرِّيَاحَ بُشْرًا بَيْنَ يَدَيْ رَحْمَتِهِ
    transliteration: Yâ men yürsilü'r-riyâha büşran beyne yedey rahmetih
    tr: Ey rüzgârları rahmetinin önünde müjdeci gönderen
    en: O You who send the winds as good news ahead of Your mercy
refrain: neccina
