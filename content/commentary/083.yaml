- from: 1
  to: 36
  text: “Mutaffifîn”, alırken hakkını tam isteyip verirken ölçüyü eksiltenlerdir. Sûre bu hileyi, Allah'ın huzurunda hesap vereceğini düşünmemeye bağlar. Kötülerin kaydı aşağılığı çağrıştıran Siccîn'de, iyilerinki yüceliği anlatan İlliyyîn'dedir. On dördüncü âyet, işlenen günahların kalbi pas gibi kapladığını bildirir; bunun sonu Rabbinden mahrum kalmaktır. İyilere ise misk kokulu içecekler ve Tesnîm pınarı sunulur; yarışmaya değer hedef budur. Dünyada müminlerle kaş göz işaretleriyle eğlenenlerin durumu âhirette tersine dönecek, yaptıklarının karşılığını göreceklerdir.
