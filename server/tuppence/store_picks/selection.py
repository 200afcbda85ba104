"""Scores candidates for a batch, and selects a varied set of the best."""

import math
from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from tuppence.catalog.ratings import PRIOR_REVIEW_SCORE, calculate_weighted_rating
from tuppence.reviews.praise import describe_praise
from tuppence.store_picks.candidates import Candidate
from tuppence.taste.preferences import Preferences
from tuppence.taste.scoring import TasteScore, is_over_budget, score_product

BATCH_SIZE = 24
# Per star above or below an unreviewed product.
RATING_WEIGHT = 0.15
MIN_RATING_FOR_REASON = 4.3
MISSING_IMAGE_PENALTY = 0.5
# Per selected pick that has the same value.
SAME_CATEGORY_PENALTY = 0.04
SAME_TYPE_PENALTY = 0.25
# Per neighbor in the same style, which interleaves the user's styles.
SAME_STYLE_PENALTY = 0.09
NEIGHBOR_COUNT = 3


class ScoredCandidate(NamedTuple):
    product: Candidate
    taste: TasteScore
    value: float
    primary_style: str


def fill_batch(
    batch: Sequence[ScoredCandidate], products: Iterable[Candidate], preferences: Preferences
) -> list[ScoredCandidate]:
    """Extend `batch` to BATCH_SIZE, each time with the best item after penalties for sameness."""
    batch = list(batch)
    scored = (_score_candidate(preferences, product) for product in products)
    candidates: dict[UUID, ScoredCandidate] = {}
    for candidate in sorted(scored, key=lambda candidate: -candidate.value):
        if not candidate.taste.is_excluded:
            candidates.setdefault(candidate.product.variant_group_id, candidate)
    while candidates and len(batch) < BATCH_SIZE:
        best = _find_best_addition(batch, candidates.values())
        batch.append(candidates.pop(best.product.variant_group_id))
    return batch


def choose_reasons(batch: Iterable[ScoredCandidate], preferences: Preferences) -> list[str | None]:
    """Give each pick its least used true reason, so that neighboring cards read differently."""
    reasons: list[str | None] = []
    for candidate in batch:
        true_reasons = _list_reasons(candidate, preferences)
        reasons.append(min(true_reasons, key=reasons.count, default=None))
    return reasons


def _list_reasons(candidate: ScoredCandidate, preferences: Preferences) -> Sequence[str]:
    product = candidate.product
    if is_over_budget(preferences, product):
        return ["Above your usual budget"]
    rating = calculate_weighted_rating(product.review_score, product.review_count)
    taste_reasons = candidate.taste.single_reasons
    if rating < MIN_RATING_FOR_REASON:
        return taste_reasons
    if praise := describe_praise(product):
        return [*taste_reasons, praise]
    return taste_reasons or [f"Well rated in {product.review_count:,} reviews"]


def _score_candidate(preferences: Preferences, product: Candidate) -> ScoredCandidate:
    taste = score_product(preferences, product)
    rating = calculate_weighted_rating(product.review_score, product.review_count)
    value = taste.value + RATING_WEIGHT * (rating - PRIOR_REVIEW_SCORE)
    if not product.has_image:
        value -= MISSING_IMAGE_PENALTY
    return ScoredCandidate(product, taste, value, primary_style=next(iter(product.styles), ""))


def _find_best_addition(
    batch: Sequence[ScoredCandidate], candidates: Collection[ScoredCandidate]
) -> ScoredCandidate:
    """`candidates` is in descending order of value, which a penalty can only lower."""
    category_counts = Counter(pick.product.category for pick in batch)
    type_counts = Counter(pick.product.product_type for pick in batch)
    style_counts = Counter(pick.primary_style for pick in batch[-NEIGHBOR_COUNT:])
    best, best_value = next(iter(candidates)), -math.inf
    for candidate in candidates:
        if candidate.value <= best_value:
            break
        penalized_value = (
            candidate.value
            - SAME_CATEGORY_PENALTY * category_counts.get(candidate.product.category, 0)
            - SAME_TYPE_PENALTY * type_counts.get(candidate.product.product_type, 0)
            - SAME_STYLE_PENALTY * style_counts.get(candidate.primary_style, 0)
        )
        if penalized_value > best_value:
            best, best_value = candidate, penalized_value
    return best
