"""Extracts what a message says about the cards already shown."""

import re
from enum import Enum, auto
from typing import NamedTuple

from tuppence.assistant.parsing.patterns import compile_alternatives, compile_phrases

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


_REFERENCE_PATTERN = compile_alternatives(
    # "The second", "like 2nd" or just "last one", but not "the first time".
    r"(?<!\d for )\b(?:the |^(?=\w+(?: one)?$)|(?<=like ))"
    rf"(?:(?P<ordinal>{'|'.join(ORDINALS)}|last)|(?P<digit>[1-6])(?:st|nd|rd|th))\b"
    r"(?! (?:time|day|week|year|birthday|anniversary|floor|minute|of|aid)\b)"
    # An earlier purchase: "£90 for the last one", "the last one broke".
    r"(?! one (?:was|cost|broke|died|lasted)\b)(?: one)?",
    r"(?:\bnumber |\bno\. ?|#)(?P<number>[1-6])\b",
    # "The blue one".
    r"\bthe (?!cheap|best|old|same|other|last)(?P<description>[a-z]+(?: [a-z]+)?) one\b",
    # A pronoun means the first card.
    r"\b(?:that|this) one\b",
    r"(?:(?<=more like )|(?<=ll take )|(?<=^is )|(?<=^does )|(?<=^buy )|(?<=^add ))"
    r"(?:it|that|this)\b",
)
# Replaces the reference, so that the patterns below need not repeat its forms. A message is in
# lower case, so it cannot contain this.
_CARD = "CARD"
_REJECTION = r"(?:not|no|don'?t (?:like|want)|hate|not keen on|anything but|except)"
_TOO = r"(?<!not )(?<!nothing )(?<!anything )too"
# "Cheaper than £30" is a budget, whereas "cheaper than that" is a follow-up.
_NO_LIMIT = rf"\b(?! than (?!{_CARD}|(?:the|that|this|these|those|them)\b))"
# The first action that matches applies.
_ACTION_PATTERNS = {
    Action.COMPARE: compile_phrases("compare|difference"),
    Action.CHEAPER: compile_phrases(
        rf"(?<!or )(?<!no )(?:cheaper|less (?:expensive|pricey|money)){_NO_LIMIT}",
        rf"(?:more affordable|lower price){_NO_LIMIT}",
        rf"{_TOO} (?:expensive|pricey|dear|much$)",
        r"(?:bit|little) (?:steep|pricey)",
    ),
    Action.MORE_EXPENSIVE: compile_phrases(
        rf"(?<!no )(?:more (?:expensive|premium|upmarket)|dearer|pricier){_NO_LIMIT}",
        rf"(?<!no )(?:posher|fancier|higher end|better quality){_NO_LIMIT}",
    ),
    Action.LARGER: compile_phrases(
        rf"(?:bigger|larger|taller){_NO_LIMIT}",
        r"an? (?:big|large|tall) one",
        rf"{_TOO} (?:small|short|little|tiny)",
    ),
    Action.SMALLER: compile_phrases(
        rf"(?:smaller|shorter){_NO_LIMIT}",
        r"a small one",
        rf"{_TOO} (?:big|large|tall|bulky)",
    ),
    Action.EXCLUDE_BRAND: compile_phrases(
        rf"{_REJECTION} (?:from )?(?:that|this|{_CARD}'?s) (?:brand|make|maker)s?",
        r"(?:different|another|other) (?:brand|make|maker)s?",
    ),
    Action.EXCLUDE_COLOR: compile_phrases(
        rf"{_REJECTION} (?:that|this|the) colou?rs?",
        r"(?:different|another|other) colou?rs?",
    ),
    Action.EXCLUDE_PRODUCT: compile_phrases(rf"(?:{_REJECTION}|remove|hide) {_CARD}"),
    Action.SIMILAR: compile_phrases(
        rf"(?:like|love|prefer|similar to|same as|to match) {_CARD}",
        r"similar(?! to)",
    ),
    Action.CLEAR_BUDGET: compile_phrases(
        r"any (?:price|budget)|no (?:budget|price limit)|money(?:'?s| is)? no object",
        r"(?:forget|ignore|remove|drop) (?:the|my) budget",
    ),
    Action.CLEAR_COLOR: compile_phrases(r"any colou?r(?! (?:but|except|apart|other|bar))"),
    Action.NEXT_PAGE: compile_alternatives(
        r"\b(?:show(?: me)?|see|any|some|few|got) (?:more|others)(?= ?(?:$|[,.!?]|please|like th))",
        r"\b(?:more|other|different) (?:options|ideas|ones)",
        r"\b(?:anything|something|what) else",
        r"\bnone of (?:these|those|them)",
        rf"\b{_REJECTION} (?:any of )?(?:these|those|them)$",
        r"^(?:more|next|others|another|more like these)(?: please)?\W*$",
    ),
    Action.SUMMARIZE_REVIEWS: compile_phrases(
        r"do (?:the )?(?:reviews|reviewers|owners|people) (?:say|think)",
        r"are (?:the|its) reviews(?: like)?",
        rf"reviews (?:of|for|on) {_CARD}",
        rf"{_CARD} any good",
    ),
    Action.DESCRIBE: re.compile(_CARD),
}


class FollowUp(NamedTuple):
    action: Action | None = None
    # The card referred to: its index, or words from "the blue one".
    card: int | str | None = None


def extract_follow_up(text: str) -> tuple[FollowUp, str]:
    reference = _REFERENCE_PATTERN.search(text)
    marked_text = _REFERENCE_PATTERN.sub(_CARD, text, count=1)
    for action, pattern in _ACTION_PATTERNS.items():
        remainder, match_count = pattern.subn(" ", marked_text)
        if match_count:
            card = _read_reference(reference) if reference else None
            return FollowUp(action, card), remainder.replace(_CARD, " ")
    return FollowUp(), text


def _read_reference(match: re.Match[str]) -> int | str:
    if match["ordinal"]:
        return -1 if match["ordinal"] == "last" else ORDINALS.index(match["ordinal"])
    return match["description"] or int(match["digit"] or match["number"] or 1) - 1
