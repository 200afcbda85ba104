"""Updates offers from their product pages, with no transaction open during the requests."""

from collections.abc import Callable
from uuid import UUID

from tuppence.basket.service import list_items
from tuppence.catalog.models import Offer
from tuppence.catalog.price_refetch import (
    apply_fetched_prices,
    fetch_current_prices,
)
from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.runtime import Runtime


def refresh_basket_offers(
    runtime: Runtime, user_id: UUID, needs_refresh: Callable[[Offer], bool]
) -> None:
    """Re-fetch the basket's available offers that `needs_refresh` selects."""
    with runtime.open_transaction() as session:
        items = list_items(session, user_id)
    offers = [item.offer for item in items if item.is_available and needs_refresh(item.offer)]
    if not offers:
        return

    prices = fetch_current_prices(runtime.adapters.http_client, offers)
    with runtime.open_transaction() as session:
        apply_fetched_prices(session, prices)
        announce_change(session, user_id, Tag.BASKET, Tag.PRODUCTS)
