- from: 1
  to: 14
  text: İlk kelimesiyle Tebâreke diye de bilinen Mülk sûresi, ölümün ve hayatın bir sınav için yaratıldığını bildirir; sınavın ölçüsü amelin çokluğu değil güzelliğidir. İnsan göğe tekrar tekrar bakıp bir kusur aramaya çağrılır, fakat gözü yorgun dönecektir. Cehenneme girenler, uyarıyı dinlemediklerini ve akıllarını kullanmadıklarını itiraf ederler. Rablerine görmeden saygı duyanları ise bağışlanma bekler. Gizli sözle açık söz O'nun için birdir; çünkü yaratan, yarattığını en ince yönleriyle bilir. Tirmizî'deki bir hadiste bu sûrenin okuyanına şefaat ettiği bildirilir.
- from: 15
  to: 30
  text: "Yeryüzü, üzerinde dolaşıp rızık aramaya elverişli kılınmıştır; fakat insan, ayağının altındaki toprağın sarsılmayacağından emin olamaz. Kuşları havada tutan Rahmân yardımını veya rızkını kesse O'nun yerini alacak kimse yoktur. İnkârcı yüzüstü kapanarak ilerleyen birine, mümin düz yolda dimdik yürüyene benzetilir. Azabın vaktini soranlara ve Hz. Peygamber'in ölümünü bekleyenlere kendi sonlarını düşünmeleri söylenir. Sûre, çöl insanının çok iyi anlayacağı bir soruyla biter: Suları yerin derinliklerine çekilse onu kim geri getirebilir?"
