- from: 1
  to: 20
  text: "Sûreye adını veren “beled”, üzerine yemin edilen Mekke şehridir. İnsan zorluklarla iç içe bir hayat için yaratılmışken gücüne ve harcadığı servete güvenmekte, görülmediğini sanmaktadır. Oysa ona gözlerini ve dilini veren, iyilik ve kötülük yollarını gösteren Allah'tır. Aşması beklenen “akabe”, sarp yokuş demektir: bir insanı kölelikten kurtarmak, kıtlık gününde yetimi veya hiçbir şeyi olmayan yoksulu doyurmak. Bu fedakârlığa iman ile birbirine sabrı ve merhameti öğütlemek eşlik eder. Yokuşu aşanlar kurtulacak, âyetleri inkâr edenleri ateş kuşatacaktır."
