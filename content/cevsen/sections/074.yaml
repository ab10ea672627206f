invocations:
  - arabic: يَا مَنْ هُوَ ذِكْرُهُ شَرَفٌ لِلذَّاكِرِينَ
    transliteration: Yâ men hüve zikruhû şerafün li'z-zâkirîn
    tr: Ey zikri, zikredenler için şeref olan
    en: O You whose remembrance is an honour for those who remember
  - arabic: يَا مَنْ هُوَ شُكْرُهُ فَوْزٌ لِلشَّاكِرِينَ
    transliteration: Yâ men hüve şükruhû fevzün li'ş-şâkirîn
    tr: Ey kendisine şükür, şükredenler için kazanç olan
    en: O You in thanking whom the thankful triumph
  - arabic: يَا مَنْ هُوَ حَمْدُهُ فَخْرٌ لِلْحَامِدِينَ
    transliteration: Yâ men hüve hamdühû fahrun li'l-hâmidîn
    tr: Ey hamdi, hamdedenler için övünç olan
    en: O You whose praise is the pride of those who praise
  - arabic: يَا مَنْ هُوَ طَاعَتُهُ نَجَاةٌ لِلْمُطِيعِينَ
    transliteration: Yâ men hüve tâatühû necâtün li'l-mutîîn
    tr: Ey kendisine itaat, itaat edenler için kurtuluş olan
    en: O You in obeying whom the obedient are saved
  - arabic: يَا مَنْ هُوَ بَابُهُ مَفْتُوحٌ لِلطَّالِبِينَ
    transliteration: Yâ men hüve bâbühû meftûhun li't-tâlibîn
    tr: Ey kapısı arayanlara açık olan
    en: O You whose door is open to those who seek
  - arabic: يَا مَنْ هُوَ سَبِيلُهُ وَاضِحٌ لِلْمُؤْمِنِينَ
    transliteration: Yâ men hüve sebîlühû vâdıhun li'l-mü'minîn
    tr: Ey yolu müminler için apaçık olan
    en: O You whose path is clear to believers
  - arabic: يَا مَنْ هُوَ آيَاتُهُ بُرْهَانٌ لِلنَّاظِرِينَ
    transliteration: Yâ men hüve âyâtühû bürhânün li'n-nâzırîn
    tr: Ey âyetleri bakanlar için delil olan
    en: O You whose signs are proof for those who look
  - arabic: يَا مَنْ هُوَ كِتَابُهُ تَذْكِرَةٌ لِلْمُوقِنِينَ
    transliteration: Yâ men hüve kitâbühû tezkiratün li'l-mûkınîn
    tr: Ey kitabı kesin inananlar için öğüt olan
    en: O You whose Book is a reminder for those of sure faith
  - arabic: يَا مَنْ هُوَ عَفْوُهُ مَلْجَأٌ لِلْمُذْنِبِينَ
    transliteration: Yâ men hüve afvühû melceün li'l-müznibîn
    tr: Ey affı günahkârlar için sığınak olan
    en: O You whose pardon is a refuge for sinners
  - arabic: يَا مَنْ هُوَ رَحْمَتُهُ قَرِيبٌ لِلْمُحْسِنِينَ
    transliteration: Yâ men hüve rahmetühû karîbün li'l-muhsinîn
    tr: Ey rahmeti iyilik edenlere yakın olan
    en: O You whose mercy is near to those who do good
refrain: neccina
