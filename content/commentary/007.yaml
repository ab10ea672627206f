- from: 1
  to: 10
  text: "Mekke'de inen A'râf sûresi, Hz. Peygamber'e tebliğin güçlükleri yüzünden içinin daralmamasını söyleyerek başlar. İnsanlardan istenen, indirilene uymalarıdır. Gece veya öğle uykusunda yakalanan eski şehirlerin halkı, haksızlığını ancak iş işten geçince kabul etmiştir. Âhirette hem elçiler hem de gönderildikleri toplumlar sorgulanacak, ameller mîzanda, yani şaşmaz adalet terazisinde tartılacaktır. Yeryüzüne yerleştirilip geçim imkânlarıyla donatılan insanın az şükrettiğini belirten son âyet, hemen ardından gelen yaratılış kıssasına geçişi sağlar."
- from: 11
  to: 25
  text: "İblîs, ateşten yaratılmış olmayı üstünlük sayarak emre karşı gelir; kovulunca da suçunu üstlenmez ve insanlara her yönden yaklaşıp onları şükürden alıkoymaya ant içer. Hz. Âdem ile eşini, ölümsüzlük umudu vererek ve iyiliklerini istediğine yemin ederek aldatır. Kur'an yanılgıyı ikisine birlikte nispet eder, kadını ayrıca suçlamaz. Asıl fark hatadan sonra ortaya çıkar: İblîs kibrinde direnirken onlar “Rabbenâ zalemnâ” duasıyla kusurlarını kabul edip af dilerler. Yeryüzü, insanın yaşayacağı, öleceği ve yeniden diriltileceği yer olur."
- from: 26
  to: 31
  text: "Hz. Âdem kıssasından bütün çocuklarına dersler çıkarılır. Elbise hem örten hem güzelleştiren bir nimettir; “takvâ elbisesi” ise insanı içten koruyan hayâ ve sorumluluk bilincidir. Şeytanın ilk tuzağı örtüyü açmak olmuştur. Câhiliye'de bazıları Kâbe'yi çıplak tavaf eder, bunu atalarına ve Allah'ın emrine dayandırırdı. Âyetler, Allah'ın çirkinliği değil adaleti ve samimi kulluğu emrettiğini bildirir. İbadete temiz ve güzel giysiyle gelmek, yiyip içerken ölçüyü korumak öğütlenir; böylece nimetten yararlanma ile israf birbirinden ayrılır."
