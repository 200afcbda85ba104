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


class CheckoutLine(PurchaseLine):
    product_url: str
    # The id by which the checkout's route names this item.
    retailer_item_id: str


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
    # For a failed checkout: whether the basket still holds its items, and who else sells them.
    has_items_in_basket: bool
    alternative: AlternativeView | None
    order_id: UUID | None
    paid_pence: int | None


class CheckoutPage(Page[CheckoutView]):
    # Both count the whole list, not this page.
    unpaid_count: int
    paid_count: int
