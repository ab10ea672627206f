- from: 1
  to: 12
  text: "Mekke'de inen sûre adını, “mağara” demek olan kehf kelimesinden alır. İçinde hiçbir eğrilik bulunmayan kitap için hamd ile başlar ve Allah'a çocuk isnat edenleri uyarır. İnsanlar inanmıyor diye kendini tüketen Hz. Peygamber teselli edilir; dünyanın süsü geçici bir imtihan aracıdır. Ardından inançlarını korumak için mağaraya sığınan, Allah'tan rahmet ve çıkış yolu dileyen gençlerin yıllarca uyutulması özetlenir. Müslim'in naklettiği bir hadiste, sûrenin ilk on âyetini ezberleyenin deccâlden korunacağı bildirilmiştir."
- from: 13
  to: 17
  text: "Ashâb-ı Kehf, putperest bir toplumda tek Allah'a inanan bir grup gençtir. Kur'an onların adlarını, yerini ve zamanını değil duruşlarını anlatır. İman etmişler, Allah da hidayetlerini artırıp yüreklerine cesaret vermiştir. İnançlarını açıkça dile getirir, kavimlerinin taptıklarına dair hiçbir delili olmadığını söylerler. İnandıkları gibi yaşama imkânı kalmayınca Rablerinin rahmetine güvenerek mağaraya çekilirler. Güneşin doğarken de batarken de onları rahatsız etmeden geçmesi, bu güvenin karşılıksız kalmadığını gösteren ilâhî işaretlerdendir."
- from: 18
  to: 22
  text: "Gençler uzun uykuları boyunca sağa sola çevrilerek korunur; köpekleri de mağaranın girişinde yatar. Uyandıklarında en çok bir gün geçtiğini sanırlar. İçlerinden birini gümüş parayla şehre gönderirken temiz yiyecek seçmesini ve dikkat çekmemesini isterler. Fakat Allah, dirilişin gerçek olduğu anlaşılsın diye onları insanlara buldurur. Sonrakiler ise bu dersi bırakıp sayılarını tartışmıştır. Kur'an bu tahminleri bilinmeyene taş atmak diye niteler; yararı olmayan ayrıntılar üzerinde çekişmemeyi ve bilgiyi Allah'a havale etmeyi öğretir."
- from: 23
  to: 31
  text: "Geleceğe dair konuşurken “inşallah” demek öğretilir; insan plan yapar, gerçekleşmesi ise Allah'ın dilemesine bağlıdır. Mağarada geçen süre için üç yüz dokuz yıl anılır ve bunu en iyi O'nun bildiği belirtilir. Hz. Peygamber'den vahyi okuması, nüfuzlu kimselerin hatırı için yoksul müminlerden yüz çevirmemesi, sabah akşam dua edenlerle birlikte kalması istenir. Gerçek ortadadır ve insan inanıp inanmamakta serbesttir; ancak her tercihin bir sonucu vardır. Zalimleri kuşatan ateş ile iyilerin Adn cennetleri bu sonucu gösterir."
- from: 32
  to: 44
  text: "Kendisine iki üzüm bağı verilen adamın örneği servetle imtihanı anlatır. Adam malı ve çevresiyle arkadaşına üstünlük taslar, bağının hiç yok olmayacağını sanır, kıyametten kuşku duyar; âhiret varsa orada da ayrıcalıklı olacağını düşünür. Mümin arkadaşı ona topraktan yaratıldığını hatırlatır ve nimete bakınca “Mâşallah, lâ kuvvete illâ billâh” demesini öğütler. Bu söz, eldeki her şeyin Allah'ın dilemesi ve gücüyle var olduğunun ikrarıdır. Bağ harap olunca övündüğü adamlarından hiçbiri yardıma gelemez; ona yalnızca geç kalmış bir pişmanlık kalır."
- from: 45
  to: 49
  text: 'Dünya hayatı, yağmurla yeşerip kısa sürede kuruyan ve rüzgârda dağılan otlara benzetilir. Mal ve çocuklar bu hayatın süsüdür; asıl ümit bağlanacak olan ise bâkıyât-ı sâlihât, yani kalıcı iyiliklerdir. Bu ifade namazı, tesbih, hamd, tehlil ve tekbir gibi zikirleri ve bütün hayırlı işleri kapsar. Dağların yerinden kaldırıldığı gün insanlar, doğdukları gibi hiçbir şeyleri olmadan Rablerinin huzurunda sıralanır. Suçlular, en küçük davranışı bile atlamayan amel defteri karşısında dehşete düşer; herkes yalnız kendi yaptığını bulur.'
