- from: 1
  to: 10
  text: Medine'de inen Nûr sûresi, aileyi ve insan onurunu koruyan hükümlerle başlar. Zinanın cezası bildirildikten hemen sonra, iffetli bir kadını dört şahit olmadan suçlamak da ağır bir yaptırıma bağlanır; bu iftiraya “kazf” denir. Tövbe edip hâlini düzeltenler için bağışlanma yolu açıktır. Eşini suçlayan fakat şahidi bulunmayan koca ile suçlamayı reddeden kadının karşılıklı yeminleşmesi ise “liân” adını alır. Bu usulde kadının yemini de dinlenir ve cezayı ondan kaldırır. Hükümlerin ayrıntıları fıkıh ilminin konusudur.
- from: 11
  to: 20
  text: Bu âyetler, bir sefer dönüşünde kafileden geri kalan Hz. Âişe'ye atılan ve “İfk hadisesi” diye bilinen iftira üzerine inmiş, onun suçsuzluğunu ilân etmiştir. Uyarı yalnız yalanı uyduranlara değil, onu ağızdan ağıza taşıyanlara da yöneliktir. Müminlerden beklenen, birbirleri hakkında iyi düşünmeleri, delil aramaları ve böyle bir sözü konuşmayı reddetmeleriydi. İnsanların hafif gördüğü bir dedikodu Allah katında çok ağır olabilir. Çirkinliğin toplumda yayılmasından hoşlananlar iki dünyada azapla uyarılırken müminlere ilâhî merhamet hatırlatılır.
- from: 21
  to: 26
  text: İftira olayının ardından müminler şeytanın adımlarını izlememeye çağrılır; arınmanın ancak Allah'ın lütfuyla mümkün olduğu belirtilir. Sahih rivayete göre Hz. Ebû Bekir, kızı hakkındaki dedikoduya karışan yoksul akrabası Mistah'a yardımı kesmeye yemin etmişti. Affetmeyi Allah'ın affına erişmekle ilişkilendiren 22. âyet inince yardımını yeniden başlattı. Masum kadınlara iftira edenlerin aleyhine ise âhirette kendi dilleri, elleri ve ayakları tanıklık edecektir. Son âyet, temiz insanların kendilerine yakıştırılan çirkin sözlerden uzak olduğunu bildirir.
- from: 27
  to: 34
  text: 'İffeti koruyan tedbirler ev mahremiyetiyle başlar: Başkasının evine izin ve selâmla girilir, kabul edilmeyen kişi geri döner. Önce erkeklere, sonra kadınlara bakışlarını ve iffetlerini korumaları söylenir; kadınların örtünmesi ve ziynetlerini kimlerin yanında açabilecekleri anlatılır. “Humur” başörtüleri demektir. Sorumluluk topluma da yüklenir: Bekârların evlenmesine, özgürlük sözleşmesi yapmak isteyen kölelerin hürriyetine destek olunması istenir; câriyelerin fuhşa zorlanması yasaklanır. Bu buyrukların ortasında bütün müminler, kadın erkek birlikte tövbeye çağrılır.'
- from: 35
  to: 40
  text: "Sûreye adını veren Nûr âyeti, Allah'ın nurunu parlak bir cam içinde, saf zeytinyağıyla yanan kandil benzetmesiyle anlatır. “Mişkât”, kandilin konduğu duvar oyuğudur. Bu temsil çoğunlukla müminin kalbini aydınlatan hidayet olarak anlaşılmıştır. O ışık, Allah'ın anıldığı evlerde ve ticaretin kendilerini ibadetten alıkoymadığı insanlarda görünür. İnkârcıların amelleri için ise iki örnek verilir: susamış yolcuyu aldatan serap ve dalgalarla bulutların örttüğü derin deniz karanlığı. İlki boşa çıkan umudu, ikincisi rehbersiz kalmayı tasvir eder."
- from: 41
  to: 50
  text: "Kanat açmış kuşlara varıncaya kadar her varlığın kendine özgü bir duası ve tesbihi olduğu bildirilir. Bulutların toplanması, yağmur, dolu, şimşek ve geceyle gündüzün değişmesi tek bir hükümranlığa işaret eder. Aynı sudan yaratılan canlıların kiminin sürünüp kiminin yürümesi de bu kudretin eseridir. Evrendeki teslimiyetin ardından münafıkların tutarsızlığı anlatılır: İtaat sözü verdikleri hâlde Hz. Peygamber'in hakemliğine yalnız kazanacakları zaman gelirler. Adaleti çıkarına göre kabul veya reddetmek, burada zulüm olarak nitelenir."
- from: 51
  to: 57
  text: Münafıkların hesaplı tavrına karşılık müminler, Allah'ın ve elçisinin hükmüne çağrıldıklarında dinler ve uyarlar. Bağlılığı gösteren, büyük yeminler değil davranışlardır. Peygamber tebliğden, muhatapları ise verdikleri karşılıktan sorumludur. Elli beşinci âyet, tehdit altında yaşayan müminlere yeryüzünde söz sahibi olmayı, dinlerinin yerleşmesini ve korkunun ardından güveni vaat eder. “İstihlâf” denilen bu vaat iman, iyi amel ve şirkten uzak kullukla birlikte anılır. Namaz, zekât ve elçiye itaat de ilâhî rahmete erişmenin yolu olarak gösterilir.
- from: 58
  to: 61
  text: Mahremiyet eğitimi bu kez evin içine taşınır. Küçük çocukların ve hizmet edenlerin sabah namazı öncesinde, öğle dinlenmesinde ve yatsıdan sonra odalara izinle girmesi istenir; ergenliğe ulaşanlar ise yetişkinler gibi izin alır. Yaşlı kadınlara dış giysi konusunda kolaylık tanınır. Engelliler ve hastalar için sıkıntı bulunmadığı belirtilir; akraba ve dost evlerinde, birlikte veya ayrı yemek yeme konusundaki çekingenlik giderilir. Eve girerken verilen selâm, Allah katından gelen bereketli ve hoş bir esenlik dileği olarak nitelenir.
- from: 62
  to: 64
  text: Sûrenin başka yerlerinde evlere giriş için öğretilen izin âdâbı, burada toplumu ilgilendiren işlerden ayrılmaya uygulanır. Müminler, Hz. Peygamber'le ortak bir mesele için toplandıklarında habersizce çekip gitmezler; ondan da mazereti olanlardan uygun gördüğüne izin vermesi ve onlar için bağışlanma dilemesi istenir. Altmış üçüncü âyet, hem onun davetini sıradan bir çağrı saymamak hem de ona saygıyla hitap etmek şeklinde anlaşılmıştır. Gizlice sıvışanlara, Allah'ın her hâllerini bildiği ve yaptıklarını kendilerine bildireceği hatırlatılır.
