- from: 1
  to: 5
  text: Kur'an'ın indirilmeye başladığı Kadir gecesi, adını değer, şeref ve takdir anlamlarına gelen bir kelimeden alır. Bin aydan hayırlı oluşu, o gecedeki kulluğun uzun bir ömre bedel değer taşıdığını anlatır. Melekler ve “Rûh” diye anılan Cebrâil, Allah'ın izniyle iner; gece, tan ağarıncaya kadar esenlikle dolar. Kur'an onun tarihini belirtmez. Hz. Peygamber ramazanın son on gününün tek gecelerinde aranmasını öğütlemiş, inanarak ve karşılığını Allah'tan umarak onu ibadetle geçirenin geçmiş günahlarının bağışlanacağını müjdelemiştir.
