"""An operator's actions on one task."""

from http import HTTPStatus

from fastapi import APIRouter

from tuppence.console import operators
from tuppence.console.dependencies import LockedTask
from tuppence.console.schemas import (
    AssignmentInput,
    ConfirmationInput,
    CustomerRequestInput,
    NoteInput,
    OperatorTextInput,
    SnoozeInput,
)
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.tasks import operations
from tuppence.tasks.outcomes import closing, contests
from tuppence.tasks.schemas.inputs import TaskOfferInput
from tuppence.users.dependencies import CurrentOperator

router = APIRouter(prefix="/tasks/{task_id}", tags=[Tag.OPERATOR_TASKS])


@router.put("/assignee", status_code=HTTPStatus.NO_CONTENT)
def assign_task(
    body: AssignmentInput, task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    assignee = operators.get_operator(session, body.assignee_id) if body.assignee_id else None
    operations.assign_task(session, task, operator, assignee)


@router.put("/snooze", status_code=HTTPStatus.NO_CONTENT)
def snooze_task(
    body: SnoozeInput, task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    operations.snooze_task(session, task, operator, body.ends_at)


@router.post("/notes", status_code=HTTPStatus.NO_CONTENT)
def add_task_note(
    body: NoteInput, task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    operations.add_note(
        session, task, operator, body.text, is_call=body.is_call, is_internal=body.is_internal
    )


@router.post("/emails", status_code=HTTPStatus.NO_CONTENT)
def email_provider(
    body: OperatorTextInput, task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    operations.email_provider(session, task, operator, body.text)


@router.post("/offers", status_code=HTTPStatus.NO_CONTENT)
def enter_offer(
    body: TaskOfferInput, task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    operations.enter_offer(session, task, operator, body)


@router.post("/request", status_code=HTTPStatus.NO_CONTENT)
def ask_customer(
    body: CustomerRequestInput,
    task: LockedTask,
    session: DatabaseSession,
    operator: CurrentOperator,
) -> None:
    operations.ask_customer(session, task, operator, body.text, is_decision=body.is_decision)


@router.delete("/request", status_code=HTTPStatus.NO_CONTENT)
def withdraw_request(task: LockedTask, session: DatabaseSession, operator: CurrentOperator) -> None:
    operations.withdraw_request(session, task, operator)


@router.post("/escalation", status_code=HTTPStatus.NO_CONTENT)
def propose_escalation(
    task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    operations.propose_escalation(session, task, operator)


@router.post("/resumption", status_code=HTTPStatus.NO_CONTENT)
def resume_automation(
    task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    operations.resume_automation(session, task, operator)


@router.post("/confirmation", status_code=HTTPStatus.NO_CONTENT)
def confirm_outcome(
    body: ConfirmationInput, task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    operations.confirm_outcome(session, task, operator, body, body.verification)


@router.post("/failure", status_code=HTTPStatus.NO_CONTENT)
def fail_task(
    body: OperatorTextInput, task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    closing.fail_task(session, task, operator, body.text)


@router.post("/fee-refund", status_code=HTTPStatus.NO_CONTENT)
def refund_task_fee(
    body: OperatorTextInput, task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    contests.refund_fee(session, task, operator, body.text)


@router.post("/contest-dismissal", status_code=HTTPStatus.NO_CONTENT)
def dismiss_contest(
    body: OperatorTextInput, task: LockedTask, session: DatabaseSession, operator: CurrentOperator
) -> None:
    contests.dismiss_contest(session, task, operator, body.text)
