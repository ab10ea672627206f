- from: 1
  to: 10
  text: "Bütün varlık Allah'ı tesbih ederken, güzel bir biçimde yaratılan insanların kimi inanmakta, kimi inkâr etmektedir. O, hepsinin gizlisini ve açığını bilir. Önceki toplumlar, bir insanın kendilerine rehber olmasını küçümsedikleri için kaybetmiştir. Dirilişi reddedenlere yeminle cevap verilir ve herkes “nur” diye anılan Kur'an'a inanmaya çağrılır. Sûreye adını veren “tegābün”, alışverişte aldanmayı anlatan bir kökten gelir: Toplanma gününde kimin kazançlı çıktığı, kimin ömrünü değersiz bir karşılık uğruna harcadığı belli olacaktır."
- from: 11
  to: 18
  text: Hiçbir musibetin Allah'ın izni dışında gelmediğine inanan kişinin kalbi doğruya yönelir; mümin itaat eder ve O'na güvenir. Bazı eş ve çocukların düşman diye nitelenmesi, insanı iyilikten ve kulluktan alıkoyabilmeleri bakımındandır. Aynı âyet, bu durumda dikkatli olmanın yanında affetmeyi, hoş görmeyi ve bağışlamayı öğütler. Mal ve evlât birer sınavdır. Takvâ, kişinin gücü ölçüsünde istenir. Kurtuluş “şuh”tan, yani nefsin hırs ve cimriliğinden korunmaya bağlanır; Allah için verilen ise katlanarak ve bağışlanmayla birlikte geri döner.
