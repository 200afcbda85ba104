from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tuppence.core.money import MAX_AMOUNT_PENCE
from tuppence.core.schemas import ApiModel, Pence, ShortText
from tuppence.deals.schemas import DataGb, SpeedMbps, TermMonths
from tuppence.tasks.enums import (
    CostPeriod,
    DisputeReason,
    OfferKind,
    OutcomeKind,
    Remedy,
    TaskType,
)

MAX_ATTACHMENT_COUNT = 10

PositivePence = Annotated[int, Field(ge=1, le=MAX_AMOUNT_PENCE)]
OptionalText = Annotated[str, Field(max_length=2000)]
UploadIds = Annotated[list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT)]


class TaskInput(ApiModel):
    type: TaskType
    # A draft needs only `type`. Otherwise the task must be complete, and then awaits approval.
    is_draft: bool = False
    # Ignored with `order_id`, whose retailer is the provider.
    provider_id: UUID | None = None
    order_id: UUID | None = None
    description: OptionalText = ""
    account_number: ShortText | None = None
    plan_name: ShortText | None = None
    speed_mbps: SpeedMbps | None = None
    data_gb: DataGb | None = None
    cost_pence: PositivePence | None = None
    cost_period: CostPeriod = CostPeriod.MONTHLY
    contract_end_date: date | None = None
    dispute_reason: DisputeReason | None = None
    remedy: Remedy = Remedy.REFUND
    claimed_pence: PositivePence | None = None
    # The date of the charge, bill, price notice or delivery; for a missing delivery, of the order.
    incident_date: date | None = None
    # When the user cancelled, for CHARGED_AFTER_CANCELLATION.
    cancellation_date: date | None = None
    upload_ids: UploadIds = Field(default_factory=list)
    merchant_key: Annotated[str, Field(max_length=500)] | None = None
    alert_id: UUID | None = None


class TaskApprovalInput(ApiModel):
    terms_version: int


class DecisionInput(ApiModel):
    is_accepted: bool
    # These two answer a question.
    answer: OptionalText = ""
    upload_ids: UploadIds = Field(default_factory=list)


class ContestInput(ApiModel):
    description: OptionalText = ""


class TaskOfferInput(ApiModel):
    kind: OfferKind
    # The monthly price, refund, voucher value or exit fee.
    amount_pence: Pence = 0
    term_months: TermMonths | None = None
    setup_pence: Pence = 0
    annual_rise_pence: Pence = 0
    expires_date: date | None = None


class OutcomeInput(ApiModel):
    kind: OutcomeKind
    # The new monthly price, refund or voucher value.
    amount_pence: Pence = 0
    # Cancellations only.
    end_date: date | None = None
    final_payment_pence: Pence | None = None
