"""Parses amounts of money as files and web pages write them."""

import re
from decimal import ROUND_HALF_UP, Decimal

from tuppence.core.money import MAX_AMOUNT_PENCE

MAX_PRICE_LENGTH = 40
CURRENCIES_BY_SYMBOL = {"£": "GBP", "$": "USD", "€": "EUR"}
CURRENCY_PATTERN = re.compile(r"[£$€]|(?<![A-Z])[A-Z]{3}(?![A-Z])")
NON_AMOUNT_PATTERN = re.compile(r"£|GBP|\s", re.IGNORECASE)
# The whole pounds and the fraction of "1,299.50", then of "1.299,50".
AMOUNT_PATTERNS = [
    re.compile(r"(\d+|[1-9]\d{0,2}(?:,\d{3})+|(?=\.))(?:\.(\d+))?"),
    re.compile(r"(\d+|[1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})"),
]
AMBIGUOUS_AMOUNT_PATTERN = re.compile(r"[1-9]\d{0,2}\.\d{3}")


def find_currency(text: str) -> str:
    """Return the ISO code of the currency in `text`, or an empty string."""
    match = CURRENCY_PATTERN.search(text.upper())
    return CURRENCIES_BY_SYMBOL.get(match[0], match[0]) if match else ""


def parse_price_pence(text: str, default_currency: str = "", field_name: str = "price") -> int:
    """Parse a GBP amount such as "15.00 GBP" or "£1,299". Raise ValueError for anything else."""
    subject = f"{field_name} {text[:MAX_PRICE_LENGTH]!r}"
    if len(text) > MAX_PRICE_LENGTH or not re.search(r"\d", text):
        raise ValueError(f"{subject} is not an amount")
    currency = find_currency(text) or find_currency(default_currency)
    if currency != "GBP":
        raise ValueError(f"currency of {subject} must be GBP, got {currency or 'none'}")

    amount = NON_AMOUNT_PATTERN.sub("", text)
    if AMBIGUOUS_AMOUNT_PATTERN.fullmatch(amount):
        raise ValueError(f"{subject} is ambiguous; write it with two decimal places")
    match = next(filter(None, (pattern.fullmatch(amount) for pattern in AMOUNT_PATTERNS)), None)
    if match is None:
        raise ValueError(f"{subject} is not an amount")

    pounds = Decimal(f"0{re.sub('[,.]', '', match[1])}.{match[2] or 0}")
    amount_pence = int((pounds * 100).to_integral_value(ROUND_HALF_UP))
    if amount_pence > MAX_AMOUNT_PENCE:
        raise ValueError(f"{subject} exceeds {MAX_AMOUNT_PENCE} pence")
    return amount_pence
