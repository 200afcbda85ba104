"""Explains an empty result: we do not stock the product, or a constraint is in the way."""

from collections.abc import Iterator
from itertools import chain, islice
from typing import NamedTuple

from sqlalchemy.orm import Session

from tuppence.assistant.constraints import (
    TASTE_KEY,
    Constraint,
    describe_budget,
    format_pounds,
    list_constraints,
    remove_constraint,
)
from tuppence.assistant.engine import DialogState, Reply, Suggestion
from tuppence.assistant.refinement import round_up_to_pound
from tuppence.assistant.replies.questions import (
    suggest_categories,
    suggest_interests,
    suggest_related_types,
)
from tuppence.assistant.request import ShoppingRequest
from tuppence.assistant.selection import Selection, select_products
from tuppence.catalog.trait_vocabulary import COLORS, MATERIALS
from tuppence.core.money import format_pence
from tuppence.search.query import SortOrder
from tuppence.search.terms import list_traits
from tuppence.taste.preferences import Preferences

# Testing a constraint costs one search.
MAX_TESTED_CONSTRAINT_COUNT = 5
MAX_OFFER_COUNT = 2

_RELAXABLE_KEYS = ("budget", "requirements", "exclusions", "excluded_brands")


class Relaxation(NamedTuple):
    explanation: str
    offer: Suggestion


_TASTE_RELAXATION = Relaxation(
    "Everything that matches is something you’ve told me isn’t for you. Shall I show you anyway?",
    Suggestion(text="Show me anyway", removed_constraint=TASTE_KEY),
)
_FILTERS_RELAXATION = Relaxation(
    "Nothing meets all of those at once, even if I drop one. Shall I show you what I do have?",
    Suggestion(text="Show me what you have", removed_constraint="filters"),
)


def explain_no_match(
    session: Session, state: DialogState, preferences: Preferences, selection: Selection
) -> Reply:
    """`selection` is the empty result of `state.request`."""
    request = state.request
    unfiltered_request = remove_constraint(request, "filters")
    if not (request.subject or request.topics):
        unfiltered_request = unfiltered_request.replace_fields(
            requirements=request.requirements[:1]
        )
    was_filtered = request != unfiltered_request or selection.has_excluded_candidates
    if not (was_filtered and _has_products(session, unfiltered_request)):
        return _report_not_stocked(session, request)

    is_blocked_by_taste = selection.has_excluded_candidates and _has_products(session, request)
    candidates = chain(
        [_TASTE_RELAXATION] if is_blocked_by_taste else [],
        _find_relaxations(session, request, preferences),
    )
    relaxations = list(islice(candidates, MAX_OFFER_COUNT)) or [_FILTERS_RELAXATION]
    return Reply(
        text=relaxations[0].explanation,
        answers=[relaxation.offer for relaxation in relaxations],
        state=state.model_copy(update={"pending_offer": relaxations[0].offer}),
    )


def _has_products(session: Session, request: ShoppingRequest) -> bool:
    """The user's taste is ignored."""
    return bool(select_products(session, request, Preferences()).products)


def _find_relaxations(
    session: Session, request: ShoppingRequest, preferences: Preferences
) -> Iterator[Relaxation]:
    """Yield an offer for each constraint whose removal alone gives a match."""
    constraints = [
        item for item in list_constraints(request) if item.key.startswith(_RELAXABLE_KEYS)
    ]
    cheapest_first = request.replace_fields(sort_order=SortOrder.LOWEST_PRICE)
    # The budget comes first. After it, the latest requirement is the likeliest cause.
    constraints.sort(key=lambda item: item.key == "budget")
    for constraint in constraints[::-1][:MAX_TESTED_CONSTRAINT_COUNT]:
        is_budget = constraint.key == "budget"
        relaxed = remove_constraint(cheapest_first if is_budget else request, constraint.key)
        products = select_products(session, relaxed, preferences).products
        if products and is_budget:
            yield _relax_budget(request, min(ranked.total_pence for ranked in products))
        elif products:
            yield _relax_term(constraint)


def _relax_budget(request: ShoppingRequest, lowest_pence: int) -> Relaxation:
    budget = describe_budget(request)
    if request.budget_max_pence is None or lowest_pence <= request.budget_max_pence:
        return Relaxation(
            f"I can’t find that for {budget}. Shall I look at any price?",
            Suggestion(text="Any price", removed_constraint="budget"),
        )
    return Relaxation(
        f"I can’t find that for {budget}. The cheapest match is {format_pence(lowest_pence)}, "
        "including delivery and our fee. Shall I stretch the budget?",
        Suggestion(text=f"Go up to {format_pounds(round_up_to_pound(lowest_pence))}"),
    )


def _relax_term(constraint: Constraint) -> Relaxation:
    field, _, term = constraint.key.partition(":")
    if field != "requirements":
        explanation = f"“{constraint.label}” rules out everything that matches."
    elif list_traits([term], COLORS | MATERIALS):
        explanation = f"I can’t find that in {term}."
    else:
        explanation = f"I can match everything except “{constraint.label}”."
    return Relaxation(
        f"{explanation} Shall I drop that?",
        Suggestion(text=f"Drop “{constraint.label}”", removed_constraint=constraint.key),
    )


def _report_not_stocked(session: Session, request: ShoppingRequest) -> Reply:
    """A gift keeps its recipient and budget for whatever the user tries next."""
    description = request.subject or " or ".join(request.topics or request.requirements[:1])
    text = (
        f"Sorry, I couldn’t find anything for “{description}” in our shops."
        if description
        else "Sorry, our shops have nothing suitable at the moment."
    )
    if answers := suggest_related_types(session, request):
        text += " Would any of these do?"
    elif request.is_gift and (answers := suggest_interests(session, request)):
        text += " What else are they into?"
    elif answers := suggest_categories(session, request):
        text += " Try another word, or browse what we do have."
    remaining_request = remove_constraint(request, "subject").replace_fields(
        requirements=[], interests=[], is_open_ended=request.is_gift
    )
    state = DialogState(request=remaining_request if request.is_gift else ShoppingRequest())
    return Reply(text=text, answers=answers, state=state, shows_constraints=False)
