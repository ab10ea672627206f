- from: 1
  to: 7
  text: "Sûreye adını veren “Fâtır”, örneği olmadan, yoktan yaratan demektir. Melekleri kanatlı elçiler kılan Allah, yaratışında dilediğini artırır; O'nun açtığı rahmeti kimse engelleyemez, tuttuğunu da kimse veremez. İnsanlar bu yüzden rızkın gerçek sahibini hatırlamaya çağrılır, yalanlanan Hz. Peygamber de önceki elçilerin örneğiyle teselli edilir. İki aldanışa dikkat çekilir: dünya hayatına kapılmak ve şeytanın, Allah'ın affını bahane ettirerek günaha sürüklemesi. Onun ardından gidenleri azap, iman edip iyi işler yapanları bağışlanma ve büyük ödül beklemektedir."
- from: 8
  to: 14
  text: Kötülüğünü güzel görmeye başlayanlar için Hz. Peygamber'in kendini tüketmemesi istenir. Şeref ve güç anlamındaki “izzet” bütünüyle Allah'ındır; onu arayanın yolu hile değil, güzel söz ve iyi ameldir. Yağmurla dirilen toprak, insanın doğumu ve ömrü, farklı oldukları hâlde ikisi de besin sunan tatlı ve tuzlu sular O'nun hükümranlığını gösterir. Tapılan diğer varlıklar ise bir “kıtmîr”e, yani hurma çekirdeğini saran ince zara bile sahip değildir. Duaları duymazlar, kıyamette de kendilerine yapılan kulluğu reddedeceklerdir.
- from: 15
  to: 26
  text: "Bütün insanlar Allah karşısında “fakir”, yani varlığında ve her işinde O'na muhtaçtır; O ise hiçbir şeye ihtiyaç duymayan Ganî'dir. Sorumluluk kişiseldir: En yakın akraba bile başkasının günahını taşıyamaz, arınan da kendi yararına arınır. İman ile inkâr arasındaki fark görme ve körlük, ışık ve karanlık, gölge ve kavurucu sıcak, hayat ve ölüm karşıtlıklarıyla anlatılır. Hz. Peygamber'in görevi uyarmaktır, kapanmış kalplere zorla duyurmak değildir. Her topluma bir uyarıcı gelmiş, açık deliller getiren nice elçi de yalanlanmıştır."
- from: 27
  to: 37
  text: "Meyvelerin, dağ katmanlarının, insanların ve hayvanların renk renk oluşu anıldıktan sonra Allah'a gereğince saygı duyanların âlimler olduğu bildirilir. “Haşyet”, tanımaktan doğan saygı dolu korkudur. Kitabı okuyan, namaz kılan ve infak edenler zarar etmeyecek bir ticaret içindedir. Kur'an'ın mirasçıları üç gruptur: kendine haksızlık edenler, orta yolda gidenler ve hayırda öne geçenler. Cennettekiler hüznü gideren Rablerine hamdederken, yeni bir fırsat isteyen inkârcılara düşünmeye yetecek kadar ömür verildiği ve uyarıcı gönderildiği hatırlatılır."
- from: 38
  to: 45
  text: "Yeryüzünde öncekilerin yerine getirilen insanın inkârı yalnız kendi kaybını artırır. Ortak koşulan varlıklar hiçbir şey yaratmamıştır; gökleri ve yeri dağılmaktan koruyan Allah'tır. Bir uyarıcı gelirse herkesten doğru olacaklarına yemin eden müşrikler, o gelince kibirlenip tuzak kurmuşlardır. Oysa kötü tuzak sahibini kuşatır. “Sünnetullah”, Allah'ın toplumlar hakkındaki değişmez yasasıdır ve geçmişin izlerinde görülebilir. Sûre O'nun hilmini hatırlatarak biter: Her suç hemen cezalandırılsaydı yeryüzünde canlı kalmazdı; insanlara belirli bir vakte kadar süre tanınmaktadır."
