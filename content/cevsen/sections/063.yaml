invocations:
  - arabic: يَا دَائِمَ الْبَقَاءِ
    transliteration: Yâ dâime'l-bekâ'
    tr: Ey varlığı sonsuza dek süren
    en: O You who endure for ever
  - arabic: يَا غَافِرَ الْخَطَاءِ
    transliteration: Yâ ğâfira'l-hatâ'
    tr: Ey hatayı bağışlayan
    en: O Forgiver of error
  - arabic: يَا سَامِعَ الدُّعَاءِ
    transliteration: Yâ sâmia'd-duâ'
    tr: Ey duayı işiten
    en: O Hearer of prayer
  - arabic: يَا وَاسِعَ الْعَطَاءِ
    transliteration: Yâ vâsia'l-atâ'
    tr: Ey bağışı geniş olan
    en: O You whose giving is vast
  - arabic: يَا رَافِعَ السَّمَاءِ
    transliteration: Yâ râfia's-semâ'
    tr: Ey göğü yükselten
    en: O Raiser of the sky
  - arabic: يَا كَاشِفَ الْبَلَاءِ
    transliteration: Yâ kâşife'l-belâ'
    tr: Ey belâyı kaldıran
    en: O Remover of affliction
  - arabic: يَا عَظِيمَ الثَّنَاءِ
    transliteration: Yâ azîme's-senâ'
    tr: Ey övgüsü büyük olan
    en: O You whose praise is great
  - arabic: يَا قَدِيمَ السَّنَاءِ
    transliteration: Yâ kadîme's-senâ'
    tr: Ey yüceliği ezelî olan
    en: O You whose eminence is eternal
  - arabic: يَا كَثِيرَ الْوَفَاءِ
    transliteration: Yâ kesîra'l-vefâ'
    tr: Ey vefası çok olan
    en: O You who abound in faithfulness
  - arabic: يَا شَرِيفَ الْجَزَاءِ
    transliteration: Yâ şerîfe'l-cezâ'
    tr: Ey mükâfatı şerefli olan
    en: O You whose reward is noble
refrain: neccina
