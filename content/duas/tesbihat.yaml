- id: subhanallah
  title:
    tr: Sübhânallah
    en: Subhanallah
  arabic: سُبْحَانَ اللَّهِ
  transliteration: Sübhânallah
  meaning:
    tr: Allah her türlü eksiklikten uzaktır.
    en: Allah is free of every imperfection.
  source:
    tr: Müslim 597
    en: Muslim 597
  defaultCount: 33
  note:
    tr: Namazlardan sonra 33 defa söylenir.
    en: Said 33 times after each prayer.

- id: elhamdulillah
  title:
    tr: Elhamdülillah
    en: Alhamdulillah
  arabic: الْحَمْدُ لِلَّهِ
  transliteration: Elhamdülillah
  meaning:
    tr: Hamd Allah'a mahsustur.
    en: All praise belongs to Allah.
  source:
    tr: Müslim 597
    en: Muslim 597
  defaultCount: 33
  note:
    tr: Namazlardan sonra 33 defa söylenir.
    en: Said 33 times after each prayer.

- id: allahu-ekber
  title:
    tr: Allâhü ekber
    en: Allahu akbar
  arabic: اللَّهُ أَكْبَرُ
  transliteration: Allâhü ekber
  meaning:
    tr: Allah en büyüktür.
    en: Allah is the greatest.
  source:
    tr: Müslim 597
    en: Muslim 597
  defaultCount: 33
  note:
    tr: Namazlardan sonra 33 defa söylenir.
    en: Said 33 times after each prayer.

- id: tesbihat-sonu
  title:
    tr: Tesbihatı tamamlayan zikir
    en: Completing the tasbih
  arabic: لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
  transliteration: Lâ ilâhe illallâhü vahdehû lâ şerîke leh, lehü'l-mülkü ve lehü'l-hamdü ve hüve alâ külli şey'in kadîr
  meaning:
    tr: Allah'tan başka ilah yoktur; O tektir, ortağı yoktur. Mülk de hamd de O'nundur. O'nun gücü her şeye yeter.
    en: There is no god but Allah alone, who has no partner. Dominion and praise are His, and He has power over everything.
  source:
    tr: Müslim 597
    en: Muslim 597
  defaultCount: 1
  note:
    tr: Otuz üçer tesbihin ardından okunur ve sayıyı yüze tamamlar.
    en: Said after the three sets of 33, bringing the count to one hundred.

- id: entes-selam
  title:
    tr: Allâhümme ente's-selâm
    en: After the closing salam
  arabic: اللَّهُمَّ أَنْتَ السَّلَامُ وَمِنْكَ السَّلَامُ، تَبَارَكْتَ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ
  transliteration: Allâhümme ente's-selâmü ve minke's-selâm, tebârekte yâ ze'l-celâli ve'l-ikrâm
  meaning:
    tr: Allah'ım! Selâm sensin, esenlik senden gelir. Ey celâl ve ikram sahibi, sen ne yücesin!
    en: O Allah, You are Peace, and peace comes from You. Blessed are You, O Lord of majesty and generosity.
  source:
    tr: Müslim 591
    en: Muslim 591
  defaultCount: 1
  note:
    tr: Namazda selam verdikten sonra okunur. Yaygın okunuştaki “yâ” sözü hadisin başka rivayetlerinde geçer.
    en: Said on finishing the prayer. The word “ya” of the common wording comes from other narrations of the hadith.

- id: ayetel-kursi
  title:
    tr: Âyetü'l-Kürsî
    en: Ayat al-Kursi
  verses: '2:255'
  transliteration: Allâhü lâ ilâhe illâ hüve'l-hayyü'l-kayyûm. Lâ te'huzühû sinetün ve lâ nevm. Lehû mâ fi's-semâvâti ve mâ fi'l-ard. Men zellezî yeşfeu indehû illâ bi-iznih. Ya'lemü mâ beyne eydîhim ve mâ halfehüm. Ve lâ yuhîtûne bi-şey'in min ilmihî illâ bimâ şâ'. Vesia kürsiyyühü's-semâvâti ve'l-ard. Ve lâ yeûdühû hıfzuhümâ ve hüve'l-aliyyü'l-azîm
  source:
    tr: Bakara 2:255
    en: Qur'an 2:255
  defaultCount: 1
  note:
    tr: Farz namazlardan sonra ve yatmadan önce okunur.
    en: Recited after the obligatory prayers and before sleep.

