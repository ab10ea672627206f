- id: tevhid
  title:
    tr: Kelime-i Tevhid
    en: La ilaha illallah
  arabic: لَا إِلَٰهَ إِلَّا اللَّهُ
  transliteration: Lâ ilâhe illallah
  meaning:
    tr: Allah'tan başka ilah yoktur.
    en: There is no god but Allah.
  source:
    tr: Tirmizî 3383
    en: Tirmidhi 3383
  defaultCount: 100
  groupTarget: 70000
  note:
    tr: Hadiste en faziletli zikir olarak anılır. 70.000 defa okunması bir gelenektir; bu sayı sahih bir hadise dayanmaz.
    en: The hadith calls it the best remembrance. Reciting it 70,000 times is a custom; the number rests on no sound hadith.

- id: salat-i-tefriciye
  title:
    tr: Salât-ı Tefriciye
    en: Salat al-Tafrijiyya
  arabic: اللَّهُمَّ صَلِّ صَلَاةً كَامِلَةً، وَسَلِّمْ سَلَامًا تَامًّا، عَلَى سَيِّدِنَا مُحَمَّدٍ الَّذِي تَنْحَلُّ بِهِ الْعُقَدُ، وَتَنْفَرِجُ بِهِ الْكُرَبُ، وَتُقْضَى بِهِ الْحَوَائِجُ، وَتُنَالُ بِهِ الرَّغَائِبُ وَحُسْنُ الْخَوَاتِمِ، وَيُسْتَسْقَى الْغَمَامُ بِوَجْهِهِ الْكَرِيمِ، وَعَلَى آلِهِ وَصَحْبِهِ فِي كُلِّ لَمْحَةٍ وَنَفَسٍ بِعَدَدِ كُلِّ مَعْلُومٍ لَكَ
  transliteration: Allâhümme salli salâten kâmileten ve sellim selâmen tâmmen alâ seyyidinâ Muhammedinillezî tenhallü bihi'l-ukadü ve tenfericü bihi'l-kürabü ve tukdâ bihi'l-havâicü ve tünâlü bihi'r-rağâibü ve hüsnü'l-havâtimi ve yüsteska'l-ğamâmü bi-vechihi'l-kerîmi ve alâ âlihî ve sahbihî fî külli lemhatin ve nefesin bi-adedi külli ma'lûmin lek
  meaning:
    tr: Allah'ım! Efendimiz Muhammed'e eksiksiz bir salât ve tam bir selam eyle. Onun vesilesiyle düğümler çözülür, sıkıntılar dağılır, ihtiyaçlar karşılanır, dileklere ve güzel sonlara erişilir; onun değerli yüzü hürmetine buluttan yağmur istenir. Ailesine ve ashabına da her an, her nefeste, bildiğin şeylerin sayısınca salât ve selam eyle.
    en: O Allah, send a complete blessing and perfect peace on our master Muhammad, through whom knots are undone, troubles lift, needs are met, hopes and good endings are reached, and by whose noble face rain is sought from the clouds; and on his family and companions, at every glance and every breath, to the number of all that You know.
  source:
    tr: Geleneksel salavat
    en: Traditional blessing on the Prophet
  defaultCount: 11
  groupTarget: 4444
  note:
    tr: Metni hadis değildir, sonraki dönemlerde tertip edilmiştir. 4.444 defa okunması bir gelenektir.
    en: The text is not a hadith; it was composed in later times. Reciting it 4,444 times is a custom.

- id: salavat
  title:
    tr: Salavat
    en: Salawat
  arabic: اللَّهُمَّ صَلِّ عَلَى سَيِّدِنَا مُحَمَّدٍ وَعَلَى آلِ سَيِّدِنَا مُحَمَّدٍ
  transliteration: Allâhümme salli alâ seyyidinâ Muhammedin ve alâ âli seyyidinâ Muhammed
  meaning:
    tr: Allah'ım! Efendimiz Muhammed'e ve Efendimiz Muhammed'in ailesine rahmet eyle.
    en: O Allah, show Your grace to our master Muhammad and to the family of our master Muhammad.
  source:
    tr: Yaygın salavat metni
    en: A common form of blessing on the Prophet
  defaultCount: 100
  groupTarget: 1000
  note:
    tr: Salavat getirmek Kur'an'da emredilir (Ahzâb 33:56). “Seyyidinâ” sözü ve hedef sayı gelenektir.
    en: The Qur'an calls for blessing the Prophet (33:56). The word “sayyidina” and the target number are custom.

- id: istigfar
  title:
    tr: İstiğfar
    en: Istighfar
  arabic: أَسْتَغْفِرُ اللَّهَ
  transliteration: Estağfirullah
  meaning:
    tr: Allah'tan beni bağışlamasını dilerim.
    en: I ask Allah to forgive me.
  source:
    tr: Müslim 591
    en: Muslim 591
  defaultCount: 100
  groupTarget: 1000
  note:
    tr: Peygamberimiz namazı bitirince üç defa istiğfar ederdi. Hedef sayı gelenektir.
    en: The Prophet asked forgiveness three times on finishing the prayer. The target number is custom.