- from: 50
  to: 53
  text: "İblîs'in secdeyi reddetmesi bu kez onun cinlerden olduğu açıklanarak hatırlatılır. Ardından insana sarsıcı bir soru yöneltilir: Atasına düşmanlık eden bir varlığı ve onun soyunu, kendisini yaratan Allah'ın yerine nasıl dost edinebilir? Bunlar ne kâinatın ne de kendilerinin yaratılışına şahit olmuşlardır; Allah'ın yardımcıya ihtiyacı da yoktur. Dolayısıyla itaati hak edecek bir bilgileri ve yetkileri bulunmaz. Kıyamette ortak sayılanlar çağrıya cevap vermeyecek, aralarına aşılmaz bir uçurum girecek, suçlular ateşten kaçış yolu bulamayacaktır."
- from: 54
  to: 59
  text: "Kur'an gerçeği çeşitli örneklerle açıkladığı hâlde insan tartışmaya çok düşkündür. Burada kınanan cedel, doğruyu bulmak için değil, onu çürütmek için yapılan çekişmedir. İnkârcılar iman edip af dilemek yerine âdeta öncekilerin başına geleni beklerler. Kendisine âyetler hatırlatıldığında yüz çeviren ve geçmiş günahlarını unutan kişi, zamanla anlama yeteneğini yitirir. Buna rağmen Allah bağışlayıcı ve merhametli olduğu için cezada acele etmez. Ancak tanınan sürenin bir sonu vardır; zulümleri yüzünden yıkılmış şehirler bunun şahididir."
- from: 60
  to: 70
  text: "Hz. Mûsâ, kendisinde olmayan bir bilgiyi öğrenmek için yıllarca yürümeyi göze alır. Buhârî ve Müslim'in rivayetinde yanındaki gencin Yûşa' b. Nûn, aradığı kulun da Hızır olduğu belirtilir. Azık olarak aldıkları balığın denize karışması, buluşma yerinin işaretidir. Bu kula Allah katından verilen özel bilgiye, âyetteki ifadeden hareketle ilm-i ledün denmiştir. Büyük bir peygamberin izin isteyerek öğrenci olması, ilim yolunda alçak gönüllülüğün örneğidir. Hızır, iç yüzü bilinmeyen şeye sabretmenin güçlüğünü hatırlatır ve açıklama yapıncaya kadar soru sorulmamasını şart koşar."
- from: 71
  to: 82
  text: 'Hz. Mûsâ, geminin delinmesine, çocuğun öldürülmesine ve konuk ağırlamayan kasabada duvarın ücretsiz onarılmasına, gördüğüne göre hüküm vererek itiraz eder. Ayrılırken işlerin iç yüzü açıklanır: Yoksulların gemisi gasptan, mümin anne baba inkâra sürüklenmekten, yetimlerin hazinesi kaybolmaktan korunmuştur. Hızır bunları kendi kararıyla yapmadığını belirtir; özel bir ilâhî emre dayanan bu işler, başkalarının örnek alıp uygulayacağı davranışlar değildir. Kıssa, insan bilgisinin sınırlı olduğunu ve kayıp gibi görünen olayların ardında henüz bilinmeyen bir rahmet bulunabileceğini öğretir.'
- from: 83
  to: 101
  text: "Zülkarneyn, kendisine geniş imkânlar verilmiş âdil bir hükümdardır; Kur'an tarihî kimliğini açıklamaz. Batıya ve doğuya seferler yapar; güneşin balçıklı suda batması, onun gözüne görünen manzaradır. Zalimi cezalandırır, iyilere kolaylık gösterir. Ye'cûc ve Me'cûc'ün saldırılarından yakınan halkın önerdiği ücreti almaz; onları da çalışmaya katarak demir ve bakırdan bir set yapar. Eseriyle övünmek yerine onu Rabbinin rahmeti sayar ve bir gün yıkılacağını söyler. Söz buradan sûrun üfleneceği, gerçeğe gözünü kapayanların cehennemle karşılaşacağı güne bağlanır."
- from: 102
  to: 110
  text: "En büyük kayıp, iyi bir iş yaptığını sanırken bütün emeğini boşa harcamaktır; Allah'ın âyetlerini ve âhireti reddedenlerin durumu böyledir. İnanıp sâlih amel işleyenler ise ayrılmayı hiç istemeyecekleri Firdevs'te ağırlanır; hadiste burası cennetin en yüksek yeri olarak tanıtılır. Mürekkep olsa tükenecek denizler örneği, Allah'ın ilim ve hikmetinin sonsuzluğunu anlatır. Son âyet Hz. Peygamber'in vahiy alan bir insan olduğunu bildirir ve Rabbine kavuşmayı umanlara iki şey öğütler: Sâlih amel ve şirkten, gösterişten arınmış kulluk."
