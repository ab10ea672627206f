- from: 1
  to: 15
  text: Zuhruf sûresi, anlaşılsın diye Arapça indirilen Kur'an'ın “Ümmü'l-kitâb”da, yani levh-i mahfûzda yüce bir yeri olduğunu bildirir. İnsanların taşkınlığı, uyarının kesilmesine sebep olmamıştır. Müşrikler yaratıcının Allah olduğunu kabul ettikleri hâlde O'na çocuk yakıştırarak nankörlük etmektedir. Oysa yeryüzünü beşik yapan, yağmuru ölçüyle indiren, binekleri hizmete veren O'dur. Müslim'in rivayetine göre Hz. Peygamber, yolculuğa çıkarken 13 ve 14. âyetlerdeki tesbihi okurdu. Bu dua, her yolculukta nimetin sahibini ve O'na yapılacak son dönüşü hatırlatır.
- from: 16
  to: 25
  text: "Müşriklerin çelişkisi kendi anlayışları üzerinden gösterilir: Kızları olduğunu duyunca öfkeden yüzleri kararmakta, fakat melekleri Allah'ın kızları saymaktadırlar. Meleklerin yaratılışına tanık olmamışlardır; ellerinde bir kitap da yoktur. Allah dilemeseydi onlara tapmayacaklarını söylemeleri ise tahmine dayalı bir bahanedir. Geriye yalnız atalarını taklit kalır; burada “ümmet” kelimesi, izlenen din ve yol anlamındadır. Her çağın şımarık zenginleri aynı gerekçeye sığınmış, daha doğru bir yol önerildiğinde bile onu incelemeyi reddetmiş ve bunun cezasını görmüştür."
- from: 26
  to: 35
  text: Atalarına bağlılıkla övünenlere, ataları Hz. İbrâhim'in putları terk ettiği ve soyuna tevhid sözünü miras bıraktığı hatırlatılır. Müşrikler ise vahyin iki şehirden, yani Mekke veya Tâif'ten nüfuzlu birine gelmesini beklemektedir. Geçimlerini bile kendileri paylaştıramayanlar, peygamberliğin kime verileceğini belirleyemez; insanlar arasındaki imkân farkları, birbirlerinin işini görmeleri içindir. Sûreye adını veren “zuhruf”, altın ve süs demektir. Gümüş tavanlar ve altın bezemeler, inkârcılara da verilebilecek geçici şeylerdir; Allah katındaki değerin ölçüsü takvâdır.
- from: 36
  to: 45
  text: Rahmân'ın zikrine gözünü kapatan kişiye, “karîn” denilen ve yanından ayrılmayan bir şeytan eşlik eder. Bu beraberliğin en tehlikeli yanı, yoldan çıkanın kendini doğru yolda sanmasıdır. Âhirette arkadaşından olabildiğince uzak kalmış olmayı dileyecek, fakat azabı paylaşmak acısını hafifletmeyecektir. Hz. Peygamber'den, sonucu görüp görmeyeceğine bakmadan vahye sımsıkı tutunması istenir. Kur'an, kendisi ve toplumu için hem öğüt ve şeref hem de hesabı sorulacak bir sorumluluktur. Önceki elçilerden hiçbiri Allah'tan başkasına kulluğa çağırmamıştır.
- from: 46
  to: 56
  text: "Peygamberliği zenginlere yakıştıran Mekkelilere, aynı ölçüyü kullanan Firavun örnek verilir. Onun çevresi mûcizelere gülmüş, sıkıntıya düşünce Hz. Mûsâ'dan dua istemiş, rahatlayınca sözünden dönmüştür. Firavun Mısır'ın saltanatı ve ırmaklarıyla övünür; peygamberi konuşmasındaki güçlük ve altın bileziklerinin olmayışı yüzünden aşağılar. Elli dördüncü âyet zorbalığın nasıl sürdüğünü gösterir: O halkını hafife almış, halkı da ona boyun eğmiştir. Bu itaat onları mazur kılmaz; hep birlikte boğulur ve sonraki nesiller için ibret olurlar."
- from: 57
  to: 67
  text: Hz. Îsâ'nın adı geçince müşrikler, onu kendi ilâhlarıyla karşılaştırarak tartışma çıkarırlar; amaçları gerçeği öğrenmek değildir. Oysa o, nimet verilmiş ve İsrâiloğulları'na örnek kılınmış bir kuldur. Altmış birinci âyette kıyamet için bilgi veya işaret olduğu bildirilen, çoğunluğa göre Hz. Îsâ, bazılarına göre Kur'an'dır. Hz. Îsâ hikmetle gelmiş, insanları kendisinin de Rabbi olan Allah'a kulluğa çağırmış, ayrılıklar sonradan doğmuştur. Kıyamet ansızın geldiğinde en yakın dostluklar bile düşmanlığa dönecek, yalnız takvâ üzerine kurulanlar sürecektir.
- from: 68
  to: 89
  text: İman edip teslim olan kullar, korku ve üzüntüden uzak olarak eşleriyle birlikte cennete çağrılır; gönüllerin arzuladığı her şey oradadır. Suçlular ise cehennemin görevlisi Mâlik'e seslenip ölmeyi ister, fakat orada kalacaklarını öğrenirler. Hoşlanmadıkları gerçeğe karşı yaptıkları gizli planlar duyulmuş ve yazılmıştır. Allah çocuk edinmekten uzaktır; gökte de yerde de kulluk O'nadır ve putların şefaat yetkisi yoktur. Sûrenin sonunda, kavminin inanmayışını Rabbine arz eden Hz. Peygamber'e onlara aldırmaması ve “selâm” diyerek ayrılması öğütlenir.
