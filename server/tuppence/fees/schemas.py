from datetime import datetime
from uuid import UUID

from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel
from tuppence.fees.models import FeeSourceType, FeeStatus


class PaymentMethodView(ApiModel):
    brand: str
    last_four: str


class PaymentSettingsView(ApiModel):
    payment_method: PaymentMethodView | None
    needs_payment_method: bool
    # The pending fees that were declined or have no card, minus their refunds.
    overdue_pence: int


class CardSetupView(ApiModel):
    id: UUID
    url: str


class CardSetupResult(ApiModel):
    is_completed: bool


class FeeChargeView(ApiModel):
    id: UUID
    source_type: FeeSourceType
    source_id: UUID
    description: str
    # Negative for a refund.
    amount_pence: int
    status: FeeStatus
    is_declined: bool
    created_at: datetime


class FeeChargePage(Page[FeeChargeView]):
    pass


class FeeTotals(ApiModel):
    """Settled amounts only."""

    charged_pence: int
    refunded_pence: int
    net_pence: int


class FeeRate(ApiModel):
    percent: int
    example_base_pence: int
    example_fee_pence: int


class FeeRates(ApiModel):
    shopping: FeeRate
    dispute: FeeRate
    bill: FeeRate
    cancellation: FeeRate
