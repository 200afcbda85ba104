"""Links each of a merchant's charges to the one most likely to be the next month's payment."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise
from operator import attrgetter

from tuppence.banking.charge_groups import ChargeGroup

MIN_GAP_DAYS = 25
MAX_GAP_DAYS = 36
MAX_SKIPPED_GAP_DAYS = 2 * MAX_GAP_DAYS
MIN_MONTH_DAYS = 28
MAX_MONTH_DAYS = 31
MEAN_MONTH_DAYS = 30.44
# Covers short months, and payments moved off weekends and bank holidays.
BILLING_DAY_TOLERANCE_DAYS = 4.5
MAX_AMOUNT_RATIO = 2.5
# A half-price offer can end.
MAX_PRICE_CHANGE_RATIO = 2
# Bounds the comparisons per charge, which keeps the running time linear.
LOOKAHEAD_COUNT = 4

MONTH_COUNTS_BY_GAP = {
    gap_days: month_count
    for month_count in (1, 2)
    for gap_days in range(month_count * MIN_GAP_DAYS, month_count * MAX_GAP_DAYS + 1)
}
BILLING_DAY_GAPS = {
    gap_days
    for gap_days, month_count in MONTH_COUNTS_BY_GAP.items()
    if abs(gap_days - month_count * MEAN_MONTH_DAYS) <= BILLING_DAY_TOLERANCE_DAYS
}


@dataclass(slots=True)
class Link:
    earlier: ChargeGroup
    later: ChargeGroup
    # 2 if a month was skipped.
    month_count: int
    # The larger amount divided by the smaller.
    amount_ratio: float
    deviation_days: float
    # The amounts are equal, and no charge between them has that amount.
    is_fixed_price: bool


def build_chains(groups: list[ChargeGroup]) -> list[list[Link]]:
    """Return disjoint runs of links, in which no two skipped months are consecutive."""
    fixed_links = list(_link_equal_amounts(groups))
    candidates = [
        *fixed_links,
        *_link_varying_amounts(groups),
        *_link_price_changes(groups, fixed_links),
    ]
    links_by_earlier = _select_best_links(candidates)

    chains = []
    for group in groups:
        chain: list[Link] = []
        link = links_by_earlier.pop(group, None)
        while link and not (chain and chain[-1].month_count > 1 and link.month_count > 1):
            chain.append(link)
            link = links_by_earlier.pop(link.later, None)
        if chain:
            chains.append(chain)
    return chains


def _select_best_links(candidates: list[Link]) -> dict[ChargeGroup, Link]:
    links_by_earlier: dict[ChargeGroup, Link] = {}
    later_groups: set[ChargeGroup] = set()
    for link in sorted(candidates, key=attrgetter("month_count", "amount_ratio", "deviation_days")):
        if link.earlier not in links_by_earlier and link.later not in later_groups:
            links_by_earlier[link.earlier] = link
            later_groups.add(link.later)
    return links_by_earlier


def _create_link(earlier: ChargeGroup, later: ChargeGroup, *, is_fixed_price: bool = False) -> Link:
    gap_days = later.day - earlier.day
    month_count = MONTH_COUNTS_BY_GAP[gap_days]
    ratio = later.amount_pence / earlier.amount_pence
    deviation_days = abs(gap_days - month_count * MEAN_MONTH_DAYS)
    return Link(earlier, later, month_count, max(ratio, 1 / ratio), deviation_days, is_fixed_price)


def _list_monthly_pairs(groups: list[ChargeGroup]) -> list[tuple[ChargeGroup, ChargeGroup, bool]]:
    """Return (earlier, later, is_adjacent). Pairs with charges between must share a billing day."""
    return [
        (earlier, later, offset == 1)
        for offset in range(1, min(LOOKAHEAD_COUNT + 1, len(groups)))
        for earlier, later in zip(groups, groups[offset:], strict=False)
        if later.day - earlier.day in (MONTH_COUNTS_BY_GAP if offset == 1 else BILLING_DAY_GAPS)
    ]


def _link_equal_amounts(groups: list[ChargeGroup]) -> Iterator[Link]:
    groups_by_amount = defaultdict(list)
    for group in groups:
        groups_by_amount[group.amount_pence].append(group)
    for equal_groups in groups_by_amount.values():
        if len(equal_groups) > 1:
            for earlier, later, is_adjacent in _list_monthly_pairs(equal_groups):
                yield _create_link(earlier, later, is_fixed_price=is_adjacent)


def _link_varying_amounts(groups: list[ChargeGroup]) -> Iterator[Link]:
    """Amounts must be similar, unless the merchant never charges more than once a month."""
    is_monthly_only = all(
        later.day - earlier.day >= MIN_GAP_DAYS for earlier, later in pairwise(groups)
    )
    for earlier, later, _ in _list_monthly_pairs(groups):
        if earlier.amount_pence == later.amount_pence:
            continue
        link = _create_link(earlier, later)
        is_close = (
            link.amount_ratio <= MAX_AMOUNT_RATIO
            and link.deviation_days <= BILLING_DAY_TOLERANCE_DAYS
        )
        if is_close or (is_monthly_only and link.month_count == 1):
            yield link


def _link_price_changes(groups: list[ChargeGroup], equal_links: list[Link]) -> Iterator[Link]:
    """Continue a fixed price by one calendar month each way, however many orders lie between."""
    fixed_links = [link for link in equal_links if link.is_fixed_price and link.month_count == 1]
    earlier_groups = dict.fromkeys(link.earlier for link in fixed_links)
    later_groups = dict.fromkeys(link.later for link in fixed_links)
    pairs = []
    for first in (group for group in earlier_groups if group not in later_groups):
        neighbors = _slice_days(groups, first.day - MAX_MONTH_DAYS, first.day - MIN_MONTH_DAYS)
        pairs += [(neighbor, first) for neighbor in neighbors]
    for last in (group for group in later_groups if group not in earlier_groups):
        neighbors = _slice_days(groups, last.day + MIN_MONTH_DAYS, last.day + MAX_MONTH_DAYS)
        pairs += [(last, neighbor) for neighbor in neighbors]
    links = (_create_link(earlier, later) for earlier, later in pairs)
    return (link for link in links if link.amount_ratio <= MAX_PRICE_CHANGE_RATIO)


def _slice_days(groups: list[ChargeGroup], start_day: int, end_day: int) -> list[ChargeGroup]:
    start = bisect_left(groups, start_day, key=attrgetter("day"))
    return [group for group in groups[start : start + LOOKAHEAD_COUNT] if group.day <= end_day]
