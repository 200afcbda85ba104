from typing import Literal
from uuid import UUID

from pydantic import Field

from tuppence.basket.checkout_routes import Prefill
from tuppence.basket.schemas import AlternativeView, BasketView
from tuppence.catalog.schemas import RetailerView
from tuppence.checkouts.models import CheckoutStatus, FailureReason
from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel, ErrorBody, Pence, ShortText
from tuppence.orders.schemas import DeliveryAddress, PurchaseLine


class ApprovalInput(ApiModel):
    approved_total_pence: Pence
    # A retailer that is omitted delivers to the default address.
    address_id_by_retailer_id: dict[UUID, UUID] = Field(default_factory=dict)


class ApprovalView(ApiModel):
    id: UUID
    fee_pence: int
    total_pence: int
    checkout_ids: list[UUID]


class PriceChangedBody(ErrorBody):
    quote: BasketView


class CheckoutPaymentInput(ApiModel):
    order_number: ShortText | None = None
    # What the user paid the retailer. None means the approved subtotal.
    total_pence: Pence | None = None


class CheckoutFailureInput(ApiModel):
    reason: Literal[
        FailureReason.SOLD_OUT, FailureReason.PRICE_INCREASED, FailureReason.BROKEN_LINK
    ]
    # The lines that had sold out or cost more, if the user knows.
    offer_ids: list[UUID] = Field(default_factory=list)


class CheckoutLine(PurchaseLine):
    product_url: str
    # The id by which the checkout's route names this item.
    retailer_item_id: str
    # False on every line if the failure was the whole checkout's, or its line is unknown.
    is_failure_cause: bool = False
    # Set if the retailer has some of the item, but fewer than `quantity`.
    stock_count: int | None = None


class PolicyLink(ApiModel):
    title: str
    url: str


class CheckoutView(ApiModel):
    id: UUID
    retailer: RetailerView
    status: CheckoutStatus
    prefill: Prefill
    lines: list[CheckoutLine]
    item_count: int
    address: DeliveryAddress
    subtotal_pence: int
    retailer_link: str | None
    policy_links: list[PolicyLink]
    failure_reason: FailureReason | None
    refund_pence: int
    # These three describe a failed checkout's items that the basket still holds.
    has_items_in_basket: bool
    # The basket items that failed: those that caused the failure if known, or else all.
    failed_item_ids: list[UUID]
    # Who else sells the failed items.
    alternative: AlternativeView | None
    order_id: UUID | None
    paid_pence: int | None


class CheckoutPage(Page[CheckoutView]):
    # Both count the whole list, not this page.
    unpaid_count: int
    paid_count: int
