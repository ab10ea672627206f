invocations:
  - arabic: يَا نِعْمَ الْحَبِيبُ
    transliteration: Yâ ni'me'l-habîb
    tr: Ey ne güzel sevgili
    en: O most excellent Beloved
  - arabic: يَا نِعْمَ الطَّبِيبُ
    transliteration: Yâ ni'me't-tabîb
    tr: Ey ne güzel tabip
    en: O most excellent Physician
  - arabic: يَا نِعْمَ الْحَسِيبُ
    transliteration: Yâ ni'me'l-hasîb
    tr: Ey ne güzel hesap gören
    en: O most excellent Reckoner
  - arabic: يَا نِعْمَ الْقَرِيبُ
    transliteration: Yâ ni'me'l-karîb
    tr: Ey ne güzel yakın
    en: O most excellent Near One
  - arabic: يَا نِعْمَ الرَّقِيبُ
    transliteration: Yâ ni'me'r-rakîb
    tr: Ey ne güzel gözetici
    en: O most excellent Watcher
  - arabic: يَا نِعْمَ الْمُجِيبُ
    transliteration: Yâ ni'me'l-mücîb
    tr: Ey ne güzel karşılık veren
    en: O most excellent Answerer
  - arabic: يَا نِعْمَ الْأَنِيسُ
    transliteration: Yâ ni'me'l-enîs
    tr: Ey ne güzel dost
    en: O most excellent Friend
  - arabic: يَا نِعْمَ الْوَكِيلُ
    transliteration: Yâ ni'me'l-vekîl
    tr: Ey ne güzel vekil
    en: O most excellent Trustee
  - arabic: يَا نِعْمَ الْمَوْلَى
    transliteration: Yâ ni'me'l-mevlâ
    tr: Ey ne güzel Mevlâ
    en: O most excellent Protector
  - arabic: يَا نِعْمَ النَّصِيرُ
    transliteration: Yâ ni'me'n-nasîr
    tr: Ey ne güzel yardımcı
    en: O most excellent Helper
refrain: ecirna
