"""Extracts what a message says about the cards already shown."""

import re
from enum import Enum, auto
from typing import NamedTuple

ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth"]


class Action(Enum):
    COMPARE = auto()
    CHEAPER = auto()
    MORE_EXPENSIVE = auto()
    LARGER = auto()
    SMALLER = auto()
    EXCLUDE_BRAND = auto()
    EXCLUDE_COLOR = auto()
    EXCLUDE_PRODUCT = auto()
    SIMILAR = auto()
    NEXT_PAGE = auto()
    CLEAR_BUDGET = auto()
    CLEAR_COLOR = auto()
    SUMMARIZE_REVIEWS = auto()
    DESCRIBE = auto()


_REFERENCE_PATTERN = re.compile(
    rf"\b(?:the |^(?=\w+(?: one)?$)|(?<=like ))"
    rf"(?:(?P<ordinal>{'|'.join(ORDINALS)}|last)|(?P<digit>[1-6])(?:st|nd|rd|th))\b"
    r"(?! (?:time|day|week|year|birthday|anniversary|floor|minute|of|aid)\b)(?: one)?"
    r"|(?:\bnumber |\bno\. ?|#)(?P<number>[1-6])\b"
    r"|\bthe (?!cheap|best|old|same|other)(?P<description>[a-z]+(?: [a-z]+)?) one\b"
    r"|\b(?:that|this) one\b|(?<=more like )(?:that|this|it)\b"
    r"|(?:(?<=^is )|(?<=^does )|(?<=ll take )|(?<=^buy )|(?<=^add ))(?:it|that|this)\b"
)
# Replaces the reference, so that the patterns below need not repeat its forms.
_CARD = "<card>"
_REJECTION = r"(?:not|no|don'?t (?:like|want)|hate|not keen on|anything but|except)"
_TOO = r"(?<!not )(?<!nothing )(?<!anything )too"
# "Cheaper than £30" is a budget, whereas "cheaper than that" is a follow-up.
_NO_LIMIT = r"(?! than (?!<|th[aeio]\w{,2}\b))"
_ACTION_PATTERNS = {
    Action.COMPARE: r"\b(?:compare|difference)\b",
    Action.CHEAPER: (
        r"\b(?<!or )(?<!no )(?:cheaper|less (?:expensive|pricey|money)|more affordable|lower price"
        rf"|{_TOO} (?:expensive|pricey|dear|much$)|(?:bit"
        r"|little) (?:steep|pricey))"
        rf"\b{_NO_LIMIT}"
    ),
    Action.MORE_EXPENSIVE: (
        r"\b(?<!no )(?:more (?:expensive|premium|upmarket)|dearer|pricier|posher|fancier|higher end"
        rf"|better quality)\b{_NO_LIMIT}"
    ),
    Action.LARGER: (
        rf"\b(?:bigger|larger|taller|an? (?:big|large|tall) one|{_TOO} (?:small|short|little"
        rf"|tiny))\b{_NO_LIMIT}"
    ),
    Action.SMALLER: (
        rf"\b(?:smaller|shorter|a small one|{_TOO} (?:big|large|tall"
        rf"|bulky))\b{_NO_LIMIT}"
    ),
    Action.EXCLUDE_BRAND: (
        rf"\b(?:{_REJECTION} (?:from )?(?:that|this|{_CARD}'?s)|different|another|other)"
        r" (?:brand|make|maker)s?\b"
    ),
    Action.EXCLUDE_COLOR: (
        rf"\b(?:{_REJECTION} (?:that|this|the)|different|another"
        r"|other) colou?rs?\b"
    ),
    Action.EXCLUDE_PRODUCT: rf"\b(?:{_REJECTION}|remove|hide) {_CARD}",
    Action.SIMILAR: (
        rf"\b(?:like|love|prefer|similar to|same as|to match) {_CARD}"
        r"|\bsimilar\b(?! to)"
    ),
    Action.CLEAR_BUDGET: (
        r"\b(?:any (?:price|budget)|no (?:budget|price limit)|money(?:'?s| is)? no object"
        r"|(?:forget|ignore|remove|drop) (?:the|my) budget)\b"
    ),
    Action.CLEAR_COLOR: r"\bany colou?r\b(?! (?:but|except|apart|other|bar))",
    Action.NEXT_PAGE: (
        r"\b(?:(?:show(?: me)?|see|any|some|few|got) (?:more|others)(?= ?(?:$|[,.!?]"
        r"|please|like th))"
        r"|(?:more|other|different) (?:options|ideas|ones)|(?:anything|something|what) else"
        rf"|none of (?:these|those|them)|{_REJECTION} (?:any of )?(?:these|those|them)$)"
        r"|^(?:more|next|others|another|more like these)(?: please)?\W*$"
    ),
    Action.SUMMARIZE_REVIEWS: (
        r"\bdo (?:the )?(?:reviews|reviewers|owners|people) (?:say|think)\b"
        rf"|\bare (?:the|its) reviews(?: like)?\b|\breviews (?:of|for|on) {_CARD}|{_CARD} any good"
    ),
    Action.DESCRIBE: _CARD,
}


class FollowUp(NamedTuple):
    action: Action | None = None
    # The card referred to: its index, or words from "the blue one".
    card: int | str | None = None


def extract_follow_up(text: str) -> tuple[FollowUp, str]:
    reference = _REFERENCE_PATTERN.search(text)
    marked_text = _REFERENCE_PATTERN.sub(_CARD, text, count=1)
    for action, pattern in _ACTION_PATTERNS.items():
        remainder, match_count = re.subn(pattern, " ", marked_text)
        if match_count:
            card = _read_reference(reference) if reference else None
            return FollowUp(action, card), remainder.replace(_CARD, " ")
    return FollowUp(), text


def _read_reference(match: re.Match[str]) -> int | str:
    if match["ordinal"]:
        return -1 if match["ordinal"] == "last" else ORDINALS.index(match["ordinal"])
    return match["description"] or int(match["digit"] or match["number"] or 1) - 1
