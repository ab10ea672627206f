- id: parable-uzum-kavgasi
  kind: parable
  title:
    tr: Üzüm kavgası
    en: The quarrel over grapes
  text:
    tr: Dilleri ayrı dört kişiye bir dirhem verildi. İranlı, “Bununla engûr alalım” dedi. Arap “ineb”, Türk “üzüm”, Rum ise “istafil” istedi. Hiçbiri ötekini anlamadığı için tartışma büyüdü ve iş yumruklaşmaya vardı. Oysa dördü de aynı meyveyi istiyordu. Dillerini bilen biri orada olsaydı o tek dirhemle hepsinin gönlünü eder, aralarını bulurdu. Nice kavga, birbirini anlamaya çalışmamaktan doğar.
    en: Four men who spoke different languages were given one coin. The Persian wanted to buy angur, the Arab inab, the Turk üzüm and the Greek istafil. None understood the others, and the argument came to blows. Yet all four were asking for grapes. Had someone been there who knew their languages, that single coin would have satisfied them all and made peace between them. Many a quarrel begins because no one has tried to understand.
  source:
    tr: Mevlânâ, Mesnevî, 2. cilt
    en: Rumi, Masnavi, book 2
  act:
    type: read
    ref: '49:13'

- id: parable-demir-yiyen-fareler
  kind: parable
  title:
    tr: Demir yiyen fareler
    en: The mice that ate iron
  text:
    tr: 'Bir tüccar yola çıkarken demirlerini arkadaşına emanet etti. Döndüğünde arkadaşı, “Onları fareler yedi” dedi. Tüccar inanmış göründü, çıkarken de adamın oğlunu yanına alıp sakladı. Çocuğunu arayan babaya, “Bir şahinin onu kapıp götürdüğünü gördüm” dedi. Adam, “Şahin hiç çocuk kaldırabilir mi?” diye bağırınca cevap verdi: “Farelerin demir yediği yerde şahin fil bile kaldırır.” Adam suçunu itiraf etti, demirlerin bedelini ödedi ve oğluna kavuştu.'
    en: A merchant left his iron with a friend while he travelled. On his return the friend said, “The mice ate it.” The merchant pretended to believe him, then hid the man's son. “I saw a falcon carry off a boy,” he told the searching father. “No falcon can lift a child!” cried the man. “Where mice eat iron,” said the merchant, “a falcon could lift an elephant.” The man confessed, paid for the iron and had his son back.
  source:
    tr: Kelîle ve Dimne
    en: Kalila and Dimna
  act:
    type: read
    ref: '4:58'

- id: parable-ofkeli-pehlivan
  kind: parable
  title:
    tr: Öfkeli pehlivan
    en: The angry strongman
  text:
    tr: 'Bir gönül ehli, öfkeden kendini kaybetmiş, ağzı köpürmüş bir pehlivan gördü. Çevredekilere bu adama ne olduğunu sordu. “Biri ona kötü bir söz söyledi” dediler. Bunun üzerine şöyle dedi: “Şu adama bakın! Koca taşları kaldırıyor da bir tek sözün ağırlığını taşıyamıyor.” Yiğitlik, birinin ağzına yumruk indirmek değildir. Gücün yetiyorsa bir ağzı tatlandır, bir gönlü hoş et.'
    en: A wise man saw a strongman beside himself with rage and foaming at the mouth. He asked the bystanders what had happened. “Someone insulted him,” they said. “Look at that,” said the wise man. “He can lift enormous stones, yet he cannot carry the weight of a single word.” There is no courage in driving a fist into someone's mouth. If you have strength, use it to put something sweet there instead.
  source:
    tr: Sa'dî, Gülistan, 2. bölüm
    en: Sa'di, Gulistan, chapter 2
  act:
    type: read
    ref: '3:133-136'

