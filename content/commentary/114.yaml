- from: 1
  to: 6
  text: "Felak sûresi dışarıdan gelen kötülüklere, Nâs sûresi ise insanın içine sızan tehlikeye karşı sığınmayı öğretir. Allah üç sıfatıyla anılır: insanları yaratıp gözeten Rab, onlara hükmeden Melik ve kulluğa lâyık tek İlâh. “Vesvese”, kalbe gizlice ve tekrar tekrar fısıldanan kötü düşüncedir; “hannâs” ise Allah anılınca sinen, fırsat bulunca geri dönen ayartıcıdır. Bu telkinler cinlerden de insanlardan da gelebilir. Fâtiha'da âlemlerin Rabbinden doğru yolu dilemekle açılan mushaf, o yolda kalabilmek için yine O'na sığınmakla tamamlanır."
