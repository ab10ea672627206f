invocations:
  - arabic: يَا أَحْكَمَ الْحَاكِمِينَ
    transliteration: Yâ ahkeme'l-hâkimîn
    tr: Ey hükmedenlerin en iyi hükmedeni
    en: O Wisest of judges
  - arabic: يَا أَعْدَلَ الْعَادِلِينَ
    transliteration: Yâ a'dele'l-âdilîn
    tr: Ey âdillerin en âdili
    en: O Most Just of the just
  - arabic: يَا أَصْدَقَ الصَّادِقِينَ
    transliteration: Yâ asdeka's-sâdıkîn
    tr: Ey doğruların en doğrusu
    en: O Most Truthful of the truthful
  - arabic: يَا أَظْهَرَ الظَّاهِرِينَ
    transliteration: Yâ azhera'z-zâhirîn
    tr: Ey açık olanların en açığı
    en: O Most Manifest of the manifest
  - arabic: يَا أَطْهَرَ الطَّاهِرِينَ
    transliteration: Yâ athera't-tâhirîn
    tr: Ey temizlerin en temizi
    en: O Purest of the pure
  - arabic: يَا أَحْسَنَ الْخَالِقِينَ
    transliteration: Yâ ahsene'l-hâlıkîn
    tr: Ey yaratanların en güzeli
    en: O Best of creators
  - arabic: يَا أَسْرَعَ الْحَاسِبِينَ
    transliteration: Yâ esraa'l-hâsibîn
    tr: Ey hesap görenlerin en çabuğu
    en: O Swiftest of reckoners
  - arabic: يَا أَسْمَعَ السَّامِعِينَ
    transliteration: Yâ esmea's-sâmiîn
    tr: Ey işitenlerin en iyi işiteni
    en: O Keenest of those who hear
  - arabic: يَا أَكْرَمَ الْأَكْرَمِينَ
    transliteration: Yâ ekrame'l-ekramîn
    tr: Ey cömertlerin en cömerdi
    en: O Most Generous of the generous
  - arabic: يَا أَرْحَمَ الرَّاحِمِينَ
    transliteration: Yâ erhame'r-râhimîn
    tr: Ey merhametlilerin en merhametlisi
    en: O Most Merciful of the merciful
  - arabic: يَا أَشْفَعَ الشَّافِعِينَ
    transliteration: Yâ eşfea'ş-şâfiîn
    tr: Ey şefaat edenlerin en üstünü
    en: O Greatest of intercessors
refrain: hallisna
