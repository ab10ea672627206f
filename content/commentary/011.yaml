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
