- from: 1
  to: 8
  text: "Mekke'de inen Hûd sûresi, Kur'an'ın hem sağlam hem de açıklanmış bir kitap olduğunu bildirerek başlar. Çağrısının özü yalnız Allah'a kulluk, istiğfar ve tövbedir; istiğfar geçmiş için af dilemek, tövbe ise Allah'a dönmektir. Bunların karşılığında dünyada da güzel bir hayat vaat edilir. Örtülerin altına saklananı bilen Allah, her canlının rızkını da üstlenmiştir. Yaratılışın amacı, kimin daha güzel davranacağının ortaya çıkmasıdır; âyet amelin çokluğunu değil güzelliğini anar. Azabın gecikmesini alaya alanlar ise aldanmaktadır."
- from: 9
  to: 24
  text: "İnsan nimeti kaybedince ümitsizliğe, yeniden bulunca şımarıklığa kapılır; bu savrulmadan sabredip iyi işler yapanlar kurtulur. Hazine ve melek isteyenler yüzünden içi daralan Hz. Peygamber'e görevinin uyarmak olduğu hatırlatılır. Kur'an'a uydurma diyenlerden benzer on sûre getirmeleri istenir. Yalnız dünyayı hedefleyen, emeğinin karşılığını burada alır, âhirete ise eli boş gider. Allah adına yalan söyleyip insanları yoldan çevirenler ile Rablerine gönülden bağlananlar arasındaki fark, görmeyen ve duymayan biriyle gören ve duyan birinin farkına benzetilir."
- from: 25
  to: 35
  text: "Hz. Nûh'un kavminin seçkinleri iki şeye takılır: Elçinin kendileri gibi insan olması ve ona yoksulların uyması. Hz. Nûh kimseyi inanmaya zorlayamayacağını, ücret beklemediğini ve zenginler istiyor diye müminleri yanından uzaklaştırmayacağını söyler. Hazine sahibi veya melek olduğunu da ileri sürmez; küçümsenen insanların içindeki değeri Allah bilir. Söyleyecek sözü kalmayanlar tartışmayı kesip azap isterler. Mekke'de Hz. Peygamber'e de aynı itirazlar yöneltiliyordu; son âyet, vahyi uydurma suçlamasına herkesin kendi günahını taşıyacağı cevabını verir."
- from: 36
  to: 49
  text: "Hz. Nûh, alaylara aldırmadan gemiyi vahyin rehberliğinde yapar; tufan başlayınca az sayıdaki mümin Allah'ın adıyla yola çıkar. Oğlu ise babasının şefkatli çağrısını reddedip dağa güvenir ve dalgalara kapılır. Sular çekilince gemi Cûdî'de durur. Oğlu için Rabbine seslenen Hz. Nûh'a, kurtuluş vaadinin kan bağına değil imana ve amele dayandığı öğretilir; o da hemen af diler. Kıssa, vahiyle bildirilen bir gayb haberi olarak sunulur ve Hz. Peygamber'e, güzel sonun takvâ sahiplerine ait olduğu hatırlatılarak sabır öğütlenir."
- from: 50
  to: 60
  text: "Sûreye adını veren Hz. Hûd, Âd kavmini hiçbir karşılık beklemeden tevhide çağırır. İstiğfar ve tövbenin onlara bol yağmur getireceğini, güçlerini artıracağını söyler. Kavmi ise onun putlar tarafından çarpıldığını ileri sürer. Hz. Hûd tek başına hepsine meydan okur; cesaretinin kaynağı tevekküldür. Âyetin aslındaki “perçeminden tutmak” deyimi, her canlının Allah'ın hükmü altında olduğunu anlatır; O bu gücü daima adaletle kullanır. Âd'ın sonunu hazırlayan, elçilere karşı çıkıp inatçı zorbaların ardından gitmesi olmuştur."
