"""Builds response bodies from records."""

from tuppence.catalog.views import build_product_card
from tuppence.store_picks.models import StorePick
from tuppence.store_picks.schemas import StorePickView
from tuppence.taste.models import Feedback

MIN_PRICE_DROP_PENCE = 100


def build_pick_view(pick: StorePick, feedback: Feedback) -> StorePickView:
    drop_pence = pick.total_pence - (pick.product.best_total_pence or pick.total_pence)
    return StorePickView(
        id=pick.id,
        product=build_product_card(pick.product),
        reason=pick.reason,
        is_top_match=pick.is_top_match,
        price_drop_pence=drop_pence if drop_pence >= MIN_PRICE_DROP_PENCE else None,
        feedback=feedback,
    )
