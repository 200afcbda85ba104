{% extends "core/templates/layout.html" %}
{% block title %}{{ email.subject }}{% endblock %}
{% block content %}
<p style="margin:0">{{ email.body }}</p>
{{ button(email.action_label, email.action_url) }}
<p style="margin:0;color:#5C6867;font-size:14px;line-height:20px">{{ email.footnote }}</p>
{% endblock %}
