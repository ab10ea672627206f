- from: 1
  to: 7
  text: "Sûre, vahyin gerçekliğini bildirdikten sonra dikkatleri kâinata çevirir: Direksiz yükselen gökler, belli bir süreye kadar akıp giden güneş ve ay, dağlar ve ırmaklar. Yan yana topraklarda aynı suyla beslenen ürünlerin tatça farklı olması, bilerek ve dileyerek yaratan bir kudreti gösterir. Bunları gören insanın yeniden dirilişi imkânsız sayması asıl şaşılacak şeydir. İnkârcılar iyilik yerine azabın çabuk gelmesini ve mûcize isterler. Oysa Allah, haksızlıklarına rağmen insanlara af imkânı tanır; Peygamber'in görevi de uyarmaktır."
- from: 8
  to: 18
  text: "Allah rahimlerdekini de gecenin gizlediğini de bilir; insanı meleklerle korur. Bir toplumun durumunun değişmesi, kendi içindekini değiştirmesine bağlıdır. Sûreye adını veren ra'd, Allah'ı tesbih ettiği bildirilen gök gürültüsüdür. O'ndan başkasına yalvaran, uzaktan suya el açıp ağzına gelmesini bekleyen kişiye benzer. Gölgelerin bile boyun eğdiğini bildiren 15. âyet secde âyetidir. Hak ile bâtıl ise sel suyu ve eritilen maden örnekleriyle anlatılır: Üstte kabaran köpük çabucak kaybolur, geriye insanların işine yarayan su ve cevher kalır."
- from: 19
  to: 26
  text: 'Vahyin gerçek olduğunu kavrayan akıl sahipleri davranışlarıyla tanıtılır. Sözlerini tutar, akrabalık gibi korunması emredilen bağları gözetir, hesap kaygısı taşırlar. Allah rızası için sabreder, namaz kılar, gizli ve açık yardımda bulunur, kötülüğü iyilikle savarlar. Mükâfatları, sâlih olan anne babaları, eşleri ve çocuklarıyla Adn cennetlerinde buluşmak ve meleklerce selâmlanmaktır. Sözünden dönen, bağları koparan ve bozgunculuk yapanların sonu bunun tersidir. Rızkın bolluğu veya darlığı ise değer ölçüsü değildir; dünya, âhiretin yanında geçici bir yararlanmadır.'
- from: 27
  to: 31
  text: "Mûcize isteyenlere, hidayetin Allah'a gönülden yönelene verildiği söylenir. İnananları ikna eden, olağanüstü gösteriler değil, O'nu anmakla buldukları huzurdur. Buradaki zikir, Allah'ı dille ve kalple anmayı, Kur'an'ı okuyup düşünmeyi kapsar; itminan ise kalbin kuşku ve kaygıdan kurtulup yatışmasıdır. Böyle kimselere tûbâ, yani mutluluk ve güzel bir hayat müjdelenir. Rahmân'ı tanımayanlara karşı Hz. Peygamber O'na güvendiğini ilân eder. İnat edenler, okunan bir kitapla dağlar yürütülse veya ölüler konuşturulsa da tutumlarını değiştirmeyeceklerdir."
- from: 32
  to: 37
  text: "Önceki elçilerle alay edenlere de süre tanınmış, fakat yaptıkları karşılıksız kalmamıştır. Her insanı ve yaptığını gözeten Allah'a ortak koşanlardan, bu ortakların ne olduğunu söylemeleri istenir; ellerinde içi boş sözlerden başka bir şey yoktur. Takvâ sahiplerine vaat edilen cennetin meyvesi de gölgesi de tükenmez. Kitap verilenlerden bazıları Kur'an'la sevinirken bazı gruplar onun bir kısmını reddeder. Hz. Peygamber'den, bu tepkilere göre mesajını değiştirmeden yalnız Allah'a çağırması ve kendisine gelen bilgiye bağlı kalması istenir."
- from: 38
  to: 43
  text: "Peygamberlerin eş ve çocuk sahibi olması elçiliğe aykırı değildir; onlar insandır ve mûcizeyi de ancak Allah'ın izniyle getirirler. Her işin belirlenmiş bir vakti vardır. Allah dilediğini kaldırır, dilediğini yerinde bırakır; ümmü'l-kitâb, yani ana kitap, levh-i mahfûz veya O'nun değişmeyen ilmi olarak açıklanmıştır. Hz. Peygamber sonucu hayattayken görsün görmesin, görevi duyurmaktır; hesabı Allah görür ve O'nun kararını kimse bozamaz. Sûre, peygamberliği reddedenlere karşı Allah'ın ve kitap bilgisine sahip olanların şahitliğiyle sona erer."
