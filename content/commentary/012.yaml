- from: 1
  to: 6
  text: "Mekke'de inen sûre, neredeyse baştan sona tek bir kıssayı anlatır ve bu anlatımı ahsenü'l-kasas, yani kıssaların en güzeli diye niteler. Kur'an'ın Arapça indirilmesi anlaşılması içindir; Hz. Peygamber de bu olayları vahiyle öğrenmiştir. Her şey küçük Yûsuf'un rüyasıyla başlar. On bir yıldızın kardeşlerini, güneşle ayın anne babasını simgelediği sûrenin sonunda anlaşılacaktır. Hz. Ya'kūb oğlunun seçileceğini sezer, kıskançlık doğmasın diye rüyasını saklamasını öğütler. Birbirlerine “babacığım” ve “yavrucuğum” diye seslenmeleri aralarındaki sevgiyi ve güveni yansıtır."
- from: 7
  to: 20
  text: "Babalarının sevgisini kıskanan kardeşler Hz. Yûsuf'tan kurtulmayı tasarlar, sonradan iyi insanlar olacaklarını söyleyerek vicdanlarını sustururlar. İçlerinden birinin önerisiyle onu öldürmek yerine kuyuya bırakırlar. Allah, o yalnızlıkta kendisine bu yaptıklarını bir gün onlara anlatacağını bildirir. Sahte gözyaşları ve kanlı gömlek Hz. Ya'kūb'u ikna etmez; o, sabr-ı cemîle, yani isyan ve sızlanma içermeyen güzel sabra sarılır. Bir kervanın bulduğu çocuk, değeri bilinmeden yok pahasına satılır; fakat olup bitenlerin hiçbiri Allah'tan gizli değildir."
- from: 21
  to: 29
  text: "Köle olarak girdiği ev, Hz. Yûsuf'un yetişeceği yer olur; olgunlaşınca kendisine hikmet ve ilim verilir. Evin hanımı onu günaha çağırdığında Allah'a sığınır ve gördüğü iyiliğe ihanet etmeyi reddeder. Onu koruyan burhanın, yani ilâhî delilin ne olduğunu âyet açıklamaz; ihlâsa erdirilmiş bir kul olduğunu vurgular. Kaçarken arkadan yırtılan gömleği, uğradığı iftirayı çürüten kanıt olur. Böylece gerçek, suçlayanın konumuna göre değil delile göre belirlenir. Evin efendisi ise onun suçsuzluğunu anladığı hâlde olayı örtmeyi seçer."
- from: 30
  to: 35
  text: "Olay şehirde duyulunca Azîz'in, yani Mısır'ın yüksek yöneticisinin eşi, kendisini kınayan kadınları davet eder. Hz. Yûsuf'u gören konuklar şaşkınlıktan ellerini keserler. Kadın onun iffetli kaldığını herkesin önünde söyler, yine de hapisle tehdit eder. Hz. Yûsuf zindanı günaha tercih eder; üstelik kendi iradesine güvenmeyip Allah korumazsa yanılabileceğini dile getirir. Duası kabul edilir ve tuzaktan korunur. Masumiyeti bilindiği hâlde hapsedilmesi, güç sahiplerinin kendi itibarları uğruna adaleti nasıl çiğneyebildiğini gösterir."
- from: 36
  to: 42
  text: "Hz. Yûsuf'un güzel ahlâkı zindanda da fark edilir; iki genç rüyalarını ona anlatır. O, cevap vermeden önce bilgisinin Allah'tan geldiğini söyler ve bu güveni tevhidi anlatmak için değerlendirir. Arkadaşlarına dostça seslenerek birbirinden ayrı birçok rab ile her şeye hâkim tek Allah'ı karşılaştırmalarını ister. Sonra birinin kurtulup efendisine hizmet edeceğini, diğerinin idam edileceğini bildirir. Kurtulacak olandan durumunu efendisine iletmesini rica eder; fakat bu istek unutulur ve Hz. Yûsuf yıllarca zindanda kalır."
- from: 43
  to: 49
  text: "Hükümdarın inekler ve başaklarla ilgili rüyasını saray çevresi anlamsız düşler sayınca, zindandan kurtulan genç Hz. Yûsuf'u hatırlar ve ona sıddîk, yani özü sözü doğru diye seslenir. Hz. Yûsuf yıllarca unutulmasına sitem etmez, serbest bırakılmayı da şart koşmaz. Rüyayı yedi bolluk ve yedi kıtlık yılı olarak yorumlarken çözümü de gösterir: Düzenli üretmek, az tüketmek ve tahılı başağında saklamak. Ardından ferah bir yılın geleceğini müjdeler. Bilgisini, kendisine haksızlık edilen ülkenin halkı için karşılıksız kullanır."
