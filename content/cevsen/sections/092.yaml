invocations:
  - arabic: يَا مُعِينَ الضُّعَفَاءِ
    transliteration: Yâ muîne'd-duafâ'
    tr: Ey zayıfların yardımcısı
    en: O Helper of the weak
  - arabic: يَا كَنْزَ الْفُقَرَاءِ
    transliteration: Yâ kenze'l-fukarâ'
    tr: Ey fakirlerin hazinesi
    en: O Treasure of the poor
  - arabic: يَا صَاحِبَ الْغُرَبَاءِ
    transliteration: Yâ sâhibe'l-ğurabâ'
    tr: Ey gariplerin yoldaşı
    en: O Companion of strangers
  - arabic: يَا نَاصِرَ الْأَوْلِيَاءِ
    transliteration: Yâ nâsıra'l-evliyâ'
    tr: Ey dostlarına yardım eden
    en: O Supporter of Your friends
  - arabic: يَا قَاهِرَ الْأَعْدَاءِ
    transliteration: Yâ kâhira'l-a'dâ'
    tr: Ey düşmanlara boyun eğdiren
    en: O Subduer of enemies
  - arabic: يَا رَافِعَ السَّمَاءِ
    transliteration: Yâ râfia's-semâ'
    tr: Ey göğü yükselten
    en: O Raiser of the sky
  - arabic: يَا كَاشِفَ الْبَلَاءِ
    transliteration: Yâ kâşife'l-belâ'
    tr: Ey belâyı kaldıran
    en: O Remover of affliction
  - arabic: يَا أَنِيسَ الْأَوْلِيَاءِ
    transliteration: Yâ enîse'l-evliyâ'
    tr: Ey velîlerin can yoldaşı
    en: O Close Companion of Your friends
  - arabic: يَا حَبِيبَ الْأَتْقِيَاءِ
    transliteration: Yâ habîbe'l-etkıyâ'
    tr: Ey takvâ sahiplerinin sevgilisi
    en: O Beloved of the God-fearing
  - arabic: يَا إِلَٰهَ الْأَغْنِيَاءِ
    transliteration: Yâ ilâhe'l-ağniyâ'
    tr: Ey zenginlerin ilâhı
    en: O God of the rich
refrain: hallisna
