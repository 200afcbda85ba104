"""A transaction as it is reported and as it is stored, and the flags that it can get."""

import datetime
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID


class Flag(StrEnum):
    NONE = "none"
    DUPLICATE = "duplicate"
    RISING = "rising"
    RECURRING = "recurring"


@dataclass(frozen=True, slots=True)
class BankTransaction:
    date: datetime.date
    # Money out is positive.
    amount_pence: int
    description: str
    is_pending: bool = False
    # The bank's id, which can be blank, repeated or different on the next read.
    external_id: str | None = None


@dataclass(slots=True, eq=False)
class LedgerRow:
    """The columns of a stored `Transaction`. An account can have too many for ORM objects."""

    id: UUID
    date: datetime.date
    amount_pence: int
    description: str
    is_pending: bool
    external_id: str | None
    is_synced: bool
    flag: Flag = Flag.NONE


AnyTransaction = BankTransaction | LedgerRow
