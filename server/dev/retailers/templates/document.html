<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="data:,">
    <style>{% include "styles.css" %}</style>
    {% block head %}{% endblock %}
  </head>
  <body{% if retailer is defined %} style="--accent: {{ retailer.accent_color }}"{% endif %}>
    {% block body %}{% endblock %}
  </body>
</html>
