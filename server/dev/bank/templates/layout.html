<!doctype html>
<html lang="en-GB" style="--brand: {{ bank.color if bank else '#1B2333' }}">
<head>
<meta charset="utf-8">
<title>{{ bank.name if bank else "Demo banks" }}</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<style>{% include "bank.css" %}</style>
</head>
<body>
<header>
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 2 2 8v2h20V8zM4 12h3v6H4zm6.5 0h3v6h-3zM17 12h3v6h-3zM2 20h20v2H2z"/></svg>
  <strong>{{ bank.name if bank else "Demo banks" }}</strong>
  <span>Demo</span>
</header>
<main>{% block content %}{% endblock %}</main>
</body>
</html>
