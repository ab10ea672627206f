- from: 1
  to: 29
  text: Kur'an'ın indirildiği mübarek gece, âlimlerin çoğunluğuna göre Kadir gecesidir. Sûreye adını veren “duhân”, yani duman, Mekkelilerin yaşadığı kıtlık veya kıyamet öncesindeki bir alâmet olarak açıklanmıştır. Sıkıntıda iman sözü verip sonra dönenlere Firavun'un kavmi örnek gösterilir. Güvenilir bir elçi olan Hz. Mûsâ, inanmasalar bile kendisine ilişmemelerini istemiş, sonunda müminleri gece yola çıkarmıştır. Denizde boğulanların bahçeleri ve konakları başkalarına kalır. Göğün ve yerin onlara ağlamaması, büyüklük taslayan bu insanların ardından yas tutulmadığını anlatır.
- from: 30
  to: 42
  text: İsrâiloğulları'nın Firavun'un aşağılayıcı zulmünden kurtarıldığı ve kendi çağlarının toplumları arasından seçildiği hatırlatılır; onlara verilen nimetler aynı zamanda birer sınavdır. Söz, dirilişe inanmak için atalarının geri getirilmesini isteyen Mekkelilere döner. Onlar, suçları yüzünden yok edilen Tübba' kavminden daha güçlü değildir; Tübba', Yemen'deki Himyer hükümdarlarının unvanıdır. Evrenin oyun için yaratılmamış olması bir hesap gününü gerektirir. Herkes için belirlenmiş o buluşmada yakınlıklar fayda vermeyecek, yalnız Allah'ın merhametine erişenler kurtulacaktır.
- from: 43
  to: 59
  text: "Hüküm gününün iki sonucu yan yana tasvir edilir. Günaha batmış kişinin yiyeceği, karnında erimiş maden gibi kaynayan zakkumdur; dünyada övündüğü güç ve itibar orada yüzüne vurulur. Takvâ sahiplerinin yurdu anlatılırken ise güven öne çıkar: Bahçeler ve pınarlar arasında, eşleri ve dostlarıyla, bir daha ölme endişesi olmadan yaşarlar. Bu kurtuluş Rablerinin lütfudur. Kur'an'ın indirilişiyle başlayan sûre, onun düşünülüp öğüt alınması için Hz. Peygamber'in diliyle kolaylaştırıldığını bildirerek sona erer."
