"""Decides which chains of one merchant's charges are monthly series, and which are shopping."""

from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Iterable
from itertools import pairwise

from tuppence.banking.charge_groups import ChargeGroup
from tuppence.banking.series_links import (
    MAX_MONTH_DAYS,
    MAX_PRICE_CHANGE_RATIO,
    MEAN_MONTH_DAYS,
    MIN_GAP_DAYS,
    MIN_MONTH_DAYS,
    Link,
    build_chains,
)

MIN_SERIES_LENGTH = 3
MAX_COINCIDENCE_LENGTH = 4
MAX_SHOPPING_CHAIN_LENGTH = 6
MAX_MEAN_DEVIATION_DAYS = 3
# A payment can be this late, and a 30-day cycle gains half a day on each calendar month.
MAX_DELAY_DAYS = 3.5
MAX_MONTHLY_DRIFT_DAYS = 0.5
# The unrelated charges that a series tolerates around it, per link.
NOISE_PER_FIXED_LINK = 3
NOISE_PER_VARYING_LINK = 0.5

Chain = list[Link]
Series = list[ChargeGroup]


def find_series(groups: list[ChargeGroup]) -> list[Series]:
    """Return the monthly series among one merchant's `groups`, which are in date order.

    Frequent shopping always contains some charges a month apart. A chain therefore needs a fixed
    price on a regular billing day, or few other charges around it.
    """
    if len(groups) < MIN_SERIES_LENGTH:
        return []
    chains = [chain for chain in build_chains(groups) if _is_long_enough(chain)]
    if not chains:
        return []
    order_days = _list_days_outside(groups, chains)
    chains = [_trim_orders(chain, order_days) for chain in chains]
    fixed_chains, regular_chains, irregular_chains = [], [], []
    for chain in chains:
        if not _has_billing_day(chain):
            irregular_chains.append(chain)
        elif _has_fixed_price(chain):
            fixed_chains.append(chain)
        else:
            regular_chains.append(chain)

    other_days = _list_days_outside(groups, fixed_chains)
    noise_days = _list_days_outside(groups, fixed_chains + regular_chains)
    accepted_chains = [
        *fixed_chains,
        *(chain for chain in irregular_chains if _is_isolated(chain, other_days)),
        *(chain for chain in regular_chains if _is_one_of_two(chain, other_days, noise_days)),
    ]
    other_groups = _exclude_chains(groups, accepted_chains)
    other_amounts = Counter(group.amount_pence for group in other_groups)
    frequent_amounts = _count_frequent_amounts(groups, other_groups)
    return [
        _list_groups(chain)
        for chain in accepted_chains
        if not _is_coincidence(chain, len(other_groups))
        and not _is_usual_order(chain, other_amounts, noise_days)
        and not _is_frequent_shopping(chain, frequent_amounts)
    ]


def _list_groups(chain: Chain) -> Series:
    return [chain[0].earlier, *(link.later for link in chain)]


def _exclude_chains(groups: list[ChargeGroup], chains: Iterable[Chain]) -> list[ChargeGroup]:
    chained_groups = {group for chain in chains for group in _list_groups(chain)}
    return [group for group in groups if group not in chained_groups]


def _list_days_outside(groups: list[ChargeGroup], chains: Iterable[Chain]) -> list[int]:
    return [group.day for group in _exclude_chains(groups, chains)]


def _count_months(chain: Chain) -> int:
    return sum(link.month_count for link in chain)


def _is_long_enough(chain: Chain) -> bool:
    if len(chain) + 1 < MIN_SERIES_LENGTH:
        return False
    skipped_count = _count_months(chain) - len(chain)
    links_per_skip = 2 if _repeats_amount(chain) else 3
    return links_per_skip * skipped_count <= len(chain)


def _repeats_amount(chain: Chain) -> bool:
    return any(link.is_fixed_price for link in chain)


def _has_billing_day(chain: Chain) -> bool:
    """Weekly and fortnightly charges recur after 28 days, and so drift through the month."""
    month_count = _count_months(chain)
    drift_days = abs(chain[-1].later.day - chain[0].earlier.day - month_count * MEAN_MONTH_DAYS)
    return (
        drift_days <= MAX_DELAY_DAYS + MAX_MONTHLY_DRIFT_DAYS * month_count
        and sum(link.deviation_days for link in chain) / len(chain) <= MAX_MEAN_DEVIATION_DAYS
    )


