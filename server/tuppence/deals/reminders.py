"""Reminders that a contract is about to end."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tuppence.core.clock import get_now, get_today
from tuppence.core.dates import format_long_date
from tuppence.core.errors import ConflictError, InvalidInputError
from tuppence.core.live_updates import announce_change
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.deals.models import REMINDER_NOTICE, ContractReminder
from tuppence.deals.schemas import ContractReminderInput
from tuppence.notifications.models import NotificationKind
from tuppence.notifications.service import notify_user
from tuppence.providers.service import get_visible_provider
from tuppence.users.service import lock_user

MAX_REMINDER_COUNT = 50


def list_reminders(session: Session, user_id: UUID) -> list[ContractReminder]:
    statement = select(ContractReminder).filter_by(user_id=user_id)
    return list(
        session.scalars(statement.order_by(ContractReminder.contract_end_date, ContractReminder.id))
    )


def get_or_create_reminder(
    session: Session, user_id: UUID, fields: ContractReminderInput
) -> ContractReminder:
    lock_user(session, user_id)
    provider = get_visible_provider(session, user_id, fields.provider_id)
    end_date = fields.contract_end_date
    reminders = list_reminders(session, user_id)
    for reminder in reminders:
        if reminder.provider_id == provider.id and reminder.contract_end_date == end_date:
            return reminder

    if end_date <= get_today() + REMINDER_NOTICE:
        detail = f"contract_end_date must be over {REMINDER_NOTICE.days} days away, got {end_date}"
        raise InvalidInputError("reminder_too_late", detail)
    if len(reminders) >= MAX_REMINDER_COUNT:
        raise ConflictError("reminder_limit", f"a user can have {MAX_REMINDER_COUNT} reminders")
    reminder = ContractReminder(user_id=user_id, provider=provider, contract_end_date=end_date)
    session.add(reminder)
    session.flush()
    announce_change(session, user_id, Tag.REMINDERS)
    return reminder


def delete_reminder(session: Session, user_id: UUID, reminder_id: UUID) -> None:
    session.delete(get_owned_record(session, ContractReminder, reminder_id, user_id, lock=True))
    announce_change(session, user_id, Tag.REMINDERS)


def delete_ended_reminders(session: Session) -> None:
    has_ended = ContractReminder.contract_end_date < get_today()
    session.execute(delete(ContractReminder).where(has_ended))


def send_due_reminders(session: Session) -> None:
    statement = (
        select(ContractReminder)
        .filter_by(sent_at=None)
        .where(ContractReminder.contract_end_date <= get_today() + REMINDER_NOTICE)
        .with_for_update(of=ContractReminder, skip_locked=True)
    )
    for reminder in session.scalars(statement).all():
        reminder.sent_at = get_now()
        notify_user(
            session,
            reminder.user_id,
            NotificationKind.REMINDER,
            title=f"Your {reminder.provider.name} contract ends soon",
            body=f"It ends on {format_long_date(reminder.contract_end_date)}."
            " Now’s the time to ask for a better price, or switch.",
            path="reminders",
        )
        announce_change(session, reminder.user_id, Tag.REMINDERS)
