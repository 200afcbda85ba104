"""Makes review scores with different review counts comparable."""

from decimal import Decimal

# A product starts as if it had this many reviews of this score.
PRIOR_REVIEW_COUNT = 20
PRIOR_REVIEW_SCORE = 4.0


def calculate_weighted_rating(review_score: Decimal | float, review_count: int) -> float:
    """Return the Bayesian average, from 0 to 5. It is PRIOR_REVIEW_SCORE without reviews."""
    score_sum = float(review_score) * review_count + PRIOR_REVIEW_SCORE * PRIOR_REVIEW_COUNT
    return score_sum / (review_count + PRIOR_REVIEW_COUNT)
