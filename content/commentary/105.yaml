- from: 1
  to: 5
  text: Yemen'e hâkim olan Habeşli Ebrehe, Kâbe'yi yıkmak için, içinde fil de bulunan bir orduyla Mekke üzerine yürümüştü. Yaygın kabule göre Hz. Peygamber'in doğduğu yıl yaşanan bu olay, ilk muhatapların hafızasında canlıydı. Sûre, planın nasıl boşa çıkarıldığını hatırlatır. “Ebâbîl” bir kuş türünün adı değildir, sürüler hâlinde gelişi anlatır; “siccîl” ise sertleşmiş çamurdur. Kuşların attığı taşlarla koca ordu, yenmiş ekin artığına dönmüştür. Böylece Mekkelilere, Kâbe'yi koruyanın kendi güçleri veya putları değil, Allah olduğu gösterilir.
