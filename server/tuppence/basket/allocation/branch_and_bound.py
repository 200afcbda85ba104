"""A depth-first search of allocations that skips each branch that cannot beat the best so far."""

import math
from collections import Counter

from tuppence.basket.allocation.problem import Choice, Cost, Parcels, Problem

MAX_EXHAUSTIVE_ALLOCATION_COUNT = 4**8
# A count, not a timeout, so that the same basket always gets the same answer.
MAX_NODE_COUNT = 2_000


def is_search_exhaustive(problem: Problem) -> bool:
    return math.prod(map(len, problem.choices_by_line)) <= MAX_EXHAUSTIVE_ALLOCATION_COUNT


def search_allocations(problem: Problem, incumbent: list[Choice]) -> list[Choice]:
    """Return the best allocation found, which is `incumbent` unless another costs less."""
    search = _BranchAndBound(problem, incumbent)
    search.visit_node([])
    return sorted(search.best_choices, key=lambda choice: choice.line_index)


class _BranchAndBound:
    def __init__(self, problem: Problem, incumbent: list[Choice]) -> None:
        self.best_choices = incumbent
        self._best_cost = problem.calculate_cost(incumbent)
        self._parcels = Parcels(problem)
        # Close decisions come last, where a depth-first search revisits them first.
        self._lines = sorted(
            (
                sorted(line, key=lambda choice: choice.price_pence)
                for line in problem.choices_by_line
            ),
            key=_calculate_regret,
            reverse=True,
        )
        suffixes = [self._lines[depth:] for depth in range(len(self._lines) + 1)]
        self._min_remaining_pence = [
            sum(line[0].price_pence for line in lines) for lines in suffixes
        ]
        self._reachable_thresholds = [
            _list_reachable_thresholds(problem, lines) for lines in suffixes
        ]
        self._remaining_node_count = math.inf if is_search_exhaustive(problem) else MAX_NODE_COUNT

    def visit_node(self, choices: list[Choice]) -> None:
        depth = len(choices)
        self._remaining_node_count -= 1
        lower_bound = self._calculate_lower_bound(depth)
        if lower_bound >= self._best_cost or self._remaining_node_count < 0:
            return
        if depth == len(self._lines):
            self.best_choices, self._best_cost = choices, lower_bound
            return
        for choice in self._lines[depth]:
            self._parcels.add_choice(choice)
            self.visit_node([*choices, choice])
            self._parcels.remove_choice(choice)

    def _calculate_lower_bound(self, depth: int) -> Cost:
        """Assume each undecided line's lowest price, and free delivery where still possible."""
        parcels = self._parcels
        cost = parcels.get_cost()
        total_pence = cost.total_pence + self._min_remaining_pence[depth]
        for retailer_index, required_pence in self._reachable_thresholds[depth]:
            if parcels.items_pence[retailer_index] >= required_pence:
                total_pence -= parcels.delivery_pence[retailer_index]
        return Cost(cost.excess_line_count, total_pence, cost.parcel_count, cost.moved_line_count)


def _calculate_regret(line: list[Choice]) -> float:
    """Return the extra price of a sorted line's second choice."""
    return line[1].price_pence - line[0].price_pence if len(line) > 1 else math.inf


def _list_reachable_thresholds(
    problem: Problem, lines: list[list[Choice]]
) -> list[tuple[int, int]]:
    """Pair each retailer index with the spend from which `lines` could reach its threshold."""
    available_pence: Counter[int] = Counter()
    for line in lines:
        for choice in line:
            available_pence[choice.retailer_index] += choice.price_pence
    return [
        (retailer_index, threshold_pence - available_pence[retailer_index])
        for retailer_index, threshold_pence in enumerate(problem.free_delivery_thresholds)
        if threshold_pence is not None
    ]
