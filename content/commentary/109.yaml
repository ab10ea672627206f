- from: 1
  to: 6
  text: Kaynaklarda, Kureyş'in ileri gelenlerinin Hz. Peygamber'e sırayla birbirlerinin ilâhına kulluk etmeyi önerdiği, sûrenin de buna cevap olarak indiği anlatılır. Tekrarlanan cümleler, tevhid ile şirkin ne o gün ne de gelecekte birleştirilebileceğini vurgular. Son âyet, karşı tarafın inancını onaylamadan ve kimseyi zorlamadan, herkesi kendi tercihinin sorumluluğuyla baş başa bırakır. Müslim'in rivayetine göre Resûlullah, sabah namazının sünnetinde bu sûreyi İhlâs sûresiyle birlikte okurdu; biri kullukta, diğeri inançta Allah'ın birliğini dile getirir.
