- from: 1
  to: 11
  text: "Vahyin bir süre kesilmesi üzerine Hz. Peygamber'e, Rabbinin onu terk ettiği söylenmişti. Adını kuşluk vaktinden alan Duhâ sûresi, bırakılmadığını ve geleceğinin daha hayırlı olacağını müjdeler. Delil olarak kendi geçmişi gösterilir: Yetimken barındırılmış, vahiyden habersizken kendisine yol gösterilmiş, yoksulken ihtiyacı giderilmiştir. Bu üç nimeti üç görev izler: yetimi ezmemek, isteyeni azarlamamak ve Rabbinin nimetini dile getirmek. “Tahdîs-i nimet” denilen bu sonuncusu, övünmek için değil, vereni anıp şükretmek için nimetten söz etmektir."
