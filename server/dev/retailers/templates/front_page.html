{% extends "layout.html" %}
{% from "macros.html" import price %}
{% block content %}
<h1>{{ retailer.tagline }}</h1>
<nav class="options" aria-label="Departments">
  {% for department in departments %}
  <a href="?department={{ department | urlencode }}"{% if department == selected_department %} aria-current="page"{% endif %}>{{ department }}</a>
  {% endfor %}
</nav>
<ul class="products">
  {% for offer in offers | unique(attribute="product.handle") %}
  <li>
    <a href="{{ offer.url }}">
      <img src="{{ offer.product.image_urls[0] }}" alt="" loading="lazy">
      <p>{{ offer.product.title }}</p>
      <p>{% if offer.in_stock %}{{ price(offer) }}{% else %}<span class="muted">Sold out</span>{% endif %}</p>
    </a>
  </li>
  {% endfor %}
</ul>
{% endblock %}
