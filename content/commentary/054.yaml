- from: 1
  to: 22
  text: Kamer sûresi, kıyametin yaklaştığını ve ayın yarıldığını bildirerek başlar. Âlimlerin çoğunluğu, sahih rivayetlere dayanarak bunu Mekke'de gösterilen bir mûcize olarak açıklar. Her delile sihir diyenler, kabirlerinden dağılmış çekirgeler gibi çıkacakları günle uyarılır. Gücünün tükendiğini söyleyip yardım isteyen Hz. Nûh, tahta ve çividen bir gemide ilâhî gözetimle kurtulur; Âd kavmi ise kasırgayla, kökünden sökülmüş hurmalar gibi devrilir. Sûrede dört kez tekrarlanan âyet, Kur'an'ın öğüt için kolaylaştırıldığını bildirir ve dinleyeni ders almaya çağırır.
- from: 23
  to: 40
  text: Semûd kavmi, içlerinden tek bir insana uymayı gururuna yediremez ve Hz. Sâlih'i yalancılıkla suçlar. Sınav olarak gönderilen deveyle suyu paylaşmaları istenmişken bir arkadaşlarını çağırıp hayvanı öldürtürler; tek bir ses hepsini kuru ağıl çalısına çevirir. Lût kavmi de uyarıları kuşkuyla karşılamış, peygamberin konuklarına el uzatmaya kalkmıştır. Gözleri kör edilir ve sabahleyin azaba uğrarlar. Hz. Lût'un ailesinin seher vakti kurtarılması, şükredenlerin ödülü olarak sunulur. Her iki kıssa da Kur'an'dan öğüt alma çağrısıyla kapanır.
- from: 41
  to: 55
  text: Firavun ve adamlarının sonu anıldıktan sonra Mekkelilere, öncekilerden üstün olup olmadıkları, ellerinde bir dokunulmazlık belgesi bulunup bulunmadığı sorulur. Güvendikleri topluluğun bozulup kaçacağı haber verilir; Buhârî'nin rivayetine göre Hz. Peygamber, Mekke'de inen bu âyeti Bedir günü okumuştur. Asıl hesap ise kıyamettedir. Kırk dokuzuncu âyetteki “kader”, her şeyin bir ölçü ve takdirle yaratılmasını anlatır. Küçük büyük bütün işler kayıt altındadır. Takvâ sahipleri, kudreti sonsuz hükümdarın katında, “mak'ad-i sıdk” denilen doğruluk makamında ağırlanacaktır.
