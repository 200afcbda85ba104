from datetime import date, datetime
from uuid import UUID

from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel
from tuppence.providers.schemas import ProviderView
from tuppence.tasks.enums import (
    CostPeriod,
    Decision,
    DecisionKind,
    DisputeReason,
    EmailStatus,
    EventKind,
    LetterKind,
    OfferKind,
    OutcomeKind,
    Remedy,
    TaskStatus,
    TaskType,
)
from tuppence.uploads.schemas import UploadView


class Letter(ApiModel):
    subject: str
    body: str


class FeeTerms(ApiModel):
    headline: str
    # The rate, and a worked amount.
    text: str


class FeePreview(ApiModel):
    # The money recovered, or the monthly saving.
    outcome_pence: int
    percent: int
    fee_pence: int
    # Whether the user claimed or accepted this outcome. Only then can it be confirmed.
    is_authorised: bool


class TaskTerms(ApiModel):
    """Everything that the user reads before approving."""

    scope: str
    safeguard: str
    letter: Letter
    fee: FeeTerms
    start_request: str
    cancellation_policy: str


class TaskEmailView(ApiModel):
    status: EmailStatus
    letter_kind: LetterKind | None
    address: str | None
    subject: str
    body: str
    is_verified: bool | None


class TaskEventView(ApiModel):
    id: UUID
    at: datetime
    kind: EventKind
    title: str
    body: str
    decision: Decision | None
    email: TaskEmailView | None


class TaskOfferView(ApiModel):
    kind: OfferKind
    amount_pence: int
    term_months: int | None
    setup_pence: int
    annual_rise_pence: int
    expires_date: date | None
    fee_pence: int
    # These four are for a lower price only. Without a term, totals cover 12 months.
    total_pence: int | None
    average_monthly_pence: int | None
    yearly_saving_pence: int | None
    switching_saving_pence: int | None


class DecisionView(ApiModel):
    event_id: UUID
    kind: DecisionKind
    title: str
    body: str
    accept_label: str
    reject_label: str
    requires_answer: bool
    offer: TaskOfferView | None
    # For ACCOUNT_HOLDER: the letter in the user's own voice, and where to send it.
    letter: Letter | None
    recipient_address: str | None


class TaskProgressView(ApiModel):
    # "Needs you", "Not sent yet", "Saved".
    status_label: str
    completed_step_count: int
    step_count: int
    # What happens next. It names a full date, so a cached copy stays correct.
    next_step: str
    next_step_date: date | None


class OutcomeView(ApiModel):
    kind: OutcomeKind
    title: str
    summary: str
    amount_pence: int
    yearly_saving_pence: int | None
    term_months: int | None
    end_date: date | None
    final_payment_pence: int | None
    is_contested: bool
    is_fee_refunded: bool


class TaskFields(ApiModel):
    """The part of a task's view that is read straight from its row."""

    id: UUID
    reference: str
    type: TaskType
    status: TaskStatus
    order_id: UUID | None
    description: str
    account_number: str | None
    plan_name: str | None
    speed_mbps: int | None
    data_gb: int | None
    cost_pence: int | None
    cost_period: CostPeriod
    monthly_cost_pence: int | None
    contract_end_date: date | None
    dispute_reason: DisputeReason | None
    remedy: Remedy
    claimed_pence: int | None
    incident_date: date | None
    cancellation_date: date | None
    merchant_key: str | None
    alert_id: UUID | None
    attachments: list[UploadView]
    terms: TaskTerms | None
    terms_version: int
    authorised_scope: str
    outcome_pence: int | None
    fee_pence: int | None
    approved_at: datetime | None
    closed_at: datetime | None
    created_at: datetime
    updated_at: datetime


class TaskView(TaskFields):
    provider: ProviderView | None
    progress: TaskProgressView
    decision: DecisionView | None
    outcome: OutcomeView | None
    # For a closed task, when the contract that the user still holds ends.
    renewal_date: date | None
    # Newest first.
    events: list[TaskEventView]
    can_edit: bool
    can_cancel: bool
    can_contest: bool


class TaskPage(Page[TaskView]):
    pass


class AccountNumberView(ApiModel):
    account_number: str | None


class TaskSavingView(ApiModel):
    task_id: UUID
    provider: ProviderView
    kind: OutcomeKind
    # The date of a refund, or the date from which whole months are counted.
    start_date: date
    month_count: int
    # The saving in the current month. Zero for a refund, or once the term has ended.
    monthly_pence: int
    # To date, less any set-up cost or exit fee.
    saved_pence: int
    fee_pence: int
    net_pence: int


class TaskSavingPage(Page[TaskSavingView]):
    pass


class SavingsView(ApiModel):
    # `saved_pence` less `fees_pence`, and never below zero.
    total_pence: int
    saved_pence: int
    fees_pence: int
    monthly_pence: int
    # The first page of `GET /savings/items`. The totals cover every page.
    items: list[TaskSavingView]
    # The number of tasks of each type that await an approval or a decision.
    attention_counts: dict[TaskType, int]
