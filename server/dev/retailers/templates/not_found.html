{% extends "layout.html" %}
{% block content %}
<h1>We can’t find that</h1>
<p>The link may be wrong, or we may no longer sell it. <a href="{{ retailer.website_url }}">Browse the shop</a></p>
{% endblock %}
