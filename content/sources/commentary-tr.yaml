credit:
  tr: 'Halka için yazılmış açıklamalar'
  en: 'Notes written for Halka'
licence:
  tr: 'Halka’nın parçasıdır; uygulamayla aynı koşullara tabidir.'
  en: 'Part of Halka, under the same terms as the app.'
preparation:
  tr: 'Bir yapay zekâ modeli tarafından hazırlandı; bir âlim tarafından incelenmedi. Tefsir değildir.'
  en: 'Prepared by an AI model; not reviewed by a scholar. It is not a tafsir.'
