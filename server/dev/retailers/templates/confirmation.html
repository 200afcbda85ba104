{% extends "layout.html" %}
{% from "macros.html" import delivery_time %}
{% block title %}Order confirmed | {{ retailer.name }}{% endblock %}
{% block content %}
<div class="columns">
  <section>
    <h1>Thank you, {{ customer.first_name }}</h1>
    <p class="price">Order number <strong>{{ retailer.reference_prefix }}-{{ order_number }}</strong></p>
    <p>
      This is a demo, so you haven’t been charged. A real order would reach
      {{ [customer.address1, customer.address2, customer.city, customer.postcode] | select | join(", ") }}
      in about {{ delivery_time(retailer) }}.
    </p>
  </section>
  {% include "order_summary.html" %}
</div>
{% endblock %}
