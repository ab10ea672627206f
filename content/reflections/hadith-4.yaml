- id: hadith-sorumluluk
  kind: hadith
  arabic: أَلَا فَكُلُّكُمْ رَاعٍ وَكُلُّكُمْ مَسْئُولٌ عَنْ رَعِيَّتِهِ
  text:
    tr: Dikkat edin! Her biriniz bir çobansınız ve her biriniz gözetimi altındakilerden sorumlusunuz.
    en: 'Take heed: each of you is a shepherd, and each of you will answer for those in your care.'
  source:
    tr: Buhârî 2554; Müslim 1829
    en: Bukhari 2554; Muslim 1829
  act:
    type: zikir
    ref: rabbena-heb-lena
    count: 3

- id: hadith-onuru-savunmak
  kind: hadith
  arabic: مَنْ رَدَّ عَنْ عِرْضِ أَخِيهِ رَدَّ اللَّهُ عَنْ وَجْهِهِ النَّارَ يَوْمَ الْقِيَامَةِ
  text:
    tr: Kim kardeşinin onurunu savunursa Allah da kıyamet günü ateşi onun yüzünden uzak tutar.
    en: If someone stands up for his brother's good name, Allah will keep the Fire from his face on the Day of Resurrection.
  source:
    tr: Tirmizî 1931
    en: Tirmidhi 1931
  act:
    type: zikir
    ref: rabbena-atina
    count: 7

- id: hadith-allah-yumusakligi-sever
  kind: hadith
  arabic: إِنَّ اللَّهَ رَفِيقٌ يُحِبُّ الرِّفْقَ، وَيُعْطِي عَلَى الرِّفْقِ مَا لَا يُعْطِي عَلَى الْعُنْفِ، وَمَا لَا يُعْطِي عَلَى مَا سِوَاهُ
  text:
    tr: Allah kullarına yumuşak davranır ve yumuşaklığı sever. Sertliğe de başka hiçbir şeye de vermediği karşılığı yumuşaklığa verir.
    en: Allah is gentle and loves gentleness. For gentleness He gives what He does not give for harshness, or for anything else.
  source:
    tr: Müslim 2593
    en: Muslim 2593
  act:
    type: read
    ref: '25:63-76'

- id: hadith-soz-ve-emanet
  kind: hadith
  arabic: 'آيَةُ الْمُنَافِقِ ثَلَاثٌ: إِذَا حَدَّثَ كَذَبَ، وَإِذَا وَعَدَ أَخْلَفَ، وَإِذَا اؤْتُمِنَ خَانَ'
  text:
    tr: 'Münafığı üç şey ele verir: Konuşunca yalan söyler, söz verince tutmaz, kendisine güvenilince hıyanet eder.'
    en: 'Three things mark a hypocrite: he lies when he speaks, breaks the promises he makes, and betrays the trust placed in him.'
  source:
    tr: Buhârî 33; Müslim 59
    en: Bukhari 33; Muslim 59
  act:
    type: zikir
    ref: kalp-sebati
    count: 7

- id: hadith-kotulugun-ardindan
  kind: hadith
  arabic: اتَّقِ اللَّهَ حَيْثُمَا كُنْتَ، وَأَتْبِعِ السَّيِّئَةَ الْحَسَنَةَ تَمْحُهَا، وَخَالِقِ النَّاسَ بِخُلُقٍ حَسَنٍ
  text:
    tr: Nerede olursan ol Allah'a karşı gelmekten sakın. Bir kötülük yaptıysan ardından iyilik yap ki onu silsin. İnsanlarla güzel ahlakla geçin.
    en: Be mindful of Allah wherever you are. After a bad deed do a good one, which will wipe it out. And live among people with good character.
  source:
    tr: Tirmizî 1987
    en: Tirmidhi 1987
  act:
    type: zikir
    ref: istigfar
    count: 33

- id: hadith-yoneticiye-dua
  kind: hadith
  arabic: اللَّهُمَّ مَنْ وَلِيَ مِنْ أَمْرِ أُمَّتِي شَيْئًا فَشَقَّ عَلَيْهِمْ فَاشْقُقْ عَلَيْهِ، وَمَنْ وَلِيَ مِنْ أَمْرِ أُمَّتِي شَيْئًا فَرَفَقَ بِهِمْ فَارْفُقْ بِهِ
  text:
    tr: Allah'ım! Ümmetimin bir işinin başına geçip de onlara zorluk çıkarana sen de zorluk ver. Ümmetimin bir işinin başına geçip de onlara yumuşak davranana sen de yumuşak davran.
    en: O Allah, if anyone is put in charge of any affair of my community and is hard on them, be hard on him. And if anyone is put in charge of any affair of my community and is gentle with them, be gentle with him.
  source:
    tr: Müslim 1828
    en: Muslim 1828
  act:
    type: zikir
    ref: salavat
    count: 33

- id: hadith-kalbe-bakar
  kind: hadith
  arabic: إِنَّ اللَّهَ لَا يَنْظُرُ إِلَى صُوَرِكُمْ وَأَمْوَالِكُمْ، وَلَٰكِنْ يَنْظُرُ إِلَى قُلُوبِكُمْ وَأَعْمَالِكُمْ
  text:
    tr: Allah sizin görünüşünüze ve servetinize değil, kalplerinize ve yaptıklarınıza bakar.
    en: It is not your appearance or your wealth that Allah looks at, but your hearts and what you do.
  source:
    tr: Müslim 2564
    en: Muslim 2564
  act:
    type: zikir
    ref: nefis-temizligi
    count: 3

- id: hadith-mumin-sovmez
  kind: hadith
  arabic: لَيْسَ الْمُؤْمِنُ بِالطَّعَّانِ وَلَا اللَّعَّانِ وَلَا الْفَاحِشِ وَلَا الْبَذِيءِ
  text:
    tr: Mümin, insanları karalayıp duran, lanet yağdıran, çirkin davranan ve ağzı bozuk biri değildir.
    en: A believer is not given to running people down or cursing them, and is neither indecent nor foul-mouthed.
  source:
    tr: Tirmizî 1977
    en: Tirmidhi 1977
  act:
    type: read
    ref: '104:1-9'

- id: hadith-bina-gibi
  kind: hadith
  arabic: إِنَّ الْمُؤْمِنَ لِلْمُؤْمِنِ كَالْبُنْيَانِ يَشُدُّ بَعْضُهُ بَعْضًا
  text:
    tr: Peygamberimiz, “Müminler birbirleri için, her parçası diğerini ayakta tutan bir yapı gibidir” buyurdu ve parmaklarını birbirine kenetledi.
    en: The Prophet said, “Believers are to one another like a building, each part holding up the rest,” and he laced his fingers together.
  source:
    tr: Buhârî 481; Müslim 2585
    en: Bukhari 481; Muslim 2585
  act:
    type: read
    ref: '103:1-3'
