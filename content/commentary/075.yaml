- from: 1
  to: 30
  text: Kıyamet günüyle birlikte “nefs-i levvâme”ye, yani hatası yüzünden kendini kınayan nefse yemin edilir. Allah insanı parmak uçlarına kadar yeniden düzenlemeye kadirdir; inkârın ardında, sorumsuzca yaşama isteği vardır. Oysa insan, hangi mazereti öne sürse de kendini bilir. Vahyi unutmamak için aceleyle tekrarlayan Hz. Peygamber'e, onu korumayı ve açıklamayı Allah'ın üstlendiği bildirilir. Âhirette kimi yüzler Rablerine bakarak parlayacak, kimi kararacaktır. Son âyetler, çarelerin tükendiği ve dünyadan ayrılığın anlaşıldığı can verme anını tasvir eder.
- from: 31
  to: 40
  text: 'Ölüm sahnesinin ardından, o ana hazırlıksız gelen kişinin geçmişi anlatılır: Gerçeği doğrulamamış, namaz kılmamış, üstelik yüz çevirmesiyle övünerek yakınlarının yanına dönmüştür. Art arda gelen tehditlerden sonra temel yanılgısı sorgulanır. Otuz altıncı âyetteki “südâ”, hiçbir görev verilmeden ve hesap sorulmadan kendi hâline bırakılmış demektir. Bir damla sudan aşama aşama biçimlendirilen, erkek ve dişi olarak var edilen insan böyle amaçsız olamaz. Sûre, başındaki diriliş konusuna dönerek bunları yapanın ölülere de hayat vereceğini bir soruyla tasdik ettirir.'
