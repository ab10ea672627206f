- from: 1
  to: 19
  text: "“İnfitâr”, göğün yarılmasıdır. Yıldızlar saçılıp kabirler açıldığında insan, yaptığı ve geride bıraktığı her şeyi öğrenecektir. Sûrenin merkezinde sitem dolu bir soru vardır: Kendisini ölçülü ve dengeli yaratan cömert Rabbi hakkında insanı yanıltan nedir? Gördüğü kerem, onu gevşekliğe değil şükre yöneltmeliydi. “Kirâmen kâtibîn”, yani değerli yazıcı melekler, bütün yaptıklarını kaydetmektedir. İyilerle kötülerin ayrılacağı “din günü”, karşılık günü demektir; o gün hiç kimsenin başkası için elinden bir şey gelmez, söz yalnız Allah'ındır."
