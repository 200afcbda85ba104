"""Extracts ages, and removes the durations that resemble them."""

import re

from tuppence.assistant.parsing.amounts import NOT_IN_AMOUNT
from tuppence.assistant.parsing.patterns import compile_alternatives, join_alternatives

_AGE_CUE = join_alternatives(
    r"age[ds]?|turn(?:ing|s|ed)|i'?m",
    r"(?:s?he|who)(?:'?s| is|'ll be| will be)",
    r"(?:kids?|child(?:ren)?|m[ae]n|wom[ae]n|someone|people) (?=under|over)",
)
_AGE_OR_DURATION_PATTERN = compile_alternatives(
    # "3-5 year olds", "7yo" and "25 years".
    rf"{NOT_IN_AMOUNT}(?:\d+ ?(?:-|to|and) ?)?(?P<years>\d+)[ -]?(?:years?|yrs?|y/?o)\b"
    r"(?:[ -]old(?:'?s)?\b)?",
    # "6 month old" and "3-6 months".
    rf"{NOT_IN_AMOUNT}(?:\d+ ?- ?)?(?P<months>\d+)[ -]?months?\b(?:[ -]olds?\b)?",
    # "She's nearly 5" and "ages 8-12".
    rf"\b{_AGE_CUE} ?(?:over |under |nearly |only )?(?P<cued_years>\d\d?)\b"
    r"(?: ?(?:-|to) ?\d+|\+)?",
    r"\b\d+ (?:working )?(?:days?|weeks?)\b",
    r"\b(?:under|over)[ -]\d+'?s\b",
    r"\bin (?:his|her|their|my) \d0'?s\b",
)
_OLD_PATTERN = re.compile(r"old|y/?o")


def extract_age(text: str) -> tuple[int | None, str]:
    """Return the first age in years, and `text` without its ages and durations."""
    ages = map(_read_age, _AGE_OR_DURATION_PATTERN.finditer(text))
    age = next((age for age in ages if age is not None), None)
    return age, _AGE_OR_DURATION_PATTERN.sub(_replace_match, text)


def _read_age(match: re.Match[str]) -> int | None:
    if match["cued_years"]:
        return int(match["cued_years"])
    if not _OLD_PATTERN.search(match[0]):
        return None
    return 0 if match["months"] else int(match["years"])


def _replace_match(match: re.Match[str]) -> str:
    """The words "turning 5" also name the occasion, which a later step reads."""
    return " birthday , " if "turn" in match[0] else " "
