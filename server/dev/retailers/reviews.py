"""Composes seeded demo reviews, and renders them as a Google product reviews feed."""

import tomllib
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache
from random import Random
from typing import Any

from dev.retailers.definitions import DATA_DIRECTORY
from dev.retailers.offers import DemoOffer, list_all_offers
from dev.retailers.products import DemoProduct
from dev.retailers.templating import render_template
from tuppence.core.clock import get_now

RATINGS = [5, 4, 3, 2, 1]
# The weights of `RATINGS`, from an excellent product to a mediocre one.
RATING_DISTRIBUTIONS = [
    [82, 15, 2, 1, 0],
    [72, 22, 4, 1, 1],
    [62, 28, 6, 3, 1],
    [52, 32, 10, 4, 2],
    [34, 34, 18, 9, 5],
]
WEIGHTS_BY_REVIEW_COUNT_RANGE = {(0, 0): 4, (1, 4): 8, (6, 24): 52, (25, 60): 30, (80, 220): 6}
# The number of praised and of criticized aspects in a review.
ASPECT_COUNTS_BY_RATING = {5: (2, 0), 4: (2, 1), 3: (1, 1), 2: (0, 2), 1: (0, 2)}
BEST_SELLER_TITLE = "Linden oak table lamp"
BEST_SELLER_REVIEW_COUNT = 212
OPTIONAL_SENTENCE_PROBABILITY = 0.4
DISSENT_PROBABILITY = 0.35
MAX_REVIEW_AGE_HOURS = 540 * 24


@dataclass(frozen=True)
class Aspect:
    """Sentences about one part or property. Empty `kinds` means every kind of product."""

    praise: list[str]
    complaints: list[str]
    kinds: list[str] = field(default_factory=list)
    excluded_kinds: list[str] = field(default_factory=list)
    required_attribute: str = ""
    # What the product is bought for, such as a lamp's light.
    is_essential: bool = False

    def applies_to(self, product: DemoProduct) -> bool:
        lacks_attribute = product.attributes.get(self.required_attribute, "No") == "No"
        if product.kind in self.excluded_kinds or (self.required_attribute and lacks_attribute):
            return False
        return not self.kinds or product.kind in self.kinds


@dataclass(frozen=True)
class DemoReview:
    review_id: str
    offer: DemoOffer
    author_name: str
    written_at: datetime
    rating: int
    title: str
    content: str


def render_review_feed() -> str:
    # Variants share their reviews, so one offer stands for each item.
    offers_by_item = {offer.product.handle: offer for offer in list_all_offers()}
    reviews = [review for offer in offers_by_item.values() for review in compose_reviews(offer)]
    return render_template("review_feed.xml", reviews=reviews)


def compose_reviews(offer: DemoOffer) -> list[DemoReview]:
    product = offer.product
    random = Random(product.handle)
    phrases = _load_phrases()
    aspects = _rank_aspects(random, product)
    return [
        DemoReview(
            review_id=f"{product.handle}-{index}",
            offer=offer,
            author_name=_compose_author_name(random),
            written_at=get_now() - timedelta(hours=random.randint(24, MAX_REVIEW_AGE_HOURS)),
            rating=rating,
            title=random.choice(phrases["ratings"][str(rating)]["titles"]),
            content=_compose_content(random, aspects, rating),
        )
        for index, rating in enumerate(_choose_ratings(random, product))
    ]


def list_aspects(product: DemoProduct) -> list[Aspect]:
    return [aspect for aspect in _load_aspects() if aspect.applies_to(product)]


def _rank_aspects(random: Random, product: DemoProduct) -> list[Aspect]:
    """Return the aspects from best to worst. A well-rated product is good at the essentials."""
    aspects = list_aspects(product)
    weakness = max(
        aspects, key=lambda aspect: (not aspect.is_essential, bool(aspect.kinds), random.random())
    )
    aspects.remove(weakness)
    aspects.sort(key=lambda aspect: (not aspect.is_essential, random.random()))
    return [*aspects, weakness]


def _choose_ratings(random: Random, product: DemoProduct) -> list[int]:
    if product.title == BEST_SELLER_TITLE:
        return random.choices(RATINGS, RATING_DISTRIBUTIONS[0], k=BEST_SELLER_REVIEW_COUNT)
    weights = WEIGHTS_BY_REVIEW_COUNT_RANGE
    [count_range] = random.choices(list(weights), list(weights.values()))
    review_count = random.randint(*count_range)
    return random.choices(RATINGS, random.choice(RATING_DISTRIBUTIONS), k=review_count)


def _compose_author_name(random: Random) -> str:
    phrases = _load_phrases()
    return f"{random.choice(phrases['first_names'].split())} {random.choice(phrases['initials'])}."


def _compose_content(random: Random, aspects: list[Aspect], rating: int) -> str:
    """No aspect is both praised and criticized in one review."""
    strength, *others, weakness = aspects
    praise_count, complaint_count = ASPECT_COUNTS_BY_RATING[rating]
    ranking = [strength, *random.sample(others, len(others)), weakness]
    # A minority of owners disagree about which aspect is best and which is worst.
    if random.random() < DISSENT_PROBABILITY:
        random.shuffle(ranking)
    sentences = [random.choice(aspect.praise) for aspect in ranking[:praise_count]]
    random.shuffle(sentences)
    sentences += [random.choice(aspect.complaints) for aspect in ranking[::-1][:complaint_count]]

    phrases = _load_phrases()
    if random.random() < OPTIONAL_SENTENCE_PROBABILITY:
        sentences.insert(0, random.choice(phrases["openings"]))
    if random.random() < OPTIONAL_SENTENCE_PROBABILITY:
        sentences.append(random.choice(phrases["ratings"][str(rating)]["closings"]))
    return " ".join(sentences)


@cache
def _load_aspects() -> list[Aspect]:
    return [
        Aspect(**entry)
        for path in sorted((DATA_DIRECTORY / "review_aspects").glob("*.toml"))
        for entry in tomllib.loads(path.read_text(encoding="utf-8"))["aspects"]
    ]


@cache
def _load_phrases() -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / "review_phrases.toml").read_text(encoding="utf-8"))