- id: parable-bagdat-yangini
  kind: parable
  title:
    tr: Bağdat yangını
    en: The fire of Baghdad
  text:
    tr: "Bir gece çıkan yangında Bağdat'ın yarısı yandı. Dumanın ve külün ortasında bir adam, “Çok şükür, bizim dükkâna bir şey olmadı” diye seviniyordu. Görmüş geçirmiş biri ona döndü: “Senin derdin yalnız kendin miydin? Evin kenarda kaldı diye koca şehrin yanmasına gönlün razı mı oluyor?” Başkaları açlıktan karnına taş bağlarken tıka basa yiyebilmek için insanın kalbinin taş olması gerekir."
    en: "One night a fire burned half of Baghdad. Amid the smoke and ashes a man was rejoicing: “Thank God, my shop is untouched!” Someone who had seen much of life turned to him. “Were you the only one you cared about? Are you content for a whole city to burn, so long as your own place stands clear?” It takes a heart of stone to eat one's fill while others tie stones to their stomachs from hunger."
  source:
    tr: Sa'dî, Bostan, 1. bölüm
    en: Sa'di, Bustan, chapter 1
  act:
    type: zikir
    ref: rabbenagfirli
    count: 7

- id: parable-dort-kisinin-namazi
  kind: parable
  title:
    tr: Dört kişinin namazı
    en: Four men at prayer
  text:
    tr: 'Dört Hintli mescitte namaza durdu. Müezzin içeri girince biri dayanamayıp, “Ezanı okudun mu, vakit girdi mi?” diye sordu. İkincisi, “Konuştun, namazın bozuldu” dedi. Üçüncüsü ona çıkıştı: “Onu ne kınıyorsun, sen kendine bak!” Dördüncüsü de, “Çok şükür, ben bu üçü gibi yanılmadım” deyiverdi. Böylece dördünün de namazı bozuldu. Başkasının kusurunu sayan, çoğu zaman aynı kusura düşer de farkına varmaz.'
    en: Four men from India stood to pray in a mosque. When the muezzin came in, one blurted out, “Have you given the call? Is it time?” The second said, “You spoke, so your prayer is void.” The third scolded, “Why blame him? Look at yourself!” The fourth said, “Thank God I did not slip like these three.” So all four prayers were spoiled. Those who count other people's faults often fall into the same ones without noticing.
  source:
    tr: Mevlânâ, Mesnevî, 2. cilt
    en: Rumi, Masnavi, book 2
  act:
    type: zikir
    ref: nefis-temizligi
    count: 3

- id: parable-disi-aslan
  kind: parable
  title:
    tr: Dişi aslan ile çakal
    en: The lioness and the jackal
  text:
    tr: 'Dişi bir aslan avdan döndüğünde iki yavrusunu bir avcının öldürdüğünü gördü. Feryadını duyan komşusu çakal sordu: “Bunca yıl neyle beslendin?” Aslan, “Hayvanların etiyle” dedi. “Peki onların anası babası yok muydu? Avcının sana yaptığını sen yıllarca başkalarına yaptın.” Aslan, kendi acısında başkalarının acısını ilk kez tanıdı ve avlanmayı bıraktı. Sana yapılmasını istemediğin şeyi sen de kimseye yapma.'
    en: A lioness came back from hunting to find that an archer had killed her two cubs. Hearing her cries, her neighbour the jackal asked, “What have you lived on all these years?” “The flesh of animals,” she said. “And had they no mothers and fathers? The hunter has only done to you what you did to others.” In her own grief she recognised theirs for the first time, and she gave up hunting. Do to no one what you could not bear yourself.
  source:
    tr: Kelîle ve Dimne
    en: Kalila and Dimna
  act:
    type: zikir
    ref: rabbena-zalemna
    count: 7

- id: parable-hirsiza-kilim
  kind: parable
  title:
    tr: Hırsızın yoluna bırakılan kilim
    en: The rug in the thief's path
  text:
    tr: Bir hırsız, dindar bir adamın evine girdi. Her köşeyi aradı ama götürmeye değer hiçbir şey bulamayınca canı sıkıldı. Ev sahibi olanı biteni fark etmişti. Bağırıp çağırmadı; üzerinde yattığı kilimi aldı ve eli boş dönmesin diye hırsızın geçeceği yola bıraktı. Allah dostları düşmanlarının bile gönlünü kırmaz. Dostlarıyla kavga edip duran kişi bu mertebeye nasıl erişsin?
    en: A thief broke into the house of a devout man. He searched every corner, found nothing worth taking and grew downhearted. The owner had noticed it all. He raised no alarm, but took the rug on which he slept and dropped it in the thief's path, so that he would not leave empty-handed. The friends of God do not grieve even their enemies. How will someone reach that rank who is always quarrelling with his friends?
  source:
    tr: Sa'dî, Gülistan, 2. bölüm
    en: Sa'di, Gulistan, chapter 2
  act:
    type: read
    ref: '41:34-36'

