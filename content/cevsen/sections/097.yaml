invocations:
  - arabic: يَا مَنْ لَا يُشْغِلُهُ سَمْعٌ عَنْ سَمْعٍ
    transliteration: Yâ men lâ yüşğilühû sem'un an sem'
    tr: Ey bir sesi işitmesi diğerini işitmesine engel olmayan
    en: O You whom hearing one does not distract from hearing another
  - arabic: يَا مَنْ لَا يَمْنَعُهُ فِعْلٌ عَنْ فِعْلٍ
    transliteration: Yâ men lâ yemneuhû fi'lün an fi'l
    tr: Ey bir işi diğer işine engel olmayan
    en: O You whom one act does not keep from another
  - arabic: يَا مَنْ لَا يُلْهِيهِ قَوْلٌ عَنْ قَوْلٍ
    transliteration: Yâ men lâ yülhîhi kavlün an kavl
    tr: Ey bir sözün kendisini diğerinden alıkoymadığı
    en: O You whom one word does not divert from another
  - arabic: يَا مَنْ لَا يُغَلِّطُهُ سُؤَالٌ عَنْ سُؤَالٍ
    transliteration: Yâ men lâ yuğallituhû süâlün an süâl
    tr: Ey bir isteği diğeriyle karıştırmayan
    en: O You who never confuse one request with another
  - arabic: يَا مَنْ لَا يُبْرِمُهُ إِلْحَاحُ الْمُلِحِّينَ
    transliteration: Yâ men lâ yübrimühû ilhâhu'l-mülihhîn
    tr: Ey ısrarla isteyenlerin ısrarından usanmayan
    en: O You who are not wearied by the pleading of the persistent
  - arabic: يَا مَنْ شَرَحَ بِالْإِسْلَامِ صُدُورَ الْمُؤْمِنِينَ
    transliteration: Yâ men şeraha bi'l-islâmi sudûra'l-mü'minîn
    tr: Ey müminlerin gönlünü İslâm ile açan
    en: O You who opened the hearts of believers with Islam
  - arabic: يَا مَنْ أَطَابَ بِذِكْرِهِ قُلُوبَ الْمُخْبِتِينَ
    transliteration: Yâ men atâbe bizikrihî kulûbe'l-muhbitîn
    tr: Ey gönülden boyun eğenlerin kalplerini zikriyle hoş eden
    en: O You who gladden the hearts of the humble with Your remembrance
  - arabic: يَا مَنْ لَا يَغِيبُ عَنْ قُلُوبِ الْمُشْتَاقِينَ
    transliteration: Yâ men lâ yeğîbü an kulûbi'l-müştâkîn
    tr: Ey kendisini özleyenlerin kalplerinden hiç ayrılmayan
    en: O You who are never absent from the hearts that yearn
  - arabic: يَا مَنْ هُوَ غَايَةُ مُرَادِ الْمُرِيدِينَ
    transliteration: Yâ men hüve ğâyetü mürâdi'l-mürîdîn
    tr: Ey dileyenlerin en son muradı olan
    en: O You who are the utmost desire of seekers
  - arabic: يَا مَنْ لَا يَخْفَى عَلَيْهِ شَيْءٌ فِي الْعَالَمِينَ
    transliteration: Yâ men lâ yahfâ aleyhi şey'ün fi'l-âlemîn
    tr: Ey âlemlerde hiçbir şey kendisine gizli kalmayan
    en: O You from whom nothing in the worlds is hidden
refrain: hallisna
