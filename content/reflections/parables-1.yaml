- id: parable-bir-tutam-tuz
  kind: parable
  title:
    tr: Bir tutam tuz
    en: A pinch of salt
  text:
    tr: 'Adaletiyle tanınan Nûşirevân için av yerinde et pişiriliyordu. Tuz olmadığı anlaşılınca bir hizmetçiyi yakındaki köye gönderdiler. Hükümdar arkasından seslendi: “Tuzun parasını öde ki bedava almak âdet olmasın, köy de harap olmasın.” Yanındakiler şaşırıp bu kadarcık şeyden ne zarar geleceğini sordular. Nûşirevân şöyle dedi: “Dünyada zulüm de başta küçücüktü. Her gelen üstüne biraz ekledi, sonunda bugünkü hâline vardı.”'
    en: Meat was being roasted at a hunt for Nushirwan, a king known for his justice. There was no salt, so a servant was sent to the nearest village. “Pay for it,” the king called after him, “or taking will become the custom and the village will be ruined.” His companions asked what harm so little could do. He answered, “Oppression, too, began small. Everyone who came added a bit, until it grew to what you see today.”
  source:
    tr: Sa'dî, Gülistan, 1. bölüm
    en: Sa'di, Gulistan, chapter 1
  act:
    type: read
    ref: '83:1-6'

- id: parable-siblinin-karincasi
  kind: parable
  title:
    tr: Şiblî ile karınca
    en: Shibli and the ant
  text:
    tr: Şiblî, buğdaycıdan aldığı çuvalı sırtlayıp köyüne kadar taşıdı. Çuvalı açınca tanelerin arasında telaşla bir o yana bir bu yana koşan bir karınca gördü. Onu bilmeden yuvasından ayırmıştı. O gece acıdığından gözüne uyku girmedi. “Bu zavallıyı yerinden yurdundan etmek bana yakışmaz” dedi ve karıncayı götürüp geldiği yere bıraktı. Çünkü bir karıncanın da canı vardır ve can herkese tatlıdır.
    en: Shibli carried a sack of wheat on his back from the grain seller's shop to his village. When he opened it, he saw an ant running anxiously back and forth among the grains. Without knowing it, he had taken it from its nest. Pity kept him awake that night. “It is not right for me to leave this poor creature homeless,” he said, and he carried it back. Even an ant has a life, and life is sweet.
  source:
    tr: Sa'dî, Bostan, 2. bölüm
    en: Sa'di, Bustan, chapter 2
  act:
    type: read
    ref: '6:38'

- id: parable-kuyudaki-aslan
  kind: parable
  title:
    tr: Kuyudaki aslan
    en: The lion in the well
  text:
    tr: Ormanın hayvanları her gün içlerinden birini aslana yem olarak gönderiyordu. Sırası gelen tavşan geç kaldı ve yolunu başka bir aslanın kestiğini söyledi. Öfkelenen aslanı derin bir kuyunun başına götürdü. Aslan suda kendi yansımasını görünce onu düşmanı sandı, üstüne atladı ve bir daha çıkamadı. Başkasında görüp saldırdığı zalim, aslında kendisiydi. Zulmeden kişi, içine düşeceği kuyuyu kendi eliyle kazar.
    en: Every day the animals sent one of their number to be the lion's meal. When the hare's turn came he arrived late, saying that another lion had blocked his way. He led the furious beast to a deep well. Seeing his own reflection in the water, the lion took it for his rival, leapt at it and never came out. The tyrant he attacked was himself. Whoever wrongs others digs the pit into which he will fall.
  source:
    tr: Mevlânâ, Mesnevî, 1. cilt
    en: Rumi, Masnavi, book 1
  act:
    type: zikir
    ref: yunus-duasi
    count: 33

