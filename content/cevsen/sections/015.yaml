invocations:
  - arabic: يَا ذَا الْجُودِ وَالْإِحْسَانِ
    transliteration: Yâ ze'l-cûdi ve'l-ihsân
    tr: Ey cömertlik ve ihsan sahibi
    en: O Lord of generosity and goodness
  - arabic: يَا ذَا الْفَضْلِ وَالِامْتِنَانِ
    transliteration: Yâ ze'l-fadli ve'l-imtinân
    tr: Ey lütuf ve nimet sahibi
    en: O Lord of grace and favour
  - arabic: يَا ذَا الْأَمْنِ وَالْأَمَانِ
    transliteration: Yâ ze'l-emni ve'l-emân
    tr: Ey emniyet ve güven sahibi
    en: O Lord of security and safety
  - arabic: يَا ذَا الْقُدْسِ وَالسُّبْحَانِ
    transliteration: Yâ ze'l-kudsi ve's-sübhân
    tr: Ey kudsiyet sahibi ve her eksiklikten uzak olan
    en: O Lord of holiness and transcendence
  - arabic: يَا ذَا الْحِكْمَةِ وَالْبَيَانِ
    transliteration: Yâ ze'l-hikmeti ve'l-beyân
    tr: Ey hikmet ve beyan sahibi
    en: O Lord of wisdom and clear speech
  - arabic: يَا ذَا الرَّحْمَةِ وَالرِّضْوَانِ
    transliteration: Yâ ze'r-rahmeti ve'r-rıdvân
    tr: Ey rahmet ve hoşnutluk sahibi
    en: O Lord of mercy and good pleasure
  - arabic: يَا ذَا الْحُجَّةِ وَالْبُرْهَانِ
    transliteration: Yâ ze'l-hücceti ve'l-bürhân
    tr: Ey delil ve burhan sahibi
    en: O Lord of evidence and proof
  - arabic: يَا ذَا الْعَظَمَةِ وَالسُّلْطَانِ
    transliteration: Yâ ze'l-azameti ve's-sultân
    tr: Ey büyüklük ve saltanat sahibi
    en: O Lord of greatness and authority
  - arabic: يَا ذَا الْعَفْوِ وَالْغُفْرَانِ
    transliteration: Yâ ze'l-afvi ve'l-ğufrân
    tr: Ey af ve mağfiret sahibi
    en: O Lord of pardon and forgiveness
  - arabic: يَا ذَا الرَّأْفَةِ وَالْمُسْتَعَانِ
    transliteration: Yâ ze'r-ra'feti ve'l-müsteân
    tr: Ey şefkatin ve dilenen yardımın sahibi
    en: O Lord of kindness and of the help that is sought
refrain: hallisna
