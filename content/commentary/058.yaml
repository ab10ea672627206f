- from: 1
  to: 6
  text: Sûre adını, kocası hakkında Hz. Peygamber'le tartışıp derdini Allah'a açan kadından alır. Rivayetlerde adı Havle bint Sa'lebe olarak geçen bu hanıma kocası “zıhâr” yapmış, yani onu annesine benzeterek kendine haram saymıştı. Câhiliye'de kadını çaresiz bırakan bu söz, çirkin ve asılsız ilân edilir. Evliliğin sürmesi için sırasıyla köle âzadı, oruç veya yoksul doyurmadan oluşan bir kefâret yolu gösterilir. Bir kadının şikâyetini işiten Allah, koyduğu sınırlara karşı çıkanların unuttuğu işleri de tek tek kaydetmiştir.
- from: 7
  to: 13
  text: “Necvâ”, gizli konuşma ve fısıldaşma demektir. Kaç kişi olurlarsa olsunlar, Allah konuşanlarla beraberdir ve söylediklerini bilir. Düşmanlık için fısıldaşan, Hz. Peygamber'i selâmlarken sözü çarpıtanlar kınanır; müminlerin özel konuşmaları iyilik ve takvâ üzerine olmalıdır. Meclislerde gelene yer açmak ve istendiğinde kalkmak öğretilir; iman edenlerin ve ilim sahiplerinin derecelerinin yükseltileceği bildirilir. Resûlullah'la özel görüşmeden önce sadaka verilmesi istenmiş, sonraki âyetle bu yükümlülük kaldırılarak namaz, zekât ve itaate devam edilmesi emredilmiştir.
- from: 14
  to: 22
  text: Müslümanların düşmanlarıyla gizlice dostluk kuran münafıklar, gerçekte iki tarafa da ait değildir. Yalan yeminlerini kalkan olarak kullanmaya öylesine alışmışlardır ki âhirette Allah'ın huzurunda da aynı yola başvuracaklardır. Şeytan onlara Allah'ı anmayı unutturmuştur; üstünlük ise Allah'ın ve elçilerinindir. Son âyet, müminlerin en yakınları bile olsa Allah'a ve Peygamber'e düşmanlık edenlerle gönül birliği kurmayacağını bildirir. Burada söz konusu olan, dine karşı açık husumettir. İmanı kalplerine yerleşmiş bu kullara cennet ve karşılıklı hoşnutluk müjdelenir.
