"""Scores how well a product suits a user's taste."""

from collections import defaultdict
from dataclasses import dataclass
from statistics import fmean

from tuppence.catalog.trait_vocabulary import Style
from tuppence.taste.features import ScorableProduct, list_features
from tuppence.taste.models import DislikeReason
from tuppence.taste.preferences import Preferences
from tuppence.taste.term_matching import find_matching_terms

STYLE_WEIGHT = 0.4
# Each later style, of the user or of the product, counts this much of the one before.
STYLE_RANK_DECAY = 0.7
LIKE_WEIGHT = 0.15
MAX_COUNTED_LIKES = 2
LEARNED_WEIGHTS = {
    DislikeReason.STYLE: 0.3,
    DislikeReason.COLOR: 0.25,
    DislikeReason.MATERIAL: 0.25,
    DislikeReason.BRAND: 0.3,
    DislikeReason.PRODUCT_TYPE: 0.3,
}
# Thumbs up refine the stated taste and never outweigh it.
MAX_LEARNED_BONUS = 0.3
MIN_LEARNED_VALUE_FOR_REASON = 0.15
OVER_BUDGET_PENALTY = 0.2
UNDER_BUDGET_PENALTY = 0.05
REJECTED_PRICE_PENALTY = 0.3

_PROPER_NAMES = {Style.SCANDI.value: "Scandi"}


@dataclass(frozen=True)
class TasteScore:
    # From -1 to 1; 0 when nothing is known.
    value: float
    # In the user's words. None when nothing speaks for the product.
    reason: str | None
    # The user disliked this item, or it matches one of their dislikes.
    is_excluded: bool
    # Every true reason, strongest first, each naming one signal.
    single_reasons: tuple[str, ...] = ()


def score_product(preferences: Preferences, product: ScorableProduct) -> TasteScore:
    if is_product_excluded(preferences, product):
        return TasteScore(value=-1.0, reason=None, is_excluded=True)

    likes = find_matching_terms(preferences.likes, product)[:MAX_COUNTED_LIKES]
    style_value, style = _match_style(preferences, product)
    learned_value = _calculate_learned_value(preferences, product)
    value = style_value + LIKE_WEIGHT * len(likes) + learned_value
    value -= _calculate_price_penalty(preferences, product)
    other_reasons = _list_other_reasons(style, learned_value)
    reason = _describe_likes(likes, product) if likes else next(iter(other_reasons), None)
    return TasteScore(
        value=max(-1.0, min(1.0, value)),
        reason=reason,
        is_excluded=False,
        single_reasons=(*(_describe_likes([like], product) for like in likes), *other_reasons),
    )


def is_product_excluded(preferences: Preferences, product: ScorableProduct) -> bool:
    return product.variant_group_id in preferences.disliked_variant_group_ids or bool(
        find_matching_terms(preferences.dislikes, product)
    )


def is_over_budget(preferences: Preferences, product: ScorableProduct) -> bool:
    max_pence = preferences.budget_max_pence
    return max_pence is not None and (product.best_total_pence or 0) > max_pence


def _match_style(preferences: Preferences, product: ScorableProduct) -> tuple[float, str | None]:
    matches = [
        (STYLE_WEIGHT * STYLE_RANK_DECAY ** (index + preferences.styles.index(style)), style)
        for index, style in enumerate(product.styles)
        if style in preferences.styles
    ]
    return max(matches) if matches else (0.0, None)


def _calculate_learned_value(preferences: Preferences, product: ScorableProduct) -> float:
    if not preferences.feature_weights:
        return 0.0
    weights_by_kind = defaultdict(list)
    for feature in list_features(product):
        weights_by_kind[feature.kind].append(preferences.feature_weights.get(feature, 0.0))
    value = sum(LEARNED_WEIGHTS[kind] * fmean(weights) for kind, weights in weights_by_kind.items())
    return min(value, MAX_LEARNED_BONUS)


def _calculate_price_penalty(preferences: Preferences, product: ScorableProduct) -> float:
    total_pence = product.best_total_pence
    if total_pence is None:
        return 0.0
    rejected_pence = preferences.rejected_pence_by_type.get(product.product_type)
    if rejected_pence is not None and total_pence >= rejected_pence:
        return REJECTED_PRICE_PENALTY
    if is_over_budget(preferences, product):
        return OVER_BUDGET_PENALTY
    return UNDER_BUDGET_PENALTY if total_pence < preferences.budget_min_pence else 0.0


def _describe_likes(likes: list[str], product: ScorableProduct) -> str:
    proper_names = _PROPER_NAMES | {product.brand.lower(): product.brand}
    return f"Because you like {' and '.join(proper_names.get(term, term) for term in likes)}"


def _list_other_reasons(style: str | None, learned_value: float) -> list[str]:
    reasons = []
    if style is not None:
        reasons.append(f"Suits your {_PROPER_NAMES.get(style, style)} style")
    if learned_value >= MIN_LEARNED_VALUE_FOR_REASON:
        reasons.append("Similar to things you liked")
    return reasons
