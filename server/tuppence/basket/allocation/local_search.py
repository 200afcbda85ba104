"""Improves an allocation by moving lines between retailers until no move lowers its cost."""

from collections.abc import Iterable, Iterator

from tuppence.basket.allocation.problem import Choice, Parcels, Problem


def improve_allocation(problem: Problem, start: list[Choice]) -> list[Choice]:
    search = _LocalSearch(problem, start)
    while search.run_pass():
        pass
    return search.allocation


class _LocalSearch:
    def __init__(self, problem: Problem, start: list[Choice]) -> None:
        self.allocation = list(start)
        self._problem = problem
        self._parcels = Parcels(problem, start)
        self._choices_by_retailer: dict[int, list[Choice]] = {}
        for line in problem.choices_by_line:
            for choice in line:
                self._choices_by_retailer.setdefault(choice.retailer_index, []).append(choice)

    def run_pass(self) -> bool:
        """Try each kind of move at each retailer, and return whether the cost fell."""
        initial_cost = self._parcels.get_cost()
        for retailer_index, choices in self._choices_by_retailer.items():
            # Several lines together can reach a threshold, or justify a delivery charge.
            self._apply_best_prefix(sorted(choices, key=self._calculate_price_increase))
            self._apply_best_prefix(self._generate_moves_from(retailer_index))
            for choice in choices:
                self._apply_best_prefix([choice])
        return self._parcels.get_cost() < initial_cost

    def _apply_best_prefix(self, moves: Iterable[Choice]) -> None:
        """Apply `moves` in order, then undo those that came after the lowest cost."""
        best_cost = self._parcels.get_cost()
        undo_moves = []
        for choice in moves:
            if choice is self.allocation[choice.line_index]:
                continue
            undo_moves.append(self._apply_move(choice))
            if (cost := self._parcels.get_cost()) < best_cost:
                best_cost = cost
                undo_moves.clear()
        for choice in reversed(undo_moves):
            self._apply_move(choice)

    def _apply_move(self, choice: Choice) -> Choice:
        """Make `choice` its line's choice, and return the one that it replaces."""
        previous_choice = self.allocation[choice.line_index]
        self._parcels.remove_choice(previous_choice)
        self._parcels.add_choice(choice)
        self.allocation[choice.line_index] = choice
        return previous_choice

    def _generate_moves_from(self, retailer_index: int) -> Iterator[Choice]:
        """Yield the best other retailer for each line of a parcel, highest delivery first."""
        parcel = [choice for choice in self.allocation if choice.retailer_index == retailer_index]
        for current in sorted(parcel, key=lambda choice: -choice.delivery_pence):
            line = self._problem.choices_by_line[current.line_index]
            alternatives = [choice for choice in line if choice.retailer_index != retailer_index]
            if alternatives:
                yield min(alternatives, key=self._parcels.calculate_cost_with)

    def _calculate_price_increase(self, choice: Choice) -> int:
        return choice.price_pence - self.allocation[choice.line_index].price_pence
