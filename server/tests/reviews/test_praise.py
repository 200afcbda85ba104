import pytest

from tests.support.catalog import create_product
from tests.support.reviews import GTIN, build_review_xml, write_review_feed
from tuppence.catalog.models import Product
from tuppence.reviews.importer import import_reviews
from tuppence.reviews.praise import describe_praise


def import_identical_reviews(session, directory, content, review_count):
    reviews = [build_review_xml(f"r{index}", content=content) for index in range(review_count)]
    import_reviews(session, write_review_feed(directory, *reviews))
    session.commit()


def test_import_reviews_stores_praise_on_every_variant(session, tmp_path):
    product = create_product(session, gtin=GTIN)
    sibling = create_product(session, variant_group_id=product.variant_group_id)

    import_identical_reviews(session, tmp_path, "It is very quiet.", 6)

    assert describe_praise(product) == describe_praise(sibling) == "Quiet, say 6 reviews"


def test_import_reviews_clears_praise_of_withdrawn_reviews(session, tmp_path):
    product = create_product(session, gtin=GTIN)
    import_identical_reviews(session, tmp_path, "It is very quiet.", 6)

    import_identical_reviews(session, tmp_path, "It is very quiet.", 1)

    assert describe_praise(product) is None


@pytest.mark.parametrize(
    ("review_score", "praise_count", "expected"),
    [(4.6, 3, "Good battery life, say 3 reviews"), (4.6, 2, None), (2.9, 40, None)],
)
def test_describe_praise_needs_agreement_and_a_good_rating(review_score, praise_count, expected):
    product = Product(
        review_score=review_score, praised_aspect="Battery life", praise_count=praise_count
    )

    assert describe_praise(product) == expected
