- from: 1
  to: 10
  text: "Mekke'de inen A'râf sûresi, Hz. Peygamber'e tebliğin güçlükleri yüzünden içinin daralmamasını söyleyerek başlar. İnsanlardan istenen, indirilene uymalarıdır. Gece veya öğle uykusunda yakalanan eski şehirlerin halkı, haksızlığını ancak iş işten geçince kabul etmiştir. Âhirette hem elçiler hem de gönderildikleri toplumlar sorgulanacak, ameller mîzanda, yani şaşmaz adalet terazisinde tartılacaktır. Yeryüzüne yerleştirilip geçim imkânlarıyla donatılan insanın az şükrettiğini belirten son âyet, hemen ardından gelen yaratılış kıssasına geçişi sağlar."
- from: 11
  to: 25
  text: "İblîs, ateşten yaratılmış olmayı üstünlük sayarak emre karşı gelir; kovulunca da suçunu üstlenmez ve insanlara her yönden yaklaşıp onları şükürden alıkoymaya ant içer. Hz. Âdem ile eşini, ölümsüzlük umudu vererek ve iyiliklerini istediğine yemin ederek aldatır. Kur'an yanılgıyı ikisine birlikte nispet eder, kadını ayrıca suçlamaz. Asıl fark hatadan sonra ortaya çıkar: İblîs kibrinde direnirken onlar “Rabbenâ zalemnâ” duasıyla kusurlarını kabul edip af dilerler. Yeryüzü, insanın yaşayacağı, öleceği ve yeniden diriltileceği yer olur."
- from: 26
  to: 31
  text: "Hz. Âdem kıssasından bütün çocuklarına dersler çıkarılır. Elbise hem örten hem güzelleştiren bir nimettir; “takvâ elbisesi” ise insanı içten koruyan hayâ ve sorumluluk bilincidir. Şeytanın ilk tuzağı örtüyü açmak olmuştur. Câhiliye'de bazıları Kâbe'yi çıplak tavaf eder, bunu atalarına ve Allah'ın emrine dayandırırdı. Âyetler, Allah'ın çirkinliği değil adaleti ve samimi kulluğu emrettiğini bildirir. İbadete temiz ve güzel giysiyle gelmek, yiyip içerken ölçüyü korumak öğütlenir; böylece nimetten yararlanma ile israf birbirinden ayrılır."
- from: 32
  to: 39
  text: 'Güzel giyimi ve temiz yiyecekleri din adına yasaklamaya kimsenin yetkisi yoktur. Asıl haramlar hayâsızlık, günah, haksız saldırı, şirk ve Allah hakkında bilgisizce konuşmaktır. Kişiler gibi toplumların da bir eceli bulunur. Elçilere uyup hâlini düzeltenler korkudan emin olacak, kibirlenenler ise daha can verirken yanıldıklarını kabul edeceklerdir. Son âyetlerde cehennemde buluşan nesiller birbirini suçlar. Sonrakiler kendilerini saptıranların cezasının artırılmasını ister; fakat kötü bir çığır açmak da o çığırı düşünmeden izlemek de sorumluluk doğurur.'
- from: 40
  to: 47
  text: "Âyetlere karşı kibirlenenlerin cennete girmesinin imkânsızlığı, devenin iğne deliğinden geçmesi örneğiyle anlatılır. Müminlerden ise yalnızca güçlerinin yettiği istenmiştir. Cennette kalpleri her türlü kırgınlıktan arındırılır; oraya varmalarını kendi başarıları saymaz, Allah'ın hidayetine hamdederler. İki taraf arasındaki konuşma, vaadin gerçekleştiğini doğrular. Sûreye adını veren A'râf, cennet ile cehennem arasındaki yüksek yerdir. Yaygın yoruma göre orada iyilikleriyle kötülükleri denk gelenler bulunur; cennetlikleri selâmlayıp aralarına katılmayı umar, zalimlerle birlikte olmaktan Allah'a sığınırlar."
- from: 48
  to: 53
  text: "A'râf'takiler, dünyanın kibirli ileri gelenlerine kalabalıklarının ve servetlerinin ne işe yaradığını sorar; onların rahmete lâyık görmediği insanlar şimdi cennettedir. Dini eğlenceye çevirenler ise bir yudum suya muhtaç kalmıştır. Allah'ın onları “unutması”, hesap gününü umursamamalarına karşılık kendi hâllerine bırakılmaları demektir. Oysa kendilerine her şeyi bilgiyle açıklayan bir kitap gelmişti. Buradaki te'vil kelimesi, kitabın haber verdiklerinin gerçekleşmesini anlatır; inanmak için o günü bekleyenler ne bir aracı ne de geri dönüş imkânı bulabilirler."
