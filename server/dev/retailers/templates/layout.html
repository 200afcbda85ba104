{% extends "document.html" %}
{% from "macros.html" import delivery_terms %}
{% block title %}{{ retailer.name }}{% endblock %}
{% block body %}
<p class="banner">Demo shop. Nothing is charged or sent.</p>
<header><a href="{{ retailer.website_url }}">{{ retailer.name }}</a></header>
<main>{% block content %}{% endblock %}</main>
<footer>
  <p>{{ delivery_terms(retailer) }}</p>
  <a href="{{ retailer.website_url }}/policies/terms">Terms</a>
  <a href="{{ retailer.website_url }}/policies/privacy">Privacy</a>
  <a href="/">All demo shops</a>
</footer>
{% endblock %}
