{% extends "core/templates/layout.html" %}
{% block title %}Continue in the app{% endblock %}
{% block content %}
<p style="margin:0">This link opens in Tuppence, on the phone where you installed it.</p>
{% if launch_url %}
{{ button("Open Tuppence", launch_url) }}
{% else %}
<p style="margin:16px 0 0">On an iPhone, pull this page down in Safari and tap <strong>Open</strong>.</p>
{% endif %}
<p style="margin:16px 0 0;color:#5C6867;font-size:14px;line-height:20px">On a computer? Open the same email on your phone. The link still works.</p>
{% endblock %}
