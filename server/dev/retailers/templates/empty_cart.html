{% extends "layout.html" %}
{% from "macros.html" import sold_out_notices %}
{% block content %}
<h1>Your basket is empty</h1>
{{ sold_out_notices(cart) }}
<p>This checkout link is out of date. <a href="{{ retailer.website_url }}">Browse the shop</a></p>
{% endblock %}
