- from: 1
  to: 22
  text: Kurtuluşa eren müminlerin nitelikleri namazla başlayıp yine namazla tamamlanır; arada boş işlerden uzak durmak, zekât, iffet, emanete ve söze bağlılık yer alır. “Huşû”, kalbin Allah huzurunda duyduğu saygının bedene de yansımasıdır. Bu kullara Firdevs cenneti vaat edilir. Ardından insanın çamurdan süzülmüş bir özden başlayıp rahimde gelişen, ölüm ve dirilişle devam eden yolculuğu anlatılır. Ölçüyle inen yağmur, bağlar, zeytin, hayvanlar ve gemiler, yaratanın kullarını kendi hâllerine bırakmadığını gösteren nimetlerdir.
- from: 23
  to: 32
  text: "Hz. Nûh'un tevhid çağrısına kavminin önde gelenleri, onun şahsını hedef alarak karşı çıkar: Üstünlük peşinde olduğunu, aklını yitirdiğini, elçinin ancak melek olabileceğini ileri sürerler. Yardım dileyen peygambere gemiyi ilâhî gözetim altında yapması bildirilir. Aileden olmak, zulümde direnen için kurtuluş sebebi sayılmaz. Gemiye yerleşince hamdetmesi ve bereketli bir yere indirilmeyi dilemesi öğretilir; kurtuluş anı da kulluk vaktidir. Tufandan sonra gelen nesle, kendi içlerinden bir elçiyle aynı çağrı yeniden ulaştırılır."
- from: 33
  to: 50
  text: Adı verilmeyen bir kavmin refahla şımarmış seçkinleri, kendileri gibi yiyip içen bir elçiye uymayı kayıp sayar ve hayatın dünyadan ibaret olduğunu savunurlar. Korkunç bir ses onları selin sürüklediği çer çöpe çevirir. Sonraki toplumlar da aynı tavır yüzünden, geride yalnız hikâyeleri kalarak silinir. Firavun ve çevresi, köleleştirdikleri halktan geldikleri için Hz. Mûsâ ile Hz. Hârûn'u küçümser. Son âyette Hz. Îsâ ile annesi, suyu olan güvenli bir tepede barındırılan birer kudret işareti olarak anılır.
- from: 51
  to: 77
  text: 'Bütün peygamberlere temiz rızıkla beslenmeleri ve iyi işler yapmaları emredilmiş, fakat onların tek olan yolu sonradan parçalanmıştır. Mal ve evlât çokluğu ilâhî hoşnutluğun kanıtı değildir. Hayırda öne geçenler, verirken bile Rablerine dönecekleri düşüncesiyle ürperenlerdir; kimseye de gücünü aşan yük verilmez. Mekkelilere art arda sorular yöneltilir: Sözü düşünmemişler midir, elçiyi tanımıyorlar mıdır, kendilerinden ücret mi istenmiştir? Asıl engel, gerçeğin arzularına uymamasıdır. Bu yüzden ne rahatlık ne sıkıntı onları boyun eğmeye yöneltmektedir.'
- from: 78
  to: 92
  text: "İşitme, görme ve kavrama yetilerini veren, geceyle gündüzü döndüren Allah'ın ölüleri diriltmesini müşrikler eski bir masal saymaktadır. Onlara üç soru sorulur: Yeryüzü kimindir, göklerin ve arşın Rabbi kimdir, her şeyin yönetimi kimin elindedir? Her seferinde Allah'ı kabul etmeleri, inkârlarındaki çelişkiyi ortaya çıkarır. “Melekût”, eksiksiz hükümranlık demektir. Ardından O'nun çocuğu ve ortağı bulunmadığı açıklanır; başka ilâhlar olsaydı her biri kendi yarattığını ayırır, aralarında üstünlük kavgası çıkar ve âlemin birliği kalmazdı."
- from: 93
  to: 118
  text: Hz. Peygamber'e kötülüğü en güzel davranışla karşılaması ve şeytanların kışkırtmasından Allah'a sığınması öğretilir. Ölüm anında geri dönmeyi isteyenlerin önünde “berzah” vardır; engel anlamındaki bu kelime, ölümle diriliş arasındaki dönemin de adıdır. Mahşerde soy bağı değil, amellerin ağırlığı belirleyici olur. Dünyada duaları yüzünden alaya alınan müminler, sabırlarının karşılığını görür. İnsan amaçsız yaratılmamıştır ve kısa ömrünün hesabını verecektir. Müminlerin kurtuluşuyla başlayan sûre, inkârcıların kurtulamayacağını bildirir ve bir rahmet duasıyla sona erer.
