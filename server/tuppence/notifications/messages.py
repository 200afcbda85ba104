"""The email form of a notification."""

from tuppence.core.account_email import AccountEmail
from tuppence.notifications.models import Notification, NotificationKind
from tuppence.notifications.preferences import ALWAYS_EMAILED_KINDS
from tuppence.settings import Settings

ACTION_LABELS_BY_KIND = {
    NotificationKind.TASK_UPDATE: "See the update",
    NotificationKind.TASK_DECISION: "Review and decide",
    NotificationKind.TASK_OUTCOME: "See the result",
    NotificationKind.PRICE_DROP: "See the offer",
    NotificationKind.REMINDER: "See your options",
    NotificationKind.BANK_ALERT: "Take a look",
    NotificationKind.ACCOUNT_ACTION: "Sort it out",
}
MANDATORY_FOOTNOTE = (
    "We always email decisions, results and account problems, so you don’t miss one."
)
OPTIONAL_FOOTNOTE = "To stop emails like this, open Settings, then Notification choices."


def compose_notification_email(settings: Settings, notification: Notification) -> AccountEmail:
    is_mandatory = notification.kind in ALWAYS_EMAILED_KINDS
    return AccountEmail(
        subject=notification.title,
        body=notification.body,
        action_label=ACTION_LABELS_BY_KIND[notification.kind],
        action_url=settings.build_app_link(notification.path),
        footnote=MANDATORY_FOOTNOTE if is_mandatory else OPTIONAL_FOOTNOTE,
    )
