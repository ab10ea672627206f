- from: 1
  to: 30
  text: 'Tan vaktine ve çoğunlukla zilhiccenin ilk günleriyle açıklanan on geceye yeminden sonra, güçlerini bozgunculukta kullanan Âd, Semûd ve Firavun anılır. İnsan bolluğu Allah katındaki değerinin, darlığı aşağılanmasının işareti sanır; oysa ikisi de sınavdır. Asıl kusur yetimi gözetmemek, yoksulu doyurmaya önayak olmamak, mirasta hak yemek ve mala aşırı bağlanmaktır. Kıyametteki pişmanlık bunları telâfi etmez. Sûre “nefs-i mutmainne”ye, yani imanla huzura ermiş cana yapılan çağrıyla biter: O, karşılıklı hoşnutluk içinde Rabbine dönecek, iyi kullarla cennete girecektir.'
