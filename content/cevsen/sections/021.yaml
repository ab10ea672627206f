opening:
  arabic: فَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Fees'elüke biesmâike
  tr: Artık isimlerinle Senden diliyorum
  en: So I ask You by Your names
invocations:
  - arabic: يَا عَلِيُّ
    transliteration: Yâ Aliyy
    tr: Ey pek yüce olan
    en: O Most High
  - arabic: يَا وَفِيُّ
    transliteration: Yâ Vefiyy
    tr: Ey sözüne vefalı olan
    en: O Faithful One
  - arabic: يَا وَلِيُّ
    transliteration: Yâ Veliyy
    tr: Ey dost ve koruyucu olan
    en: O Protecting Friend
  - arabic: يَا غَنِيُّ
    transliteration: Yâ Ğaniyy
    tr: Ey hiçbir şeye muhtaç olmayan
    en: O Self-Sufficient One
  - arabic: يَا مَلِيُّ
    transliteration: Yâ Meliyy
    tr: Ey zenginliği tükenmeyen
    en: O You whose wealth never runs out
  - arabic: يَا زَكِيُّ
    transliteration: Yâ Zekiyy
    tr: Ey tertemiz olan
    en: O Pure One
  - arabic: يَا رَضِيُّ
    transliteration: Yâ Radıyy
    tr: Ey kullarından razı olan
    en: O Well-Pleased One
  - arabic: يَا بَدِيُّ
    transliteration: Yâ Bediyy
    tr: Ey varlığı apaçık olan
    en: O Evident One
  - arabic: يَا خَفِيُّ
    transliteration: Yâ Hafiyy
    tr: Ey zâtı gizli olan
    en: O Hidden One
  - arabic: يَا قَوِيُّ
    transliteration: Yâ Kaviyy
    tr: Ey çok kuvvetli olan
    en: O All-Strong
refrain: hallisna
