- from: 1
  to: 11
  text: “Kāria”, şiddetle çarpan ve yürekleri sarsan olay demektir; kıyametin adlarındandır. Art arda sorular, onun insan tasavvurunu aştığını hissettirir. O gün insanlar etrafa saçılmış pervaneler gibi şaşkın, dağlar didilmiş renkli yün gibi hafif olacaktır. Dağların bile ağırlığını yitirdiği bu sahnede ağır gelen tek şey iyi amellerdir. Tartısı ağır basan, hoşnut olacağı bir hayata kavuşur. Hafif gelenin varacağı “Hâviye” ise derin uçurum anlamındadır; son âyet onun kızgın bir ateş olduğunu açıklar.
