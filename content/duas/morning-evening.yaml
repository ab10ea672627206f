- id: seyyidul-istigfar
  title:
    tr: Seyyidü'l-İstiğfar
    en: The foremost prayer for forgiveness
  arabic: اللَّهُمَّ أَنْتَ رَبِّي لَا إِلَٰهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ، وَأَبُوءُ لَكَ بِذَنْبِي فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ
  transliteration: Allâhümme ente rabbî lâ ilâhe illâ ente, halaktenî ve ene abdüke, ve ene alâ ahdike ve va'dike mesteta'tü. Eûzü bike min şerri mâ sana'tü. Ebûü leke bi-ni'metike aleyye ve ebûü leke bi-zenbî fağfir lî, fe-innehû lâ yağfiru'z-zünûbe illâ ente
  meaning:
    tr: Allah'ım! Rabbim sensin, senden başka ilah yok. Beni sen yarattın, ben senin kulunum. Elimden geldiğince sana verdiğim söze ve senin vaadine bağlıyım. Yaptıklarımın kötülüğünden sana sığınırım. Üzerimdeki nimetini de günahımı da huzurunda kabul ediyorum. Beni bağışla; çünkü günahları senden başkası bağışlayamaz.
    en: O Allah, You are my Lord; there is no god but You. You made me and I am Your servant, holding to Your covenant and Your promise as best I can. I take refuge in You from the evil I have done. Before You I own Your favour to me, and I own my sin. Forgive me, for no one forgives sins but You.
  source:
    tr: Buhârî 6306
    en: Bukhari 6306
  defaultCount: 1
  note:
    tr: Sabah ve akşam okunur.
    en: Said in the morning and in the evening.

- id: sabah-duasi
  title:
    tr: Sabah duası
    en: Morning prayer
  arabic: اللَّهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ
  transliteration: Allâhümme bike asbahnâ ve bike emseynâ ve bike nahyâ ve bike nemûtü ve ileyke'n-nüşûr
  meaning:
    tr: Allah'ım! Sabaha da akşama da senin sayende erdik. Senin dilemenle yaşar, senin dilemenle ölürüz. Dirilip varacağımız da sensin.
    en: O Allah, through You we reach the morning and through You the evening. Through You we live and through You we die, and to You we shall be raised.
  source:
    tr: Ebû Dâvûd 5068
    en: Abu Dawud 5068
  defaultCount: 1

- id: aksam-duasi
  title:
    tr: Akşam duası
    en: Evening prayer
  arabic: أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ
  transliteration: Emseynâ ve emse'l-mülkü lillâh, ve'l-hamdü lillâh, lâ ilâhe illallâhü vahdehû lâ şerîke leh
  meaning:
    tr: Akşama erdik; bu akşam da mülk Allah'ındır. Hamd Allah'a mahsustur. Allah'tan başka ilah yoktur; O tektir, ortağı yoktur.
    en: We have reached the evening, and this evening too all dominion is Allah's. All praise belongs to Allah. There is no god but Allah alone, who has no partner.
  source:
    tr: Müslim
    en: Muslim
  defaultCount: 1
  note:
    tr: Peygamberimizin akşamları okuduğu duanın ilk bölümüdür.
    en: The opening of a prayer that the Prophet said in the evening.

- id: bismillahillezi
  title:
    tr: Bismillâhillezî
    en: In the name that shields from harm
  arabic: بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ، وَهُوَ السَّمِيعُ الْعَلِيمُ
  transliteration: Bismillâhillezî lâ yedurru measmihî şey'ün fi'l-ardı ve lâ fi's-semâi ve hüve's-semîu'l-alîm
  meaning:
    tr: Adı anılınca yerde de gökte de hiçbir şeyin zarar veremediği Allah'ın adıyla. O her şeyi işitir ve bilir.
    en: In the name of Allah, with whose name nothing on earth or in heaven can do harm. He hears all and knows all.
  source:
    tr: Ebû Dâvûd 5088; Tirmizî 3388
    en: Abu Dawud 5088; Tirmidhi 3388
  defaultCount: 3
  note:
    tr: Sabah ve akşam üçer defa okunur.
    en: Said three times in the morning and three times in the evening.

- id: raditu-billah
  title:
    tr: Radîtü billâh
    en: Content with Allah
  arabic: رَضِيتُ بِاللَّهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ رَسُولًا
  transliteration: Radîtü billâhi rabben ve bi'l-İslâmi dînen ve bi-Muhammedin resûlâ
  meaning:
    tr: Rabbimin Allah, dinimin İslâm, peygamberimin Muhammed olmasından hoşnudum.
    en: I am content with Allah as my Lord, Islam as my religion and Muhammad as my Messenger.
  source:
    tr: Ebû Dâvûd 1529
    en: Abu Dawud 1529
  defaultCount: 1

