- from: 1
  to: 10
  text: Adını, andığı peygamberlerden alan Enbiyâ sûresi, yaklaşan hesap ile insanların umursamazlığı arasındaki tezatla başlar. Mekkeli inkârcılar vahye kimi zaman sihir, kimi zaman karışık rüya, uydurma veya şiir demekte, tek bir iddiada karar kılamamaktadır. Elçinin insan oluşuna itirazları, önceki peygamberlerin de yiyip içen ölümlü insanlar olduğu hatırlatılarak cevaplanır. Danışmaları istenen “ehl-i zikir”, bu bağlamda önceki kitapları bilenlerdir. Onuncu âyetteki “zikir” ise Kur'an'ın muhatapları için hem öğüt hem şeref olduğunu anlatır.
- from: 11
  to: 29
  text: Zulümleri yüzünden yıkılan toplumların son andaki kaçışı ve faydasız itirafı tasvir edilir. Evren bir oyun olarak yaratılmadığından, hak ile bâtılın sonu da bir olmayacaktır. Yirmi ikinci âyet, birden fazla ilâh bulunsaydı âlemdeki düzenin bozulacağını bildirir; bu, kelâm ilminde tevhidin başlıca delillerinden sayılmıştır. Bütün peygamberler aynı birlik inancını tebliğ etmiştir. Müşriklerin Allah'ın çocukları saydığı melekler ise yorulmadan tesbih eden, emirden çıkmayan ve yalnız O'nun razı olduğu kimselere şefaat eden kullardır.
- from: 30
  to: 41
  text: Göklerle yerin bitişikken ayrılması, canlıların sudan yaratılması, dağlar, yollar ve gök cisimlerinin düzenli akışı Allah'ın kudretine delil gösterilir. “Ratk” bitişik ve kapalı olmayı, “fetk” ayırıp açmayı ifade eder. Hz. Peygamber'in ölümünü bekleyenlere kendilerinin de ölümlü olduğu hatırlatılır. Hayatta yalnız sıkıntılar değil, iyilik ve bolluk da birer sınavdır. Aceleci tabiatıyla azabın vaktini soran insan, onun ansızın geleceği konusunda uyarılır; önceki elçilerle alay edenlerin sonu da Resûlullah'a teselli olarak anılır.
- from: 42
  to: 50
  text: Gece gündüz ilâhî koruma altında yaşayan inkârcılara, bu koruma kalksa kime sığınacakları sorulur. Taptıkları varlıklar kendilerini savunmaktan bile âcizdir; uzun süren refah ise onları aldatmıştır. Oysa azabın en hafif dokunuşu, haksızlıklarını itiraf etmelerine yetecektir. Kıyamette kurulacak adalet terazileri anlatılırken verilen hardal tanesi örneği, en küçük amelin bile kaybolmayacağını gösterir. Hz. Mûsâ ile Hz. Hârûn'a verilen “furkān”, doğruyu yanlıştan ayıran vahiydir; Kur'an da aynı kaynaktan gelen bereketli bir öğüt olarak sunulur.
- from: 51
  to: 75
  text: Genç Hz. İbrâhim, putlara tapmayı yalnız atalarının âdetiyle savunan kavmini düşünmeye zorlar. Büyüğü dışındaki heykelleri kırar ve olanları putlara sormalarını ister. Halk bir an gerçeği fark eder, fakat delile cevap veremeyince onu yakmaya karar verir. Ateş, Allah'ın emriyle serinlik ve esenliğe dönüşür. Hz. Lût ile birlikte bereketli topraklara ulaştırılan Hz. İbrâhim'e, hayırda önderlik edecek bir nesil bağışlanır. Hz. Lût da hikmet ve ilimle donatılır, çirkinliklere batmış şehirden kurtarılır.
- from: 76
  to: 93
  text: Peygamberlerin darlıkta ve bollukta Allah'a yönelişi art arda anlatılır. Hz. Nûh tufandan kurtarılır; Hz. Dâvûd ile Hz. Süleyman'a hüküm verme yeteneği ve geniş imkânlar bağışlanır. Hz. Eyyûb derdini ilâhî merhamete arz eder, “Zünnûn” diye anılan Hz. Yûnus karanlıklar içinde kusurunu itiraf eder, Hz. Zekeriyyâ yalnız bırakılmamayı diler. Her birinin duası karşılık bulur. Sabreden elçiler ve iffetiyle Hz. Meryem de anıldıktan sonra, insanlar bölünmüş olsa da bütün peygamberlerin tek bir inançta birleştiği bildirilir.
- from: 94
  to: 112
  text: "Müminin hiçbir emeğinin boşa gitmeyeceği bildirildikten sonra kıyamete geçilir: Ye'cûc ve Me'cûc yayılır, gök bir tomar gibi dürülür, yaratılış yeniden başlar. İnkârcılar gafletlerine yanarken iyiler, melekler tarafından karşılanır ve o büyük korkudan uzak tutulur. Yeryüzüne sâlih kulların vâris olacağı vaadinin Zebûr'da da yazıldığı hatırlatılır. Hz. Muhammed'in gönderilişini bütün âlemler için rahmet olarak niteleyen 107. âyet bu bölümdedir. Vaadin zamanını bilmediğini açıkça söyleyen Resûlullah, hükmü Rabbine bırakır ve O'ndan yardım diler."
