"""Chooses the task that answers an alert, and fills it in."""

from tuppence.alerts.charges import ChargeSummary
from tuppence.alerts.models import Alert, AlertKind
from tuppence.alerts.schemas import AlertPrefill, ChargeView
from tuppence.core.dates import format_long_date
from tuppence.core.money import format_pence
from tuppence.providers.models import Sector
from tuppence.providers.schemas import ProviderView
from tuppence.tasks.enums import DisputeReason, TaskType

MAX_PROVIDER_NAME_LENGTH = 100
# People want these cheaper, not cancelled.
ESSENTIAL_SECTORS = (
    Sector.BROADBAND,
    Sector.MOBILE,
    Sector.TV,
    Sector.ENERGY,
    Sector.WATER,
    Sector.INSURANCE,
)


def build_prefill(alert: Alert, summary: ChargeSummary) -> AlertPrefill:
    prefill = AlertPrefill(
        type=_choose_task_type(alert),
        alert_id=alert.id,
        merchant_key=alert.merchant_key,
        provider=ProviderView.model_validate(alert.provider) if alert.provider else None,
        provider_name=alert.merchant[:MAX_PROVIDER_NAME_LENGTH],
    )
    if alert.kind is AlertKind.DUPLICATE:
        prefill.dispute_reason = DisputeReason.DUPLICATE_CHARGE
        prefill.claimed_pence = alert.amount_pence
        prefill.incident_date = summary.recent_charges[-1].date
        prefill.description = _describe_duplicate(summary.recent_charges[-2:])
    elif alert.kind is AlertKind.CHARGED_AFTER_CANCELLATION:
        prefill.dispute_reason = DisputeReason.CHARGED_AFTER_CANCELLATION
        prefill.claimed_pence = alert.amount_pence
        prefill.incident_date = summary.first_date
        prefill.cancellation_date = alert.cancellation_date
    else:
        prefill.cost_pence = alert.amount_pence
    return prefill


def _choose_task_type(alert: Alert) -> TaskType:
    if alert.kind is AlertKind.RISING:
        return TaskType.BILL
    if alert.kind is AlertKind.RECURRING:
        is_essential = alert.provider is not None and alert.provider.sector in ESSENTIAL_SECTORS
        return TaskType.BILL if is_essential else TaskType.CANCELLATION
    return TaskType.DISPUTE


def _describe_duplicate(charges: list[ChargeView]) -> str:
    first_date, second_date = format_long_date(charges[0].date), format_long_date(charges[-1].date)
    amount = format_pence(charges[-1].amount_pence)
    if first_date == second_date:
        return f"I was charged {amount} twice on {first_date}."
    return f"I was charged {amount} on {first_date} and again on {second_date}."
