"""What a set of basket items costs. An unavailable item is listed and costs nothing."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from tuppence.basket.checkout_routes import resolve_checkout_route
from tuppence.basket.models import BasketItem
from tuppence.catalog.models import CheckoutRoute, Retailer
from tuppence.catalog.pricing import calculate_delivery
from tuppence.fees.rules import calculate_shopping_fee


@dataclass(frozen=True)
class RetailerQuote:
    retailer: Retailer
    route: CheckoutRoute
    items: list[BasketItem]
    available_items: list[BasketItem]
    items_pence: int
    delivery_pence: int

    @property
    def subtotal_pence(self) -> int:
        return self.items_pence + self.delivery_pence


@dataclass(frozen=True)
class Quote:
    groups: list[RetailerQuote]
    items_pence: int
    delivery_pence: int
    fee_pence: int

    @property
    def total_pence(self) -> int:
        return self.items_pence + self.delivery_pence + self.fee_pence

    @property
    def available_groups(self) -> list[RetailerQuote]:
        return [group for group in self.groups if group.available_items]


def calculate_quote(items: Iterable[BasketItem]) -> Quote:
    items_by_retailer: defaultdict[Retailer, list[BasketItem]] = defaultdict(list)
    for item in items:
        items_by_retailer[item.offer.retailer].append(item)
    groups = [
        _calculate_retailer_quote(retailer, retailer_items)
        for retailer, retailer_items in items_by_retailer.items()
    ]
    items_pence = sum(group.items_pence for group in groups)
    delivery_pence = sum(group.delivery_pence for group in groups)
    fee_pence = calculate_shopping_fee(items_pence + delivery_pence)
    return Quote(groups, items_pence, delivery_pence, fee_pence)


def _calculate_retailer_quote(retailer: Retailer, items: list[BasketItem]) -> RetailerQuote:
    available_items = [item for item in items if item.is_available]
    offers = [item.offer for item in available_items]
    items_pence = sum(item.line_total_pence for item in available_items)
    delivery_pence = calculate_delivery(
        items_pence,
        [offer.delivery_pence for offer in offers],
        retailer.free_delivery_threshold_pence,
    )
    route = resolve_checkout_route(retailer, offers)
    return RetailerQuote(retailer, route, items, available_items, items_pence, delivery_pence)