- id: adede-halkihi
  title:
    tr: Yaratılanlar sayısınca tesbih
    en: Praise as vast as creation
  arabic: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، عَدَدَ خَلْقِهِ، وَرِضَا نَفْسِهِ، وَزِنَةَ عَرْشِهِ، وَمِدَادَ كَلِمَاتِهِ
  transliteration: Sübhânallâhi ve bi-hamdihî, adede halkıhî ve rıdâ nefsihî ve zinete arşihî ve midâde kelimâtih
  meaning:
    tr: Allah'ı; yarattıklarının sayısınca, kendisi hoşnut olacak kadar, arşının ağırlığınca ve kelimelerinin çokluğunca hamd ile tesbih ederim.
    en: I glorify and praise Allah to the number of His creatures, to His own good pleasure, to the weight of His Throne and to the extent of His words.
  source:
    tr: Müslim 2726
    en: Muslim 2726
  defaultCount: 3
  note:
    tr: Peygamberimiz bir sabah bu sözleri üç defa söylemiş ve Hz. Cüveyriye'ye öğretmiştir.
    en: The Prophet said these words three times one morning and taught them to Juwayriya.

- id: amenerresulu
  title:
    tr: Âmene'r-Resûlü
    en: The last two verses of al-Baqara
  verses: '2:285-286'
  transliteration: Âmene'r-resûlü bimâ ünzile ileyhi min rabbihî ve'l-mü'minûn. Küllün âmene billâhi ve melâiketihî ve kütübihî ve rusülih. Lâ nüferriku beyne ehadin min rusülih. Ve kâlû semi'nâ ve eta'nâ ğufrâneke rabbenâ ve ileyke'l-masîr. Lâ yükellifullâhü nefsen illâ vüs'ahâ. Lehâ mâ kesebet ve aleyhâ mektesebet. Rabbenâ lâ tüâhiznâ in nesînâ ev ahta'nâ. Rabbenâ ve lâ tahmil aleynâ ısran kemâ hameltehû alellezîne min kablinâ. Rabbenâ ve lâ tühammilnâ mâ lâ tâkate lenâ bih. Va'fü annâ vağfir lenâ verhamnâ, ente mevlânâ fensurnâ ale'l-kavmi'l-kâfirîn
  source:
    tr: Bakara 2:285-286; Buhârî 5009
    en: Qur'an 2:285-286; Bukhari 5009
  defaultCount: 1
  note:
    tr: Geceleyin okunması hadiste teşvik edilir. Türkiye'de yatsıdan sonra okunması âdettir.
    en: The hadith encourages reciting them at night. In Türkiye it is customary after the night prayer.

- id: huvallahullezi
  title:
    tr: Hüvallâhüllezî
    en: The last three verses of al-Hashr
  verses: '59:22-24'
  transliteration: Hüvallâhüllezî lâ ilâhe illâ hû, âlimü'l-ğaybi ve'ş-şehâdeh, hüve'r-rahmânü'r-rahîm. Hüvallâhüllezî lâ ilâhe illâ hû, el-melikü'l-kuddûsü's-selâmü'l-mü'minü'l-müheyminü'l-azîzü'l-cebbâru'l-mütekebbir. Sübhânallâhi ammâ yüşrikûn. Hüvallâhü'l-hâliku'l-bâriü'l-musavviru lehü'l-esmâü'l-hüsnâ. Yüsebbihu lehû mâ fi's-semâvâti ve'l-ard, ve hüve'l-azîzü'l-hakîm
  source:
    tr: Haşr 59:22-24
    en: Qur'an 59:22-24
  defaultCount: 1
  note:
    tr: Sabah ve akşam namazlarından sonra okunması âdettir.
    en: Customarily recited after the dawn and sunset prayers.

- id: felak
  title:
    tr: Felak sûresi
    en: Surah al-Falaq
  verses: '113:1-5'
  transliteration: Kul eûzü bi-rabbi'l-felak. Min şerri mâ halak. Ve min şerri ğâsikın izâ vekab. Ve min şerri'n-neffâsâti fi'l-ukad. Ve min şerri hâsidin izâ hased
  source:
    tr: Felak 113:1-5; Buhârî 5017
    en: Qur'an 113:1-5; Bukhari 5017
  defaultCount: 3
  note:
    tr: Peygamberimiz yatarken İhlâs, Felak ve Nâs sûrelerini üçer defa okurdu.
    en: At bedtime the Prophet recited al-Ikhlas, al-Falaq and an-Nas three times.

- id: nas
  title:
    tr: Nâs sûresi
    en: Surah an-Nas
  verses: '114:1-6'
  transliteration: Kul eûzü bi-rabbi'n-nâs. Meliki'n-nâs. İlâhi'n-nâs. Min şerri'l-vesvâsi'l-hannâs. Ellezî yüvesvisü fî sudûri'n-nâs. Mine'l-cinneti ve'n-nâs
  source:
    tr: Nâs 114:1-6; Buhârî 5017
    en: Qur'an 114:1-6; Bukhari 5017
  defaultCount: 3
  note:
    tr: Peygamberimiz yatarken İhlâs, Felak ve Nâs sûrelerini üçer defa okurdu.
    en: At bedtime the Prophet recited al-Ikhlas, al-Falaq and an-Nas three times.
