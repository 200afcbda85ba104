"""Adds events to a task's timeline, and notifies its user."""

from uuid import uuid4

from sqlalchemy.orm import Session

from tuppence.core.clock import get_now
from tuppence.core.live_updates import announce_operator_change
from tuppence.core.tags import Tag
from tuppence.notifications.models import NotificationKind
from tuppence.notifications.service import notify_user
from tuppence.tasks.enums import EventKind
from tuppence.tasks.models import Task, TaskEvent
from tuppence.tasks.status import announce_task_change
from tuppence.users.models import User


def add_event(
    session: Session,
    task: Task,
    kind: EventKind,
    title: str,
    body: str = "",
    *,
    operator: User | None = None,
    is_internal: bool = False,
) -> TaskEvent:
    event = TaskEvent(
        id=uuid4(),
        at=get_now(),
        kind=kind,
        title=title,
        body=body,
        operator=operator,
        is_internal=is_internal,
        email=None,
        offer=None,
    )
    task.events.append(event)
    if is_internal:
        announce_operator_change(session, Tag.OPERATOR_TASKS)
    else:
        announce_task_change(session, task)
    return event


def add_internal_note(
    session: Session, task: Task, operator: User | None, title: str, body: str = ""
) -> None:
    add_event(session, task, EventKind.NOTE, title, body, operator=operator, is_internal=True)


def notify_owner(
    session: Session, task: Task, kind: NotificationKind, title: str, body: str
) -> None:
    notify_user(session, task.user_id, kind, title=title, body=body, path=f"tasks/{task.id}")
