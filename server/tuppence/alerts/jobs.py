from uuid import UUID

from tuppence.alerts.models import Alert, AlertKind
from tuppence.alerts.refresh import refresh_alerts
from tuppence.alerts.service import count_visible_alerts, find_most_urgent_alert
from tuppence.banking.connections.sync import REFRESH_ALERTS_JOB
from tuppence.core.money import format_pence
from tuppence.notifications.models import NotificationKind
from tuppence.notifications.service import notify_user
from tuppence.runtime import JobHandlers, Runtime

ALERTS_PATH = "savings?tab=alerts"
TEXTS_BY_KIND = {
    AlertKind.CHARGED_AFTER_CANCELLATION: (
        "Charged after cancelling",
        "{merchant} took {amount} after you cancelled.",
    ),
    AlertKind.DUPLICATE: ("Charged twice?", "{merchant} took {amount} more than once."),
    AlertKind.RISING: ("A bill went up", "{merchant} is now {amount} a month."),
    AlertKind.RECURRING: ("A regular payment", "You pay {merchant} {amount} a month."),
}


def refresh_user_alerts(runtime: Runtime, user_id: UUID) -> None:
    """One run covers every account, so a sync of several accounts notifies once."""
    with runtime.open_transaction() as session:
        alert_ids = refresh_alerts(session, user_id)
        if alert := find_most_urgent_alert(session, alert_ids):
            title, body = _describe_alerts(alert, count_visible_alerts(session, alert_ids))
            kind = NotificationKind.BANK_ALERT
            notify_user(session, user_id, kind, title=title, body=body, path=ALERTS_PATH)


def _describe_alerts(first_alert: Alert, alert_count: int) -> tuple[str, str]:
    title, template = TEXTS_BY_KIND[first_alert.kind]
    amount = format_pence(first_alert.amount_pence)
    body = template.format(merchant=first_alert.merchant, amount=amount)
    if alert_count > 1:
        return f"{alert_count} new alerts", f"{body} We spotted {alert_count - 1} more too."
    return title, body


HANDLERS: JobHandlers = {REFRESH_ALERTS_JOB: refresh_user_alerts}