- id: bakiyat-i-salihat
  title:
    tr: Sübhânallâhi ve'l-hamdülillâh
    en: The four beloved phrases
  arabic: سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَٰهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ
  transliteration: Sübhânallâhi ve'l-hamdü lillâhi ve lâ ilâhe illallâhü vallâhü ekber
  meaning:
    tr: Allah her türlü eksiklikten uzaktır. Hamd Allah'a mahsustur. Allah'tan başka ilah yoktur ve Allah en büyüktür.
    en: Allah is free of every imperfection. All praise belongs to Allah. There is no god but Allah, and Allah is the greatest.
  source:
    tr: Müslim 2695
    en: Muslim 2695
  defaultCount: 10

- id: subhanallahi-ve-bihamdihi
  title:
    tr: Sübhânallâhi ve bi-hamdihî
    en: Subhanallahi wa bihamdihi
  arabic: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ
  transliteration: Sübhânallâhi ve bi-hamdihî
  meaning:
    tr: Allah'ı hamd ile anar, her türlü eksiklikten uzak bilirim.
    en: I declare Allah free of every imperfection, and I praise Him.
  source:
    tr: Buhârî 6405; Müslim 2691
    en: Bukhari 6405; Muslim 2691
  defaultCount: 100
  note:
    tr: Hadiste günde yüz defa söylenmesi teşvik edilir.
    en: The hadith encourages saying it one hundred times a day.

- id: la-havle
  title:
    tr: Lâ havle
    en: La hawla
  arabic: لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
  transliteration: Lâ havle ve lâ kuvvete illâ billâh
  meaning:
    tr: Güç de kuvvet de ancak Allah'ın yardımıyladır.
    en: There is no power and no strength except through Allah.
  source:
    tr: Müslim 594
    en: Muslim 594
  defaultCount: 33

- id: zikir-ve-sukur
  title:
    tr: Zikir ve şükür için yardım
    en: Help to remember and give thanks
  arabic: اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ
  transliteration: Allâhümme einnî alâ zikrike ve şükrike ve hüsni ibâdetik
  meaning:
    tr: Allah'ım! Seni anmam, sana şükretmem ve sana güzelce kulluk etmem için bana yardım et.
    en: O Allah, help me to remember You, to thank You and to worship You well.
  source:
    tr: Ebû Dâvûd 1522
    en: Abu Dawud 1522
  defaultCount: 1
  note:
    tr: Peygamberimiz, Hz. Muâz'a bunu her namazın sonunda okumasını öğütlemiştir.
    en: The Prophet advised Mu'adh to say it at the end of every prayer.

- id: salat-i-ibrahimiyye
  title:
    tr: Peygamberimizin öğrettiği salavat
    en: The Abrahamic blessing
  arabic: اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
  transliteration: Allâhümme salli alâ Muhammedin ve alâ âli Muhammed, kemâ salleyte alâ âli İbrâhîm, inneke hamîdün mecîd. Allâhümme bârik alâ Muhammedin ve alâ âli Muhammed, kemâ bârekte alâ âli İbrâhîm, inneke hamîdün mecîd
  meaning:
    tr: Allah'ım! İbrâhim'in ailesine rahmet ettiğin gibi Muhammed'e ve ailesine de rahmet et. Övülmeye layık ve şanı yüce olan sensin. Allah'ım! İbrâhim'in ailesine bereket verdiğin gibi Muhammed'e ve ailesine de bereket ver. Övülmeye layık ve şanı yüce olan sensin.
    en: O Allah, show Your grace to Muhammad and his family as You showed it to the family of Abraham; You are worthy of praise and full of glory. O Allah, bless Muhammad and his family as You blessed the family of Abraham; You are worthy of praise and full of glory.
  source:
    tr: Buhârî 6357; Müslim 406
    en: Bukhari 6357; Muslim 406
  defaultCount: 1
  note:
    tr: Namazda yaygın olarak okunan başka bir rivayette “alâ İbrâhîme ve alâ âli İbrâhîm” denir.
    en: Another narration, widely recited in the prayer, says “Abraham and the family of Abraham”.
