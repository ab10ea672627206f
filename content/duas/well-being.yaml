- id: sifa-duasi
  title:
    tr: Şifa duası
    en: Prayer for healing
  arabic: أَذْهِبِ الْبَاسَ رَبَّ النَّاسِ، وَاشْفِ أَنْتَ الشَّافِي، لَا شِفَاءَ إِلَّا شِفَاؤُكَ، شِفَاءً لَا يُغَادِرُ سَقَمًا
  transliteration: Ezhibi'l-bâse rabbe'n-nâs, veşfi ente'ş-şâfî, lâ şifâe illâ şifâüke, şifâen lâ yüğâdiru sekamâ
  meaning:
    tr: Ey insanların Rabbi! Bu sıkıntıyı gider. Şifa ver; şifayı veren sensin, seninkinden başka şifa yoktur. Geride hastalık bırakmayan bir şifa ver.
    en: 'Lord of all people, take away this suffering. Heal, for You are the Healer and there is no healing but Yours: a healing that leaves no illness behind.'
  source:
    tr: Buhârî 5750; Müslim 2191
    en: Bukhari 5750; Muslim 2191
  defaultCount: 1
  note:
    tr: Peygamberimiz hasta ziyaretinde böyle dua ederdi.
    en: The Prophet prayed in these words when he visited the sick.

- id: hasta-ziyareti
  title:
    tr: Hasta ziyaretinde
    en: At the bedside of the sick
  arabic: أَسْأَلُ اللَّهَ الْعَظِيمَ رَبَّ الْعَرْشِ الْعَظِيمِ أَنْ يَشْفِيَكَ
  transliteration: Es'elüllâhe'l-azîme rabbe'l-arşi'l-azîmi en yeşfiyek
  meaning:
    tr: Büyük arşın Rabbi olan yüce Allah'tan sana şifa vermesini dilerim.
    en: I ask Allah the Mighty, Lord of the mighty Throne, to heal you.
  source:
    tr: Ebû Dâvûd 3106; Tirmizî 2083
    en: Abu Dawud 3106; Tirmidhi 2083
  defaultCount: 7
  note:
    tr: Hastanın yanında yedi defa okunur.
    en: Said seven times beside the person who is ill.

- id: agri-icin
  title:
    tr: Ağrı hissedince
    en: When in pain
  arabic: أَعُوذُ بِاللَّهِ وَقُدْرَتِهِ مِنْ شَرِّ مَا أَجِدُ وَأُحَاذِرُ
  transliteration: Eûzü billâhi ve kudretihî min şerri mâ ecidü ve uhâzir
  meaning:
    tr: Duyduğum acının ve korktuğum şeyin kötülüğünden Allah'a ve O'nun kudretine sığınırım.
    en: I take refuge in Allah and His power from the harm of what I feel and what I fear.
  source:
    tr: Müslim 2202
    en: Muslim 2202
  defaultCount: 7
  note:
    tr: El ağrıyan yere konur, üç defa “Bismillâh” denir, ardından bu dua yedi defa okunur.
    en: Place a hand where it hurts, say “Bismillah” three times, then say this seven times.

- id: cebrailin-duasi
  title:
    tr: Cebrâil'in okuduğu dua
    en: Gabriel's prayer for the Prophet
  arabic: بِاسْمِ اللَّهِ أَرْقِيكَ، مِنْ كُلِّ شَيْءٍ يُؤْذِيكَ، مِنْ شَرِّ كُلِّ نَفْسٍ أَوْ عَيْنِ حَاسِدٍ، اللَّهُ يَشْفِيكَ، بِاسْمِ اللَّهِ أَرْقِيكَ
  transliteration: Bismillâhi erkîke, min külli şey'in yü'zîke, min şerri külli nefsin ev ayni hâsid. Allâhü yeşfîke, bismillâhi erkîk
  meaning:
    tr: Seni inciten her şeye, her canın ve kıskanç gözün kötülüğüne karşı sana Allah'ın adıyla okuyorum. Allah sana şifa versin. Sana Allah'ın adıyla okuyorum.
    en: In the name of Allah I pray over you, against all that hurts you and against the harm of every soul or envious eye. May Allah heal you. In the name of Allah I pray over you.
  source:
    tr: Müslim 2186
    en: Muslim 2186
  defaultCount: 1

