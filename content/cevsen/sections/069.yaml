invocations:
  - arabic: يَا حَيُّ قَبْلَ كُلِّ حَيٍّ
    transliteration: Yâ hayyü kable külli hayy
    tr: Ey her canlıdan önce diri olan
    en: O Living One before all that lives
  - arabic: يَا حَيُّ بَعْدَ كُلِّ حَيٍّ
    transliteration: Yâ hayyü ba'de külli hayy
    tr: Ey her canlıdan sonra diri kalan
    en: O Living One after all that lives
  - arabic: يَا حَيُّ الَّذِي لَا يُشْبِهُهُ شَيْءٌ
    transliteration: Yâ hayyü'llezî lâ yüşbihühû şey'
    tr: Ey hiçbir şeyin kendisine benzemediği Hay
    en: O Living One whom nothing resembles
  - arabic: يَا حَيُّ الَّذِي لَيْسَ كَمِثْلِهِ حَيٌّ
    transliteration: Yâ hayyü'llezî leyse kemislihî hayy
    tr: Ey hiçbir canlının kendisi gibi olmadığı Hay
    en: O Living One unlike any living being
  - arabic: يَا حَيُّ الَّذِي لَا يُشَارِكُهُ حَيٌّ
    transliteration: Yâ hayyü'llezî lâ yüşârikühû hayy
    tr: Ey hiçbir canlının kendisine ortak olmadığı Hay
    en: O Living One who has no living partner
  - arabic: يَا حَيُّ الَّذِي لَا يَحْتَاجُ إِلَى حَيٍّ
    transliteration: Yâ hayyü'llezî lâ yahtâcü ilâ hayy
    tr: Ey hiçbir canlıya muhtaç olmayan Hay
    en: O Living One who needs no living being
  - arabic: يَا حَيُّ الَّذِي يُمِيتُ كُلَّ حَيٍّ
    transliteration: Yâ hayyü'llezî yümîtü külle hayy
    tr: Ey her canlıya ölümü veren Hay
    en: O Living One who gives death to all that lives
  - arabic: يَا حَيُّ الَّذِي يَرْزُقُ كُلَّ حَيٍّ
    transliteration: Yâ hayyü'llezî yerzuku külle hayy
    tr: Ey her canlıya rızık veren Hay
    en: O Living One who provides for all that lives
  - arabic: يَا حَيُّ الَّذِي يُحْيِي الْمَوْتَى
    transliteration: Yâ hayyü'llezî yuhyi'l-mevtâ
    tr: Ey ölüleri dirilten Hay
    en: O Living One who revives the dead
  - arabic: يَا حَيُّ الَّذِي لَا يَمُوتُ
    transliteration: Yâ hayyü'llezî lâ yemût
    tr: Ey hiç ölmeyen Hay
    en: O Living One who never dies
refrain: neccina
