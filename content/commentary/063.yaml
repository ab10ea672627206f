- from: 1
  to: 8
  text: Münafıklar Hz. Muhammed'in peygamberliğine tanıklık ederken doğru bir söz söylemekte, fakat buna inanmadıkları için yalancı sayılmaktadır. Gösterişli ve güzel konuşan bu kişiler, duvara dayalı kütüklere benzetilir; her sesten ürker, af dilemeye çağrılınca kibirlenirler. Bir sefer sırasında Abdullah b. Übeyy, muhacirlere yardımın kesilmesini istemiş ve onları Medine'den çıkarmakla tehdit etmişti. Sonradan inkâr ettiği bu sözleri haber veren Zeyd b. Erkam'ı âyetler doğrulamıştır. Hazineler Allah'ındır; gerçek şeref de O'na, elçisine ve müminlere aittir.
- from: 9
  to: 11
  text: Münafıkların anlatılmasından sonra müminler kendi kalplerini gözetmeye çağrılır. Kınanan, mal ve çocuk sahibi olmak değil, bunlarla oyalanıp Allah'ı unutmaktır. Yardımı kesmeyi öneren münafıkların aksine inananlardan, kendilerine verilen rızkı vakit varken paylaşmaları istenir. Ölümle yüz yüze gelen kişinin kısa bir ek süre isterken ilk andığı işin sadaka vermek olması, ertelenen iyiliğin nasıl bir pişmanlığa dönüştüğünü gösterir. “Ecel”, ömür için belirlenmiş son vakittir; geldiğinde hiç kimse için geri bırakılmaz.
