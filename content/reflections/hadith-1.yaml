- id: hadith-zulmu-haram-kildim
  kind: hadith
  arabic: يَا عِبَادِي، إِنِّي حَرَّمْتُ الظُّلْمَ عَلَى نَفْسِي، وَجَعَلْتُهُ بَيْنَكُمْ مُحَرَّمًا، فَلَا تَظَالَمُوا
  text:
    tr: "Peygamberimiz, Allah'ın şöyle buyurduğunu bildirdi: “Kullarım! Ben zulmü kendime yasakladım, sizin aranızda da yasak kıldım. Öyleyse birbirinize zulmetmeyin.”"
    en: 'The Prophet related that Allah says: “My servants, I have ruled out injustice for Myself and have made it forbidden among you. So do not wrong one another.”'
  source:
    tr: Müslim 2577
    en: Muslim 2577
  act:
    type: zikir
    ref: yunus-duasi
    count: 33

- id: hadith-merhamet-edenler
  kind: hadith
  arabic: الرَّاحِمُونَ يَرْحَمُهُمُ الرَّحْمَٰنُ، ارْحَمُوا أَهْلَ الْأَرْضِ يَرْحَمْكُمْ مَنْ فِي السَّمَاءِ
  text:
    tr: Rahmân, merhametli olanlara merhamet eder. Siz yeryüzündekilere merhametli olun ki gökte olan da size merhamet etsin.
    en: The All-Merciful shows mercy to those who are merciful. Be merciful to those who live on earth, and the One in heaven will be merciful to you.
  source:
    tr: Ebû Dâvûd 4941
    en: Abu Dawud 4941
  act:
    type: zikir
    ref: rabbigfir-verham
    count: 7

- id: hadith-elinden-dilinden
  kind: hadith
  arabic: الْمُسْلِمُ مَنْ سَلِمَ الْمُسْلِمُونَ مِنْ لِسَانِهِ وَيَدِهِ، وَالْمُهَاجِرُ مَنْ هَجَرَ مَا نَهَى اللَّهُ عَنْهُ
  text:
    tr: Müslüman, dilinden de elinden de Müslümanlara zarar gelmeyen kişidir. Muhacir ise Allah'ın yasakladığını ardında bırakandır.
    en: A Muslim is someone whose tongue and hand do other Muslims no harm, and an emigrant is someone who leaves behind what Allah has forbidden.
  source:
    tr: Buhârî 10
    en: Bukhari 10
  act:
    type: read
    ref: '49:11-13'

- id: hadith-kardesi-icin-istemek
  kind: hadith
  arabic: لَا يُؤْمِنُ أَحَدُكُمْ حَتَّى يُحِبَّ لِأَخِيهِ مَا يُحِبُّ لِنَفْسِهِ
  text:
    tr: Sizden biri, kendisi için sevdiği şeyi kardeşi için de sevmedikçe tam iman etmiş olmaz.
    en: No one among you has complete faith until he wants for his brother the good that he wants for himself.
  source:
    tr: Buhârî 13; Müslim 45
    en: Bukhari 13; Muslim 45
  act:
    type: zikir
    ref: kardeslerimiz-icin
    count: 3

- id: hadith-zulum-karanliktir
  kind: hadith
  arabic: اتَّقُوا الظُّلْمَ، فَإِنَّ الظُّلْمَ ظُلُمَاتٌ يَوْمَ الْقِيَامَةِ
  text:
    tr: Haksızlık etmekten sakının; çünkü haksızlık, kıyamet günü kat kat karanlık olur.
    en: Keep away from wronging others, for on the Day of Resurrection wrongdoing will be darkness upon darkness.
  source:
    tr: Müslim 2578
    en: Muslim 2578
  act:
    type: zikir
    ref: rabbena-zalemna
    count: 7

- id: hadith-yumusaklik-susler
  kind: hadith
  arabic: إِنَّ الرِّفْقَ لَا يَكُونُ فِي شَيْءٍ إِلَّا زَانَهُ، وَلَا يُنْزَعُ مِنْ شَيْءٍ إِلَّا شَانَهُ
  text:
    tr: Yumuşaklık nerede bulunursa orayı güzelleştirir; nereden çekilip alınırsa orayı çirkin bırakır.
    en: Wherever gentleness is present it adds beauty, and wherever it is taken away it leaves a blemish.
  source:
    tr: Müslim 2594
    en: Muslim 2594
  act:
    type: read
    ref: '3:159'

