- from: 1
  to: 30
  text: 'İlk kelimesiyle Amme diye de bilinen sûre, adını Mekkelilerin tartıştığı “nebe”den, yani büyük diriliş haberinden alır. Cevap, içinde yaşadıkları düzenle verilir: döşenmiş yeryüzü, dağlar, eşler, dinlendiren uyku, örten gece, geçim vakti olan gündüz, güneş ve yağmur. Bunların her birini bir amaçla yaratan, hüküm gününün vaktini de belirlemiştir. Sûra üflenince gök açılır, dağlar seraba döner. Hesap beklemeden yaşayan azgınlar, pusuda bekleyen cehennemle karşılaşır; cezaları, tek tek kaydedilmiş amellerine tam denk düşen bir karşılıktır.'
- from: 31
  to: 40
  text: Azgınların âkıbetinden sonra takvâ sahiplerinin kurtuluşu anlatılır. Bahçeler, üzüm bağları, yaşıt eşler ve dolu kadehlerin yanında, boş söz ve yalan duymamak da cennet nimeti olarak sayılır. Bu ödül Rablerinin yeterli ve bol bağışıdır. Çoğunlukla Cebrâil olarak açıklanan Rûh ile meleklerin saf tuttuğu gün, yalnız Rahmân'ın izin verdikleri konuşur ve doğruyu söyler. Herkes önceden gönderdiğiyle yüzleşirken inkârcı, hesap vermektense toprak olmayı diler. Bu pişmanlık önceden haber verilir ki dileyen bugünden Rabbine dönsün.
