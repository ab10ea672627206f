- from: 1
  to: 14
  text: Adını başındaki harften alan Sâd sûresi, inkârın ardındaki gururu ve inatlaşmayı ortaya koyar. Kureyş'in ileri gelenleri, birçok ilâh yerine tek Allah'a çağrılmayı şaşırtıcı bulmakta, birbirlerine putlarına sahip çıkmayı telkin etmektedir. Vahyin aralarından Hz. Muhammed'e gelmesini de içlerine sindiremezler. Oysa rahmet hazineleri ve göklerin yönetimi onların elinde değildir ki elçiyi kendileri seçsinler. Nûh kavminden Eyke halkına kadar, peygamberlere karşı birleşen toplulukların sonu hatırlatılır; bu yeni topluluğun da yenilgiye uğrayacağı haber verilir.
- from: 15
  to: 26
  text: "Cezalarını alayla peşin isteyenlere karşı Hz. Peygamber'e sabır öğütlenir ve Hz. Dâvûd örnek gösterilir. Onun sıfatı olan “evvâb”, sürekli Allah'a dönen demektir. Duvarı aşıp gelen iki davacıdan biri, doksan dokuz koyunu olan kardeşinin kendi tek koyununu da istediğini anlatır. Hz. Dâvûd bunu haksızlık sayar; ardından sınandığını anlayıp secdeyle af diler ve bağışlanır. Kur'an sınavın ayrıntısını açıklamaz. Kıssadan çıkarılan ilke ise açıktır: Yetki sahibi, arzusuna uymadan ve hesap gününü unutmadan adaletle hükmetmelidir."
- from: 27
  to: 40
  text: Evren boş yere yaratılmadığı için iyilerle bozguncuların sonu aynı olamaz. Kur'an'ın indiriliş amacı “tedebbür”, yani âyetler üzerinde derinlemesine düşünmek olarak açıklanır. Ardından, babası gibi daima Allah'a yönelen Hz. Süleyman'ın soylu atlara ilgisi ve geçirdiği bir sınav anılır; bu kısa anlatımın ayrıntıları farklı yorumlanmıştır. Duasında hükümranlıktan önce bağışlanmayı istemesi dikkat çeker. Rüzgâr, yapı ustası ve dalgıç şeytanlar emrine verilir. Bütün bu saltanatın ötesinde ona Allah katında yakınlık ve güzel bir dönüş yeri bağışlanmıştır.
- from: 41
  to: 64
  text: Hz. Eyyûb çektiği acıyı Rabbine arz eder; yıkanıp içeceği serin bir suyla şifaya ve yeniden ailesine kavuşur. Yeminini bozmaması için de kendisine bir kolaylık gösterilir. Övülmesinin sebebi sabrı ve Allah'a yönelişidir. Ardından anılan peygamberlerin ayırt edici yönü, âhiret yurdunu hiç akıldan çıkarmamalarıdır. Takvâ sahiplerini kapıları açık cennetler ve tükenmez rızık beklerken azgınlar cehennemde birbirlerine beddua ederler. Dünyada kötü sayıp alay ettikleri müminleri orada arayıp bulamamaları, değer ölçülerinin ne kadar yanlış olduğunu gösterir.
- from: 65
  to: 88
  text: Hz. Peygamber yalnız bir uyarıcı olduğunu, melekler âlemindeki konuşmaları ancak vahiyle öğrendiğini bildirir. Allah çamurdan yaratıp ruh verdiği insana secde edilmesini emretmiş, İblîs ise ateşten yaratılmış olmayı üstünlük sayarak direnmiştir. Kovulunca af değil süre istemiş, insanları azdırmaya yemin etmiş, fakat ihlâslı kullara gücünün yetmeyeceğini de kabul etmiştir. Kıssa, sûrenin başında anlatılan Mekkeli önderlerin kibrine ayna tutar. Resûlullah ne ücret istemekte ne de yapmacık bir iddia taşımaktadır; Kur'an'ın doğruluğu zamanı gelince anlaşılacaktır.
