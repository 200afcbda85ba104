"""Chooses one offer per basket line so that items plus delivery cost the least.

The problem is NP-hard. Branch and bound solves a small basket exactly. In a large one it stops at
a node limit, so a local search first gives it a good allocation to improve on.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from tuppence.basket.allocation.branch_and_bound import is_search_exhaustive, search_allocations
from tuppence.basket.allocation.local_search import improve_allocation
from tuppence.basket.allocation.problem import Choice, Problem


@dataclass(frozen=True)
class OfferCandidate:
    offer_id: UUID
    retailer_id: UUID
    line_total_pence: int
    delivery_pence: int


@dataclass(frozen=True)
class Allocation:
    # One per line, in the lines' order.
    offer_ids: list[UUID]
    # Items and delivery, before the fee.
    total_pence: int


def find_cheapest_allocation(
    candidates_by_line: Sequence[Sequence[OfferCandidate]],
    free_delivery_thresholds: Mapping[UUID, int | None],
    max_retailer_line_count: int | None = None,
) -> Allocation:
    """Equal totals go to fewer parcels, then to keeping each line's first candidate."""
    if not all(candidates_by_line):
        raise ValueError("every line of candidates_by_line must have at least one candidate")

    problem = _build_problem(candidates_by_line, free_delivery_thresholds, max_retailer_line_count)
    starts = _list_starts(problem)
    if not is_search_exhaustive(problem):
        starts = [improve_allocation(problem, start) for start in starts]
    choices = search_allocations(problem, min(starts, key=problem.calculate_cost))
    return Allocation(
        [candidates_by_line[choice.line_index][choice.offer_index].offer_id for choice in choices],
        problem.calculate_cost(choices).total_pence,
    )


def _build_problem(
    candidates_by_line: Sequence[Sequence[OfferCandidate]],
    free_delivery_thresholds: Mapping[UUID, int | None],
    max_retailer_line_count: int | None,
) -> Problem:
    retailer_ids = dict.fromkeys(offer.retailer_id for line in candidates_by_line for offer in line)
    retailer_indexes = {retailer_id: index for index, retailer_id in enumerate(retailer_ids)}
    choices_by_line = [
        [
            Choice(
                line_index,
                offer_index,
                retailer_indexes[offer.retailer_id],
                offer.line_total_pence,
                offer.delivery_pence,
            )
            for offer_index, offer in enumerate(line)
        ]
        for line_index, line in enumerate(candidates_by_line)
    ]
    thresholds = [free_delivery_thresholds.get(retailer_id) for retailer_id in retailer_ids]
    return Problem(choices_by_line, thresholds, max_retailer_line_count or len(choices_by_line))


def _list_starts(problem: Problem) -> list[list[Choice]]:
    """Return the allocation of first offers, and of the cheapest offers by three measures."""
    lines = problem.choices_by_line
    return [
        [line[0] for line in lines],
        [min(line, key=lambda choice: choice.price_pence) for line in lines],
        [
            min(line, key=lambda choice: choice.price_pence + choice.delivery_pence)
            for line in lines
        ],
        [min(line, key=lambda choice: problem.calculate_cost([choice])) for line in lines],
    ]
