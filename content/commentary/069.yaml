- from: 1
  to: 37
  text: "“Hâkka”, gerçekleşmesi kesin olan ve bütün gerçekleri ortaya çıkaran kıyamettir. Onu yalanlayan Semûd ve Âd'ın, Firavun'un ve altüst edilen şehirlerin sonu ile tufandan kurtuluş hatırlatılır. Sûra üflenince dağlar dağılır, gök yarılır ve hiçbir sır gizli kalmaz. Hesap vereceğini bilerek yaşayan kişi, sağından aldığı defterini sevinçle herkese gösterir. Defteri solundan verilen ise malının ve gücünün yok olduğunu görüp yakınır. Cezasının iki sebebi yan yana anılır: Allah'a inanmaması ve yoksulun doyurulmasına önayak olmaması."
- from: 38
  to: 52
  text: Görülen ve görülmeyen her şeye yemin edilerek Kur'an'ın şiir veya kehanet olmadığı bildirilir. Ona değerli bir elçinin sözü denmesi, elçinin tebliğ etmesi bakımındandır; kaynağı âlemlerin Rabbidir. Hz. Peygamber'in Allah adına bir söz uydurması hâlinde hemen cezalandırılacağı ve kimsenin buna engel olamayacağı söylenir. Bu sert varsayım, vahye hiçbir insan sözünün karışmadığının güvencesidir. Aynı kitap sakınanlar için öğüt, yalanlayanlar için pişmanlık sebebi olacaktır. Kesin gerçeği bildiren sûre, yüce Rabbin adını tesbih emriyle sona erer.
