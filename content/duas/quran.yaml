- id: fatiha
  title:
    tr: Fâtiha sûresi
    en: Surah al-Fatiha
  verses: '1:1-7'
  transliteration: Bismillâhi'r-rahmâni'r-rahîm. Elhamdü lillâhi rabbi'l-âlemîn. Er-rahmâni'r-rahîm. Mâliki yevmi'd-dîn. İyyâke na'büdü ve iyyâke nesteîn. İhdine's-sırâta'l-müstakîm. Sırâtallezîne en'amte aleyhim ğayri'l-mağdûbi aleyhim ve le'd-dâllîn
  source:
    tr: Fâtiha 1:1-7
    en: Qur'an 1:1-7
  defaultCount: 1

- id: rabbena-atina
  title:
    tr: Rabbenâ âtinâ
    en: Good in both worlds
  verses: '2:201'
  words:
    - 4
    - 14
  transliteration: Rabbenâ âtinâ fi'd-dünyâ haseneten ve fi'l-âhireti haseneten ve kınâ azâbe'n-nâr
  meaning:
    tr: Rabbimiz! Bize bu dünyada da ahirette de iyilik ver ve bizi ateşin azabından koru.
    en: Our Lord, grant us good in this world and good in the next, and keep us from the torment of the Fire.
  source:
    tr: Bakara 2:201
    en: Qur'an 2:201
  defaultCount: 1

- id: rabbenagfirli
  title:
    tr: Rabbenağfir lî
    en: For parents and all believers
  verses: '14:41'
  transliteration: Rabbenağfir lî ve li-vâlideyye ve li'l-mü'minîne yevme yekûmü'l-hisâb
  source:
    tr: İbrâhîm 14:41
    en: Qur'an 14:41
  defaultCount: 1

- id: rabbicalni
  title:
    tr: Namaza devam için
    en: For constancy in prayer
  verses: '14:40'
  transliteration: Rabbic'alnî mukîme's-salâti ve min zürriyyetî, rabbenâ ve tekabbel duâ'
  source:
    tr: İbrâhîm 14:40
    en: Qur'an 14:40
  defaultCount: 1

- id: rabbena-la-tuzig
  title:
    tr: Rabbenâ lâ tüziğ
    en: For hearts that do not stray
  verses: '3:8'
  transliteration: Rabbenâ lâ tüziğ kulûbenâ ba'de iz hedeytenâ ve heb lenâ min ledünke rahmeh, inneke ente'l-vehhâb
  source:
    tr: Âl-i İmrân 3:8
    en: Qur'an 3:8
  defaultCount: 1

- id: rabbena-zalemna
  title:
    tr: Hz. Âdem ile Havvâ'nın duası
    en: The prayer of Adam and Eve
  verses: '7:23'
  words:
    - 2
    - 12
  transliteration: Rabbenâ zalemnâ enfüsenâ ve in lem tağfir lenâ ve terhamnâ le-nekûnenne mine'l-hâsirîn
  meaning:
    tr: Rabbimiz! Biz kendimize haksızlık ettik. Bizi bağışlamaz, bize acımazsan elbette kaybedenlerden oluruz.
    en: Our Lord, we have done ourselves wrong. Unless You forgive us and show us mercy, we shall surely be among the lost.
  source:
    tr: A'râf 7:23
    en: Qur'an 7:23
  defaultCount: 1

- id: rabbena-heb-lena
  title:
    tr: Eş ve çocuklar için
    en: For spouse and children
  verses: '25:74'
  words:
    - 3
    - 13
  transliteration: Rabbenâ heb lenâ min ezvâcinâ ve zürriyyâtinâ kurrete a'yünin vec'alnâ li'l-müttakîne imâmâ
  meaning:
    tr: Rabbimiz! Eşlerimizi ve çocuklarımızı bize göz aydınlığı kıl; bizi takvâ sahiplerine öncü eyle.
    en: Our Lord, let our spouses and our children be the joy of our eyes, and make us a model for those who are mindful of You.
  source:
    tr: Furkân 25:74
    en: Qur'an 25:74
  defaultCount: 1