def _has_fixed_price(chain: Chain) -> bool:
    return 2 * sum(link.is_fixed_price for link in chain) > len(chain)


def _count_days_around(chain: Chain, days: list[int]) -> int:
    start_index = bisect_right(days, chain[0].earlier.day - MIN_GAP_DAYS)
    return bisect_left(days, chain[-1].later.day + MIN_GAP_DAYS) - start_index


def _trim_orders(chain: Chain, order_days: list[int]) -> Chain:
    """Drop one-off orders that happen to fall about a month before or after a fixed price."""
    fixed_indexes = [index for index, link in enumerate(chain) if link.is_fixed_price]
    if len(fixed_indexes) + 1 < MIN_SERIES_LENGTH or not _count_days_around(chain, order_days):
        return chain
    start, end = fixed_indexes[0], fixed_indexes[-1] + 1
    while start > 0 and _is_price_change(chain[start - 1]):
        start -= 1
    while end < len(chain) and _is_price_change(chain[end]):
        end += 1
    return chain[start:end]


def _is_price_change(link: Link) -> bool:
    return (
        link.amount_ratio <= MAX_PRICE_CHANGE_RATIO
        and link.deviation_days <= MAX_MEAN_DEVIATION_DAYS
        and link.month_count == 1
    )


def _calculate_noise_limit(chain: Chain) -> float:
    return sum(
        NOISE_PER_FIXED_LINK if link.is_fixed_price else NOISE_PER_VARYING_LINK for link in chain
    )


def _is_coincidence(chain: Chain, other_count: int) -> bool:
    """Among many occasional visits to a shop, a few in a row can fall a month apart."""
    is_short = len(chain) + 1 <= min(MAX_COINCIDENCE_LENGTH, other_count)
    return is_short and not _repeats_amount(chain)


def _is_usual_order(chain: Chain, other_amounts: Counter[int], noise_days: list[int]) -> bool:
    """At a café, the price of a usual order recurs on other days too."""
    return (
        len(chain) + 1 <= MAX_COINCIDENCE_LENGTH
        and _count_days_around(chain, noise_days) > len(chain) + 1
        and any(other_amounts[group.amount_pence] for group in _list_groups(chain))
    )


def _count_frequent_amounts(
    groups: list[ChargeGroup], other_groups: list[ChargeGroup]
) -> Counter[int]:
    """Count, by amount, the `other_groups` within MIN_GAP_DAYS of a neighbor in `groups`."""
    near_pairs = (pair for pair in pairwise(groups) if pair[1].day - pair[0].day < MIN_GAP_DAYS)
    near_groups = {group for pair in near_pairs for group in pair}.intersection(other_groups)
    return Counter(group.amount_pence for group in near_groups)


def _is_frequent_shopping(chain: Chain, frequent_amounts: Counter[int]) -> bool:
    """True for a short chain without an exact billing day, if frequent charges outnumber it."""
    charge_count = len(chain) + 1
    if charge_count > MAX_SHOPPING_CHAIN_LENGTH or all(map(_is_on_billing_day, chain)):
        return False
    if _has_fixed_price(chain):
        amounts = {group.amount_pence for group in _list_groups(chain)}
        return sum(frequent_amounts[amount] for amount in amounts) > charge_count
    return frequent_amounts.total() > charge_count


def _is_on_billing_day(link: Link) -> bool:
    return (
        link.month_count == 1
        and MIN_MONTH_DAYS <= link.later.day - link.earlier.day <= MAX_MONTH_DAYS
    )


def _is_isolated(chain: Chain, other_days: list[int]) -> bool:
    neighbor_count = _count_days_around(chain, other_days) - (len(chain) + 1)
    return neighbor_count <= _calculate_noise_limit(chain)


def _is_one_of_two(chain: Chain, other_days: list[int], noise_days: list[int]) -> bool:
    """Like `_is_isolated`, but one parallel chain is not noise, as with gas and electricity."""
    noise_count = _count_days_around(chain, noise_days)
    parallel_count = _count_days_around(chain, other_days) - (len(chain) + 1) - noise_count
    excess_count = max(parallel_count - (_count_months(chain) + 2), 0)
    return noise_count + excess_count <= _calculate_noise_limit(chain)
