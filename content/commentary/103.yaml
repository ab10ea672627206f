- from: 1
  to: 3
  text: "Üzerine yemin edilen “asr”, zaman, çağ veya ikindi vakti olarak açıklanmıştır. Ömür sermayesi her an azaldığı için insan, onu değerlendirmedikçe zarardadır. Sûre bu kayıptan kurtulmayı dört şeye bağlar: iman, iyi amel, birbirine hakkı ve sabrı öğütlemek. İlk ikisi kişinin kendi hayatını, son ikisi başkalarına karşı sorumluluğunu ilgilendirir. Sabrın haktan hemen sonra anılması, doğruyu yaşamanın ve savunmanın sebat istediğini gösterir. İmam Şâfiî'nin, üzerinde gereğince düşünülse bu sûrenin insanlara yeteceğini söylediği nakledilir."
