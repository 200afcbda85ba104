from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.notifications.models import Notification, NotificationKind


def notify_user(
    session: Session, user_id: UUID, kind: NotificationKind, *, title: str, body: str, path: str
) -> None:
    session.add(Notification(user_id=user_id, kind=kind, title=title, body=body, path=path))
    announce_change(session, user_id, Tag.NOTIFICATIONS)
