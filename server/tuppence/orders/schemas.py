from datetime import date, datetime
from uuid import UUID

from pydantic import computed_field

from tuppence.catalog.schemas import RetailerView
from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel, Pence, ShortText
from tuppence.orders.models import CloseReason, OrderStatus
from tuppence.rights.legal_basis import RightKind


class PurchaseLine(ApiModel):
    """A copy of a basket line, which later catalog changes do not affect."""

    product_id: UUID
    offer_id: UUID
    title: str
    variant_label: str = ""
    image_url: str | None
    quantity: int
    # The price of one unit.
    price_pence: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def line_total_pence(self) -> int:
        return self.price_pence * self.quantity


class DeliveryAddress(ApiModel):
    """A copy of an address, which later address book changes do not affect."""

    recipient_name: str
    line1: str
    line2: str | None
    city: str
    postcode: str


class OrderInput(ApiModel):
    order_number: ShortText | None
    total_pence: Pence


class OrderDeliveryInput(ApiModel):
    # None means that the order has not arrived yet.
    delivered_date: date | None


class OrderClosureInput(ApiModel):
    reason: CloseReason


class RightView(ApiModel):
    kind: RightKind
    deadline_date: date | None
    legal_basis: str


class OrderView(ApiModel):
    id: UUID
    checkout_id: UUID
    retailer: RetailerView
    order_number: str | None
    status: OrderStatus
    lines: list[PurchaseLine]
    address: DeliveryAddress
    item_count: int
    items_pence: int
    delivery_pence: int
    # `total_pence` minus the items and delivery: negative after a discount at the retailer.
    adjustment_pence: int
    total_pence: int
    placed_at: datetime
    expected_date: date
    arrival_check_date: date
    delivered_date: date | None
    problem_reported_at: datetime | None
    problem_resolved_at: datetime | None
    closed_at: datetime | None
    close_reason: CloseReason | None
    allowed_close_reasons: list[CloseReason]
    rights: list[RightView]


class OrderPage(Page[OrderView]):
    pass
