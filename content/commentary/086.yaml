- from: 1
  to: 17
  text: “Târık”, gece gelen demektir; sûre onu, ışığı karanlığı delen yıldız olarak açıklar. Bu yeminle her insanın üzerinde bir gözetleyici bulunduğu bildirilir. Kişi, bir damla sudan yaratıldığını düşünürse yeniden diriltilebileceğini de anlar. O gün “serâir”, yani içte saklanan niyetler ve sırlar ortaya dökülecek, insanın ne gücü ne yardımcısı kalacaktır. Yağmuru tekrar tekrar indiren göğe ve bitkiyle yarılan toprağa yeminle, Kur'an'ın hakkı bâtıldan ayıran ciddi bir söz olduğu vurgulanır. Tuzak kuranlara tanınan süre ise kısadır.
