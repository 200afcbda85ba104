{% extends "layout.html" %}
{% block content %}
{% if policy == "terms" %}
<h1>Terms</h1>
<p>{{ retailer.name }} is an invented shop, and so are its products and reviews. Ordering here takes no payment and makes no contract.</p>
{% else %}
<h1>Privacy</h1>
<p>{{ retailer.name }} has no database and sets no cookies. Your basket and address are part of your checkout link, so share it with care.</p>
{% endif %}
{% endblock %}
