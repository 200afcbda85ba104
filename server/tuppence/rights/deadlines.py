"""Which rights apply to an order, and until when. Every date is a UK calendar date."""

from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from tuppence.rights.legal_basis import LEGAL_BASIS_BY_KIND, RightKind

DEFAULT_DELIVERY_PERIOD = timedelta(days=30)
CANCELLATION_PERIOD = timedelta(days=14)
SHORT_TERM_REJECTION_PERIOD = timedelta(days=30)
FAULT_PRESUMPTION_PERIOD = relativedelta(months=6)


@dataclass(frozen=True)
class Right:
    kind: RightKind
    # The last day of the period, inclusive. None if no period is running.
    deadline_date: date | None = None

    @property
    def legal_basis(self) -> str:
        return LEGAL_BASIS_BY_KIND[self.kind]


def calculate_rights_deadlines(placed_date: date, delivered_date: date | None) -> list[Right]:
    """Return the rights before or after delivery, including those whose deadline has passed."""
    if delivered_date is None:
        return [
            Right(RightKind.TIMELY_DELIVERY, placed_date + DEFAULT_DELIVERY_PERIOD),
            Right(RightKind.TRANSIT_RISK),
            Right(RightKind.CANCELLATION),
            Right(RightKind.EXTRA_CHARGE_REFUND),
        ]
    return [
        Right(RightKind.CANCELLATION, delivered_date + CANCELLATION_PERIOD),
        Right(RightKind.SHORT_TERM_REJECTION, delivered_date + SHORT_TERM_REJECTION_PERIOD),
        Right(RightKind.REPAIR_OR_REPLACEMENT, _calculate_presumption_end(delivered_date)),
        Right(RightKind.FINAL_REJECTION),
        Right(RightKind.EXTRA_CHARGE_REFUND),
    ]


def _calculate_presumption_end(delivered_date: date) -> date:
    """Return the last day on which a fault is presumed to date from delivery.

    The period counts the delivery day. The right to a repair or replacement outlasts it.
    """
    corresponding_date = delivered_date + FAULT_PRESUMPTION_PERIOD
    is_clamped_to_month_end = corresponding_date.day != delivered_date.day
    return corresponding_date if is_clamped_to_month_end else corresponding_date - timedelta(days=1)
