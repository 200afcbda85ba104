"""Labels and orders the variants of one item."""

import re
from collections.abc import Sequence

from tuppence.catalog.models import Condition, Product
from tuppence.catalog.views import build_product_card
from tuppence.products.schemas import VariantView

_SIZES_ASCENDING = [
    *("xxs", "xs", "s", "small", "m", "medium", "l", "large", "xl", "xxl", "xxxl"),
    *("single", "double", "king", "super"),
]
_TOKEN_PATTERN = re.compile(r"\d+(?:\.\d+)?|[^\W\d]+")


def build_variant_views(products: Sequence[Product]) -> list[VariantView]:
    if len(products) < 2:
        return []
    views = [
        VariantView(label=_get_label(product), product=build_product_card(product))
        for product in products
    ]
    return sorted(views, key=lambda view: _get_sort_key(view.label))


def _get_label(product: Product) -> str:
    label = product.variant_label or product.title
    if product.condition is Condition.NEW or product.condition in label.lower():
        return label
    return f"{label} ({product.condition})"


def _get_sort_key(label: str) -> list[tuple[str, float]]:
    """Order numbers by value, size names from small to large, and other words alphabetically."""
    return [_get_token_sort_key(token) for token in _TOKEN_PATTERN.findall(label.lower())]


def _get_token_sort_key(token: str) -> tuple[str, float]:
    if token[0].isdecimal():
        return "", float(token)
    if token in _SIZES_ASCENDING:
        return "", _SIZES_ASCENDING.index(token)
    return token, 0
