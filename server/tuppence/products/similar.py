"""Finds alternatives to a product."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, union
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.products.listing import IS_LISTED
from tuppence.taste.preferences import load_preferences
from tuppence.taste.scoring import is_product_excluded

SIMILAR_PRODUCT_COUNT = 8
CANDIDATES_PER_SCAN = 20

TYPE_WEIGHT = 6
TITLE_WEIGHT = 3
STYLE_WEIGHT = 2


def list_similar_products(session: Session, user_id: UUID, product: Product) -> list[Product]:
    """Rank the products of the same type or category that are nearest in price."""
    scans = [
        scan
        for column, value in [
            (Product.product_type, product.product_type),
            (Product.category, product.category),
        ]
        if value
        for scan in _select_nearest_in_price(product, column == value)
    ]
    if not scans:
        return []
    preferences = load_preferences(session, user_id)
    candidates = [
        other
        for other in session.scalars(select(Product).where(Product.id.in_(union(*scans))))
        if not is_product_excluded(preferences, other)
    ]
    ranked = sorted(candidates, key=lambda other: (-calculate_similarity(product, other), other.id))
    return ranked[:SIMILAR_PRODUCT_COUNT]


def calculate_similarity(product: Product, other: Product) -> float:
    return (
        TYPE_WEIGHT * (product.product_type == other.product_type)
        + TITLE_WEIGHT
        * _calculate_jaccard_index(product.title.lower().split(), other.title.lower().split())
        + STYLE_WEIGHT * _calculate_jaccard_index(product.styles, other.styles)
        + _calculate_jaccard_index(product.materials, other.materials)
        + _calculate_jaccard_index(product.colors, other.colors)
        + _calculate_price_ratio(product.best_total_pence, other.best_total_pence)
    )


def _select_nearest_in_price(
    product: Product, condition: ColumnElement[bool]
) -> list[Select[UUID]]:
    price, total_pence = Product.best_total_pence, product.best_total_pence or 0
    statement = (
        select(Product.id)
        .where(condition, IS_LISTED, Product.variant_group_id != product.variant_group_id)
        .limit(CANDIDATES_PER_SCAN)
    )
    return [
        statement.where(price >= total_pence).order_by(price),
        statement.where(price < total_pence).order_by(price.desc()),
    ]


def _calculate_jaccard_index(first_terms: list[str], second_terms: list[str]) -> float:
    first, second = set(first_terms), set(second_terms)
    return len(first & second) / len(first | second) if first else 0


def _calculate_price_ratio(first_pence: int | None, second_pence: int | None) -> float:
    if not first_pence or not second_pence:
        return 0
    return min(first_pence, second_pence) / max(first_pence, second_pence)
