- from: 1
  to: 6
  text: "Mekke'de inen İbrâhim sûresi, vahyin amacını insanları karanlıklardan aydınlığa çıkarmak olarak açıklar. Karanlıkların çoğul, nurun tekil gelmesi, yanlış yolların çokluğuna karşılık hakikatin birliğine işaret sayılmıştır. Dünyayı âhirete tercih edenler bu yolu eğri göstermeye çalışır. Her peygamber, mesajı anlaşılsın diye kendi halkının diliyle konuşmuştur. Hz. Mûsâ da aynı görevle gönderilmiş ve kavmine “Allah'ın günleri”ni, yani Firavun'dan kurtuluş gibi büyük nimet ve imtihan zamanlarını hatırlatmıştır. Bu geçmişten ders alanlar, sabretmeyi ve şükretmeyi bilenlerdir."
- from: 7
  to: 12
  text: "Şükür nimetin artmasına, nankörlük ise cezaya sebep olur. Hz. Mûsâ, bütün insanlar inkâr etse Allah'ın bundan zarar görmeyeceğini hatırlatır; şükrün yararı kulun kendisinedir. Ardından farklı çağlardaki peygamberlerin kavimleriyle konuşmaları tek bir sahnede toplanır. Elçiler, gökleri ve yeri yaratan hakkında nasıl kuşku duyulabileceğini sorar ve O'nun kullarını bağışlamak için çağırdığını söylerler. İnsan oldukları itirazını kabul eder, peygamberliğin Allah'ın lütfu olduğunu belirtirler. Gördükleri eziyete verdikleri karşılık, kendilerine yol gösterene güvenmek ve sabretmektir."
- from: 13
  to: 21
  text: 'Delille baş edemeyen inkârcılar peygamberleri sürgünle tehdit eder; Allah ise zalimlerin gideceğini, o yurda kendisine saygı duyanların yerleşeceğini bildirir. İnatçı zorbaların âhiretteki azabı sarsıcı bir dille anlatılır. İmandan yoksun işler, fırtınada dağılan kül gibidir; sahibinin elinde hiçbir şey bırakmaz. Kâinatı yaratan, dilerse bir toplumun yerine başkasını getirir. Son sahnede zayıflar, dünyada peşinden gittikleri büyüklerden yardım ister; fakat onlar da çaresizdir. İradesini güçlülere teslim etmiş olmak, insanı sorumluluktan kurtarmaz.'
- from: 22
  to: 27
  text: 'Hüküm verildikten sonra şeytan, kendisine uyanlara gerçeği söyler: Onları zorlayacak gücü yoktu, yalnızca çağırmış, onlar da gelmiştir. Müminler ise cennette selâmla karşılanır. Ardından iki söz iki ağaca benzetilir. Kelime-i tayyibe, yani başta tevhid olmak üzere güzel söz, kökü derinde, dalları yüksekte, sürekli meyve veren ağaçtır; iman da kalpte kök salıp iyi işler verir. Kötü söz köksüzdür, ayakta duramaz. Hz. Peygamber, müminlerin sağlam sözle desteklenmesini kabirdeki sorguda kelime-i şehâdeti söylemeleriyle açıklamıştır.'
- from: 28
  to: 34
  text: "Nimete şükür yerine inkârla karşılık veren ve halkını da yıkıma sürükleyen önderler kınanır; İbn Abbas bunların Mekke müşrikleri olduğunu söylemiştir. Müminlerden ise pazarlığın ve hatırın geçmeyeceği gün gelmeden namaz kılmaları ve paylaşmaları istenir. Sonra yağmur, ürünler, gemiler, ırmaklar, güneş, ay, gece ve gündüz sayılır. Bunların insanın hizmetine verilmesine teshîr denir. Allah'ın nimetleri saymakla bitmez; insanın haksızlığı ve nankörlüğü, bu kadar iyiliğin içinde yaşayıp onları vereni unutmasında ortaya çıkar."
- from: 35
  to: 41
  text: "Sûreye adını veren Hz. İbrâhim, Mekke için güvenlik, kendisi ve çocukları için şirkten korunma diler; kendisine karşı gelenleri bile Allah'ın affına havale eder. Ekin bitmeyen vadiye yerleştirdiği ailesi, Hz. Hâcer ile oğlu Hz. İsmâil'dir. Amacı orada namazın kılınmasıdır; gönüllerin onlara yönelmesini ve rızıklarının bollaşmasını ister. Yaşlılığında verilen iki oğul için hamdeder. Namazlarda okuduğumuz “Rabbic'alnî” ve “Rabbenağfirlî” duaları buradandır; kişinin kendisiyle başlayan dilek, nesline, anne babasına ve bütün müminlere uzanır."
- from: 42
  to: 52
  text: "Zalimlerin hemen cezalandırılmaması, Allah'ın onları görmediği anlamına gelmez; bu bildiri mazlum için teselli, zalim için uyarıdır. Ertelendikleri gün bakışları donmuş, yürekleri korkudan boşalmış hâlde koşacak ve biraz daha süre isteyeceklerdir. Oysa önceki zalimlerin yurtlarında oturmuş, onların sonunu öğrenmişlerdi. Kurdukları düzen ne kadar büyük olursa olsun Allah elçilerine verdiği sözü tutar. Yerin ve göklerin başka bir hâle dönüştüğü gün herkes karşılığını alır. Son âyet Kur'an'ın amacını uyarı, tevhid bilgisi ve öğüt olarak özetler."
