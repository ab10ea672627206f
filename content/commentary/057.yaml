- from: 1
  to: 10
  text: "Hadîd sûresi bütün varlığın tesbihiyle açılır ve Allah'ı dört isimle tanıtır: Evvel başlangıcı, Âhir sonu olmayan; Zâhir varlığı delilleriyle açık, Bâtın zâtı duyulardan gizli olandır. O, ilmiyle her yerde kullarıyla beraberdir. Mülk O'nun olduğuna göre insan elindeki malın emanetçisidir; bu yüzden iman çağrısını infak çağrısı izler. Çoğunluğun Mekke'nin fethi diye açıkladığı zaferden önce, zor günlerde harcayıp mücadele edenlerin derecesi daha yüksektir. Bununla birlikte sonradan katılanlara da en güzel karşılık vaat edilmiştir."
- from: 11
  to: 19
  text: Allah rızası için gönülden verilen mal “karz-ı hasen”, yani güzel bir borç diye anılır; karşılığı katlanarak ödenecektir. Mahşerde mümin erkek ve kadınların nuru önlerini aydınlatırken münafıklar bu ışıktan pay ister, fakat aralarına bir duvar çekilir. Dünyada yan yana bulunmaları, şüphe ve kuruntuyla geçen ömrü telâfi etmez. On altıncı âyet müminleri, zamanla kalplerinin katılaşmasına karşı uyarır. Hemen ardından ölü toprağın diriltilmesinin anılması, kalplerin de canlanabileceği umudunu verir; sadaka verenlere ve imanında sadık olanlara ödül müjdelenir.
- from: 20
  to: 25
  text: Oyun, süs, övünme ve biriktirme yarışına indirgenen dünya hayatı, göz alıcıyken sararıp dağılan ekine benzetilir; yarışmaya değer olan bağışlanma ve cennettir. Başa gelenlerin önceden Allah'ın bilgisinde olduğunu bilmek, kaybedince yıkılmaktan ve kazanınca şımarmaktan korur. Övünen ve cimriliği yayan kimseler kınanır. Yirmi beşinci âyet, peygamberlerin kitap ve mîzanla gönderilmesinin amacını insanların adaleti ayakta tutması olarak açıklar. Sûreye adını veren “hadîd”, yani demir de taşıdığı güç ve faydalarla hem bir nimet hem bir sınavdır.
- from: 26
  to: 29
  text: Peygamberlik Hz. Nûh ile Hz. İbrâhim'in soyunda sürmüş, fakat bu soydan gelmek herkesin doğru yolda kalmasını sağlamamıştır. Hz. Îsâ'ya uyanlar, kalplerindeki şefkat ve merhametle anılır. “Ruhbanlık”, yani dünyadan el çekerek kendini ibadete verme ise onlara emredilmemiş; Allah'ın rızasını umarak kendileri başlatmış, sonra da gereğini yerine getirememişlerdir. Takvâya sarılıp elçiye inananlara iki kat rahmet, yollarını aydınlatacak bir nur ve bağışlanma vaat edilir. İlâhî lütuf hiçbir topluluğun tekelinde değildir; Allah onu dilediğine verir.
