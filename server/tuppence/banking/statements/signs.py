"""Decides which sign means spending: banks write it as negative, most cards as positive."""

import re

from tuppence.banking.statements.errors import StatementError, StatementErrorCode

# A row whose wording gives its direction outweighs this many rows whose wording does not.
WORDING_WEIGHT = 3
# The lead, per row, that positive spending needs. Money in can outnumber money out by less.
MIN_POSITIVE_LEAD = 1 / 3

_MONEY_IN_PATTERN = re.compile(
    r"\b(?:THANK ?YOU|RECEIVED|SALARY|WAGES|PAYROLL|REFUND|CASHBACK|BGC|FPI|DEPOSIT|FROM"
    r"|(?:GROSS|NET) INTEREST|CREDIT(?! CARD))\b"
)
_MONEY_OUT_PATTERN = re.compile(
    r"\b(?:CARD[ _]PAYMENT|(?:PAYMENT|TRANSFER) TO|PURCHASE|CONTACTLESS|WITHDRAWAL|STANDING ORDER"
    r"|ATM|POS|DEB|FPO)\b"
)


def infer_is_spending_positive(rows: list[tuple[int, str]], *, has_balance: bool) -> bool:
    """`rows` are pairs of an amount as written and its wording. Most rows are spending."""
    score = 0
    for amount_pence, wording in rows:
        sign = 1 if amount_pence > 0 else -1
        if _MONEY_IN_PATTERN.search(wording.upper()):
            score -= sign * WORDING_WEIGHT
        elif _MONEY_OUT_PATTERN.search(wording.upper()):
            score += sign * WORDING_WEIGHT
        else:
            score += sign

    resembles_bank_account = has_balance or sum(amount_pence for amount_pence, _ in rows) >= 0
    if score < 0 or (score == 0 and resembles_bank_account):
        return False
    # A running balance suggests a bank account that mostly receives money, and not a card.
    is_mixed_bank_account = has_balance and any(amount_pence < 0 for amount_pence, _ in rows)
    if score > MIN_POSITIVE_LEAD * len(rows) and not is_mixed_bank_account:
        return True
    detail = "cannot tell whether positive amounts are money in or out; set is_spending_positive"
    raise StatementError(StatementErrorCode.AMBIGUOUS_SIGNS, detail)
