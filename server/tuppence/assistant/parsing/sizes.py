"""Extracts sizes and counts, such as "28 cm" and "2 slice"."""

import re

from tuppence.assistant.parsing.amounts import NOT_IN_AMOUNT, NUMBER
from tuppence.assistant.parsing.bounds import BOUND_PREFIX, BOUND_SUFFIX, Bound, read_bound
from tuppence.assistant.parsing.patterns import compile_alternatives
from tuppence.search.measurements import AXIS_PATTERN, UNIT_PATTERN

_OTHER_UNITS = (
    r"(?:seater|seat|slice|piece|pc|pack|drawer|door|tier|cup|player|person|berth|tog|lb|oz"
    r"|pint|pound|quart|gallon|volt|lumen|hz|db|mp|carat|ct|star|minute|mile|km|speed|wheel"
    r"|page|degree|gsm|rpm|burner|ply|port)s?|people|man|mins|shelf|shelves|stone|[kpv]"
)
# A stop word, which keeps the words on either side of a size apart.
_PLACEHOLDER = " per "
_QUANTITY_PATTERN = re.compile(
    rf"(?:{BOUND_PREFIX})?(?:between )?{NOT_IN_AMOUNT}"
    rf"(?:(?P<range_start>{NUMBER}) ?(?:-|to|and) ?)?"
    rf"(?P<number>{NUMBER})[ -]?(?P<unit>{UNIT_PATTERN}|{_OTHER_UNITS})\b(?!/)"
    rf"(?: (?P<axis>{AXIS_PATTERN})\b)?"
    # In "4 people max 200", "max" belongs to the next number.
    rf"(?:{BOUND_SUFFIX}(?! ?\d))?"
)
_NAMED_SIZE_PATTERN = compile_alternatives(
    # "Size 12-14", but not "king size 13.5 tog".
    rf"\b(?:size|uk|eu|spf|set of|pack of) ?{NUMBER}\b(?:[-/]\d+\b)?(?![\d.]* ?(?:tog|cm))",
    # "160 x 230 cm".
    rf"{NOT_IN_AMOUNT}{NUMBER} ?(?:cm|')? ?(?:x|by) ?{NUMBER}(?: ?x ?{NUMBER})?"
    r"(?: ?(?:cm|mm|m|ft)\b)?",
)
# The size of something else: "a bag that fits my 15 inch laptop".
_OTHER_OBJECT_BEFORE_PATTERN = re.compile(r"\b(?:(?:fits?|holds?|takes?) an?|my|our) $")
_STRICT_BOUND_WORDS = {Bound.UPPER: "under", Bound.LOWER: "over"}
_INCLUSIVE_BOUND_WORDS = {Bound.UPPER: "up to", Bound.LOWER: "at least"}
_AXES_BY_COMPARISON = {"taller": "tall", "shorter": "tall", "wider": "wide", "longer": "long"}
_INCH_MARK_PATTERN = re.compile(r"(?<=\d)(?: ?(?:\"|'')|in\b)")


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
    comparison = match["upper"] or match["lower"] or ""
    axis = match["axis"] or _AXES_BY_COMPARISON.get(comparison.partition(" ")[0])
    return " ".join(filter(None, [_format_bound(match), match["number"], match["unit"], axis]))


def _format_bound(match: re.Match[str]) -> str | None:
    if match["range_start"]:
        return f"{match['range_start']} to"
    bound = read_bound(match)
    if bound is None:
        return None
    is_strict = (match["upper"] or match["lower"]) and not match["negation"]
    return (_STRICT_BOUND_WORDS if is_strict else _INCLUSIVE_BOUND_WORDS)[bound]
