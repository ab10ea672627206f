credit:
  tr: 'Âyetler: Tanzil Projesi. Tam âyet mealleri: Diyanet İşleri Başkanlığı ve Saheeh International. Diğer metinler Halka için hazırlandı.'
  en: 'Verses: Tanzil Project. Translations of whole verses: Diyanet and Saheeh International. The rest was prepared for Halka.'
licence:
  tr: 'Âyetler ve mealler kendi koşullarına, diğer metinler uygulamanın koşullarına tabidir.'
  en: 'Verses and their translations keep their own terms; the rest is under the same terms as the app.'
preparation:
  tr: 'Âyetler ve yayımlanmış mealleri dışındaki metinler bir yapay zekâ modeli tarafından hazırlandı; bir âlim tarafından incelenmedi.'
  en: 'Apart from verses and their published translations, prepared by an AI model; not reviewed by a scholar.'
