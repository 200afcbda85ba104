"""Extracts a budget from text whose amounts are normalized and whose sizes are removed."""

import re
from decimal import Decimal
from typing import NamedTuple

from tuppence.assistant.parsing.amounts import NUMBER
from tuppence.assistant.parsing.bounds import BOUND_PREFIX, BOUND_SUFFIX, Bound, read_bound
from tuppence.core.money import MAX_AMOUNT_PENCE, calculate_percentage
from tuppence.search.lexicon import STOP_WORDS

# "Around £50" is £40 to £60.
APPROXIMATION_PERCENT = 20
MIN_UNMARKED_POUNDS = 10

_END = r"(?![\da-z%]|\.\d)"
_AMOUNT_PATTERN = re.compile(
    rf"(?:{BOUND_PREFIX})?(?P<about>(?:(?:a?round|about|roughly|approx\w*\.?|circa|~) ?)+)?"
    rf"(?P<between>between )?(?P<sign>£)?(?<![\da-z])(?<!\d\.)(?P<first>{NUMBER})"
    r"(?: ?(?:-|/(?=£)|to|up to|(?(between)(?:and|&)"
    rf"|or)) ?(?P<second_sign>£)?(?P<second>{NUMBER}))?"
    rf"(?P<ish>[ -]?(?:ish|odd|or so|or thereabouts|give or take|mark))?{_END}(?:{BOUND_SUFFIX})?"
)
_BUDGET_BEFORE_PATTERN = re.compile(
    r"\b(?:budget(?:'?s)?|limit(?:'?s)?|ceiling|cap|spend|afford|stretch|pay|price(?: range)?"
    r"|make (?:it|that))(?:[ :=]+(?:is|of|to|at|only|just|say|maybe|would be))*[ :=]*$"
)
_BUDGET_AFTER_PATTERN = re.compile(
    r" ?(?:budget|limit|to (?:spend|spare|play with)|is all (?:i|we)\b"
    r"|is (?:my|the|our) (?:\w+ )?(?:budget|limit|max|most|ceiling))"
)
_FUNDS_BEFORE_PATTERN = re.compile(r"\b(?:got|have|saved|collected|raised|whip\w*)(?: only)? $")
# The price of something else: "my last one cost £90", "£10 off".
_OTHER_PRICE_BEFORE_PATTERN = re.compile(
    r"(?:\b(?:paid|spent|wasted|(?<!budget )was|were|rrp|quoted|charged|cost (?:me|us))"
    r"|\b(?:last|old|previous|which|mine)\b[^,.;]* cost|\b(?:saw|seen|bought)\b[^,.;]* (?:for|at))"
    r"(?: (?:me|us|like|nearly|only|just))* $"
)
_OTHER_PRICE_AFTER_PATTERN = re.compile(r" (?:off\b|(?:is|was) (?:\w+ ){0,2}too )")
_REJECTED_MINIMUM_PATTERN = re.compile(
    rf"(?:over|above|more than) (£?{NUMBER}) (?:is|would be) (?:too \w+|out)\b"
)
_MODEL_NAME_BEFORE_PATTERN = re.compile(r"\b(?:air|pro) $")
_CAPACITY_BEFORE_PATTERN = re.compile(
    r"\b(?:seat|sleep|serve|hold|fit|feed|size|rated)(?:s|ing)? $"
)
_NEXT_WORD_PATTERN = re.compile(r"(?<=\d) ([a-z]+)")


class Budget(NamedTuple):
    min_pence: int | None = None
    max_pence: int | None = None


def extract_budget(text: str) -> tuple[Budget, str]:
    """A later amount overrides an earlier one, as in "under £100, no, under £75"."""
    budget = Budget()
    remainder = text = _REJECTED_MINIMUM_PATTERN.sub(r"under \1", text)
    for match in filter(_is_money, _AMOUNT_PATTERN.finditer(text)):
        start, end = match.span()
        remainder = remainder[:start] + ",".ljust(end - start) + remainder[end:]
        if not (
            _OTHER_PRICE_BEFORE_PATTERN.search(text, 0, start)
            or _OTHER_PRICE_AFTER_PATTERN.match(text, end)
        ):
            budget = merge_budgets(budget, _read_budget(match))
    return budget, remainder


def merge_budgets(earlier: Budget, later: Budget) -> Budget:
    """Keep a bound of `earlier` unless `later` replaces or contradicts it."""
    min_pence = earlier.min_pence if later.min_pence is None else later.min_pence
    max_pence = earlier.max_pence if later.max_pence is None else later.max_pence
    is_contradictory = min_pence is not None and max_pence is not None and min_pence >= max_pence
    return later if is_contradictory and later != Budget() else Budget(min_pence, max_pence)


def _is_money(match: re.Match[str]) -> bool:
    if match["sign"] or match["second_sign"] or _is_called_budget(match):
        return True
    if match["maximum"] and _MODEL_NAME_BEFORE_PATTERN.search(match.string, 0, match.start()):
        return False
    if match["minimum"] == "from" and not match["second"]:
        return False
    if _is_count(match):
        return False
    has_cue = read_bound(match) or match["second"] or match["about"] or match["ish"]
    return bool(has_cue) and match["minimum_suffix"] not in ("+", "plus")


def _is_count(match: re.Match[str]) -> bool:
    """True for "sleeps up to 4" and "at least 20 pens", but not for "under 50 headphones"."""
    if _CAPACITY_BEFORE_PATTERN.search(match.string, 0, match.start()):
        return True
    next_word = _NEXT_WORD_PATTERN.match(match.string, match.end())
    if next_word is None or next_word[1] in STOP_WORDS:
        return False
    return read_bound(match) is Bound.LOWER or Decimal(match["first"]) < MIN_UNMARKED_POUNDS


def _is_called_budget(match: re.Match[str]) -> bool:
    return bool(
        _BUDGET_BEFORE_PATTERN.search(match.string, 0, match.start())
        or _BUDGET_AFTER_PATTERN.match(match.string, match.end())
    )


def _read_budget(match: re.Match[str]) -> Budget:
    pence = _convert_to_pence(match["first"])
    bound = read_bound(match)
    if match["second"]:
        lower_pence, upper_pence = sorted([pence, _convert_to_pence(match["second"])])
        return Budget(None if match["upper"] else lower_pence, upper_pence)
    if bound is Bound.LOWER:
        return Budget(min_pence=pence)
    is_ceiling = (
        bound
        or _is_called_budget(match)
        or _FUNDS_BEFORE_PATTERN.search(match.string, 0, match.start())
    )
    if (match["about"] or match["ish"]) and not is_ceiling:
        margin_pence = calculate_percentage(pence, APPROXIMATION_PERCENT)
        return Budget(pence - margin_pence, pence + margin_pence)
    return Budget(max_pence=pence)


def _convert_to_pence(pounds: str) -> int:
    return min(int(Decimal(pounds) * 100), MAX_AMOUNT_PENCE)