- id: parable-agdaki-guvercinler
  kind: parable
  title:
    tr: Ağdaki güvercinler
    en: The doves in the net
  text:
    tr: 'Bir güvercin sürüsü avcının ağına yakalandı. Her biri ayrı ayrı çırpınırken önderleri, “Kimse yalnız kendi canını düşünmesin” dedi. Hep birlikte kanat çırpıp ağı havalandırdılar ve dostları olan fareye uçtular. Fare önce önderin iplerini kemirmek istedi. Güvercin razı olmadı: “Önce arkadaşlarımı çöz. Benden başlarsan yorulup onları bırakabilirsin; ama sona ben kalırsam ne kadar yorulsan da beni bırakmazsın.”'
    en: A flock of doves was caught in a hunter's net. As each struggled alone, their leader said, “Let no one think only of her own life.” Beating their wings together, they lifted the net and flew to her friend the mouse. He began gnawing at her cords, but she stopped him. “Free the others first. If you start with me, you may tire and leave them. If I am last, you will go on however tired you are.”
  source:
    tr: Kelîle ve Dimne
    en: Kalila and Dimna
  act:
    type: zikir
    ref: kardeslerimiz-icin
    count: 3

- id: parable-uyuyanlari-cekistirmek
  kind: parable
  title:
    tr: Keşke sen de uyusaydın
    en: Better to have slept
  text:
    tr: "Sa'dî çocukken gece ibadetine çok hevesliydi. Bir gece babasının yanında, kucağında Mushaf'la hiç gözünü kırpmadan oturdu. Çevrelerindeki herkes derin bir uykudaydı. Babasına dönüp, “Şunlardan biri bile kalkıp iki rekât namaz kılmıyor; sanki ölmüş gibi yatıyorlar” dedi. Övülmeyi beklerken babasından ömür boyu unutmayacağı bir cevap aldı: “Canım oğlum, insanları çekiştireceğine keşke sen de uyusaydın.”"
    en: As a boy, Sa'di was eager to worship at night. Once he sat up beside his father with the Qur'an on his lap and never closed his eyes, while everyone around them slept. “Not one of these people gets up to pray,” he said. “They lie there as though they were dead.” The answer stayed with him for life. “My dear son,” his father said, “it would have been better for you to sleep too than to speak ill of them.”
  source:
    tr: Sa'dî, Gülistan, 2. bölüm
    en: Sa'di, Gulistan, chapter 2
  act:
    type: read
    ref: '49:11-12'

- id: parable-halifenin-yuzugu
  kind: parable
  title:
    tr: Halifenin yüzüğü
    en: The caliph's ring
  text:
    tr: "Halife Ömer bin Abdülazîz'in yüzüğünde, kuyumcuların değer biçemediği bir taş vardı. Bir yıl kuraklık oldu, halkın yüzü açlıktan soldu. Halife taşı sattırdı ve parasını bir hafta içinde yoksullara dağıttı. “Böylesi bir daha eline geçmez” diye onu kınadılar. Gözleri yaşararak cevap verdi: “Halkın gönlü yaralıyken hükümdara süs yakışmaz. Yüzüğüm taşsız kalsın, yeter ki insanlar kederli kalmasın.”"
    en: "The caliph Umar ibn Abd al-Aziz had a ring whose stone no jeweller could price. One year a drought came, and the people's faces grew thin with hunger. He had the stone sold and gave the money to the poor within a week. Some reproached him: he would never find its like again. In tears he replied, “Ornament is ugly on a ruler whose people are suffering. I can bear a ring without a stone, but not a people in grief.”"
  source:
    tr: Sa'dî, Bostan, 1. bölüm
    en: Sa'di, Bustan, chapter 1
  act:
    type: read
    ref: '90:12-18'

- id: parable-yola-dikilen-diken
  kind: parable
  title:
    tr: Yola dikilen diken
    en: The thornbush in the road
  text:
    tr: 'Adamın biri yolun ortasına bir diken çalısı dikti. Gelip geçenlerin elbisesi yırtılıyor, yoksulların ayakları kanıyordu. Vali çalıyı sökmesini emretti; adam her seferinde, “Yarın sökerim” dedi. Sonunda vali onu uyardı: “Sen erteledikçe çalı güçleniyor, sen ise yaşlanıp güçten düşüyorsun.” Her kötü huy böyle bir dikendir; hem sahibine hem başkalarına batar. Onu sökmenin en kolay olduğu gün bugündür.'
    en: A man planted a thornbush in the middle of the road. It tore the clothes of passers-by and cut the feet of the poor. The governor ordered him to dig it up, and each time he said, “Tomorrow.” At last the governor warned him, “While you delay, the bush grows stronger and you grow weaker.” Every bad habit is such a bush, wounding its owner and others alike. It will never be easier to uproot than today.
  source:
    tr: Mevlânâ, Mesnevî, 2. cilt
    en: Rumi, Masnavi, book 2
  act:
    type: zikir
    ref: istigfar
    count: 100

