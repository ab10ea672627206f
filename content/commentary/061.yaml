- from: 1
  to: 9
  text: Müminler, sözleriyle davranışları arasındaki tutarsızlık konusunda ciddi biçimde uyarılır. Sûreye adını veren “saf”, Allah yolunda kenetlenmiş bir yapı gibi duranların birliğini anlatır. Hz. Mûsâ'yı bile bile incitenlerin kalpleri, kendi sapmalarının ardından eğrilmiştir. Hz. Îsâ ise Tevrat'ı doğrulamış ve Ahmed adında bir elçiyi müjdelemiştir; Hz. Muhammed'in isimlerinden olan Ahmed, çok övülen veya çok hamdeden demektir. Vahyi yalan ve iftirayla susturma çabası, ilâhî nuru üfleyerek söndürmeye kalkışmaya benzetilir; Allah o nuru tamamlayacaktır.
- from: 10
  to: 14
  text: Kurtuluşun yolu bir ticaret benzetmesiyle anlatılır. Kulun ortaya koyacağı şey, Allah'a ve elçisine iman ile malını ve canını O'nun yoluna adamasıdır; kazancı ise bağışlanma ve Adn cennetlerindeki güzel yurtlardır. İnsanın gönlünün çektiği yardım ve yakın zafer de müjdelenir, fakat büyük başarı olarak önce âhiret anılır. Müminlerden “ensârullah”, yani Allah'ın dininin yardımcıları olmaları istenir. Örnekleri, Hz. Îsâ'nın çağrısına hemen karşılık veren yakın arkadaşları havârilerdir; ona inananlar sonunda ilâhî destekle üstün gelmiştir.
