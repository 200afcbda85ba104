import pytest
from sqlalchemy import func, select

from dev.retailers.definitions import NORTHLIGHT
from dev.retailers.products import load_products
from dev.retailers.reviews import compose_reviews, list_aspects, render_review_feed
from dev.seed.catalog import seed_catalog
from tests.support.demo_sites import get_demo_offer
from tuppence.reviews.models import Review

LAMP = get_demo_offer(NORTHLIGHT, "Linden oak table lamp")
PRAISE = [sentence for aspect in list_aspects(LAMP.product) for sentence in aspect.praise]
COMPLAINTS = [sentence for aspect in list_aspects(LAMP.product) for sentence in aspect.complaints]


def test_every_product_has_an_aspect_particular_to_its_kind():
    for product in load_products():
        assert any(aspect.kinds for aspect in list_aspects(product)), product.title


@pytest.mark.parametrize(
    ("rating", "expected_sentences", "excluded_sentences"),
    [(5, PRAISE, COMPLAINTS), (2, COMPLAINTS, PRAISE)],
)
def test_review_text_agrees_with_its_rating(rating, expected_sentences, excluded_sentences):
    contents = [review.content for review in compose_reviews(LAMP) if review.rating == rating]

    assert contents
    for content in contents:
        assert any(sentence in content for sentence in expected_sentences)
        assert not any(sentence in content for sentence in excluded_sentences)


def test_wired_headphones_have_no_battery_aspect():
    [headphones] = [item for item in load_products() if item.title == "Grille studio headphones"]

    sentences = [sentence for aspect in list_aspects(headphones) for sentence in aspect.praise]

    assert "battery" not in " ".join(sentences).lower()


def test_seed_catalog_imports_every_review(session):
    seed_catalog(session)

    assert session.scalar(select(func.count(Review.id))) == render_review_feed().count("<review>")
