- from: 1
  to: 25
  text: Adını göğün yarılmasından alan İnşikāk sûresinde gök ve yer, Rablerinin emrine kulak verip boyun eğer. İnsan da farkında olsun olmasın, bütün çabasıyla O'na doğru yol almaktadır. Defterini sağından alan kolay bir hesapla yakınlarına döner; Buhârî'deki hadiste bu kolaylık, amellerin inceden inceye sorgulanmadan gösterilmesi olarak açıklanır. Hiç dönmeyeceğini sanarak keyif süren ise defterini arkasından alır. Şafak, gece ve dolunay gibi insan da hâlden hâle geçecektir. Kur'an karşısında secde etmeyenleri kınayan 21. âyet, secde âyetleri arasında anılır.
