opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا حَنَّانُ
    transliteration: Yâ Hannân
    tr: Ey çok şefkatli olan
    en: O Most Tender
  - arabic: يَا مَنَّانُ
    transliteration: Yâ Mennân
    tr: Ey bol bol nimet veren
    en: O Bestower of favours
  - arabic: يَا دَيَّانُ
    transliteration: Yâ Deyyân
    tr: Ey amellerin karşılığını veren
    en: O Requiter of deeds
  - arabic: يَا غُفْرَانُ
    transliteration: Yâ Ğufrân
    tr: Ey bağışlamanın kaynağı
    en: O Source of forgiveness
  - arabic: يَا بُرْهَانُ
    transliteration: Yâ Bürhân
    tr: Ey varlığı apaçık delil olan
    en: O Clear Proof
  - arabic: يَا سُلْطَانُ
    transliteration: Yâ Sultân
    tr: Ey gerçek hükümdar
    en: O Sovereign
  - arabic: يَا سُبْحَانُ
    transliteration: Yâ Sübhân
    tr: Ey her eksiklikten uzak olan
    en: O You who are free of every flaw
  - arabic: يَا مُسْتَعَانُ
    transliteration: Yâ Müsteân
    tr: Ey kendisinden yardım istenen
    en: O You whose help is sought
  - arabic: يَا ذَا الْمَنِّ وَالْبَيَانِ
    transliteration: Yâ ze'l-menni ve'l-beyân
    tr: Ey lütuf ve beyan sahibi
    en: O Lord of favour and clear speech
  - arabic: يَا ذَا الْأَمَانِ
    transliteration: Yâ ze'l-emân
    tr: Ey güven veren
    en: O Lord of safety
refrain: hallisna