- id: parable-zahit-ile-gelincik
  kind: parable
  title:
    tr: Zâhit ile gelincik
    en: The hermit and the weasel
  text:
    tr: Bir zâhit, bebeğini evde büyüttüğü gelincikle bırakıp dışarı çıktı. O yokken beşiğe bir yılan yaklaştı; gelincik yılanı öldürdü. Adam dönünce kapıda ağzı kanlı hayvanı gördü, çocuğuna kıydığını sandı ve hiç düşünmeden değneğini indirdi. İçeri girdiğinde bebek sapasağlamdı, yanında da ölü yılan yatıyordu. Çok ağladı ama pişmanlığı sadık dostunu geri getirmedi. İşin aslını öğrenmeden hüküm veren, masuma kıyar.
    en: A hermit went out, leaving his baby with the weasel he had raised. While he was away a snake crept toward the cradle, and the weasel killed it. Coming home, the man saw blood on the animal's mouth, assumed the worst and struck it dead. Inside he found the child safe, with the dead snake beside him. No amount of weeping brought back his faithful friend. Whoever judges before learning the truth ends up harming the innocent.
  source:
    tr: Kelîle ve Dimne
    en: Kalila and Dimna
  act:
    type: read
    ref: '49:6'

- id: parable-gonullerin-dumani
  kind: parable
  title:
    tr: Gönüllerin dumanı
    en: The smoke of hearts
  text:
    tr: 'Zalim bir adam yoksulların odununu zorla ucuza alır, zenginlere pahalıya satardı. Bir gönül ehli onu mazlumların âhından sakınması için uyardı, fakat adam kulak asmadı. Bir gece mutfaktan sıçrayan ateş odun ambarını sardı ve bütün malı kül oldu. Dostlarına, “Bu ateş evime nereden düştü, bilmiyorum” diye yakınıyordu. Oradan geçen aynı kişi cevap verdi: “Yoksulların gönlünden yükselen dumandan.”'
    en: A ruthless man forced the poor to sell him their firewood cheaply, then sold it dear to the rich. A wise man warned him to fear the sighs of those he wronged, but he paid no attention. One night a spark from the kitchen reached his woodstore, and all he owned turned to ash. “I cannot think where that fire came from,” he complained. The same wise man, passing by, replied, “From the smoke of poor people's hearts.”
  source:
    tr: Sa'dî, Gülistan, 1. bölüm
    en: Sa'di, Gulistan, chapter 1
  act:
    type: read
    ref: '14:42'

- id: parable-ibrahimin-misafiri
  kind: parable
  title:
    tr: Sofradan kovulan misafir
    en: The guest who was turned away
  text:
    tr: "Sa'dî'nin hikâyesinde Hz. İbrâhim, yolda rastladığı ak saçlı bir ihtiyarı sofrasına çağırır. Herkes besmele çekerken ihtiyar susar; ateşe taptığı anlaşılınca sofradan kovulur. Bunun üzerine Allah'tan bir uyarı gelir: “Ben ona yüz yıldır can ve rızık veriyorum, sen bir an bile katlanamadın. O ateşe secde ediyor diye sen neden cömertlik elini geri çekiyorsun?” İkram, karşıdakinin kim olduğuna bakmaz."
    en: "In Sa'di's tale, Abraham invites a white-haired traveller to his table. When everyone says the name of God, the old man stays silent. He turns out to be a fire-worshipper and is sent away. Then a rebuke comes from God: “I have given him life and food for a hundred years, and you could not bear him for a moment. If he bows to fire, why should you draw back your generous hand?” Hospitality does not ask who the guest is."
  source:
    tr: Sa'dî, Bostan, 2. bölüm (edebî hikâye)
    en: Sa'di, Bustan, chapter 2 (a literary tale)
  act:
    type: read
    ref: '60:8'
