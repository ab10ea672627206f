- from: 1
  to: 21
  text: Gece ile gündüz nasıl farklıysa insanların çabaları da farklıdır. Veren, sakınan ve en güzel sözü doğrulayan kişiye iyilik yolu kolaylaştırılır; cimrilik edip kendini ihtiyaçsız gören ise zorluğa giden yolda ilerler ve malı onu kurtaramaz. Böylece her tercih, insanı benzer tercihlere hazırlar. Son âyetler, bir iyiliğin borcunu ödemek için değil, yalnız Rabbinin rızası için malını veren kimseyi över ve ona hoşnutluk vaat eder. Kaynaklar bu âyetleri, işkence gören köleleri satın alıp özgür bırakan Hz. Ebû Bekir'le ilişkilendirir.
