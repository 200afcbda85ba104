"""Recognizes the rows of a new batch that an account already holds."""

import operator
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from tuppence.banking.merchant_identity import Merchant, identify_merchants
from tuppence.banking.transactions import AnyTransaction, BankTransaction, LedgerRow

# A statement can give the day of a purchase where a connection gives the day it was booked.
MAX_BOOKING_DELAY_DAYS = 4

RowsByIndex = dict[int, BankTransaction]


@dataclass(frozen=True)
class MatchRule:
    """Two rows match if their amounts and keys are equal and their dates are close enough."""

    # Takes a row and its merchant. A row whose key is None matches nothing.
    get_key: Callable[[AnyTransaction, Merchant | None], Hashable]
    max_distance_days: int = 0
    # Takes whether the new row is synced, and whether the stored one is.
    accepts_sources: Callable[[bool, bool], bool] = lambda *_: True
    compares_amounts: bool = True

    def build_key(self, row: AnyTransaction, merchants: dict[str, Merchant]) -> Hashable:
        key = self.get_key(row, merchants.get(row.description))
        return key if key is None or not self.compares_amounts else (key, row.amount_pence)


def _get_merchant_key(_row: AnyTransaction, merchant: Merchant | None) -> Hashable:
    """Lines without a readable name share one key."""
    return merchant or ""


def _get_id_with_merchant(row: AnyTransaction, merchant: Merchant | None) -> Hashable:
    return (row.external_id, merchant) if row.external_id else None


# It needs no merchant, and settles most rows of an overlap before any name is normalized.
EXACT_RULE = MatchRule(lambda row, _: (row.external_id, row.description))
# Strictest first. An id alone proves nothing, because some banks number each reply from 1.
INEXACT_RULES = (
    MatchRule(_get_id_with_merchant),
    MatchRule(lambda row, _: row.description),
    MatchRule(_get_merchant_key),
    MatchRule(_get_id_with_merchant, MAX_BOOKING_DELAY_DAYS),
    # One row is from a statement and the other from a connection.
    MatchRule(_get_merchant_key, MAX_BOOKING_DELAY_DAYS, accepts_sources=operator.ne),
    # A connection reports whole days, so a remaining row of that day and amount was reworded.
    MatchRule(lambda row, _: row.amount_pence, accepts_sources=operator.or_),
    # The standard lets a bank change a booked row, as when a tip is added.
    MatchRule(_get_id_with_merchant, compares_amounts=False),
)


def match_transactions(
    batch: Sequence[BankTransaction], stored_rows: Sequence[LedgerRow], *, is_synced: bool
) -> dict[int, LedgerRow]:
    """Return stored rows by index in `batch`. Pending rows match nothing.

    A stored row matches at most once, so a second identical charge in `batch` is new.
    """
    rows = {index: row for index, row in enumerate(batch) if not row.is_pending}
    dates = _list_nearby_dates(rows.values())
    # Of two identical stored rows, every batch matches the same one first.
    candidates = [row for row in stored_rows if row.date in dates and not row.is_pending]
    candidates.sort(key=lambda row: row.id.int)
    matches = _apply_rule(EXACT_RULE, rows, candidates, merchants={})

    rows, candidates = _list_remaining_rows(rows, candidates, matches)
    remaining_rows: list[AnyTransaction] = [*rows.values(), *candidates]
    merchants = identify_merchants(row.description for row in remaining_rows)
    for rule in INEXACT_RULES:
        accepted = [row for row in candidates if rule.accepts_sources(is_synced, row.is_synced)]
        rule_matches = _apply_rule(rule, rows, accepted, merchants)
        rows, candidates = _list_remaining_rows(rows, candidates, rule_matches)
        matches |= rule_matches
    return matches


def _list_nearby_dates(rows: Iterable[AnyTransaction]) -> set[date]:
    offsets = range(-MAX_BOOKING_DELAY_DAYS, MAX_BOOKING_DELAY_DAYS + 1)
    dates = {row.date for row in rows}
    return {row_date + timedelta(days=offset) for row_date in dates for offset in offsets}


def _list_remaining_rows(
    rows: RowsByIndex, candidates: list[LedgerRow], matches: dict[int, LedgerRow]
) -> tuple[RowsByIndex, list[LedgerRow]]:
    """Return the unmatched candidates, and the unmatched `rows` that are dated near one."""
    matched_rows = set(matches.values())
    candidates = [row for row in candidates if row not in matched_rows]
    dates = _list_nearby_dates(candidates)
    rows = {index: row for index, row in rows.items() if index not in matches and row.date in dates}
    return rows, candidates


def _apply_rule(
    rule: MatchRule, rows: RowsByIndex, candidates: list[LedgerRow], merchants: dict[str, Merchant]
) -> dict[int, LedgerRow]:
    buckets: defaultdict[Hashable, list[LedgerRow]] = defaultdict(list)
    for candidate in candidates:
        if (key := rule.build_key(candidate, merchants)) is not None:
            buckets[key, candidate.date.toordinal()].append(candidate)
    if not buckets:
        return {}

    day_offsets = sorted(range(-rule.max_distance_days, rule.max_distance_days + 1), key=abs)
    matches = {}
    for index, row in rows.items():
        key = rule.build_key(row, merchants)
        for day_offset in day_offsets:
            if bucket := buckets.get((key, row.date.toordinal() + day_offset)):
                matches[index] = bucket.pop()
                break
    return matches
