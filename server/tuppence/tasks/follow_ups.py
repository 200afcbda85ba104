"""What happens as time passes: follow-ups, reminders, expired offers and ombudsman dates."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from tuppence.core.clock import get_today, get_uk_date
from tuppence.core.dates import format_long_date
from tuppence.core.outbox import enqueue_job
from tuppence.core.working_days import add_working_days
from tuppence.runtime import Runtime
from tuppence.tasks.decisions.requests import (
    expire_offer,
    has_offer_expired,
    request_escalation,
    send_decision_reminder,
)
from tuppence.tasks.enums import (
    Decision,
    EmailStatus,
    EventKind,
    LetterKind,
    QueueReason,
    TaskStatus,
)
from tuppence.tasks.letters.composition import compose_letter
from tuppence.tasks.letters.dispatch import (
    UNSENT_STATUSES,
    discard_unsent_letters,
    has_letter_in_status,
    queue_letter,
)
from tuppence.tasks.models import Task, TaskEvent, TaskOffer
from tuppence.tasks.operator_queue import queue_task
from tuppence.tasks.status import lock_task_if_exists
from tuppence.tasks.timeline import add_event

FOLLOW_UP_WORKING_DAYS = 5
MAX_FOLLOW_UP_COUNT = 2
ADVANCE_TASK_JOB = "advance_task"


def calculate_follow_up_date(sent_date: date) -> date:
    return add_working_days(sent_date, FOLLOW_UP_WORKING_DAYS)


def schedule_follow_up(task: Task) -> None:
    task.follow_up_date = calculate_follow_up_date(get_today())


def reset_follow_ups(task: Task) -> None:
    task.follow_up_count = 0
    task.follow_up_date = None
    discard_unsent_letters(task, LetterKind.FOLLOW_UP)


def is_waiting_for_provider(task: Task) -> bool:
    return (
        task.status is TaskStatus.IN_PROGRESS
        and task.queued_at is None
        and not has_letter_in_status(task, *UNSENT_STATUSES)
    )


def enqueue_due_tasks(runtime: Runtime) -> None:
    today = get_today()
    is_follow_up_due = (Task.follow_up_date <= today) & Task.queued_at.is_(None)
    waiting_tasks = select(Task.id).where(
        Task.status == TaskStatus.IN_PROGRESS, is_follow_up_due | (Task.escalation_date <= today)
    )
    undecided_tasks = (
        select(Task.id)
        .join(Task.events)
        .outerjoin(TaskEvent.offer)
        .where(Task.status == TaskStatus.NEEDS_DECISION, TaskEvent.decision == Decision.PENDING)
        .where((TaskOffer.expires_date < today) | (Task.decision_reminder_date <= today))
    )
    with runtime.open_transaction() as session:
        for task_id in session.scalars(union(waiting_tasks, undecided_tasks)).all():
            enqueue_job(session, ADVANCE_TASK_JOB, task_id)


def advance_task(runtime: Runtime, task_id: UUID) -> None:
    """Take the step that is due, if one still is."""
    with runtime.open_transaction() as session:
        task = lock_task_if_exists(session, task_id)
        if task is None:
            return
        if has_offer_expired(task):
            expire_offer(session, task)
        elif _is_due(task.decision_reminder_date):
            send_decision_reminder(session, task)
        elif task.status is not TaskStatus.IN_PROGRESS:
            return
        elif _is_due(task.escalation_date):
            request_escalation(session, task)
        elif _is_due(task.follow_up_date) and is_waiting_for_provider(task) and _is_working_day():
            send_follow_up(session, task)


def send_follow_up(session: Session, task: Task) -> None:
    """Send a follow-up or, after the last one, queue the task for an operator."""
    task.follow_up_date = None
    if task.follow_up_count >= MAX_FOLLOW_UP_COUNT:
        body = "One of our team will try another way to reach them."
        add_event(session, task, EventKind.NOTE, "Still no reply", body)
        queue_task(session, task, QueueReason.NO_REPLY)
        return

    task.follow_up_count += 1
    previous_at = max(
        event.at for event in task.events if event.email and event.email.status is EmailStatus.SENT
    )
    letter = compose_letter(
        session,
        task,
        LetterKind.FOLLOW_UP,
        previous_date=format_long_date(get_uk_date(previous_at)),
        is_final=task.follow_up_count == MAX_FOLLOW_UP_COUNT,
    )
    queue_letter(session, task, LetterKind.FOLLOW_UP, letter)


def _is_due(due_date: date | None) -> bool:
    return due_date is not None and due_date <= get_today()


def _is_working_day() -> bool:
    today = get_today()
    return add_working_days(today - timedelta(days=1), 1) == today
