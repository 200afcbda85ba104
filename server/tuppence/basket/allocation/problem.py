"""The allocation problem and its cost function. Indexes replace UUIDs, which hash slowly."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

from tuppence.catalog.pricing import calculate_delivery


@dataclass(frozen=True, slots=True, eq=False)
class Choice:
    """One offer for one line. An allocation is a list of one choice per line, in line order."""

    line_index: int
    offer_index: int
    retailer_index: int
    price_pence: int
    delivery_pence: int


class Cost(NamedTuple):
    """Compared field by field, so a later field only breaks a tie."""

    excess_line_count: int
    total_pence: int
    parcel_count: int
    moved_line_count: int


@dataclass(frozen=True)
class Problem:
    choices_by_line: list[list[Choice]]
    # By retailer index.
    free_delivery_thresholds: list[int | None]
    max_retailer_line_count: int

    def calculate_cost(self, choices: Iterable[Choice]) -> Cost:
        return Parcels(self, choices).get_cost()


class Parcels:
    """Choices grouped by retailer, with a cost that is updated as each is added or removed."""

    def __init__(self, problem: Problem, choices: Iterable[Choice] = ()) -> None:
        retailer_count = len(problem.free_delivery_thresholds)
        self._problem = problem
        # These three are by retailer index.
        self.items_pence = [0] * retailer_count
        self.delivery_pence = [0] * retailer_count
        self._line_deliveries: list[list[int]] = [[] for _ in range(retailer_count)]
        self._excess_line_count = self._total_pence = 0
        self._parcel_count = self._moved_line_count = 0
        for choice in choices:
            self.add_choice(choice)

    def get_cost(self) -> Cost:
        return Cost(
            self._excess_line_count, self._total_pence, self._parcel_count, self._moved_line_count
        )

    def calculate_cost_with(self, choice: Choice) -> Cost:
        self.add_choice(choice)
        cost = self.get_cost()
        self.remove_choice(choice)
        return cost

    def add_choice(self, choice: Choice) -> None:
        line_deliveries = self._line_deliveries[choice.retailer_index]
        line_deliveries.append(choice.delivery_pence)
        self._update_cost(choice, sign=1, other_line_count=len(line_deliveries) - 1)

    def remove_choice(self, choice: Choice) -> None:
        line_deliveries = self._line_deliveries[choice.retailer_index]
        line_deliveries.remove(choice.delivery_pence)
        self._update_cost(choice, sign=-1, other_line_count=len(line_deliveries))

    def _update_cost(self, choice: Choice, sign: int, other_line_count: int) -> None:
        index = choice.retailer_index
        self.items_pence[index] += sign * choice.price_pence
        delivery_pence = calculate_delivery(
            self.items_pence[index],
            self._line_deliveries[index],
            self._problem.free_delivery_thresholds[index],
        )
        self._total_pence += sign * choice.price_pence + delivery_pence - self.delivery_pence[index]
        self.delivery_pence[index] = delivery_pence
        if other_line_count == 0:
            self._parcel_count += sign
        if other_line_count >= self._problem.max_retailer_line_count:
            self._excess_line_count += sign
        if choice.offer_index > 0:
            self._moved_line_count += sign
