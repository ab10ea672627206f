- id: hadith-asil-guclu
  kind: hadith
  arabic: لَيْسَ الشَّدِيدُ بِالصُّرَعَةِ، إِنَّمَا الشَّدِيدُ الَّذِي يَمْلِكُ نَفْسَهُ عِنْدَ الْغَضَبِ
  text:
    tr: Güçlü, güreşte herkesi yere seren değildir. Asıl güçlü, öfkelendiğinde kendini tutabilendir.
    en: Strength is not throwing others to the ground. The strong person is the one who stays master of himself in anger.
  source:
    tr: Buhârî 6114; Müslim 2609
    en: Bukhari 6114; Muslim 2609
  act:
    type: zikir
    ref: la-havle
    count: 33

- id: hadith-sikinti-gidermek
  kind: hadith
  arabic: مَنْ نَفَّسَ عَنْ مُؤْمِنٍ كُرْبَةً مِنْ كُرَبِ الدُّنْيَا نَفَّسَ اللَّهُ عَنْهُ كُرْبَةً مِنْ كُرَبِ يَوْمِ الْقِيَامَةِ
  text:
    tr: Kim bir mümini dünya dertlerinin birinden kurtarıp ona nefes aldırırsa Allah da onu kıyamet gününün dertlerinden birinden kurtarır.
    en: If someone lifts one of this world's troubles from a believer, Allah will lift from him one of the troubles of the Day of Resurrection.
  source:
    tr: Müslim 2699
    en: Muslim 2699
  act:
    type: zikir
    ref: sikinti-aninda
    count: 3

- id: hadith-adil-olanlar
  kind: hadith
  arabic: إِنَّ الْمُقْسِطِينَ عِنْدَ اللَّهِ عَلَى مَنَابِرَ مِنْ نُورٍ، عَنْ يَمِينِ الرَّحْمَٰنِ عَزَّ وَجَلَّ، وَكِلْتَا يَدَيْهِ يَمِينٌ، الَّذِينَ يَعْدِلُونَ فِي حُكْمِهِمْ وَأَهْلِيهِمْ وَمَا وَلُوا
  text:
    tr: Adil olanlar Allah katında, yüce Rahmân'ın sağında, nurdan minberler üzerindedir; O'nun iki eli de sağdır. Onlar kararlarında, ailelerinde ve üstlendikleri işlerde adaleti gözetenlerdir.
    en: The just will be with Allah on platforms of light, at the right of the All-Merciful, mighty and majestic, and both His hands are right. They are those who are fair in their judgements, with their families and in all that is in their charge.
  source:
    tr: Müslim 1827
    en: Muslim 1827
  act:
    type: read
    ref: '4:135'

- id: hadith-yetimi-gozeten
  kind: hadith
  arabic: أَنَا وَكَافِلُ الْيَتِيمِ فِي الْجَنَّةِ هَٰكَذَا
  text:
    tr: 'Peygamberimiz işaret parmağıyla orta parmağını göstererek şöyle buyurdu: “Yetimin bakımını üstlenen kişiyle ben cennette işte böyleyiz.”'
    en: 'Showing his index and middle fingers, the Prophet said: “In Paradise, I and the one who takes care of an orphan will be like this.”'
  source:
    tr: Buhârî 6005
    en: Bukhari 6005
  act:
    type: read
    ref: '93:1-11'

- id: hadith-kolaylastirin
  kind: hadith
  arabic: يَسِّرُوا وَلَا تُعَسِّرُوا، وَبَشِّرُوا وَلَا تُنَفِّرُوا
  text:
    tr: Kolaylık gösterin, zorluk çıkarmayın. Müjde verin, insanları soğutmayın.
    en: Make things easy, not hard. Bring good news, and do not drive people away.
  source:
    tr: Buhârî 69
    en: Bukhari 69
  act:
    type: zikir
    ref: insirah
    count: 1

