"""The reply that presents products."""

from collections import Counter

from tuppence.assistant.constraints import SORT_LABELS, describe_budget
from tuppence.assistant.engine import DialogState, Recommendation, Reply, Suggestion
from tuppence.assistant.parsing.follow_ups import ORDINALS
from tuppence.assistant.reasons import find_best_rated, list_reasons
from tuppence.assistant.request import ShoppingRequest
from tuppence.assistant.selection import Selection
from tuppence.catalog.trait_vocabulary import COLOR_FAMILIES, COLORS
from tuppence.search.query import SortOrder
from tuppence.search.terms import list_traits

_PAIRED_NOUNS = ("boots", "earrings", "gloves", "headphones", "shoes", "socks", "sunglasses")
_COUNT_WORDS = ["one", "two", "three", "four", "five", "six"]


def present_selection(selection: Selection, state: DialogState) -> Reply:
    request = state.request
    products = [ranked.product for ranked in selection.products]
    is_next_page = bool(state.seen_group_ids)
    recommendations = [
        Recommendation(product_id=product.id, reason=reason)
        for product, reason in zip(products, list_reasons(selection, request), strict=True)
    ]
    if len(products) > 1 and not (is_next_page or selection.unmet_terms):
        recommendations[0].ribbon = SORT_LABELS[request.sort_order]
    sentences = [
        _describe_unmet_terms(selection),
        _introduce_products(selection, state),
        _describe_best_rated(selection),
    ]
    return Reply(
        text=" ".join(filter(None, sentences)),
        recommendations=recommendations,
        refinements=[Suggestion(text=text) for text in _list_refinements(selection, request)],
        state=DialogState(
            request=request,
            unmet_term_count=len(selection.unmet_terms),
            shown_product_ids=[product.id for product in products],
            seen_group_ids=state.seen_group_ids + [item.variant_group_id for item in products],
        ),
    )


def _introduce_products(selection: Selection, state: DialogState) -> str:
    """What a price includes is said with the first cards, and whenever there is a budget."""
    count = len(selection.products)
    budget = describe_budget(state.request)
    words = [
        "Here are" if count > 1 else "Here’s",
        _COUNT_WORDS[count - 1],
        "more" if state.seen_group_ids else _name_products(selection, state.request),
        f"at {budget}" if budget and budget.startswith("£") else budget,
    ]
    sentence = " ".join(filter(None, words))
    if budget:
        return f"{sentence}, including delivery and our fee."
    return (
        f"{sentence}."
        if state.shown_product_ids
        else f"{sentence}, priced with delivery and our fee."
    )


def _name_products(selection: Selection, request: ShoppingRequest) -> str:
    is_plural = len(selection.products) > 1
    if request.reference:
        return f"like the {request.reference.title}"
    if selection.unmet_terms:
        return "near matches" if is_plural else "near match"
    if not request.subject:
        return ("gift idea" if request.is_gift else "idea") + ("s" if is_plural else "")
    product_type, *other_types = {ranked.product.product_type for ranked in selection.products}
    if is_plural and product_type.endswith("s") and not other_types:
        name = product_type.lower()
        return f"pairs of {name}" if name.endswith(_PAIRED_NOUNS) else name
    return "options" if is_plural else "option"


def _describe_unmet_terms(selection: Selection) -> str | None:
    words = " or ".join(f"“{term.text}”" for term in selection.unmet_terms)
    return f"I couldn’t find one that also says {words}." if words else None


def _describe_best_rated(selection: Selection) -> str | None:
    best_rated = find_best_rated(selection.products)
    if best_rated is None or selection.unmet_terms:
        return None
    return f"The {ORDINALS[selection.products.index(best_rated)]} has the best reviews."


def _list_refinements(selection: Selection, request: ShoppingRequest) -> list[str]:
    refinements = [] if request.sort_order is SortOrder.LOWEST_PRICE else ["Cheaper"]
    if selection.has_more:
        refinements.append("Show me more")
    refinements.append("More like the first")
    if len(selection.products) > 1 and not list_traits(request.requirements, COLORS):
        color_counts = Counter(
            COLOR_FAMILIES.get(color, color)
            for ranked in selection.products
            for color in ranked.product.colors[:1]
        )
        refinements += [f"In {color}" for color, _ in color_counts.most_common(1)]
    return refinements
