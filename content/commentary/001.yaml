- from: 1
  to: 7
  text: "Mushafın ilk sûresi olan Fâtiha, “açan, başlatan” anlamındaki adına uygun olarak Kur'an'ın ana konularını özetler. İlk âyetler Allah'ı bütün varlığı yaratıp yaşatan Rab, sonsuz merhamet sahibi ve hesap gününün hâkimi olarak tanıtır. Hamd, sevgi ve şükürle birlikte yapılan övgüdür. Ardından kul doğrudan Rabbine seslenir; “ben” yerine “biz” diyerek kulluğunu ve yardım talebini O'na has kılar. İstediği şey sırât-ı müstakîm, yani dosdoğru yoldur. Bu yolun nimete ermiş yolcuları, Nisâ sûresinin 69. âyetinde peygamberler, sıddîklar, şehitler ve sâlihler olarak sayılır."
