"""Finds the amounts of money in a bill and classifies each by its wording."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from tuppence.bills.fields import amount_terms as terms
from tuppence.bills.fields.amount_kinds import AmountKind
from tuppence.bills.fields.mentions import Mention, find_mentions
from tuppence.bills.fields.period import is_part_month
from tuppence.bills.reading.layout import Cell

# A sentence describes its own amounts, whatever heading is near it.
MIN_SENTENCE_WORD_COUNT = 8
# An amount of any other kind ends the section.
SECTION_ITEM_KINDS = {
    AmountKind.OTHER,
    AmountKind.DATED,
    AmountKind.DATED_EVENT,
    AmountKind.SERVICE,
    AmountKind.ONE_OFF,
    AmountKind.DISCOUNT,
}
# A negative amount of one of these kinds is classified again, by CREDIT_RULES.
UNEXPLAINED_CREDIT_KINDS = {
    AmountKind.OTHER,
    AmountKind.DATED_EVENT,
    AmountKind.SERVICE,
    AmountKind.HYPOTHETICAL,
}

_POUNDS = r"(?:\d{1,3},\d{3}|\d{1,6})"
NUMBER_PATTERN = re.compile(rf"{_POUNDS}(?:\.\d\d)?")
# "£5", "-£5.00" or a bare "5.00", but not "5.00p", "5.00%" or part of a date.
AMOUNT_PATTERN = re.compile(
    rf"(?:^- |(?<!\w)-)?(?:(?:£|GBP) ?-?{NUMBER_PATTERN.pattern}|(?<![\w.,$€]){_POUNDS}\.\d\d)"
    r"(?![.,:]?\d|p\b(?!/m)| ?(?:%|kWh|[GM]B|m3))"
)
CREDIT_SUFFIX_PATTERN = re.compile(r"(?:cr|credit|in credit)\b", re.IGNORECASE)


@dataclass(frozen=True, eq=False)
class Amount:
    # Negative for a credit, payment or discount.
    pence: int
    kind: AmountKind
    cell: Cell


def find_amounts(cells: Sequence[Cell]) -> list[Amount]:
    """An item takes the kind of its section, which runs from a heading to a total."""
    amounts = []
    section_kind = None
    for cell in cells:
        section_kind = _classify_heading(cell) or section_kind
        for amount in map(_build_amount, find_mentions([cell], AMOUNT_PATTERN)):
            if amount.kind not in SECTION_ITEM_KINDS:
                section_kind = None
            amounts.append(replace(amount, kind=_classify_item(amount, section_kind)))
    return amounts


def _classify_item(amount: Amount, section_kind: AmountKind | None) -> AmountKind:
    """An item whose wording conflicts with its section's heading is unclassified."""
    if section_kind and amount.kind in (AmountKind.OTHER, AmountKind.DATED):
        return section_kind
    is_one_off_credit = amount.kind is AmountKind.ONE_OFF and amount.pence < 0
    if section_kind is AmountKind.SERVICE and is_one_off_credit:
        return AmountKind.OTHER
    if section_kind is AmountKind.ONE_OFF and amount.kind is AmountKind.SERVICE:
        return AmountKind.OTHER
    return amount.kind


def _classify_heading(cell: Cell) -> AmountKind | None:
    if AMOUNT_PATTERN.search(cell.text_right) or AMOUNT_PATTERN.match(cell.text_below):
        return None
    return next((kind for pattern, kind in terms.SECTION_RULES if pattern.search(cell.text)), None)


def _build_amount(mention: Mention) -> Amount:
    pence = int(Decimal(NUMBER_PATTERN.findall(mention.text)[0].replace(",", "")) * 100)
    suffix = _find_suffix(mention)
    kind = _classify_wording(mention, suffix)
    is_credit = "-" in mention.text or CREDIT_SUFFIX_PATTERN.match(suffix)
    if is_credit and kind in UNEXPLAINED_CREDIT_KINDS:
        kind = mention.classify_prefix(terms.CREDIT_RULES) or AmountKind.OTHER
    is_negative = is_credit or kind in (AmountKind.DISCOUNT, AmountKind.PAYMENT)
    return Amount(-pence if is_negative else pence, kind, mention.cell)


def _classify_wording(mention: Mention, suffix: str) -> AmountKind:
    labels = [_trim_prefix(prefix) for prefix in mention.prefixes]
    if len(mention.cell.text.split()) >= MIN_SENTENCE_WORD_COUNT:
        labels = labels[:1]
    descriptions = tuple(f"{label} {terms.PLACEHOLDER} {suffix}".strip() for label in labels)
    kind = replace(mention, prefixes=descriptions).classify_prefix(terms.RULES) or AmountKind.OTHER
    if kind is AmountKind.SERVICE and is_part_month(labels[0]):
        return AmountKind.OTHER
    return AmountKind.HYPOTHETICAL if kind is AmountKind.MONTHLY and _is_offer(mention) else kind


def _is_offer(mention: Mention) -> bool:
    sentence = f"{mention.prefixes[0]} {mention.text} {mention.suffix}"
    return bool(
        terms.OFFER_PATTERN.search(sentence) and not terms.CUSTOMER_PATTERN.search(sentence)
    )


def _trim_prefix(prefix: str) -> str:
    """Drop asides such as "including VAT", and the words that describe an earlier amount."""
    prefix = terms.ASIDE_PATTERN.sub("", prefix)
    *earlier_parts, last_part = AMOUNT_PATTERN.split(prefix)
    if earlier_parts and terms.RANGE_END_PATTERN.fullmatch(last_part):
        return f"{earlier_parts[-1].removesuffix('from ')} to"
    return terms.LEADING_PERIOD_PATTERN.sub("", last_part) if earlier_parts else last_part


def _find_suffix(mention: Mention) -> str:
    """Return the rest of the amount's clause, or a period such as "a month" set apart from it."""
    if mention.suffix:
        # In "from £8 to £9 a month", the period applies to both amounts.
        suffix = re.sub(r"^to £[\d,.]+", "", terms.ASIDE_PATTERN.sub("", mention.suffix))
        return terms.CLAUSE_BREAK_PATTERN.split(suffix)[0].strip()
    neighbors = (mention.cell.text_right, mention.cell.text_below)
    return next((match[0] for text in neighbors if (match := terms.UNIT_PATTERN.match(text))), "")
