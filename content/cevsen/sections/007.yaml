invocations:
  - arabic: يَا غَافِرَ الْخَطَايَا
    transliteration: Yâ ğâfira'l-hatâyâ
    tr: Ey hataları bağışlayan
    en: O Forgiver of faults
  - arabic: يَا كَاشِفَ الْبَلَايَا
    transliteration: Yâ kâşife'l-belâyâ
    tr: Ey belâları kaldıran
    en: O Remover of trials
  - arabic: يَا مُنْتَهَى الرَّجَايَا
    transliteration: Yâ müntehe'r-racâyâ
    tr: Ey ümitlerin son durağı
    en: O Final Goal of hopes
  - arabic: يَا مُجْزِلَ الْعَطَايَا
    transliteration: Yâ müczile'l-atâyâ
    tr: Ey bağışları bol veren
    en: O Lavish Giver of gifts
  - arabic: يَا وَاسِعَ الْهَدَايَا
    transliteration: Yâ vâsia'l-hedâyâ
    tr: Ey hediyeleri geniş olan
    en: O You whose presents are vast
  - arabic: يَا رَازِقَ الْبَرَايَا
    transliteration: Yâ râzıka'l-berâyâ
    tr: Ey yaratılmışlara rızık veren
    en: O Provider of all creatures
  - arabic: يَا قَاضِيَ الْمَنَايَا
    transliteration: Yâ kâdıye'l-menâyâ
    tr: Ey ecellere hükmeden
    en: O You who decree every death
  - arabic: يَا سَامِعَ الشَّكَايَا
    transliteration: Yâ sâmia'ş-şekâyâ
    tr: Ey şikâyetleri işiten
    en: O Hearer of complaints
  - arabic: يَا بَاعِثَ السَّرَايَا
    transliteration: Yâ bâise's-serâyâ
    tr: Ey ordular gönderen
    en: O Sender of hosts
  - arabic: يَا مُطْلِقَ الْأُسَارَى
    transliteration: Yâ mutlika'l-üsârâ
    tr: Ey esirleri serbest bırakan
    en: O Liberator of captives
refrain: hallisna
