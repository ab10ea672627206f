invocations:
  - arabic: يَا فَارِجَ الْهَمِّ
    transliteration: Yâ fârice'l-hemm
    tr: Ey tasayı dağıtan
    en: O Dispeller of worry
  - arabic: يَا كَاشِفَ الْغَمِّ
    transliteration: Yâ kâşife'l-ğamm
    tr: Ey kederi gideren
    en: O Remover of grief
  - arabic: يَا غَافِرَ الذَّنْبِ
    transliteration: Yâ ğâfira'z-zenb
    tr: Ey günahı bağışlayan
    en: O Forgiver of sin
  - arabic: يَا قَابِلَ التَّوْبِ
    transliteration: Yâ kâbile't-tevb
    tr: Ey tövbeyi kabul eden
    en: O Accepter of repentance
  - arabic: يَا خَالِقَ الْخَلْقِ
    transliteration: Yâ hâlıka'l-halk
    tr: Ey bütün varlıkları yaratan
    en: O Creator of all creation
  - arabic: يَا صَادِقَ الْوَعْدِ
    transliteration: Yâ sâdıka'l-va'd
    tr: Ey vaadinde doğru olan
    en: O You who are true to Your promise
  - arabic: يَا رَازِقَ الطِّفْلِ
    transliteration: Yâ râzıka't-tıfl
    tr: Ey yavruya rızık veren
    en: O Provider for the child
  - arabic: يَا مُوفِيَ الْعَهْدِ
    transliteration: Yâ mûfiye'l-ahd
    tr: Ey ahdini yerine getiren
    en: O Keeper of the covenant
  - arabic: يَا عَالِمَ السِّرِّ
    transliteration: Yâ âlime's-sirr
    tr: Ey sırrı bilen
    en: O Knower of secrets
  - arabic: يَا فَالِقَ الْحَبِّ
    transliteration: Yâ fâlıka'l-habb
    tr: Ey taneyi yarıp filizlendiren
    en: O Splitter of the grain
refrain: hallisna