- from: 54
  to: 58
  text: "Kâinatı yaratan da yöneten de Allah'tır. Yaratılıştaki altı gün, süresini O'nun bildiği evreler olarak açıklanmış; arşa istivâ ise yaratılmışlara benzetilmeksizin O'nun yüceliği ve hükümranlığıyla birlikte anlaşılmıştır. Ardından duanın edebi öğretilir: Alçak gönüllülükle, gösterişsiz, korku ile ümit arasında yakarmak. Yeryüzünün düzenini bozmamak da bu kulluğun parçasıdır. Yağmurla canlanan toprak dirilişe delil gösterilir. Aynı yağmurun verimli ve çorak arazide farklı sonuç vermesi, aynı vahyi duyan kalplerin ondan farklı ölçüde yararlanmasına bir örnektir."
- from: 59
  to: 64
  text: "Sûredeki peygamber kıssaları Hz. Nûh ile başlar. Onun tek Allah'a kulluk çağrısı, sonraki elçilerin dilinde aynı sözlerle tekrarlanacaktır. Karşısına ilk çıkanlar mele', yani toplumun nüfuzlu kesimidir. Hz. Nûh sapkınlık suçlamasına hakaretle karşılık vermez; görevini açıklar ve onların iyiliğini istediğini söyler. Kavminin yadırgadığı şey, vahyin kendileri gibi bir insana gelmesidir; oysa bu, sakınıp merhamete ermeleri içindir. Sonunda gemidekiler kurtulur. Boğulanlar için kullanılan körlük ifadesi, gerçeği görmek istemeyen kalplerini anlatır."
- from: 65
  to: 72
  text: "Âd, Hz. Nûh'un kavminden sonra Arabistan'ın güneyinde yaşamış güçlü bir topluluktur. Hz. Hûd onların içinden biri olduğu için “kardeşleri” diye anılır. Akılsızlık ve yalancılıkla suçlandığında sükûnetle, güvenilir bir öğütçü olduğunu söyler; övündükleri beden gücünün de Allah'ın nimeti olduğunu hatırlatır. Kavminin tek dayanağı atalarının alışkanlığıdır. Hz. Hûd, putların insanlarca konmuş, ardında hiçbir gerçeklik bulunmayan adlardan ibaret olduğunu belirtir. Meydan okuyarak azap isteyenler yok olur; o ve yanındakiler ilâhî rahmetle kurtulur."
- from: 73
  to: 84
  text: "Kayalara ev oyacak kadar usta olan Semûd kavmi, Hz. Sâlih'in mûcizesi olan deveye dokunmamakla sınanır. Hor görülenler iman ederken kibirli önderler deveyi öldürüp azaba meydan okur ve bir sarsıntıyla helâk edilirler. Hz. Sâlih'in son sözü, öğüt vereni sevmemelerine duyduğu üzüntüdür. Ardından Hz. Lût, kadınları bırakıp erkeklere yönelen kavmini bu hayâsızlıktan vazgeçmeye çağırır. Onlar ise temiz kalmayı alay ve sürgün sebebi yaparlar. Eşinin de helâk olması, peygambere yakınlığın tek başına kurtarmadığını gösterir."
- from: 85
  to: 93
  text: "Ticaretle geçinen Medyen halkına gönderilen Hz. Şuayb, tevhid çağrısını dürüst alışverişle birleştirir. Ölçüde hile yapmak, insanların hakkını eksiltmek ve yollarda inananları tehdit etmek toplumun düzenini bozan işlerdir. O, anlaşmazlığın hükmünü sabırla Allah'a bırakmayı önerir; ileri gelenler ise müminleri sürgünle eski dine dönmek arasında seçime zorlar. Hz. Şuayb baskıya boyun eğmez ve Rabbinden hak ile hükmetmesini diler. Ona uyanların zarara uğrayacağını söyleyenler, sonunda yurtlarıyla birlikte her şeylerini kaybeden taraf olur."
- from: 94
  to: 99
  text: "Beş peygamberin kıssasından ortak bir ders çıkarılır. Toplumlar önce, Allah'a yönelsinler diye sıkıntıyla, ardından bollukla denenmiştir. Onlar ise yaşadıklarını, atalarının da başına gelmiş sıradan iniş çıkışlar sayıp üzerinde düşünmemiştir. Oysa iman ve takvâ, göğün ve yerin bereketlerine vesiledir. Gece uykusunda veya gündüz eğlencesinde yakalanma uyarısı, rahatlığın verdiği aldatıcı güveni sarsar. Son âyetteki mekr, Allah'ın suçluları hiç beklemedikleri yerden cezalandırması anlamındadır; günahta ısrar ederken kendini güvende saymak hüsrana götürür."
