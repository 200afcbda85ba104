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
    # Not the verb in "you are all set up".
    r"(?<!all )(?<!now )(?<!been )(?<!is )(?<!you )"
    r"(?:set[ -]?up|activation|installation|connection|up-?front|joining|admin)"
    r"(?: fee| cost| charge)?"
)
FINAL_PAYMENT = r"(?:final|last|closing|one more) (?:monthly )?(?:payment|bill|charge|direct debit)"
NON_REFUNDABLE_POSTAGE = (
    r"(?:postage|delivery|shipping)(?: \w+)? (?:is|are) (?:not |non-)refundable"
)
# What joins a label to its sum: "a fee of just £5".
LINK = r"(?::| of| is| was| will be| would be| comes to| at)?(?: just| only| an?| the| your)?"


@dataclass(frozen=True)
class RoleRule:
    role: AmountRole
    before: re.Pattern[str]
    after: re.Pattern[str]


def _compile_rule(role: AmountRole, *, before: list[str], after: list[str]) -> RoleRule:
    """The rule applies if one of `before` precedes the sum, or one of `after` follows it."""
    return RoleRule(
        role,
        before=re.compile(rf"\b(?:{'|'.join(before)})[ (]*$"),
        after=re.compile(rf"\)? (?:{'|'.join(after)})\b"),
    )


# The first rule that matches wins.
ROLE_RULES = [
    _compile_rule(
        AmountRole.EXIT_FEE,
        before=[rf"(?<!no ){EXIT_FEE}[^£,]{{0,30}}", r"you (?:still |will )?owe"],
        after=[rf"(?:in )?{EXIT_FEE}"],
    ),
    _compile_rule(
        AmountRole.SETUP_COST,
        before=[rf"{SETUP_COST}{LINK}"],
        after=[rf"(?:one-off |for |to )?{SETUP_COST}"],
    ),
    _compile_rule(
        AmountRole.FINAL_PAYMENT,
        before=[rf"{FINAL_PAYMENT}{LINK}"],
        after=[rf"(?:[^£,]{{0,35}}(?:is|was|be) (?:your|the) )?{FINAL_PAYMENT}"],
    ),
    _compile_rule(
        AmountRole.RISE,
        before=[
            r"(?:ris(?:es?|ing)|increas(?:e[sd]?|ing)|go(?:es|ing)? up)(?:[^£,]{0,20} (?:by|of))?"
        ],
        after=[r"(?:annual |yearly )?(?:price )?(?:rise|increase)|more"],
    ),
    _compile_rule(
        AmountRole.DISCOUNT,
        before=[
            rf"(?<!overcharged )by|sav(?:e|es|ings?)(?: you)?{LINK}|less|minus|deducted|deducting",
            r"(?:discount|reduction|deduction)(?: applied)?(?::| of| is)?(?: -)?",
        ],
        after=[
            r"off(?! (?:your|a) (?:next|future) (?:order|purchase))|less|cheaper|lower",
            r"(?:\w+ )?(?:discount(?! code)|saving|reduction|deduction)",
        ],
    ),
    _compile_rule(
        AmountRole.BASELINE,
        before=[
            # The old price.
            r"from|(?<!^which )was|were|instead of(?: the| your)?(?: usual)?|rather than(?: the)?",
            r"(?:currently|normally|usually|previously|originally)(?: \w+)?",
            r"(?<!so you )(?:are|been) paying",
            r"(?:previous|old|current|standard|usual|original|existing|list)"
            rf"(?: monthly)?(?: price| charge| cost| rate| bill| payment)?{LINK}",
            # The order or the claim.
            rf"order(?: total| value){LINK}|came to|claim (?:for|of)",
            r"(?:half|part|out|%) of(?: \w+)?",
            r"you (?:paid|claimed|asked for|requested)|(?:stays?|remains?)(?: at)?",
            r"\d+ of (?:the|your)(?: original)?",
        ],
        after=[r"order|at the moment|at present|currently|to £\d+"],
    ),
    # A later price, a rate for another period, or a sum that is ruled out.
    _compile_rule(
        AmountRole.OTHER,
        before=[
            r"(?:reverts?|reverting|returns?|returning|back|ris(?:es?|ing)|increas\w+|up) to",
            rf"(?:months?|year),? (?:and )?then|pro[ -]?rata\w*(?: \w+)?{LINK}",
            r"not(?: the)?(?: full)?|start(?:s|ing)? at|over",
        ],
        after=[
            r"thereafter|afterwards|after that|pro[ -]?rata|a (?:year|week|day|quarter)|per \w+",
            NON_REFUNDABLE_POSTAGE,
        ],
    ),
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
        rule.role
        for rule in ROLE_RULES
        if rule.before.search(text_before) or rule.after.match(text_after)
    )
    is_monthly = bool(match[2] or MONTHLY_LABEL.search(text_before))
    role = next(roles, AmountRole.PRINCIPAL)
    return Amount(int(match[1]), role, is_monthly, text_before, text_after)