- id: parable-tilki-ile-aslan
  kind: parable
  title:
    tr: Sakat tilki ile aslan
    en: The lame fox and the lion
  text:
    tr: 'Bir derviş, ayakları tutmayan bir tilkinin nasıl beslendiğini merak etti. Derken bir aslan avıyla geldi, karnını doyurdu, artanı da tilki yedi. Derviş, “Demek rızık insanın ayağına geliyor” deyip bir köşeye çekildi. Günlerce kimse uğramadı; bir deri bir kemik kaldı. Sonunda bir ses işitti: “Kendini sakat tilki yerine koyma, aslan ol! Çalış ki senden artanla başkaları da doysun.”'
    en: 'A dervish wondered how a fox with no use of its legs stayed alive. Just then a lion arrived with its prey, ate its fill and left the rest for the fox. “So provision comes by itself,” thought the dervish, and he sat down in a corner to wait. Days passed, nobody came, and he wasted to skin and bone. At last he heard a voice: “Stop playing the lame fox. Be the lion! Work, so that others may eat from what you leave.”'
  source:
    tr: Sa'dî, Bostan, 2. bölüm
    en: Sa'di, Bustan, chapter 2
  act:
    type: read
    ref: '107:1-7'

- id: parable-zalimin-uykusu
  kind: parable
  title:
    tr: Zalimin uykusu
    en: The tyrant's nap
  text:
    tr: 'Halkına eziyet eden bir hükümdar, dindarlığıyla tanınan bir adama ibadetlerin hangisinin daha faziletli olduğunu sordu. Belki namaz, belki oruç diyeceğini sanıyordu. Adam hiç çekinmeden cevap verdi: “Senin için en faziletlisi öğle uykusudur; çünkü hiç değilse o kısa sürede kimseyi incitmezsin.” İnsanlar birinin uyumasına uyanık olmasından daha çok seviniyorsa o kişi dönüp kendi hâline bakmalıdır.'
    en: A king who made his people's lives a misery asked a man known for his piety which act of worship was best. He might have expected to hear of prayer or fasting. The man answered without flinching, “For you, the midday nap, because for that short while at least you are hurting no one.” When people are gladder to see someone asleep than awake, it is time for that person to look hard at himself.
  source:
    tr: Sa'dî, Gülistan, 1. bölüm
    en: Sa'di, Gulistan, chapter 1
  act:
    type: read
    ref: '16:90'

- id: parable-bayezidin-sukru
  kind: parable
  title:
    tr: Başına kül dökülen Bâyezîd
    en: Bayazid and the ashes
  text:
    tr: 'Bâyezîd-i Bistâmî bir bayram sabahı hamamdan tertemiz çıkmış, sokakta yürüyordu. Evlerden birinden, onu fark etmeden başına bir leğen kül döktüler. Sarığı, saçı, sakalı küle bulandı. Ne bağırdı ne de dökenin kim olduğunu sordu. Ellerini şükürle yüzüne sürüp kendi kendine şöyle dedi: “Ey nefsim, ben ateşi hak etmişken bir avuç kül yüzünden mi yüzümü ekşiteceğim?”'
    en: Early one feast day, Bayazid of Bistam was walking home fresh from the bathhouse. From one of the houses, someone who had not seen him emptied a pan of ashes over his head. His turban and hair were covered. He neither shouted nor asked who had done it. He passed his hands over his face in thanks and said to himself, “My soul, I deserve the fire. Shall I scowl over a little ash?”
  source:
    tr: Sa'dî, Bostan, 4. bölüm
    en: Sa'di, Bustan, chapter 4
  act:
    type: zikir
    ref: elhamdulillah
    count: 33
