- from: 1
  to: 9
  text: "Mü'min veya Gāfir adıyla bilinen bu sûre, “Hâ-mîm” ile başlayan yedi sûrenin ilkidir. Allah günahı bağışlayan, tövbeyi kabul eden, cezası çetin ve lütfu geniş olarak tanıtılır; umutla sorumluluk birlikte hatırlatılır. Âyetlere karşı çıkanların rahatça dolaşması kimseyi yanıltmamalıdır, çünkü hakkı bâtılla susturmaya çalışan öncekiler cezasız kalmamıştır. Yeryüzünde baskı gören müminler ise yalnız değildir: Arşı taşıyan melekler onların bağışlanmasını, kötülüklerden korunmasını, iyi olan anne babaları, eşleri ve çocuklarıyla birlikte cennete girmesini diler."
- from: 10
  to: 20
  text: İnkârcılar âhirette suçlarını kabul edip bir çıkış yolu ararlar. Sözünü ettikleri iki ölüm ve iki hayat, genellikle doğumdan önceki cansızlık ve ölüm ile dünya hayatı ve diriliş olarak açıklanır. Müminlerden, başkaları hoşlanmasa da yalnız Allah'a yalvarmaları istenir. Burada “ruh” diye anılan vahiy, insanları buluşma gününe karşı uyarmak için gelir. O gün hükümranlığın tek sahibi herkesçe görülecek, zalimler dost bulamayacaktır. Hüküm tam bir adaletle verilir; çünkü Allah kaçamak bakışları da kalplerde saklananları da bilir.
- from: 21
  to: 27
  text: "Daha güçlü olan ve daha büyük eserler bırakan toplumların, elçilerini reddettikleri için yıkıldığı hatırlatılır. Örnek olarak Hz. Mûsâ'nın karşısındaki üç kişi anılır: hükümdar Firavun, onun yardımcısı Hâmân ve servet sahibi Kārûn. Delillere önce iftirayla, sonra inananların oğullarını öldürme emriyle karşılık verilir. Firavun, peygamberi öldürme isteğini halkın dinini ve ülkenin düzenini koruma kaygısı gibi sunar. Hz. Mûsâ ise Allah'a sığınır; duasında zorbalığın iki kaynağını, kibri ve hesap gününe inanmamayı dile getirir."
- from: 28
  to: 37
  text: "Sûreye adını veren mümin, Firavun'un çevresinden olup o güne kadar imanını saklamış biridir. Hz. Mûsâ'nın öldürülmesi gündeme gelince susmaz; bir insanın yalnız inancı yüzünden nasıl öldürülebileceğini sorar. Sağduyuya seslenir: Yalan söylüyorsa zararı kendisinedir, doğru söylüyorsa tehlike hepsinedir. İktidarın geçiciliğini, eski kavimleri, insanların feryatla birbirini çağıracağı günü ve Hz. Yûsuf'a karşı gösterilen kuşkuyu hatırlatır. Firavun ise kendi görüşünden başkasını tanımaz; Hâmân'dan göğe çıkacağı bir kule isteyerek yaptığı kötülüğü güzel görmeyi sürdürür."
- from: 38
  to: 50
  text: "İnanan adam artık açıkça konuşur: Dünya geçici, âhiret kalıcıdır; kadın olsun erkek olsun iman edip iyilik yapan hesapsız ödül alacaktır. Kavmine, kendisi onları kurtuluşa çağırırken onların ateşe çağırdığını söyler ve işini Allah'a havale eder. “Tefvîz” denilen bu teslimiyetin ardından tuzaklardan korunur. Firavun'un adamlarının kıyametten önce sabah akşam ateşe sunulmasını bildiren 46. âyet, kabir azabının delilleri arasında sayılmıştır. Cehennemde ne önderler takipçilerinin yükünü azaltabilir ne de bir günlük hafifleme isteği kabul edilir."
- from: 51
  to: 60
  text: "Hz. Mûsâ'nın kıssası bir vaade bağlanır: Allah elçilerine ve müminlere hem dünyada hem âhirette yardım edecektir. Bu vaadi bekleyene düşen sabır, istiğfar ve sabah akşam tesbihtir. Âyetler hakkında delilsiz tartışanları harekete geçiren, içlerindeki büyüklük hevesidir; oysa göklerin ve yerin yaratılışı yanında insan çok küçüktür. Altmışıncı âyet kulları duaya çağırır ve karşılık verileceğini müjdeler. Tirmizî'nin rivayetine göre Hz. Peygamber, duanın ibadetin ta kendisi olduğunu söyledikten sonra bu âyeti okumuştur."
- from: 61
  to: 68
  text: "Duaya çağrının ardından, kendisine yalvarılacak Rab nimetleriyle tanıtılır. Geceyi dinlenmeye, gündüzü görmeye elverişli kılan, yeryüzünü yurt yapan, insana güzel bir biçim ve temiz rızıklar veren O'dur. “Hay” ismi, O'nun başlangıcı ve sonu olmayan hayatını ifade eder. Bu açık deliller karşısında Hz. Peygamber'in başka varlıklara kulluk etmesi düşünülemez. İnsanın topraktan başlayıp bebekliğe, olgunluğa ve yaşlılığa uzanan, kimi için daha erken biten ömrü de aynı gerçeği gösterir: Hayat ve ölüm yalnız Allah'ın emrindedir."
- from: 69
  to: 78
  text: "Âyetlere karşı tartışmayı sürdürenlerin sonu, zincirler ve ateşle tasvir edilir. Ortak koştukları varlıklar sorulduğunda, aslında bir hiçe yalvardıklarını anlarlar; bu sona haksız şımarıklıkları ve kibirleri yüzünden gelmişlerdir. Hz. Peygamber'e yeniden sabır emredilir: Sonucu hayattayken görse de görmese de ilâhî vaat gerçekleşecektir. Yetmiş sekizinci âyet, peygamberlerin Kur'an'da anlatılanlardan ibaret olmadığını bildirir. Hiçbiri kendi isteğiyle mûcize getirmemiştir; mûcizenin de son hükmün de zamanını belirleyen yalnız Allah'tır."
- from: 79
  to: 85
  text: "İnsanı besleyen ve uzaklardaki ihtiyaçlarına ulaştıran hayvanlarla gemiler, inkâr edilemeyecek nimetler olarak hatırlatılır. Ardından sayı, güç ve eser bakımından üstün olan eski toplumların yanılgısı gösterilir: Ellerindeki bilgiyle övünmüş, elçilerin getirdiğini küçümsemişlerdir. Azabı karşılarında görünce tek Allah'a inandıklarını söylemiş, fakat bundan yarar görmemişlerdir. Seçme imkânı kalmadığı anda dile getirilen bu inanca “yeis hâlindeki iman” denir. Tövbeyi kabul eden Allah'ı tanıtarak başlayan sûre, dönüşün vaktinde yapılması gerektiğini bildirerek sona erer."
