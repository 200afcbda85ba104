"""Extracts the numbers that are not prices: sizes, counts and ages."""

import re

from tuppence.assistant.parsing.amounts import NUMBER
from tuppence.assistant.parsing.bounds import BOUND_PREFIX, BOUND_SUFFIX, Bound, read_bound
from tuppence.search.measurements import AXIS_PATTERN, UNIT_PATTERN

_OTHER_UNITS = (
    r"(?:seater|seat|slice|piece|pc|pack|drawer|door|tier|cup|player|person|berth|tog|lb|oz"
    r"|pint|pound|quart|gallon|volt|lumen|hz|db|mp|carat|ct|star|minute|mile|km|speed|wheel"
    r"|page|degree|gsm|rpm|burner|ply|port)s?|people|man|mins|shelf|shelves|stone|[kpv]"
)
# A stop word, which keeps the words on either side of a size apart.
_PLACEHOLDER = " per "
_START = r"(?<![£\d.a-z])(?<!£\d-)(?<!£\d\d-)"
_QUANTITY_PATTERN = re.compile(
    rf"(?:{BOUND_PREFIX})?(?:between )?{_START}(?:(?P<start>{NUMBER}) ?(?:-|to|and) ?)?"
    rf"(?P<number>{NUMBER})[ -]?(?P<unit>{UNIT_PATTERN}|{_OTHER_UNITS})\b(?!/)"
    rf"(?: (?P<axis>{AXIS_PATTERN})\b)?(?:{BOUND_SUFFIX}(?! ?\d))?"
)
_NAMED_SIZE_PATTERN = re.compile(
    rf"\b(?:size|uk|eu|spf|set of|pack of) ?{NUMBER}\b(?:[-/]\d+\b)?(?![\d.]* ?(?:tog|cm))"
    rf"|{_START}{NUMBER} ?(?:cm|')? ?(?:x|by) ?{NUMBER}(?: ?x ?{NUMBER})?(?: ?(?:cm|mm|m|ft)\b)?"
)
# The size of something else: "a bag that fits my 15 inch laptop".
_OTHER_OBJECT_BEFORE_PATTERN = re.compile(r"\b(?:(?:fits?|holds?|takes?) an?|my|our) $")
_BOUND_WORDS = {
    (Bound.UPPER, True): "under",
    (Bound.UPPER, False): "up to",
    (Bound.LOWER, True): "over",
    (Bound.LOWER, False): "at least",
}
_AXES_BY_COMPARISON = {"taller": "tall", "shorter": "tall", "wider": "wide", "longer": "long"}
_INCH_MARK_PATTERN = re.compile(r"(?<=\d)(?: ?(?:\"|'')|in\b)")
_AGE_PATTERN = re.compile(
    rf"{_START}(?:\d+ ?(?:-|to|and) ?)?(?P<years>\d+)[ -]?(?:years?|yrs?|y/?o)\b(?:[ -]olds?\b)?"
    rf"|{_START}(?:\d+ ?- ?)?(?P<months>\d+)[ -]?months?\b(?:[ -]olds?\b)?"
    r"|\b(?:age[ds]?|turn(?:ing|s|ed)|(?:s?he|who)(?:'?s| is|'ll be| will be)|i'?m"
    r"|(?:kids?|child(?:ren)?|m[ae]n|wom[ae]n|someone|people) (?=under|over))"
    r" ?(?:over |under |nearly |only )?(?P<age>\d\d?)\b(?: ?(?:-|to) ?\d+|\+)?"
    r"|\b\d+ (?:working )?(?:days?|weeks?)\b"
    r"|\b(?:under|over)[ -]\d+'?s\b|\bin (?:his|her|their|my) \d0'?s\b"
)


def extract_age(text: str) -> tuple[int | None, str]:
    """Return the first age in years, and `text` without its ages and durations."""
    ages = (
        0 if match["months"] else int(match["years"] or match["age"])
        for match in _AGE_PATTERN.finditer(text)
        if match["age"] or re.search(r"old|y/?o", match[0])
    )
    remainder = _AGE_PATTERN.sub(lambda match: " birthday , " if "turn" in match[0] else " ", text)
    return next(ages, None), remainder


def extract_sizes(text: str) -> tuple[list[str], str]:
    """Return sizes such as "size 10", "2 slice" and "under 80 cm wide", and the rest of `text`."""
    text = _INCH_MARK_PATTERN.sub(" inch", text)
    sizes = _NAMED_SIZE_PATTERN.findall(text)
    text = _NAMED_SIZE_PATTERN.sub(_PLACEHOLDER, text)
    sizes += [
        _format_quantity(match)
        for match in _QUANTITY_PATTERN.finditer(text)
        if not _OTHER_OBJECT_BEFORE_PATTERN.search(text, 0, match.start())
    ]
    return sizes, _QUANTITY_PATTERN.sub(_PLACEHOLDER, text)


def _format_quantity(match: re.Match[str]) -> str:
    bound = read_bound(match)
    comparison = match["upper"] or match["lower"] or ""
    is_strict = bool(comparison and not match["negation"])
    prefix = f"{match['start']} to" if match["start"] else bound and _BOUND_WORDS[bound, is_strict]
    axis = match["axis"] or _AXES_BY_COMPARISON.get(comparison.partition(" ")[0])
    return " ".join(filter(None, [prefix, match["number"], match["unit"], axis]))
