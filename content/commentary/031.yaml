- from: 1
  to: 11
  text: Lokmân sûresi, hikmet dolu kitap karşısındaki iki tavrı göstererek başlar. “Muhsinler”, yani işini ve kulluğunu güzel yapanlar, namaz, zekât ve âhiret inancıyla onun rehberliğinden yararlanır. Diğerleri ise insanları Allah yolundan çevirmek için “lehve'l-hadîs” denilen oyalayıcı sözlere yönelir, âyetleri duyunca kibirle uzaklaşırlar. İki tarafın âkıbeti bildirildikten sonra görünür bir direği olmayan gökler, dağlar, canlılar ve bitkiler hatırlatılır. Bunlar Allah'ın eseridir; başka ilâhlar edinenlerden, onların yarattığı tek bir şeyi göstermeleri istenir.
- from: 12
  to: 19
  text: "Kendisine hikmet verilen Lokmân, oğluna şefkatle “yavrucuğum” diye seslenir. Öğütleri inançtan başlar: Şirk büyük bir zulümdür ve kayanın içindeki hardal tanesi kadar bir iş bile Allah'tan gizlenemez. Sonra namaz, iyiliği yayma ve sabır gelir; en sonda insanlara tepeden bakmamak, yürüyüşte ve ses tonunda ölçülü olmak yer alır. Araya giren iki âyet annenin çektiği zahmeti hatırlatır ve anne babaya teşekkürü Allah'a şükürle birlikte anar. Şirke zorlasalar onlara uyulmaz, fakat kendileriyle iyi geçinmeye devam edilir."
- from: 20
  to: 34
  text: Görünen ve görünmeyen nimetlerle kuşatılan insan, atalarını körü körüne izlemek yerine Allah'a teslim olarak sağlam kulpa tutunmaya çağrılır. Ağaçlar kalem, denizler mürekkep olsa tükenmeyecek “kelimeler”, O'nun sonsuz ilmini anlatır. Bütün insanları diriltmek, O'nun için bir kişiyi diriltmek gibidir. Fırtınada yalvarıp kurtulunca unutanlar, baba ile evlâdın birbirine fayda veremeyeceği günle uyarılır. Son âyette anılan kıyametin vakti, yağmur, rahimlerdekiler, yarının kazancı ve ölüm yeri, gelenekte “mugayyebât-ı hamse” diye bilinir; bunları bütün yönleriyle Allah bilir.
