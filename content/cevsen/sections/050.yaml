invocations:
  - arabic: يَا مَنْ يَرَى وَلَا يُرَى
    transliteration: Yâ men yerâ ve lâ yürâ
    tr: Ey gören, kendisi görülmeyen
    en: O You who see and are not seen
  - arabic: يَا مَنْ يَخْلُقُ وَلَا يُخْلَقُ
    transliteration: Yâ men yahluku ve lâ yuhlak
    tr: Ey yaratan, kendisi yaratılmayan
    en: O You who create and are not created
  - arabic: يَا مَنْ يَهْدِي وَلَا يُهْدَى
    transliteration: Yâ men yehdî ve lâ yühdâ
    tr: Ey yol gösteren, yol gösterilmeye muhtaç olmayan
    en: O You who guide and are not guided
  - arabic: يَا مَنْ يُحْيِي وَلَا يُحْيَا
    transliteration: Yâ men yuhyî ve lâ yuhyâ
    tr: Ey hayat veren, hayatını kimseden almayan
    en: O You who give life and are not given life
  - arabic: يَا مَنْ يُطْعِمُ وَلَا يُطْعَمُ
    transliteration: Yâ men yut'imü ve lâ yut'am
    tr: Ey doyuran, doyurulmaya muhtaç olmayan
    en: O You who feed and are not fed
  - arabic: يَا مَنْ يُجِيرُ وَلَا يُجَارُ
    transliteration: Yâ men yücîru ve lâ yücâr
    tr: Ey himaye eden, himayeye muhtaç olmayan
    en: O You who protect and are not protected
  - arabic: يَا مَنْ يَقْضِي وَلَا يُقْضَى عَلَيْهِ
    transliteration: Yâ men yakdî ve lâ yukdâ aleyh
    tr: Ey karar veren, hakkında karar verilemeyen
    en: O You who decree and are subject to no decree
  - arabic: يَا مَنْ يَحْكُمُ وَلَا يُحْكَمُ عَلَيْهِ
    transliteration: Yâ men yahkümü ve lâ yuhkemü aleyh
    tr: Ey hükmeden, kendisine hükmedilemeyen
    en: O You who judge and are not judged
  - arabic: يَا مَنْ لَمْ يَلِدْ وَلَمْ يُولَدْ
    transliteration: Yâ men lem yelid ve lem yûled
    tr: Ey doğurmamış ve doğmamış olan
    en: O You who have no child and were not born
  - arabic: وَلَمْ يَكُنْ لَهُ كُفُوًا أَحَدٌ
    transliteration: Ve lem yekün lehû küfüven ehad
    tr: Ve hiçbir dengi bulunmayan
    en: And to whom no one is equal
refrain: ecirna
