"""A transaction as a bank or a statement reports it, and the flags that it can get."""

import datetime
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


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


class TransactionFields(Protocol):
    """What a BankTransaction and a stored row have in common."""

    @property
    def date(self) -> datetime.date: ...
    @property
    def amount_pence(self) -> int: ...
    @property
    def description(self) -> str: ...
    @property
    def is_pending(self) -> bool: ...
    @property
    def external_id(self) -> str | None: ...
