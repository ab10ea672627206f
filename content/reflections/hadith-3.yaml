- id: hadith-darginlik
  kind: hadith
  arabic: لَا يَحِلُّ لِرَجُلٍ أَنْ يَهْجُرَ أَخَاهُ فَوْقَ ثَلَاثِ لَيَالٍ، يَلْتَقِيَانِ، فَيُعْرِضُ هَٰذَا وَيُعْرِضُ هَٰذَا، وَخَيْرُهُمَا الَّذِي يَبْدَأُ بِالسَّلَامِ
  text:
    tr: Kişinin kardeşine üç geceden fazla küs durması, karşılaştıklarında her birinin yüzünü öte yana çevirmesi helal değildir. İkisinden hayırlısı, önce selam verendir.
    en: It is not lawful to shun one's brother for more than three nights, each turning away when they meet. The better of the two is the first to offer the greeting of peace.
  source:
    tr: Buhârî 6077; Müslim 2560
    en: Bukhari 6077; Muslim 2560
  act:
    type: zikir
    ref: kardeslerimiz-icin
    count: 7

- id: hadith-zalime-muhlet
  kind: hadith
  arabic: إِنَّ اللَّهَ لَيُمْلِي لِلظَّالِمِ، حَتَّى إِذَا أَخَذَهُ لَمْ يُفْلِتْهُ
  text:
    tr: Allah zalime süre tanır; ama onu bir kez yakaladı mı artık bırakmaz.
    en: Allah gives the wrongdoer time, but once He takes hold of him, He does not let him slip away.
  source:
    tr: Buhârî 4686; Müslim 2583
    en: Bukhari 4686; Muslim 2583
  act:
    type: zikir
    ref: hasbunallah
    count: 33

- id: hadith-hayir-soyle
  kind: hadith
  arabic: مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيَقُلْ خَيْرًا أَوْ لِيَصْمُتْ
  text:
    tr: Allah'a ve ahiret gününe inanan kişi ya iyi bir söz söylesin ya da sussun.
    en: Anyone who believes in Allah and the Last Day should say something good or else stay silent.
  source:
    tr: Buhârî 6018; Müslim 47
    en: Bukhari 6018; Muslim 47
  act:
    type: zikir
    ref: subhanallahi-ve-bihamdihi
    count: 100

- id: hadith-dul-ve-yoksul
  kind: hadith
  arabic: السَّاعِي عَلَى الْأَرْمَلَةِ وَالْمِسْكِينِ كَالْمُجَاهِدِ فِي سَبِيلِ اللَّهِ، أَوِ الْقَائِمِ اللَّيْلَ الصَّائِمِ النَّهَارَ
  text:
    tr: Dul kadının ve yoksulun ihtiyacı için koşturan kişi, Allah yolunda cihad eden ya da geceyi namazla, gündüzü oruçla geçiren gibidir.
    en: Someone who works to support a widow or a poor person is like one who strives in Allah's cause, or who prays through the night and fasts through the day.
  source:
    tr: Buhârî 5353; Müslim 2982
    en: Bukhari 5353; Muslim 2982
  act:
    type: read
    ref: '107:1-7'

- id: hadith-kusur-ortmek
  kind: hadith
  arabic: لَا يَسْتُرُ عَبْدٌ عَبْدًا فِي الدُّنْيَا إِلَّا سَتَرَهُ اللَّهُ يَوْمَ الْقِيَامَةِ
  text:
    tr: Dünyada bir başkasının kusurunu örten her kulun kusurunu Allah da kıyamet günü örter.
    en: Whenever one servant covers another's fault in this world, Allah covers his on the Day of Resurrection.
  source:
    tr: Müslim 2590
    en: Muslim 2590
  act:
    type: zikir
    ref: rabbigfir-verham
    count: 11

- id: hadith-zandan-sakinin
  kind: hadith
  arabic: إِيَّاكُمْ وَالظَّنَّ، فَإِنَّ الظَّنَّ أَكْذَبُ الْحَدِيثِ، وَلَا تَحَسَّسُوا، وَلَا تَجَسَّسُوا، وَلَا تَحَاسَدُوا، وَلَا تَدَابَرُوا، وَلَا تَبَاغَضُوا، وَكُونُوا عِبَادَ اللَّهِ إِخْوَانًا
  text:
    tr: Zandan uzak durun; çünkü zan, sözlerin en asılsızıdır. Kimseyi gizlice dinlemeyin, kusur araştırmayın; birbirinizi kıskanmayın, birbirinize sırt dönmeyin, kin beslemeyin. Ey Allah'ın kulları, kardeş olun.
    en: Stay away from suspicion, for it is the most untrue kind of talk. Do not eavesdrop or spy, and do not envy, turn your backs on or hate each other. Servants of Allah, be brothers.
  source:
    tr: Buhârî 6064; Müslim 2563
    en: Bukhari 6064; Muslim 2563
  act:
    type: zikir
    ref: felak
    count: 3

