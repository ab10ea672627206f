- from: 1
  to: 8
  text: "Medine'de inen Ahzâb sûresi, Hz. Peygamber'e baskılara değil vahye uymasını bildirerek başlar. Ardından iki Câhiliye anlayışı düzeltilir: Kişinin eşini annesine benzetmesi demek olan “zıhâr” onu anne yapmaz; evlâtlık da sözle öz evlât olmaz. Çocukların soy bağı korunur, babası bilinmeyenler din kardeşi sayılır. Resûlullah müminlere kendi canlarından daha yakın, eşleri de onların anneleri olarak tanıtılır; akrabalık hakları ayrıca gözetilir. Beş büyük peygamberin anıldığı “mîsâk”, elçilerden ilâhî mesaja bağlılık konusunda alınan sağlam sözdür."
- from: 9
  to: 20
  text: "Hicretin beşinci yılında Kureyş ve müttefikleri Medine'yi kuşatmış, Müslümanlar şehri hendek kazarak savunmuştu. Sûreye adını veren “ahzâb” bu birleşik güçlerdir. Âyetler, yüreklerin ağza geldiği o günleri ve rüzgârla, görünmeyen ordularla gelen yardımı hatırlatır. Ağır sınav münafıkları açığa çıkarmıştır: İlâhî vaadi aldatmaca saymış, evlerini bahane ederek kaçmak istemiş, başkalarını da caydırmışlardır. Tehlike anında korkudan donakalan bu kişiler, tehlike geçince dilleriyle müminleri incitirler. Onlara kaçmanın ölümü önlemeyeceği ve verdikleri sözden sorumlu oldukları bildirilir."
- from: 21
  to: 27
  text: Hz. Peygamber'i “üsve-i hasene”, yani güzel örnek olarak tanıtan âyet, onun Hendek kuşatmasındaki sebatı bağlamında gelir ve bütün hayatını kapsar. Münafıkları korkutan ordular, müminlerin imanını ve teslimiyetini artırmıştır. Kimi sözünü canıyla yerine getirmiş, kimi aynı bağlılıkla beklemektedir; münafıklar için bile tövbe ihtimali anılır. Kuşatmacılar hiçbir şey elde edemeden çekilmiştir. Son iki âyet, savaş sırasında antlaşmayı bozup düşmanı destekleyen Benî Kurayza'nın kalelerinden indirilişini ve yurtlarının Müslümanların eline geçişini anlatır.
- from: 28
  to: 34
  text: Hz. Peygamber'in eşlerine, dünya refahını isteyip güzellikle ayrılmak ile onun sade hayatını paylaşmak arasında seçim hakkı tanınır. Sahih rivayetlere göre Hz. Âişe'den başlayarak hepsi Allah'ı, elçisini ve âhireti seçmiştir. Özel konumları sebebiyle sorumlulukları da ödülleri de iki kattır. Kendilerinden ağırbaşlı konuşmaları, evlerinde vakarla bulunmaları, Câhiliye gösterişinden kaçınmaları, namaz ve zekâtı gözetmeleri istenir. Allah'ın arındırmayı dilediği “Ehl-i beyt”, Peygamber'in ev halkıdır. Evlerinde okunan âyetleri ve hikmeti hatırda tutup anmak da onların görevidir.
- from: 35
  to: 40
  text: "Teslimiyetten Allah'ı çokça anmaya kadar on erdem, kadınlar ve erkekler ayrı ayrı anılarak sayılır; ödül ikisi için de aynıdır. İlâhî hükme bağlılık vurgulandıktan sonra, Hz. Peygamber'in, âzatlısı ve evlâtlığı Zeyd b. Hârise'nin boşadığı Hz. Zeyneb'le evliliği ele alınır. Âyet bu evliliğin gerekçesini açıklar: evlâtlığı öz oğul sayan anlayıştan doğan engeli kaldırmak. Elçiler, görevlerini yaparken insanların kınamasından çekinmemelidir. Kırkıncı âyetteki “hâtemü'n-nebiyyîn” ifadesi, peygamberliğin Hz. Muhammed'le tamamlanıp sona erdiğini bildirir."
- from: 41
  to: 52
  text: "Müminler Allah'ı çok anmaya, sabah akşam tesbihe çağrılır; O'nun rahmeti ve meleklerin duası onları aydınlığa çıkarmaktadır. Hz. Peygamber şahit, müjdeci, uyarıcı, davetçi ve “sirâc-ı münîr”, yani ışık saçan kandil olarak tanıtılır. Ardından aile hayatına geçilir: Birliktelik başlamadan boşanan kadının iddet beklemeyeceği belirtilir, gönlünün alınması ve ayrılığın güzellikle olması istenir. Son üç âyet Resûlullah'ın evliliklerine özgü izin ve sınırları açıklar. Bu düzenlemelerde eşlerinin üzülmemesi ve hoşnutluğu da bir amaç olarak anılır."
- from: 53
  to: 58
  text: Enes b. Mâlik'in anlattığına göre, Hz. Zeyneb'in düğün yemeğinden sonra bazı misafirler uzun süre oturmuş, Resûlullah rahatsızlığını söylemeye çekinmişti. Bunun üzerine inen âyet, onun evine izinle girmeyi, ziyareti uzatmamayı ve eşlerinden bir şeyi perde arkasından istemeyi öğretir; yakın akrabalar ayrı tutulur. Salavat getirmenin dayanağı olan 56. âyette geçen “salât”, Allah'tan rahmet ve övgü, meleklerden ve müminlerden dua anlamındadır. Peygamber'i incitenler ağır biçimde uyarılır; suçsuz müminleri incitmek de açık bir günah sayılır.
- from: 59
  to: 68
  text: Hz. Peygamber'in eşlerinden, kızlarından ve mümin kadınlardan “cilbâb” denilen dış giysilerini üzerlerine almaları istenir; âyet, gerekçe olarak tanınıp incitilmemelerini anar. Hemen ardından Medine'nin huzurunu bozan münafıklar, kötü niyetliler ve asılsız haber yayanlar, vazgeçmedikleri takdirde ağır yaptırımlarla uyarılır. Kıyametin vaktini soranlara bu bilginin yalnız Allah'ta olduğu söylenir. O gün inkârcılar, elçi yerine önderlerine uyduklarına yanacak ve onlar için iki kat ceza isteyecektir; fakat başkasının peşinden gitmiş olmak kendi sorumluluklarını kaldırmayacaktır.
- from: 69
  to: 73
  text: Müminler, Hz. Mûsâ'yı asılsız sözlerle incitenlere benzememeleri için uyarılır. Onlardan istenen “kavl-i sedîd”, doğru ve yerinde sözdür; işlerin düzelmesi ve günahların bağışlanması takvâ ile birlikte buna bağlanır. Göklerin, yerin ve dağların taşımaktan çekindiği “emanet”, genellikle akıl ve iradeye dayanan kulluk sorumluluğu olarak açıklanmıştır. İnsan bu yükü üstlenmiştir; hakkını vermediğinde zulme ve cehalete düşer. Münafıkların, müşriklerin ve müminlerin âkıbeti emanet karşısındaki tutumlarına göre ayrılır; sûre Allah'ın bağışlaması ve merhametiyle sona erer.
