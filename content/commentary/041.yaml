- from: 1
  to: 8
  text: Sûrenin adı olan “Fussılet”, âyetlerin ayrıntılı biçimde açıklandığını ifade eder. Kitap ilâhî rahmetin eseri olarak, muhataplarının anladığı dilde inmiştir. Buna rağmen Mekkelilerin çoğu kalplerinin örtülü, kulaklarının tıkalı olduğunu, arada bir perde bulunduğunu söyleyerek dinlemeyi baştan reddeder. Hz. Peygamber'e, kendisinin de bir insan olduğunu belirtip onları tek ilâha yönelmeye ve af dilemeye çağırması emredilir. Şirk, zekât vermemek ve âhireti inkârla birlikte anılır; iman edip iyi işler yapanlara ise ardı kesilmeyen bir ödül vaat edilir.
- from: 9
  to: 18
  text: "Yerin yaratılması, bereketle ve rızıklarla donatılması, duman hâlindeki göğün yedi gök olarak düzenlenmesi anlatılır. Buradaki “günler”, süresini Allah'ın bildiği evreler olarak anlaşılmıştır. Gök ve yer ilâhî emre gönüllü uyarken insanın direnmesi yadırganır. Yüz çeviren Mekkeliler iki örnekle uyarılır: Kendilerinden güçlü kimse bulunmadığını sanan Âd, yaratıcısının gücünü unutmuş ve kasırgayla yıkılmıştır. Semûd ise doğru yol gösterildiği hâlde körlüğü seçmiş ve yıldırıma tutulmuştur. İman edip sakınanlar bu felâketten kurtarılmıştır."
- from: 19
  to: 25
  text: Hesap gününde insanın aleyhine tanıklık edenler kendi kulakları, gözleri ve derisi olur. Suçlular buna şaşırıp sitem edince organları, her şeye konuşma gücü veren Allah'ın onları da dile getirdiğini söyler. İnsan günahını başkalarından saklayabilir, fakat kendi bedeninden saklanamaz. Onları yıkıma götüren asıl yanılgı, Allah'ın yaptıklarının çoğundan habersiz olduğunu sanmalarıdır; yanlış inanç yanlış bir hayat doğurmuştur. Son âyetteki “kuranâ”, kişinin yanından ayrılmayan ve yaptıklarını ona güzel göstererek aldanışını besleyen kötü arkadaşlardır.
- from: 26
  to: 32
  text: Kur'an'ın etkisinden çekinen inkârcılar, okunurken gürültü çıkararak onu bastırmaya çalışırlar. Âhirette ise kendilerini saptıranları ayakları altına almak isteyeceklerdir. Onların karşısında, Rab olarak Allah'ı tanıyıp “istikamet” üzere yaşayanlar vardır; istikamet, inancın gerektirdiği doğrulukta sebat etmektir. Melekler bu kullara inerek korkularını ve üzüntülerini giderir, iki dünyada da dostları olduklarını söyler ve cenneti müjdeler. Orada bulacakları nimetler, konuğa sunulan ikram anlamındaki “nüzül” kelimesiyle anılır; ağırlayan, bağışlayıcı ve merhametli Allah'tır.
- from: 33
  to: 44
  text: En güzel söz, kendisi de iyi işler yapan kişinin Allah'a çağrısıdır. Bu çağrının ahlâkı kötülüğü iyilikle karşılamaktır; düşmanı dosta çevirebilen böyle bir davranış sabır ister, şeytanın kışkırtmasına karşı da Allah'a sığınmayı gerektirir. Tilâvet secdesi bulunan bölümde, güneşe ve aya değil yaratıcılarına secde edilmesi istenir; canlanan toprak dirilişe delil gösterilir. Kur'an'a hiçbir yönden bâtıl karışamaz. İnananlar onda rehberlik ve şifa bulurken, bahane arayanlar hangi dilde inse itiraz edecek, ona uzaktan gelen bir ses gibi yabancı kalacaktır.
- from: 45
  to: 54
  text: "Hz. Mûsâ'nın kitabı hakkında da ayrılığa düşüldüğü hatırlatılır; herkesin iyiliği ve kötülüğü kendisine döner, Allah kimseye haksızlık etmez. Kıyametin vaktini de tomurcuğundan çıkan meyveyi de O bilir. İnsan ise tutarsızdır: İstemeye doymaz, sıkıntıda umutsuzluğa düşer, rahatlayınca nimeti kendi hakkı sayar. İnkârcılardan, Kur'an gerçekten Allah'tan ise ne durumda kalacaklarını düşünmeleri istenir. Elli üçüncü âyet, onun doğruluğunu gösteren delillerin “âfâk” ve “enfüs”te, yani dış âlemde ve insanın kendi varlığında gösterileceğini vaat eder."
