"""Applies a follow-up, such as "cheaper" or "not that brand", to the request."""

from tuppence.assistant.constraints import remove_constraint
from tuppence.assistant.dialog import merge_requirements, set_budget_maximum
from tuppence.assistant.parsing.follow_ups import Action, FollowUp
from tuppence.assistant.request import ReferenceProduct, ShoppingRequest
from tuppence.catalog.models import Product
from tuppence.catalog.trait_vocabulary import COLORS
from tuppence.search.matching import ProductText
from tuppence.search.measurements import read_main_size
from tuppence.search.query import SortOrder
from tuppence.search.terms import TermRole, build_term, list_traits, split_phrases
from tuppence.search.words import split_words

PENCE_PER_POUND = 100


def find_card(follow_up: FollowUp, shown_products: list[Product]) -> Product | None:
    """Return the product that `follow_up` refers to, which by default is the first."""
    if isinstance(follow_up.card, str):
        terms = [build_term(text, TermRole.REQUIREMENT) for text in split_phrases(follow_up.card)]
        texts = map(ProductText, shown_products)
        return next((text.product for text in texts if all(map(text.satisfies_term, terms))), None)
    index = follow_up.card or 0
    return shown_products[index] if index < len(shown_products) else None


def apply_follow_up(
    request: ShoppingRequest, follow_up: FollowUp, card: Product, shown_products: list[Product]
) -> ShoppingRequest:
    products = shown_products if follow_up.card is None else [card]
    prices = [product.best_total_pence for product in products if product.best_total_pence]
    match follow_up.action:
        case Action.CHEAPER if prices:
            return set_budget_maximum(request, _round_down_to_pound(min(prices) - 1))
        case Action.MORE_EXPENSIVE if prices:
            min_pence = round_up_to_pound(max(prices) + 1)
            return request.replace_fields(budget_min_pence=min_pence, budget_max_pence=None)
        case Action.LARGER:
            return _compare_size(request, card, bound="over", fallback_adjective="large")
        case Action.SMALLER:
            return _compare_size(request, card, bound="under", fallback_adjective="small")
        case Action.EXCLUDE_BRAND if card.brand:
            return request.replace_fields(excluded_brands=[*request.excluded_brands, card.brand])
        case Action.EXCLUDE_BRAND | Action.EXCLUDE_PRODUCT:
            group_ids = [*request.excluded_group_ids, card.variant_group_id]
            return request.replace_fields(excluded_group_ids=group_ids)
        case Action.EXCLUDE_COLOR:
            colors = list_traits(request.requirements, COLORS) or card.colors[:1]
            return _clear_colors(request).replace_fields(exclusions=[*request.exclusions, *colors])
        case Action.SIMILAR:
            return _request_similar(request, card)
    return apply_general_follow_up(request, follow_up.action)


def apply_general_follow_up(request: ShoppingRequest, action: Action | None) -> ShoppingRequest:
    """Apply a follow-up that has no card to refer to, such as "a cheaper kettle"."""
    match action:
        case Action.CHEAPER:
            return request.replace_fields(sort_order=SortOrder.LOWEST_PRICE)
        case Action.CLEAR_BUDGET:
            return remove_constraint(request, "budget")
        case Action.CLEAR_COLOR:
            return _clear_colors(request)
    return request


def round_up_to_pound(amount_pence: int) -> int:
    return _round_down_to_pound(amount_pence + PENCE_PER_POUND - 1)


def _round_down_to_pound(amount_pence: int) -> int:
    return amount_pence - amount_pence % PENCE_PER_POUND


def _clear_colors(request: ShoppingRequest) -> ShoppingRequest:
    requirements = [text for text in request.requirements if not list_traits([text], COLORS)]
    return request.replace_fields(requirements=requirements)


def _compare_size(
    request: ShoppingRequest, product: Product, bound: str, fallback_adjective: str
) -> ShoppingRequest:
    size = read_main_size(product.attributes)
    requirement = f"{bound} {size}" if size else fallback_adjective
    return request.replace_fields(
        requirements=merge_requirements(request.requirements, [requirement])
    )


def _request_similar(request: ShoppingRequest, product: Product) -> ShoppingRequest:
    traits = [*product.styles[:1], *product.colors[:2], *product.materials[:1]]
    return request.replace_fields(
        subject=" ".join(split_words(product.product_type)) or request.subject,
        reference=ReferenceProduct(
            title=product.title, category=product.category, traits=list(dict.fromkeys(traits))
        ),
        excluded_group_ids=[*request.excluded_group_ids, product.variant_group_id],
        sort_order=SortOrder.BEST_MATCH,
    )
