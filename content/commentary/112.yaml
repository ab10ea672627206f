- from: 1
  to: 4
  text: İhlâs sûresi, İslâm'ın Allah inancını dört kısa âyette özetler. “Ehad”, O'nun bir ve tek olduğunu, ortağının bulunmadığını bildirir. “Samed”, hiçbir şeye muhtaç olmayan, herkesin ihtiyacı için kendisine yöneldiği demektir. Doğurmamış ve doğmamış olması, O'na çocuk, soy veya başlangıç yakıştıran bütün inançları reddeder; zâtında ve sıfatlarında dengi de yoktur. Sûre, inancı şirkten arındırdığı için bu adla anılır. Buhârî ve Müslim'in rivayetlerine göre Hz. Peygamber, onun Kur'an'ın üçte birine denk olduğunu bildirmiştir.
