- from: 1
  to: 23
  text: 'Sûre adını, tozu savuran rüzgârlar anlamındaki “zâriyât”tan alır. Art arda gelen yeminlerle hesap gününün kesinliği bildirilir; onu inkâr edenlerin sözleri ise çelişkili tahminlerden ibarettir. Cennete girenlerin dünyadaki hayatı üç özellikle anlatılır: Gecenin bir bölümünü ibadete ayırır, seherlerde af diler, mallarında hem isteyenin hem isteyemeyen yoksulun hakkı olduğunu bilirlerdi. Kesin bilgi arayan için yeryüzü de insanın kendi varlığı da delillerle doludur. İlâhî vaat, kişinin kendi konuşmasından şüphe edemeyeceği kadar açık bir gerçektir.'
- from: 24
  to: 46
  text: Hz. İbrâhim tanımadığı konukların selâmını alır, hissettirmeden ailesine gidip besili bir buzağı hazırlatır ve nezaketle önlerine koyar; bu davranışı misafir ağırlamanın örneği sayılmıştır. Yemeğe el uzatmayan konuklar meleklerdir. Yaşlı eşini hayrete düşüren bilgili bir oğul müjdesi verir, ardından Lût kavmini cezalandırmakla görevli olduklarını açıklarlar. O şehirde inanan tek bir ev vardır ve kurtarılır. Firavun'un, Âd'ın, Semûd'un ve Nûh kavminin kısaca anılan sonları, sûrenin başında bildirilen hesabın tarihteki işaretleri olarak sunulur.
- from: 47
  to: 60
  text: "Göğün genişliği, yerin döşenişi ve varlıkların çift yaratılışı hatırlatıldıktan sonra insanlar Allah'a koşmaya, O'na sığınmaya çağrılır. İnkârcılar, sözleşmiş gibi her elçiye aynı ithamları yöneltmiştir; yine de öğüt sürmelidir, çünkü inananlara yarar sağlar. Elli altıncı âyet, cinlerin ve insanların yaratılış amacının kulluk olduğunu bildirir. Bu kulluğa ihtiyacı olan Allah değildir: O kimseden rızık beklemez, aksine “Rezzâk”, yani bütün canlıların rızkını verendir. Zulümde direnenler ise önceki benzerleri gibi paylarına düşen cezayı göreceklerdir."
