- from: 1
  to: 35
  text: "Sûreye adını veren “meâric”, yükselme yolları ve dereceleri demektir. Azabı alayla soranlara karşı Hz. Peygamber'den güzel bir sabır istenir; onların uzak gördüğü gün Allah katında yakındır. O gün suçlu, kurtulmak için çocuklarını bile feda etmek isteyecektir. İnsan “helû'” diye nitelenir: Sıkıntıda sızlanır, bollukta elini kapatır. Bu zaafı aşanlar namaza devam eden, malında yoksula pay ayıran, hesaba inanan, iffetini, emanetini ve sözünü koruyan, şahitliği dürüstçe yapanlardır. Namazla başlayıp namazla biten bu niteliklerin karşılığı cennette ağırlanmaktır."
- from: 36
  to: 44
  text: İnkârcılar Hz. Peygamber'in çevresinde öbek öbek toplanmakta, çağrısını reddettikleri hâlde cenneti kendilerine lâyık görmektedir. Onlara neden yaratıldıkları hatırlatılır; herkesle aynı basit başlangıca sahip olan insanın, imansız ve amelsiz bir ayrıcalık beklemesi yersizdir. Güneşin doğduğu ve battığı bütün yerlerin Rabbi, onların yerine daha iyilerini getirmeye kadirdir. Resûlullah'tan onları oyalanmalarıyla baş başa bırakması istenir. Vaat edilen gün geldiğinde, dünyada dikili putlarına koştukları gibi kabirlerinden fırlayacak, fakat bu kez gözleri yerde olacaktır.
