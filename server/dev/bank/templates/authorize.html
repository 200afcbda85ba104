{% extends "layout.html" %}
{% block content %}
{% if is_expired %}
<h1>This page has expired</h1>
<p>Go back to Tuppence and choose your bank again.</p>
{% else %}
<h1>Share your account information with Tuppence?</h1>
<p>Tuppence will be able to look, but not to make payments or move your money.</p>
<h2>Accounts</h2>
<ul>
  {% for account in bank.accounts %}
  <li><b>{{ account.nickname }}</b><small>Ending {{ account.number[-4:] }}</small></li>
  {% endfor %}
</ul>
<h2>What you’ll share</h2>
<ul>
  <li><div><b>Your account details</b><small>Account names and numbers</small></div></li>
  <li><div><b>Your transactions</b><small>Money in and out, from 13 months ago until you stop sharing</small></div></li>
</ul>
<form method="post" class="decision">
  <button name="is_allowed" value="true">Allow access</button>
  <button name="is_allowed" value="false" class="secondary">Don’t allow</button>
</form>
<p class="footnote">An invented bank with invented payments.<br><a href="{{ url_for('get_consents_page') }}">Manage access</a></p>
{% endif %}
{% endblock %}
