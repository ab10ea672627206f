invocations:
  - arabic: يَا خَيْرَ الْمَرْهُوبِينَ
    transliteration: Yâ hayra'l-merhûbîn
    tr: Ey kendisinden korkulanların en hayırlısı
    en: O Best of those who are held in awe
  - arabic: يَا خَيْرَ الْمَطْلُوبِينَ
    transliteration: Yâ hayra'l-matlûbîn
    tr: Ey arananların en hayırlısı
    en: O Best of those who are sought
  - arabic: يَا خَيْرَ الْمَرْغُوبِينَ
    transliteration: Yâ hayra'l-merğûbîn
    tr: Ey arzulananların en hayırlısı
    en: O Best of those who are longed for
  - arabic: يَا خَيْرَ الْمَسْؤُولِينَ
    transliteration: Yâ hayra'l-mes'ûlîn
    tr: Ey kendisinden istenenlerin en hayırlısı
    en: O Best of those who are asked
  - arabic: يَا خَيْرَ الْمَقْصُودِينَ
    transliteration: Yâ hayra'l-maksûdîn
    tr: Ey kendisine yönelinenlerin en hayırlısı
    en: O Best of those who are turned to
  - arabic: يَا خَيْرَ الْمَذْكُورِينَ
    transliteration: Yâ hayra'l-mezkûrîn
    tr: Ey anılanların en hayırlısı
    en: O Best of those who are remembered
  - arabic: يَا خَيْرَ الْمَشْكُورِينَ
    transliteration: Yâ hayra'l-meşkûrîn
    tr: Ey şükredilenlerin en hayırlısı
    en: O Best of those who are thanked
  - arabic: يَا خَيْرَ الْمَحْبُوبِينَ
    transliteration: Yâ hayra'l-mahbûbîn
    tr: Ey sevilenlerin en hayırlısı
    en: O Best of those who are loved
  - arabic: يَا خَيْرَ الْمُنْزِلِينَ
    transliteration: Yâ hayra'l-münzilîn
    tr: Ey ağırlayanların en hayırlısı
    en: O Best of hosts
  - arabic: يَا خَيْرَ الْمُسْتَأْنِسِينَ
    transliteration: Yâ hayra'l-müste'nisîn
    tr: Ey dostluk kuranların en hayırlısı
    en: O Best of those who keep company
refrain: ecirna
