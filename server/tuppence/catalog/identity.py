"""Normalizes what identifies a product, so that retailers' spellings compare equal."""

import re
import unicodedata
from contextlib import suppress
from decimal import Decimal

GTIN_LENGTH = 14
MIN_MPN_LENGTH = 3
MAX_PACK_COUNT = 1_000_000
PLACEHOLDER_KEYS = {
    *("", "na", "none", "null", "unknown", "default", "doesnotapply", "notapplicable", "tbc"),
    *("generic", "unbranded", "nobrand"),
}

PACK_COUNT_PATTERN = re.compile(
    r"\b(?:pack|set|box|case|bundle) of (\d{1,4})\b"
    r"|\b(\d{1,4})[ -]?(?:pack|pk|pcs?|pieces?)\b"
    r"|\b(\d{1,3}) ?[x×] ?[\d.]+ ?(?:ml|cl|l|g|kg)\b"
    r"|(?<![\d ]) [x×] ?(\d{1,3})(?:,|$)"
    r"|^(\d{1,3}) ?[x×] (?!\d)"
)
PAIR_PATTERN = re.compile(r"\b(?:twin|double)[ -]?pack\b")

# Each unit's base unit, and the multiplier that converts to it.
BASE_UNITS = {
    **dict.fromkeys(["l", "ltr", "litre", "litres", "liter"], ("ml", 1000)),
    **dict.fromkeys(["inch", "inches", '"'], ("inch", 1)),
    "ft": ("inch", 12),
    "ml": ("ml", 1),
    "cl": ("ml", 10),
    "mm": ("mm", 1),
    "cm": ("mm", 10),
    "m": ("mm", 1000),
    "g": ("g", 1),
    "kg": ("g", 1000),
    "oz": ("oz", 1),
    "gb": ("gb", 1),
    "tb": ("gb", 1000),
    "tog": ("tog", 1),
    "seater": ("seater", 1),
}
NUMBER = r"\d+(?:\.\d+)?"
UNIT = "|".join(BASE_UNITS)
NEXT_DIMENSION = rf" ?[x×+] ?{NUMBER}"
# Captures the numbers and the unit of "350 ml", "50 x 70 cm" and "18x18", but not a lone number.
MEASUREMENT_PATTERN = re.compile(
    rf"(?<![\d.])({NUMBER}(?:(?:{NEXT_DIMENSION})+|(?=[ -]?(?:{UNIT})(?!\w))))"
    rf"(?:[ -]?({UNIT})(?!\w))?"
)
NAMED_SIZE_PATTERN = re.compile(
    r"\b(?:(?:small )?(?:single|double)|(?:super )?king|queen|(?:extra |x-)?(?:small|large)"
    rf"|medium|x+[sl]|(?:size|uk|eu) (?:{NUMBER}|[sml]))\b|(?<=[-,/] )[sml]$"
)
# A modifier joins the next word, so that "super king" does not include the size "king".
SIZE_MODIFIER_PATTERN = re.compile(r"\b(extra|x|super|small)[ -](?=small|large|king|double|single)")
SIZE_ABBREVIATIONS = {
    "small": "s",
    "medium": "m",
    "large": "l",
    **dict.fromkeys(["xsmall", "extrasmall"], "xs"),
    **dict.fromkeys(["xlarge", "extralarge"], "xl"),
}
SIZE_STOP_WORDS = {"size", "uk", "one", "onesize", "os", "default", "title", "x"}


def normalize_gtin(text: str) -> str | None:
    """Return the GTIN padded to 14 digits, or None if `text` is not a valid one."""
    digits = re.sub(r"\.0$|[\s',.-]", "", text)
    # Any length from 8 is allowed, because spreadsheets drop leading zeros.
    if not re.fullmatch(r"[0-9]{8,14}", digits) or len(set(digits[:-1])) == 1:
        return None
    gtin = digits.zfill(GTIN_LENGTH)
    checksum = 3 * sum(map(int, gtin[::2])) + sum(map(int, gtin[1::2]))
    return gtin if checksum % 10 == 0 else None


def normalize_key(text: str) -> str:
    """Drop case, accents, spacing and punctuation. A plus sign distinguishes models, so stays."""
    return re.sub(r"[^\w+]|_", "", unicodedata.normalize("NFKD", text.casefold()))


def build_mpn_key(brand: str, mpn: str) -> str | None:
    """Return None unless both parts are real, since an MPN is unique only within its brand."""
    brand_key, part_key = normalize_key(brand.replace("&", "and")), normalize_key(mpn)
    if {brand_key, part_key.strip("0")} & PLACEHOLDER_KEYS or len(part_key) < MIN_MPN_LENGTH:
        return None
    return f"{brand_key}:{part_key}"


def find_pack_count(multipack: str, title: str) -> int:
    """Return the feed's `multipack` value, or the count in a title such as "Mugs, set of 4"."""
    with suppress(ValueError):
        if multipack and 1 < float(multipack) <= MAX_PACK_COUNT:
            return round(float(multipack))
    if match := PACK_COUNT_PATTERN.search(title.lower()):
        return max(int(next(filter(None, match.groups()))), 1)
    return 2 if PAIR_PATTERN.search(title.lower()) else 1


def find_size_terms(size: str, title: str) -> list[str]:
    """Return the sizes that `size` and `title` state, such as ["1700ml"] for "1.7 L"."""
    size, title = size.lower(), title.lower()
    named_sizes = ",".join([MEASUREMENT_PATTERN.sub("", size), *NAMED_SIZE_PATTERN.findall(title)])
    words = re.findall(rf"{NUMBER}|[^\W\d]+", SIZE_MODIFIER_PATTERN.sub(r"\1", named_sizes))
    terms = {SIZE_ABBREVIATIONS.get(word, word) for word in words} - SIZE_STOP_WORDS
    return sorted(terms | find_measurements(f"{size}, {title}"))


def find_measurements(text: str) -> set[str]:
    measurements = set()
    for numbers, unit in MEASUREMENT_PATTERN.findall(text):
        base_unit, multiplier = BASE_UNITS.get(unit, ("", 1))
        values = [Decimal(number) * multiplier for number in re.findall(NUMBER, numbers)]
        # "50 x 70 cm" is one size, whereas "6 x 330 ml" is a pack count and a size.
        dimensions = values[-1:] if base_unit in ("ml", "g") else values
        measurements.add("x".join(f"{value.normalize():f}" for value in dimensions) + base_unit)
    return measurements
