"""Postcode format and region checks."""

import re

# The letters C, I, K, M, O and V never appear in the inward code.
_POSTCODE_PATTERN = re.compile(r"([A-Z]{1,2}[0-9][A-Z0-9]?|GIR(?=0AA))([0-9][ABD-HJLNP-UW-Z]{2})")
# Guernsey, Jersey, the Isle of Man and Gibraltar use the format but are not in the UK.
_NON_UK_AREAS = ("GY", "JE", "IM", "GX")


def normalize_postcode(text: str) -> str | None:
    """Return `text` in the form "BS1 4DJ", or None if it does not have a postcode's format."""
    match = _POSTCODE_PATTERN.fullmatch("".join(text.split()).upper())
    return " ".join(match.groups()) if match else None


def is_uk_postcode(text: str) -> bool:
    postcode = normalize_postcode(text)
    return postcode is not None and not postcode.startswith(_NON_UK_AREAS)
