opening:
  arabic: وَأَسْأَلُكَ بِأَسْمَائِكَ
  transliteration: Ve es'elüke biesmâike
  tr: Ve isimlerinle Senden diliyorum
  en: And I ask You by Your names
invocations:
  - arabic: يَا عَفُوُّ
    transliteration: Yâ Afüvv
    tr: Ey çok affeden
    en: O Pardoner
  - arabic: يَا غَفُورُ
    transliteration: Yâ Ğafûr
    tr: Ey çok bağışlayan
    en: O Most Forgiving
  - arabic: يَا وَدُودُ
    transliteration: Yâ Vedûd
    tr: Ey çok seven ve sevilen
    en: O Most Loving
  - arabic: يَا شَكُورُ
    transliteration: Yâ Şekûr
    tr: Ey az amele çok karşılık veren
    en: O Most Appreciative
  - arabic: يَا صَبُورُ
    transliteration: Yâ Sabûr
    tr: Ey çok sabırlı olan
    en: O Most Patient
  - arabic: يَا رَؤُوفُ
    transliteration: Yâ Raûf
    tr: Ey çok şefkatli olan
    en: O Most Kind
  - arabic: يَا عَطُوفُ
    transliteration: Yâ Atûf
    tr: Ey çok esirgeyen
    en: O Most Caring
  - arabic: يَا قُدُّوسُ
    transliteration: Yâ Kuddûs
    tr: Ey her noksandan arınmış olan
    en: O Most Holy
  - arabic: يَا حَيُّ
    transliteration: Yâ Hayy
    tr: Ey daima diri olan
    en: O Ever-Living
  - arabic: يَا قَيُّومُ
    transliteration: Yâ Kayyûm
    tr: Ey her şeyi varlıkta tutan
    en: O Sustainer of all
refrain: ecirna
