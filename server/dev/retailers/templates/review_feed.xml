<?xml version="1.0" encoding="UTF-8"?>
<feed>
  <version>2.3</version>
  <publisher><name>Demo reviews</name></publisher>
  <reviews>
    {% for review in reviews %}
    {% set product_url = review.offer.url %}
    <review>
      <review_id>{{ review.review_id }}</review_id>
      <reviewer><name>{{ review.author_name }}</name></reviewer>
      <review_timestamp>{{ review.written_at.isoformat(timespec="seconds") }}</review_timestamp>
      <title>{{ review.title }}</title>
      <content>{{ review.content }}</content>
      <review_url type="group">{{ product_url }}</review_url>
      <ratings><overall min="1" max="5">{{ review.rating }}</overall></ratings>
      <products>
        <product>
          <product_ids><gtins><gtin>{{ review.offer.product.gtin }}</gtin></gtins></product_ids>
          <product_url>{{ product_url }}</product_url>
        </product>
      </products>
    </review>
    {% endfor %}
  </reviews>
</feed>
