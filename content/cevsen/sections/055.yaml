invocations:
  - arabic: يَا مَنْ لَهُ الْمَثَلُ الْأَعْلَى
    transliteration: Yâ men lehü'l-meselü'l-a'lâ
    tr: Ey en yüce vasıf kendisinin olan
    en: O You to whom the highest description belongs
  - arabic: يَا مَنْ لَهُ الصِّفَاتُ الْعُلَى
    transliteration: Yâ men lehü's-sıfâtü'l-ulâ
    tr: Ey yüce sıfatlar kendisinin olan
    en: O You to whom the loftiest attributes belong
  - arabic: يَا مَنْ لَهُ الْآخِرَةُ وَالْأُولَى
    transliteration: Yâ men lehü'l-âhıratü ve'l-ûlâ
    tr: Ey âhiret de dünya da kendisinin olan
    en: O You to whom the next life and this one belong
  - arabic: يَا مَنْ لَهُ الْجَنَّةُ الْمَأْوَى
    transliteration: Yâ men lehü'l-cennetü'l-me'vâ
    tr: Ey Me'vâ cenneti kendisinin olan
    en: O You to whom the Garden of Refuge belongs
  - arabic: يَا مَنْ لَهُ النَّارُ وَاللَّظَى
    transliteration: Yâ men lehü'n-nâru ve'l-lazâ
    tr: Ey ateş ve alevi kendisinin olan
    en: O You to whom the Fire and the Blaze belong
  - arabic: يَا مَنْ لَهُ الْآيَاتُ الْكُبْرَى
    transliteration: Yâ men lehü'l-âyâtü'l-kübrâ
    tr: Ey en büyük âyetler kendisinin olan
    en: O You to whom the greatest signs belong
  - arabic: يَا مَنْ لَهُ الْأَسْمَاءُ الْحُسْنَى
    transliteration: Yâ men lehü'l-esmâü'l-hüsnâ
    tr: Ey en güzel isimler kendisinin olan
    en: O You to whom the most beautiful names belong
  - arabic: يَا مَنْ لَهُ الْحُكْمُ وَالْقَضَاءُ
    transliteration: Yâ men lehü'l-hükmü ve'l-kadâ'
    tr: Ey hüküm ve karar kendisinin olan
    en: O You to whom judgement and decree belong
  - arabic: يَا مَنْ لَهُ السَّمَاوَاتُ الْعُلَى
    transliteration: Yâ men lehü's-semâvâtü'l-ulâ
    tr: Ey yüce gökler kendisinin olan
    en: O You to whom the high heavens belong
  - arabic: يَا مَنْ لَهُ الْعَرْشُ وَالثَّرَى
    transliteration: Yâ men lehü'l-arşü ve's-serâ
    tr: Ey arş ve toprak kendisinin olan
    en: O You to whom the Throne and the soil belong
refrain: ecirna
