- from: 1
  to: 26
  text: Sûreye adını veren “nâziât”, çekip çıkaranlar demektir; yaygın açıklamaya göre canları alan meleklerdir. Yeminlerin ardından, birbirini izleyen sarsıntılarla yüreklerin titreyeceği gün anlatılır. Çürümüş kemiklerin dirilmesiyle alay edenleri ayağa kaldırmaya tek bir ses yetecektir. Sonra Firavun örnek verilir. Hz. Mûsâ ona, arınmak isteyip istemediğini soran nazik bir davetle gitmiş, büyük mûcizeyi de göstermiştir. O ise halkı toplayıp kendini en yüce rab ilân etmiş; iki dünyada cezaya uğrayarak Allah'a saygı duyanlar için ibret olmuştur.
- from: 27
  to: 46
  text: "Göğü yükselten, geceyi ve gündüzü düzenleyen, yerden su ve otlak çıkaran için insanı yeniden yaratmak güç değildir. “Tâmme-i kübrâ”, yani her şeyi bastıran büyük felâket geldiğinde insan ömrünü neye harcadığını hatırlar. İki sonu iki tercih belirler: Azıp dünyayı öne alanın yeri cehennem, Rabbinin huzuruna çıkmaktan çekinip nefsini kötü arzulardan alıkoyanın yeri cennettir. Kıyametin tarihini bildirmek Hz. Peygamber'in görevi değildir; o yalnız uyarır. O gün bütün bir ömür, tek bir akşam veya kuşluk kadar görünecektir."
