"""Delivery charges, and the full price of a single item."""

from collections.abc import Iterable
from dataclasses import dataclass

from tuppence.fees.rules import calculate_shopping_fee


@dataclass(frozen=True)
class PriceBreakdown:
    price_pence: int
    delivery_pence: int
    fee_pence: int

    @property
    def total_pence(self) -> int:
        return self.price_pence + self.delivery_pence + self.fee_pence


def calculate_delivery(
    items_pence: int, line_delivery_pence: Iterable[int], free_delivery_threshold_pence: int | None
) -> int:
    """Return a checkout's one delivery charge: its lines' highest, or 0 from the threshold up."""
    if free_delivery_threshold_pence is not None and items_pence >= free_delivery_threshold_pence:
        return 0
    return max(line_delivery_pence, default=0)


def calculate_price_breakdown(
    price_pence: int, delivery_pence: int, free_delivery_threshold_pence: int | None
) -> PriceBreakdown:
    """Return what the item costs when it is bought alone."""
    charged_pence = calculate_delivery(price_pence, [delivery_pence], free_delivery_threshold_pence)
    fee_pence = calculate_shopping_fee(price_pence + charged_pence)
    return PriceBreakdown(price_pence, charged_pence, fee_pence)
