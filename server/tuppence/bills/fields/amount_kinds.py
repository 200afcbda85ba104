"""What an amount on a bill stands for."""

from enum import Enum, auto


class AmountKind(Enum):
    # Stated to be all that the customer pays each month.
    MONTHLY_TOTAL = auto()
    # Monthly, but perhaps one charge among several.
    MONTHLY = auto()
    FUTURE_MONTHLY = auto()
    QUARTERLY = auto()
    YEARLY = auto()
    DIRECT_DEBIT = auto()
    # A charge for a service, with no period stated.
    SERVICE = auto()
    # Labeled by a date alone, as in a schedule of instalments.
    DATED = auto()
    # Described, and dated to one day, so probably not recurring.
    DATED_EVENT = auto()
    TOTAL = auto()
    SUBTOTAL = auto()
    TAX = auto()
    DISCOUNT = auto()
    ONE_OFF = auto()
    BALANCE = auto()
    PAYMENT = auto()
    # Not charged: an offer, a limit, a penalty or a former price.
    HYPOTHETICAL = auto()
    OTHER = auto()
