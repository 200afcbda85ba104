"""Builds response bodies from records."""

from tuppence.catalog.views import build_product_card
from tuppence.price_watches.models import PriceWatch
from tuppence.price_watches.schemas import PriceWatchView


def build_price_watch_view(watch: PriceWatch) -> PriceWatchView:
    start_pence, current_pence = watch.start_total_pence, watch.product.best_total_pence
    drop_pence = 0 if start_pence is None or current_pence is None else start_pence - current_pence
    return PriceWatchView(
        product=build_product_card(watch.product),
        drop_pence=max(drop_pence, 0),
        is_back_in_stock=start_pence is None and current_pence is not None,
    )
