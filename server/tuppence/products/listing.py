"""The conditions and indexes that product lists share."""

from decimal import Decimal

from sqlalchemy import ColumnElement, Index, and_, exists, literal_column, text, tuple_
from sqlalchemy.orm import aliased

from tuppence.catalog.models import IS_IN_STOCK, Product
from tuppence.catalog.ratings import PRIOR_REVIEW_COUNT, PRIOR_REVIEW_SCORE

# `calculate_weighted_rating` as SQL. It has no bound parameter, so that its index can serve it.
_WEIGHTED_RATING_SQL = (
    f"((review_score * review_count + {PRIOR_REVIEW_SCORE * PRIOR_REVIEW_COUNT})"
    f" / (review_count + {PRIOR_REVIEW_COUNT}))"
)
WEIGHTED_RATING: ColumnElement[Decimal] = literal_column(_WEIGHTED_RATING_SQL)


_sibling = aliased(Product)
# A variant group is listed once, as its cheapest in-stock variant.
IS_LISTED = and_(
    IS_IN_STOCK,
    ~exists().where(
        _sibling.variant_group_id == Product.variant_group_id,
        tuple_(_sibling.best_total_pence, _sibling.id)
        < tuple_(Product.best_total_pence, Product.id),
    ),
)

Index(
    "ix_products_category_rating",
    Product.category,
    text(_WEIGHTED_RATING_SQL),
    Product.id,
    postgresql_where=IS_IN_STOCK,
)
Index(
    "ix_products_category_price",
    Product.category,
    Product.best_total_pence,
    Product.id,
    postgresql_where=IS_IN_STOCK,
)
Index(
    "ix_products_type_price",
    Product.product_type,
    Product.best_total_pence,
    postgresql_where=IS_IN_STOCK,
)
