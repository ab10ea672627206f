- from: 1
  to: 26
  text: "“Gāşiye”, dehşetiyle her şeyi kaplayan kıyamettir. O gün insanların durumu yüzlerinden okunur: Kimi bitkin ve eziktir, açlığını gidermeyen dikenlerle karşılaşır; kimi emeğinden memnun, boş sözün duyulmadığı yüksek bir cennettedir. Ardından bakışlar, çölde yol alan birinin her gün gördüğü dört şeye çevrilir: deve, gök, dağlar ve yeryüzü. Alışılmış bu varlıkların nasıl yaratıldığını düşünmek, dirilişi anlamaya yeter. Hz. Peygamber'in görevi hatırlatmaktır; insanlar üzerinde zorlayıcı değildir. Herkesin dönüşü Allah'adır ve hesabı görecek olan da O'dur."
