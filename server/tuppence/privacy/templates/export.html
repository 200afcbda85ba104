{% macro render_value(value) %}
{% if value is mapping %}
<dl>
{% for label, field in value.items() %}
<dt>{{ label }}</dt>
{% if field is string %}
<dd class="text">{{ field }}</dd>
{% else %}
<dd>{{ render_value(field) }}</dd>
{% endif %}
{% endfor %}
</dl>
{% elif value is string %}
<div class="text">{{ value }}</div>
{% else %}
{% for item in value %}{{ render_value(item) }}{% endfor %}
{% endif %}
{% endmacro %}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Tuppence data</title>
    <style>
      body { max-width: 720px; margin: 0 auto; padding: 16px; color: #14201F; font: 15px/22px Inter, system-ui, sans-serif; }
      h1, h2 { margin-top: 32px; color: #04413E; }
      nav { display: flex; flex-wrap: wrap; gap: 8px; }
      a { padding: 11px 12px; border-radius: 8px; background: #E5F4F2; color: #00706A; text-decoration: none; }
      dl { margin: 0 0 12px; }
      section > dl { display: grid; grid-template-columns: 1fr 2fr; gap: 4px 12px; padding: 14px; border: 1px solid #E6EAE9; border-radius: 12px; }
      dt { color: #5C6867; }
      dd { margin: 0; overflow-wrap: anywhere; }
      .text { white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <main>
      <h1>Your Tuppence data</h1>
      <p>Everything in your account on {{ created_at }}, UK time. Anything you uploaded is in the “files” folder, and “your-data.json” has the same records, with technical details, for other apps to read.</p>
      <nav aria-label="Contents">
        {% for title, rows in sections.items() %}
        <a href="#section-{{ loop.index }}">{{ title }} ({{ rows | length }})</a>
        {% endfor %}
      </nav>
      {% for title, rows in sections.items() %}
      <section id="section-{{ loop.index }}">
        <h2>{{ title }}</h2>
        {{ render_value(rows) }}
      </section>
      {% endfor %}
    </main>
  </body>
</html>
