invocations:
  - arabic: يَا أَقْرَبُ مِنْ كُلِّ قَرِيبٍ
    transliteration: Yâ akrabü min külli karîb
    tr: Ey her yakından daha yakın olan
    en: O You who are nearer than all who are near
  - arabic: يَا أَحَبُّ مِنْ كُلِّ حَبِيبٍ
    transliteration: Yâ ehabbü min külli habîb
    tr: Ey her sevgiliden daha sevgili olan
    en: O You who are dearer than all who are dear
  - arabic: يَا أَعْظَمُ مِنْ كُلِّ عَظِيمٍ
    transliteration: Yâ a'zamü min külli azîm
    tr: Ey her uludan daha ulu olan
    en: O You who are grander than all who are grand
  - arabic: يَا أَعَزُّ مِنْ كُلِّ عَزِيزٍ
    transliteration: Yâ eazzü min külli azîz
    tr: Ey her izzet sahibinden daha izzetli olan
    en: O You who are mightier than all who are mighty
  - arabic: يَا أَقْوَى مِنْ كُلِّ قَوِيٍّ
    transliteration: Yâ akvâ min külli kaviyy
    tr: Ey her kuvvetliden daha kuvvetli olan
    en: O You who are stronger than all who are strong
  - arabic: يَا أَغْنَى مِنْ كُلِّ غَنِيٍّ
    transliteration: Yâ ağnâ min külli ğaniyy
    tr: Ey her zenginden daha zengin olan
    en: O You who are richer than all who are rich
  - arabic: يَا أَجْوَدُ مِنْ كُلِّ جَوَادٍ
    transliteration: Yâ ecvedü min külli cevâd
    tr: Ey her cömertten daha cömert olan
    en: O You who are more giving than all who give
  - arabic: يَا أَرْأَفُ مِنْ كُلِّ رَؤُوفٍ
    transliteration: Yâ er'efü min külli raûf
    tr: Ey her şefkatliden daha şefkatli olan
    en: O You who are more tender than all who are tender
  - arabic: يَا أَرْحَمُ مِنْ كُلِّ رَحِيمٍ
    transliteration: Yâ erhamü min külli rahîm
    tr: Ey her merhametliden daha merhametli olan
    en: O You who are more merciful than all who are merciful
  - arabic: يَا أَجَلُّ مِنْ كُلِّ جَلِيلٍ
    transliteration: Yâ ecellü min külli celîl
    tr: Ey her yüceden daha yüce olan
    en: O You who are more majestic than all who are majestic
refrain: ecirna
