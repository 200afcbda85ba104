{% extends "layout.html" %}
{% block content %}
<h1>Access you’ve given Tuppence</h1>
<p>Expire one, then press Sync now in Tuppence to see it ask you to reconnect.</p>
<h2>Newest first</h2>
<ul>
  {% for consent in consents %}
  <li>
    <div>
      <b>{{ banks_by_id[consent.bank_id].name }}</b>
      <small>Since {{ consent.created_at.astimezone(time_zone).strftime("%d %b %Y, %H:%M") }}</small>
    </div>
    <form method="post" action="{{ url_for('expire_consent', consent_id=consent.id) }}">
      <button class="secondary">Expire</button>
    </form>
  </li>
  {% else %}
  <li>Nothing is shared at the moment.</li>
  {% endfor %}
</ul>
{% endblock %}
