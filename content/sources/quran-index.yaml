credit:
  tr: 'Sûre ve sayfa tabloları: quran-meta'
  en: 'Surah and page tables: quran-meta'
licence:
  tr: 'MIT'
  en: 'MIT'
preparation:
  tr: 'Cüzler ve sayfa numaraları Türkiye mushafına göre hesaplandı; basılı bir mushafla karşılaştırılmadı.'
  en: 'Parts and page numbers are computed for the Turkish mushaf; not compared with a printed copy.'
