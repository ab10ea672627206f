- from: 1
  to: 25
  text: Rahmân ismiyle açılan sûre, nimetlerin başında Kur'an'ın öğretilmesini, ardından insanın yaratılışını ve “beyan”ı, yani düşündüğünü anlatma yeteneğini sayar. Güneş ve ay bir hesapla hareket eder; evrene denge koyan Allah, insandan da tartıda adaleti korumasını ister. Meyveler, taneler, birbirinin sınırını aşmayan denizler, inci, mercan ve gemiler aynı rahmetin eserleridir. Sûrede otuz bir kez yinelenen soru, çamurdan yaratılan insanlara ve ateşten yaratılan cinlere birlikte yöneltilir; onları bu nimetlerin hiçbirini inkâr edemeyeceklerini kabule çağırır.
- from: 26
  to: 45
  text: Yeryüzündeki herkes fânidir; kalıcı olan yalnız “celâl ve ikram sahibi”, yani hem sonsuz büyüklüğün hem cömertliğin sahibi Allah'tır. Bütün varlıklar ihtiyaçlarını O'ndan ister; O da her an yaratmakta ve yönetmektedir. “Sekalân” diye seslenilen insanlar ve cinler, hesaptan kaçmak için göklerin ve yerin sınırlarını aşamazlar. Göğün yarılıp gül rengine döndüğü gün suçlular yüzlerinden tanınacak, kim olduklarını öğrenmek için soru sormaya gerek kalmayacaktır. Nimet sorusunun azap tasvirleri arasında da tekrarlanması, önceden uyarılmanın bir lütuf olduğunu düşündürür.
- from: 46
  to: 78
  text: "Rabbinin huzurunda hesap vereceği bilinciyle yaşayanlara iki cennet vaat edilir; ardından iki cennet daha anlatılır. Akan pınarlar, kolayca erişilen meyveler, koyu yeşil bahçeler, hurma ve nar, tertemiz eşler ve işlemeli döşekler, âhiret mutluluğunu insanın tanıdığı güzelliklerle tasvir eder. Bölümün ortasındaki 60. âyette “ihsan” iki kez geçer: İlki kulun güzel kulluğu, ikincisi Allah'ın ona güzel karşılığıdır. Rahmân ismiyle başlayıp dünya ve âhiret nimetlerini sayan sûre, celâl ve ikram sahibi Rabbin adını yücelterek tamamlanır."
