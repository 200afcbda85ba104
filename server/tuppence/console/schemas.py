from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from tuppence.catalog.models import CheckoutRoute
from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel, LongText, ShortText
from tuppence.fees.models import FeeStatus
from tuppence.orders.schemas import OrderView
from tuppence.providers.models import DisputeScheme, Sector
from tuppence.providers.schemas import ProviderView
from tuppence.tasks.enums import (
    DisputeReason,
    OfferKind,
    OutcomeKind,
    QueueReason,
    TaskStatus,
    TaskType,
)
from tuppence.tasks.schemas.inputs import OutcomeInput
from tuppence.tasks.schemas.outputs import OutcomeView, TaskEventView, TaskFields
from tuppence.users.schemas import AddressView


class TaskList(StrEnum):
    QUEUE = "queue"
    WAITING = "waiting"
    CLOSED = "closed"


class SortOrder(StrEnum):
    NEWEST = "newest"
    OLDEST = "oldest"


class AssigneeFilter(StrEnum):
    ME = "me"
    NOBODY = "nobody"


class OperatorView(ApiModel):
    id: UUID
    name: str


class CustomerView(ApiModel):
    name: str
    email: str | None
    phone: str | None
    address: AddressView | None


class ProviderIdentityInput(ApiModel):
    name: ShortText
    sector: Sector
    is_uk: bool


class ProviderInput(ApiModel):
    contact_email: Annotated[str, Field(max_length=254)] | None
    phone: Annotated[str, Field(max_length=30)] | None
    reply_domains: Annotated[list[Annotated[str, Field(max_length=253)]], Field(max_length=20)]
    dispute_scheme: DisputeScheme | None
    identity: ProviderIdentityInput | None = None


class ProviderFields(ProviderView):
    contact_email: str | None
    phone: str | None
    reply_domains: list[str]
    dispute_scheme: DisputeScheme | None


class OperatorProviderView(ProviderFields):
    can_edit_identity: bool
    # Tasks whose mail is held, or has bounced.
    blocked_task_count: int


class ProviderUpdateView(ApiModel):
    released_task_count: int


class TaskSummaryView(ApiModel):
    id: UUID
    reference: str
    type: TaskType
    status: TaskStatus
    provider_name: str
    dispute_reason: DisputeReason | None
    claimed_pence: int | None
    monthly_cost_pence: int | None
    queue_reason: QueueReason | None
    queued_at: datetime | None
    snooze_ends_at: datetime | None
    follow_up_date: date | None
    assignee: OperatorView | None
    updated_at: datetime
    closed_at: datetime | None


class TaskSummaryPage(Page[TaskSummaryView]):
    pass


class TaskCountsView(ApiModel):
    queue: int
    waiting: int


class OperatorEventView(TaskEventView):
    is_internal: bool
    operator: OperatorView | None
    # The sum that the parser read in a reply.
    amount_pence: int | None


class EscalationRouteView(ApiModel):
    name: str
    website_url: str


class OperatorTaskFields(TaskFields, TaskSummaryView):
    provider: ProviderFields


class OperatorTaskView(OperatorTaskFields):
    customer: CustomerView
    order: OrderView | None
    # Newest first, internal ones included.
    events: list[OperatorEventView]
    outcome: OutcomeView | None
    fee_status: FeeStatus | None
    # What the customer claimed or accepted, which is the only outcome that can be confirmed.
    authorised_outcome: OutcomeInput | None
    outcome_kinds: list[OutcomeKind]
    offer_kinds: list[OfferKind]
    escalation_route: EscalationRouteView | None


class AssignmentInput(ApiModel):
    assignee_id: UUID | None


class SnoozeInput(ApiModel):
    # None ends the snooze.
    ends_at: AwareDatetime | None


class OperatorTextInput(ApiModel):
    text: LongText


class NoteInput(OperatorTextInput):
    is_call: bool = False
    is_internal: bool = True


class CustomerRequestInput(OperatorTextInput):
    # Whether the customer accepts or rejects, rather than writes an answer.
    is_decision: bool = False


class ConfirmationInput(OutcomeInput):
    verification: LongText


class FeedImportView(ApiModel):
    created_at: datetime
    failure_reason: str | None
    imported_count: int
    new_product_count: int
    delisted_count: int
    rejected_count: int
    first_rejections: list[str]


class OperatorRetailerView(ApiModel):
    id: UUID
    name: str
    website_url: str
    checkout_route: CheckoutRoute
    has_scheduled_feed: bool
    provider: ProviderFields
    last_import: FeedImportView | None