- id: anne-baba-icin
  title:
    tr: Anne baba için
    en: For one's parents
  verses: '17:24'
  words:
    - 8
    - 12
  transliteration: Rabbirhamhümâ kemâ rabbeyânî sağîrâ
  meaning:
    tr: Rabbim! Onlar beni küçükken nasıl büyüttülerse sen de onlara öyle merhamet et.
    en: My Lord, be merciful to them both, just as they raised me when I was little.
  source:
    tr: İsrâ 17:24
    en: Qur'an 17:24
  defaultCount: 1

- id: rabbi-zidni
  title:
    tr: İlim için
    en: For knowledge
  verses: '20:114'
  words:
    - 15
    - 17
  transliteration: Rabbi zidnî ilmâ
  meaning:
    tr: Rabbim! İlmimi artır.
    en: My Lord, give me more knowledge.
  source:
    tr: Tâhâ 20:114
    en: Qur'an 20:114
  defaultCount: 3

- id: rabbisrah-li
  title:
    tr: Hz. Mûsâ'nın duası
    en: The prayer of Moses
  arabic: رَبِّ اشْرَحْ لِي صَدْرِي، وَيَسِّرْ لِي أَمْرِي، وَاحْلُلْ عُقْدَةً مِنْ لِسَانِي، يَفْقَهُوا قَوْلِي
  transliteration: Rabbişrah lî sadrî ve yessir lî emrî vahlül ukdeten min lisânî yefkahû kavlî
  meaning:
    tr: Rabbim! Gönlüme ferahlık ver, işimi bana kolay kıl. Dilimdeki düğümü çöz ki sözümü anlasınlar.
    en: My Lord, open my heart, make my task easy for me, and loosen the knot in my tongue so that they grasp what I say.
  source:
    tr: Tâhâ 20:25-28
    en: Qur'an 20:25-28
  defaultCount: 1

- id: ashab-i-kehf
  title:
    tr: Ashâb-ı Kehf'in duası
    en: The prayer of the youths in the cave
  verses: '18:10'
  words:
    - 7
    - 16
  transliteration: Rabbenâ âtinâ min ledünke rahmeten ve heyyi' lenâ min emrinâ raşedâ
  meaning:
    tr: Rabbimiz! Bize katından bir rahmet ver ve bu işimizde bize doğru yolu hazırla.
    en: Our Lord, grant us mercy from Your presence, and open a right way for us in what we face.
  source:
    tr: Kehf 18:10
    en: Qur'an 18:10
  defaultCount: 1

- id: kardeslerimiz-icin
  title:
    tr: Kinden arınmak için
    en: For a heart free of grudges
  verses: '59:10'
  words:
    - 6
    - 23
  transliteration: Rabbenağfir lenâ ve li-ihvâninellezîne sebekûnâ bi'l-îmâni ve lâ tec'al fî kulûbinâ ğıllen lillezîne âmenû, rabbenâ inneke raûfün rahîm
  meaning:
    tr: Rabbimiz! Bizi ve imanda bizden önce gelen kardeşlerimizi bağışla. Kalplerimizde inananlara karşı kine yer verme. Rabbimiz! Sen çok şefkatli, çok merhametlisin.
    en: Our Lord, forgive us and our brothers and sisters who came to faith before us, and leave no grudge in our hearts against those who believe. Our Lord, You are most gentle and most merciful.
  source:
    tr: Haşr 59:10
    en: Qur'an 59:10
  defaultCount: 1

- id: rabbigfir-verham
  title:
    tr: Rabbiğfir verham
    en: Forgive and have mercy
  verses: '23:118'
  words:
    - 2
    - 7
  transliteration: Rabbiğfir verham ve ente hayru'r-râhimîn
  meaning:
    tr: Rabbim! Bağışla ve merhamet et. Merhamet edenlerin en hayırlısı sensin.
    en: My Lord, forgive and show mercy, for You are the best of all who show mercy.
  source:
    tr: Mü'minûn 23:118
    en: Qur'an 23:118
  defaultCount: 7
