"""Chooses the products for a reply. Only a product of the kind asked for can be shown."""

from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.assistant.engine import MAX_RECOMMENDATION_COUNT
from tuppence.assistant.ranking import RankedProduct, diversify_types, rank_matches
from tuppence.assistant.request import ShoppingRequest, build_search_query
from tuppence.catalog.models import Product
from tuppence.search.lexicon import GENERIC_NOUNS, is_product_noun
from tuppence.search.matching import ProductText
from tuppence.search.query import SortOrder
from tuppence.search.relevance import Match
from tuppence.search.service import SearchResult, search_products
from tuppence.search.terms import Term, TermRole, find_head
from tuppence.search.words import singularize_text, split_words, stem_text
from tuppence.taste.preferences import Preferences
from tuppence.taste.scoring import is_product_excluded

MAX_TASTE_HINT_COUNT = 3


@dataclass(frozen=True)
class Selection:
    products: list[RankedProduct]
    has_more: bool
    terms: list[Term]
    # Requested words that no product on offer is known to satisfy.
    unmet_terms: list[Term]
    # A candidate was left out for the user's taste or for its brand.
    has_excluded_candidates: bool


def select_products(
    session: Session,
    request: ShoppingRequest,
    preferences: Preferences,
    seen_group_ids: frozenset[UUID] = frozenset(),
) -> Selection:
    preferences = _narrow_preferences(preferences, request)
    result = search_catalog(session, request, preferences, seen_group_ids)
    matches, unmet_terms = _keep_closest(_keep_eligible(result, request), result.terms)
    products = rank_matches(matches, preferences, request.sort_order)
    head = find_head(result.terms)
    is_one_kind = head and is_product_noun(head.text) and not head.has_alternatives
    if request.reference:
        products = _mix_in_companions(session, request, preferences, seen_group_ids, products)
    elif not is_one_kind and request.sort_order is SortOrder.BEST_MATCH:
        products = diversify_types(products)
    return Selection(
        products=products[:MAX_RECOMMENDATION_COUNT],
        has_more=len(products) > MAX_RECOMMENDATION_COUNT,
        terms=result.terms,
        unmet_terms=unmet_terms,
        has_excluded_candidates=result.has_excluded_candidates,
    )


def search_catalog(
    session: Session,
    request: ShoppingRequest,
    preferences: Preferences,
    seen_group_ids: frozenset[UUID] = frozenset(),
) -> SearchResult:
    query = build_search_query(request)
    query = replace(query, excluded_group_ids=query.excluded_group_ids | seen_group_ids)
    if not (query.subject or query.requirements or query.hints):
        taste_terms = [*preferences.styles[:1], *preferences.likes]
        query = replace(query, hints=taste_terms[:MAX_TASTE_HINT_COUNT])

    def is_excluded(product: Product) -> bool:
        return product.brand in request.excluded_brands or is_product_excluded(preferences, product)

    return search_products(session, query, is_excluded)


def _narrow_preferences(preferences: Preferences, request: ShoppingRequest) -> Preferences:
    """What the user asks for now outranks their profile, which a gift ignores."""
    if request.ignores_taste:
        return Preferences()
    if request.is_gift:
        return Preferences(disliked_variant_group_ids=preferences.disliked_variant_group_ids)
    if request.reference:
        preferences = replace(preferences, styles=[], likes=[])
    requested_text = stem_text(" ".join([request.subject, *request.requirements]))
    dislikes = [term for term in preferences.dislikes if stem_text(term) not in requested_text]
    return replace(preferences, dislikes=dislikes)


def _keep_eligible(result: SearchResult, request: ShoppingRequest) -> list[Match]:
    """Keep the right kind of product, in the requested color, material, style and size."""
    strict_terms = [
        term
        for term in result.terms
        if term.role is TermRole.REQUIREMENT
        and (term.traits or term.size or term.text[0].isdigit() or not request.subject)
    ]
    subject = singularize_text(request.subject)
    in_category = [
        match
        for match in result.matches
        if subject and singularize_text(match.product.category.replace("&", "and")) == subject
    ]
    matches = in_category or [
        match for match in result.matches if _is_requested_kind(match.text, result.terms)
    ]
    return [match for match in matches if all(map(match.text.satisfies_term, strict_terms))]


def _is_requested_kind(text: ProductText, terms: list[Term]) -> bool:
    head = find_head(terms)
    if head is None:
        return True
    if not (is_product_noun(head.text) or head.has_alternatives):
        return text.has_in_name(head)
    modifiers = [term for term in terms if term.role is TermRole.MODIFIER]
    needs_modifier = modifiers and singularize_text(head.text) in GENERIC_NOUNS
    return text.is_named_by(head) and (not needs_modifier or text.has_in_name(modifiers[-1]))


def _keep_closest(matches: list[Match], terms: list[Term]) -> tuple[list[Match], list[Term]]:
    """Return the matches that miss the fewest of the requested words, and those words."""
    requested_terms = [
        term for term in terms if term.role in (TermRole.MODIFIER, TermRole.REQUIREMENT)
    ]
    misses = [
        [term for term in requested_terms if not match.text.satisfies_term(term)]
        for match in matches
    ]
    fewest = min(misses, key=len, default=[])
    return [
        match for match, missed in zip(matches, misses, strict=True) if missed == fewest
    ], fewest


def _mix_in_companions(
    session: Session,
    request: ShoppingRequest,
    preferences: Preferences,
    seen_group_ids: frozenset[UUID],
    products: list[RankedProduct],
) -> list[RankedProduct]:
    """When few products of its type resemble the reference, add others from its category."""
    reference = request.reference
    if reference is None or not reference.traits:
        return products
    similar_products = [ranked for ranked in products if ranked.text.traits & set(reference.traits)]
    similar_products.sort(key=lambda ranked: -len(ranked.text.traits & set(reference.traits)))
    # A requirement such as a size is about one type of product.
    can_widen = reference.category and not request.requirements
    if not can_widen or len(similar_products) >= MAX_RECOMMENDATION_COUNT:
        return similar_products or products
    category_request = request.replace_fields(
        subject=" ".join(split_words(reference.category)),
        requirements=reference.traits[:1],
        hints=reference.traits[1:],
        reference=None,
    )
    group_ids = seen_group_ids.union(ranked.product.variant_group_id for ranked in products)
    companions = select_products(session, category_request, preferences, group_ids).products
    return [*similar_products, *companions] or products
