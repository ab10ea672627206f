- from: 1
  to: 7
  text: "Sûre, dini ve hesap gününü yalanlayan kişiyi davranışlarıyla tanıtır: Yetimi itip kakar, yoksulun doyurulmasını dert edinmez. Ardından namaz kıldığı hâlde onun vaktini ve anlamını umursamayan, ibadetini gösterişe çevirenler uyarılır. Burada kınanan, namazda elde olmadan yanılmak değil, namaza karşı kayıtsızlıktır. Sûreye adını veren “mâûn”, zekât veya komşuların birbirinden ödünç aldığı kap kacak gibi küçük yardımlar olarak açıklanmıştır. Bunu bile esirgeyenlerin hâli, Allah'a karşı samimiyetle insanlara karşı merhametin birbirinden ayrılamayacağını gösterir."
