invocations:
  - arabic: يَا ذَا الْحَمْدِ وَالثَّنَاءِ
    transliteration: Yâ ze'l-hamdi ve's-senâ'
    tr: Ey hamd ve övgü sahibi
    en: O Lord of praise and acclaim
  - arabic: يَا ذَا الْمَجْدِ وَالسَّنَاءِ
    transliteration: Yâ ze'l-mecdi ve's-senâ'
    tr: Ey şan ve yücelik sahibi
    en: O Lord of glory and eminence
  - arabic: يَا ذَا الْفَخْرِ وَالْبَهَاءِ
    transliteration: Yâ ze'l-fahri ve'l-behâ'
    tr: Ey şeref ve güzellik sahibi
    en: O Lord of honour and splendour
  - arabic: يَا ذَا الْعَهْدِ وَالْوَفَاءِ
    transliteration: Yâ ze'l-ahdi ve'l-vefâ'
    tr: Ey ahit ve vefa sahibi
    en: O Lord of the covenant and its keeping
  - arabic: يَا ذَا الْعَفْوِ وَالرِّضَاءِ
    transliteration: Yâ ze'l-afvi ve'r-ridâ'
    tr: Ey af ve rıza sahibi
    en: O Lord of pardon and good pleasure
  - arabic: يَا ذَا الْمَنِّ وَالْعَطَاءِ
    transliteration: Yâ ze'l-menni ve'l-atâ'
    tr: Ey lütuf ve bağış sahibi
    en: O Lord of favour and giving
  - arabic: يَا ذَا الْفَصْلِ وَالْقَضَاءِ
    transliteration: Yâ ze'l-fasli ve'l-kadâ'
    tr: Ey kesin karar ve hüküm sahibi
    en: O Lord of decision and decree
  - arabic: يَا ذَا الْعِزَّةِ وَالْبَقَاءِ
    transliteration: Yâ ze'l-izzeti ve'l-bekâ'
    tr: Ey izzet ve sonsuzluk sahibi
    en: O Lord of might and permanence
  - arabic: يَا ذَا الْجُودِ وَالنَّعْمَاءِ
    transliteration: Yâ ze'l-cûdi ve'n-na'mâ'
    tr: Ey cömertlik ve nimet sahibi
    en: O Lord of generosity and blessing
  - arabic: يَا ذَا الْفَضْلِ وَالْآلَاءِ
    transliteration: Yâ ze'l-fadli ve'l-âlâ'
    tr: Ey ihsan ve iyilikler sahibi
    en: O Lord of grace and bounties
refrain: hallisna
