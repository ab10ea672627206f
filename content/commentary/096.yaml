- from: 1
  to: 19
  text: İlk beş âyet, Hira mağarasında Hz. Peygamber'e gelen ilk vahiydir. Okumaya yaratan Rabbin adıyla başlanması emredilir. İnsanı rahme tutunan bir “alak”tan yaratan Allah, ona kalemle yazmayı ve bilmediklerini öğretmiştir. Daha sonra inen bölüm, bu lütfu unutup kendini yeterli gören insanın azgınlaşmasını anlatır; sahih rivayetlere göre Resûlullah'ın namazını engellemeye kalkan kişi Ebû Cehil'dir. Güvendiği çevresi onu, her şeyi gören Allah'a karşı koruyamayacaktır. Okuma emriyle başlayan sûre, secde ederek Allah'a yaklaşma çağrısıyla biter.
