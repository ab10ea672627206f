- from: 1
  to: 11
  text: “Âdiyât”, soluk soluğa koşanlar demektir; yaygın açıklamaya göre nallarından kıvılcım saçarak sabah vakti düşman içine dalan atlardır. Bu canlı sahneye yeminle insanın Rabbine karşı “kenûd”, yani nimeti unutan bir nankör olduğu bildirilir. Kendi hâli de buna tanıktır; çünkü mala tutkuyla bağlıdır. Sekizinci âyetteki “hayır” kelimesi servet anlamındadır. Bu tutkuya karşı ona, kabirlerin boşaltılacağı ve göğüslerde saklananların açığa çıkarılacağı gün hatırlatılır. O gün yalnız yapılanlar değil, onların ardındaki niyetler de karşılık görecektir.
