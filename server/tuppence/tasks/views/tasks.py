"""A task as its user sees it. No field depends on today's date, so a cached copy stays correct."""

from datetime import date
from typing import TypeVar

from dateutil.relativedelta import relativedelta

from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.tasks.enums import CLOSED_STATUSES, EmailStatus, OutcomeKind, TaskStatus
from tuppence.tasks.models import Task, TaskEvent, TaskOutcome
from tuppence.tasks.outcomes.wording import describe_outcome
from tuppence.tasks.savings import RECURRING_KINDS, calculate_recurring_saving
from tuppence.tasks.schemas.outputs import OutcomeView, TaskEventView, TaskFields, TaskView
from tuppence.tasks.status import can_change_status
from tuppence.tasks.views.decisions import build_decision_view
from tuppence.tasks.views.progress import build_progress_view

EventViewT = TypeVar("EventViewT", bound=TaskEventView)

# These replace the title and body of a letter's event until the letter has gone.
UNSENT_TEXTS = {
    EmailStatus.HELD: ("Not sent yet", "It goes as soon as our team has the right address."),
    EmailStatus.QUEUED: ("Sending our email", ""),
    EmailStatus.SENDING: ("Sending our email", ""),
    EmailStatus.DISCARDED: ("Not sent", "This email was no longer needed."),
}


def build_task_view(task: Task) -> TaskView:
    fields = {name: getattr(task, name) for name in TaskFields.model_fields}
    if task.status is TaskStatus.DRAFT:
        fields["terms"] = None  # They describe the task as it was last submitted.
    return TaskView(
        **fields,
        provider=task.provider,
        progress=build_progress_view(task),
        decision=build_decision_view(task),
        outcome=build_outcome_view(task, task.outcome) if task.outcome else None,
        renewal_date=_calculate_renewal_date(task),
        events=[
            build_event_view(event, TaskEventView)
            for event in list_timeline(task)
            if not event.is_internal
        ],
        can_edit=can_change_status(task, TaskStatus.DRAFT),
        can_cancel=can_change_status(task, TaskStatus.CANCELLED),
        can_contest=task.outcome is not None and not task.outcome.is_contested,
    )


def list_timeline(task: Task) -> list[TaskEvent]:
    """Return every event, internal ones too, newest first."""
    return sorted(task.events, key=lambda event: event.at)[::-1]


def build_event_view(event: TaskEvent, view_class: type[EventViewT]) -> EventViewT:
    view = view_class.model_validate(event)
    if event.email is not None and event.email.status in UNSENT_TEXTS:
        view.title, view.body = UNSENT_TEXTS[event.email.status]
    return view


def _calculate_renewal_date(task: Task) -> date | None:
    outcome = task.outcome
    if task.status not in CLOSED_STATUSES or (outcome and outcome.kind is OutcomeKind.CANCELLATION):
        return None
    if outcome and outcome.term_months:
        return outcome.confirmed_date + relativedelta(months=outcome.term_months)
    return task.contract_end_date


def build_outcome_view(task: Task, outcome: TaskOutcome) -> OutcomeView:
    title, summary = describe_outcome(task, outcome)
    yearly_saving_pence = None
    if outcome.kind in RECURRING_KINDS:
        yearly_saving_pence = calculate_recurring_saving(task, outcome, MONTHS_PER_YEAR)
    return OutcomeView(
        kind=outcome.kind,
        title=title,
        summary=summary,
        amount_pence=outcome.amount_pence,
        yearly_saving_pence=yearly_saving_pence,
        term_months=outcome.term_months,
        end_date=outcome.end_date,
        final_payment_pence=outcome.final_payment_pence,
        is_contested=outcome.is_contested,
        is_fee_refunded=outcome.is_fee_refunded,
    )
