from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from tuppence.core.live_updates import announce_change
from tuppence.core.outbox import enqueue_job
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.notifications.models import Notification, NotificationChannel, NotificationKind
from tuppence.notifications.preferences import ALWAYS_EMAILED_KINDS, get_preferences
from tuppence.users.service import lock_user

SEND_NOTIFICATION_EMAIL_JOB = "send_notification_email"
# After a long absence, older notifications appear in the list only.
MAX_DISPLAY_COUNT = 5


def notify_user(
    session: Session, user_id: UUID, kind: NotificationKind, *, title: str, body: str, path: str
) -> None:
    """Add a notification to the user's list, and send it on each channel that is enabled."""
    preferences = get_preferences(session, user_id)
    notification = Notification(
        id=uuid4(),
        user_id=user_id,
        kind=kind,
        # The title becomes a mail header, so it must be one line.
        title=" ".join(title.split()),
        body=body,
        path=path,
        is_claimable=preferences[NotificationChannel.PHONE][kind],
    )
    session.add(notification)
    announce_change(session, user_id, Tag.NOTIFICATIONS)
    if kind in ALWAYS_EMAILED_KINDS or preferences[NotificationChannel.EMAIL].get(kind):
        enqueue_job(session, SEND_NOTIFICATION_EMAIL_JOB, notification.id)


def list_notifications(
    session: Session, user_id: UUID, page: PageRequest
) -> RecordPage[Notification]:
    statement = select(Notification).filter_by(user_id=user_id)
    return fetch_page(
        session, statement, page, time_column=Notification.created_at, id_column=Notification.id
    )


def count_unread_notifications(session: Session, user_id: UUID) -> int:
    statement = select(func.count(Notification.id)).filter_by(user_id=user_id, is_read=False)
    return session.scalars(statement).one()


def claim_notifications(session: Session, user_id: UUID) -> list[Notification]:
    """Return the notifications to display, oldest first. No later call returns them again."""
    lock_user(session, user_id)
    notifications = session.scalars(
        update(Notification)
        .filter_by(user_id=user_id, is_claimable=True)
        .values(is_claimable=False)
        .returning(Notification)
    )
    return sorted(notifications, key=lambda row: row.created_at)[-MAX_DISPLAY_COUNT:]


def mark_notifications_read(session: Session, user_id: UUID, newest_id: UUID) -> None:
    """Notifications newer than `newest_id` stay unread, as the user has not seen them."""
    lock_user(session, user_id)
    newest = get_owned_record(session, Notification, newest_id, user_id)
    session.execute(
        update(Notification)
        .filter_by(user_id=user_id, is_read=False)
        .where(Notification.created_at <= newest.created_at)
        .values(is_read=True, is_claimable=False)
    )
    announce_change(session, user_id, Tag.NOTIFICATIONS)
