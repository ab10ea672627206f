- from: 1
  to: 15
  text: Mekke döneminde inen sûre, Hz. Zekeriyyâ'nın sessiz yakarışıyla açılır. Kendisi yaşlanmıştır, eşinin de çocuğu olmamaktadır; yine de geçmişte hiçbir duasının karşılıksız kalmadığını anarak mânevî mirasını sürdürecek bir evlât ister. Hz. Yahyâ ile müjdelenince şaşırır; ona kendisinin de yoktan yaratıldığı hatırlatılır. Üç gün konuşamaması bu müjdenin işareti olur. Hz. Yahyâ küçük yaşta hikmete erişen, anne babasına iyilik eden biri olarak tanıtılır. Onun için kullanılan “hanân” kelimesi, içten gelen şefkati anlatır.
- from: 16
  to: 40
  text: Sûreye adını veren Hz. Meryem, yalnızlığa çekildiği sırada insan sûretinde gelen melekten bir oğul müjdesi alır. Doğumun acısı ve suçlanma endişesi içindeyken teselli edilir, taze hurmayla rızıklandırılır. Kavminin ithamına cevabı beşikteki Hz. Îsâ verir; ilk sözü Allah'ın kulu olduğudur. Böylece hem annesinin iffeti ortaya konur hem de babasız doğumun ilâhlık anlamına gelmediği açıklanır. “Hasret günü”, telâfi imkânının kalmadığı kıyamettir. Ca'fer b. Ebû Tâlib, Habeşistan'da Necâşî'ye bu sûrenin baş kısmını okumuştur.
- from: 41
  to: 50
  text: Hz. İbrâhim, putlara tapan babasını tevhide çağırırken dört kez “babacığım” diye söze başlar. Önce duymayan ve görmeyen bir varlığa kulluğun anlamını sorar, ardından kendisine ulaşan bilgiyi ve babası adına duyduğu kaygıyı dile getirir. Taşlanma tehdidine selâmla ve bağışlanma dileme sözüyle karşılık verir. İnancındaki kararlılık, evlât nezaketini ortadan kaldırmaz. Yakınlarından ayrılmayı göze alan bu peygambere Hz. İshak ile Hz. Ya'kūb bağışlanır. Onu niteleyen “sıddîk”, özü ve sözü bütünüyle doğru olan demektir.
- from: 51
  to: 65
  text: Hz. Mûsâ seçilmişliği ve ilâhî hitaba erişmesiyle, Hz. İsmâil sözüne bağlılığıyla, Hz. İdrîs doğruluğu ve yüksek mertebesiyle anılır. Peygamberlerin ortak hâli, vahyi duyunca gözyaşıyla secde etmeleridir; bunu anlatan 58. âyet secde âyetlerindendir. Sonraki kuşakların bozulması ise namazı yitirip arzuların peşine düşmekle açıklanır, fakat tövbe edenlere Adn cennetleri vaat edilir. Buhârî'nin rivayetine göre, meleklerin yalnız ilâhî emirle indiğini bildiren 64. âyet, Hz. Peygamber'in Cebrâil'den daha sık gelmesini istemesi üzerine inmiştir.
- from: 66
  to: 82
  text: Dirilişi uzak gören insana, bir zamanlar hiç var olmadığı hatırlatılır. Herkesin cehennemle karşılaşacağı, takvâ sahiplerinin ise kurtarılacağı bildirilir. İnkârcılar haklılığı evlerinin ve meclislerinin gösterişiyle ölçmektedir; oysa daha zengin nice toplum yok olmuş, kalıcı olan yalnız iyi ameller olmuştur. Buhârî ve Müslim'in rivayetine göre 77. âyet, Habbâb b. Eret'e borcunu ödemeyip âhirette de malı ve çocuğu olacağını söyleyerek alay eden Âs b. Vâil hakkındadır. Böyleleri, güvendikleri her şeyi bırakıp hesaba yalnız gelecektir.
- from: 83
  to: 98
  text: Hz. Peygamber'den inkârcıların cezası için acele etmemesi istenir; onlara tanınan süre sayılıdır. Mahşerde takvâ sahipleri ağırlanan bir heyet gibi karşılanırken suçlular cehenneme sürülür. Allah'a çocuk yakıştırmanın ağırlığı, gökleri ve dağları sarsacak bir söz olarak tasvir edilir; bütün varlıkların O'nunla bağı kulluktan ibarettir. Rahmân isminin sıkça tekrarlandığı bu âyetlerde, iman edip iyi işler yapanlara “vüd”, yani gönüllerde yer eden sevgi vaat edilir. Sûre, geçmiş nesillerden bir fısıltı bile kalmadığını hatırlatarak biter.