- from: 100
  to: 108
  text: "Yok olmuş toplumların yurtlarına yerleşenler, aynı âkıbetin kendilerini de bulabileceğini düşünmelidir. Öncekilerin ortak kusuru, bir kez yalanladıkları gerçeğe inatla kapalı kalmaları ve sözlerinde durmamalarıdır. Bu değerlendirmeden sonra sûrenin en uzun kıssası başlar. Hz. Mûsâ, Firavun'un karşısına âlemlerin Rabbinin elçisi olarak çıkar ve köleleştirilmiş İsrâiloğulları'nın serbest bırakılmasını ister. Delil istenince iki mûcize gösterir: Yılana dönüşen asâ ile yed-i beyzâ, yani ışıl ışıl parlayan el. Böylece iman çağrısı, ezilenlerin özgürlüğü talebiyle birlikte dile getirilir."
- from: 109
  to: 126
  text: "Firavun'un çevresi mûcizeyi büyü, daveti de ülkeyi ele geçirme planı gibi gösterir. Şehirlerden toplanan sihirbazlar önce alacakları ödülü sorarlar. Yaptıkları, seyircinin gözünü aldatmaktan ibarettir; Hz. Mûsâ'nın asâsı hepsini yutunca bunun sihir olmadığını ilk anlayanlar da onlar olur. Firavun, inanmayı bile kendi iznine bağlayarak işkenceyle tehdit eder. Az önce saraya yakın olmayı uman insanlar artık yalnızca sabır ve Müslüman olarak ölmeyi dilemektedir. Kıssa, imanın bir insanı ne kadar kısa sürede değiştirebildiğini gösterir."
- from: 127
  to: 129
  text: "Sihirbazların imanından sonra saray çevresi, Hz. Mûsâ'yı düzen için tehlike göstererek Firavun'u kışkırtır; o da erkek çocukları öldürme kararını açıklar. Hz. Mûsâ halkına iki dayanak gösterir: Allah'tan yardım istemek ve sabretmek. Çünkü ülkenin gerçek sahibi Firavun değil Allah'tır, güzel son da takvâ sahiplerinindir. Çektiklerinin hiç bitmediğinden yakınanlara verdiği umut bir uyarı da içerir: Bir gün güç onların eline geçecek, bu defa kendilerinin nasıl davrandığına bakılacaktır. Ezilmek gibi iktidar da imtihandır."
- from: 130
  to: 141
  text: "Mısır halkı kıtlık, tufan, çekirge, haşere, kurbağa ve kanla art arda uyarılır. İyi günleri kendilerinden, kötü günleri Hz. Mûsâ'nın uğursuzluğundan bilirler; sıkışınca verdikleri sözü rahatlayınca bozarlar. Sonunda zalimler denizde boğulur, ezilenler sabırlarının karşılığı olarak bereketli topraklara vâris kılınır. Ancak denizi geçen İsrâiloğulları, puta tapan bir topluluk görür görmez kendileri için de put isterler. Hz. Mûsâ'nın cahillik diye nitelediği bu istek, esaretten çıkmanın onun bıraktığı alışkanlıklardan kurtulmaya yetmediğini gösterir."
- from: 142
  to: 147
  text: "Hz. Mûsâ, kardeşi Hz. Hârûn'u yerine bırakıp kırk gecelik buluşma için Tûr'a gider. Allah'ın kelâmını işitince O'nu görmeyi de ister; fakat ilâhî tecelli karşısında dağ bile dayanamaz, kendisi bayılır. Ayıldığında ilk sözü tesbih ve tövbedir. Ona, verilen elçilik nimetine şükretmesi ve öğütlerle hükümlerin yazılı olduğu levhalara kararlılıkla sarılması emredilir. Son âyetler vahiyden yararlanmanın önündeki engeli gösterir: Kibirli insan bütün delilleri görse de doğru yolu seçmez ve emeğini boşa çıkarır."
- from: 148
  to: 151
  text: "Hz. Mûsâ Tûr'dayken kavmi, takılarından ses çıkaran bir buzağı heykeli yapıp ona tapar; oysa bu heykel ne konuşabilir ne de yol gösterebilir. Yanıldıklarını anlayınca derin bir pişmanlık duyarlar. Öfke ve üzüntüyle dönen Hz. Mûsâ önce kardeşinden hesap sorar. Hz. Hârûn ona annelerini hatırlatan şefkatli bir hitapla, halkın kendisini dinlemediğini ve öldürmeye kalkıştığını anlatır. Gerçeği öğrenen Hz. Mûsâ hem kendisi hem kardeşi için af diler; böylece öfkesi, mazereti dinledikten sonra duaya dönüşür."
