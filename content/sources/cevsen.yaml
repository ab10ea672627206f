credit:
  tr: 'Cevşenü’l-Kebîr, Türkiye’de okunan tertip. Okunuş ve anlamlar Halka için yazıldı.'
  en: 'Cevşenü’l-Kebîr, as read in Türkiye. Transliteration and meanings were written for Halka.'
licence:
  tr: 'Halka’nın parçasıdır; uygulamayla aynı koşullara tabidir.'
  en: 'Part of Halka, under the same terms as the app.'
preparation:
  tr: 'Bir yapay zekâ modeli tarafından hazırlandı; bir âlim tarafından incelenmedi.'
  en: 'Prepared by an AI model; not reviewed by a scholar.'
