"""The values that pass from a feed's reader to the importer."""

import re
from dataclasses import dataclass, field

from tuppence.catalog.models import Condition


class FeedError(Exception):
    """The feed as a whole cannot be imported."""


@dataclass
class FeedRecord:
    """An item's unvalidated text, by normalized field name."""

    line_number: int
    fields: dict[str, list[str]] = field(default_factory=dict)
    # Fields that have sub-fields, such as each `shipping` with its country and price.
    groups: dict[str, list[dict[str, str]]] = field(default_factory=dict)

    def add_value(self, name: str, value: str) -> None:
        if value := value.strip():
            self.fields.setdefault(name, []).append(value)

    def add_group(self, name: str, group: dict[str, str]) -> None:
        self.groups.setdefault(name, []).append(group)

    def get_value(self, *names: str) -> str:
        """Return the first value of the first of `names` that has one, or an empty string."""
        for name in names:
            if name in self.fields:
                return self.fields[name][0]
        return ""


@dataclass(frozen=True, kw_only=True)
class FeedRow:
    line_number: int
    sku: str
    title: str
    description: str
    url: str
    image_urls: list[str]
    price_pence: int
    # None if the feed states no UK delivery charge.
    delivery_pence: int | None
    in_stock: bool
    condition: Condition
    brand: str
    gtin: str | None
    mpn: str
    pack_count: int
    item_group_id: str
    size: str
    color: str
    material: str
    google_product_category: str
    product_type: str
    attributes: dict[str, str]


@dataclass(frozen=True)
class FeedRowError:
    line_number: int
    sku: str
    reason: str

    def __str__(self) -> str:
        item = f" (id {self.sku[:60]!r})" if self.sku else ""
        return f"line {self.line_number}{item}: {self.reason}"


def normalize_field_name(name: str) -> str:
    """Convert "g:image_link", "Image Link" and "Fashion:size" to snake case."""
    return "_".join(re.findall(r"[a-z0-9]+", name.strip().lower().removeprefix("g:")))
