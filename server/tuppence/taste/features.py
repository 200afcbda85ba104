"""The properties of a product that taste is learned from and matched against."""

from collections.abc import Sequence
from typing import NamedTuple, Protocol
from uuid import UUID

from tuppence.catalog.models import Product
from tuppence.taste.models import DislikeReason

# The columns of `ScorableProduct`, for a query that needs no whole record.
SCORABLE_COLUMNS = (
    Product.variant_group_id,
    Product.title,
    Product.brand,
    Product.category,
    Product.product_type,
    Product.styles,
    Product.colors,
    Product.materials,
    Product.best_total_pence,
)


class ScorableProduct(Protocol):
    @property
    def variant_group_id(self) -> UUID: ...
    @property
    def title(self) -> str: ...
    @property
    def brand(self) -> str: ...
    @property
    def category(self) -> str: ...
    @property
    def product_type(self) -> str: ...
    @property
    def styles(self) -> Sequence[str]: ...
    @property
    def colors(self) -> Sequence[str]: ...
    @property
    def materials(self) -> Sequence[str]: ...
    @property
    def best_total_pence(self) -> int | None: ...


class Feature(NamedTuple):
    # The reason that a user gives to object to this feature.
    kind: DislikeReason
    name: str


def list_features(product: ScorableProduct) -> list[Feature]:
    names_by_kind = {
        DislikeReason.STYLE: product.styles[:1],
        DislikeReason.COLOR: product.colors[:3],
        DislikeReason.MATERIAL: product.materials[:3],
        DislikeReason.BRAND: [product.brand],
        DislikeReason.PRODUCT_TYPE: [product.product_type],
    }
    return [Feature(kind, name) for kind, names in names_by_kind.items() for name in names if name]
