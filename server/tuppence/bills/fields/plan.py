"""Finds the name of the plan, package or tariff."""

import re
from collections.abc import Iterator, Sequence

from tuppence.bills.fields.mentions import Finding, has_low_confidence
from tuppence.bills.reading.layout import Cell
from tuppence.core.phrases import MONTH, compile_phrases

MAX_NAME_LENGTH = 60

_KIND = r"(?:plan|package|tariff|product|membership|subscription|bundle|cover)"
_LABEL = rf"(?i:(?:your |current |monthly |price )*(?:{_KIND}(?: name| type| charge)?|type))"
# Up to six capitalized words or quantities: "Full Fibre 500", "25GB data".
_NAME = r"((?:[A-Z]|\d+ ?[GM])[\w+-]*(?: (?:[A-Z&+][\w+-]*|\d+[A-Za-z]*\b(?![./]\d)|data)){0,5})"
LABEL_PATTERN = re.compile(rf"{_LABEL}:?")
NAME_PATTERN = re.compile(_NAME)
LABELED_PATTERNS = [
    re.compile(rf"^{_LABEL}(?:[:,]| -| is) {_NAME}"),
    re.compile(rf"\b(?:on (?:our|the)|for your) {_NAME} (?:{_KIND}|service)"),
]
UNLABELED_PATTERNS = [
    re.compile(r"\b((?:[A-Z]\w+ )?(?:Fibre|[A-Z]\w+fast) \d{2,4}|\d+ ?GB SIM)\b"),
    re.compile(rf"^{_NAME} {_KIND}\b"),
]
NON_NAME_PATTERN = compile_phrases(
    rf"^(?:your|the|this|our|monthly|total|price|cost|amount|period|charges?|account|{MONTH})",
    r"^(?:contract|date|length|outside|payment|minimum|current|next|end)",
    rf"^{_KIND}",
)


def find_plan_name(cells: Sequence[Cell]) -> Finding[str] | None:
    findings = (
        Finding(match[1], not is_labeled or has_low_confidence(cell))
        for match, cell, is_labeled in _list_matches(cells)
        if match and len(match[1]) <= MAX_NAME_LENGTH and not NON_NAME_PATTERN.search(match[1])
    )
    return next(findings, None)


def _list_matches(cells: Sequence[Cell]) -> Iterator[tuple[re.Match[str] | None, Cell, bool]]:
    """Yield (match, cell, is_labeled), the most reliable first."""
    for cell in cells:
        if cell.labels and LABEL_PATTERN.fullmatch(cell.labels[0]):
            yield NAME_PATTERN.match(cell.text), cell, True
    for pattern in (*LABELED_PATTERNS, *UNLABELED_PATTERNS):
        for cell in cells:
            yield pattern.search(cell.text), cell, pattern in LABELED_PATTERNS
