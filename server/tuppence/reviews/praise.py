"""Words the aspect that a product's reviews praise most, as a card's reason."""

from decimal import Decimal
from typing import Protocol

from tuppence.catalog.ratings import PRIOR_REVIEW_SCORE

MIN_PRAISE_COUNT = 3

# Any other aspect reads well after "Good", as in "Good battery life".
_PHRASES_BY_ASPECT = {
    "Assembly": "Easy to set up",
    "Build quality": "Well made",
    "Cleaning": "Easy to clean",
    "Colour": "Lovely colour",
    "Comfort": "Comfortable",
    "Durability": "Lasts well",
    "Ease of use": "Easy to use",
    "Light": "Lovely light",
    "Looks": "Looks good",
    "Noise": "Quiet",
    "Smell": "Smells good",
}


class PraisedProduct(Protocol):
    @property
    def review_score(self) -> Decimal: ...
    @property
    def praised_aspect(self) -> str: ...
    @property
    def praise_count(self) -> int: ...


def describe_praise(product: PraisedProduct) -> str | None:
    """Return a reason such as "Quiet, say 63 reviews", unless the rating is below average."""
    if product.praise_count < MIN_PRAISE_COUNT or product.review_score <= PRIOR_REVIEW_SCORE:
        return None
    aspect = product.praised_aspect
    phrase = _PHRASES_BY_ASPECT.get(aspect, f"Good {aspect.lower()}")
    return f"{phrase}, say {product.praise_count} reviews"
