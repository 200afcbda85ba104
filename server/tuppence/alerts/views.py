from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.alerts.billing_dates import predict_next_date
from tuppence.alerts.charges import ChargeSummary, load_charge_summaries
from tuppence.alerts.models import SERIES_KINDS, Alert
from tuppence.alerts.prefills import build_prefill
from tuppence.alerts.schemas import AlertTaskView, AlertView, SubscriptionList
from tuppence.alerts.task_links import load_tasks_by_alert_id
from tuppence.core.clock import get_today, get_uk_date
from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.core.money import divide_half_up
from tuppence.tasks.enums import OutcomeKind
from tuppence.tasks.models import Task


def build_alert_views(session: Session, alerts: Sequence[Alert]) -> list[AlertView]:
    return _build_views(session, alerts, load_tasks_by_alert_id(session, alerts))


def build_subscription_list(session: Session, series_alerts: Sequence[Alert]) -> SubscriptionList:
    tasks = load_tasks_by_alert_id(session, series_alerts)
    active_alerts = [alert for alert in series_alerts if not _is_cancelled(tasks.get(alert.id))]
    views = _build_views(session, active_alerts, tasks)
    views.sort(key=lambda view: (view.next_expected_date or date.max, view.merchant))
    monthly_total_pence = sum(view.amount_pence for view in views)
    return SubscriptionList(
        monthly_total_pence=monthly_total_pence,
        yearly_total_pence=monthly_total_pence * MONTHS_PER_YEAR,
        subscriptions=views,
    )


def _is_cancelled(task: Task | None) -> bool:
    return bool(task and task.outcome and task.outcome.kind is OutcomeKind.CANCELLATION)


def _build_views(
    session: Session, alerts: Sequence[Alert], tasks: dict[UUID, Task]
) -> list[AlertView]:
    summaries = load_charge_summaries(session, alerts)
    return [
        _build_alert_view(alert, summaries[alert.id], tasks.get(alert.id))
        for alert in alerts
        if alert.id in summaries
    ]


def _build_alert_view(alert: Alert, summary: ChargeSummary, task: Task | None) -> AlertView:
    is_series = alert.kind in SERIES_KINDS
    charge_dates = [charge.date for charge in summary.recent_charges]
    return AlertView(
        id=alert.id,
        kind=alert.kind,
        merchant=alert.merchant,
        account_name=alert.account.name,
        amount_pence=alert.amount_pence,
        occurred_date=get_uk_date(alert.occurred_at),
        rise_percent=_calculate_rise_percent(alert),
        cancellation_date=alert.cancellation_date,
        yearly_pence=alert.amount_pence * MONTHS_PER_YEAR if is_series else None,
        next_expected_date=predict_next_date(charge_dates, get_today()) if is_series else None,
        charge_count=summary.charge_count,
        charges=summary.recent_charges,
        task=AlertTaskView.model_validate(task) if task else None,
        prefill=build_prefill(alert, summary),
    )


def _calculate_rise_percent(alert: Alert) -> int | None:
    previous_pence = alert.previous_amount_pence
    if previous_pence is None:
        return None
    return divide_half_up(100 * (alert.amount_pence - previous_pence), previous_pence)
