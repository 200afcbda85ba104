{% extends "core/templates/layout.html" %}
{% block title %}Nearly there{% endblock %}
{% block content %}
<p style="margin:0">The Tuppence app will finish saving your card. If this page opened in your browser, switch back to the app.</p>
{% endblock %}
