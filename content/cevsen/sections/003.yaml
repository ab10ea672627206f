invocations:
  - arabic: يَا خَيْرَ الْغَافِرِينَ
    transliteration: Yâ hayra'l-ğâfirîn
    tr: Ey bağışlayanların en hayırlısı
    en: O Best of those who forgive
  - arabic: يَا خَيْرَ النَّاصِرِينَ
    transliteration: Yâ hayra'n-nâsırîn
    tr: Ey yardım edenlerin en hayırlısı
    en: O Best of those who help
  - arabic: يَا خَيْرَ الْحَاكِمِينَ
    transliteration: Yâ hayra'l-hâkimîn
    tr: Ey hükmedenlerin en hayırlısı
    en: O Best of those who judge
  - arabic: يَا خَيْرَ الْفَاتِحِينَ
    transliteration: Yâ hayra'l-fâtihîn
    tr: Ey kapıları açanların en hayırlısı
    en: O Best of those who open the way
  - arabic: يَا خَيْرَ الذَّاكِرِينَ
    transliteration: Yâ hayra'z-zâkirîn
    tr: Ey ananların en hayırlısı
    en: O Best of those who remember
  - arabic: يَا خَيْرَ الْوَارِثِينَ
    transliteration: Yâ hayra'l-vârisîn
    tr: Ey vârislerin en hayırlısı
    en: O Best of those who inherit
  - arabic: يَا خَيْرَ الْحَامِدِينَ
    transliteration: Yâ hayra'l-hâmidîn
    tr: Ey övenlerin en hayırlısı
    en: O Best of those who praise
  - arabic: يَا خَيْرَ الرَّازِقِينَ
    transliteration: Yâ hayra'r-râzıkîn
    tr: Ey rızık verenlerin en hayırlısı
    en: O Best of those who provide
  - arabic: يَا خَيْرَ الْفَاصِلِينَ
    transliteration: Yâ hayra'l-fâsılîn
    tr: Ey haklıyı haksızdan ayıranların en hayırlısı
    en: O Best of those who decide
  - arabic: يَا خَيْرَ الْمُحْسِنِينَ
    transliteration: Yâ hayra'l-muhsinîn
    tr: Ey iyilik edenlerin en hayırlısı
    en: O Best of those who do good
refrain: hallisna
