{% extends "layout.html" %}
{% from "macros.html" import delivery_terms, price %}
{% set product = offer.product %}
{% block title %}{{ product.full_title }} | {{ retailer.name }}{% endblock %}
{% block head %}<script type="application/ld+json">{{ json_ld | tojson }}</script>{% endblock %}
{% block content %}
<div class="columns">
  <img src="{{ product.image_urls[0] }}" alt="{{ product.title }}">
  <section>
    <p class="brand">{{ product.brand }}</p>
    <h1>{{ product.title }}</h1>
    <p class="price">{{ price(offer) }}</p>
    {% if product.size %}
    <nav class="options" aria-label="Size">
      {% for variant in variants %}
      <a href="{{ variant.url }}"{% if variant == offer %} aria-current="page"{% endif %}>{{ variant.product.size }}</a>
      {% endfor %}
    </nav>
    {% endif %}
    {% if offer.in_stock %}
    <form class="buy" method="post" action="{{ retailer.website_url }}/checkouts">
      <input type="hidden" name="checkout_id" value="{{ offer.checkout_id }}">
      <input type="number" name="quantity" aria-label="Quantity" value="1" min="1" max="99" required>
      <button>Buy now</button>
    </form>
    {% else %}
    <p class="notice">Sold out</p>
    {% endif %}
    <p class="muted">{{ delivery_terms(retailer) }}</p>
    <p>{{ product.description }}</p>
    <dl class="panel">
      <dt>Colour</dt><dd>{{ product.color | replace("/", ", ") }}</dd>
      <dt>Material</dt><dd>{{ product.material | replace("/", ", ") }}</dd>
      {% for name, value in product.attributes.items() %}
      <dt>{{ name }}</dt><dd>{{ value }}</dd>
      {% endfor %}
    </dl>
  </section>
</div>
{% endblock %}
