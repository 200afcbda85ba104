"""Queries over a user's tasks."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.tasks.enums import GOODS_REASONS, TaskStatus, TaskType
from tuppence.tasks.models import Task

ATTENTION_STATUSES = (TaskStatus.AWAITING_APPROVAL, TaskStatus.NEEDS_DECISION)


def list_tasks(
    session: Session,
    user_id: UUID,
    page: PageRequest,
    *,
    task_type: TaskType | None = None,
    status: TaskStatus | None = None,
    order_id: UUID | None = None,
) -> RecordPage[Task]:
    filters = {"user_id": user_id, "type": task_type, "status": status, "order_id": order_id}
    statement = (
        select(Task)
        .filter_by(**{name: value for name, value in filters.items() if value is not None})
        .options(selectinload(Task.events), selectinload(Task.attachments))
    )
    return fetch_page(session, statement, page, time_column=Task.updated_at, id_column=Task.id)


def find_account_number(session: Session, user_id: UUID, provider_id: UUID) -> str | None:
    """Return the one that the user last submitted. A claim about goods has an order number."""
    statement = (
        select(Task.account_number)
        .filter_by(user_id=user_id, provider_id=provider_id, order_id=None)
        .where(Task.status != TaskStatus.DRAFT, Task.account_number.is_not(None))
        .where(Task.dispute_reason.is_(None) | Task.dispute_reason.not_in(GOODS_REASONS))
    )
    return session.scalar(statement.order_by(Task.created_at.desc()).limit(1))


def count_tasks_needing_attention(session: Session, user_id: UUID) -> dict[TaskType, int]:
    statement = (
        select(Task.type, func.count())
        .where(Task.user_id == user_id, Task.status.in_(ATTENTION_STATUSES))
        .group_by(Task.type)
    )
    return dict.fromkeys(TaskType, 0) | dict(session.execute(statement).all())
