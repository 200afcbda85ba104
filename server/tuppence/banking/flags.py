"""Flags duplicate, rising and recurring charges among one account's transactions."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from tuppence.banking.charge_groups import ChargeGroup, group_charges
from tuppence.banking.merchant_identity import Merchant, identify_merchants
from tuppence.banking.series import Series, find_series
from tuppence.banking.transactions import AnyTransaction, Flag

RISE_THRESHOLD_PERCENT = 10


@dataclass(frozen=True)
class MerchantCharges:
    """One merchant's booked rows. Indexes are into the list of transactions that was analyzed."""

    identity: Merchant
    groups: list[ChargeGroup]
    series_list: list[Series]
    credit_indexes: list[int]

    @property
    def has_flags(self) -> bool:
        return bool(self.series_list) or any(len(group.indexes) > 1 for group in self.groups)


def compute_flags(transactions: Sequence[AnyTransaction]) -> list[Flag]:
    """Return one flag per transaction, in order."""
    return list_flags(analyze_charges(transactions), len(transactions))


def analyze_charges(transactions: Sequence[AnyTransaction]) -> list[MerchantCharges]:
    """Return the charges of each merchant that has a readable name and a booked debit."""
    merchants = identify_merchants(row.description for row in transactions if not row.is_pending)
    debits, credit_indexes = defaultdict(list), defaultdict(list)
    for index, row in enumerate(transactions):
        merchant = None if row.is_pending else merchants.get(row.description)
        if merchant and row.amount_pence > 0:
            debits[merchant].append((row.date.toordinal(), row.amount_pence, index))
        elif merchant:
            credit_indexes[merchant].append(index)

    groups_by_merchant = {merchant: group_charges(charges) for merchant, charges in debits.items()}
    return [
        MerchantCharges(merchant, groups, find_series(groups), credit_indexes[merchant])
        for merchant, groups in groups_by_merchant.items()
    ]


def list_flags(merchants: list[MerchantCharges], row_count: int) -> list[Flag]:
    flags = [Flag.NONE] * row_count
    for merchant in merchants:
        for group, flag in _flag_groups(merchant).items():
            for index in group.indexes:
                flags[index] = flag
    return flags


def is_rise(previous_pence: int, amount_pence: int) -> bool:
    return 100 * amount_pence > (100 + RISE_THRESHOLD_PERCENT) * previous_pence


def _flag_groups(merchant: MerchantCharges) -> dict[ChargeGroup, Flag]:
    flags = {}
    for series in merchant.series_list:
        for previous, group in zip([series[0], *series], series, strict=False):
            has_risen = is_rise(previous.amount_pence, group.amount_pence)
            flags[group] = Flag.RISING if has_risen else Flag.RECURRING
    return flags | {group: Flag.DUPLICATE for group in merchant.groups if len(group.indexes) > 1}
