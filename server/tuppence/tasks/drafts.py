"""Creates, edits and deletes a task before its approval."""

import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.core.money import divide_half_up
from tuppence.orders.service import lock_order
from tuppence.providers.service import get_or_create_retailer_provider, get_visible_provider
from tuppence.tasks.attachments import replace_attachments
from tuppence.tasks.enums import (
    UNAPPROVED_STATUSES,
    CostPeriod,
    DisputeReason,
    TaskStatus,
    TaskType,
)
from tuppence.tasks.models import Task
from tuppence.tasks.order_disputes import sync_order_status
from tuppence.tasks.schemas.inputs import TaskInput
from tuppence.tasks.status import (
    announce_task_change,
    change_status,
    lock_owned_task,
    require_status,
)
from tuppence.tasks.terms import refresh_terms
from tuppence.tasks.validation import validate_task
from tuppence.users.service import lock_user

# No vowels, so it spells no word, and no characters that are easily confused.
REFERENCE_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ"
REFERENCE_LENGTH = 6
REPLY_TOKEN_BYTES = 12

RELATION_FIELDS = {"provider_id", "order_id", "upload_ids"}
DISPUTE_FIELDS = {"order_id", "dispute_reason", "remedy", "claimed_pence", "incident_date"}
PLAN_FIELDS = {"plan_name", "speed_mbps", "data_gb", "cost_pence", "contract_end_date"}


def save_task(
    session: Session, user_id: UUID, task_id: UUID, fields: TaskInput, *, is_fca_authorised: bool
) -> Task:
    """Create or replace the task. The client chooses `task_id`, so a retry is safe."""
    lock_user(session, user_id)
    if session.get(Task, task_id) is None:
        _insert_draft(session, user_id, task_id, fields.type)
    task = lock_owned_task(session, user_id, task_id)
    previous_order = task.order

    change_status(session, task, TaskStatus.DRAFT)
    _apply_fields(session, task, _reset_unused_fields(fields))
    if not fields.is_draft:
        validate_task(session, task, is_fca_authorised=is_fca_authorised)
        refresh_terms(session, task)
        change_status(session, task, TaskStatus.AWAITING_APPROVAL)

    for order in {previous_order, task.order}:
        sync_order_status(session, order)
    session.flush()
    return task


def delete_task(session: Session, task: Task) -> None:
    require_status(task, *UNAPPROVED_STATUSES)
    order = task.order
    announce_task_change(session, task)
    replace_attachments(session, task, [])
    session.delete(task)
    sync_order_status(session, order)


def _insert_draft(session: Session, user_id: UUID, task_id: UUID, task_type: TaskType) -> None:
    task = Task(
        id=task_id,
        user_id=user_id,
        reference=_generate_reference(session),
        reply_token=secrets.token_hex(REPLY_TOKEN_BYTES),
        type=task_type,
    )
    session.add(task)


def _generate_reference(session: Session) -> str:
    while True:
        characters = (secrets.choice(REFERENCE_ALPHABET) for _ in range(REFERENCE_LENGTH))
        reference = f"TP-{''.join(characters)}"
        if session.scalar(select(Task.id).filter_by(reference=reference)) is None:
            return reference


def _reset_unused_fields(fields: TaskInput) -> TaskInput:
    """Drop what a form kept from another type or reason, so that no letter states it."""
    unused_names = PLAN_FIELDS if fields.type is TaskType.DISPUTE else DISPUTE_FIELDS
    fields = TaskInput.model_validate(fields.model_dump(exclude=unused_names))
    if fields.dispute_reason is not DisputeReason.CHARGED_AFTER_CANCELLATION:
        fields.cancellation_date = None
    return fields


def _apply_fields(session: Session, task: Task, fields: TaskInput) -> None:
    for name in TaskInput.model_fields.keys() - RELATION_FIELDS - {"is_draft"}:
        setattr(task, name, getattr(fields, name))
    month_count = MONTHS_PER_YEAR if fields.cost_period is CostPeriod.YEARLY else 1
    task.monthly_cost_pence = fields.cost_pence and divide_half_up(fields.cost_pence, month_count)

    task.order = lock_order(session, task.user_id, fields.order_id) if fields.order_id else None
    if task.order is not None:
        task.provider = get_or_create_retailer_provider(session, task.order.retailer)
    elif fields.provider_id is not None:
        task.provider = get_visible_provider(session, task.user_id, fields.provider_id)
    else:
        task.provider = None
    replace_attachments(session, task, fields.upload_ids)
