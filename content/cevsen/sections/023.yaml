invocations:
  - arabic: يَا ذَا النِّعْمَةِ السَّابِغَةِ
    transliteration: Yâ ze'n-ni'meti's-sâbığah
    tr: Ey bol nimet sahibi
    en: O Lord of abundant blessing
  - arabic: يَا ذَا الرَّحْمَةِ الْوَاسِعَةِ
    transliteration: Yâ ze'r-rahmeti'l-vâsiah
    tr: Ey geniş rahmet sahibi
    en: O Lord of vast mercy
  - arabic: يَا ذَا الْحِكْمَةِ الْبَالِغَةِ
    transliteration: Yâ ze'l-hikmeti'l-bâlığah
    tr: Ey üstün hikmet sahibi
    en: O Lord of far-reaching wisdom
  - arabic: يَا ذَا الْقُدْرَةِ الْكَامِلَةِ
    transliteration: Yâ ze'l-kudrati'l-kâmileh
    tr: Ey eksiksiz kudret sahibi
    en: O Lord of perfect power
  - arabic: يَا ذَا الْحُجَّةِ الْقَاطِعَةِ
    transliteration: Yâ ze'l-hücceti'l-kâtıah
    tr: Ey kesin delil sahibi
    en: O Lord of decisive proof
  - arabic: يَا ذَا الْكَرَامَةِ الظَّاهِرَةِ
    transliteration: Yâ ze'l-kerâmeti'z-zâhirah
    tr: Ey apaçık ikram sahibi
    en: O Lord of manifest generosity
  - arabic: يَا ذَا الصِّفَةِ الْعَالِيَةِ
    transliteration: Yâ ze's-sıfeti'l-âliyeh
    tr: Ey yüce sıfat sahibi
    en: O Lord of lofty attributes
  - arabic: يَا ذَا الْعِزَّةِ الدَّائِمَةِ
    transliteration: Yâ ze'l-izzeti'd-dâimeh
    tr: Ey sürekli izzet sahibi
    en: O Lord of lasting might
  - arabic: يَا ذَا الْقُوَّةِ الْمَتِينَةِ
    transliteration: Yâ ze'l-kuvveti'l-metîneh
    tr: Ey sarsılmaz kuvvet sahibi
    en: O Lord of firm strength
  - arabic: يَا ذَا الْمِنَّةِ السَّابِقَةِ
    transliteration: Yâ ze'l-minneti's-sâbıkah
    tr: Ey önceden gelen lütfun sahibi
    en: O Lord of favour that comes first
refrain: hallisna
