"""Groups one merchant's debits that have the same amount and are days apart."""

from dataclasses import dataclass

DUPLICATE_WINDOW_DAYS = 3


@dataclass(slots=True, eq=False)
class ChargeGroup:
    """A charge and its duplicates. A series counts the group as one payment."""

    # The ordinal of the first charge's date.
    day: int
    amount_pence: int
    # Into the caller's list of transactions, in date order.
    indexes: list[int]


def group_charges(charges: list[tuple[int, int, int]]) -> list[ChargeGroup]:
    """Group tuples of (day, amount_pence, index). The result is in date order."""
    groups = []
    last_by_amount: dict[int, tuple[int, ChargeGroup]] = {}
    for day, amount_pence, index in sorted(charges):
        last_day, group = last_by_amount.get(amount_pence, (0, None))
        if group is None or day - last_day > DUPLICATE_WINDOW_DAYS:
            group = ChargeGroup(day, amount_pence, [])
            groups.append(group)
        group.indexes.append(index)
        last_by_amount[amount_pence] = (day, group)
    return groups
