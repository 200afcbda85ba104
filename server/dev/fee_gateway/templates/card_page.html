<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Save a card · Tillpoint</title>
<link rel="icon" href="data:,">
<style>{% include "card_page.css" %}</style>
</head>
<body>
<main>
  <header><strong>Tillpoint</strong><span>Test mode</span></header>
  {% if is_expired %}
  <h1>This page has expired</h1>
  <p>Close it and add your card again.</p>
  {% else %}
  <h1>Save a card for Tuppence</h1>
  <form method="post" onchange="this.preview.value = this.number.value">
    <div class="card">
      <div class="chip"></div>
      <output name="preview" aria-label="Card number">{{ (cards | first).number }}</output>
      <dl>
        <div><dt>Name</dt><dd>A Tester</dd></div>
        <div><dt>Expires</dt><dd>12/34</dd></div>
        <div><dt>CVC</dt><dd>123</dd></div>
      </dl>
    </div>
    <fieldset aria-label="Test card">
      {% for card in cards %}
      <label>
        <input type="radio" name="number" value="{{ card.number }}" {{ "checked" if loop.first }}>
        <span><b>{{ card.brand }} ending {{ card.last_four }}</b><small>{{ "Saves, then declines every payment" if card.is_declined else "Every payment succeeds" }}</small></span>
      </label>
      {% endfor %}
    </fieldset>
    <button>Save card</button>
  </form>
  <p class="footnote">A demo gateway. It takes only these test cards, and no money moves.</p>
  {% endif %}
</main>
</body>
</html>