- id: hadith-aldatan
  kind: hadith
  arabic: مَنْ غَشَّ فَلَيْسَ مِنِّي
  text:
    tr: 'Peygamberimiz, ıslanmış tahılı yığının altında bırakan satıcıya şöyle buyurdu: “Aldatan benden değildir.”'
    en: 'To a seller who had left wet grain hidden inside the heap, the Prophet said: “Anyone who cheats does not belong with me.”'
  source:
    tr: Müslim 102
    en: Muslim 102
  act:
    type: read
    ref: '83:1-6'

- id: hadith-affeden-yucelir
  kind: hadith
  arabic: مَا نَقَصَتْ صَدَقَةٌ مِنْ مَالٍ، وَمَا زَادَ اللَّهُ عَبْدًا بِعَفْوٍ إِلَّا عِزًّا، وَمَا تَوَاضَعَ أَحَدٌ لِلَّهِ إِلَّا رَفَعَهُ اللَّهُ
  text:
    tr: Sadaka vermekle mal azalmaz. Allah, affeden kulunun ancak şerefini artırır. Kim Allah için alçak gönüllü olursa Allah onu yükseltir.
    en: Giving charity never makes wealth less. When a servant forgives, Allah only adds to his honour. And whoever is humble for Allah's sake, Allah lifts him up.
  source:
    tr: Müslim 2588
    en: Muslim 2588
  act:
    type: read
    ref: '42:40-43'

- id: hadith-komsu-hakki
  kind: hadith
  arabic: مَا زَالَ يُوصِينِي جِبْرِيلُ بِالْجَارِ، حَتَّى ظَنَنْتُ أَنَّهُ سَيُوَرِّثُهُ
  text:
    tr: Cebrâil bana komşuyu gözetmemi o kadar çok öğütledi ki ona mirastan pay verecek sandım.
    en: Gabriel urged me so often to care for the neighbour that I thought he would give the neighbour a share of the inheritance.
  source:
    tr: Buhârî 6014
    en: Bukhari 6014
  act:
    type: read
    ref: '4:36'

- id: hadith-giybet
  kind: hadith
  arabic: إِنْ كَانَ فِيهِ مَا تَقُولُ فَقَدِ اغْتَبْتَهُ، وَإِنْ لَمْ يَكُنْ فِيهِ فَقَدْ بَهَتَّهُ
  text:
    tr: 'Peygamberimiz gıybeti, kardeşini hoşlanmayacağı bir şeyle anmak diye tarif etti. “Ya söylediğim onda varsa?” denince şöyle buyurdu: “Söylediğin onda varsa gıybetini ettin; yoksa ona iftira attın.”'
    en: 'The Prophet defined backbiting as saying of your brother what he would dislike. Asked, “What if it is true of him?”, he said: “If it is true, you have backbitten him. If it is not, you have slandered him.”'
  source:
    tr: Müslim 2589
    en: Muslim 2589
  act:
    type: zikir
    ref: meclisten-kalkarken
    count: 1

- id: hadith-insanlara-merhamet
  kind: hadith
  arabic: مَنْ لَا يَرْحَمِ النَّاسَ لَا يَرْحَمْهُ اللَّهُ عَزَّ وَجَلَّ
  text:
    tr: Kim insanlara acımazsa yüce Allah da ona acımaz.
    en: If someone shows people no mercy, Allah, mighty and majestic, will show him none.
  source:
    tr: Müslim 2319
    en: Muslim 2319
  act:
    type: zikir
    ref: fatiha
    count: 1

- id: hadith-alisveriste-kolaylik
  kind: hadith
  arabic: رَحِمَ اللَّهُ رَجُلًا سَمْحًا إِذَا بَاعَ، وَإِذَا اشْتَرَى، وَإِذَا اقْتَضَى
  text:
    tr: Satarken de alırken de alacağını isterken de anlayışlı davranan kişiye Allah rahmet etsin.
    en: May Allah have mercy on a person who is gracious in selling, in buying and in asking for what he is owed.
  source:
    tr: Buhârî 2076
    en: Bukhari 2076
  act:
    type: zikir
    ref: helal-rizik
    count: 7
