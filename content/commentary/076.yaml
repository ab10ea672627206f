- from: 1
  to: 22
  text: Dehr adıyla da bilinen İnsân sûresi, insanın henüz adı anılmazken yaratıldığını, işitme ve görmeyle donatılıp kendisine yol gösterildiğini hatırlatır; şükür de nankörlük de onun tercihidir. “Ebrâr”, yani iyiler, adaklarını yerine getirir; kendi canları çekerken yiyeceklerini yoksulla, yetimle ve esirle paylaşırlar. Bunu yalnız Allah için yapar, teşekkür bile beklemezler. Sabırlarının karşılığı, yakıcı sıcağı ve dondurucu soğuğu olmayan, Selsebîl pınarının aktığı cennettir. İnsanlardan teşekkür beklemeyen bu kullara orada, emeklerinin takdirle karşılandığı bildirilir.
- from: 23
  to: 31
  text: "Kur'an'ı bölüm bölüm indirenin Allah olduğu vurgulanır; Hz. Peygamber'den O'nun hükmünü sabırla beklemesi, günahkârların ve nankörlerin isteklerine uymaması istenir. Bu sabrı besleyecek olan, sabah akşam zikir ile gece secdesi ve tesbihidir. İnkârcılar “âcile”yi, yani hemen ele geçen dünyayı sevmekte, önlerindeki ağır günü ihmal etmektedir; oysa bedenlerini sağlam kılan, yerlerine başkalarını da getirebilir. Son âyetler iki gerçeği birlikte bildirir: Dileyen Rabbine giden yolu seçer; insanın dilemesi de ilim ve hikmet sahibi Allah'ın iradesi içinde gerçekleşir."
