invocations:
  - arabic: يَا مَنْ يَعْلَمُ مُرَادَ الْمُرِيدِينَ
    transliteration: Yâ men ya'lemü mürâde'l-mürîdîn
    tr: Ey dileyenlerin muradını bilen
    en: O You who know the desire of seekers
  - arabic: يَا مَنْ يَمْلِكُ حَوَائِجَ السَّائِلِينَ
    transliteration: Yâ men yemlikü havâice's-sâilîn
    tr: Ey isteyenlerin ihtiyaçlarını elinde tutan
    en: O You who hold the needs of those who ask
  - arabic: يَا مَنْ يَسْمَعُ أَنِينَ الْوَالِهِينَ
    transliteration: Yâ men yesmeu enîne'l-vâlihîn
    tr: Ey yüreği yananların iniltisini işiten
    en: O You who hear the moans of the distraught
  - arabic: يَا مَنْ يَرَى بُكَاءَ الْخَائِفِينَ
    transliteration: Yâ men yerâ bükâe'l-hâifîn
    tr: Ey korkanların ağlayışını gören
    en: O You who see the weeping of the fearful
  - arabic: يَا مَنْ يَعْلَمُ ضَمِيرَ الصَّامِتِينَ
    transliteration: Yâ men ya'lemü damîra's-sâmitîn
    tr: Ey susanların içinden geçeni bilen
    en: O You who know the hearts of the silent
  - arabic: يَا مَنْ يَرَى نَدَمَ النَّادِمِينَ
    transliteration: Yâ men yerâ nedeme'n-nâdimîn
    tr: Ey pişman olanların pişmanlığını gören
    en: O You who see the regret of the remorseful
  - arabic: يَا مَنْ يَقْبَلُ عُذْرَ التَّائِبِينَ
    transliteration: Yâ men yakbelü uzra't-tâibîn
    tr: Ey tövbe edenlerin özrünü kabul eden
    en: O You who accept the apology of the repentant
  - arabic: يَا مَنْ لَا يُصْلِحُ عَمَلَ الْمُفْسِدِينَ
    transliteration: Yâ men lâ yuslihu amele'l-müfsidîn
    tr: Ey bozguncuların işini düze çıkarmayan
    en: O You who do not let the work of corrupters prosper
  - arabic: يَا مَنْ لَا يُضِيعُ أَجْرَ الْمُحْسِنِينَ
    transliteration: Yâ men lâ yudîu ecra'l-muhsinîn
    tr: Ey iyilik edenlerin mükâfatını zayi etmeyen
    en: O You who do not waste the reward of those who do good
  - arabic: يَا مَنْ لَا يَبْعُدُ عَنْ قُلُوبِ الْعَارِفِينَ
    transliteration: Yâ men lâ yeb'udü an kulûbi'l-ârifîn
    tr: Ey âriflerin kalplerinden uzak olmayan
    en: O You who are never far from the hearts that know You
refrain: neccina
