- from: 1
  to: 19
  text: "Bir grup cinin Kur'an'ı dinleyip iman ettiği Hz. Peygamber'e vahiyle bildirilir. Onların sözleri, Câhiliye'nin cinler hakkındaki inançlarını düzeltir: Allah'ın eşi ve çocuğu yoktur, cinlere sığınmak insana yarar sağlamaz, gökten haber çalmalarının yolu kapalıdır ve geleceği bilmezler. Aralarında iyiler de kötüler de vardır; insanlar gibi sorumludurlar. Doğrulukta sebat edenlere vaat edilen bol su, aynı zamanda sınav olan nimeti anlatır. Mescidlerin Allah'a ait olduğu bildirilir; Resûlullah ibadete kalktığında çevresinde oluşan izdiham da tasvir edilir."
- from: 20
  to: 28
  text: Cinlerin gücü hakkındaki yanlış inançlar giderildikten sonra peygamberliğin sınırları açıklanır. Hz. Muhammed yalnız Rabbine yalvarır; kimseye kendiliğinden zarar veya hidayet veremez, kendisi de Allah'tan başka sığınak bulamaz. Görevi mesajı ulaştırmaktır. Sayılarına ve destekçilerine güvenenler, gerçekte kimin zayıf olduğunu göreceklerdir; fakat bunun vaktini o da bilmez. “Gayb”, duyuların ve aklın erişemediği alandır ve bilgisi Allah'a aittir. O, seçtiği elçilere bundan dilediği kadarını bildirir, vahyi de eksiksiz ulaşması için gözcülerle korur.
