"""The wording of price alerts."""

from tuppence.core.money import format_pence
from tuppence.price_watches.models import PriceWatch


def describe_price_drop(watch: PriceWatch, total_pence: int) -> tuple[str, str]:
    """Return the notification's title and body."""
    product = watch.product.title
    total = format_pence(total_pence)
    if watch.start_total_pence is None:
        title, news = f"Back in stock: {product}", f"{product} is back in stock at {total}."
    else:
        title = f"Price drop: {product}"
        news = f"{product} is down to {total}, from {format_pence(watch.start_total_pence)}."
    return title, f"{news} That includes delivery and our fee."
