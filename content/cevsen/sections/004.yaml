invocations:
  - arabic: يَا مَنْ لَهُ الْعِزُّ وَالْجَمَالُ
    transliteration: Yâ men lehü'l-izzü ve'l-cemâl
    tr: Ey izzet ve güzellik kendisinin olan
    en: O You to whom might and beauty belong
  - arabic: يَا مَنْ لَهُ الْمُلْكُ وَالْجَلَالُ
    transliteration: Yâ men lehü'l-mülkü ve'l-celâl
    tr: Ey mülk ve ululuk kendisinin olan
    en: O You to whom dominion and majesty belong
  - arabic: يَا مَنْ لَهُ الْقُدْرَةُ وَالْكَمَالُ
    transliteration: Yâ men lehü'l-kudratü ve'l-kemâl
    tr: Ey kudret ve kemal kendisinin olan
    en: O You to whom power and perfection belong
  - arabic: يَا مَنْ هُوَ الْكَبِيرُ الْمُتَعَالِ
    transliteration: Yâ men hüve'l-kebîru'l-müteâl
    tr: Ey büyük ve her şeyden yüce olan
    en: O You who are the Great, the Exalted
  - arabic: يَا مَنْ هُوَ شَدِيدُ الْمِحَالِ
    transliteration: Yâ men hüve şedîdü'l-mihâl
    tr: Ey gücü ve tedbiri çetin olan
    en: O You who are mighty in planning
  - arabic: يَا مَنْ هُوَ شَدِيدُ الْعِقَابِ
    transliteration: Yâ men hüve şedîdü'l-ikâb
    tr: Ey cezası çetin olan
    en: O You who are severe in punishment
  - arabic: يَا مَنْ هُوَ سَرِيعُ الْحِسَابِ
    transliteration: Yâ men hüve serîu'l-hisâb
    tr: Ey hesabı çabuk gören
    en: O You who are swift in reckoning
  - arabic: يَا مَنْ هُوَ عِنْدَهُ حُسْنُ الثَّوَابِ
    transliteration: Yâ men hüve indehû hüsnü's-sevâb
    tr: Ey mükâfatın güzeli katında olan
    en: O You with whom is the finest reward
  - arabic: يَا مَنْ هُوَ عِنْدَهُ أُمُّ الْكِتَابِ
    transliteration: Yâ men hüve indehû ümmü'l-kitâb
    tr: Ey Ana Kitap katında olan
    en: O You with whom is the Mother of the Book
  - arabic: يَا مَنْ هُوَ يُنْشِئُ السَّحَابَ الثِّقَالَ
    transliteration: Yâ men hüve yünşiü's-sehâbe's-sikâl
    tr: Ey yağmur yüklü bulutları var eden
    en: O You who form the heavy clouds
refrain: hallisna
