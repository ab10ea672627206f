- from: 1
  to: 3
  text: Kur'an'ın bu en kısa sûresi, rivayetlere göre oğlunun vefatı üzerine soyu kesik denilerek incitilen Hz. Peygamber'i teselli eder. “Kevser”, çok ve tükenmez hayır demektir; sahih hadislerde ona cennette verilen bir ırmağın adı olarak da geçer. Bu büyük bağışın şükrü, namazı ve kurbanı yalnız Rabbine adamaktır; müşrikler ise kurbanlarını putlar adına kesiyordu. “Ebter”, ardı kesilmiş, geride hayırlı bir iz bırakmamış kimsedir. Son âyet bu sıfatın, adı sevgiyle anılmaya devam edecek olan Resûlullah'a değil, ona kin besleyenlere ait olduğunu bildirir.
