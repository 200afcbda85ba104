{% extends "core/templates/layout.html" %}
{% block title %}Finish in Tuppence{% endblock %}
{% block content %}
<p style="margin:0">That’s everything at your bank. Go back to the app to finish.</p>
{% if launch_url %}
<div id="launch">{{ button("Open Tuppence", launch_url) }}</div>
<script>
  // The bank's response is in the fragment, which never reaches the server.
  // An Android intent's own fragment must stay last.
  const link = document.querySelector("#launch a");
  link.href = link.href.replace(/#|$/, separator => location.hash + separator);
</script>
{% else %}
<p style="margin:16px 0 0">On an iPhone, pull this page down in Safari and tap <strong>Open</strong>.</p>
{% endif %}
{% endblock %}
