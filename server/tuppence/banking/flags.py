"""Flags duplicate, rising and recurring charges among one account's transactions."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from tuppence.banking.charge_groups import ChargeGroup, group_charges
from tuppence.banking.merchants import normalize_merchant
from tuppence.banking.series import Series, find_series
from tuppence.banking.transactions import Flag, TransactionFields

RISE_THRESHOLD_PERCENT = 10


@dataclass(frozen=True)
class MerchantCharges:
    merchant_key: str
    groups: list[ChargeGroup]
    series_list: list[Series]


def compute_flags(transactions: Sequence[TransactionFields]) -> list[Flag]:
    """Return one flag per transaction, in order."""
    flags = [Flag.NONE] * len(transactions)
    for merchant in analyze_charges(transactions):
        for group, flag in _flag_groups(merchant).items():
            for index in group.indexes:
                flags[index] = flag
    return flags


def analyze_charges(transactions: Sequence[TransactionFields]) -> Iterator[MerchantCharges]:
    """Yield the booked debits of each merchant that has a readable name."""
    charges_by_merchant = defaultdict(list)
    for index, row in enumerate(transactions):
        if row.amount_pence > 0 and not row.is_pending:
            charge = (row.date.toordinal(), row.amount_pence, index)
            charges_by_merchant[normalize_merchant(row.description)].append(charge)
    charges_by_merchant.pop("", None)

    for merchant_key, charges in charges_by_merchant.items():
        groups = group_charges(charges)
        yield MerchantCharges(merchant_key, groups, find_series(groups))


def is_rise(previous_pence: int, amount_pence: int) -> bool:
    return 100 * amount_pence > (100 + RISE_THRESHOLD_PERCENT) * previous_pence


def _flag_groups(merchant: MerchantCharges) -> dict[ChargeGroup, Flag]:
    flags = {}
    for series in merchant.series_list:
        for previous, group in zip([series[0], *series], series, strict=False):
            has_risen = is_rise(previous.amount_pence, group.amount_pence)
            flags[group] = Flag.RISING if has_risen else Flag.RECURRING
    return flags | {group: Flag.DUPLICATE for group in merchant.groups if len(group.indexes) > 1}
