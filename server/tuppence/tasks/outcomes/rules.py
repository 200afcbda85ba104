"""Which outcomes a task may end in, and the fee for each."""

from tuppence.core.errors import InvalidInputError
from tuppence.fees import rules
from tuppence.tasks.decisions.offers import require_lower_price
from tuppence.tasks.enums import OfferKind, OutcomeKind, Remedy, TaskType
from tuppence.tasks.models import Task, TaskOffer
from tuppence.tasks.schemas.inputs import OutcomeInput
from tuppence.tasks.schemas.outputs import FeePreview

OUTCOME_KINDS_BY_TYPE = {
    TaskType.BILL: (OutcomeKind.LOWER_PRICE,),
    TaskType.CANCELLATION: (OutcomeKind.CANCELLATION, OutcomeKind.LOWER_PRICE),
    TaskType.DISPUTE: (OutcomeKind.REFUND, OutcomeKind.REPLACEMENT, OutcomeKind.VOUCHER),
}
OUTCOME_KINDS_BY_OFFER = {
    OfferKind.LOWER_PRICE: OutcomeKind.LOWER_PRICE,
    OfferKind.REFUND: OutcomeKind.REFUND,
    OfferKind.VOUCHER: OutcomeKind.VOUCHER,
    OfferKind.REPLACEMENT: OutcomeKind.REPLACEMENT,
    OfferKind.EXIT_FEE: OutcomeKind.CANCELLATION,
}
KINDS_WITHOUT_AMOUNT = (OutcomeKind.CANCELLATION, OutcomeKind.REPLACEMENT)


def build_offer_outcome(offer: TaskOffer) -> OutcomeInput:
    kind = OUTCOME_KINDS_BY_OFFER[offer.kind]
    amount_pence = 0 if kind in KINDS_WITHOUT_AMOUNT else offer.amount_pence
    return OutcomeInput(kind=kind, amount_pence=amount_pence)


def get_authorised_outcome(task: Task) -> OutcomeInput | None:
    """Return what the user accepted or else claimed. A bill has none until they accept a price."""
    offer = task.accepted_offer
    return build_offer_outcome(offer) if offer else _get_claimed_outcome(task)


def _get_claimed_outcome(task: Task) -> OutcomeInput | None:
    if task.type is TaskType.BILL:
        return None
    if task.type is TaskType.CANCELLATION:
        return OutcomeInput(kind=OutcomeKind.CANCELLATION)
    if task.remedy is Remedy.REPLACEMENT:
        return OutcomeInput(kind=OutcomeKind.REPLACEMENT)
    return OutcomeInput(kind=OutcomeKind.REFUND, amount_pence=task.claimed_pence or 0)


def get_accepted_exit_fee(task: Task) -> int:
    offer = task.accepted_offer
    return offer.amount_pence if offer and offer.kind is OfferKind.EXIT_FEE else 0


def is_outcome_authorised(task: Task, outcome: OutcomeInput) -> bool:
    """A dispute's full claim stays authorised after the user has accepted less."""
    if task.type is TaskType.DISPUTE and _is_same_outcome(outcome, _get_claimed_outcome(task)):
        return True
    return _is_same_outcome(outcome, get_authorised_outcome(task))


def _is_same_outcome(outcome: OutcomeInput, expected: OutcomeInput | None) -> bool:
    if expected is None or expected.kind is not outcome.kind:
        return False
    return outcome.kind in KINDS_WITHOUT_AMOUNT or outcome.amount_pence == expected.amount_pence


def validate_outcome(task: Task, outcome: OutcomeInput) -> None:
    if outcome.kind not in OUTCOME_KINDS_BY_TYPE[task.type]:
        detail = f"kind {outcome.kind} does not apply to a {task.type} task"
        raise InvalidInputError("invalid_outcome", detail)
    if outcome.kind is OutcomeKind.LOWER_PRICE:
        require_lower_price(task, outcome.amount_pence)
    if not is_outcome_authorised(task, outcome):
        detail = f"{outcome.kind} of {outcome.amount_pence} was neither claimed nor accepted"
        raise InvalidInputError("outcome_not_authorised", detail)


def preview_fee(task: Task, outcome: OutcomeInput) -> FeePreview:
    monthly_cost_pence = task.monthly_cost_pence or 0
    match outcome.kind:
        case OutcomeKind.REFUND:
            outcome_pence, percent = outcome.amount_pence, rules.DISPUTE_FEE_PERCENT
            fee_pence = rules.calculate_dispute_fee(outcome_pence)
        case OutcomeKind.LOWER_PRICE:
            outcome_pence = max(monthly_cost_pence - outcome.amount_pence, 0)
            percent = rules.BILL_FEE_PERCENT
            fee_pence = rules.calculate_bill_fee(monthly_cost_pence, outcome.amount_pence)
        case OutcomeKind.CANCELLATION:
            outcome_pence, percent = monthly_cost_pence, rules.CANCELLATION_FEE_PERCENT
            fee_pence = rules.calculate_cancellation_fee(monthly_cost_pence)
        case OutcomeKind.VOUCHER | OutcomeKind.REPLACEMENT:
            outcome_pence = percent = fee_pence = 0
    return FeePreview(
        outcome_pence=outcome_pence,
        percent=percent,
        fee_pence=fee_pence,
        is_authorised=is_outcome_authorised(task, outcome),
    )
