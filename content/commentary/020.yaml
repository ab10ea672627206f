- from: 1
  to: 24
  text: Sûre, Kur'an'ın Hz. Peygamber'e bir sıkıntı kaynağı olsun diye gönderilmediğini bildiren teselliyle başlar. En gizli düşünceleri bilen Allah tanıtıldıktan sonra Hz. Mûsâ'nın ilk vahyi alışı anlatılır. Ailesi için ateş ve bir yol gösterici ararken kutsal Tuvâ vadisinde ilâhî hitapla karşılaşır. Kendisine önce tevhid, Allah'ı anmak için namaz ve kıyametin kesinliği bildirilir. Her gün kullandığı asânın yılana dönüşmesi ve elinin bembeyaz parlaması, onu Firavun'un karşısında üstleneceği ağır göreve hazırlayan iki mûcizedir.
- from: 25
  to: 54
  text: Görevini öğrenen Hz. Mûsâ gönül ferahlığı, kolaylık, anlaşılır bir dil ve kardeşi Hz. Hârûn'un desteğini ister. Duası kabul edilirken, bebekken suya bırakılışından Medyen yıllarına kadar hep gözetildiği hatırlatılır. İki kardeşe, azgınlığı bilinen Firavun'la bile yumuşak konuşmaları emredilir; “kavl-i leyyin” tabiri davetin bu üslûbunu anlatır. Korkuları, Allah'ın onlarla beraber olduğu güvencesiyle giderilir. Firavun'un sorusu üzerine Hz. Mûsâ, Rabbini her varlığa yaratılışını veren ve yolunu gösteren olarak tanıtır; ardından yeryüzündeki nimetler sıralanır.
- from: 55
  to: 76
  text: İnsanın topraktan gelip toprağa döneceği ve yeniden çıkarılacağı hatırlatıldıktan sonra bayram günündeki karşılaşma anlatılır. Firavun, mûcizeleri ülkeyi ele geçirmeye yönelik bir sihir gibi göstermektedir. İpler ve değnekler hareket ediyormuş gibi görününce Hz. Mûsâ ürperir, fakat asâsı hepsini yutar. Gördüklerinin sihir olmadığını anlayan sihirbazlar hemen secde ederler. İşkence tehdidine, Firavun'un gücünün bu dünyayla sınırlı olduğunu söyleyerek cevap verirler. Son âyetler, suçlu olarak ölenle iman edip arınanın âhiretteki durumunu karşılaştırır.
- from: 77
  to: 89
  text: "İsrâiloğulları gece yola çıkarılır ve denizde açılan kuru yoldan geçirilir; Firavun ise peşinden sürüklediği orduyla boğulur. Kurtulanlara çöldeki nimetler hatırlatılır, taşkınlık etmemeleri istenir ve tövbe edip doğrulukta kalanlara bağışlanma sözü verilir. Hz. Mûsâ, Rabbinin rızası için Tûr'a önden gittiğinde kavmi yeni bir sınavla karşılaşır: Sâmirî, ziynetlerden ses çıkaran bir buzağı heykeli yapmıştır. Halkın mazeretlerine karşılık, cevap veremeyen, fayda ve zarara gücü yetmeyen bir nesnenin nasıl ilâh sayılabildiği sorulur."
- from: 90
  to: 104
  text: Hz. Hârûn'un buzağıya tapanları zamanında uyardığı, fakat sözünü dinletemediği açıklanır. Kardeşinin öfkeli sorusuna, toplumu bölmekten çekindiğini söyleyerek cevap verir; “annemin oğlu” hitabıyla onun şefkatine seslenir. Nefsine uyduğunu itiraf eden Sâmirî toplumdan uzaklaştırılır, heykelin de yakılıp denize savrulacağı bildirilir. Kıssanın ardından söz, “zikir” diye anılan Kur'an'a gelir. Ondan yüz çevirenler mahşere ağır bir yükle çıkacak; dünyada geçirdikleri ömür gözlerine on gün, hatta tek bir gün kadar kısa görünecektir.
- from: 105
  to: 115
  text: Dağların âkıbetine dair soru, kıyamette yeryüzünün dümdüz edileceği bildirilerek cevaplanır. O gün herkes çağrıya uyar, sesler kısılır ve şefaat ancak Rahmân'ın izniyle fayda verir. Zulüm yüklenen kaybederken iyi işler yapan mümin, emeğinin eksiltilmesinden endişe etmez. Hz. Peygamber'e, vahiy tamamlanmadan okumakta acele etmemesi söylenir ve ilminin artmasını istediği “Rabbi zidnî ilmâ” duası öğretilir. Son âyet, Hz. Âdem'in kendisine verilen buyruğu unutmasını hatırlatarak insanın zaafını konu alan kıssaya geçiş yapar.
- from: 116
  to: 128
  text: Secde emrine direnen İblîs'in düşmanlığı Hz. Âdem'e açıkça bildirilmiş, cennette bütün ihtiyaçları karşılanmıştır. Şeytan ise ona ölümsüzlük ve tükenmez saltanat vaadiyle yaklaşır. Yasak ağaçtan yiyen Hz. Âdem ile eşinin hikâyesi hatayla bitmez; tövbe kabul edilir ve yeryüzünde ilâhî rehberliğin süreceği müjdelenir. Bu rehberlikten yüz çevireni bekleyen “dar geçim”, yalnız yoksulluk olarak değil, iç huzurunun kaybı olarak da anlaşılmıştır. Mahşerdeki körlük, dünyada âyetleri görmezden gelmenin karşılığıdır; geçmiş nesillerin yurtları da ibret olarak gösterilir.
- from: 129
  to: 135
  text: İnkârcıların hemen cezalandırılmaması, kendilerine belirli bir süre tanınmış olmasındandır. Bu sürede Hz. Peygamber'e sabır ile günün ve gecenin çeşitli saatlerinde tesbih öğütlenir; anılan vakitler namaz vakitleriyle ilişkilendirilmiştir. Başkalarına verilen zenginlik, çabuk solan bir çiçeği çağrıştıran “zehra” kelimesiyle anlatılır ve bir imtihan sayılır. Ailesini namaza yöneltmesi, kendisinin de bunda sebat etmesi istenir. Mûcize bekleyenlere önceki kitaplardaki deliller hatırlatılır; elçi geldiğine göre artık uyarılmadıklarını ileri süremeyeceklerdir.
