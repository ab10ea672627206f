- id: yemekten-once
  title:
    tr: Yemeğe başlarken
    en: Before eating
  arabic: بِسْمِ اللَّهِ
  transliteration: Bismillâh
  meaning:
    tr: Allah'ın adıyla.
    en: In the name of Allah.
  source:
    tr: Ebû Dâvûd 3767; Tirmizî 1858
    en: Abu Dawud 3767; Tirmidhi 1858
  defaultCount: 1
  note:
    tr: Başta söylemeyi unutan, hatırlayınca “Bismillâhi evvelehû ve âhirahû” (başında da sonunda da Allah'ın adıyla) der.
    en: One who forgets at the start says on remembering, “Bismillahi awwalahu wa akhirahu” (in the name of Allah, at its start and at its end).

- id: yemekten-sonra
  title:
    tr: Yemekten sonra
    en: After eating
  arabic: الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنِي هَٰذَا وَرَزَقَنِيهِ مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ
  transliteration: Elhamdü lillâhillezî et'amenî hâzâ ve razekanîhi min ğayri havlin minnî ve lâ kuvveh
  meaning:
    tr: Benim hiçbir gücüm ve kuvvetim olmadan bunu bana yediren ve rızık olarak veren Allah'a hamdolsun.
    en: Praise be to Allah, who gave me this to eat and provided it through no power or strength of mine.
  source:
    tr: Ebû Dâvûd 4023; Tirmizî 3458
    en: Abu Dawud 4023; Tirmidhi 3458
  defaultCount: 1

- id: sofra-duasi
  title:
    tr: Sofra duası
    en: Grace at the table
  arabic: الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا وَجَعَلَنَا مِنَ الْمُسْلِمِينَ
  transliteration: Elhamdü lillâhillezî et'amenâ ve sekânâ ve cealenâ mine'l-müslimîn
  meaning:
    tr: Bizi yediren, içiren ve Müslümanlardan kılan Allah'a hamdolsun.
    en: Praise be to Allah, who gave us food and drink and placed us among the Muslims.
  source:
    tr: Geleneksel sofra duası
    en: Traditional table prayer
  defaultCount: 1

- id: iftar-duasi
  title:
    tr: İftar duası
    en: On breaking the fast
  arabic: اللَّهُمَّ لَكَ صُمْتُ، وَبِكَ آمَنْتُ، وَعَلَيْكَ تَوَكَّلْتُ، وَعَلَى رِزْقِكَ أَفْطَرْتُ
  transliteration: Allâhümme leke sumtü ve bike âmentü ve aleyke tevekkeltü ve alâ rızkıke eftartü
  meaning:
    tr: Allah'ım! Orucumu senin için tuttum, sana inandım, sana dayandım ve senin verdiğin rızıkla iftar ettim.
    en: O Allah, for You I fasted, in You I believe, on You I rely, and with what You provide I break my fast.
  source:
    tr: Geleneksel iftar duası
    en: Traditional iftar prayer
  defaultCount: 1

- id: iftardan-sonra
  title:
    tr: Orucu açınca
    en: After breaking the fast
  arabic: ذَهَبَ الظَّمَأُ، وَابْتَلَّتِ الْعُرُوقُ، وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ
  transliteration: Zehebe'z-zameü vebtelleti'l-urûku ve sebete'l-ecru inşâallah
  meaning:
    tr: Susuzluk geçti, damarlar suya kandı; Allah dilerse sevabı da yazıldı.
    en: Thirst has passed, the veins are refreshed, and the reward stands, if Allah wills.
  source:
    tr: Ebû Dâvûd 2357
    en: Abu Dawud 2357
  defaultCount: 1

- id: ev-sahibine-dua
  title:
    tr: İkram edene dua
    en: For one's host
  arabic: أَفْطَرَ عِنْدَكُمُ الصَّائِمُونَ، وَأَكَلَ طَعَامَكُمُ الْأَبْرَارُ، وَصَلَّتْ عَلَيْكُمُ الْمَلَائِكَةُ
  transliteration: Eftara indekümü's-sâimûn, ve ekele taâmekümü'l-ebrâr, ve sallet aleykümü'l-melâikeh
  meaning:
    tr: Sofranızda oruçlular iftar etsin, yemeğinizi iyi insanlar yesin, melekler size dua etsin.
    en: May those who fast break their fast with you, may good people eat your food, and may the angels pray for you.
  source:
    tr: Ebû Dâvûd
    en: Abu Dawud
  defaultCount: 1

- id: uyumadan-once
  title:
    tr: Uyumadan önce
    en: Before sleep
  arabic: بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا
  transliteration: Bismikellâhümme emûtü ve ahyâ
  meaning:
    tr: Allah'ım! Senin adınla ölür, senin adınla dirilirim.
    en: In Your name, O Allah, I die and I live.
  source:
    tr: Buhârî 6324
    en: Bukhari 6324
  defaultCount: 1

- id: uyaninca
  title:
    tr: Uyanınca
    en: On waking
  arabic: الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَمَا أَمَاتَنَا، وَإِلَيْهِ النُّشُورُ
  transliteration: Elhamdü lillâhillezî ahyânâ ba'demâ emâtenâ ve ileyhi'n-nüşûr
  meaning:
    tr: Canımızı aldıktan sonra bize yeniden hayat veren Allah'a hamdolsun. Dirilip varacağımız da O'dur.
    en: Praise be to Allah, who brought us back to life after letting us die. To Him we shall be raised.
  source:
    tr: Buhârî 6324
    en: Bukhari 6324
  defaultCount: 1

- id: evden-cikarken
  title:
    tr: Evden çıkarken
    en: On leaving home
  arabic: بِسْمِ اللَّهِ، تَوَكَّلْتُ عَلَى اللَّهِ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
  transliteration: Bismillâh, tevekkeltü alallâh, ve lâ havle ve lâ kuvvete illâ billâh
  meaning:
    tr: Allah'ın adıyla. Allah'a dayandım. Güç de kuvvet de ancak Allah'ın yardımıyladır.
    en: In the name of Allah. I rely on Allah. There is no power and no strength except through Allah.
  source:
    tr: Ebû Dâvûd; Tirmizî
    en: Abu Dawud; Tirmidhi
  defaultCount: 1

- id: yolculuk-duasi
  title:
    tr: Yolculuk duası
    en: On setting out on a journey
  arabic: سُبْحَانَ الَّذِي سَخَّرَ لَنَا هَٰذَا وَمَا كُنَّا لَهُ مُقْرِنِينَ، وَإِنَّا إِلَى رَبِّنَا لَمُنْقَلِبُونَ، اللَّهُمَّ إِنَّا نَسْأَلُكَ فِي سَفَرِنَا هَٰذَا الْبِرَّ وَالتَّقْوَى، وَمِنَ الْعَمَلِ مَا تَرْضَى
  transliteration: Sübhânellezî sehhara lenâ hâzâ ve mâ künnâ lehû mukrinîn, ve innâ ilâ rabbinâ le-münkalibûn. Allâhümme innâ nes'elüke fî seferinâ hâze'l-birra ve't-takvâ, ve mine'l-ameli mâ terdâ
  meaning:
    tr: Bunu hizmetimize veren Allah her eksiklikten uzaktır; yoksa biz ona güç yetiremezdik. Elbette Rabbimize döneceğiz. Allah'ım! Bu yolculuğumuzda senden iyilik, takvâ ve hoşnut olacağın işler dileriz.
    en: Glory be to Him who put this at our service, when we could never have mastered it. To our Lord we shall surely return. O Allah, on this journey we ask You for goodness, mindfulness of You, and deeds that please You.
  source:
    tr: Müslim
    en: Muslim
  defaultCount: 1
  note:
    tr: Peygamberimizin yolculuk duasının ilk bölümüdür; Zuhruf sûresinin 13 ve 14. âyetlerindeki sözlerle başlar.
    en: The first part of the Prophet's travel prayer. It opens with words from Qur'an 43:13-14.

- id: konaklarken
  title:
    tr: Bir yerde konaklarken
    en: On stopping at a place
  arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ
  transliteration: Eûzü bi-kelimâtillâhi't-tâmmâti min şerri mâ halak
  meaning:
    tr: Yarattıklarının kötülüğünden Allah'ın eksiksiz kelimelerine sığınırım.
    en: I take refuge in the perfect words of Allah from the harm of what He has created.
  source:
    tr: Müslim 2708
    en: Muslim 2708
  defaultCount: 1

- id: ezan-duasi
  title:
    tr: Ezan duası
    en: After the call to prayer
  arabic: اللَّهُمَّ رَبَّ هَٰذِهِ الدَّعْوَةِ التَّامَّةِ، وَالصَّلَاةِ الْقَائِمَةِ، آتِ مُحَمَّدًا الْوَسِيلَةَ وَالْفَضِيلَةَ، وَابْعَثْهُ مَقَامًا مَحْمُودًا الَّذِي وَعَدْتَهُ
  transliteration: Allâhümme rabbe hâzihi'd-da'veti't-tâmmeh, ve's-salâti'l-kâimeh, âti Muhammedeni'l-vesîlete ve'l-fadîleh, veb'ashü makâmen mahmûdenillezî veadteh
  meaning:
    tr: Allah'ım! Ey bu eksiksiz çağrının ve kılınacak namazın Rabbi! Muhammed'e cennetteki en yüce dereceyi ve üstünlüğü ver; onu, kendisine söz verdiğin övülmüş makama eriştir.
    en: O Allah, Lord of this perfect call and of the prayer about to begin, grant Muhammad the highest rank in Paradise and excellence, and raise him to the praised station that You promised him.
  source:
    tr: Buhârî 614
    en: Bukhari 614
  defaultCount: 1

- id: camiye-girerken
  title:
    tr: Camiye girerken
    en: On entering the mosque
  arabic: اللَّهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ
  transliteration: Allâhümmeftah lî ebvâbe rahmetik
  meaning:
    tr: Allah'ım! Rahmetinin kapılarını bana aç.
    en: O Allah, open the doors of Your mercy to me.
  source:
    tr: Müslim 713
    en: Muslim 713
  defaultCount: 1

- id: meclisten-kalkarken
  title:
    tr: Sohbetten kalkarken
    en: On leaving a gathering
  arabic: سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا أَنْتَ، أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ
  transliteration: Sübhânekellâhümme ve bi-hamdik, eşhedü en lâ ilâhe illâ ente, estağfiruke ve etûbü ileyk
  meaning:
    tr: Allah'ım! Seni hamd ile tesbih ederim. Senden başka ilah olmadığına şahidim. Senden af diler, sana tövbe ederim.
    en: O Allah, I glorify and praise You. I testify that there is no god but You. I ask Your forgiveness and turn back to You.
  source:
    tr: Tirmizî 3433
    en: Tirmidhi 3433
  defaultCount: 1

- id: evlenenlere-dua
  title:
    tr: Yeni evlenenlere
    en: For newlyweds
  arabic: بَارَكَ اللَّهُ لَكَ، وَبَارَكَ عَلَيْكَ، وَجَمَعَ بَيْنَكُمَا فِي خَيْرٍ
  transliteration: Bârekallâhü leke ve bâreke aleyke ve cemea beynekümâ fî hayr
  meaning:
    tr: Allah sana mübarek etsin, üzerine bereket indirsin ve ikinizi hayırda buluştursun.
    en: May Allah bless this for you, send His blessing on you, and join you both in goodness.
  source:
    tr: Ebû Dâvûd 2130; Tirmizî 1091
    en: Abu Dawud 2130; Tirmidhi 1091
  defaultCount: 1

- id: helal-rizik
  title:
    tr: Borç ve helal rızık için
    en: For debt and lawful provision
  arabic: اللَّهُمَّ اكْفِنِي بِحَلَالِكَ عَنْ حَرَامِكَ، وَأَغْنِنِي بِفَضْلِكَ عَمَّنْ سِوَاكَ
  transliteration: Allâhümmekfinî bi-halâlike an harâmik, ve ağninî bi-fadlike ammen sivâk
  meaning:
    tr: Allah'ım! Helalini bana yeterli kıl ki harama yönelmeyeyim. Lütfunla beni senden başkasına muhtaç etme.
    en: O Allah, let what You allow be enough to keep me from what You forbid, and by Your bounty free me from needing anyone but You.
  source:
    tr: Tirmizî 3563
    en: Tirmidhi 3563
  defaultCount: 1

- id: vefat-eden-icin
  title:
    tr: Vefat eden için
    en: For one who has died
  arabic: اللَّهُمَّ اغْفِرْ لَهُ وَارْحَمْهُ، وَعَافِهِ وَاعْفُ عَنْهُ، وَأَكْرِمْ نُزُلَهُ، وَوَسِّعْ مُدْخَلَهُ
  transliteration: Allâhümmağfir lehû verhamhü ve âfihî va'fü anhü ve ekrim nüzülehû ve vessi' müdhaleh
  meaning:
    tr: Allah'ım! Onu bağışla, ona merhamet et. Ona esenlik ver, kusurlarını affet. Onu güzelce ağırla, gireceği yeri geniş eyle.
    en: O Allah, forgive him and have mercy on him. Keep him safe and pardon him. Receive him with honour and make his resting place wide.
  source:
    tr: Müslim 963
    en: Muslim 963
  defaultCount: 1
  note:
    tr: Peygamberimizin bir cenazede okuduğu duanın ilk bölümüdür. Kadın için “Allâhümmağfir lehâ verhamhâ ve âfihâ va'fü anhâ ve ekrim nüzülehâ ve vessi' müdhalehâ” denir.
    en: "The first part of a prayer that the Prophet said at a funeral. For a woman: “Allâhümmağfir lehâ verhamhâ ve âfihâ va'fü anhâ ve ekrim nüzülehâ ve vessi' müdhalehâ”."

- id: kabir-ziyareti
  title:
    tr: Kabir ziyaretinde
    en: On visiting graves
  arabic: السَّلَامُ عَلَى أَهْلِ الدِّيَارِ مِنَ الْمُؤْمِنِينَ وَالْمُسْلِمِينَ، وَيَرْحَمُ اللَّهُ الْمُسْتَقْدِمِينَ مِنَّا وَالْمُسْتَأْخِرِينَ، وَإِنَّا إِنْ شَاءَ اللَّهُ بِكُمْ لَلَاحِقُونَ
  transliteration: Esselâmü alâ ehli'd-diyâri mine'l-mü'minîne ve'l-müslimîn, ve yerhamullâhü'l-müstakdimîne minnâ ve'l-müste'hirîn, ve innâ inşâallâhü biküm le-lâhikûn
  meaning:
    tr: Bu yurdun mümin ve Müslüman sakinlerine selam olsun. Allah önden gidenlerimize de geride kalanlarımıza da rahmet etsin. Allah dilerse biz de size katılacağız.
    en: Peace be on the believers and Muslims who dwell here. May Allah have mercy on those of us who went ahead and those who remain. If Allah wills, we shall be joining you.
  source:
    tr: Müslim
    en: Muslim
  defaultCount: 1
