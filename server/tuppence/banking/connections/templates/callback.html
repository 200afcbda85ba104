{% extends "core/templates/layout.html" %}
{% block title %}Finish in Tuppence{% endblock %}
{% block content %}
<p style="margin:0">That’s everything at your bank. Go back to the app to finish.</p>
<div id="launch">
{{ button("Open Tuppence", launch_url) }}
{% if launch_url != native_url %}
<p style="margin:16px 0 0;font-size:14px;line-height:20px"><a href="{{ native_url }}" style="color:#00706A">Open the app installed on this phone</a></p>
{% endif %}
</div>
<script>
  // The bank's response is in the fragment, which never reaches the server.
  for (const link of document.querySelectorAll("#launch a")) {
    link.href += location.search + location.hash;
  }
</script>
{% endblock %}
