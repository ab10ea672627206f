- from: 1
  to: 21
  text: Sûreye adını veren “sâffât”, saf tutanlar demektir ve genellikle melekler olarak açıklanır. Onlara yeminle ilâhın tek olduğu bildirilir. Yıldızlarla bezenen gök şeytanlara karşı korunmuştur; “mele-i a'lâ” denilen yüce melekler topluluğunu dinleyemezler. Böylece kâhinlerin gaybdan haber alma iddiası temelsiz kalır. Bu büyük âlemi yaratan için, çamurdan yarattığı insanı diriltmek güç değildir. Öğütle alay edenler tek bir sesle ayağa kalkacak ve haklıyla haksızın ayrılacağı “fasıl günü”nü karşılarında bulacaklardır.
- from: 22
  to: 74
  text: Mahşerde durdurulup sorgulanan zalimler birbirlerini suçlar; kelime-i tevhid karşısındaki kibirleri onları aynı azapta birleştirmiştir. Allah'ın ihlâslı kulları ise cennette karşılıklı oturup sohbet ederler. İçlerinden biri, dünyada diriliş inancıyla alay eden arkadaşını hatırlar, onu cehennemde görür ve kendi kurtuluşunun Rabbinin lütfu olduğunu söyler. Emek vermeye değer başarı budur. Cennet ikramlarının karşısına, cehennemin dibinde biten zakkum ağacı konur. Onu yiyenleri bu sona getiren, uyarıcılara rağmen atalarının yanlış izinden düşünmeden koşmalarıdır.
- from: 75
  to: 113
  text: Duası kabul edilen Hz. Nûh'un ardından, aynı yolun yolcusu Hz. İbrâhim anlatılır. Putları kırar, ateşten kurtarılır, yurdunu terk eder ve yumuşak huylu bir oğulla müjdelenir. Rüyasında onu kurban ettiğini görünce oğlunun görüşünü sorar; ikisi de emre teslim olur. Sınav tamamlanınca çocuğun yerine bir kurbanlık bağışlanır. Kurban ibadeti bu teslimiyetin hatırasını taşır. Âyetlerde çocuğun adı geçmez; Hz. İshak'ın daha sonra müjdelenmesine de dayanan yaygın görüşe göre o, Hz. İsmâil'dir.
- from: 114
  to: 138
  text: "Hz. Mûsâ ile Hz. Hârûn'a verilen nimetler sayılır: halklarıyla birlikte kurtuluş, zafer, açık bir kitap ve doğru yol. Hz. İlyâs ise kavmini, eski Ken'ân bölgesinde tapılan Ba'l putunu bırakıp yaratıcılarına dönmeye çağırmış, ihlâslı kullar dışında karşılık bulamamıştır. Bu elçilere verilen selâm, iyilerin sonraki nesillerde saygıyla anılacağını gösterir. Son olarak Hz. Lût'un kurtuluşu ve kavminin helâki hatırlatılır. Ticaret yolculuklarında o kalıntıların yanından geçen Mekkelilerden, gördükleri üzerinde düşünmeleri istenir."
- from: 139
  to: 182
  text: Kavminden ayrılıp gemiye binen Hz. Yûnus, kurada kaybeder ve bir balık tarafından yutulur. Allah'ı tesbih etmesi kurtuluşuna vesile olur; bitkin hâlde kıyıya çıkarılır ve gönderildiği kalabalık halk iman eder. Ardından melekleri Allah'ın kızları sayan müşriklerden delil istenir; melekler, saf tutup tesbih eden kullar olduklarını kendileri söyler. Elçilere yardım sözü yinelenir. Duaların sonunda okunması âdet olan ve “Sübhâne rabbike” diye başlayan son üç âyet, Allah'ı tenzihi, peygamberlere selâmı ve hamdi bir araya getirir.
