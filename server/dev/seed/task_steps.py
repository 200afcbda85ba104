"""The steps from which demo tasks are built. None of them sends mail, charges or notifies."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dev.seed.providers import get_demo_provider
from tuppence.core.clock import get_now, get_uk_date
from tuppence.core.outbox import OutboxJob
from tuppence.fees.charges import get_fee_charge
from tuppence.fees.models import FeeSourceType, FeeStatus
from tuppence.notifications.models import Notification
from tuppence.tasks.approval import approve_task
from tuppence.tasks.decisions.offers import build_offer
from tuppence.tasks.decisions.requests import present_offer
from tuppence.tasks.decisions.responses import respond_to_request
from tuppence.tasks.drafts import save_task
from tuppence.tasks.enums import EmailStatus, QueueReason, TaskType
from tuppence.tasks.follow_ups import calculate_follow_up_date, send_follow_up
from tuppence.tasks.letters.composition import build_subject
from tuppence.tasks.letters.delivery import record_letter_sent
from tuppence.tasks.models import Task, TaskEmail
from tuppence.tasks.outcomes.closing import complete_task
from tuppence.tasks.outcomes.rules import get_authorised_outcome
from tuppence.tasks.replies.recording import record_reply
from tuppence.tasks.schemas.inputs import DecisionInput, TaskInput, TaskOfferInput
from tuppence.users.models import User

DEMO_FIELDS = {
    "brightline": {
        "account_number": "BL-2048-7731",
        "plan_name": "Fibre 150",
        "speed_mbps": 150,
        "cost_pence": 4200,
    },
    "kestrel-mobile": {
        "account_number": "KM-550912",
        "plan_name": "SIM only 30 GB",
        "data_gb": 30,
        "cost_pence": 2800,
    },
    "vista-tv": {"account_number": "VT-88104", "plan_name": "Entertainment", "cost_pence": 3000},
    "reelhouse": {"account_number": "RH-301776", "cost_pence": 1200},
    "pulse-fitness": {"account_number": "PF-41920", "cost_pence": 3499},
    "westmere-energy": {"account_number": "WE-7710-2284", "cost_pence": 13400},
}


def submit_task(
    session: Session, user: User, task_type: TaskType, slug: str | None = None, **fields: object
) -> Task:
    """`slug` names a demo provider. Leave it out for a dispute with an `order_id`."""
    if slug is not None:
        provider_id = get_demo_provider(session, slug).id
        fields = {"provider_id": provider_id, **DEMO_FIELDS[slug], **fields}
    task_input = TaskInput(type=task_type, **fields)
    return save_task(session, user.id, uuid4(), task_input, is_fca_authorised=True)


def start_task(
    session: Session, user: User, task_type: TaskType, slug: str | None = None, **fields: object
) -> Task:
    task = submit_task(session, user, task_type, slug, **fields)
    approve_task(session, task, task.terms_version, fee_payer=None, is_fca_authorised=True)
    skip_side_effects(session, task)
    return task


def add_follow_up(session: Session, task: Task) -> None:
    send_follow_up(session, task)
    skip_side_effects(session, task)


def build_reply_email(task: Task, text: str, *, is_verified: bool = True) -> TaskEmail:
    return TaskEmail(
        status=EmailStatus.RECEIVED,
        message_id=f"<{uuid4()}@provider.example>",
        address=task.provider.contact_email,
        subject=build_subject(task, is_reply=True),
        body=text,
        is_verified=is_verified,
    )


def add_queued_reply(session: Session, task: Task, text: str, reason: QueueReason) -> None:
    is_verified = reason not in (QueueReason.UNVERIFIED_SENDER, QueueReason.BOUNCED)
    record_reply(session, task, build_reply_email(task, text, is_verified=is_verified), reason)


def add_offer(session: Session, task: Task, text: str, **fields: object) -> None:
    event = present_offer(session, task, build_offer(task, TaskOfferInput(**fields)))
    event.email = build_reply_email(task, text)
    skip_side_effects(session, task)


def accept_offer(session: Session, task: Task) -> None:
    respond_to_request(session, task, task.pending_event.id, DecisionInput(is_accepted=True), None)
    skip_side_effects(session, task)


def add_confirmation(session: Session, task: Task, text: str, **fields: object) -> None:
    record_reply(session, task, build_reply_email(task, text))
    complete_task(session, task, get_authorised_outcome(task).model_copy(update=fields))
    skip_side_effects(session, task)


def skip_side_effects(session: Session, task: Task) -> None:
    """Mark the task's letters as sent and its fee as paid, and drop its notifications."""
    for letter in task.letters:
        if letter.status is EmailStatus.QUEUED:
            _delete_jobs(session, letter.event_id)
            letter.address = task.provider.contact_email
            letter.message_id = f"<{letter.event_id}@tuppence.example>"
            record_letter_sent(session, task, letter)
    if charge := get_fee_charge(session, FeeSourceType.TASK, task.id):
        _delete_jobs(session, charge.id)
        charge.status = FeeStatus.PAID
        charge.paid_at = get_now()
    statement = select(Notification).filter_by(user_id=task.user_id, path=f"tasks/{task.id}")
    for notification in session.scalars(statement).all():
        _delete_jobs(session, notification.id)
        session.delete(notification)


def backdate_task(session: Session, task: Task, first_age: timedelta, last_age: timedelta) -> None:
    """Spread the task's events evenly, from `first_age` ago to `last_age` ago."""
    task.created_at = task.approved_at = get_now() - first_age
    task.updated_at = get_now() - last_age
    interval = (first_age - last_age) / max(len(task.events) - 2, 1)
    for index, event in enumerate(task.events):
        # The opening letter shares the approval's time.
        event.at = task.approved_at + interval * max(index - 1, 0)

    last_date = get_uk_date(task.updated_at)
    if task.follow_up_date is not None:
        task.follow_up_date = calculate_follow_up_date(last_date)
    if task.queued_at is not None:
        task.queued_at = task.updated_at
    if task.outcome is not None:
        task.closed_at = task.updated_at
        task.outcome.confirmed_date = last_date
    if charge := get_fee_charge(session, FeeSourceType.TASK, task.id):
        charge.created_at = charge.paid_at = task.updated_at


def _delete_jobs(session: Session, record_id: UUID) -> None:
    session.execute(delete(OutboxJob).filter_by(record_id=record_id))
