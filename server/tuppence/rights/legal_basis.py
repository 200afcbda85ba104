"""Each right of a UK buyer of goods, and the legislation that grants it."""

from enum import StrEnum

CONSUMER_RIGHTS_ACT = "Consumer Rights Act 2015"
CONSUMER_CONTRACTS_REGULATIONS = "Consumer Contracts Regulations 2013"


class RightKind(StrEnum):
    TIMELY_DELIVERY = "timely_delivery"
    TRANSIT_RISK = "transit_risk"
    CANCELLATION = "cancellation"
    SHORT_TERM_REJECTION = "short_term_rejection"
    REPAIR_OR_REPLACEMENT = "repair_or_replacement"
    FINAL_REJECTION = "final_rejection"
    EXTRA_CHARGE_REFUND = "extra_charge_refund"


LEGAL_BASIS_BY_KIND = {
    RightKind.TIMELY_DELIVERY: f"{CONSUMER_RIGHTS_ACT}, section 28",
    RightKind.TRANSIT_RISK: f"{CONSUMER_RIGHTS_ACT}, section 29",
    RightKind.CANCELLATION: f"{CONSUMER_CONTRACTS_REGULATIONS}, regulations 29 to 34",
    RightKind.SHORT_TERM_REJECTION: f"{CONSUMER_RIGHTS_ACT}, sections 9 to 11, 20 and 22",
    RightKind.REPAIR_OR_REPLACEMENT: f"{CONSUMER_RIGHTS_ACT}, sections 19(14) and 23",
    RightKind.FINAL_REJECTION: f"{CONSUMER_RIGHTS_ACT}, section 24",
    RightKind.EXTRA_CHARGE_REFUND: f"{CONSUMER_CONTRACTS_REGULATIONS}, regulation 40",
}
