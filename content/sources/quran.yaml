credit:
  tr: 'Tanzil Projesi, Osmanî hatlı Kur’an metni (tanzil.net)'
  en: 'Tanzil Project, Uthmani Qur’an text (tanzil.net)'
licence:
  tr: 'CC BY 3.0; metin değiştirilemez.'
  en: 'CC BY 3.0; the text may not be changed.'
preparation:
  tr: 'Metin değiştirilmeden alındı.'
  en: 'The text is reproduced without change.'
