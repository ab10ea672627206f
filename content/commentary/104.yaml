- from: 1
  to: 9
  text: '“Hümeze” ve “lümeze”, insanları arkadan çekiştirmeyi, sözle veya işaretle küçük düşürmeyi alışkanlık edinen kişiyi anlatır. Sûre bu davranışı servet gururuyla birlikte anar: Malını yığıp tekrar tekrar sayan kimse, onun kendisini sonsuza dek yaşatacağını sanmakta ve başkalarına tepeden bakmaktadır. Atılacağı ateşin adı olan “Hutame”, kırıp ufalayan demektir; insanların onurunu kıranın cezası da yaptığına benzer. Bu ateş, kibrin yerleştiği kalplere kadar işler. Uzun sütunlarla üzerlerine kapatılması ise oradan kaçış bulunmadığını anlatır.'
