"""A shopper's cart. It travels in the checkout URL, so links survive a restart of the sites."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass

from pydantic import BaseModel, PositiveInt

from dev.retailers.definitions import DemoRetailer
from dev.retailers.offers import DemoOffer, find_offer
from tuppence.catalog.pricing import calculate_delivery


class Customer(BaseModel):
    email: str = ""
    first_name: str = ""
    last_name: str = ""
    address1: str = ""
    address2: str = ""
    city: str = ""
    postcode: str = ""
    phone: str = ""


class Cart(BaseModel):
    # Keyed by `DemoOffer.checkout_id`.
    quantities: dict[str, PositiveInt]
    customer: Customer = Customer()


@dataclass(frozen=True)
class CartLine:
    offer: DemoOffer
    quantity: int

    @property
    def total_pence(self) -> int:
        return self.offer.checkout_price_pence * self.quantity


@dataclass(frozen=True)
class PricedCart:
    lines: list[CartLine]
    sold_out_lines: list[CartLine]
    subtotal_pence: int
    delivery_pence: int

    @property
    def total_pence(self) -> int:
        return self.subtotal_pence + self.delivery_pence


def price_cart(retailer: DemoRetailer, cart: Cart) -> PricedCart:
    """Total the lines that are in stock. Unknown identifiers are dropped."""
    known_lines = [
        CartLine(offer, quantity)
        for checkout_id, quantity in cart.quantities.items()
        if (offer := find_offer(retailer, checkout_id))
    ]
    lines = [line for line in known_lines if line.offer.in_stock_at_checkout]
    sold_out_lines = [line for line in known_lines if not line.offer.in_stock_at_checkout]
    subtotal_pence = sum(line.total_pence for line in lines)
    delivery_pence = calculate_delivery(
        subtotal_pence, [retailer.delivery_pence], retailer.free_delivery_threshold_pence
    )
    return PricedCart(lines, sold_out_lines, subtotal_pence, delivery_pence)


def build_checkout_url(retailer: DemoRetailer, cart: Cart) -> str:
    token = urlsafe_b64encode(cart.model_dump_json(exclude_defaults=True).encode()).decode()
    return f"{retailer.website_url}/checkouts/{token}"


def decode_cart(token: str) -> Cart:
    """Return the cart in a checkout URL's `token`, or an empty cart if `token` is malformed."""
    try:
        return Cart.model_validate_json(urlsafe_b64decode(token))
    except ValueError:
        return Cart(quantities={})