- id: ihlas
  title:
    tr: İhlâs sûresi
    en: Surah al-Ikhlas
  verses: '112:1-4'
  transliteration: Kul hüvallâhü ehad. Allâhü's-samed. Lem yelid ve lem yûled. Ve lem yekün lehû küfüven ehad
  source:
    tr: İhlâs 112:1-4; Buhârî 5013
    en: Qur'an 112:1-4; Bukhari 5013
  defaultCount: 3
  groupTarget: 1000
  note:
    tr: Hadiste Kur'an'ın üçte birine denk olduğu bildirilir. 1.000 defa okunması bir gelenektir.
    en: The hadith says that it equals a third of the Qur'an. Reciting it 1,000 times is a custom.

- id: yunus-duasi
  title:
    tr: Hz. Yûnus'un duası
    en: The prayer of Jonah
  verses: '21:87'
  words:
    - 15
    - 23
  transliteration: Lâ ilâhe illâ ente sübhâneke innî küntü mine'z-zâlimîn
  meaning:
    tr: Senden başka ilah yoktur. Sen her eksiklikten uzaksın. Ben gerçekten haksızlık edenlerden oldum.
    en: There is no god but You. Glory be to You! I have truly been one of those who do wrong.
  source:
    tr: Enbiyâ 21:87; Tirmizî 3505
    en: Qur'an 21:87; Tirmidhi 3505
  defaultCount: 40
  groupTarget: 1000
  note:
    tr: Hz. Yûnus balığın karnında böyle dua etmiştir. Belli sayılarda okunması gelenektir.
    en: Jonah prayed in these words inside the fish. Reciting it a set number of times is custom.

- id: hasbunallah
  title:
    tr: Hasbünallah
    en: Hasbunallah
  verses: '3:173'
  words:
    - 14
    - 17
  transliteration: Hasbünallâhü ve ni'me'l-vekîl
  meaning:
    tr: Allah bize yeter; O ne güzel vekildir.
    en: Allah is enough for us, and how good a Guardian He is.
  source:
    tr: Âl-i İmrân 3:173; Buhârî 4563
    en: Qur'an 3:173; Bukhari 4563
  defaultCount: 33
  groupTarget: 450
  note:
    tr: Hz. İbrâhim ve Peygamberimiz zor anlarında bu sözü söylemiştir. 450 defa okunması bir gelenektir.
    en: Abraham and the Prophet Muhammad said it in times of danger. Reciting it 450 times is a custom.

- id: salat-i-munciye
  title:
    tr: Salât-ı Münciye
    en: Salat al-Munjiya
  arabic: اللَّهُمَّ صَلِّ عَلَى سَيِّدِنَا مُحَمَّدٍ صَلَاةً تُنْجِينَا بِهَا مِنْ جَمِيعِ الْأَهْوَالِ وَالْآفَاتِ، وَتَقْضِي لَنَا بِهَا جَمِيعَ الْحَاجَاتِ، وَتُطَهِّرُنَا بِهَا مِنْ جَمِيعِ السَّيِّئَاتِ، وَتَرْفَعُنَا بِهَا عِنْدَكَ أَعْلَى الدَّرَجَاتِ، وَتُبَلِّغُنَا بِهَا أَقْصَى الْغَايَاتِ، مِنْ جَمِيعِ الْخَيْرَاتِ فِي الْحَيَاةِ وَبَعْدَ الْمَمَاتِ
  transliteration: Allâhümme salli alâ seyyidinâ Muhammedin salâten tüncînâ bihâ min cemîi'l-ehvâli ve'l-âfât, ve takdî lenâ bihâ cemîa'l-hâcât, ve tütahhirunâ bihâ min cemîi's-seyyiât, ve terfeunâ bihâ indeke a'le'd-derecât, ve tübelliğunâ bihâ aksa'l-ğâyât, min cemîi'l-hayrâti fi'l-hayâti ve ba'de'l-memât
  meaning:
    tr: Allah'ım! Efendimiz Muhammed'e öyle bir salât eyle ki onunla bizi bütün korku ve felaketlerden kurtar, bütün ihtiyaçlarımızı gider, bizi bütün kötülüklerden arındır, katında en yüksek derecelere çıkar ve hem hayatta hem ölümden sonra bütün hayırların en ilerisine ulaştır.
    en: O Allah, send on our master Muhammad a blessing by which You save us from every terror and disaster, meet all our needs, cleanse us of every misdeed, raise us to the highest ranks with You, and bring us to the utmost of all that is good, in life and after death.
  source:
    tr: Geleneksel salavat
    en: Traditional blessing on the Prophet
  defaultCount: 3
  groupTarget: 1000
  note:
    tr: Salâten Tüncînâ diye de bilinir. Metni hadis değildir; 1.000 defa okunması bir gelenektir.
    en: Also known as Salatan Tunjina. The text is not a hadith; reciting it 1,000 times is a custom.
