"""Keeps each product's best total, offer count and price history in step with its offers."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, case, func, literal, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.catalog.locks import lock_rows
from tuppence.catalog.models import Offer, PriceChange, Product, Retailer
from tuppence.core.clock import get_now
from tuppence.fees.rules import SHOPPING_FEE_PERCENT

# The SQL form of `pricing.calculate_price_breakdown`. Adding 50 rounds the fee half up.
OFFER_SUBTOTAL_PENCE = Offer.price_pence + case(
    (Offer.price_pence >= Retailer.free_delivery_threshold_pence, 0), else_=Offer.delivery_pence
)
OFFER_TOTAL_PENCE = OFFER_SUBTOTAL_PENCE + (OFFER_SUBTOTAL_PENCE * SHOPPING_FEE_PERCENT + 50) // 100


def refresh_product_summaries(
    session: Session, product_ids: Collection[UUID] | Select[UUID]
) -> None:
    """Recalculate `best_total_pence` and `offer_count`, and record each new best total."""
    session.flush()
    lock_rows(session, Product, Product.id.in_(product_ids))
    summaries = (
        select(
            Product.id,
            Product.best_total_pence.label("previous_total_pence"),
            func.min(OFFER_TOTAL_PENCE).label("total_pence"),
            func.count(Offer.id).label("offer_count"),
        )
        .outerjoin(Offer, (Offer.product_id == Product.id) & Offer.in_stock)
        .outerjoin(Retailer, Retailer.id == Offer.retailer_id)
        .where(Product.id.in_(product_ids))
        .group_by(Product.id)
        .subquery()
    )
    is_outdated = tuple_(Product.best_total_pence, Product.offer_count).is_distinct_from(
        tuple_(summaries.c.total_pence, summaries.c.offer_count)
    )
    updated = (
        update(Product)
        .where(Product.id == summaries.c.id, is_outdated)
        .values(best_total_pence=summaries.c.total_pence, offer_count=summaries.c.offer_count)
        .returning(Product.id, summaries.c.total_pence, summaries.c.previous_total_pence)
        .cte()
    )
    new_totals = select(updated.c.id, literal(get_now()), updated.c.total_pence).where(
        updated.c.total_pence.is_not(None),
        updated.c.total_pence.is_distinct_from(updated.c.previous_total_pence),
    )
    changes = insert(PriceChange).from_select(
        ["product_id", "changed_at", "total_pence"], new_totals
    )
    session.execute(
        changes.on_conflict_do_update(
            index_elements=["product_id", "changed_at"],
            set_={"total_pence": changes.excluded.total_pence},
        )
    )
    expire_loaded_summaries(session)


def expire_loaded_summaries(session: Session) -> None:
    for record in session.identity_map.values():
        if isinstance(record, Product):
            session.expire(record, ["best_total_pence", "offer_count"])
