invocations:
  - arabic: يَا ذَا الْجُودِ وَالنِّعَمِ
    transliteration: Yâ ze'l-cûdi ve'n-niam
    tr: Ey cömertlik ve nimetler sahibi
    en: O Lord of generosity and blessings
  - arabic: يَا ذَا الْفَضْلِ وَالْكَرَمِ
    transliteration: Yâ ze'l-fadli ve'l-kerem
    tr: Ey lütuf ve kerem sahibi
    en: O Lord of grace and bounty
  - arabic: يَا ذَا الْبَأْسِ وَالنِّقَمِ
    transliteration: Yâ ze'l-be'si ve'n-nikam
    tr: Ey çetin güç ve cezalar sahibi
    en: O Lord of force and retribution
  - arabic: يَا خَالِقَ اللَّوْحِ وَالْقَلَمِ
    transliteration: Yâ hâlıka'l-levhi ve'l-kalem
    tr: Ey Levh'i ve Kalem'i yaratan
    en: O Creator of the Tablet and the Pen
  - arabic: يَا بَارِئَ الذَّرِّ وَالنَّسَمِ
    transliteration: Yâ bârie'z-zerri ve'n-nesem
    tr: Ey zerreleri ve canları var eden
    en: O Maker of tiny particles and living souls
  - arabic: يَا مُلْهِمَ الْعَرَبِ وَالْعَجَمِ
    transliteration: Yâ mülhime'l-arabi ve'l-acem
    tr: Ey Arap olana da olmayana da ilham veren
    en: O Inspirer of Arabs and non-Arabs
  - arabic: يَا كَاشِفَ الضُّرِّ وَالْأَلَمِ
    transliteration: Yâ kâşife'd-durri ve'l-elem
    tr: Ey zararı ve acıyı gideren
    en: O Remover of harm and pain
  - arabic: يَا عَالِمَ السِّرِّ وَالْهِمَمِ
    transliteration: Yâ âlime's-sirri ve'l-himem
    tr: Ey sırları ve niyetleri bilen
    en: O Knower of secrets and aspirations
  - arabic: يَا مَنْ لَهُ الْبَيْتُ وَالْحَرَمُ
    transliteration: Yâ men lehü'l-beytü ve'l-harem
    tr: Ey Kâbe ve Harem kendisinin olan
    en: O You to whom the House and the Sanctuary belong
  - arabic: يَا مَنْ يَخْلُقُ الْأَشْيَاءَ مِنَ الْعَدَمِ
    transliteration: Yâ men yahluku'l-eşyâe mine'l-adem
    tr: Ey varlıkları yoktan yaratan
    en: O You who create things from nothing
refrain: neccina
