"""The right on which a letter relies, chosen from the facts and today's date.

Each sentence is impersonal, so it also fits a letter that the user sends themselves.
"""

from dataclasses import dataclass
from datetime import date, timedelta

from tuppence.core.dates import format_long_date
from tuppence.providers.advice import ENERGY_FREE_EXIT_DAYS, is_energy_exit_free
from tuppence.providers.eligibility import REGULATED_SECTORS
from tuppence.providers.models import Sector
from tuppence.rights.deadlines import calculate_rights_deadlines
from tuppence.rights.legal_basis import CONSUMER_RIGHTS_ACT, LEGAL_BASIS_BY_KIND, RightKind
from tuppence.tasks.enums import DisputeReason, Remedy

TELECOMS_SECTORS = (Sector.BROADBAND, Sector.MOBILE)
# Ofcom: counted from the notice of a rise above the agreed one.
PENALTY_FREE_EXIT_PERIOD = timedelta(days=30)

TRANSIT_RISK_GROUND = (
    "Goods are at your risk, not the buyer’s or the courier’s, until the buyer has them "
    f"({LEGAL_BASIS_BY_KIND[RightKind.TRANSIT_RISK]})."
)
BACK_BILLING_GROUND = (
    "Condition 21BA of your supply licence does not allow a catch-up bill for energy used more "
    "than 12 months earlier."
)


@dataclass(frozen=True)
class ClaimFacts:
    reason: DisputeReason
    remedy: Remedy
    sector: Sector
    # Of the order if it has not arrived; otherwise of the delivery, charge, bill or notice.
    start_date: date | None


def select_claim_grounds(facts: ClaimFacts, today: date) -> list[str]:
    match facts.reason:
        case DisputeReason.MISSING_DELIVERY:
            return [TRANSIT_RISK_GROUND, *_select_late_delivery_grounds(facts, today)]
        case DisputeReason.DAMAGED_ITEM:
            return [TRANSIT_RISK_GROUND, *_select_fault_grounds(facts, today)]
        case DisputeReason.FAULTY_ITEM | DisputeReason.NOT_AS_DESCRIBED:
            return _select_fault_grounds(facts, today)
        case DisputeReason.ENERGY_BACK_BILLING:
            return [BACK_BILLING_GROUND]
        case DisputeReason.MID_CONTRACT_RISE:
            return _select_price_rise_grounds(facts, today)
        case _:
            return [_select_charge_ground(facts.sector)]


def select_free_exit_ground(
    sector: Sector, contract_end_date: date | None, today: date
) -> str | None:
    """Return why no exit fee can apply, or None if one may."""
    if contract_end_date is None:
        return None
    end_text = format_long_date(contract_end_date)
    if contract_end_date < today:
        return f"The minimum term ended on {end_text}, so no exit fee applies."
    if sector is Sector.ENERGY and is_energy_exit_free(contract_end_date, today):
        return (
            f"The tariff ends on {end_text}, and Ofgem’s rules allow no exit fee in its last "
            f"{ENERGY_FREE_EXIT_DAYS} days."
        )
    return None


def _select_late_delivery_grounds(facts: ClaimFacts, today: date) -> list[str]:
    deadline_date = _calculate_deadline(facts, RightKind.TIMELY_DELIVERY)
    if deadline_date is None or today <= deadline_date:
        return []
    legal_basis = LEGAL_BASIS_BY_KIND[RightKind.TIMELY_DELIVERY]
    deadline = format_long_date(deadline_date)
    return [f"The 30 days allowed for delivery ended on {deadline} ({legal_basis})."]


def _select_fault_grounds(facts: ClaimFacts, today: date) -> list[str]:
    if facts.remedy is Remedy.REPLACEMENT:
        return [_select_replacement_ground(facts, today)]
    if _is_within_deadline(facts, RightKind.SHORT_TERM_REJECTION, today):
        return [
            "Goods that are damaged, faulty or not as described can be rejected for a refund "
            f"within 30 days of delivery ({LEGAL_BASIS_BY_KIND[RightKind.SHORT_TERM_REJECTION]}). "
            "This claim is within that time."
        ]
    return [
        _select_replacement_ground(facts, today),
        "If you cannot do either, a price reduction or a refund is due "
        f"({LEGAL_BASIS_BY_KIND[RightKind.FINAL_REJECTION]}).",
    ]


def _select_replacement_ground(facts: ClaimFacts, today: date) -> str:
    duty = "You must repair or replace goods that are damaged, faulty or not as described"
    if _is_within_deadline(facts, RightKind.REPAIR_OR_REPLACEMENT, today):
        return (
            f"{duty}, and a fault found within six months is presumed to have been there on "
            f"delivery ({LEGAL_BASIS_BY_KIND[RightKind.REPAIR_OR_REPLACEMENT]})."
        )
    return f"{duty} ({CONSUMER_RIGHTS_ACT}, section 23)."


def _select_price_rise_grounds(facts: ClaimFacts, today: date) -> list[str]:
    grounds = ["A rise above the one in the contract was never agreed, so it is not payable."]
    if facts.sector in TELECOMS_SECTORS and facts.start_date is not None:
        deadline_date = facts.start_date + PENALTY_FREE_EXIT_PERIOD
        if today <= deadline_date:
            grounds.append(
                "Under Ofcom’s rules the contract can also be ended without penalty until "
                f"{format_long_date(deadline_date)}, and that right is reserved."
            )
    return grounds


def _select_charge_ground(sector: Sector) -> str:
    ground = "A payment taken without express consent must be repaid"
    # The regulations do not cover financial services.
    if sector in REGULATED_SECTORS:
        return f"{ground}."
    return f"{ground} ({LEGAL_BASIS_BY_KIND[RightKind.EXTRA_CHARGE_REFUND]})."


def _is_within_deadline(facts: ClaimFacts, kind: RightKind, today: date) -> bool:
    deadline_date = _calculate_deadline(facts, kind)
    return deadline_date is not None and today <= deadline_date


def _calculate_deadline(facts: ClaimFacts, kind: RightKind) -> date | None:
    if facts.start_date is None:
        return None
    delivered_date = None if facts.reason is DisputeReason.MISSING_DELIVERY else facts.start_date
    rights = calculate_rights_deadlines(facts.start_date, delivered_date)
    return next(right.deadline_date for right in rights if right.kind is kind)
