"""Everything known about a user's taste, as one value for the scorer."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.taste.features import SCORABLE_COLUMNS, Feature, ScorableProduct, list_features
from tuppence.taste.models import DislikeReason, Feedback, ProductFeedback, TasteProfile

LIKE_STEP = 0.25
DISLIKE_STEP = -0.15
# A reason puts the whole dislike on one kind of feature.
REASON_STEP = -0.6


@dataclass(frozen=True)
class Preferences:
    # Strongest first.
    styles: list[str] = field(default_factory=list)
    likes: list[str] = field(default_factory=list)
    dislikes: list[str] = field(default_factory=list)
    budget_min_pence: int = 0
    budget_max_pence: int | None = None
    disliked_variant_group_ids: frozenset[UUID] = frozenset()
    # From -1 to 1, learned from thumbs and their reasons.
    feature_weights: dict[Feature, float] = field(default_factory=dict)
    # The lowest price that the user called too expensive, by product type.
    rejected_pence_by_type: dict[str, int] = field(default_factory=dict)


class RatedProduct(NamedTuple):
    product: ScorableProduct
    feedback: Feedback
    reason: DislikeReason | None = None


def load_preferences(session: Session, user_id: UUID) -> Preferences:
    """Run two queries and write nothing."""
    profile = session.get(TasteProfile, user_id) or Preferences()
    rows = session.execute(
        select(*SCORABLE_COLUMNS, ProductFeedback.feedback, ProductFeedback.reason)
        .join_from(ProductFeedback, Product)
        .where(ProductFeedback.user_id == user_id)
        .order_by(ProductFeedback.created_at)
    )
    ratings = [RatedProduct(row, row.feedback, row.reason) for row in rows]
    return Preferences(
        styles=profile.styles,
        likes=profile.likes,
        dislikes=profile.dislikes,
        budget_min_pence=profile.budget_min_pence,
        budget_max_pence=profile.budget_max_pence,
        disliked_variant_group_ids=frozenset(
            product.variant_group_id
            for product, feedback, _ in ratings
            if feedback is Feedback.DISLIKE
        ),
        feature_weights=learn_feature_weights(ratings),
        rejected_pence_by_type=_find_rejected_prices(ratings),
    )


def learn_feature_weights(ratings: Iterable[RatedProduct]) -> dict[Feature, float]:
    """`ratings` is oldest first. Clamping each step lets recent ratings overturn old ones."""
    weights: defaultdict[Feature, float] = defaultdict(float)
    for product, feedback, reason in ratings:
        dislike_step = DISLIKE_STEP if reason is None else REASON_STEP
        step = LIKE_STEP if feedback is Feedback.LIKE else dislike_step
        for feature in list_features(product):
            if reason in (None, feature.kind):
                weights[feature] = max(-1.0, min(1.0, weights[feature] + step))
    return dict(weights)


def _find_rejected_prices(ratings: Iterable[RatedProduct]) -> dict[str, int]:
    pence_by_type: dict[str, int] = {}
    for product, _, reason in ratings:
        if reason is DislikeReason.PRICE and (total_pence := product.best_total_pence):
            lowest_pence = pence_by_type.get(product.product_type, total_pence)
            pence_by_type[product.product_type] = min(lowest_pence, total_pence)
    return pence_by_type
