{# Styles are inline because mail clients drop style sheets. #}
{% macro button(label, url) %}
<a href="{{ url }}" style="display:block;margin:24px 0;padding:14px 16px;border-radius:8px;background:#FACA0C;color:#14201F;font-weight:600;text-align:center;text-decoration:none">{{ label }}</a>
{% endmacro %}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %}</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#F5F7F6;color:#14201F;font:16px/23px Inter,-apple-system,'Segoe UI',Roboto,sans-serif">
    <main style="display:block;max-width:420px;margin:0 auto;padding:32px 24px;border-radius:16px;background:#FFFFFF">
      <p style="margin:0 0 24px;color:#04413E;font-size:22px;font-weight:700;letter-spacing:-0.6px">
        <span style="display:inline-block;width:22px;height:22px;border-radius:11px;background:#00706A;vertical-align:-4px"></span><span style="display:inline-block;width:22px;height:22px;margin:0 6px 0 -8px;border-radius:11px;background:#FACA0C;vertical-align:-4px"></span>tuppence
      </p>
      <h1 style="margin:0 0 8px;font-size:26px;line-height:32px;letter-spacing:-0.4px">{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
