- from: 1
  to: 10
  text: "İsrâ, gece yolculuğu demektir. Hz. Peygamber hicretten önce bir gece Mekke'den Kudüs'teki Mescid-i Aksâ'ya götürülmüştür; yolculuğun göklere uzanan devamı olan mi'rac hadislerde anlatılır. Bu en yüce anında onun “kul” diye anılması, kulluğun değerini gösterir. Ardından İsrâiloğulları'nın iki kez bozgunculuk yapıp iki kez yıkıma uğraması konu edilir; Kur'an bu olayların tarihini vermez, dersini öne çıkarır: İyilik de kötülük de sahibine döner ve rahmet ümidi her zaman vardır. En sağlam yolu gösteren ise Kur'an'dır."
- from: 11
  to: 22
  text: 'İnsan aceleciliği yüzünden bazen kendi zararına olanı ister. Oysa gece ile gündüz gibi hayatın da bir düzeni ve hesabı vardır. Herkesin ameli kendi boynuna bağlanmıştır; kıyamette defterini bizzat okuyacaktır. İki adalet ilkesi bildirilir: Kimse başkasının suçunu yüklenmez ve elçi gönderilmeden azap edilmez. Toplumların çöküşü mütreflerin, yani refahla şımaranların azgınlığıyla başlar. Allah dünyayı isteyene de âhireti isteyene de rızık verir; fakat kalıcı karşılık, inanarak âhiret için gereken çabayı gösterenlerindir.'
- from: 23
  to: 30
  text: "Anne babaya iyilik, yalnız Allah'a kulluk emrinin hemen ardından gelir. Özellikle yaşlandıklarında onlara en küçük bir bıkkınlık sözü bile söylenmemesi, şefkatle kol kanat gerilmesi ve çocukluktaki emekleri anılarak dua edilmesi istenir. İyi niyetli olup kusurundan dönen evlâda af vaat edilir. Akrabaya, yoksula ve yolcuya verilen, onların hakkı olarak nitelenir; verecek şeyi olmayan da gönül alıcı konuşmalıdır. Tebzîr, malı yersiz harcamaktır. Boyna bağlı el cimriliği, sonuna kadar açılan el savurganlığı simgeler; istenen ikisinin ortasıdır."
- from: 31
  to: 40
  text: "Temel ahlâk ilkeleri canın, ailenin ve malın korunmasıyla devam eder. Geçim korkusuyla çocuklara kıymak yasaklanır; zinaya götüren yollardan da uzak durulması istenir. Öldürülenin yakınına hak tanınırken ölçüyü aşması engellenir. Yetim malı, verilen söz ve terazi birer sorumluluk alanıdır. İnsan bilmediği şeyin peşinden gitmemelidir; duyduğundan, gördüğünden ve içinden verdiği hükümden sorguya çekilecektir. Kibirle yürüyene ne kadar küçük olduğu hatırlatılır. Hikmet diye adlandırılan bu öğütler, başladıkları gibi tevhidle biter; melekleri Allah'ın kızları sayma iddiası da reddedilir."
- from: 41
  to: 52
  text: "Başka ilâhlar bulunsaydı onlar da arşın sahibine ulaşmanın bir yolunu arardı; oysa bütün varlık tek bir Rabbi tesbih etmektedir. Tesbih, Allah'ın her türlü eksiklikten uzak olduğunu dile getirmektir; insan diğer varlıkların bunu nasıl yaptığını kavrayamaz. Kur'an'ı kusur aramak için dinleyen ve Hz. Peygamber'e büyülenmiş diyenlerle vahiy arasına perde çekilir. Çürümüş kemiklerin dirilmesini imkânsız görenlere, taş veya demir olsalar da ilk defa yaratanın onları geri getireceği söylenir. O gün geçmiş hayatları gözlerine çok kısa görünecektir."
- from: 53
  to: 60
  text: "Müminlerden sözün en güzelini seçmeleri istenir; çünkü şeytan kırıcı sözlerle insanların arasını açar. Kimin merhamete ereceğini Allah bilir. İlâh sanılan varlıklar hiçbir sıkıntıyı gideremez; onların kendileri de Allah'a yakınlık arar. İstenen mûcizelerin gönderilmemesi, Semûd gibi eski toplumların bunları görüp yine de yalanlamasıyla açıklanır. Buhârî'nin İbn Abbas'tan nakline göre son âyetteki “rüya”, İsrâ gecesinde Hz. Peygamber'e gözüyle gösterilenlerdir; lânetlenen ağaç da zakkumdur. İkisi de inananla alay edeni ayıran birer imtihan olmuştur."