- id: eyyub-duasi
  title:
    tr: Hz. Eyyûb'un duası
    en: The prayer of Job
  verses: '21:83'
  words:
    - 5
    - 10
  transliteration: Ennî messeniye'd-durru ve ente erhamü'r-râhimîn
  meaning:
    tr: Bana bir dert dokundu; sen ise merhametlilerin en merhametlisisin.
    en: Suffering has come upon me, and You are the most merciful of all who show mercy.
  source:
    tr: Enbiyâ 21:83
    en: Qur'an 21:83
  defaultCount: 1

- id: afiyet-duasi
  title:
    tr: Âfiyet duası
    en: For well-being
  arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَافِيَةَ فِي الدُّنْيَا وَالْآخِرَةِ، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي
  transliteration: Allâhümme innî es'elüke'l-âfiyete fi'd-dünyâ ve'l-âhireh. Allâhümme innî es'elüke'l-afve ve'l-âfiyete fî dînî ve dünyâye ve ehlî ve mâlî
  meaning:
    tr: Allah'ım! Senden dünyada ve ahirette esenlik dilerim. Allah'ım! Dinim, dünyam, ailem ve malım için senden af ve esenlik dilerim.
    en: O Allah, I ask You for well-being in this world and the next. O Allah, I ask You for pardon and well-being in my faith, my daily life, my family and my possessions.
  source:
    tr: Ebû Dâvûd 5074; İbn Mâce 3871
    en: Abu Dawud 5074; Ibn Majah 3871
  defaultCount: 1
  note:
    tr: Peygamberimizin sabah akşam okuduğu duanın ilk bölümüdür.
    en: The first part of a prayer that the Prophet said every morning and evening.

- id: sikinti-aninda
  title:
    tr: Sıkıntı anında
    en: In distress
  arabic: لَا إِلَٰهَ إِلَّا اللَّهُ الْعَظِيمُ الْحَلِيمُ، لَا إِلَٰهَ إِلَّا اللَّهُ رَبُّ الْعَرْشِ الْعَظِيمِ، لَا إِلَٰهَ إِلَّا اللَّهُ رَبُّ السَّمَاوَاتِ وَرَبُّ الْأَرْضِ وَرَبُّ الْعَرْشِ الْكَرِيمِ
  transliteration: Lâ ilâhe illallâhü'l-azîmü'l-halîm. Lâ ilâhe illallâhü rabbü'l-arşi'l-azîm. Lâ ilâhe illallâhü rabbü's-semâvâti ve rabbü'l-ardı ve rabbü'l-arşi'l-kerîm
  meaning:
    tr: Yüce ve halîm olan Allah'tan başka ilah yoktur. Büyük arşın Rabbi Allah'tan başka ilah yoktur. Göklerin Rabbi, yerin Rabbi ve şerefli arşın Rabbi Allah'tan başka ilah yoktur.
    en: There is no god but Allah, the Mighty, the Forbearing. There is no god but Allah, Lord of the mighty Throne. There is no god but Allah, Lord of the heavens, Lord of the earth and Lord of the noble Throne.
  source:
    tr: Buhârî 6346; Müslim 2730
    en: Bukhari 6346; Muslim 2730
  defaultCount: 1

- id: insirah
  title:
    tr: İnşirâh sûresi
    en: Surah ash-Sharh
  verses: '94:1-8'
  transliteration: Elem neşrah leke sadrak. Ve vada'nâ anke vizrak. Ellezî enkada zahrak. Ve rafa'nâ leke zikrak. Fe-inne mea'l-usri yüsrâ. İnne mea'l-usri yüsrâ. Fe-izâ ferağte fensab. Ve ilâ rabbike ferğab
  source:
    tr: İnşirâh 94:1-8
    en: Qur'an 94:1-8
  defaultCount: 1
  note:
    tr: Gönül darlığında okunması âdettir.
    en: Customarily recited when the heart feels heavy.

- id: hasbiyallah
  title:
    tr: Hasbiyallah
    en: Allah is enough for me
  verses: '9:129'
  words:
    - 4
    - 15
  transliteration: Hasbiyallâhü lâ ilâhe illâ hû, aleyhi tevekkeltü ve hüve rabbü'l-arşi'l-azîm
  meaning:
    tr: Allah bana yeter. O'ndan başka ilah yoktur. Ben O'na dayandım; büyük arşın Rabbi O'dur.
    en: Allah is enough for me. There is no god but Him. On Him I rely, and He is Lord of the mighty Throne.
  source:
    tr: Tevbe 9:129
    en: Qur'an 9:129
  defaultCount: 7

