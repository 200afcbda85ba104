"""The wording of price alerts."""

from tuppence.core.account_email import AccountEmail
from tuppence.core.money import format_pence
from tuppence.price_watches.models import PriceWatch
from tuppence.settings import Settings


def compose_price_email(settings: Settings, watch: PriceWatch, total_pence: int) -> AccountEmail:
    # The title comes from a feed and goes in a header, so it must be one line.
    title = " ".join(watch.product.title.split())
    total = format_pence(total_pence)
    if watch.start_total_pence is None:
        subject, news = f"Back in stock: {title}", f"{title} is back in stock at {total}."
    else:
        subject = f"Price drop: {title}"
        news = f"{title} is down to {total}, from {format_pence(watch.start_total_pence)}."
    return AccountEmail(
        subject=subject,
        body=f"{news} That includes delivery and our fee.",
        action_label="See the offer",
        action_url=settings.build_app_link(f"products/{watch.product_id}"),
        footnote="You asked us to watch this price. To stop, open the product and tap the bell.",
    )
