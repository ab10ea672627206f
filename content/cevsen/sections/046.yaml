invocations:
  - arabic: يَا غَالِبًا غَيْرَ مَغْلُوبٍ
    transliteration: Yâ ğâliben ğayra mağlûb
    tr: Ey hiç yenilmeyen galip
    en: O Victor who is never defeated
  - arabic: يَا صَانِعًا غَيْرَ مَصْنُوعٍ
    transliteration: Yâ sânian ğayra masnû'
    tr: Ey kendisi yapılmamış olan sanatkâr
    en: O Maker who is not made
  - arabic: يَا خَالِقًا غَيْرَ مَخْلُوقٍ
    transliteration: Yâ hâlıkan ğayra mahlûk
    tr: Ey kendisi yaratılmamış olan yaratıcı
    en: O Creator who is not created
  - arabic: يَا مَالِكًا غَيْرَ مَمْلُوكٍ
    transliteration: Yâ mâliken ğayra memlûk
    tr: Ey kimsenin mülkü olmayan mülk sahibi
    en: O Owner who is not owned
  - arabic: يَا قَاهِرًا غَيْرَ مَقْهُورٍ
    transliteration: Yâ kâhiran ğayra makhûr
    tr: Ey boyun eğdiren, kendisine boyun eğdirilemeyen
    en: O Subduer who is never subdued
  - arabic: يَا رَافِعًا غَيْرَ مَرْفُوعٍ
    transliteration: Yâ râfian ğayra merfû'
    tr: Ey yükselten, yükseltilmeye muhtaç olmayan
    en: O Exalter who is raised by none
  - arabic: يَا حَافِظًا غَيْرَ مَحْفُوظٍ
    transliteration: Yâ hâfızan ğayra mahfûz
    tr: Ey koruyan, korunmaya muhtaç olmayan
    en: O Guardian who needs no guarding
  - arabic: يَا نَاصِرًا غَيْرَ مَنْصُورٍ
    transliteration: Yâ nâsıran ğayra mansûr
    tr: Ey yardım eden, yardıma muhtaç olmayan
    en: O Helper who needs no help
  - arabic: يَا شَاهِدًا غَيْرَ غَائِبٍ
    transliteration: Yâ şâhiden ğayra ğâib
    tr: Ey hiç ayrılmayan şahit
    en: O Witness who is never absent
  - arabic: يَا قَرِيبًا غَيْرَ بَعِيدٍ
    transliteration: Yâ karîben ğayra baîd
    tr: Ey hiç uzak olmayan yakın
    en: O Near One who is never far
refrain: ecirna
