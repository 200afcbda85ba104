"""Other offers for a basket's products: the cheapest allocation, and next-best retailers."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from tuppence.basket.models import MAX_QUANTITY, MAX_RETAILER_LINE_COUNT, BasketItem, OfferFailure
from tuppence.basket.optimizer import OfferCandidate, find_cheapest_allocation
from tuppence.basket.quote import Quote, calculate_quote
from tuppence.basket.service import list_items
from tuppence.catalog.models import Offer
from tuppence.catalog.price_refetch import is_offer_stale
from tuppence.core.clock import get_now


@dataclass(frozen=True)
class Basket:
    items: list[BasketItem]
    failed_offer_ids: set[UUID]
    # In stock, not stale, and not in `failed_offer_ids`.
    offers_by_product_id: Mapping[UUID, list[Offer]]

    def list_other_offers(self, item: BasketItem) -> list[Offer]:
        offers = self.offers_by_product_id.get(item.product_id, [])
        return [offer for offer in offers if offer is not item.offer]


@dataclass(frozen=True)
class Suggestion:
    # Only the items that would move.
    new_offer_by_item: dict[BasketItem, Offer]
    # For every item that was considered, after the moves.
    quote: Quote


def load_basket(session: Session, user_id: UUID) -> Basket:
    items = list_items(session, user_id)
    failed_offer_ids = set(
        session.scalars(
            select(OfferFailure.offer_id).where(
                OfferFailure.user_id == user_id, OfferFailure.expires_at > get_now()
            )
        )
    )
    offers = session.scalars(
        select(Offer)
        .where(
            Offer.product_id.in_({item.product_id for item in items}),
            Offer.in_stock,
            Offer.id.not_in(failed_offer_ids),
        )
        .options(joinedload(Offer.retailer))
        .order_by(Offer.id)
    )
    offers_by_product_id = defaultdict(list)
    for offer in offers:
        if not is_offer_stale(offer):
            offers_by_product_id[offer.product_id].append(offer)
    return Basket(items, failed_offer_ids, offers_by_product_id)


def find_saving(basket: Basket) -> Suggestion | None:
    """Return the cheapest way to buy the available items, if it costs less than the basket."""
    items = [item for item in basket.items if item.is_available]
    quantity_by_product_id: Counter[UUID] = Counter()
    for item in items:
        quantity_by_product_id[item.product_id] += item.quantity

    offers_by_item = {item: [item.offer] for item in items}
    for item, offers in offers_by_item.items():
        # Lines of one product merge when they move to the same offer.
        if quantity_by_product_id[item.product_id] <= MAX_QUANTITY:
            offers += basket.list_other_offers(item)

    if all(len(offers) == 1 for offers in offers_by_item.values()):
        return None
    unavailable_offers = [item.offer for item in basket.items if item not in offers_by_item]
    suggestion = _allocate_items(offers_by_item, unavailable_offers)
    return suggestion if suggestion.quote.total_pence < calculate_quote(items).total_pence else None


def find_alternative(basket: Basket, items: Sequence[BasketItem]) -> Suggestion | None:
    """Return the cheapest way to buy those of `items` that have another offer."""
    offers_by_item = {item: offers for item in items if (offers := basket.list_other_offers(item))}
    return _allocate_items(offers_by_item) if offers_by_item else None


def _allocate_items(
    offers_by_item: Mapping[BasketItem, Sequence[Offer]], unavailable_offers: Sequence[Offer] = ()
) -> Suggestion:
    """`unavailable_offers` cost nothing, but their lines count towards their retailer's limit."""
    offers_by_id = {offer.id: offer for offers in offers_by_item.values() for offer in offers}
    lines = [
        [_build_candidate(offer, item.quantity) for offer in offers]
        for item, offers in offers_by_item.items()
    ]
    free_lines = [
        [OfferCandidate(offer.id, offer.retailer_id, 0, 0)] for offer in unavailable_offers
    ]
    allocation = find_cheapest_allocation(
        lines + free_lines,
        {
            offer.retailer_id: offer.retailer.free_delivery_threshold_pence
            for offer in offers_by_id.values()
        },
        max_retailer_line_count=MAX_RETAILER_LINE_COUNT,
    )
    offer_by_item = {
        item: offers_by_id[offer_id]
        for item, offer_id in zip(offers_by_item, allocation.offer_ids[: len(lines)], strict=True)
    }
    return Suggestion(
        {item: offer for item, offer in offer_by_item.items() if offer is not item.offer},
        calculate_quote(
            BasketItem(offer=offer, product_id=item.product_id, quantity=item.quantity)
            for item, offer in offer_by_item.items()
        ),
    )


def _build_candidate(offer: Offer, quantity: int) -> OfferCandidate:
    return OfferCandidate(
        offer.id, offer.retailer_id, offer.price_pence * quantity, offer.delivery_pence
    )