- from: 61
  to: 70
  text: "İblîs, insana verilen değeri kıskanır ve onun soyunu peşinden sürükleyeceğini söyler. Sesi, atlıları ve yayaları, aldatmak için başvurduğu her türlü aracı anlatır; mala ve çocuklara ortaklığı, bunlar üzerinden günaha sevk etmesidir. Yine de Allah'a dayanan kullara hükmedemez. Denizde tehlikeye düşünce yalnız Allah'ı hatırlayan insana, karanın da O'nun hükmü altında olduğu söylenir. Son âyet, İblîs'in kabullenemediği gerçeği ilân eder: Âdemoğulları, soy ve renk ayırımı olmaksızın, Allah tarafından onurlu kılınmış ve nimetlerle donatılmıştır."
- from: 71
  to: 77
  text: "Kıyamette her topluluk imamıyla çağrılacaktır; bu kelime önder, peygamber veya amel defteri olarak açıklanmıştır. Defterini sağından alanlar en küçük haksızlığa uğramaz, dünyada gerçeğe gözünü kapayanlar ise orada da yol bulamaz. Ardından müşriklerin, dostlukları karşılığında Hz. Peygamber'den vahiyden ödün vermesini istedikleri anlatılır. Allah onu sağlam tutmuş, böyle bir meyil gerçekleşmemiştir; uyarının ağırlığı emanetin büyüklüğünü gösterir. Onu yurdundan çıkarmaya çalışanlara da sünnetullah, yani Allah'ın değişmeyen kanunu hatırlatılır: Elçisini süren toplum orada uzun süre tutunamaz."
- from: 78
  to: 84
  text: "Baskılar karşısında Hz. Peygamber namaza yöneltilir. İlk âyette beş vakte işaret bulunduğu kabul edilir; sabah namazında gece ve gündüz meleklerinin buluştuğu hadiste bildirilmiştir. Teheccüd, gece uykudan kalkılarak kılınan namazdır. Ona vaat edilen makām-ı mahmûd, mahşerdeki büyük şefaat makamı olarak açıklanmıştır. Her işe doğrulukla girip çıkma duası öğretilir. Hakkın gelişini ilân eden âyeti Hz. Peygamber, Mekke'nin fethinde putları devirirken okumuştur. Kur'an inananlara şifadır; nimette şımaran, sıkıntıda ümitsizleşen insan ise kendi karakterine göre davranır."
- from: 85
  to: 93
  text: "Ruh hakkında soru soranlara, onun Allah'ın emrinden olduğu ve insana verilen bilginin sınırlı kaldığı söylenir. Vahiy de Hz. Peygamber'in kendi kazanımı değil, Rabbinin lütfudur. Bütün insanlar ve cinler güçlerini birleştirse Kur'an'ın dengini meydana getiremez; onun bu özelliğine i'câz denir. Müşrikler ise önlerindeki bu mûcizeyi bırakıp pınarlar, bahçeler, altından bir ev ve göğe çıkış isterler; çıksa bile inanmayacaklarını da eklerler. Hz. Peygamber'in cevabı, Allah'ı tenzih etmek ve kendisinin elçilikle görevlendirilmiş bir insan olduğunu hatırlatmaktır."
- from: 94
  to: 100
  text: "Birçok toplumu imandan alıkoyan, Allah'ın bir insanı elçi seçmesini yadırgamaları olmuştur. Oysa elçi, örnek olabilmek için gönderildiği kimselerin cinsinden olur; yeryüzünde melekler yaşasaydı onlara melek gönderilirdi. Dünyada gerçeği görmek, duymak ve söylemek istemeyenler mahşerde bu yeteneklerden yoksun kalacaktır. Dirilişi reddedenlere, gökleri ve yeri yaratanın insanı yeniden yaratmaya da güç yetireceği hatırlatılır. Son âyet insanın eli sıkılığını gösterir: Rahmet hazineleri onun olsaydı, biter korkusuyla onları bile kimseye vermek istemezdi."
- from: 101
  to: 111
  text: "Dokuz mûcize gören Firavun'un Hz. Mûsâ'ya büyülenmiş demesi, mûcizenin inatçıyı değiştirmediğini gösterir; başkalarını sürmek isterken kendisi yok olmuştur. Kur'an, sindirilerek okunsun diye parça parça indirilmiştir. Secde âyetinin yer aldığı kısımda, önceden ilim verilenlerin onu dinlerken ağlayarak yere kapandığı anlatılır. Allah da Rahmân da aynı Rabbin isimleridir. Namazda sesi ölçülü tutma emri, Mekke'de müşriklerin Kur'an'ı duyunca hakaret etmeleri üzerine inmiştir. Tesbihle başlayan sûre, ortağı ve ihtiyacı olmayan Allah'a hamd ve tekbirle biter."
