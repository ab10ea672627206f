- from: 1
  to: 10
  text: "Medine'de inen Hucurât sûresi, Allah'ın ve elçisinin önüne geçmemeyi, Hz. Peygamber'in yanında sesi yükseltmemeyi öğreterek başlar. Adını, bazı kişilerin dışından bağırarak onu çağırdığı odalardan alır. Ardından toplumsal barışın ilkeleri gelir: Güvenilmez birinin getirdiği haber araştırılmalıdır; aksi hâlde suçsuz insanlara zarar verilebilir. Çatışan iki mümin topluluk barıştırılır, saldırıda direnen durdurulur ve sonunda adalet gözetilir. Onuncu âyet bütün bunların temelini açıklar: Müminler kardeştir ve kardeşlerin arasını düzeltmek ortak bir sorumluluktur."
- from: 11
  to: 18
  text: "Kardeşliği zedeleyen altı davranış yasaklanır: alay, ayıplama, kötü lakap, kötü zan, gizli kusurları araştırma ve gıybet. Birini arkasından hoşlanmayacağı sözlerle anmak, ölmüş kardeşinin etini yemeye benzetilir. Hitap sonra bütün insanlığa yönelir: Herkes aynı anne babadan gelir, milletler ve kabileler tanışmak içindir, üstünlüğün tek ölçüsü takvâdır. Müslüman oluşlarını Hz. Peygamber'in başına kakan bazı bedevîlere ise imanın kalbe yerleşmesi ve fedakârlıkla doğrulanması gerektiği söylenir. Hidayet, kulun Allah'a yaptığı bir iyilik değil, O'nun kula lutfudur."