- from: 152
  to: 157
  text: "Buzağıya tapanların cezası bildirilirken tövbe edenlere af sözü verilir. Seçtiği yetmiş kişi sarsıntıya tutulunca Hz. Mûsâ, birkaç akılsızın suçu yüzünden hepsinin helâk edilmemesi için yalvarır. Cevapta Allah'ın rahmetinin her şeyi kuşattığı bildirilir ve söz, önceki kitaplarda haber verilen son peygambere getirilir. Ümmî, okuma yazma öğrenmemiş kimse demektir. Hz. Muhammed iyiliği emreden, temiz olanı helâl kılan, insanların sırtındaki ağır yükleri ve zincirleri kaldıran elçi olarak tanıtılır; kurtuluş, onun getirdiği nura uymaktadır."
- from: 158
  to: 162
  text: "Hz. Mûsâ kıssasının arasında Hz. Muhammed'e, bütün insanlığa gönderildiğini ilân etmesi emredilir. Mekke'de inen bir sûredeki bu hitap, davetin başından beri evrensel olduğunu gösterir. Ardından İsrâiloğulları içinde hakka bağlı ve adaletli bir topluluğun da bulunduğu belirtilir. Esbât denilen on iki boya çölde su, gölge ve yiyecek verilmiş; şehre girerken tevazu gösterip “hıtta” demeleri, yani af dilemeleri istenmiştir. İçlerindeki zalimler bu sözü değiştirmiş, nankörlüklerinin zararını da yine kendileri görmüştür."
- from: 163
  to: 171
  text: "Cumartesi günü avlanma yasağıyla sınanan sahil halkı üçe ayrılır: Yasağı çiğneyenler, onları uyaranlar ve uyarmayı yararsız bulanlar. Uyaranların iki gerekçesi vardır: Allah katında sorumluluktan kurtulmak ve karşılarındakinin düzelebileceği umudu. Kurtuldukları açıkça bildirilenler de onlardır. Sonraki âyetler İsrâiloğulları'nın yeryüzüne dağılışını, aralarında iyilerin de bulunduğunu anlatır. Kitabı miras alıp affedileceklerine güvenerek çıkar peşinde koşan nesiller kınanır. Kitaba sarılıp namazı kılanların emeği ise korunur; Tûr'da alınan söz de bu bağlılığı istemiştir."
- from: 172
  to: 181
  text: "Geleneğimizde “elest bezmi” ve “kālû belâ” diye anılan sözleşme burada anlatılır: İnsanlar Allah'ın Rableri olduğuna şahitlik etmişlerdir. Bu, dünyaya gelmeden önce alınan bir söz veya fıtrata yerleştirilen tanıma yeteneği olarak açıklanmıştır; ataları taklit mazeret olamaz. Ardından, bilgisiyle yükselebilecekken hevesine kapılıp doymak bilmez hâle gelen kişi örnek verilir. Kalbini, gözünü ve kulağını gerçeğe kapatmak gaflettir. Müminler ise esmâ-i hüsnâ, yani Allah'ın en güzel isimleriyle dua etmeye ve bu isimleri çarpıtanlardan uzak durmaya çağrılır."
- from: 182
  to: 188
  text: "Âyetleri yalanlayanların hemen cezalandırılmaması onları aldatmamalıdır; kişinin nimet içinde, farkına varmadan adım adım yıkıma gitmesine istidrâc denir. Hz. Peygamber'e deli diyen Mekkeliler, yıllardır tanıdıkları bu insan üzerinde, kâinat ve yaklaşan ecelleri hakkında düşünmeye çağrılır. Kıyametin vaktini soranlara bunun yalnız Allah tarafından bilindiği, onun ansızın geleceği söylenir. Hz. Peygamber de kendiliğinden gaybı bilmediğini, bilseydi başına hiçbir sıkıntı gelmeyeceğini açıklar. Onun görevi geleceğin takvimini vermek değil, insanları uyarmak ve müjdelemektir."
- from: 189
  to: 206
  text: "Sağlıklı bir çocuk için Allah'a yalvarıp dilekleri gerçekleşince O'na ortak koşan anne babalar örneğiyle nankörlük anlatılır. Putlar kendilerini bile koruyamaz; sâlihlerin koruyucusu ise Allah'tır. 199. âyet güzel ahlâkı üç ilkede toplar: Affedici olmak, iyiliği öğütlemek ve kendini bilmezlere uymamak. Şeytanın kışkırtmasına karşı çare Allah'a sığınmaktır. Kur'an okunurken susup dinlemek, sabah akşam Rabbini içten ve sesini yükseltmeden anmak istenir. Meleklerin kibirsiz kulluğunu anlatan son âyet, mushaftaki ilk secde âyetidir."
