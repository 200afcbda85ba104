<section class="panel">
  <h2 id="order-summary">Order summary</h2>
  <ul class="lines" aria-labelledby="order-summary">
    {% for line in cart.lines %}
    <li>
      <img src="{{ line.offer.product.image_urls[0] }}" alt="">
      <div>
        <p>{{ line.offer.product.full_title }}</p>
        <p class="muted">Quantity {{ line.quantity }}</p>
      </div>
      <p>{{ line.total_pence | pounds }}</p>
    </li>
    {% endfor %}
  </ul>
  <dl>
    <dt>Subtotal</dt><dd>{{ cart.subtotal_pence | pounds }}</dd>
    <dt>Delivery</dt><dd>{{ cart.delivery_pence | pounds if cart.delivery_pence else "Free" }}</dd>
    <dt class="total">Total</dt><dd class="total">{{ cart.total_pence | pounds }}</dd>
  </dl>
</section>
