"""Maps a statement's headings to the columns that the parser reads."""

import re
from dataclasses import dataclass

from tuppence.core.spreadsheets import normalize_heading

_CURRENCY_CODES = "aud|cad|chf|dkk|eur|hkd|inr|jpy|nok|nzd|pln|sek|sgd|usd|zar"
FOREIGN_CURRENCY_PATTERN = re.compile(rf"[$€¥]|\b(?:{_CURRENCY_CODES})\b", re.IGNORECASE)

_PREFIX = "(?:transaction|trans|txn|payment)?"
_UNIT = f"(?:amount|value)?(?:in)?(?:gbp|{_CURRENCY_CODES})?"
# Patterns for normalized headings, most preferred first.
DATE_HEADINGS = (
    f"{_PREFIX}date(?:oftransaction|time|andtime)?",
    "starteddate|datestarted(?:utc)?|purchasedate|created(?:on|at)?|timestamp",
    "[a-z]*date|date[a-z]*|posted",
)
DESCRIPTION_HEADINGS = (
    "(?:counterparty|merchant|payee)(?:name)?",
    "name",
    f"(?:merchant)?{_PREFIX}(?:description|desc|narrative|particulars)1?",
    f"{_PREFIX}(?:details?|memo)|transactions?",
    f"{_PREFIX}(?:reference|notes?)",
)
TYPE_HEADINGS = (f"{_PREFIX}type|subcategory",)
AMOUNT_HEADINGS = (f"billingamount{_UNIT}", f"{_PREFIX}(?:amount|value){_UNIT}")
COMBINED_AMOUNT_HEADINGS = (f"(?:debitcredit|creditdebit|moneyinout|inout|gross){_UNIT}",)
PAID_OUT_HEADINGS = (
    f"(?:amount)?(?:(?:paid|money)?out|debits?|withdrawals?|outflows?|spent){_UNIT}",
)
PAID_IN_HEADINGS = (
    f"(?:amount)?(?:(?:paid|money)?in|credits?|deposits?|inflows?|received){_UNIT}",
)
# Charged on top of the amount. "Total fees" is not listed, because the amount includes it.
FEE_HEADINGS = (f"fees?{_UNIT}",)
BALANCE_HEADINGS = (f"(?:running|account)?balance{_UNIT}",)
CURRENCY_HEADINGS = ("(?:billing|account)currency", "currency(?:code)?|ccy")
STATUS_HEADINGS = (f"{_PREFIX}(?:state|status)",)


@dataclass
class Columns:
    """Column indexes. A file has `amount`, or both `paid_out` and `paid_in`."""

    date: int
    # A row's description is the first of these that holds a word.
    descriptions: list[int]
    amount: int | None = None
    paid_out: int | None = None
    paid_in: int | None = None
    fee: int | None = None
    type: int | None = None
    balance: int | None = None
    currency: int | None = None
    status: int | None = None
    # No heading names them, so `paid_out` and `paid_in` may be swapped.
    is_inferred: bool = False

    @property
    def amount_indexes(self) -> list[int]:
        return [index for index in (self.amount, self.paid_out, self.paid_in) if index is not None]


def normalize_headings(headings: list[str]) -> list[str]:
    """Convert "Amount (GBP)" to "amount"."""
    return [normalize_heading(re.sub(r"\([^()]*\)", "", heading)) for heading in headings]


def map_headings(headings: list[str]) -> Columns | None:
    """Return None unless `headings` name a date, a description and the amounts."""
    names = normalize_headings(headings)

    def list_indexes(patterns: tuple[str, ...]) -> list[int]:
        return [
            index
            for pattern in patterns
            for index, name in enumerate(names)
            if re.fullmatch(pattern, name)
        ]

    def find_index(patterns: tuple[str, ...]) -> int | None:
        return next(iter(list_indexes(patterns)), None)

    date_index, description_indexes = find_index(DATE_HEADINGS), list_indexes(DESCRIPTION_HEADINGS)
    if date_index is None or not description_indexes:
        return None
    columns = Columns(
        date=date_index,
        descriptions=description_indexes,
        paid_out=find_index(PAID_OUT_HEADINGS),
        paid_in=find_index(PAID_IN_HEADINGS),
        fee=find_index(FEE_HEADINGS),
        type=find_index(TYPE_HEADINGS),
        balance=find_index(BALANCE_HEADINGS),
        currency=find_index(CURRENCY_HEADINGS),
        status=find_index(STATUS_HEADINGS),
    )
    if columns.paid_out is None or columns.paid_in is None:
        columns.paid_out = columns.paid_in = None
        columns.amount = find_index(AMOUNT_HEADINGS + COMBINED_AMOUNT_HEADINGS)
    return columns if columns.amount_indexes else None
