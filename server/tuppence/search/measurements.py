"""Compares a requested size, such as "under 80 cm wide", with a product's stated sizes."""

import math
import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from tuppence.search.words import normalize_text

# A size without a bound matches within this fraction, which absorbs rounded conversions.
SIZE_TOLERANCE = 0.02

# Unit to its base unit and the factor that converts to it.
_UNITS = {
    unit: (base_unit, factor)
    for units, base_unit, factor in [
        ("mm", "cm", 0.1),
        ("cm", "cm", 1),
        ("m metre metres", "cm", 100),
        ("inch inches", "cm", 2.54),
        ("ft foot feet", "cm", 30.48),
        ("ml", "ml", 1),
        ("l litre litres liter liters", "ml", 1000),
        ("g gram grams", "g", 1),
        ("kg kilo kilos", "g", 1000),
        ("hour hours hr hrs", "hour", 1),
        ("w watt watts", "w", 1),
        ("mah", "mah", 1),
        ("gb", "gb", 1),
        ("tb", "gb", 1000),
    ]
    for unit in units.split()
}
UNIT_PATTERN = "|".join(sorted(_UNITS, key=len, reverse=True))

# The adjective in a request, to the words that label that dimension on a product.
_AXIS_PATTERNS = {
    "wide": "wide|width|diameter|across",
    "tall": "tall|high|height",
    "high": "tall|high|height",
    "deep": "deep|depth",
    "long": "long|length",
    "thick": "thick",
}
AXIS_PATTERN = "|".join(_AXIS_PATTERNS)

_MAIN_SIZE_SUFFIXES = {
    "capacity": "",
    "height": " tall",
    "diameter": " wide",
    "width": " wide",
    "size": "",
}

_NUMBER = r"\d+(?:\.\d+)?"
_QUANTITY_PATTERN = re.compile(rf"({_NUMBER})[ -]?({UNIT_PATTERN})\b")
_SIZE_PATTERN = re.compile(
    rf"(?:(?P<bound>under|up to|over|at least) |(?P<lower>{_NUMBER}) to )?(?P<number>{_NUMBER})"
    rf" (?P<unit>{UNIT_PATTERN})(?: (?P<axis>{AXIS_PATTERN}))?"
)


@dataclass(frozen=True)
class SizeRange:
    base_unit: str
    minimum: float
    maximum: float
    axis_pattern: str


def parse_size_range(text: str) -> SizeRange | None:
    """Parse "28 cm", "20 to 30 litres", "over 2 kg" or "under 80 cm wide"."""
    match = _SIZE_PATTERN.fullmatch(text)
    if match is None:
        return None
    base_unit, factor = _UNITS[match["unit"]]
    value = float(match["number"]) * factor
    if match["lower"]:
        minimum, maximum = float(match["lower"]) * factor, value
    elif match["bound"]:
        minimum, maximum = {
            "under": (0, math.nextafter(value, 0)),
            "up to": (0, value),
            "over": (math.nextafter(value, math.inf), math.inf),
            "at least": (value, math.inf),
        }[match["bound"]]
    else:
        minimum, maximum = value * (1 - SIZE_TOLERANCE), value * (1 + SIZE_TOLERANCE)
    return SizeRange(base_unit, minimum, maximum, _AXIS_PATTERNS.get(match["axis"], ""))


def read_main_size(attributes: dict[str, Any]) -> str | None:
    """Return the size by which a product is bigger than another: "350 ml" or "28 cm tall"."""
    for label, suffix in _MAIN_SIZE_SUFFIXES.items():
        for name, value in attributes.items():
            if label in name.lower() and (match := _QUANTITY_PATTERN.search(str(value).lower())):
                return f"{match[1]} {match[2]}{suffix}"
    return None


def find_size_statement(size: SizeRange, statements: Iterable[str]) -> str | None:
    """Return the first of `statements`, such as "Width: 45 cm", with a quantity within `size`."""
    for statement in statements:
        text = normalize_text(statement)
        if not re.search(size.axis_pattern, text):
            continue
        for number, unit in _QUANTITY_PATTERN.findall(text):
            base_unit, factor = _UNITS[unit]
            value = float(number) * factor
            if base_unit == size.base_unit and size.minimum <= value <= size.maximum:
                return statement
    return None
