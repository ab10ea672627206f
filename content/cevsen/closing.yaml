lines:
  - arabic: اللَّهُمَّ رَبَّنَا خَلِّصْنَا وَأَجِرْنَا وَنَجِّنَا مِنَ النَّارِ
    transliteration: Allâhümme rabbenâ hallisnâ ve ecirnâ ve neccinâ mine'n-nâr
    tr: Allah'ım, Rabbimiz! Bizi ateşten kurtar, koru ve selâmete çıkar.
    en: O Allah, our Lord, free us, shelter us and save us from the Fire.
  - arabic: وَعَافِنَا وَاعْفُ عَنَّا وَأَدْخِلْنَا الْجَنَّةَ دَارَ قُدْسِكَ مَعَ الْأَبْرَارِ
    transliteration: Ve âfinâ va'fü annâ ve edhılne'l-cennete dâra kudsike mea'l-ebrâr
    tr: Bize âfiyet ver, bizi affet ve iyilerle birlikte mukaddes yurdun olan cennete koy.
    en: Grant us well-being, pardon us and admit us with the righteous to the Garden, Your holy abode.
  - arabic: بِعَفْوِكَ يَا مُجِيرُ بِفَضْلِكَ يَا غَفَّارُ
    transliteration: Biafvike yâ Mücîr, bifadlike yâ Ğaffâr
    tr: Affınla, ey koruyan! Lütfunla, ey çok bağışlayan!
    en: By Your pardon, O Protector; by Your grace, O Ever-Forgiving.
  - arabic: وَأَسْأَلُكَ بِحَقِّ هَٰذِهِ الْأَسْمَاءِ الْكَرِيمَةِ الشَّرِيفَةِ وَالصِّفَاتِ الْجَلِيلَةِ اللَّطِيفَةِ
    transliteration: Ve es'elüke bihakkı hâzihi'l-esmâi'l-kerîmeti'ş-şerîfeti ve's-sıfâti'l-celîleti'l-latîfeh
    tr: 'Bu değerli ve şerefli isimlerin, bu yüce ve latif sıfatların hakkı için Senden diliyorum:'
    en: I ask You, by these noble and honoured names and these majestic and gracious attributes,
  - arabic: أَنْ تُصَلِّيَ عَلَى سَيِّدِنَا مُحَمَّدٍ وَعَلَى آلِهِ وَصَحْبِهِ بِعَدَدِ حَسَنَاتِ مُحَمَّدٍ
    transliteration: En tusalliye alâ seyyidinâ Muhammedin ve alâ âlihî ve sahbihî biadedi hasenâti Muhammed
    tr: Efendimiz Muhammed'e, ailesine ve ashabına, Muhammed'in iyilikleri sayısınca salât eyle.
    en: To bless our master Muhammad, his family and his companions, as many times as Muhammad has good deeds.
  - arabic: بِسْمِ اللَّهِ حَسْبِيَ اللَّهُ لَا إِلَٰهَ إِلَّا اللَّهُ شَهِدَ اللَّهُ قُلْ هُوَ اللَّهُ
    transliteration: Bismi'llâh, hasbiya'llâh, lâ ilâhe illa'llâh, şehida'llâh, kul hüva'llâh
    tr: "Allah'ın adıyla. Allah bana yeter. Allah'tan başka ilâh yoktur. Allah şahittir. De ki: O, Allah'tır."
    en: 'In the name of Allah. Allah is enough for me. There is no god but Allah. Allah bears witness. Say: He is Allah.'
  - arabic: مَا شَاءَ اللَّهُ رَبِّيَ اللَّهُ تَبَارَكَ اللَّهُ تَعَالَى اللَّهُ تَوَكَّلْتُ عَلَى اللَّهِ
    transliteration: Mâ şâa'llâh, rabbiya'llâh, tebâraka'llâh, teâla'llâh, tevekkeltü ala'llâh
    tr: Allah'ın dilediği olur. Rabbim Allah'tır. Allah'ın bereketi sonsuzdur. Allah yücedir. Allah'a tevekkül ettim.
    en: What Allah wills comes to be. My Lord is Allah. Blessed is Allah. Exalted is Allah. I have put my trust in Allah.
  - arabic: فَسَيَكْفِيكَهُمُ اللَّهُ وَهُوَ السَّمِيعُ الْعَلِيمُ
    transliteration: Feseyekfîkehümü'llâhü ve hüve's-semîu'l-alîm
    tr: Onlara karşı Allah sana yetecektir. O her şeyi işitir, her şeyi bilir.
    en: Allah will be enough for you against them. He hears all and knows all.
  - arabic: سُبْحَانَكَ يَا لَا إِلَٰهَ إِلَّا أَنْتَ الْأَمَانُ الْأَمَانُ
    transliteration: Sübhâneke yâ lâ ilâhe illâ ente'l-emânü'l-emân
    tr: Sen her eksiklikten uzaksın, ey kendisinden başka ilâh olmayan! Aman diliyoruz, aman!
    en: Glory be to You, O You besides whom there is no god! Grant us safety, grant us safety!
  - arabic: لَا أُحْصِي ثَنَاءً عَلَيْكَ أَنْتَ كَمَا أَثْنَيْتَ عَلَى نَفْسِكَ
    transliteration: Lâ uhsî senâen aleyke ente kemâ esneyte alâ nefsik
    tr: Seni övmekle bitiremem. Sen kendini nasıl övdüysen öylesin.
    en: I cannot praise You in full. You are as You have praised Yourself.
  - arabic: يَا اللَّهُ يَا رَحْمَٰنُ يَا رَحِيمُ يَا غَفُورُ يَا شَكُورُ
    transliteration: Yâ Allâh, yâ Rahmân, yâ Rahîm, yâ Ğafûr, yâ Şekûr
    tr: Ey Allah, ey Rahmân, ey Rahîm, ey çok bağışlayan, ey az amele çok karşılık veren!
    en: O Allah, O All-Merciful, O Most Compassionate, O Most Forgiving, O Most Appreciative!
  - arabic: أَسْأَلُكَ بِمَا أَحْصَيْتَهُ عَلَيْكَ مِنْ أَسْمَائِكَ الْحُسْنَى وَصِفَاتِكَ الْعُلْيَا وَكَلِمَاتِكَ التَّامَّةِ
    transliteration: Es'elüke bimâ ahsaytehû aleyke min esmâike'l-hüsnâ ve sıfâtike'l-ulyâ ve kelimâtike't-tâmmeh
    tr: 'Zâtın için saydığın en güzel isimlerin, yüce sıfatların ve eksiksiz kelimelerinle Senden diliyorum:'
    en: I ask You, by all that You have counted as Yours of Your most beautiful names, Your highest attributes and Your perfect words,
  - arabic: أَنْ تَغْفِرَ لِي وَلِوَالِدَيَّ وَلِجَمِيعِ الْمُؤْمِنِينَ وَالْمُؤْمِنَاتِ وَالْمُسْلِمِينَ وَالْمُسْلِمَاتِ الْأَحْيَاءِ مِنْهُمْ وَالْأَمْوَاتِ
    transliteration: En tağfira lî ve livâlideyye ve licemîi'l-mü'minîne ve'l-mü'minâti ve'l-müslimîne ve'l-müslimâti'l-ahyâi minhüm ve'l-emvât
    tr: Beni, annemi babamı, hayatta olan ve vefat etmiş bütün mümin ve Müslüman erkeklerle kadınları bağışla.
    en: To forgive me, my parents and all believing and Muslim men and women, the living among them and the dead;
  - arabic: وَتَرْحَمَنَا رَحْمَةً تُغْنِينَا بِهَا عَنْ رَحْمَةِ مَنْ سِوَاكَ مِنْ خَلْقِكَ
    transliteration: Ve terhamenâ rahmeten tuğnînâ bihâ an rahmeti men sivâke min halkık
    tr: Bize öyle merhamet et ki yarattıklarından hiçbirinin merhametine muhtaç olmayalım.
    en: To show us such mercy that we need no mercy from any of Your creatures;
  - arabic: وَأَنْ تَقْضِيَ حَوَائِجَنَا وَتُعْطِيَنَا سُؤَالَنَا فِي الدُّنْيَا وَالْآخِرَةِ
    transliteration: Ve en takdıye havâicenâ ve tu'tıyenâ süâlenâ fi'd-dünyâ ve'l-âhırah
    tr: İhtiyaçlarımızı gider, dünyada ve âhirette istediklerimizi bize ver.
    en: To meet our needs and give us what we ask in this world and the next;
  - arabic: وَتَخْتِمَ لَنَا بِالسَّعَادَةِ وَالشَّهَادَةِ وَالْكَرَامَةِ وَالْبُشْرَى عِنْدَ فِرَاقِ الدُّنْيَا
    transliteration: Ve tahtime lenâ bi's-saâdeti ve'ş-şehâdeti ve'l-kerâmeti ve'l-büşrâ inde firâkı'd-dünyâ
    tr: Dünyadan ayrılırken sonumuzu saadet, şehadet, ikram ve müjde ile getir.
    en: To seal our lives with happiness, the testimony of faith, honour and good news when we leave this world;
  - arabic: وَتَجْزِيَ مُحَمَّدًا صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ عَنَّا مَا هُوَ أَهْلُهُ وَمُسْتَحِقُّهُ
    transliteration: Ve tecziye Muhammeden salla'llâhü aleyhi ve selleme annâ mâ hüve ehlühû ve müstehıkkuh
    tr: Muhammed'i (Allah ona salât ve selâm etsin) bizim adımıza, lâyık olduğu ve hak ettiği şekilde mükâfatlandır.
    en: To reward Muhammad, may Allah bless him and give him peace, on our behalf as he merits and deserves;
  - arabic: وَأَنْ لَا تَكِلَنَا عَلَى أَنْفُسِنَا طَرْفَةَ عَيْنٍ وَلَا إِلَى أَحَدٍ مِنْ خَلْقِكَ
    transliteration: Ve en lâ tekilenâ alâ enfüsinâ tarfete aynin ve lâ ilâ ehadin min halkık
    tr: Bizi göz açıp kapayıncaya kadar bile ne nefsimize ne de yarattıklarından birine bırak.
    en: Not to leave us to ourselves for the blink of an eye, nor to any of Your creatures;
  - arabic: وَتُصْلِحَ لَنَا شَأْنَنَا وَأَنْ تَحْرُسَنَا بِعَيْنِكَ الَّتِي لَا تَنَامُ
    transliteration: Ve tusliha lenâ şe'nenâ ve en tahrusenâ biaynike'lletî lâ tenâm
    tr: Hâlimizi düzelt ve bizi hiç uyumayan gözetiminle gözet.
    en: To set our affairs right and watch over us with Your eye that never sleeps;
  - arabic: وَتَحْفَظَنَا بِرُكْنِكَ الَّذِي لَا يُرَامُ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ
    transliteration: Ve tahfazanâ birüknike'llezî lâ yürâm, yâ ze'l-celâli ve'l-ikrâm
    tr: Bizi kimsenin sarsamayacağı himayenle koru, ey celâl ve ikram sahibi!
    en: To guard us with Your support that none can assail, O Lord of majesty and honour;
  - arabic: وَأَنْ تَصْرِفَ عَنَّا وَعَمَّنْ عُلِّقَ عَلَيْهِ هَٰذِهِ الْأَسْمَاءُ آفَةَ الْجِنِّ وَالْإِنْسِ وَالشَّيَاطِينِ
    transliteration: Ve en tasrife annâ ve ammen ullika aleyhi hâzihi'l-esmâü âfete'l-cinni ve'l-insi ve'ş-şeyâtîn
    tr: Bizden ve bu isimleri üzerinde taşıyanlardan cinlerin, insanların ve şeytanların zararını uzaklaştır.
    en: To turn away from us, and from those who carry these names, the harm of jinn, people and devils,
  - arabic: وَزَلْزَلَةَ الْأَرْضِ وَدَكْدَكَةَ الْجِبَالِ مِنْ خَشْيَتِهِ
    transliteration: Ve zelzelete'l-ardı ve dekdekete'l-cibâli min haşyetih
    tr: Yerin sarsılmasını ve Allah korkusundan dağların parçalanmasını da uzaklaştır.
    en: The quaking of the earth and the crumbling of the mountains in awe of Him,
  - arabic: وَآفَةَ الطَّاعُونِ وَالْوَبَاءِ وَعَيْنَ السُّوءِ وَوَجَعَ الْجَوَارِحِ وَسَائِرَ الْآفَاتِ
    transliteration: Ve âfete't-tâûni ve'l-vebâi ve ayne's-sûi ve vecea'l-cevârihi ve sâira'l-âfât
    tr: Veba ve salgın âfetini, kem gözü, beden ağrılarını ve diğer bütün âfetleri de uzaklaştır.
    en: The affliction of plague and epidemic, the evil eye, pain in the limbs and every other harm;
  - arabic: وَتَحْفَظَنَا مِنْ كُلِّ شَرٍّ وَسُوءٍ
    transliteration: Ve tahfazanâ min külli şerrin ve sû'
    tr: Bizi her şerden ve kötülükten koru.
    en: To keep us from every evil and ill;
  - arabic: وَتَرْزُقَنَا السَّلَامَةَ وَالْعَافِيَةَ وَالْخَيْرَ فِي الدُّنْيَا وَالْآخِرَةِ بِرَحْمَتِكَ يَا أَرْحَمَ الرَّاحِمِينَ
    transliteration: Ve terzukane's-selâmete ve'l-âfiyete ve'l-hayra fi'd-dünyâ ve'l-âhırah, birahmetike yâ erhame'r-râhimîn
    tr: Bize dünyada ve âhirette selâmet, âfiyet ve hayır nasip et. Rahmetinle, ey merhametlilerin en merhametlisi!
    en: And to grant us safety, well-being and good in this world and the next, by Your mercy, O Most Merciful of the merciful.
  - arabic: وَصَلَّى اللَّهُ عَلَى سَيِّدِنَا مُحَمَّدٍ وَآلِهِ وَصَحْبِهِ أَجْمَعِينَ
    transliteration: Ve salla'llâhü alâ seyyidinâ Muhammedin ve âlihî ve sahbihî ecmaîn
    tr: Allah, Efendimiz Muhammed'e, ailesine ve bütün ashabına salât etsin.
    en: May Allah bless our master Muhammad, his family and all his companions.
  - arabic: وَالْحَمْدُ لِلَّهِ رَبِّ الْعَالَمِينَ
    transliteration: Ve'l-hamdü lillâhi rabbi'l-âlemîn
    tr: Hamd, âlemlerin Rabbi olan Allah'a mahsustur.
    en: All praise belongs to Allah, Lord of the worlds.
