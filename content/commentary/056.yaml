- from: 1
  to: 38
  text: "“Vâkıa”, gerçekleşmesi kesin olan büyük olay, yani kıyamettir; dağları toza çevirir, kimi insanları alçaltıp kimini yükseltir. O gün insanlar üç gruba ayrılır: amel defterini sağından alanlar, solundan alanlar ve “sâbikūn” denilen, iman ve iyilikte önde gidenler. Allah'a yakın kılınan bu öncüler, işlemeli tahtlarda ağırlanır; boş ve incitici hiçbir söz duymaz, yalnız selâm işitirler. Defterini sağından alanların yurdu ise uzayıp giden gölgeler, çağlayan sular, mevsimi geçmeyen meyveler ve yeniden yaratılmış sevgi dolu eşlerle tasvir edilir."
- from: 39
  to: 74
  text: 'Defterini sağından alanların hem önceki hem sonraki nesillerde çok olduğu belirtilir. Refahla şımarıp büyük günahta direnen ve dirilişi yalanlayanları ise serinletmeyen bir gölge, zakkum ve kaynar su bekler. Ardından gündelik hayattan dört delil sorularla sunulur: insanın yaratıldığı nutfe, ektiği tohum, içtiği su ve yaktığı ateş. İnsan bunlardan yararlanır, fakat hiçbirini var eden kendisi değildir; Allah dilese ekini kurutur, suyu acılaştırırdı. İlk yaratılışı bilen kişiye düşen, dirilişi kabul etmek, şükretmek ve yüce Rabbini tesbih etmektir.'
- from: 75
  to: 96
  text: "Yıldızların yerlerine yeminle Kur'an'ın değeri ve korunmuş bir kitapta bulunduğu bildirilir. Ona dokunan “arınmışlar” öncelikle melekler olarak açıklanmış, âyet mushafa gösterilen saygıyla da ilişkilendirilmiştir. Bu sözü hafife alanlara ölüm anı hatırlatılır: Can boğaza geldiğinde çevredekiler yalnız bakakalır; hesaba çekilmeyeceklerini sananlar onu geri döndüremez. Sûrenin başındaki üç grup burada yeniden anılır. Allah'a yakın olanları rahatlık, defterini sağından alanları selâm, yalanlayanları azap karşılar. “Hakku'l-yakīn”, hiçbir şüphenin kalmadığı kesin gerçek demektir."
