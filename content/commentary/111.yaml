- from: 1
  to: 5
  text: Buhârî ve Müslim'in rivayetine göre Hz. Peygamber, yakınlarını Safâ tepesinde toplayıp uyardığında amcası Ebû Leheb ona beddua ederek karşı çıkmış, sûre bunun üzerine inmiştir. Ellerin kuruması, bütün çabasının boşa gitmesini ve hüsranını anlatır; “leheb” de alev demektir. Düşmanlıkta ona ortak olan karısının odun taşıması, yola diken dökmesi, söz taşıması veya âhiretteki cezası olarak açıklanmıştır. “Mesed”, liften bükülmüş iptir. Tebbet adıyla da bilinen sûre, ne servetin ne de peygamberle akrabalığın inkârda direnen kişiyi kurtarabileceğini gösterir.
