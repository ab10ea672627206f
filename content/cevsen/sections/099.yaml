invocations:
  - arabic: يَا رَبَّ الْأَرْبَابِ
    transliteration: Yâ rabbe'l-erbâb
    tr: Ey bütün sahiplerin Rabbi
    en: O Lord of lords
  - arabic: يَا مُفَتِّحَ الْأَبْوَابِ
    transliteration: Yâ müfettiha'l-ebvâb
    tr: Ey kapıları açan
    en: O Opener of doors
  - arabic: يَا مُسَبِّبَ الْأَسْبَابِ
    transliteration: Yâ müsebbibe'l-esbâb
    tr: Ey sebepleri var eden
    en: O Causer of causes
  - arabic: يَا مُعْطِيَ الثَّوَابِ
    transliteration: Yâ mu'tıye's-sevâb
    tr: Ey sevabı veren
    en: O Giver of reward
  - arabic: يَا مُلْهِمَ الصَّوَابِ
    transliteration: Yâ mülhime's-savâb
    tr: Ey doğruyu ilham eden
    en: O Inspirer of what is right
  - arabic: يَا مُنْشِئَ السَّحَابِ
    transliteration: Yâ münşie's-sehâb
    tr: Ey bulutları var eden
    en: O You who form the clouds
  - arabic: يَا شَدِيدَ الْعِقَابِ
    transliteration: Yâ şedîde'l-ikâb
    tr: Ey cezası çetin olan
    en: O You who are severe in punishment
  - arabic: يَا سَرِيعَ الْحِسَابِ
    transliteration: Yâ serîa'l-hisâb
    tr: Ey hesabı çabuk gören
    en: O You who are swift in reckoning
  - arabic: يَا مَنْ لَهُ الْإِيَابُ
    transliteration: Yâ men lehü'l-iyâb
    tr: Ey dönüş kendisine olan
    en: O You to whom is the return
  - arabic: يَا غَفُورُ يَا تَوَّابُ
    transliteration: Yâ Ğafûru yâ Tevvâb
    tr: Ey çok bağışlayan, ey tövbeleri kabul eden
    en: O Most Forgiving, O Accepter of repentance
refrain: hallisna
