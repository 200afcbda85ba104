{% extends "document.html" %}
{% from "macros.html" import delivery_terms %}
{% block title %}Demo shops{% endblock %}
{% block body %}
{% set route_labels = {
  "shopify": "Shopify cart permalink",
  "woocommerce": "WooCommerce checkout link",
  "ucp": "Universal Commerce Protocol",
  "product_page": "Product page only",
} %}
<main class="narrow">
  <h1>Demo shops</h1>
  <p class="muted">Invented shops for trying Tuppence. Nothing is charged or sent.</p>
  {% for retailer in retailers %}
  <section class="panel" style="--accent: {{ retailer.accent_color }}">
    <h2><a href="{{ retailer.website_url }}">{{ retailer.name }}</a></h2>
    <p>{{ delivery_terms(retailer) }}</p>
    <p class="muted">{{ route_labels[retailer.checkout_route] }} · <a href="{{ retailer.feed_url }}">Product feed</a></p>
  </section>
  {% endfor %}
</main>
{% endblock %}
