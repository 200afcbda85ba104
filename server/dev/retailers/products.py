"""Loads the demo products from `data/products/*.toml`, one file per department."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from typing import Any

from dev.retailers.definitions import DATA_DIRECTORY, SITES_URL

PRODUCT_DIRECTORY = DATA_DIRECTORY / "products"
# These fill the center of their image, so a crop of it makes a useful second image.
KINDS_WITH_CLOSE_UP = {"Armchairs", "Kettles", "Mugs", "Planters", "Table lamps", "Vases"}


@dataclass(frozen=True)
class DemoProduct:
    """One variant of an item. A product without sizes is its item's only variant."""

    department: str
    kind: str
    title: str
    brand: str
    description: str
    image: str
    color: str
    material: str
    attributes: dict[str, str]
    gtin: str
    price_pence: int
    size: str = ""

    @property
    def handle(self) -> str:
        """The item's URL segment, which its variants share."""
        return re.sub(r"[^a-z0-9]+", "-", self.title.lower())

    @property
    def item_reference(self) -> int:
        """The digits of `gtin` between the company prefix and the check digit."""
        return int(self.gtin[7:12])

    @property
    def full_title(self) -> str:
        return f"{self.title}, {self.size}" if self.size else self.title

    @property
    def image_urls(self) -> list[str]:
        urls = [f"{SITES_URL}/images/{self.image}"]
        if self.kind in KINDS_WITH_CLOSE_UP:
            urls.append(f"{SITES_URL}/images/close-up/{self.image}")
        return urls


@cache
def load_products() -> list[DemoProduct]:
    products = []
    for path in sorted(PRODUCT_DIRECTORY.glob("*.toml")):
        document = tomllib.loads(path.read_text(encoding="utf-8"))
        for entry in document["products"]:
            products += _expand_variants(document["department"], entry)
    return products


def _expand_variants(department: str, entry: dict[str, Any]) -> list[DemoProduct]:
    variants = entry.pop("variants", [{}])
    return [DemoProduct(department=department, **entry, **variant) for variant in variants]
