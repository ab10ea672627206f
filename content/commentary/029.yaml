- from: 1
  to: 13
  text: 'Ankebût sûresi, inançları yüzünden baskı gören Müslümanlara imanın sınanacağını bildirerek başlar. Önceki toplumlar da denenmiş, samimi olanlar böylece ortaya çıkmıştır; gösterilen çabanın yararı kişinin kendisinedir. Sınav bazen aileden gelir: Anne babaya iyilik emredilir, fakat şirke zorlamaları hâlinde onlara uyulmaz. Eziyet görünce çözülen, başarı gelince müminlerin yanında görünen kimseler eleştirilir. Dinden dönenlerin günahını üstlenmeyi teklif eden inkârcılar ise kimsenin yükünü hafifletemeyecek, kendi günahlarına başkalarını saptırmanın vebalini de ekleyeceklerdir.'
- from: 14
  to: 22
  text: İmanın sınanmasına ilk örnek, kavmi arasında dokuz yüz elli yıl kalan Hz. Nûh'tur; zulümde direnenler tufana yakalanmış, gemidekiler kurtulmuştur. Hz. İbrâhim ise kavmine putların rızık veremeyeceğini anlatır; rızkı kimden bekliyorlarsa kulluğu ve şükrü de O'na yöneltmeleri gerekir. Elçinin görevi açıkça duyurmaktan ibarettir. Ardından insanlar yeryüzünü gezip yaratılışın nasıl başladığını incelemeye çağrılır. İlk yaratılış, “neş'e-i âhire” denilen ikinci yaratılışın delilidir; ne yerde ne gökte Allah'ın hükmünden kaçılabilecek bir yer vardır.
- from: 23
  to: 30
  text: Allah'a kavuşmayı inkâr etmek, O'nun rahmetinden umut kesmek olarak nitelenir. Kavmi Hz. İbrâhim'in delillerine onu yakmaya kalkışarak cevap verir, fakat Allah onu kurtarır. O, putların toplumda bir dostluk bağına dönüştüğünü, bu bağın âhirette düşmanlığa çevrileceğini söyler. Rabbi uğruna hicret eder; soyuna peygamberlik ve kitap verilir. Ona inanan Hz. Lût da kendi kavmini cinsel sapkınlık, yol kesme ve meclislerde açıkça kötülük işleme konusunda uyarır. Azap isteyerek meydan okumaları üzerine bozgunculara karşı Allah'tan yardım diler.
- from: 31
  to: 44
  text: "Hz. İbrâhim'e müjde getiren melekler, Lût kavminin helâk edileceğini de bildirir; o hemen Hz. Lût için kaygılanır ve kurtarılacağını öğrenir. Ardından Medyen, Âd, Semûd, Kārûn, Firavun ve Hâmân anılır. Kasırga, korkunç ses, yere batma ve boğulma, her birinin kendi günahının sonucudur. Sûreye adını veren “ankebût”, yani örümcek örneği bu tarihi özetler: Allah'tan başkasına dayananların sığınağı, örümcek ağı kadar korumasızdır. Böyle örneklerin anlamını, göklerin ve yerin bir amaçla yaratıldığını düşünen bilgi sahipleri kavrar."
- from: 45
  to: 51
  text: "Kur'an okumak ve namaz kılmak birlikte emredilir; namazın insanı çirkin işlerden ve kötülükten uzak tuttuğu, Allah'ı anmanın her şeyden büyük olduğu bildirilir. Ehl-i kitapla tartışmada, haksızlık edenleri dışında, en güzel üslûp istenir ve söze ortak inançtan başlanması öğretilir. Hz. Peygamber'in daha önce kitap okumamış ve yazı yazmamış olması, getirdiğinin vahiy olduğuna delil gösterilir. Başka mûcizeler bekleyenlere verilen cevap da Kur'an'dır: Bilenlerin gönlünde yer eden ve kendilerine okunup duran bu kitap yeterlidir."
- from: 52
  to: 63
  text: "Allah'ın şahitliği elçisi için yeterlidir; azabı acele isteyenler ise onun belirlenmiş vaktinde, ansızın geleceğini bilmelidir. İnançlarını yaşayamayan müminlere yeryüzünün geniş olduğu söylenerek hicret yolu gösterilir. Ardından yola çıkacak insanın iki kaygısı giderilir: Ölüm nerede olursa olsun herkese gelecektir; azığını yanında taşıyamayan nice canlıyı besleyen Allah onları da rızıklandıracaktır. Sabredip tevekkül edenlere cennet köşkleri vaat edilir. Müşrikler de gökleri yaratanın ve yağmuru indirenin Allah olduğunu kabul etmekte, fakat bunun gereğini düşünmemektedir."
- from: 64
  to: 69
  text: "Âhiretten koparılmış dünya hayatı, çabuk biten bir oyuna benzetilir; gerçek ve kalıcı hayat ötededir. Müşrikler denizde tehlikeye düşünce yalnız Allah'a yalvarmakta, karaya çıkınca eski hâllerine dönmektedir. Çevrede can güvenliği yokken Mekke'nin dokunulmaz bir belde olması da şükrünü unuttukları bir nimettir. İmanın sınanacağını bildirerek başlayan sûre bir müjdeyle kapanır: Allah, kendi uğrunda çaba gösterenlere yollarını açacaktır. Buradaki cihad, baskıya sabretmeyi ve nefisle mücadeleyi de içine alan geniş anlamıyla anlaşılmıştır."
