- from: 1
  to: 8
  text: Cuma sûresi, Hz. Peygamber'in görevlerini âyetleri okumak, insanları arındırmak, kitabı ve hikmeti öğretmek olarak sayar. İlk muhatapları olan “ümmîler”, yazılı bir vahiy geleneği bulunmayan Araplardır; ancak daveti sonradan katılacak herkesi kapsar. Tevrat'la yükümlü olup gereğini yapmayanlar, taşıdığı kitaplardan yararlanamayan merkebe benzetilir; bu, bilgisini yaşamayan her topluluk için bir uyarıdır. Allah'ın dostluğunu yalnız kendilerine ait gören Yahudilerden, samimi iseler ölümü dilemeleri istenir. Kaçılan ölüm ise herkesi bulacak ve yapılanlar ortaya konacaktır.
- from: 9
  to: 11
  text: Cuma namazının dayanağı olan bu âyetler, çağrı yapıldığında alışverişi bırakıp Allah'ı anmaya yönelmeyi emreder; buradaki zikir, hutbe ve namaz olarak açıklanmıştır. Namazdan sonra yeniden çalışmaya dönülür; kazanç Allah'ın lütfu diye anılır ve iş başında da O'nu unutmamak öğütlenir. Buhârî ve Müslim'in rivayetine göre Hz. Peygamber hutbe okurken bir ticaret kervanı gelmiş, on iki kişi dışında cemaat ona koşmuştu. Son âyet bu olay üzerine, rızkı verenin katındaki karşılığın her kazançtan üstün olduğunu hatırlatır.
