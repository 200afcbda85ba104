"""Reads whether the words around a number make it an upper or a lower bound."""

import re
from enum import Enum, auto

from tuppence.assistant.parsing.patterns import join_alternatives

_UPPER = (
    r"under(?:neath)?|below|beneath|sub|<=?|≤"
    r"|(?:less|lower|cheaper|smaller|shorter|lighter) th[ae]n"
)
_LOWER = (
    r"over|above|beyond|past|exceed(?:ing|s)?|north of|upwards of|in excess of|>=?|≥"
    r"|(?:more|higher|dearer|pricier|expensive|bigger|wider|taller|longer|heavier) th[ae]n"
)
_NEGATOR = (
    r"no|not|nothing|never|without|nowt|cannot|refuse|reluctant|unwilling|unable|loath|hate|avoid"
    r"|(?:ca|wo|do|does|did|must|[cw]ould|should|is|are|was)n'?t"
)
# A negation reverses a comparison only across these words, so "not gold under £50" is a maximum.
_SPENDING_WORDS = (
    r"want|wanting|wanna|wish|looking|like|willing|prepared|going|to|it|that|really|be|go"
    r"|spend|spending|pay|paying|cost|costs|costing|afford|justify|stretch|anything|any|much|too"
    r"|far|a|penny|rather|ideally|able|prefer|wanted|hoping|more|do|have|got|keen|on|for|one|priced"
)
# A maximum is far more common than a minimum, so "over" is also reversed across these.
_FILLER_WORDS = (
    r"come|add|up|run|set|me|us|back|fork|shell|splash|out|part|with|fancy|blow|think|i|we|am|way"
    r"|can|could|need|plan|planning|intend|manage|possibly|honestly|even|happy|chance|point"
)
_NEGATION = rf"\b(?:{_NEGATOR})" + join_alternatives(
    rf"(?: (?:{_SPENDING_WORDS}))* ",
    rf"(?: (?:{_SPENDING_WORDS}|{_FILLER_WORDS}))* (?={_LOWER})",
)
_MAXIMUM = r"up ?to|max(?:imum)?(?: of| is)?|at (?:the )?(?:very )?most|within|capped at"
_MINIMUM = r"at ?least|min(?:imum)?(?: spend| budget| price)?(?: of| is)?|from|starting (?:at|from)"
_MAXIMUM_SUFFIX = (
    r"(?:or|and) (?:less|under|below|cheaper)|(?:absolute )?max(?:imum)?|tops"
    r"|at (?:the )?(?:very )?most|at a push"
)
_MINIMUM_SUFFIX = (
    r"(?:or|and) (?:more|over|above|up)|upwards|min(?:imum)?|at (?:the very )?least"
    r"|plus(?! (?:deliver|post|p&p|vat|ship))"
)

# Matches the words before a number.
BOUND_PREFIX = (
    join_alternatives(
        rf"(?P<negation>{_NEGATION})?(?<![a-z])(?:(?P<upper>{_UPPER})|(?P<lower>{_LOWER}))",
        rf"\b(?P<maximum>{_MAXIMUM})",
        rf"\b(?P<minimum>{_MINIMUM})",
    )
    + "[ :.-]*"
)
# Matches the words after a number.
BOUND_SUFFIX = (
    rf" ?(?:(?P<maximum_suffix>{_MAXIMUM_SUFFIX})\b|(?P<minimum_suffix>\+|(?:{_MINIMUM_SUFFIX})\b))"
    # In "£20 max £40", "max" belongs to the next amount, unless that has its own suffix.
    r"(?! ?£[\d.]++(?! (?:max|min|tops)))"
)


class Bound(Enum):
    UPPER = auto()
    LOWER = auto()


def read_bound(match: re.Match[str]) -> Bound | None:
    """`match` comes from a pattern that contains BOUND_PREFIX and BOUND_SUFFIX."""
    if match["upper"]:
        return Bound.LOWER if match["negation"] else Bound.UPPER
    if match["lower"]:
        return Bound.UPPER if match["negation"] else Bound.LOWER
    if match["maximum"]:
        return Bound.UPPER
    if match["minimum"] or match["minimum_suffix"]:
        return Bound.LOWER
    return Bound.UPPER if match["maximum_suffix"] else None
