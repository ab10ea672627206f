invocations:
  - arabic: يَا مَنْ لَا يَعْلَمُ الْغَيْبَ إِلَّا هُوَ
    transliteration: Yâ men lâ ya'lemü'l-ğaybe illâ hû
    tr: Ey gaybı kendisinden başkası bilmeyen
    en: O You who alone know the unseen
  - arabic: يَا مَنْ لَا يَصْرِفُ السُّوءَ إِلَّا هُوَ
    transliteration: Yâ men lâ yasrifü's-sûe illâ hû
    tr: Ey kötülüğü kendisinden başkası savamayan
    en: O You who alone turn away evil
  - arabic: يَا مَنْ لَا يُدَبِّرُ الْأَمْرَ إِلَّا هُوَ
    transliteration: Yâ men lâ yüdebbiru'l-emra illâ hû
    tr: Ey işleri kendisinden başkası yönetemeyen
    en: O You who alone direct all affairs
  - arabic: يَا مَنْ لَا يَغْفِرُ الذُّنُوبَ إِلَّا هُوَ
    transliteration: Yâ men lâ yağfiru'z-zünûbe illâ hû
    tr: Ey günahları kendisinden başkası bağışlayamayan
    en: O You who alone forgive sins
  - arabic: يَا مَنْ لَا يُقَلِّبُ الْقَلْبَ إِلَّا هُوَ
    transliteration: Yâ men lâ yukallibü'l-kalbe illâ hû
    tr: Ey kalbi kendisinden başkası çeviremeyen
    en: O You who alone turn the heart
  - arabic: يَا مَنْ لَا يَخْلُقُ الْخَلْقَ إِلَّا هُوَ
    transliteration: Yâ men lâ yahluku'l-halka illâ hû
    tr: Ey varlıkları kendisinden başkası yaratamayan
    en: O You who alone create all creatures
  - arabic: يَا مَنْ لَا يُتِمُّ النِّعْمَةَ إِلَّا هُوَ
    transliteration: Yâ men lâ yütimmü'n-ni'mete illâ hû
    tr: Ey nimeti kendisinden başkası tamamlayamayan
    en: O You who alone complete a blessing
  - arabic: يَا مَنْ لَا يُنَزِّلُ الْغَيْثَ إِلَّا هُوَ
    transliteration: Yâ men lâ yünezzilü'l-ğayse illâ hû
    tr: Ey yağmuru kendisinden başkası indiremeyen
    en: O You who alone send down the rain
  - arabic: يَا مَنْ لَا يُحْيِي الْمَوْتَى إِلَّا هُوَ
    transliteration: Yâ men lâ yuhyi'l-mevtâ illâ hû
    tr: Ey ölüleri kendisinden başkası diriltemeyen
    en: O You who alone revive the dead
  - arabic: يَا مَنْ لَا يُغْنِي عَلَى التَّحْقِيقِ إِلَّا هُوَ
    transliteration: Yâ men lâ yuğnî ale't-tahkîkı illâ hû
    tr: Ey gerçekte kendisinden başkası zengin edemeyen
    en: O You who alone truly enrich
refrain: neccina
