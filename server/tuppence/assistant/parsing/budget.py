"""Extracts a budget from text whose amounts are normalized and whose sizes are removed."""

import re
from decimal import Decimal
from typing import NamedTuple

from tuppence.assistant.parsing.amounts import NUMBER
from tuppence.assistant.parsing.bounds import BOUND_PREFIX, BOUND_SUFFIX, Bound, read_bound
from tuppence.assistant.parsing.patterns import compile_alternatives, join_alternatives
from tuppence.core.money import MAX_AMOUNT_PENCE, calculate_percentage
from tuppence.search.lexicon import STOP_WORDS

# "Around £50" is £40 to £60.
APPROXIMATION_PERCENT = 20
# A smaller number without a pound sign, before a noun, is a count.
MIN_UNMARKED_POUNDS = 10
# How many characters before an amount are searched for a cue.
MAX_CUE_LENGTH = 120

# The parts of "no more than about £20 to £30ish max", in order.
_AMOUNT_PATTERN = re.compile(
    rf"(?:{BOUND_PREFIX})?"
    r"(?P<about>(?:(?:a?round|about|roughly|approx\w*\.?|circa|~) ?)+)?"
    r"(?P<between>between )?"
    rf"(?P<sign>£)?(?<![\da-z])(?<!\d\.)(?P<first>{NUMBER})"
    # "And" joins a range only after "between", and "or" only without it.
    r"(?: ?(?:-|/(?=£)|to|up to|(?(between)(?:and|&)|or)) ?"
    rf"(?P<second_sign>£)?(?P<second>{NUMBER}))?"
    r"(?P<ish>[ -]?(?:ish|odd|or so|or thereabouts|give or take|mark))?"
    # The number does not continue as "1080p", "70%" or "2.5".
    r"(?![\da-z%]|\.\d)"
    rf"(?:{BOUND_SUFFIX})?"
)
# A "before" pattern must end where the amount starts, and an "after" one starts where it ends.
_BUDGET_BEFORE_PATTERN = re.compile(
    r"\b(?:budget(?:'?s)?|limit(?:'?s)?|ceiling|cap|spend|afford|stretch|pay|price(?: range)?"
    r"|make (?:it|that))"
    r"(?:[ :=]+(?:is|of|to|at|only|just|say|maybe|would be))*[ :=]*$"
)
_BUDGET_AFTER_PATTERN = compile_alternatives(
    r" ?(?:budget|limit|to (?:spend|spare|play with))",
    r" ?(?:ceiling|(?:in )?total|all in|the pair)(?= ?(?:$|[,.;!?]))",
    r" ?is all (?:i|we)\b",
    r" ?is (?:my|the|our) (?:\w+ )?(?:budget|limit|max|most|ceiling)",
)
_FUNDS_BEFORE_PATTERN = re.compile(r"\b(?:got|have|saved|collected|raised)(?: only)? $")
_COLLECTION_PATTERN = re.compile(r"\bwhip(?:ped)?[ -]a?round\b")
# The price of something else: "my last one cost £90", "£10 off".
_OTHER_PRICE_CUE = join_alternatives(
    r"paid|spent|wasted|(?<!budget )was|were|rrp|quoted|charged|cost (?:me|us)",
    r"(?:last|old|previous|which|mine)\b[^,.;]* cost",
    r"(?:saw|seen|bought)\b[^,.;]* (?:for|at)",
)
_OTHER_PRICE_BEFORE_PATTERN = re.compile(
    rf"\b{_OTHER_PRICE_CUE}(?: (?:me|us|like|nearly|only|just))* $"
)
_OTHER_PRICE_AFTER_PATTERN = re.compile(r" (?:off\b|(?:is|was) (?:\w+ ){0,2}too )")
_REJECTED_MINIMUM_PATTERN = re.compile(
    rf"(?:over|above|more than) (£?{NUMBER}) (?:is|would be) (?:too \w+|out)\b"
)
# "Air max 90" and "pro max 15".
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
    text = _REJECTED_MINIMUM_PATTERN.sub(r"under \1", _COLLECTION_PATTERN.sub("collected", text))
    budget, remainder = Budget(), text
    for match in filter(_is_money, _AMOUNT_PATTERN.finditer(text)):
        if not _is_other_price(match):
            budget = merge_budgets(budget, _read_budget(match))
        # The padding keeps later matches' indexes valid.
        start, end = _find_budget_span(match)
        remainder = remainder[:start] + ",".ljust(end - start) + remainder[end:]
    return budget, remainder


