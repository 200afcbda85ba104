"""The aspect that a product's reviews praise most, stored so that cards need read no review."""

from collections.abc import Iterable
from decimal import Decimal
from typing import Protocol

from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.catalog.ratings import PRIOR_REVIEW_SCORE
from tuppence.reviews.service import summarize_product_reviews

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


def update_praise(session: Session, products: Iterable[Product]) -> None:
    for product in products:
        highlight = summarize_product_reviews(session, product).most_praised
        product.praised_aspect = highlight.aspect if highlight else ""
        product.praise_count = highlight.review_count if highlight else 0


def describe_praise(product: PraisedProduct) -> str | None:
    """Return a reason such as "Quiet, say 63 reviews", unless the rating is below average."""
    if product.praise_count < MIN_PRAISE_COUNT or product.review_score <= PRIOR_REVIEW_SCORE:
        return None
    aspect = product.praised_aspect
    phrase = _PHRASES_BY_ASPECT.get(aspect, f"Good {aspect.lower()}")
    return f"{phrase}, say {product.praise_count} reviews"
