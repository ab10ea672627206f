- from: 1
  to: 15
  text: "Şems sûresi güneşe, aya, gündüze, geceye, göğe ve yere yemin ettikten sonra sözü insanın iç dünyasına getirir. Nefse hem kötülüğe hem takvâya yönelme yeteneği verilmiştir. Bütün bu yeminlerin vurguladığı sonuç şudur: Kurtuluş “tezkiye”ye, yani nefsi arındırıp iyilikle geliştirmeye bağlıdır; onu günahla örten kaybeder. Semûd kavmi bu kaybın örneğidir. Hz. Sâlih'in deveye ve su hakkına dokunmama uyarısını dinlememişlerdir. Deveyi öldürmeye en azgınları atılmış olsa da suç, ona katılan ve razı olan topluluğun tamamına yüklenir."
