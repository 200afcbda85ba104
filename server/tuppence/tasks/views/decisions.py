"""The card that asks for the user's decision."""

from datetime import date

from tuppence.core.clock import get_uk_date
from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.core.money import format_pence
from tuppence.deals.pricing import (
    calculate_average_monthly_pence,
    calculate_total_pence,
)
from tuppence.tasks.comparisons import build_price_terms, calculate_price_saving
from tuppence.tasks.enums import QUESTION_KINDS, DecisionKind, OfferKind, Remedy, TaskType
from tuppence.tasks.models import Task, TaskEvent, TaskOffer
from tuppence.tasks.outcomes.rules import build_offer_outcome, preview_fee
from tuppence.tasks.schemas.outputs import DecisionView, Letter, TaskOfferView

# The labels of the accept button and the reject button.
BUTTON_LABELS = {
    DecisionKind.OFFER: ("Accept offer", "Reject"),
    DecisionKind.ESCALATION: ("Take it further", "Not now"),
    DecisionKind.OPERATOR_REQUEST: ("Accept", "Reject"),
    DecisionKind.OPERATOR_QUESTION: ("Send answer", "I can’t answer"),
    DecisionKind.PROVIDER_QUESTION: ("Send answer", "I can’t answer"),
    DecisionKind.ACCOUNT_HOLDER: ("I’ve sent it", "I need help"),
}
EXIT_FEE_LABELS = ("Accept the fee", "Reject")


def build_decision_view(task: Task) -> DecisionView | None:
    event = task.pending_event
    if event is None or event.decision_kind is None:
        return None
    is_exit_fee = event.offer is not None and event.offer.kind is OfferKind.EXIT_FEE
    accept_label, reject_label = (
        EXIT_FEE_LABELS if is_exit_fee else BUTTON_LABELS[event.decision_kind]
    )
    return DecisionView(
        event_id=event.id,
        kind=event.decision_kind,
        title=event.title,
        body=_describe_request(task, event),
        accept_label=accept_label,
        reject_label=reject_label,
        requires_answer=event.decision_kind in QUESTION_KINDS,
        offer=build_offer_view(task, event.offer, get_uk_date(event.at)) if event.offer else None,
        letter=Letter.model_validate(event.own_letter) if event.own_letter else None,
        recipient_address=task.require_provider().contact_email if event.own_letter else None,
    )


def build_offer_view(task: Task, offer: TaskOffer, start_date: date) -> TaskOfferView:
    total_pence = average_monthly_pence = yearly_saving_pence = None
    if offer.kind is OfferKind.LOWER_PRICE:
        terms = build_price_terms(offer)
        total_pence = calculate_total_pence(terms, start_date)
        average_monthly_pence = calculate_average_monthly_pence(terms, start_date)
        yearly_saving_pence = calculate_price_saving(task, offer, start_date, MONTHS_PER_YEAR)
    return TaskOfferView(
        kind=offer.kind,
        amount_pence=offer.amount_pence,
        term_months=offer.term_months,
        setup_pence=offer.setup_pence,
        annual_rise_pence=offer.annual_rise_pence,
        expires_date=offer.expires_date,
        fee_pence=preview_fee(task, build_offer_outcome(offer)).fee_pence,
        total_pence=total_pence,
        average_monthly_pence=average_monthly_pence,
        yearly_saving_pence=yearly_saving_pence,
        switching_saving_pence=offer.switching_saving_pence,
    )


def _describe_request(task: Task, event: TaskEvent) -> str:
    if event.decision_kind is DecisionKind.PROVIDER_QUESTION and event.email is not None:
        return event.email.body
    if event.offer is not None:
        return f"{event.body} {_describe_consequence(task, event.offer)}"
    return event.body


def _describe_consequence(task: Task, offer: TaskOffer) -> str:
    if offer.kind is OfferKind.EXIT_FEE:
        return "You’d pay that to them, not to us."
    if task.type is TaskType.CANCELLATION:
        return "Accepting keeps your subscription."
    if task.type is TaskType.BILL:
        return "Nothing changes unless you accept."
    is_refund = task.remedy is Remedy.REFUND
    claim = format_pence(task.claimed_pence or 0) if is_refund else "a replacement"
    return f"You asked for {claim}. Accepting settles the claim."