- from: 50
  to: 57
  text: "Hükümdarın daveti geldiğinde Hz. Yûsuf zindandan hemen çıkmaz; önce hakkındaki suçlamanın araştırılmasını ister. Kadınların şahitliği ve Azîz'in eşinin itirafıyla aklanır. Ardından gelen sözlerin ona mı kadına mı ait olduğu konusunda iki görüş vardır; her iki durumda da insanın kendini kusursuz görmemesi öğretilir. Nefs-i emmâre, yani kötülüğe iten nefis kavramı buradan alınmıştır. Hz. Yûsuf hazinelerin yönetimine talip olurken iki niteliğini belirtir: Güvenilirlik ve bilgi. Kavuştuğu makam ilâhî bir rahmettir; âhiret mükâfatı ise daha üstündür."
- from: 58
  to: 68
  text: "Kıtlık, kardeşleri erzak için Mısır'a getirir; karşılarındaki yöneticinin Hz. Yûsuf olduğunu anlamazlar. O ise onları güzelce ağırlar, ödedikleri bedeli gizlice yüklerine koydurur ve gelenekte Bünyâmin diye bilinen küçük kardeşini getirmelerini ister. Eski acısını unutmayan Hz. Ya'kūb, oğlunu ancak Allah adına söz aldıktan sonra gönderir. Şehre farklı kapılardan girmelerini öğütler, fakat bunun ilâhî takdiri değiştiremeyeceğini de ekler. Onun bu tutumu tedbir ile tevekkülün birlikteliğini öğretir: Kul elinden geleni yapar, sonucu Allah'a bırakır."
- from: 69
  to: 79
  text: "Hz. Yûsuf öz kardeşine kimliğini gizlice açıklayıp onu teselli eder. Onu yanında tutabilmesi için Allah'ın öğrettiği bir plan uygulanır: Hükümdarın kabı kardeşinin yüküne konur, cezayı da kardeşler kendi törelerine göre belirler. Çünkü Mısır kanunu onu alıkoymaya imkân vermemektedir. Kendisine atılan hırsızlık iftirasını duyan Hz. Yûsuf, gücü yettiği hâlde karşılık vermez. Bir zamanlar babalarının acısını umursamayanlar, şimdi onun için kendilerini feda etmeyi önerirler; ancak birinin yerine başkasını tutmanın zulüm olacağı cevabını alırlar."
- from: 80
  to: 93
  text: "En büyük kardeş, verdiği sözün ağırlığıyla Mısır'da kalır. Yeni acı Hz. Ya'kūb'un eski yarasını tazeler, kederden gözleri görmez olur. Yine de derdini yalnız Allah'a açar ve oğullarına O'nun rahmetinden ümit kesmemelerini söyler; üzülmek sabra aykırı değildir. Yoksul ve bitkin hâlde dönen kardeşlerine Hz. Yûsuf sonunda kendini tanıtır, kavuştuğu nimeti takvâ ve sabırla açıklar. Suçlarını kabul ettiklerinde onları kınamadan bağışlar. Vaktiyle babasına acı haberi bir gömlek götürmüştü; şimdi şifayı ve müjdeyi de bir gömlek götürecektir."
- from: 94
  to: 104
  text: "Kervan daha yoldayken Hz. Ya'kūb oğlunun kokusunu alır; gömlek yüzüne konunca gözleri açılır. Pişman olan oğullarına onlar için af dileyeceğini söyler. Aile Mısır'da buluşur ve çocukluk rüyası gerçekleşir; buradaki secde, o dönemin saygı selâmı veya Allah'a şükür olarak açıklanmıştır. Hz. Yûsuf nimetleri sayarken kuyudan söz etmez, yaşananları şeytanın aralarını bozmasına bağlayarak kardeşlerini utandırmaz. Gücünün zirvesinde dileği, Müslüman olarak ölmek ve sâlihlere katılmaktır. Kıssanın, Hz. Peygamber'e vahiyle bildirilen bir gayb haberi olduğu hatırlatılır."
- from: 105
  to: 111
  text: "İnsanlar göklerde ve yerdeki nice delilin önünden düşünmeden geçer; birçoğu Allah'a inanırken bile inancına şirk karıştırır. Hz. Peygamber'in ve ona uyanların yolu, basîretle, yani açık bilgi ve delille Allah'a çağırmaktır. Önceki elçiler de birer insandı; ilâhî yardım onlara, kavimlerinin inanmasından ümitlerini kestikleri en zor anda yetişmişti. Bu, Mekke'de baskı gören müminler için bir tesellidir. Son âyet kıssaların amacını açıklar: Bunlar uydurulmuş hikâyeler değil, aklını kullananlar için ibret, inananlar için rehberlik ve rahmettir."
