- from: 1
  to: 7
  text: "Tahrîm sûresi adını, Hz. Peygamber'in, eşlerini hoşnut etmek için helâl bir şeyi kendine yasaklamasından alır; Buhârî ve Müslim'deki rivayette bunun bal şerbeti olduğu anlatılır. Ona yeminini çözme yolu hatırlatılır. Verdiği bir sır açığa çıkınca eşine bunun yalnız bir kısmını söyleyip kalanını yüzüne vurmaması, onun inceliğini gösterir. İlgili iki eşi uyarılır ve tövbeye çağrılır. Ardından hitap bütün müminlere genişler: Herkes kendisini ve ailesini ateşten korumakla yükümlüdür; bu koruma, öğretmek ve iyi örnek olmak şeklinde açıklanmıştır."
- from: 8
  to: 12
  text: Müminler “nasûh tövbe”ye, yani içten pişmanlık ve günaha dönmeme kararlılığıyla Allah'a yönelmeye çağrılır; âhirette nurlarının tamamlanmasını dileyeceklerdir. Hz. Peygamber'den inkârcılara ve münafıklara karşı kararlılıkla mücadele etmesi istenir. Ardından dört kadın örnek verilir. Hz. Nûh ile Hz. Lût'un eşlerini peygambere yakınlık kurtarmamıştır; onların ihaneti inanç konusundadır. Firavun'un eşi ise zulmün sarayında imanını korumuş, Allah katında bir ev istemiştir. Hz. Meryem de iffeti ve bağlılığıyla anılır. İnsanın âkıbetini çevresi değil, kendi imanı ve ameli belirler.
