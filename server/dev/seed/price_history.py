"""Gives each demo product a seeded price history that ends at its current price."""

from collections.abc import Iterator
from datetime import timedelta
from random import Random

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from dev.retailers.products import load_products
from tuppence.catalog.models import PriceChange, Product
from tuppence.core.clock import get_now
from tuppence.core.money import calculate_percentage

HISTORY_DAYS = 90
EARLIER_PRICE_PERCENTS = [92, 96, 102, 104, 106, 108, 111, 115]


def backfill_price_history(session: Session) -> None:
    """Replace the rows that the imports wrote, one for each retailer that lowered the price."""
    gtins = [product.gtin.zfill(14) for product in load_products()]
    products = session.execute(
        select(Product.id, Product.title, Product.best_total_pence).where(
            Product.gtin.in_(gtins), Product.best_total_pence.is_not(None)
        )
    ).all()
    product_ids = [product.id for product in products]
    session.execute(delete(PriceChange).where(PriceChange.product_id.in_(product_ids)))
    now = get_now()
    rows = [
        {
            "product_id": product.id,
            "changed_at": now - timedelta(days=age_days),
            "total_pence": calculate_percentage(product.best_total_pence, percent),
        }
        for product in products
        for age_days, percent in _generate_changes(Random(product.title))
    ]
    session.execute(insert(PriceChange), rows)


def _generate_changes(random: Random) -> Iterator[tuple[int, int]]:
    """Yield (age in days, percent of the current price), newest first, past `HISTORY_DAYS`."""
    age_days, percent = random.randint(3, 30), 100
    yield age_days, percent
    while age_days <= HISTORY_DAYS:
        age_days += random.randint(10, 32)
        percent = random.choice([other for other in EARLIER_PRICE_PERCENTS if other != percent])
        yield age_days, percent
