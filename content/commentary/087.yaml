- from: 1
  to: 19
  text: A'lâ sûresi, her şeyi düzenle yaratan, ölçüsünü belirleyip yolunu gösteren yüce Rabbi tesbih emriyle başlar. Yeşerip sonra kararan otlak, dünyanın geçiciliğini hatırlatır. Hz. Peygamber'e vahyi unutmayacağı ve işinin kolaylaştırılacağı müjdelenir; öğüdünden, Allah'a saygı duyanlar yararlanacaktır. Kurtuluş arınmaya, Allah'ı anmaya ve namaza bağlanır. Âhiretin daha hayırlı ve kalıcı olduğu, Hz. İbrâhim ile Hz. Mûsâ'nın sahifelerinde de bildirilmiştir. Müslim'in rivayetine göre Resûlullah, cuma ve bayram namazlarında bu sûreyi Gāşiye sûresiyle birlikte okurdu.
