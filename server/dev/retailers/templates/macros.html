{% macro delivery_time(retailer) -%}
{{ retailer.delivery_working_days }} working {{ "day" if retailer.delivery_working_days == 1 else "days" }}
{%- endmacro %}

{% macro delivery_terms(retailer) -%}
{% set threshold_pence = retailer.free_delivery_threshold_pence %}
Delivery {{ retailer.delivery_pence | pounds }}{% if threshold_pence %}, or free from {{ threshold_pence | pounds }}{% endif %}. Usually {{ delivery_time(retailer) }}.
{%- endmacro %}

{% macro price(offer) -%}
<strong>{{ offer.price_pence | pounds }}</strong>
{% if offer.sale_price_pence %}<s class="muted">{{ offer.regular_price_pence | pounds }}</s>{% endif %}
{%- endmacro %}

{% macro sold_out_notices(cart) -%}
{% for line in cart.sold_out_lines %}
<p class="notice" role="alert">Sorry, {{ line.offer.product.full_title }} has sold out.</p>
{% endfor %}
{%- endmacro %}
