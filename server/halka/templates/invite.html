{% set title = texts.title if code else texts.invalid_title -%}
{% set summary = texts.summary if code else texts.invalid_summary -%}
{% set bead_count = 33 -%}
{% set gold_bead_count = 21 if code else 0 -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ title }} · Halka</title>
    <meta property="og:site_name" content="Halka">
    <meta property="og:title" content="{{ title }}">
    <meta property="og:description" content="{{ summary }}">
    {%- if code and settings.public_url %}
    <meta property="og:url" content="{{ settings.public_url }}/join/{{ code }}">
    {%- endif %}
    <link rel="icon" href="{{ url_for('static', filename='icon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='invite.css') }}">
  </head>
  <body>
    <main>
      <p class="brand">Halka</p>
      <div class="ring">
        <svg viewBox="-100 -100 200 200" aria-hidden="true">
          {%- for index in range(bead_count) %}
          <circle class="{{ 'done' if index < gold_bead_count else 'free' }}" cy="-94" r="5.5" transform="rotate({{ (index * 360 / bead_count) | round(2) }})"/>
          {%- endfor %}
        </svg>
        {%- if code %}
        <p class="label">{{ texts.code_label }}</p>
        <p class="code" translate="no">{{ code }}</p>
        {%- else %}
        <p class="code" aria-hidden="true">?</p>
        {%- endif %}
      </div>
      <h1>{{ title }}</h1>
      <p class="summary">{{ summary }}</p>
      {%- if code %}
      <a class="button primary" href="halka://join/{{ code }}">{{ texts.open_app }}</a>
      <section>
        <h2>{{ texts.install_title }}</h2>
        <p>{{ texts.install_steps }}</p>
        {%- if settings.app_store_url or settings.play_store_url %}
        <div class="stores">
          {%- if settings.app_store_url %}
          <a class="button" href="{{ settings.app_store_url }}">App Store</a>
          {%- endif %}
          {%- if settings.play_store_url %}
          <a class="button" href="{{ settings.play_store_url }}">Google Play</a>
          {%- endif %}
        </div>
        {%- endif %}
      </section>
      {%- endif %}
      <p class="privacy">{{ texts.privacy }}</p>
    </main>
  </body>
</html>
