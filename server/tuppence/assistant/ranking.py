"""Orders search matches by relevance, taste, reviews and price."""

from collections import Counter
from dataclasses import dataclass

from tuppence.catalog.models import Product
from tuppence.catalog.ratings import PRIOR_REVIEW_SCORE, calculate_weighted_rating
from tuppence.search.matching import ProductText
from tuppence.search.query import SortOrder
from tuppence.search.relevance import Match
from tuppence.taste.preferences import Preferences
from tuppence.taste.scoring import score_product

# Relevance has a weight of 1.
TASTE_WEIGHT = 0.15
RATING_WEIGHT = 0.04
PRICE_WEIGHT = 0.01
REPEATED_TYPE_PENALTY = 0.2


@dataclass(frozen=True)
class RankedProduct:
    text: ProductText
    score: float
    weighted_rating: float
    taste_reason: str | None

    @property
    def product(self) -> Product:
        return self.text.product

    @property
    def total_pence(self) -> int:
        return self.product.best_total_pence or 0


def rank_matches(
    matches: list[Match], preferences: Preferences, sort_order: SortOrder
) -> list[RankedProduct]:
    """Return the best variant of each item, best first."""
    lowest_pence = min((match.product.best_total_pence or 0 for match in matches), default=0)
    ranked_products = [_score_match(match, preferences, lowest_pence) for match in matches]
    ranked_products.sort(key=lambda ranked: _get_sort_key(ranked, sort_order))
    best_by_group = {
        ranked.product.variant_group_id: ranked for ranked in reversed(ranked_products)
    }
    return [
        item for item in ranked_products if best_by_group[item.product.variant_group_id] is item
    ]


def diversify_types(ranked_products: list[RankedProduct]) -> list[RankedProduct]:
    """Move each product down by the number of better ones of its type."""
    type_counts: Counter[str] = Counter()
    scores = {}
    for ranked in ranked_products:
        product_type = ranked.product.product_type
        scores[ranked.product.id] = ranked.score - REPEATED_TYPE_PENALTY * type_counts[product_type]
        type_counts[product_type] += 1
    return sorted(ranked_products, key=lambda ranked: -scores[ranked.product.id])


def _score_match(match: Match, preferences: Preferences, lowest_pence: int) -> RankedProduct:
    product = match.product
    taste = score_product(preferences, product)
    rating = calculate_weighted_rating(product.review_score, product.review_count)
    score = (
        match.relevance
        + TASTE_WEIGHT * taste.value
        + RATING_WEIGHT * (rating - PRIOR_REVIEW_SCORE)
        + PRICE_WEIGHT * lowest_pence / (product.best_total_pence or 1)
    )
    return RankedProduct(match.text, score, rating, taste.reason)


def _get_sort_key(ranked: RankedProduct, sort_order: SortOrder) -> tuple[float, float, str]:
    primary_keys = {
        SortOrder.LOWEST_PRICE: ranked.total_pence,
        SortOrder.HIGHEST_PRICE: -ranked.total_pence,
        SortOrder.BEST_RATED: -ranked.weighted_rating,
    }
    return primary_keys.get(sort_order, 0), -ranked.score, ranked.product.title
