"""The user's approval, which starts a task."""

from sqlalchemy.orm import Session

from tuppence.core.clock import get_now
from tuppence.core.errors import ConflictError
from tuppence.fees.payer import FeePayer
from tuppence.fees.payment_methods import require_payment_method
from tuppence.tasks.enums import EventKind, TaskStatus
from tuppence.tasks.letters.dispatch import queue_opening_letter
from tuppence.tasks.models import Task
from tuppence.tasks.status import announce_task_change, change_status, require_status
from tuppence.tasks.terms import refresh_terms
from tuppence.tasks.timeline import add_event
from tuppence.tasks.validation import validate_task


def approve_task(
    session: Session,
    task: Task,
    terms_version: int,
    *,
    fee_payer: FeePayer | None,
    is_fca_authorised: bool,
) -> ConflictError | None:
    """Repeating an approval changes nothing. A conflict is returned, so new terms are stored."""
    if task.approved_at is not None and terms_version == task.terms_version:
        return None
    require_status(task, TaskStatus.AWAITING_APPROVAL)
    validate_task(session, task, is_fca_authorised=is_fca_authorised)
    require_payment_method(session, task.user_id, fee_payer)

    terms = refresh_terms(session, task)
    if terms_version != task.terms_version:
        announce_task_change(session, task)
        detail = f"terms_version must be {task.terms_version}, got {terms_version}"
        return ConflictError("task_terms_changed", detail)

    change_status(session, task, TaskStatus.IN_PROGRESS)
    task.approved_at = get_now()
    task.authorised_scope = terms.scope
    add_event(session, task, EventKind.USER_ACTION, "You approved this task", f"{terms.scope}.")
    queue_opening_letter(session, task, terms.letter)
    return None
