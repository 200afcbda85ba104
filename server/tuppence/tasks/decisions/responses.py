"""Applies the user's response to a pending request."""

from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.core.errors import ConflictError, InvalidInputError, NotFoundError
from tuppence.fees.payer import FeePayer
from tuppence.fees.payment_methods import require_payment_method
from tuppence.providers.escalation import get_escalation_route
from tuppence.tasks.attachments import load_attachments
from tuppence.tasks.decisions.requests import close_pending_request, expire_offer, has_offer_expired
from tuppence.tasks.enums import (
    QUESTION_KINDS,
    Decision,
    DecisionKind,
    EventKind,
    LetterKind,
    OfferKind,
    QueueReason,
)
from tuppence.tasks.follow_ups import MAX_FOLLOW_UP_COUNT, reset_follow_ups, schedule_follow_up
from tuppence.tasks.letters.composition import compose_letter
from tuppence.tasks.letters.dispatch import queue_letter
from tuppence.tasks.models import Task, TaskEvent, TaskOffer
from tuppence.tasks.operator_queue import queue_task
from tuppence.tasks.schemas.inputs import DecisionInput
from tuppence.tasks.timeline import add_event
from tuppence.tasks.wording import describe_offer

# The timeline title after an acceptance, and after a rejection.
RESPONSE_TITLES = {
    DecisionKind.OFFER: ("You accepted", "You said no"),
    DecisionKind.ESCALATION: ("You agreed to take it further", "You chose not to take it further"),
    DecisionKind.OPERATOR_REQUEST: ("You accepted", "You said no"),
    DecisionKind.OPERATOR_QUESTION: ("You answered", "You couldn’t answer"),
    DecisionKind.PROVIDER_QUESTION: ("You answered", "You couldn’t answer"),
    DecisionKind.ACCOUNT_HOLDER: ("You sent the email yourself", "You asked our team to help"),
}


def respond_to_request(
    session: Session, task: Task, event_id: UUID, fields: DecisionInput, fee_payer: FeePayer | None
) -> ConflictError | None:
    """Repeating a response changes nothing. A conflict is returned, so that an expiry is stored."""
    event = next((event for event in task.events if event.id == event_id), None)
    if event is None or event.decision_kind is None:
        raise NotFoundError(TaskEvent.__name__, event_id)
    if has_offer_expired(task):
        expire_offer(session, task)

    decision = Decision.ACCEPTED if fields.is_accepted else Decision.REJECTED
    if event.decision is decision:
        return None
    if event.decision is not Decision.PENDING:
        code = "decision_expired" if event.decision is Decision.EXPIRED else "decision_superseded"
        return ConflictError(code, f"decision of event {event_id} is {event.decision}")

    if fields.is_accepted and event.offer is not None:
        require_payment_method(session, task.user_id, fee_payer)
    close_pending_request(session, task, decision)
    accepted_title, rejected_title = RESPONSE_TITLES[event.decision_kind]
    title = accepted_title if fields.is_accepted else rejected_title
    add_event(session, task, EventKind.USER_ACTION, title, fields.answer)
    _apply_response(session, task, event, fields)
    return None


def _apply_response(session: Session, task: Task, event: TaskEvent, fields: DecisionInput) -> None:
    if event.offer is not None:
        reset_follow_ups(task)
        respond = _accept_offer if fields.is_accepted else _reject_offer
        respond(session, task, event.offer)
    elif not fields.is_accepted or event.decision_kind is DecisionKind.OPERATOR_REQUEST:
        queue_task(session, task, QueueReason.CUSTOMER_RESPONDED)
    elif event.decision_kind in QUESTION_KINDS:
        _forward_answer(session, task, event, fields)
    elif event.decision_kind is DecisionKind.ESCALATION:
        _start_escalation(session, task)
    else:
        # The provider would ignore our follow-ups, so silence goes straight to an operator.
        task.follow_up_count = MAX_FOLLOW_UP_COUNT
        schedule_follow_up(task)


def _accept_offer(session: Session, task: Task, offer: TaskOffer) -> None:
    letter = compose_letter(session, task, LetterKind.ACCEPTANCE, offer=describe_offer(offer))
    queue_letter(session, task, LetterKind.ACCEPTANCE, letter)


def _reject_offer(session: Session, task: Task, offer: TaskOffer) -> None:
    kind = LetterKind.COUNTER_REQUEST
    if any(letter.letter_kind is kind for letter in task.letters):
        queue_task(session, task, QueueReason.OFFER_REJECTED)
        return
    is_exit_fee = offer.kind is OfferKind.EXIT_FEE
    letter = compose_letter(
        session, task, kind, offer=describe_offer(offer), is_exit_fee=is_exit_fee
    )
    queue_letter(session, task, kind, letter)


def _forward_answer(session: Session, task: Task, event: TaskEvent, fields: DecisionInput) -> None:
    if not fields.answer and not fields.upload_ids:
        raise InvalidInputError("answer_required", "answer or upload_ids must not be empty")
    uploads = load_attachments(session, task.user_id, fields.upload_ids)
    task.attachments.extend([upload for upload in uploads if upload not in task.attachments])
    if event.decision_kind is DecisionKind.OPERATOR_QUESTION:
        queue_task(session, task, QueueReason.CUSTOMER_RESPONDED)
        return
    letter = compose_letter(
        session, task, LetterKind.ANSWER, text=fields.answer, has_attachments=bool(uploads)
    )
    queue_letter(session, task, LetterKind.ANSWER, letter, uploads=uploads)


def _start_escalation(session: Session, task: Task) -> None:
    """Give the provider notice. An operator then files the referral on the scheme's own site."""
    if route := get_escalation_route(task.require_provider()):
        letter = compose_letter(session, task, LetterKind.ESCALATION, scheme_name=route.name)
        queue_letter(session, task, LetterKind.ESCALATION, letter)
    queue_task(session, task, QueueReason.ESCALATION_APPROVED)
