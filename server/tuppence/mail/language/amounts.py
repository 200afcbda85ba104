"""Finds each sum of money, and its role from the words on either side of it."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto

from tuppence.mail.language.sentences import Clause

CONTEXT_LENGTH = 70
AMOUNT = re.compile(r"£(\d{1,9})(?!\d)( a month)?")
MONTHLY_LABEL = re.compile(
    r"\b(?:monthly|a month|per month|each month|tariff|line rental)\b"
    r"|\b(?:price|bill|down)\b.{0,25}to $"
)


class AmountRole(Enum):
    # A candidate for the sum refunded or offered, or for the new price.
    PRINCIPAL = auto()
    EXIT_FEE = auto()
    SETUP_COST = auto()
    FINAL_PAYMENT = auto()
    RISE = auto()
    DISCOUNT = auto()
    # The old price, the order's value or the sum claimed.
    BASELINE = auto()
    OTHER = auto()


EXIT_FEE = (
    r"(?:early[ -])?(?:exit|termination|cancellation|leaving|disconnection|cease) (?:fee|charge)s?"
)
SETUP_COST = (
    r"(?<!all )(?<!now )(?<!been )(?<!is )(?<!you )"
    r"(?:set[ -]?up|activation|installation|connection|up-?front|joining|admin)"
    r"(?: fee| cost| charge)?"
)
FINAL_PAYMENT = r"(?:final|last|closing|one more) (?:monthly )?(?:payment|bill|charge|direct debit)"
NON_REFUNDABLE_POSTAGE = (
    r"(?:postage|delivery|shipping)(?: \w+)? (?:is|are) (?:not |non-)refundable"
)
LINK = r"(?::| of| is| was| will be| would be| comes to| at)?(?: just| only| an?| the| your)?"

# The first rule that matches wins: (role, text before the sum, text after it).
ROLE_RULES = [
    (role, re.compile(rf"\b(?:{before})[ (]*$"), re.compile(rf"\)? (?:{after})\b"))
    for role, before, after in (
        (
            AmountRole.EXIT_FEE,
            rf"(?<!no ){EXIT_FEE}[^£,]{{0,30}}|you (?:still |will )?owe",
            rf"(?:in )?{EXIT_FEE}",
        ),
        (AmountRole.SETUP_COST, rf"{SETUP_COST}{LINK}", rf"(?:one-off |for |to )?{SETUP_COST}"),
        (
            AmountRole.FINAL_PAYMENT,
            rf"{FINAL_PAYMENT}{LINK}",
            rf"(?:[^£,]{{0,35}}(?:is|was|be) (?:your|the) )?{FINAL_PAYMENT}",
        ),
        (
            AmountRole.RISE,
            r"(?:ris(?:es?|ing)|increas(?:e[sd]?|ing)|go(?:es|ing)? up)(?:[^£,]{0,20} (?:by|of))?",
            r"(?:annual |yearly )?(?:price )?(?:rise|increase)|more",
        ),
        (
            AmountRole.DISCOUNT,
            rf"(?<!overcharged )by|sav(?:e|es|ings?)(?: you)?{LINK}|less|minus|deducted|deducting"
            r"|(?:discount|reduction|deduction)(?: applied)?(?::| of| is)?(?: -)?",
            r"off(?! (?:your|a) (?:next|future) (?:order|purchase))|less|cheaper|lower"
            r"|(?:\w+ )?(?:discount|saving|reduction|deduction)",
        ),
        (
            AmountRole.BASELINE,
            r"from|(?<!^which )was|were|instead of(?: the| your)?(?: usual)?|rather than(?: the)?"
            r"|(?:currently|normally|usually|previously|originally)(?: \w+)?"
            r"|(?<!so you )(?:are|been) paying"
            r"|(?:previous|old|current|standard|usual|original|existing|list)"
            rf"(?: monthly)?(?: price| charge| cost| rate| bill| payment)?{LINK}"
            rf"|order(?: total| value){LINK}|came to|claim (?:for|of)"
            r"|(?:half|part|out|%) of(?: \w+)?"
            r"|you (?:paid|claimed|asked for|requested)|(?:stays?|remains?)(?: at)?"
            r"|\d+ of (?:the|your)(?: original)?",
            r"order|at the moment|at present|currently|to £\d+",
        ),
        (
            AmountRole.OTHER,
            r"(?:reverts?|reverting|returns?|returning|back|ris(?:es?|ing)|increas\w+|up) to"
            rf"|(?:months?|year),? (?:and )?then|pro[ -]?rata\w*(?: \w+)?{LINK}"
            r"|not(?: the)?(?: full)?"
            r"|start(?:s|ing)? at|over",
            r"thereafter|afterwards|after that|pro[ -]?rata|a (?:year|week|day|quarter)|per \w+"
            rf"|{NON_REFUNDABLE_POSTAGE}",
        ),
    )
]


@dataclass(frozen=True)
class Amount:
    pence: int
    role: AmountRole
    is_monthly: bool
    text_before: str
    text_after: str


def find_amounts(
    clauses: Iterable[Clause], role: AmountRole = AmountRole.PRINCIPAL
) -> list[Amount]:
    amounts = (_read_amount(match) for clause in clauses for match in AMOUNT.finditer(clause.text))
    return [amount for amount in amounts if amount.role is role]


def get_unique_pence(amounts: Iterable[Amount]) -> int | None:
    """Return the one value that `amounts` agree on, or None."""
    values = {amount.pence for amount in amounts}
    return values.pop() if len(values) == 1 else None


def _read_amount(match: re.Match[str]) -> Amount:
    text_before = match.string[max(0, match.start() - CONTEXT_LENGTH) : match.start()]
    text_after = match.string[match.end() : match.end() + CONTEXT_LENGTH]
    roles = (
        role
        for role, before, after in ROLE_RULES
        if before.search(text_before) or after.match(text_after)
    )
    is_monthly = bool(match[2] or MONTHLY_LABEL.search(text_before))
    role = next(roles, AmountRole.PRINCIPAL)
    return Amount(int(match[1]), role, is_monthly, text_before, text_after)
