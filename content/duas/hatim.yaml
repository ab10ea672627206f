- id: hatim-duasi
  title:
    tr: Hatim duası
    en: Prayer on completing the Qur'an
  arabic: رَبَّنَا تَقَبَّلْ مِنَّا إِنَّكَ أَنْتَ السَّمِيعُ الْعَلِيمُ، وَتُبْ عَلَيْنَا إِنَّكَ أَنْتَ التَّوَّابُ الرَّحِيمُ. اللَّهُمَّ زَيِّنَّا بِزِينَةِ الْقُرْآنِ، وَأَكْرِمْنَا بِكَرَامَةِ الْقُرْآنِ، وَأَدْخِلْنَا الْجَنَّةَ بِشَفَاعَةِ الْقُرْآنِ. اللَّهُمَّ اجْعَلِ الْقُرْآنَ لَنَا فِي الدُّنْيَا قَرِينًا، وَفِي الْقَبْرِ مُؤْنِسًا، وَفِي الْقِيَامَةِ شَفِيعًا، وَعَلَى الصِّرَاطِ نُورًا، وَإِلَى الْجَنَّةِ رَفِيقًا، وَمِنَ النَّارِ سِتْرًا وَحِجَابًا، وَإِلَى الْخَيْرَاتِ كُلِّهَا دَلِيلًا وَإِمَامًا. اللَّهُمَّ اغْفِرْ لَنَا وَلِوَالِدِينَا وَلِلْمُؤْمِنِينَ وَالْمُؤْمِنَاتِ، الْأَحْيَاءِ مِنْهُمْ وَالْأَمْوَاتِ، بِرَحْمَتِكَ يَا أَرْحَمَ الرَّاحِمِينَ
  transliteration: Rabbenâ tekabbel minnâ inneke ente's-semîu'l-alîm, ve tüb aleynâ inneke ente't-tevvâbü'r-rahîm. Allâhümme zeyyinnâ bi-zîneti'l-Kur'ân, ve ekrimnâ bi-kerâmeti'l-Kur'ân, ve edhilne'l-cennete bi-şefâati'l-Kur'ân. Allâhümmec'ali'l-Kur'âne lenâ fi'd-dünyâ karînâ, ve fi'l-kabri mü'nisâ, ve fi'l-kıyâmeti şefîâ, ve ale's-sırâtı nûrâ, ve ile'l-cenneti refîkâ, ve mine'n-nâri sitran ve hicâbâ, ve ile'l-hayrâti küllihâ delîlen ve imâmâ. Allâhümmağfir lenâ ve li-vâlidînâ ve li'l-mü'minîne ve'l-mü'minât, el-ahyâi minhüm ve'l-emvât, bi-rahmetike yâ erhame'r-râhimîn
  meaning:
    tr: Rabbimiz! Bizden kabul buyur; işiten de bilen de sensin. Tövbemizi kabul et; tövbeleri kabul eden, merhameti bol olan sensin. Allah'ım! Bizi Kur'an'ın güzelliğiyle süsle, Kur'an'ın şerefiyle şereflendir, Kur'an'ın şefaatiyle cennete koy. Allah'ım! Kur'an'ı bize dünyada arkadaş, kabirde can yoldaşı, kıyamette şefaatçi, sıratta ışık, cennet yolunda dost, ateşe karşı örtü ve perde, bütün iyiliklere rehber ve önder eyle. Allah'ım! Bizi, anne babalarımızı, hayatta olan ve vefat eden bütün mümin erkek ve kadınları rahmetinle bağışla, ey merhametlilerin en merhametlisi!
    en: Our Lord, accept this from us; You hear all and know all. Accept our repentance; You are ever relenting and merciful. O Allah, adorn us with the beauty of the Qur'an, honour us with its honour, and admit us to Paradise through its intercession. O Allah, make the Qur'an our companion in this world, our comfort in the grave, our intercessor at the Resurrection, our light on the Bridge, our friend on the way to Paradise, a cover and a screen from the Fire, and our guide and leader to all that is good. O Allah, forgive us, our parents and all believing men and women, the living and the dead, by Your mercy, O most merciful of all.
  source:
    tr: Geleneksel hatim dualarından derleme
    en: Compiled from traditional completion prayers
  defaultCount: 1
  note:
    tr: Hatim duasının belirlenmiş tek bir metni yoktur; kendi dilinizde de dua edebilirsiniz.
    en: There is no single fixed text for this prayer; you may also pray in your own words.

- id: kisa-hatim-duasi
  title:
    tr: Kısa hatim duası
    en: A short completion prayer
  arabic: اللَّهُمَّ ارْحَمْنِي بِالْقُرْآنِ، وَاجْعَلْهُ لِي إِمَامًا وَنُورًا وَهُدًى وَرَحْمَةً. اللَّهُمَّ ذَكِّرْنِي مِنْهُ مَا نَسِيتُ، وَعَلِّمْنِي مِنْهُ مَا جَهِلْتُ، وَارْزُقْنِي تِلَاوَتَهُ آنَاءَ اللَّيْلِ وَأَطْرَافَ النَّهَارِ، وَاجْعَلْهُ لِي حُجَّةً يَا رَبَّ الْعَالَمِينَ
  transliteration: Allâhümmerhamnî bi'l-Kur'ân, vec'alhü lî imâmen ve nûran ve hüden ve rahmeh. Allâhümme zekkirnî minhü mâ nesîtü ve allimnî minhü mâ cehiltü, verzuknî tilâvetehû ânâe'l-leyli ve etrâfe'n-nehâr, vec'alhü lî hucceten yâ rabbe'l-âlemîn
  meaning:
    tr: Allah'ım! Kur'an ile bana merhamet et; onu bana önder, ışık, rehber ve rahmet kıl. Allah'ım! Ondan unuttuğumu bana hatırlat, bilmediğimi öğret. Gece saatlerinde ve günün iki ucunda onu okumayı bana nasip et. Onu lehime delil eyle, ey âlemlerin Rabbi!
    en: O Allah, have mercy on me through the Qur'an, and make it my leader, light, guidance and mercy. O Allah, remind me of what I have forgotten of it and teach me what I do not know. Let me recite it in the hours of the night and at both ends of the day, and make it a proof in my favour, O Lord of the worlds.
  source:
    tr: Geleneksel hatim duası
    en: Traditional completion prayer
  defaultCount: 1

- id: subhane-rabbike
  title:
    tr: Duayı bitirirken
    en: On closing a prayer
  verses: '37:180-182'
  transliteration: Sübhâne rabbike rabbi'l-izzeti ammâ yasifûn. Ve selâmün ale'l-mürselîn. Ve'l-hamdü lillâhi rabbi'l-âlemîn
  source:
    tr: Sâffât 37:180-182
    en: Qur'an 37:180-182
  defaultCount: 1
  note:
    tr: Kur'an okumayı ve duayı bu âyetlerle bitirmek âdettir.
    en: It is customary to end a recitation or a prayer with these verses.
