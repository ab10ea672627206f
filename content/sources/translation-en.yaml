credit:
  tr: 'Saheeh International meali (tanzil.net)'
  en: 'Translation by Saheeh International (tanzil.net)'
licence:
  tr: 'Yalnızca ticari olmayan kullanım içindir (tanzil.net).'
  en: 'For non-commercial use only (tanzil.net).'
preparation:
  tr: 'Mealin ifadeleri değiştirilmedi.'
  en: 'The wording of the translation is unaltered.'
