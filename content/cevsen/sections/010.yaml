invocations:
  - arabic: يَا صَانِعَ كُلِّ مَصْنُوعٍ
    transliteration: Yâ sânia külli masnû'
    tr: Ey her eserin sanatkârı
    en: O Maker of all that is made
  - arabic: يَا خَالِقَ كُلِّ مَخْلُوقٍ
    transliteration: Yâ hâlıka külli mahlûk
    tr: Ey her yaratılmışın yaratıcısı
    en: O Creator of all that is created
  - arabic: يَا رَازِقَ كُلِّ مَرْزُوقٍ
    transliteration: Yâ râzıka külli merzûk
    tr: Ey her rızıklananın rızkını veren
    en: O Provider of all who are provided for
  - arabic: يَا مَالِكَ كُلِّ مَمْلُوكٍ
    transliteration: Yâ mâlike külli memlûk
    tr: Ey sahip olunan her şeyin sahibi
    en: O Owner of all that is owned
  - arabic: يَا كَاشِفَ كُلِّ مَكْرُوبٍ
    transliteration: Yâ kâşife külli mekrûb
    tr: Ey her dertlinin derdini gideren
    en: O Reliever of all who are distressed
  - arabic: يَا فَارِجَ كُلِّ مَغْمُومٍ
    transliteration: Yâ fârice külli mağmûm
    tr: Ey her kederliyi ferahlatan
    en: O Comforter of all who grieve
  - arabic: يَا رَاحِمَ كُلِّ مَرْحُومٍ
    transliteration: Yâ râhime külli merhûm
    tr: Ey merhamet gören herkese merhamet eden
    en: O Giver of mercy to all who receive it
  - arabic: يَا نَاصِرَ كُلِّ مَخْذُولٍ
    transliteration: Yâ nâsıra külli mahzûl
    tr: Ey yüzüstü bırakılan herkese yardım eden
    en: O Helper of all who are forsaken
  - arabic: يَا سَاتِرَ كُلِّ مَعْيُوبٍ
    transliteration: Yâ sâtira külli ma'yûb
    tr: Ey her kusurlunun kusurunu örten
    en: O Concealer of the faults of all who are flawed
  - arabic: يَا مَلْجَأَ كُلِّ مَظْلُومٍ
    transliteration: Yâ melcee külli mazlûm
    tr: Ey her mazlumun sığınağı
    en: O Refuge of all who are wronged
refrain: hallisna
