"""Draws random in-stock items in time that does not depend on the catalog's size.

Variant group ids are uniformly distributed, so the ids that follow a random one in an index are a
random sample.
"""

from collections.abc import Sequence
from random import Random
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Index, Row, Text, func, literal_column, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from tuppence.catalog.models import IS_IN_STOCK, Product

# The value of PRIMARY_STYLE for a product without styles.
NO_STYLE = ""
# Literals, because an index does not serve an expression that has bound parameters.
PRIMARY_STYLE = func.coalesce(Product.styles[literal_column("1")], literal_column("''", Text))


Index(
    "ix_products_primary_style",
    PRIMARY_STYLE,
    Product.variant_group_id,
    Product.best_total_pence,
    postgresql_where=IS_IN_STOCK,
)


def sample_products(
    session: Session,
    columns: Sequence[Any],
    conditions: Sequence[ColumnElement[bool]],
    sample_size: int,
    random: Random,
) -> list[Row[Any]]:
    """Return the cheapest matching variant of up to `sample_size` items."""
    statement = (
        select(*columns)
        .ext(distinct_on(Product.variant_group_id))
        .where(IS_IN_STOCK, *conditions)
        .order_by(Product.variant_group_id, Product.best_total_pence)
    )
    is_after_start = Product.variant_group_id >= UUID(int=random.getrandbits(128))
    rows = list(session.execute(statement.where(is_after_start).limit(sample_size)))
    if missing_count := sample_size - len(rows):
        rows += session.execute(statement.where(~is_after_start).limit(missing_count))
    return rows
