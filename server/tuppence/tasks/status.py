"""The transition table, and the lock that every change to a task takes first."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.clock import get_now
from tuppence.core.errors import ConflictError, NotFoundError
from tuppence.core.live_updates import announce_change, announce_operator_change
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.tasks.enums import TaskStatus
from tuppence.tasks.models import Task
from tuppence.users.service import lock_user

TRANSITIONS: dict[TaskStatus, set[TaskStatus]] = {
    TaskStatus.DRAFT: {TaskStatus.DRAFT, TaskStatus.AWAITING_APPROVAL, TaskStatus.CANCELLED},
    TaskStatus.AWAITING_APPROVAL: {
        TaskStatus.DRAFT,
        TaskStatus.IN_PROGRESS,
        TaskStatus.CANCELLED,
    },
    TaskStatus.IN_PROGRESS: {
        TaskStatus.NEEDS_DECISION,
        TaskStatus.SUCCEEDED,
        TaskStatus.FAILED,
        TaskStatus.CANCELLED,
    },
    TaskStatus.NEEDS_DECISION: {TaskStatus.IN_PROGRESS, TaskStatus.CANCELLED},
    TaskStatus.SUCCEEDED: set(),
    TaskStatus.FAILED: set(),
    TaskStatus.CANCELLED: set(),
}


def lock_owned_task(session: Session, user_id: UUID, task_id: UUID) -> Task:
    lock_user(session, user_id)
    return get_owned_record(session, Task, task_id, user_id, lock=True)


def lock_task(session: Session, task_id: UUID) -> Task:
    """Lock a task on behalf of an operator or a job."""
    task = lock_task_if_exists(session, task_id)
    if task is None:
        raise NotFoundError(Task.__name__, task_id)
    return task


def lock_task_if_exists(session: Session, task_id: UUID) -> Task | None:
    """Return None if the task's account was deleted, before or while waiting for the lock."""
    if user_id := session.scalar(select(Task.user_id).filter_by(id=task_id)):
        with suppress(NotFoundError):
            return lock_owned_task(session, user_id, task_id)
    return None


def can_change_status(task: Task, status: TaskStatus) -> bool:
    return status in TRANSITIONS[task.status]


def change_status(session: Session, task: Task, status: TaskStatus) -> None:
    if not can_change_status(task, status):
        detail = f"task {task.id} cannot change from {task.status} to {status}"
        raise ConflictError("task_status_changed", detail)
    task.status = status
    announce_task_change(session, task)


def require_status(task: Task, *statuses: TaskStatus) -> None:
    if task.status not in statuses:
        detail = f"status of task {task.id} must be {' or '.join(statuses)}, got {task.status}"
        raise ConflictError("task_status_changed", detail)


def announce_task_change(session: Session, task: Task) -> None:
    """Record a change that the user can see."""
    task.updated_at = get_now()
    announce_change(session, task.user_id, Tag.TASKS)
    announce_operator_change(session, Tag.OPERATOR_TASKS)
    if task.alert_id or task.merchant_key:
        announce_change(session, task.user_id, Tag.ALERTS)
