- from: 1
  to: 10
  text: Fetih sûresi, hicretin altıncı yılında Hudeybiye'den dönülürken inmiştir. Umre yapamadan dönen Müslümanlara ağır gelen barış antlaşması burada apaçık bir fetih olarak nitelenir; gerçekten de İslâm'ın yayılmasının ve Mekke'nin fethinin yolunu açmıştır. Hz. Peygamber'e bağışlanma ve yardım, müminlere cennet müjdelenir; Allah hakkında kötü zan besleyenler uyarılır. Kalplere indirilen “sekîne”, sarsıcı anlarda duyulan güven ve iç huzurudur. Resûlullah'a verilen bağlılık sözü, yani biat, Allah'a verilmiş sayılır; onu bozan yalnız kendine zarar verir.
- from: 11
  to: 17
  text: 'Hudeybiye yolculuğuna katılmayan bedevîlerin, mallarını ve ailelerini mazeret gösterecekleri önceden bildirilir. Gerçekte Müslümanların sağ dönemeyeceğini düşünmüşlerdir. Tehlikeden kaçan bu kişiler ganimet umulan sefere katılmak isteyecek, kabul edilmeyince de kıskanıldıklarını ileri süreceklerdir; söz konusu sefer Hayber olarak açıklanır. Yine de kendilerine bir fırsat tanınır: İleride güçlü bir topluluğa karşı çağrılacak, samimiyetlerini o zaman gösterebileceklerdir. Son âyet bahaneyle gerçek mazereti ayırır; görme ve yürüme engeli bulunanlarla hastalar, sefere katılamadıkları için sorumlu tutulmaz.'
- from: 18
  to: 26
  text: "Mekke'ye elçi giden Hz. Osman'ın öldürüldüğü haberi yayılınca sahâbîler bir ağacın altında Hz. Peygamber'e bağlılık sözü vermişti. Allah'ın onlardan razı olduğu bildirildiği için bu olay “Bey'atürrıdvân” diye anılır. Kendilerine huzur, yakın bir fetih ve ganimetler vaat edilir. Kâbe'nin yolu kesildiği hâlde savaşın önlenmesinin bir hikmeti de açıklanır: Mekke'de, kimlikleri bilinmeyen ve çatışmada zarar görebilecek müminler vardır. Müşrikler “Câhiliye hamiyeti” denilen kör gurur ve öfkeyle davranırken inananlar sükûnetlerini korumuş, takvâ sözüne bağlı kalmıştır."
- from: 27
  to: 29
  text: "Hz. Peygamber rüyasında ashabıyla Mescid-i Harâm'a girdiğini görmüş, o yıl geri dönülmesi bazılarını şaşırtmıştı. Rüyanın doğru olduğu bildirilir; Müslümanlar ertesi yıl güven içinde umre yapmışlardır. Hak dinin üstün geleceği vaadinin ardından Resûlullah'ın arkadaşları tanıtılır: İnkârcılara karşı çetin, kendi aralarında merhametlidirler; secdenin izi yüzlerine yansımıştır. Tevrat ve İncil'e atıfla yapılan bu tasvirde, ince bir filizken güçlenip gövdesi üzerinde doğrulan ekin, az sayıda insanla başlayan topluluğun büyüyüp kökleşmesini anlatır."
