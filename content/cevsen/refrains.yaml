hallisna:
  arabic: سُبْحَانَكَ يَا لَا إِلَٰهَ إِلَّا أَنْتَ الْأَمَانُ الْأَمَانُ خَلِّصْنَا مِنَ النَّارِ
  transliteration: Sübhâneke yâ lâ ilâhe illâ ente'l-emânü'l-emân, hallisnâ mine'n-nâr
  tr: Sen her eksiklikten uzaksın, ey kendisinden başka ilâh olmayan! Aman diliyoruz, aman! Bizi ateşten kurtar.
  en: Glory be to You, O You besides whom there is no god! Grant us safety, grant us safety! Free us from the Fire.
ecirna:
  arabic: سُبْحَانَكَ يَا لَا إِلَٰهَ إِلَّا أَنْتَ الْأَمَانُ الْأَمَانُ أَجِرْنَا مِنَ النَّارِ
  transliteration: Sübhâneke yâ lâ ilâhe illâ ente'l-emânü'l-emân, ecirnâ mine'n-nâr
  tr: Sen her eksiklikten uzaksın, ey kendisinden başka ilâh olmayan! Aman diliyoruz, aman! Bizi ateşten koru.
  en: Glory be to You, O You besides whom there is no god! Grant us safety, grant us safety! Shelter us from the Fire.
neccina:
  arabic: سُبْحَانَكَ يَا لَا إِلَٰهَ إِلَّا أَنْتَ الْأَمَانُ الْأَمَانُ نَجِّنَا مِنَ النَّارِ
  transliteration: Sübhâneke yâ lâ ilâhe illâ ente'l-emânü'l-emân, neccinâ mine'n-nâr
  tr: Sen her eksiklikten uzaksın, ey kendisinden başka ilâh olmayan! Aman diliyoruz, aman! Bizi ateşten selâmete çıkar.
  en: Glory be to You, O You besides whom there is no god! Grant us safety, grant us safety! Save us from the Fire.
