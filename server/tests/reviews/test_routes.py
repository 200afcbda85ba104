from datetime import timedelta

from tests.support.catalog import create_product
from tests.support.records import record_queries
from tests.support.reviews import create_review
from tuppence.core.clock import get_now


def test_get_review_summary_reports_no_reviews(client, session):
    summary = client.get(f"/products/{create_product(session).id}/review-summary").json()

    assert summary["hasEnoughReviews"] is False
    assert [row["reviewCount"] for row in summary["distribution"]] == [0, 0, 0, 0, 0]


def test_get_review_summary_rounds_ratings_half_up(client, session):
    product = create_product(session)
    for rating in (5, 4.5, 4.4, 1):
        create_review(session, product, rating=rating)

    summary = client.get(f"/products/{product.id}/review-summary").json()

    assert [row["reviewCount"] for row in summary["distribution"]] == [2, 1, 0, 0, 1]


def test_get_review_summary_includes_reviews_of_sibling_variants(client, session):
    product = create_product(session)
    sibling = create_product(session, variant_group_id=product.variant_group_id)
    for _ in range(5):
        create_review(session, sibling, content="Very quiet.")

    summary = client.get(f"/products/{product.id}/review-summary").json()

    assert summary["mostPraised"] == {"aspect": "Noise", "quote": "Very quiet.", "reviewCount": 5}


def test_list_reviews_filters_by_stars_newest_first(client, session):
    product = create_product(session)
    create_review(session, product, rating=2, title="Old", written_at=get_now() - timedelta(1))
    create_review(session, product, rating=2, title="New")
    create_review(session, product, rating=5)
    create_review(session, create_product(session), rating=2)

    page = client.get(f"/products/{product.id}/reviews?stars=2").json()

    assert [review["title"] for review in page["items"]] == ["New", "Old"]


def test_list_reviews_has_fixed_query_count(client, runtime, session):
    product = create_product(session)
    path = f"/products/{product.id}/reviews"
    for _ in range(3):
        create_review(session, product)

    with record_queries(runtime) as queries:
        client.get(path)

    assert len(queries) == 3
