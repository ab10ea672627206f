- from: 1
  to: 3
  text: En son inen sûrelerden olan Nasr sûresindeki fetih, Mekke'nin fethi olarak açıklanır; onun ardından Arap kabileleri topluluklar hâlinde İslâm'a girmiştir. Başarı Allah'ın yardımına bağlanır ve zafer anında Hz. Peygamber'den tesbih, hamd ve istiğfar istenir. Buhârî'nin rivayetine göre İbn Abbas, bu sûreyi görevin tamamlandığının ve Resûlullah'ın vefatının yaklaştığının işareti olarak anlamış, Hz. Ömer de ona katılmıştır. Hz. Âişe, sûre indikten sonra onun rükû ve secdelerinde tesbihi ve bağışlanma duasını çokça tekrarladığını anlatır.
