- from: 1
  to: 15
  text: Mekke'de inen Kāf sûresi, toprak olduktan sonra dirilmeyi akla uzak bulanlara cevap verir. Allah, toprağın bedenlerden neyi eksilttiğini bilir; hiçbir şey O'nun kaydından düşmez. Kusursuz gökyüzü, dağlar, yağmurla yetişen ekinler ve yüksek hurma ağaçları göz önündeki delillerdir; kabirden çıkış da ölü toprağın canlanması gibi olacaktır. Yalanlayan eski kavimler anıldıktan sonra, ilk yaratmada âciz kalmayanın ikincisinde de kalmayacağı hatırlatılır. Müslim'in rivayetlerine göre Hz. Peygamber bu sûreyi cuma hutbelerinde ve bayram namazlarında okurdu.
- from: 16
  to: 29
  text: "İnsanın içinden geçenleri bilen Allah'ın ona şah damarından yakın olması, ilminin ve kudretinin kuşatıcılığını anlatır. İki melek de ağzından çıkan her sözü kaydeder. Ardından kaçınılmaz yolculuk tasvir edilir: “sekerât” denilen ölüm baygınlığı, sûra üflenmesi ve herkesin bir sevk edici ile bir şahit eşliğinde huzura gelişi. Gaflet perdesi kalkınca gerçek bütün açıklığıyla görülür. İyiliğe engel olan inatçı inkârcı ile şeytanı arasındaki çekişme sonucu değiştirmez; uyarı önceden yapılmıştır ve Allah kullarına haksızlık etmez."
- from: 30
  to: 45
  text: Cehennem daha fazlasını isterken cennet, Rahmân'a görmeden saygı duyan ve “kalb-i münîb”, yani O'na yönelmiş bir kalple gelenlere yaklaştırılır. Dilediklerinin ötesinde vaat edilen fazlalık, birçok âlimce Allah'ı görme nimeti olarak açıklanmıştır. Geçmiş nesillerden ders almak, uyanık bir kalp ve dikkatli bir kulak ister. Evreni yaratmak Allah'ı yormadığı gibi insanları toplamak da O'na kolaydır. Hz. Peygamber'e sabır, gündüz ve gece tesbih emredilir; onun görevi insanları zorlamak değil, Kur'an'la öğüt vermektir.