- id: hadith-gercek-muflis
  kind: hadith
  arabic: إِنَّ الْمُفْلِسَ مِنْ أُمَّتِي يَأْتِي يَوْمَ الْقِيَامَةِ بِصَلَاةٍ وَصِيَامٍ وَزَكَاةٍ، وَيَأْتِي قَدْ شَتَمَ هَٰذَا، وَقَذَفَ هَٰذَا، وَأَكَلَ مَالَ هَٰذَا، وَسَفَكَ دَمَ هَٰذَا، وَضَرَبَ هَٰذَا، فَيُعْطَى هَٰذَا مِنْ حَسَنَاتِهِ، وَهَٰذَا مِنْ حَسَنَاتِهِ، فَإِنْ فَنِيَتْ حَسَنَاتُهُ قَبْلَ أَنْ يُقْضَى مَا عَلَيْهِ أُخِذَ مِنْ خَطَايَاهُمْ فَطُرِحَتْ عَلَيْهِ، ثُمَّ طُرِحَ فِي النَّارِ
  text:
    tr: Ümmetimin müflisi kıyamet günü namazla, oruçla, zekâtla gelir; ama birine sövmüş, birine iftira atmış, birinin malını yemiş, birinin kanını dökmüş, birini dövmüştür. Sevapları onlara dağıtılır. Borcu bitmeden sevapları tükenirse onların günahlarından alınıp ona yüklenir, sonra da ateşe atılır.
    en: The bankrupt of my community arrives on the Day of Resurrection with prayer, fasting and alms, yet has insulted one person, slandered another, taken one's property, shed another's blood and struck another. His good deeds are handed out to them. If these run out before his debt is paid, some of their sins are loaded onto him, and he is thrown into the Fire.
  source:
    tr: Müslim 2581
    en: Muslim 2581
  act:
    type: zikir
    ref: istigfar
    count: 100

- id: hadith-tek-beden
  kind: hadith
  arabic: مَثَلُ الْمُؤْمِنِينَ فِي تَوَادِّهِمْ وَتَرَاحُمِهِمْ وَتَعَاطُفِهِمْ مَثَلُ الْجَسَدِ، إِذَا اشْتَكَى مِنْهُ عُضْوٌ تَدَاعَى لَهُ سَائِرُ الْجَسَدِ بِالسَّهَرِ وَالْحُمَّى
  text:
    tr: 'Müminler aralarındaki sevgi, merhamet ve şefkatte tek bir beden gibidir: Bir organ ağrıyınca bedenin geri kalanı da uykusuz kalıp ateşlenerek onun derdine ortak olur.'
    en: 'In their love, mercy and care for each other, believers resemble a single body: when one part hurts, all the rest joins it in sleeplessness and fever.'
  source:
    tr: Buhârî 6011; Müslim 2586
    en: Bukhari 6011; Muslim 2586
  act:
    type: zikir
    ref: sifa-duasi
    count: 3

- id: hadith-mazlumun-duasi
  kind: hadith
  arabic: وَاتَّقِ دَعْوَةَ الْمَظْلُومِ، فَإِنَّهُ لَيْسَ بَيْنَهُ وَبَيْنَ اللَّهِ حِجَابٌ
  text:
    tr: Haksızlığa uğrayanın âhını almaktan sakın; çünkü onun duasıyla Allah arasında hiçbir perde yoktur.
    en: Beware the prayer of anyone who has been wronged, for no veil stands between it and Allah.
  source:
    tr: Buhârî 1496; Müslim 19
    en: Bukhari 1496; Muslim 19
  act:
    type: read
    ref: '14:42'

- id: hadith-guler-yuz
  kind: hadith
  arabic: لَا تَحْقِرَنَّ مِنَ الْمَعْرُوفِ شَيْئًا، وَلَوْ أَنْ تَلْقَى أَخَاكَ بِوَجْهٍ طَلْقٍ
  text:
    tr: Hiçbir iyiliği küçük görme; bu, kardeşini güler yüzle karşılamaktan ibaret olsa bile.
    en: Never think any kindness too small, even if it is only greeting your brother with a bright face.
  source:
    tr: Müslim 2626
    en: Muslim 2626
  act:
    type: read
    ref: '99:1-8'

- id: hadith-bugun-helallesin
  kind: hadith
  arabic: مَنْ كَانَتْ لَهُ مَظْلَمَةٌ لِأَخِيهِ مِنْ عِرْضِهِ أَوْ شَيْءٍ فَلْيَتَحَلَّلْهُ مِنْهُ الْيَوْمَ، قَبْلَ أَلَّا يَكُونَ دِينَارٌ وَلَا دِرْهَمٌ
  text:
    tr: Kim kardeşinin onuruna dokunmuş ya da başka bir konuda hakkını yemişse, altının da gümüşün de bulunmayacağı gün gelmeden, bugün onunla helalleşsin.
    en: Anyone who has wronged his brother, in his honour or in anything else, should settle it with him today, before a time comes when there is no gold or silver to pay with.
  source:
    tr: Buhârî 2449
    en: Bukhari 2449
  act:
    type: zikir
    ref: seyyidul-istigfar
    count: 1
