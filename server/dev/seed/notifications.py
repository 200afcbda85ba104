from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.notifications.models import Notification, NotificationKind
from tuppence.tasks.enums import Decision, EventKind
from tuppence.tasks.models import Task, TaskEvent
from tuppence.users.models import User

KINDS_BY_EVENT_KIND = {
    EventKind.OFFER: NotificationKind.TASK_DECISION,
    EventKind.OUTCOME: NotificationKind.TASK_OUTCOME,
}


def seed_notifications(session: Session, user: User) -> None:
    """List the seeded tasks' offers and outcomes, without displaying or emailing them."""
    statement = (
        select(TaskEvent)
        .join(Task)
        .where(Task.user_id == user.id, TaskEvent.kind.in_(KINDS_BY_EVENT_KIND))
    )
    session.add_all(
        Notification(
            user_id=user.id,
            kind=KINDS_BY_EVENT_KIND[event.kind],
            title=event.title,
            body=event.body,
            path=f"tasks/{event.task_id}",
            is_read=event.decision is not Decision.PENDING,
            created_at=event.at,
        )
        for event in session.scalars(statement).all()
    )
