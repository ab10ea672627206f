invocations:
  - arabic: يَا عَاصِمَ مَنِ اسْتَعْصَمَهُ
    transliteration: Yâ âsıme meni'sta'sameh
    tr: Ey kendisine sığınanı koruyan
    en: O Defender of those who seek Your defence
  - arabic: يَا رَاحِمَ مَنِ اسْتَرْحَمَهُ
    transliteration: Yâ râhime meni'sterhameh
    tr: Ey merhametini dileyene merhamet eden
    en: O Giver of mercy to those who seek Your mercy
  - arabic: يَا نَاصِرَ مَنِ اسْتَنْصَرَهُ
    transliteration: Yâ nâsıra meni'stensarah
    tr: Ey desteğini dileyene destek olan
    en: O Supporter of those who seek Your support
  - arabic: يَا حَافِظَ مَنِ اسْتَحْفَظَهُ
    transliteration: Yâ hâfıza meni'stahfazah
    tr: Ey korumasını dileyeni gözeten
    en: O Guardian of those who seek Your keeping
  - arabic: يَا مُكْرِمَ مَنِ اسْتَكْرَمَهُ
    transliteration: Yâ mükrime meni'stekrameh
    tr: Ey ikramını dileyene ikram eden
    en: O Generous Giver to those who seek Your generosity
  - arabic: يَا مُرْشِدَ مَنِ اسْتَرْشَدَهُ
    transliteration: Yâ mürşide meni'sterşedeh
    tr: Ey doğru yolu sorana yol gösteren
    en: O Guide of those who seek Your direction
  - arabic: يَا مُعِينَ مَنِ اسْتَعَانَهُ
    transliteration: Yâ muîne meni'steâneh
    tr: Ey yardımını dileyene yardım eden
    en: O Helper of those who seek Your help
  - arabic: يَا مُغِيثَ مَنِ اسْتَغَاثَهُ
    transliteration: Yâ muğîse meni'steğâseh
    tr: Ey imdat isteyenin imdadına yetişen
    en: O Aid of those who seek Your aid
  - arabic: يَا صَرِيخَ مَنِ اسْتَصْرَخَهُ
    transliteration: Yâ sarîha meni'stasrahah
    tr: Ey kendisine feryat edeni kurtaran
    en: O Rescuer of those who cry out to You
  - arabic: يَا غَافِرَ مَنِ اسْتَغْفَرَهُ
    transliteration: Yâ ğâfira meni'stağferah
    tr: Ey bağışlanma dileyeni bağışlayan
    en: O Forgiver of those who seek Your forgiveness
refrain: hallisna
