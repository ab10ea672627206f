invocations:
  - arabic: يَا مَنْ يَخْلُقُ مَا يَشَاءُ
    transliteration: Yâ men yahluku mâ yeşâ'
    tr: Ey dilediğini yaratan
    en: O You who create what You will
  - arabic: يَا مَنْ يَفْعَلُ مَا يَشَاءُ
    transliteration: Yâ men yef'alü mâ yeşâ'
    tr: Ey dilediğini yapan
    en: O You who do what You will
  - arabic: يَا مَنْ يَهْدِي مَنْ يَشَاءُ
    transliteration: Yâ men yehdî men yeşâ'
    tr: Ey dilediğine hidayet veren
    en: O You who guide whom You will
  - arabic: يَا مَنْ يُضِلُّ مَنْ يَشَاءُ
    transliteration: Yâ men yudıllü men yeşâ'
    tr: Ey dilediğini sapkınlıkta bırakan
    en: O You who leave astray whom You will
  - arabic: يَا مَنْ يَغْفِرُ لِمَنْ يَشَاءُ
    transliteration: Yâ men yağfiru limen yeşâ'
    tr: Ey dilediğini bağışlayan
    en: O You who forgive whom You will
  - arabic: يَا مَنْ يُعَذِّبُ مَنْ يَشَاءُ
    transliteration: Yâ men yuazzibü men yeşâ'
    tr: Ey dilediğine azap eden
    en: O You who punish whom You will
  - arabic: يَا مَنْ يَتُوبُ عَلَى مَنْ يَشَاءُ
    transliteration: Yâ men yetûbü alâ men yeşâ'
    tr: Ey dilediğinin tövbesini kabul eden
    en: O You who accept the repentance of whom You will
  - arabic: يَا مَنْ يُصَوِّرُ فِي الْأَرْحَامِ كَيْفَ يَشَاءُ
    transliteration: Yâ men yusavviru fi'l-erhâmi keyfe yeşâ'
    tr: Ey rahimlerde dilediği gibi şekil veren
    en: O You who give form in the wombs as You will
  - arabic: يَا مَنْ يَزِيدُ فِي الْخَلْقِ مَا يَشَاءُ
    transliteration: Yâ men yezîdü fi'l-halkı mâ yeşâ'
    tr: Ey yaratmada dilediğini artıran
    en: O You who add to creation what You will
  - arabic: يَا مَنْ يَخْتَصُّ بِرَحْمَتِهِ مَنْ يَشَاءُ
    transliteration: Yâ men yahtassu birahmetihî men yeşâ'
    tr: Ey rahmetini dilediğine ayıran
    en: O You who single out for Your mercy whom You will
refrain: neccina