- from: 61
  to: 68
  text: "Hz. Sâlih, Semûd kavmine insanın topraktan yaratıldığını ve yeryüzünü imar etmekle görevlendirildiğini hatırlatır. Allah'ı Karîb ve Mücîb, yani kullarına yakın ve dualara karşılık veren olarak tanıtır. Kavmi, vaktiyle ona büyük umutlar bağladığını söyleyerek atalarının dinini sorgulamasından duyduğu hayal kırıklığını dile getirir. O ise itibarını korumak için Rabbine karşı gelmeyi reddeder. Dokunmamaları istenen deveyi öldürdüklerinde kendilerine üç gün süre verilir. Müminler kurtarılır; zalimleri korkunç bir ses yakalar ve bayındır yurtları ıssız kalır."
- from: 69
  to: 83
  text: "İnsan sûretinde gelen melekleri Hz. İbrâhim, kim olduklarını bilmeden cömertçe ağırlar. Yaşlı eşine Hz. İshak ve torunu Hz. Ya'kūb müjdelenir. Lût kavminin helâk edileceğini öğrenince onlar için çabalaması, yufka yürekliliğini gösterir; fakat hüküm kesinleşmiştir. Hz. Lût ise konuklarına saldırmak isteyen kalabalık karşısında çaresiz kalır. Kızlarını anması, onları meşrû evliliğe çağırması olarak açıklanmıştır. Melekler kimliklerini bildirip geceleyin yola çıkmasını isterler. Sabah şehir altüst edilir; son cümle, böyle bir sonun başka zalimlere de uzak olmadığını haber verir."
- from: 84
  to: 95
  text: "Medyenliler bolluk içinde oldukları hâlde ölçüde hile yaparlar. Hz. Şuayb, dürüst ticaretten geriye kalan helâl kazancın daha hayırlı olduğunu söyler. Kavminin, mallarına karışmasını namazının mı emrettiği yolundaki alaycı sorusu, ibadetle iş hayatını birbirinden ayırmak istediklerini gösterir. Onun cevabı bir davetçinin ahlâkını özetler: Başkasına yasakladığını kendisi yapmaz, yalnız ıslahı amaçlar, başarıyı Allah'tan bilir. Rabbini Vedûd, yani çok seven diye tanıtıp tövbeye çağırır. Onun aşiretinden çekinip Allah'tan çekinmeyenler, sonunda Semûd'un âkıbetine uğrarlar."
- from: 96
  to: 109
  text: "Firavun'un yanlış buyruklarına uyanlar âhirette de onun ardından yürüyecek, o da halkını suya götürür gibi ateşe götürecektir. Ardından sûredeki kıssaların özeti verilir: Kimi şehirlerin kalıntısı ayaktadır, kimi biçilmiş ekin gibi silinmiştir; hepsini yıkan kendi zulümleridir. Dünyadaki bu örnekler büyük toplanma gününü hatırlatır. O gün insanlar şakî ve saîd, yani bedbaht ve mutlu olarak ayrılır. Göklerin ve yerin devamına bağlanan ifade Arapçada sürekliliği anlatır; her şey Allah'ın dilemesine bağlıdır ve cennet nimeti kesintisizdir."
- from: 110
  to: 123
  text: "Kıssaların ardından Hz. Peygamber'e ve müminlere istikamet, yani aşırılığa kaçmadan emredilen çizgide kalmak buyurulur. Zalimlere meyletmek bile ateşe götüren bir tehlikedir. Namaz ve sabır bu doğruluğun dayanağıdır; iyilikler günahları siler. Pişmanlıkla gelen bir kişi 114. âyetin yalnız kendisi için mi olduğunu sorunca Hz. Peygamber, bütün ümmeti için olduğunu söylemiştir. Toplumları ayakta tutan, bozulmaya karşı çıkan erdemli insanlardır. Kıssaların Peygamber'in kalbini güçlendirmek için anlatıldığı belirtilir ve sûre kulluk ile tevekkül emriyle kapanır."
