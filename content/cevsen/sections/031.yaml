invocations:
  - arabic: يَا كَرِيمَ الصَّفْحِ
    transliteration: Yâ kerîme's-safh
    tr: Ey hoş görmesi cömertçe olan
    en: O You who are generous in pardoning
  - arabic: يَا عَظِيمَ الْمَنِّ
    transliteration: Yâ azîme'l-menn
    tr: Ey nimeti büyük olan
    en: O You whose favour is great
  - arabic: يَا كَثِيرَ الْخَيْرِ
    transliteration: Yâ kesîra'l-hayr
    tr: Ey hayrı çok olan
    en: O You whose goodness is plentiful
  - arabic: يَا قَدِيمَ الْفَضْلِ
    transliteration: Yâ kadîme'l-fadl
    tr: Ey ihsanı ezelî olan
    en: O You whose grace is eternal
  - arabic: يَا لَطِيفَ الصُّنْعِ
    transliteration: Yâ latîfe's-sun'
    tr: Ey sanatı ince olan
    en: O You whose work is subtle
  - arabic: يَا دَائِمَ اللُّطْفِ
    transliteration: Yâ dâime'l-lutf
    tr: Ey lütfu sürekli olan
    en: O You whose kindness is constant
  - arabic: يَا نَافِسَ الْكَرْبِ
    transliteration: Yâ nâfise'l-kerb
    tr: Ey sıkıntıyı dağıtan
    en: O Reliever of distress
  - arabic: يَا كَاشِفَ الضُّرِّ
    transliteration: Yâ kâşife'd-durr
    tr: Ey zararı gideren
    en: O Remover of harm
  - arabic: يَا مَالِكَ الْمُلْكِ
    transliteration: Yâ mâlike'l-mülk
    tr: Ey mülkün sahibi
    en: O Owner of all dominion
  - arabic: يَا قَاضِيًا بِالْحَقِّ
    transliteration: Yâ kâdıyen bi'l-hakk
    tr: Ey hak ile hükmeden
    en: O You who judge with truth
refrain: ecirna
