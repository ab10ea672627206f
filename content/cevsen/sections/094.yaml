invocations:
  - arabic: يَا خَيْرَ ذَاكِرٍ وَمَذْكُورٍ
    transliteration: Yâ hayra zâkirin ve mezkûr
    tr: Ey ananların ve anılanların en hayırlısı
    en: O Best to remember and to be remembered
  - arabic: يَا خَيْرَ شَاكِرٍ وَمَشْكُورٍ
    transliteration: Yâ hayra şâkirin ve meşkûr
    tr: Ey şükre karşılık verenlerin ve şükredilenlerin en hayırlısı
    en: O Best to appreciate and to be thanked
  - arabic: يَا خَيْرَ حَامِدٍ وَمَحْمُودٍ
    transliteration: Yâ hayra hâmidin ve mahmûd
    tr: Ey övenlerin ve övülenlerin en hayırlısı
    en: O Best to praise and to be praised
  - arabic: يَا خَيْرَ شَاهِدٍ وَمَشْهُودٍ
    transliteration: Yâ hayra şâhidin ve meşhûd
    tr: Ey şahit olanların ve şahitlik edilenlerin en hayırlısı
    en: O Best to witness and to be witnessed
  - arabic: يَا خَيْرَ دَاعٍ وَمَدْعُوٍّ
    transliteration: Yâ hayra dâin ve med'uvv
    tr: Ey çağıranların ve çağrılanların en hayırlısı
    en: O Best to call and to be called upon
  - arabic: يَا خَيْرَ مُجِيبٍ وَمُجَابٍ
    transliteration: Yâ hayra mücîbin ve mücâb
    tr: Ey cevap verenlerin ve çağrısına uyulanların en hayırlısı
    en: O Best to answer and to be answered
  - arabic: يَا خَيْرَ مُؤْنِسٍ وَأَنِيسٍ
    transliteration: Yâ hayra mü'nisin ve enîs
    tr: Ey yalnızlığı giderenlerin ve dostların en hayırlısı
    en: O Best Comforter and Close Friend
  - arabic: يَا خَيْرَ صَاحِبٍ وَجَلِيسٍ
    transliteration: Yâ hayra sâhibin ve celîs
    tr: Ey yoldaşların ve sohbet dostlarının en hayırlısı
    en: O Best Companion and Confidant
  - arabic: يَا خَيْرَ مَقْصُودٍ وَمَطْلُوبٍ
    transliteration: Yâ hayra maksûdin ve matlûb
    tr: Ey yönelinenlerin ve arananların en hayırlısı
    en: O Best to be turned to and to be sought
  - arabic: يَا خَيْرَ حَبِيبٍ وَمَحْبُوبٍ
    transliteration: Yâ hayra habîbin ve mahbûb
    tr: Ey sevenlerin ve sevilenlerin en hayırlısı
    en: O Best to love and to be loved
refrain: hallisna
