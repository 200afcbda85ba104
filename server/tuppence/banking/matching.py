"""Recognizes the rows of a new batch that an account already holds."""

import operator
from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass

from tuppence.banking.merchants import normalize_merchant
from tuppence.banking.models import Transaction
from tuppence.banking.transactions import BankTransaction, TransactionFields

# A statement can give the day of a purchase where a connection gives the day it was booked.
MAX_BOOKING_DELAY_DAYS = 4


@dataclass(frozen=True)
class MatchRule:
    """Two rows match if their amounts and keys are equal and their dates are close enough."""

    # A row whose key is None matches nothing.
    get_key: Callable[[TransactionFields], Hashable]
    max_distance_days: int = 0
    # Takes whether the new row is synced, and whether the stored one is.
    accepts_sources: Callable[[bool, bool], bool] = lambda *_: True


def _get_merchant_key(row: TransactionFields) -> str:
    return normalize_merchant(row.description)


def _get_id_with_merchant(row: TransactionFields) -> tuple[str, str] | None:
    return (row.external_id, _get_merchant_key(row)) if row.external_id else None


# Strictest first. An id alone proves nothing, because some banks number each reply from 1.
MATCH_RULES = (
    MatchRule(_get_id_with_merchant),
    MatchRule(lambda row: row.description),
    MatchRule(_get_merchant_key),
    MatchRule(_get_id_with_merchant, MAX_BOOKING_DELAY_DAYS),
    # One row is from a statement and the other from a connection.
    MatchRule(_get_merchant_key, MAX_BOOKING_DELAY_DAYS, accepts_sources=operator.ne),
    # A connection reports whole days, so a remaining row of that day and amount was reworded.
    MatchRule(lambda row: row.amount_pence, accepts_sources=operator.or_),
)


def match_transactions(
    batch: Sequence[BankTransaction], stored_rows: Sequence[Transaction], *, is_synced: bool
) -> dict[int, Transaction]:
    """Return stored rows by index in `batch`.

    A stored row matches at most once, so a second identical charge in `batch` is new.
    """
    matches: dict[int, Transaction] = {}
    for rule in MATCH_RULES:
        matched_rows = set(matches.values())
        candidates = [
            row
            for row in stored_rows
            if row not in matched_rows and rule.accepts_sources(is_synced, row.is_synced)
        ]
        if candidates:
            unmatched = {index: row for index, row in enumerate(batch) if index not in matches}
            matches |= _apply_rule(rule, unmatched, candidates)
    return matches


def _apply_rule(
    rule: MatchRule, rows_by_index: dict[int, BankTransaction], candidates: list[Transaction]
) -> dict[int, Transaction]:
    buckets: defaultdict[Hashable, list[Transaction]] = defaultdict(list)
    for candidate in candidates:
        if (key := rule.get_key(candidate)) is not None:
            buckets[key, candidate.amount_pence, candidate.date.toordinal()].append(candidate)

    day_offsets = sorted(range(-rule.max_distance_days, rule.max_distance_days + 1), key=abs)
    matches = {}
    for index, row in rows_by_index.items():
        key = rule.get_key(row)
        for day_offset in day_offsets:
            if bucket := buckets.get((key, row.amount_pence, row.date.toordinal() + day_offset)):
                matches[index] = bucket.pop()
                break
    return matches