def merge_budgets(earlier: Budget, later: Budget) -> Budget:
    """Keep a bound of `earlier` unless `later` replaces or contradicts it."""
    min_pence = earlier.min_pence if later.min_pence is None else later.min_pence
    max_pence = earlier.max_pence if later.max_pence is None else later.max_pence
    is_contradictory = min_pence is not None and max_pence is not None and min_pence >= max_pence
    return later if is_contradictory and later != Budget() else Budget(min_pence, max_pence)


def _is_money(match: re.Match[str]) -> bool:
    """A number without a pound sign needs a cue, such as "under". "Plus" is too weak a cue."""
    if match["sign"] or match["second_sign"] or _is_called_budget(match):
        return True
    if match["maximum"] and _match_before(_MODEL_NAME_BEFORE_PATTERN, match):
        return False
    if match["minimum"] == "from" and not match["second"]:
        return False
    if _is_count(match):
        return False
    has_cue = read_bound(match) or match["second"] or match["about"] or match["ish"]
    return bool(has_cue) and match["minimum_suffix"] not in ("+", "plus")


def _is_count(match: re.Match[str]) -> bool:
    """True for "sleeps up to 4" and "at least 20 pens", but not for "under 50 headphones"."""
    if _match_before(_CAPACITY_BEFORE_PATTERN, match):
        return True
    next_word = _match_after(_NEXT_WORD_PATTERN, match)
    if next_word is None or next_word[1] in STOP_WORDS:
        return False
    return read_bound(match) is Bound.LOWER or Decimal(match["first"]) < MIN_UNMARKED_POUNDS


def _is_other_price(match: re.Match[str]) -> bool:
    return bool(
        _match_before(_OTHER_PRICE_BEFORE_PATTERN, match)
        or _match_after(_OTHER_PRICE_AFTER_PATTERN, match)
    )


def _is_called_budget(match: re.Match[str]) -> bool:
    return _find_budget_span(match) != match.span()


def _find_budget_span(match: re.Match[str]) -> tuple[int, int]:
    """Extend the amount's span over the words that call it a budget."""
    before = _match_before(_BUDGET_BEFORE_PATTERN, match)
    after = _match_after(_BUDGET_AFTER_PATTERN, match)
    return (before or match).start(), (after or match).end()


def _match_before(pattern: re.Pattern[str], amount: re.Match[str]) -> re.Match[str] | None:
    return pattern.search(amount.string, max(amount.start() - MAX_CUE_LENGTH, 0), amount.start())


def _match_after(pattern: re.Pattern[str], amount: re.Match[str]) -> re.Match[str] | None:
    return pattern.match(amount.string, amount.end())


def _read_budget(match: re.Match[str]) -> Budget:
    pence = _convert_to_pence(match["first"])
    bound = read_bound(match)
    if match["second"]:
        lower_pence, upper_pence = sorted([pence, _convert_to_pence(match["second"])])
        return Budget(None if match["upper"] else lower_pence, upper_pence)
    if bound is Bound.LOWER:
        return Budget(min_pence=pence)
    is_maximum = bound or _is_called_budget(match) or _match_before(_FUNDS_BEFORE_PATTERN, match)
    if (match["about"] or match["ish"]) and not is_maximum:
        margin_pence = calculate_percentage(pence, APPROXIMATION_PERCENT)
        return Budget(pence - margin_pence, pence + margin_pence)
    return Budget(max_pence=pence)


def _convert_to_pence(pounds: str) -> int:
    return min(int(Decimal(pounds) * 100), MAX_AMOUNT_PENCE)
