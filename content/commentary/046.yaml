- from: 1
  to: 10
  text: Ahkāf sûresi, evrenin bir amaçla ve belirli bir süre için yaratıldığını bildirir. Müşriklerden, taptıklarının yarattığı bir şeyi veya inançlarını destekleyen bir kitabı, hiç değilse bir bilgi izini göstermeleri istenir. O varlıklar kendilerine yapılan duadan bile habersizdir. Vahyi uydurmakla suçlanan Hz. Peygamber, elçilerin ilki olmadığını, geleceği kendiliğinden bilmediğini ve yalnız vahye uyduğunu söyler. İsrâiloğulları'ndan bir şahidin inanması da delil gösterilir; birçok âlim bu kişiyi Abdullah b. Selâm olarak açıklamıştır.
- from: 11
  to: 20
  text: İnkârcılar, küçümsedikleri insanlar önce inandığı için İslâm'ı değersiz sayarlar. Oysa Tevrat'ı doğrulayan Kur'an, imanında dosdoğru kalanlara korkusuz bir gelecek müjdeler. Ardından iki evlât anlatılır. Biri annesinin gebelikte, doğumda ve emzirmede çektiği zahmetin değerini bilir; kırk yaşına varınca şükür, iyi amel ve hayırlı bir nesil için dua eder. Diğeri, kendisini imana çağıran anne babasını “öf” diyerek tersler. Herkesin derecesi ameline göredir; bütün güzellikleri dünyada tüketip kibirlenenlere âhirette bir pay kalmaz.
- from: 21
  to: 26
  text: Sûreye adını veren “ahkāf”, kum tepeleri demektir ve Âd kavminin Güney Arabistan'daki yurdunu anlatır. Hz. Hûd'un uyarısına azabı isteyerek karşılık veren halk, vadilerine yaklaşan bulutu yağmur sanıp sevinir. Oysa gelen, geride boş evlerden başka bir şey bırakmayan kasırgadır. Mekkelilere, o kavmin kendilerinden daha geniş imkânlara sahip olduğu hatırlatılır. Onların da kulakları, gözleri ve kalpleri vardı; fakat bu yetileri gerçeği anlamak için kullanmadıklarından hiçbirinin yararını göremediler ve alay ettikleri azapla kuşatıldılar.
- from: 27
  to: 35
  text: Mekke çevresindeki yıkılmış şehirlere, yakınlık umuduyla taptıkları ilâhlar yardım edememiştir. İnsanlar vahiyden kaçarken bir grup cin Kur'an'ı sessizce dinler, onun önceki kitapları doğruladığını anlar ve kendi topluluğunu imana çağırır. Gökleri yaratmaktan yorulmayan Allah'ın ölüleri de dirilteceği, inkârcıların bunu ateşin karşısında kabul edeceği bildirilir. Hz. Peygamber'den “ülü'l-azm”, yani üstün kararlılık sahibi elçiler gibi sabretmesi istenir. Uzun görünen dünya hayatı, o gün geriye bakıldığında gündüzün kısa bir anı kadar gelecektir.
