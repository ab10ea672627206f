invocations:
  - arabic: يَا أَعْظَمُ مِنْ كُلِّ عَظِيمٍ
    transliteration: Yâ a'zamü min külli azîm
    tr: Ey her uludan daha ulu olan
    en: O You who are grander than all who are grand
  - arabic: يَا أَكْرَمُ مِنْ كُلِّ كَرِيمٍ
    transliteration: Yâ ekramü min külli kerîm
    tr: Ey her cömertten daha cömert olan
    en: O You who are more generous than all who are generous
  - arabic: يَا أَرْحَمُ مِنْ كُلِّ رَحِيمٍ
    transliteration: Yâ erhamü min külli rahîm
    tr: Ey her merhametliden daha merhametli olan
    en: O You who are more merciful than all who are merciful
  - arabic: يَا أَحْكَمُ مِنْ كُلِّ حَكِيمٍ
    transliteration: Yâ ahkemü min külli hakîm
    tr: Ey her hikmet sahibinden daha hikmetli olan
    en: O You who are wiser than all who are wise
  - arabic: يَا أَعْلَمُ مِنْ كُلِّ عَلِيمٍ
    transliteration: Yâ a'lemü min külli alîm
    tr: Ey her bilenden daha iyi bilen
    en: O You who know more than all who know
  - arabic: يَا أَقْدَمُ مِنْ كُلِّ قَدِيمٍ
    transliteration: Yâ akdemü min külli kadîm
    tr: Ey her kadimden daha önce olan
    en: O You who are before all that is ancient
  - arabic: يَا أَكْبَرُ مِنْ كُلِّ كَبِيرٍ
    transliteration: Yâ ekberu min külli kebîr
    tr: Ey her büyükten daha büyük olan
    en: O You who are greater than all who are great
  - arabic: يَا أَجَلُّ مِنْ كُلِّ جَلِيلٍ
    transliteration: Yâ ecellü min külli celîl
    tr: Ey her yüceden daha yüce olan
    en: O You who are more majestic than all who are majestic
  - arabic: يَا أَعَزُّ مِنْ كُلِّ عَزِيزٍ
    transliteration: Yâ eazzü min külli azîz
    tr: Ey her izzet sahibinden daha izzetli olan
    en: O You who are mightier than all who are mighty
  - arabic: يَا أَلْطَفُ مِنْ كُلِّ لَطِيفٍ
    transliteration: Yâ eltafü min külli latîf
    tr: Ey her lütufkârdan daha lütufkâr olan
    en: O You who are kinder than all who are kind
refrain: ecirna
