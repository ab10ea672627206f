- from: 1
  to: 12
  text: Mekke'de inen Yâsîn sûresi, hikmetli Kur'an'a yeminle Hz. Muhammed'in peygamberliğini ve yolunun doğruluğunu bildirir. O, uzun süredir uyarıcı görmemiş bir topluma gönderilmiştir. Boyunlardaki halkalar, öndeki ve arkadaki setler, inkârda direnenlerin gerçeği göremez hâle gelişini tasvir eder. Uyarıdan yararlananlar ise Rahmân'a görmeden saygı duyanlardır. On ikinci âyet, insanın yaptıklarıyla birlikte “eserlerinin” de yazıldığını haber verir; bu ifade, kişinin ardında bıraktığı ve etkisi ölümünden sonra da süren iyi veya kötü izleri kapsar.
- from: 13
  to: 32
  text: Kur'an'ın adını vermediği bir şehre iki elçi gönderilir, sonra bir üçüncüsüyle desteklenirler. Halk onları uğursuz sayıp taşlamakla tehdit eder. Şehrin uzak ucundan koşup gelen bir adam, ücret istemeyen bu doğru insanlara uyulmasını söyler ve kendisini yaratana neden kulluk ettiğini anlatır. Gelenekte Habîb en-Neccâr diye anılan bu mümin, cennetle müjdelendiğinde bile kavmini düşünür; eriştiği bağışlanmayı onların da bilmesini ister. Şehir halkı tek bir sesle sönüp gider; bütün nesiller sonunda Allah'ın huzurunda toplanacaktır.
- from: 33
  to: 50
  text: 'Üç delil göz önüne serilir: dirilip ürün veren toprak, gece ile gök cisimlerinin düzeni ve insanları taşıyan gemiler. Her şey çiftler hâlinde yaratılmış; güneşe bir yörünge, incelip kuru hurma dalına benzeyen aya da evreler belirlenmiştir. Bu nimetler şükür gerektirirken inkârcılar, yoksulu doyurmaya çağrıldıklarında Allah dileseydi onu kendisinin doyuracağını söyleyerek cimriliklerine ilâhî takdiri bahane ederler. Vaktini alayla sordukları kıyamet ise onları gündelik çekişmeleri içinde yakalayacak, vasiyet etmeye veya evlerine dönmeye fırsat bırakmayacaktır.'
- from: 51
  to: 67
  text: Sûra üflenmesiyle kabirlerinden kalkanlar, şaşkınlık içinde elçilerin doğru söylediğini anlarlar. O gün herkes yalnız kendi yaptığının karşılığını alır. Cennetlikler eşleriyle gölgeliklerde ağırlanır; nimetlerin doruğu, merhametli Rablerinden gelen selâmdır. Suçlulara ise ayrılmaları söylenir ve şeytana kulluk etmeme buyruğu hatırlatılır; buradaki kulluk, ona itaat etmek demektir. Ağızlar mühürlenip eller ve ayaklar tanıklık edince inkâr imkânı kalmaz. Son iki âyet, dünyada görebilmenin ve hareket edebilmenin de Allah'ın dilerse geri alacağı nimetler olduğunu düşündürür.
- from: 68
  to: 83
  text: "Yaşlandıkça gücünü yitiren insan, kendi varlığına hükmedemediğini görmelidir. Kur'an şiir değil, kalbi diri olanları uyaran bir öğüttür. Hizmetine verilen hayvanlardan yararlanan insan, şükredeceği yerde âciz varlıklardan yardım ummakta ve çürümüş kemiklerin nasıl dirileceğini sormaktadır. Cevap, onun unuttuğu kendi yaratılışındadır: İlk kez var eden yeniden diriltir. Yeşil ağaçtan ateş çıkaran ve gökleri yaratan için bu zor değildir. “Kün fe-yekûn” ifadesi, Allah'ın dilediği şeyin hiçbir araca ve çabaya ihtiyaç olmadan gerçekleştiğini anlatır."
