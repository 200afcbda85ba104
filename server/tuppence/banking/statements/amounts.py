"""Parses a statement's amount cells, with their signs and CR or DR markers."""

import re
from typing import NamedTuple

from tuppence.banking.statements.columns import FOREIGN_CURRENCY_PATTERN
from tuppence.banking.statements.errors import StatementError, StatementErrorCode
from tuppence.core.prices import parse_price_pence

MONEY_OUT = 1
MONEY_IN = -1
DIRECTIONS_BY_MARKER = {
    **dict.fromkeys(("D", "DB", "DR", "DBIT", "DEBIT", "OUT"), MONEY_OUT),
    **dict.fromkeys(("C", "CR", "CRDT", "CREDIT", "IN"), MONEY_IN),
}

_MARKER_PATTERN = re.compile(r"(?<![A-Z])[CD]R(?![A-Z])")
_MINUS_SIGNS = r"\-\u2212\u2013"
_NEGATIVE_PATTERN = re.compile(rf"[{_MINUS_SIGNS}]|\(.*\)")
# A sign before the first digit or after the last. Between digits it is part of a sort code or date.
_SIGN_PATTERN = re.compile(rf"(?<!\d)[{_MINUS_SIGNS}+(']|[{_MINUS_SIGNS}+)](?!\d)")
_BLANK_PATTERN = re.compile(rf"[{_MINUS_SIGNS}\u2014£\s]*|N/?A|NULL", re.IGNORECASE)


class Amount(NamedTuple):
    # With the sign that the file gives it.
    pence: int
    # MONEY_OUT or MONEY_IN, if the file states it.
    direction: int | None = None
    has_plus_sign: bool = False


def parse_amount(text: str, line_number: int | None = None) -> Amount:
    """A blank cell is zero."""
    if _BLANK_PATTERN.fullmatch(text):
        return Amount(0)
    marker = _MARKER_PATTERN.search(text.upper())
    unsigned_text = _SIGN_PATTERN.sub("", _MARKER_PATTERN.sub("", text.upper()))
    try:
        pence = parse_price_pence(unsigned_text, "GBP", field_name="amount")
    except ValueError as error:
        is_foreign = FOREIGN_CURRENCY_PATTERN.search(text)
        code = StatementErrorCode.NOT_GBP if is_foreign else StatementErrorCode.INVALID_AMOUNT
        raise StatementError(code, str(error), line_number) from error
    return Amount(
        pence=-pence if _NEGATIVE_PATTERN.search(text) else pence,
        direction=DIRECTIONS_BY_MARKER[marker[0]] if marker else None,
        has_plus_sign="+" in text,
    )


def is_amount(text: str) -> bool:
    """Return True for an amount in any currency."""
    return (
        re.fullmatch(r"\W*(?:[A-Z]{3}\W+(?=.*\.))?\d[\d,. ]*\W*(?:[A-Z]{2,3})?", text) is not None
    )
