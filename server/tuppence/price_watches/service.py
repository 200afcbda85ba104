from uuid import UUID

from sqlalchemy import BigInteger, delete, func, or_, select, update
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.core.errors import ConflictError
from tuppence.core.live_updates import announce_change
from tuppence.core.outbox import enqueue_job
from tuppence.core.tags import Tag
from tuppence.price_watches.models import PriceWatch
from tuppence.users.service import lock_user

MAX_WATCH_COUNT = 100
MIN_DROP_PERCENT = 1
NOTIFY_PRICE_DROP_JOB = "notify_price_drop"


def list_price_watches(session: Session, user_id: UUID) -> list[PriceWatch]:
    statement = select(PriceWatch).filter_by(user_id=user_id).order_by(PriceWatch.created_at.desc())
    return list(session.scalars(statement))


def watch_price(session: Session, user_id: UUID, product: Product) -> None:
    """Start a watch from the current total. An existing watch keeps its starting total."""
    lock_user(session, user_id)
    product_ids = session.scalars(select(PriceWatch.product_id).filter_by(user_id=user_id)).all()
    if product.id in product_ids:
        return
    if len(product_ids) >= MAX_WATCH_COUNT:
        raise ConflictError("price_watch_limit", f"user has {MAX_WATCH_COUNT} price watches")

    session.add(
        PriceWatch(
            user_id=user_id,
            product=product,
            start_total_pence=product.best_total_pence,
            lowest_total_pence=product.best_total_pence,
            notified_total_pence=product.best_total_pence,
        )
    )
    announce_change(session, user_id, Tag.PRICE_WATCHES)


def unwatch_price(session: Session, user_id: UUID, product_id: UUID) -> None:
    session.execute(delete(PriceWatch).filter_by(user_id=user_id, product_id=product_id))
    announce_change(session, user_id, Tag.PRICE_WATCHES)


def record_price_drops(session: Session) -> None:
    """Queue a notification for each new low, so that a fluctuating price is reported once."""
    has_dropped = or_(
        PriceWatch.lowest_total_pence.is_(None) & Product.best_total_pence.is_not(None),
        Product.best_total_pence.cast(BigInteger) * 100
        <= PriceWatch.lowest_total_pence.cast(BigInteger) * (100 - MIN_DROP_PERCENT),
    )
    rows = session.execute(
        update(PriceWatch)
        .where(PriceWatch.product_id == Product.id, has_dropped)
        .values(
            start_total_pence=func.coalesce(
                PriceWatch.start_total_pence, PriceWatch.notified_total_pence
            ),
            lowest_total_pence=Product.best_total_pence,
        )
        .returning(PriceWatch.id, PriceWatch.user_id)
    )
    for watch_id, user_id in rows:
        enqueue_job(session, NOTIFY_PRICE_DROP_JOB, watch_id)
        announce_change(session, user_id, Tag.PRICE_WATCHES, Tag.PRODUCTS)
