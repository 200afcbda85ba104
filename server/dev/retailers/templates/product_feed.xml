<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:g="http://base.google.com/ns/1.0">
  <channel>
    <title>{{ retailer.name }}</title>
    <link>{{ retailer.website_url }}</link>
    <description>{{ retailer.tagline }}</description>
    {% for offer in offers %}
    {% set product = offer.product %}
    <item>
      <g:id>{{ offer.sku }}</g:id>
      <g:title>{{ product.title }}</g:title>
      <g:description>{{ product.description }}</g:description>
      <g:link>{{ offer.url }}</g:link>
      <g:image_link>{{ product.image_urls[0] }}</g:image_link>
      {% for image_url in product.image_urls[1:] %}
      <g:additional_image_link>{{ image_url }}</g:additional_image_link>
      {% endfor %}
      <g:availability>{{ "in_stock" if offer.in_stock else "out_of_stock" }}</g:availability>
      <g:price>{{ offer.regular_price_pence | decimal_pounds }} GBP</g:price>
      {% if offer.sale_price_pence %}
      <g:sale_price>{{ offer.sale_price_pence | decimal_pounds }} GBP</g:sale_price>
      {% endif %}
      <g:condition>new</g:condition>
      <g:brand>{{ product.brand }}</g:brand>
      <g:gtin>{{ product.gtin }}</g:gtin>
      <g:product_type>{{ product.department }} &gt; {{ product.kind }}</g:product_type>
      <g:color>{{ product.color }}</g:color>
      <g:material>{{ product.material }}</g:material>
      {% if product.size %}
      <g:item_group_id>{{ product.handle }}</g:item_group_id>
      <g:size>{{ product.size }}</g:size>
      {% endif %}
      {% for name, value in product.attributes.items() %}
      <g:product_detail>
        <g:attribute_name>{{ name }}</g:attribute_name>
        <g:attribute_value>{{ value }}</g:attribute_value>
      </g:product_detail>
      {% endfor %}
    </item>
    {% endfor %}
  </channel>
</rss>
