- from: 1
  to: 29
  text: Adını güneşin dürülmesinden alan Tekvîr sûresi, kıyameti on iki kısa sahneyle anlatır; sonunda herkes ne getirdiğini öğrenir. Gebe develerin sahipsiz kalması, en değerli malın bile unutulacağını gösterir. Diri diri gömülen kız çocuğuna hangi suçla öldürüldüğünün sorulması, bu Câhiliye zulmünü mahkûm eder ve sözü mazluma verir. İkinci yarıda yıldızlara, geceye ve nefes alan sabaha yeminle, Kur'an'ı güvenilir elçi Cebrâil'in getirdiği bildirilir. Yakından tanıdıkları Peygamber deli değildir; okuduğu da Allah'ın dilemesiyle doğru yolu isteyen herkese öğüttür.
