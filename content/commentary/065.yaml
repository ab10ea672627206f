- from: 1
  to: 7
  text: 'Adı boşama anlamına gelen Talâk sûresi, ayrılık sürecinde de hakların korunmasını ister. “İddet”, kadının boşanmanın ardından beklediği süredir; bu sürede evinden çıkarılmaması ve barışma ihtimalinin gözetilmesi istenir. Beraberliğin de ayrılığın da güzellikle olması öğütlenir ve şahit tutmaktan söz edilir. Farklı durumlardaki kadınların iddeti, barınma, nafaka ve çocuğun emzirilmesi ele alınır; zarar verme yasaklanır, harcamada imkân ölçü tutulur. Hükümlerin arasına müjdeler yerleştirilmiştir: Allah takvâ sahibine çıkış yolu açar, onu ummadığı yerden rızıklandırır ve zorluğun ardından kolaylık verir.'
- from: 8
  to: 12
  text: Aileye dair hükümlerin hemen ardından, ilâhî buyruklara başkaldıran toplumların ağır hesabı hatırlatılır; böylece ev içindeki hakların hafife alınamayacağı anlaşılır. Akıl sahibi müminler takvâya çağrılır. Kendilerine indirilen öğüdün ve âyetleri okuyan elçinin amacı, onları karanlıklardan aydınlığa ulaştırmaktır; bu yola uyanları cennet ve güzel bir rızık bekler. Son âyet bakışı yedi göğe ve yere çevirir. İnsan hayatına sınırlar koyan Allah, buyruğu bütün evrende işleyen, kudreti ve ilmi her şeyi kuşatan yaratıcıdır.
