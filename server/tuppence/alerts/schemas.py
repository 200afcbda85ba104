import datetime
from uuid import UUID

from tuppence.alerts.models import AlertKind
from tuppence.banking.transactions import Flag
from tuppence.core.pagination import Page
from tuppence.core.schemas import ApiModel
from tuppence.providers.schemas import ProviderView
from tuppence.tasks.enums import DisputeReason, TaskStatus, TaskType


class ChargeView(ApiModel):
    id: UUID
    date: datetime.date
    amount_pence: int
    flag: Flag


class AlertTaskView(ApiModel):
    id: UUID
    type: TaskType
    status: TaskStatus


class AlertPrefill(ApiModel):
    """The starting values of the task form."""

    type: TaskType
    alert_id: UUID
    merchant_key: str
    provider: ProviderView | None
    provider_name: str
    description: str = ""
    cost_pence: int | None = None
    dispute_reason: DisputeReason | None = None
    claimed_pence: int | None = None
    incident_date: datetime.date | None = None
    cancellation_date: datetime.date | None = None


class AlertView(ApiModel):
    id: UUID
    kind: AlertKind
    merchant: str
    account_name: str
    amount_pence: int
    occurred_date: datetime.date
    rise_percent: int | None
    cancellation_date: datetime.date | None
    # These two describe a series. The date is None if its charges are too old to predict from.
    yearly_pence: int | None
    next_expected_date: datetime.date | None
    charge_count: int
    # The latest few, oldest first.
    charges: list[ChargeView]
    task: AlertTaskView | None
    prefill: AlertPrefill


class AlertPage(Page[AlertView]):
    pass


class AlertSummary(ApiModel):
    # Neither dismissed nor taken up by a task.
    open_count: int
    dismissed_count: int
    has_accounts: bool


class DismissalInput(ApiModel):
    # Also hide this merchant's other duplicates, past and future.
    ignores_merchant: bool = False


class SubscriptionList(ApiModel):
    monthly_total_pence: int
    yearly_total_pence: int
    # The next due first.
    subscriptions: list[AlertView]