- id: musibet-aninda
  title:
    tr: Kayıp ve musibet anında
    en: In loss and grief
  arabic: إِنَّا لِلَّهِ وَإِنَّا إِلَيْهِ رَاجِعُونَ، اللَّهُمَّ أْجُرْنِي فِي مُصِيبَتِي، وَأَخْلِفْ لِي خَيْرًا مِنْهَا
  transliteration: İnnâ lillâhi ve innâ ileyhi râciûn. Allâhümme'cürnî fî musîbetî ve ahlif lî hayran minhâ
  meaning:
    tr: Biz Allah'a aitiz ve O'na döneceğiz. Allah'ım! Başıma gelen bu acıdan dolayı bana sevap ver ve ardından bana daha hayırlısını nasip et.
    en: We belong to Allah, and to Him we return. O Allah, reward me in my loss and give me something better after it.
  source:
    tr: Müslim 918
    en: Muslim 918
  defaultCount: 1

- id: cocuklar-icin
  title:
    tr: Çocukların korunması için
    en: For the protection of children
  arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ، مِنْ كُلِّ شَيْطَانٍ وَهَامَّةٍ، وَمِنْ كُلِّ عَيْنٍ لَامَّةٍ
  transliteration: Eûzü bi-kelimâtillâhi't-tâmmeh, min külli şeytânin ve hâmmeh, ve min külli aynin lâmmeh
  meaning:
    tr: Her şeytandan, her zehirli hayvandan ve her kem gözden Allah'ın eksiksiz kelimelerine sığınırım.
    en: I take refuge in the perfect words of Allah from every devil, every venomous creature and every harmful eye.
  source:
    tr: Buhârî 3371
    en: Bukhari 3371
  defaultCount: 1
  note:
    tr: Peygamberimiz bu duayı torunları Hasan ile Hüseyin için okurdu.
    en: The Prophet said it for his grandsons Hasan and Husayn.

- id: nimetin-devami
  title:
    tr: Nimet ve sağlığın devamı için
    en: For lasting blessings and health
  arabic: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ زَوَالِ نِعْمَتِكَ، وَتَحَوُّلِ عَافِيَتِكَ، وَفُجَاءَةِ نِقْمَتِكَ، وَجَمِيعِ سَخَطِكَ
  transliteration: Allâhümme innî eûzü bike min zevâli ni'metike ve tehavvüli âfiyetike ve fücâeti nıkmetike ve cemîi sehatik
  meaning:
    tr: Allah'ım! Nimetinin elden gitmesinden, verdiğin âfiyetin bozulmasından, cezanın ansızın gelmesinden ve seni gazaplandıran her şeyden sana sığınırım.
    en: O Allah, I take refuge in You from the loss of Your blessing, a turn in the well-being You gave, Your sudden punishment and all that displeases You.
  source:
    tr: Müslim 2739
    en: Muslim 2739
  defaultCount: 1

- id: kalp-sebati
  title:
    tr: Kalbin sebatı için
    en: For a steady heart
  arabic: يَا مُقَلِّبَ الْقُلُوبِ، ثَبِّتْ قَلْبِي عَلَى دِينِكَ
  transliteration: Yâ mukallibe'l-kulûb, sebbit kalbî alâ dînik
  meaning:
    tr: Ey kalpleri hâlden hâle çeviren! Kalbimi dininde sabit tut.
    en: O Turner of hearts, hold my heart steady in Your religion.
  source:
    tr: Tirmizî 2140
    en: Tirmidhi 2140
  defaultCount: 3

- id: nefis-temizligi
  title:
    tr: Gönül temizliği için
    en: For a pure soul
  arabic: اللَّهُمَّ آتِ نَفْسِي تَقْوَاهَا، وَزَكِّهَا أَنْتَ خَيْرُ مَنْ زَكَّاهَا، أَنْتَ وَلِيُّهَا وَمَوْلَاهَا
  transliteration: Allâhümme âti nefsî takvâhâ, ve zekkihâ ente hayru men zekkâhâ, ente veliyyühâ ve mevlâhâ
  meaning:
    tr: Allah'ım! Nefsime takvâ ver ve onu arındır; onu en güzel arındıran sensin. Onun koruyucusu da sahibi de sensin.
    en: O Allah, make my soul mindful of You and purify it, for no one purifies it better than You. You are its Guardian and its Master.
  source:
    tr: Müslim 2722
    en: Muslim 2722
  defaultCount: 1
