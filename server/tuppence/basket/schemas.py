from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tuppence.basket.checkout_routes import Prefill
from tuppence.basket.models import MAX_LINE_COUNT, MAX_QUANTITY
from tuppence.catalog.schemas import RetailerView
from tuppence.core.schemas import ApiModel

Quantity = Annotated[int, Field(ge=1, le=MAX_QUANTITY)]


class BasketItemInput(ApiModel):
    offer_id: UUID
    quantity: Quantity = 1


class QuantityInput(ApiModel):
    quantity: Quantity


class BasketMove(ApiModel):
    """Buys `quantity` of a product from another offer. Swapping the two ids reverses it."""

    from_offer_id: UUID
    to_offer_id: UUID
    quantity: Quantity


class BasketMovesInput(ApiModel):
    moves: Annotated[list[BasketMove], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class MoveOfferView(ApiModel):
    retailer_name: str
    line_total_pence: int
    arrival_date: date


class BasketMoveView(BasketMove):
    title: str
    image_url: str | None
    from_offer: MoveOfferView
    to_offer: MoveOfferView
    arrives_later: bool


class TotalsView(ApiModel):
    items_pence: int
    delivery_pence: int
    fee_percent: int
    fee_pence: int
    total_pence: int


class SavingView(TotalsView):
    """The cheapest allocation. Its totals describe the whole basket."""

    saving_pence: int
    parcel_count: int
    moves: list[BasketMoveView]


class AlternativeView(ApiModel):
    """The next-best retailers for some items. `total_pence` includes delivery and the fee."""

    total_pence: int
    retailer_names: list[str]
    # Of the last parcel.
    arrival_date: date
    # True when some of the items have no other offer, and so do not move.
    is_partial: bool
    moves: list[BasketMoveView]


class BasketItemView(ApiModel):
    id: UUID
    offer_id: UUID
    product_id: UUID
    title: str
    brand: str
    variant_label: str
    image_url: str | None
    quantity: int
    price_pence: int
    line_total_pence: int
    # With delivery and the fee, as on its product card. None if it shares its delivery.
    full_price_pence: int | None
    # An item that is in stock is unavailable if its stale price could not be re-fetched.
    is_available: bool
    in_stock: bool
    has_failed_checkout: bool
    # Only for an item that is unavailable or whose checkout failed.
    alternative: AlternativeView | None


class FreeDeliveryView(ApiModel):
    threshold_pence: int
    remaining_pence: int


class BasketGroupView(ApiModel):
    retailer: RetailerView
    items: list[BasketItemView]
    # False when every item is unavailable, so that approval creates no checkout here.
    is_available: bool
    items_pence: int
    delivery_pence: int
    subtotal_pence: int
    # None when delivery is already free, or never is.
    free_delivery: FreeDeliveryView | None
    arrival_date: date
    prefill: Prefill


class ApprovalTerms(ApiModel):
    refund_policy: str
    start_request: str


class BasketView(TotalsView):
    groups: list[BasketGroupView]
    item_count: int
    max_quantity: int
    saving: SavingView | None
    terms: ApprovalTerms