- id: hadith-yoldaki-diken
  kind: hadith
  arabic: بَيْنَمَا رَجُلٌ يَمْشِي بِطَرِيقٍ وَجَدَ غُصْنَ شَوْكٍ عَلَى الطَّرِيقِ فَأَخَّرَهُ، فَشَكَرَ اللَّهُ لَهُ فَغَفَرَ لَهُ
  text:
    tr: Bir adam yürürken yolun üstünde dikenli bir dal gördü ve onu kenara çekti. Allah onun bu davranışından hoşnut oldu ve onu bağışladı.
    en: A man walking along a road found a thorny branch in the way and moved it aside. Allah valued what he did and forgave him.
  source:
    tr: Buhârî 652; Müslim 1914
    en: Bukhari 652; Muslim 1914
  act:
    type: read
    ref: '99:7-8'

- id: hadith-musluman-kardestir
  kind: hadith
  arabic: الْمُسْلِمُ أَخُو الْمُسْلِمِ، لَا يَظْلِمُهُ وَلَا يَخْذُلُهُ، وَلَا يَحْقِرُهُ
  text:
    tr: Müslüman Müslümanın kardeşidir; ona haksızlık etmez, onu yüzüstü bırakmaz, onu küçük görmez.
    en: 'One Muslim is brother to another: he does him no wrong, never leaves him without help and never looks down on him.'
  source:
    tr: Müslim 2564
    en: Muslim 2564
  act:
    type: read
    ref: '49:10'

- id: hadith-borcluya-sure
  kind: hadith
  arabic: مَنْ أَنْظَرَ مُعْسِرًا، أَوْ وَضَعَ لَهُ، أَظَلَّهُ اللَّهُ يَوْمَ الْقِيَامَةِ تَحْتَ ظِلِّ عَرْشِهِ يَوْمَ لَا ظِلَّ إِلَّا ظِلُّهُ
  text:
    tr: Kim darda kalan borçluya süre tanır ya da borcundan indirirse Allah onu, kendi gölgesinden başka gölgenin olmadığı kıyamet gününde arşının gölgesine alır.
    en: If someone gives a struggling debtor more time or reduces the debt, Allah will shelter him in the shade of His Throne on the Day of Resurrection, when there is no shade but His.
  source:
    tr: Tirmizî 1306
    en: Tirmidhi 1306
  act:
    type: read
    ref: '2:280-281'

- id: hadith-akrabalik-bagi
  kind: hadith
  arabic: لَيْسَ الْوَاصِلُ بِالْمُكَافِئِ، وَلَٰكِنِ الْوَاصِلُ الَّذِي إِذَا قُطِعَتْ رَحِمُهُ وَصَلَهَا
  text:
    tr: Akrabalık bağını gözeten, yalnızca gördüğü iyiliğe karşılık veren değildir. Asıl gözeten, yakınları bağı kopardığında onu yeniden kurandır.
    en: Keeping family ties is more than returning favours. The one who truly keeps them is the one who mends them when relatives break them off.
  source:
    tr: Buhârî 5991
    en: Bukhari 5991
  act:
    type: zikir
    ref: rabbenagfirli
    count: 7

- id: hadith-alcak-gonulluluk
  kind: hadith
  arabic: وَإِنَّ اللَّهَ أَوْحَى إِلَيَّ أَنْ تَوَاضَعُوا حَتَّى لَا يَفْخَرَ أَحَدٌ عَلَى أَحَدٍ، وَلَا يَبْغِيَ أَحَدٌ عَلَى أَحَدٍ
  text:
    tr: 'Allah bana şunu vahyetti: Alçak gönüllü olun; öyle ki kimse kimseye karşı övünmesin, kimse kimsenin hakkını çiğnemesin.'
    en: Allah has revealed to me that you are to be humble, so that no one boasts over another and no one tramples on another.
  source:
    tr: Müslim 2865
    en: Muslim 2865
  act:
    type: zikir
    ref: allahu-ekber
    count: 33
