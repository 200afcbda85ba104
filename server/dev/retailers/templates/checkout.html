{% extends "layout.html" %}
{% from "macros.html" import sold_out_notices %}
{% macro field(name, label, autocomplete, type="text", required=true) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="{{ type }}" autocomplete="{{ autocomplete }}" value="{{ customer[name] }}"{% if required %} required{% endif %}>
</div>
{% endmacro %}
{% block title %}Checkout | {{ retailer.name }}{% endblock %}
{% block content %}
<h1>Checkout</h1>
{{ sold_out_notices(cart) }}
<div class="columns">
  {% include "order_summary.html" %}
  <form method="post">
    <h2>Deliver to</h2>
    {{ field("email", "Email", "email", type="email") }}
    <div class="field-pair">
      {{ field("first_name", "First name", "given-name") }}
      {{ field("last_name", "Last name", "family-name") }}
    </div>
    {{ field("address1", "Address", "address-line1") }}
    {{ field("address2", "Flat, building (optional)", "address-line2", required=false) }}
    <div class="field-pair">
      {{ field("city", "Town or city", "address-level2") }}
      {{ field("postcode", "Postcode", "postal-code") }}
    </div>
    {{ field("phone", "Phone (optional)", "tel", type="tel", required=false) }}
    <button>Pay now</button>
    <p class="muted">This is a demo, so there’s no card to enter.</p>
  </form>
</div>
{% endblock %}
