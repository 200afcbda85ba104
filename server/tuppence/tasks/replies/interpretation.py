"""Reads a parsed reply as an outcome or an offer for one task. None means that it is unsure."""

from pydantic import ValidationError

from tuppence.core.errors import InvalidInputError
from tuppence.mail.reply_parser import ParsedReply, ReplyKind
from tuppence.tasks.decisions.offers import build_offer
from tuppence.tasks.enums import OfferKind, OutcomeKind, TaskType
from tuppence.tasks.models import Task, TaskOffer
from tuppence.tasks.outcomes.rules import get_accepted_exit_fee, is_outcome_authorised
from tuppence.tasks.schemas.inputs import OutcomeInput, TaskOfferInput
from tuppence.tasks.wording import describe_offer

OUTCOME_KINDS_BY_REPLY = {
    ReplyKind.REFUND_CONFIRMED: OutcomeKind.REFUND,
    ReplyKind.REPLACEMENT_CONFIRMED: OutcomeKind.REPLACEMENT,
    ReplyKind.CANCELLATION_CONFIRMED: OutcomeKind.CANCELLATION,
    ReplyKind.PRICE_CONFIRMED: OutcomeKind.LOWER_PRICE,
}


def read_matching_outcome(task: Task, reply: ParsedReply) -> OutcomeInput | None:
    """Return the confirmed outcome, if it is exactly what the user claimed or accepted."""
    kind = OUTCOME_KINDS_BY_REPLY[reply.kind]
    try:
        outcome = OutcomeInput(
            kind=OutcomeKind.VOUCHER if reply.is_voucher and kind is OutcomeKind.REFUND else kind,
            amount_pence=reply.amount_pence or 0,
            end_date=reply.end_date,
            final_payment_pence=reply.final_payment_pence,
        )
    except ValidationError:
        return None
    is_match = is_outcome_authorised(task, outcome) and not _has_unaccepted_terms(task, reply)
    return outcome if is_match else None


def read_offer(task: Task, reply: ParsedReply) -> TaskOffer | None:
    kind = _select_offer_kind(task, reply)
    if kind is None:
        return None
    amount_pence = reply.exit_fee_pence if kind is OfferKind.EXIT_FEE else reply.amount_pence
    try:
        fields = TaskOfferInput(
            kind=kind,
            amount_pence=amount_pence or 0,
            term_months=reply.term_months,
            setup_pence=reply.setup_pence or 0,
            annual_rise_pence=reply.annual_rise_pence or 0,
            expires_date=reply.expires_date,
        )
        offer = build_offer(task, fields)
    except (ValidationError, InvalidInputError):
        return None
    # A repeat of the accepted offer may be its confirmation, which is for an operator to judge.
    accepted_offer = task.accepted_offer
    is_repeat = accepted_offer and describe_offer(accepted_offer) == describe_offer(offer)
    return None if is_repeat else offer


def _select_offer_kind(task: Task, reply: ParsedReply) -> OfferKind | None:
    is_offer = reply.kind is ReplyKind.OFFER
    if is_offer and reply.is_monthly:
        return OfferKind.LOWER_PRICE
    if task.type is TaskType.CANCELLATION and _has_unaccepted_exit_fee(task, reply):
        return OfferKind.EXIT_FEE
    if not is_offer:
        return None
    if reply.is_voucher:
        return OfferKind.VOUCHER
    return OfferKind.REPLACEMENT if reply.is_replacement else OfferKind.REFUND


def _has_unaccepted_exit_fee(task: Task, reply: ParsedReply) -> bool:
    return (reply.exit_fee_pence or 0) > get_accepted_exit_fee(task)


def _has_unaccepted_terms(task: Task, reply: ParsedReply) -> bool:
    if reply.kind is ReplyKind.CANCELLATION_CONFIRMED:
        return _has_unaccepted_exit_fee(task, reply) or _may_hide_exit_fee(task, reply)

    offer = task.accepted_offer
    if reply.kind is not ReplyKind.PRICE_CONFIRMED or offer is None:
        return False
    return (
        reply.term_months not in (None, offer.term_months)
        or (reply.setup_pence or 0) > offer.setup_pence
        or (reply.annual_rise_pence or 0) > offer.annual_rise_pence
    )


def _may_hide_exit_fee(task: Task, reply: ParsedReply) -> bool:
    """True if the final payment exceeds a month's cost, or an unaccepted fee is not waived."""
    accepted_pence = get_accepted_exit_fee(task)
    if (reply.final_payment_pence or 0) > (task.monthly_cost_pence or 0) + accepted_pence:
        return True
    offers = [event.offer for event in task.events if event.offer is not None]
    return reply.exit_fee_pence is None and any(
        offer.kind is OfferKind.EXIT_FEE and offer.amount_pence > accepted_pence for offer in offers
    )
