from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from tuppence.basket.models import (
    MAX_LINE_COUNT,
    MAX_QUANTITY,
    MAX_RETAILER_LINE_COUNT,
    BasketItem,
    OfferFailure,
)
from tuppence.basket.schemas import BasketMove
from tuppence.catalog.models import Offer
from tuppence.core.clock import get_now
from tuppence.core.errors import ConflictError, InvalidInputError, NotFoundError
from tuppence.core.live_updates import announce_change
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.users.service import lock_user

OFFER_FAILURE_LIFETIME = timedelta(hours=24)


def list_items(session: Session, user_id: UUID) -> list[BasketItem]:
    statement = (
        select(BasketItem)
        .filter_by(user_id=user_id)
        .options(
            joinedload(BasketItem.offer).options(
                joinedload(Offer.product), joinedload(Offer.retailer)
            )
        )
        .order_by(BasketItem.created_at, BasketItem.id)
    )
    return list(session.scalars(statement))


def add_item(session: Session, user_id: UUID, offer_id: UUID, quantity: int) -> None:
    _begin_change(session, user_id)
    offer = _get_available_offers(session, {offer_id})[offer_id]
    items = list_items(session, user_id)
    item = next((item for item in items if item.offer_id == offer_id), None)
    if item is not None and item.product_id != offer.product_id:
        item.product_id, item.quantity = offer.product_id, quantity
        return
    if item is not None:
        _check_quantity(item.quantity + quantity)
        item.quantity += quantity
        return

    offers = [item.offer for item in items]
    _check_line_counts(offers, [*offers, offer])
    session.add(
        BasketItem(user_id=user_id, offer=offer, product_id=offer.product_id, quantity=quantity)
    )


def set_quantity(session: Session, user_id: UUID, item_id: UUID, quantity: int) -> None:
    _begin_change(session, user_id)
    get_owned_record(session, BasketItem, item_id, user_id).quantity = quantity


def delete_item(session: Session, user_id: UUID, item_id: UUID) -> None:
    _begin_change(session, user_id)
    session.delete(get_owned_record(session, BasketItem, item_id, user_id))


def move_items(session: Session, user_id: UUID, moves: Sequence[BasketMove]) -> None:
    """Apply all of `moves` or none. The limits apply to the result, not to each step."""
    _begin_change(session, user_id)
    items = {item.offer_id: item for item in list_items(session, user_id)}
    previous_offers = [item.offer for item in items.values()]
    quantities = Counter({offer_id: item.quantity for offer_id, item in items.items()})
    new_offers = _get_available_offers(session, {move.to_offer_id for move in moves})

    for move in moves:
        if quantities[move.from_offer_id] < move.quantity:
            detail = f"basket holds fewer than {move.quantity} of offer {move.from_offer_id}"
            raise ConflictError("basket_changed", detail)
        source = items[move.from_offer_id]
        offer = new_offers[move.to_offer_id]
        if offer.product_id != source.product_id:
            detail = f"offers {source.offer.id} and {offer.id} are for different products"
            raise InvalidInputError("invalid_request", detail)
        if offer.id not in items:
            # The same `created_at` keeps the line's position in the basket.
            items[offer.id] = BasketItem(
                user_id=user_id,
                offer=offer,
                product_id=offer.product_id,
                created_at=source.created_at,
            )
        quantities[move.from_offer_id] -= move.quantity
        quantities[move.to_offer_id] += move.quantity

    _check_quantity(max(quantities.values()))
    _check_line_counts(
        previous_offers, [item.offer for offer_id, item in items.items() if quantities[offer_id]]
    )
    for offer_id, item in items.items():
        if quantities[offer_id]:
            item.quantity = quantities[offer_id]
            session.add(item)
        elif item in session:
            session.delete(item)


def restore_items(session: Session, user_id: UUID, restored_items: Iterable[BasketItem]) -> None:
    """Put a failed checkout's lines back. Line limits do not apply, so that none is lost."""
    _begin_change(session, user_id)
    items = {item.offer_id: item for item in list_items(session, user_id)}
    for restored_item in restored_items:
        if item := items.get(restored_item.offer_id):
            item.quantity = min(item.quantity + restored_item.quantity, MAX_QUANTITY)
        else:
            session.add(restored_item)


def record_offer_failures(session: Session, user_id: UUID, offer_ids: Iterable[UUID]) -> None:
    expires_at = get_now() + OFFER_FAILURE_LIFETIME
    rows = [
        {"user_id": user_id, "offer_id": offer_id, "expires_at": expires_at}
        for offer_id in offer_ids
    ]
    session.execute(
        insert(OfferFailure)
        .values(rows)
        .on_conflict_do_update(
            index_elements=[OfferFailure.user_id, OfferFailure.offer_id],
            set_={"expires_at": expires_at},
        )
    )


def _begin_change(session: Session, user_id: UUID) -> None:
    lock_user(session, user_id)
    # A failed checkout's alternative depends on what the basket holds.
    announce_change(session, user_id, Tag.BASKET, Tag.CHECKOUTS)


def _get_available_offers(session: Session, offer_ids: set[UUID]) -> dict[UUID, Offer]:
    statement = select(Offer).where(Offer.id.in_(offer_ids))
    offers = {offer.id: offer for offer in session.scalars(statement)}
    for offer_id in offer_ids:
        if offer_id not in offers:
            raise NotFoundError("Offer", offer_id)
        if not offers[offer_id].in_stock:
            raise ConflictError("offer_unavailable", f"offer {offer_id} is out of stock")
    return offers


def _check_quantity(quantity: int) -> None:
    if quantity > MAX_QUANTITY:
        detail = f"quantity must be between 1 and {MAX_QUANTITY}, got {quantity}"
        raise ConflictError("quantity_limit", detail)


def _check_line_counts(previous_offers: Sequence[Offer], offers: Sequence[Offer]) -> None:
    """Refuse growth past a limit. Restored lines can already have exceeded it."""
    if len(offers) > max(MAX_LINE_COUNT, len(previous_offers)):
        raise ConflictError("basket_line_limit", f"a basket can hold {MAX_LINE_COUNT} lines")
    previous_counts = Counter(offer.retailer_id for offer in previous_offers)
    for retailer_id, line_count in Counter(offer.retailer_id for offer in offers).items():
        if line_count > max(MAX_RETAILER_LINE_COUNT, previous_counts[retailer_id]):
            detail = f"retailer {retailer_id} can hold {MAX_RETAILER_LINE_COUNT} lines"
            raise ConflictError("retailer_line_limit", detail)
