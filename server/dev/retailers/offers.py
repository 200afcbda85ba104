"""Derives each retailer's offers from the products. Seeded, so every process agrees."""

from dataclasses import dataclass
from functools import cache
from random import Random
from zlib import crc32

from dev.retailers.definitions import (
    FETTLE,
    HARBOUR_HOME,
    MARLOWE_AND_FINCH,
    NORTHLIGHT,
    PARCEL_LANE,
    RETAILERS,
    DemoRetailer,
)
from dev.retailers.products import DemoProduct, load_products
from tuppence.catalog.models import CheckoutRoute
from tuppence.core.money import calculate_percentage, divide_half_up

SOLD_OUT_TITLE = "Bunker turntable"
# Fettle's feed and product pages are out of date for these two; its checkout is not.
SOLD_OUT_AT_CHECKOUT_TITLE = "Wiggle ring mug"
REPRICED_AT_CHECKOUT_TITLE = "Bubble stack vase"
CHECKOUT_PRICE_INCREASE_PENCE = 500

# Tests and docs/demo-shops.md rely on these offers, which are all in stock.
FIXED_PRICES_PENCE = {
    "Kiln stoneware vase": {HARBOUR_HOME: 4000, FETTLE: 4400, MARLOWE_AND_FINCH: 4500},
    "Linden oak table lamp": {NORTHLIGHT: 5600, HARBOUR_HOME: 5450, FETTLE: 5900},
    "Fjord stoneware mug": {FETTLE: 1400, PARCEL_LANE: 1600},
    "Moss linen notebook": {MARLOWE_AND_FINCH: 1600, PARCEL_LANE: 1750},
    SOLD_OUT_AT_CHECKOUT_TITLE: {FETTLE: 1400, HARBOUR_HOME: 1500},
    REPRICED_AT_CHECKOUT_TITLE: {FETTLE: 2800, HARBOUR_HOME: 2950},
}

SALE_PROBABILITY = 0.06
OUT_OF_STOCK_PROBABILITY = 0.08
SHOPIFY_PRODUCT_ID_OFFSET = 8_100_000_000_000
SHOPIFY_VARIANT_ID_OFFSET = 44_100_000_000_000


@dataclass(frozen=True)
class DemoOffer:
    retailer: DemoRetailer
    product: DemoProduct
    regular_price_pence: int
    sale_price_pence: int | None = None
    in_stock: bool = True

    @property
    def price_pence(self) -> int:
        return self.sale_price_pence or self.regular_price_pence

    @property
    def checkout_id(self) -> str:
        """The identifier that the retailer's checkout accepts."""
        item_reference = self.product.item_reference
        match self.retailer.checkout_route:
            case CheckoutRoute.SHOPIFY:
                return str(SHOPIFY_VARIANT_ID_OFFSET + item_reference)
            case CheckoutRoute.WOOCOMMERCE:
                return str(item_reference)
            case _:
                return f"{self.retailer.reference_prefix}-{item_reference}"

    @property
    def sku(self) -> str:
        """The item's `id` in the feed."""
        if self.retailer.checkout_route is not CheckoutRoute.SHOPIFY:
            return self.checkout_id
        product_id = SHOPIFY_PRODUCT_ID_OFFSET + crc32(self.product.handle.encode())
        return f"shopify_GB_{product_id}_{self.checkout_id}"

    @property
    def url(self) -> str:
        page_url = f"{self.retailer.website_url}/products/{self.product.handle}"
        if self.product.size or self.retailer.checkout_route is CheckoutRoute.SHOPIFY:
            return f"{page_url}?variant={self.checkout_id}"
        return page_url

    @property
    def in_stock_at_checkout(self) -> bool:
        is_sold_out = self.retailer is FETTLE and self.product.title == SOLD_OUT_AT_CHECKOUT_TITLE
        return self.in_stock and not is_sold_out

    @property
    def checkout_price_pence(self) -> int:
        is_repriced = self.retailer is FETTLE and self.product.title == REPRICED_AT_CHECKOUT_TITLE
        return self.price_pence + (CHECKOUT_PRICE_INCREASE_PENCE if is_repriced else 0)


def list_offers(retailer: DemoRetailer) -> list[DemoOffer]:
    return [offer for offer in list_all_offers() if offer.retailer is retailer]


def find_offer(retailer: DemoRetailer, checkout_id: str) -> DemoOffer | None:
    matches = (offer for offer in list_offers(retailer) if offer.checkout_id == checkout_id)
    return next(matches, None)


@cache
def list_all_offers() -> list[DemoOffer]:
    return [offer for product in load_products() for offer in _build_offers(product)]


def _build_offers(product: DemoProduct) -> list[DemoOffer]:
    if fixed_prices := FIXED_PRICES_PENCE.get(product.title):
        return [DemoOffer(retailer, product, pence) for retailer, pence in fixed_prices.items()]

    # Variants share the seed, so a retailer lists every size of an item.
    random = Random(product.image)
    offers = []
    for index, retailer in enumerate(random.sample(RETAILERS, random.choice([2, 3, 3, 4]))):
        price_pence = scale_price(product.price_pence, random.randint(95, 110))
        is_on_sale = random.random() < SALE_PROBABILITY
        sale_pence = scale_price(price_pence, random.choice([80, 85])) if is_on_sale else None
        is_stocked = index == 0 or random.random() >= OUT_OF_STOCK_PROBABILITY
        in_stock = is_stocked and product.title != SOLD_OUT_TITLE
        offers.append(DemoOffer(retailer, product, price_pence, sale_pence, in_stock))
    return offers


def scale_price(price_pence: int, percent: int) -> int:
    """Return `percent` of `price_pence`, rounded to 50p, or to £1 from £60 up."""
    step_pence = 50 if price_pence < 6000 else 100
    return divide_half_up(calculate_percentage(price_pence, percent), step_pence) * step_pence
