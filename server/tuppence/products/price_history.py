"""A product's best total price, day by day."""

from datetime import date, datetime, time, timedelta
from itertools import groupby

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tuppence.catalog.models import PriceChange, Product
from tuppence.core.clock import UK_TIME_ZONE, get_uk_date
from tuppence.products.schemas import PriceHistory, PricePoint

HISTORY_DURATION = timedelta(days=90)


def get_price_history(session: Session, product: Product, today: date) -> PriceHistory | None:
    """Return each day's closing price, or None if the product is sold out."""
    if product.best_total_pence is None:
        return None

    start_date = today - HISTORY_DURATION
    pence_by_date = {
        max(get_uk_date(change.changed_at), start_date): change.total_pence
        for change in _list_price_changes(session, product, start_date)
    }
    pence_by_date[today] = product.best_total_pence
    points = [
        PricePoint(start_date=min(dates), total_pence=total_pence)
        for total_pence, dates in groupby(pence_by_date, key=lambda day: pence_by_date[day])
    ]
    lowest_pence, highest_pence = min(pence_by_date.values()), max(pence_by_date.values())
    return PriceHistory(
        points=points,
        end_date=today,
        day_count=(today - points[0].start_date).days,
        lowest_pence=lowest_pence,
        highest_pence=highest_pence,
        is_at_lowest=product.best_total_pence == lowest_pence < highest_pence,
    )


def _list_price_changes(session: Session, product: Product, start_date: date) -> list[PriceChange]:
    """Return the change that was in force when `start_date` began, and every later one."""
    start_at = datetime.combine(start_date, time.min, UK_TIME_ZONE)
    previous_change_at = (
        select(func.max(PriceChange.changed_at))
        .where(PriceChange.product_id == product.id, PriceChange.changed_at <= start_at)
        .scalar_subquery()
    )
    statement = select(PriceChange).where(
        PriceChange.product_id == product.id,
        PriceChange.changed_at >= func.coalesce(previous_change_at, start_at),
    )
    return list(session.scalars(statement.order_by(PriceChange.changed_at)))
