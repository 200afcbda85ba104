from uuid import uuid4

import pytest

from tests.support.records import record_queries
from tests.support.taste import build_product, create_products
from tuppence.taste.preferences import Preferences, load_preferences
from tuppence.taste.scoring import score_product


def score_for_user(session, user, **fields):
    return score_product(load_preferences(session, user.id), build_product(**fields))


def dislike_product(client, product_id, reason=None):
    return client.put(f"/products/{product_id}/dislike", json={"reason": reason})


def test_dislike_excludes_every_variant(client, session, user):
    group_id = uuid4()
    [product_id] = create_products(session, 1, variant_group_id=group_id)

    dislike_product(client, product_id)

    assert score_for_user(session, user, variant_group_id=group_id).is_excluded


def test_likes_raise_similar_products(client, session, user):
    for product_id in create_products(session, 2, styles=["rustic"]):
        client.put(f"/products/{product_id}/like")

    score = score_for_user(session, user, styles=["rustic"])

    assert score.value > score_for_user(session, user, styles=["classic"]).value
    assert score.reason == "Similar to things you liked"


@pytest.mark.parametrize(
    ("reason", "fields"),
    [
        ("style", {"styles": ["playful"]}),
        ("color", {"colors": ["pink"]}),
        ("material", {"materials": ["glass"]}),
        ("brand", {"brand": "Fernlea"}),
        ("product_type", {"product_type": "Kettles"}),
        ("price", {"best_total_pence": 9000}),
    ],
)
def test_reason_lowers_only_products_that_share_the_cause(client, session, user, reason, fields):
    [product_id] = create_products(session, 1, **fields)

    dislike_product(client, product_id, reason)

    assert score_for_user(session, user, **fields).value < 0
    assert score_for_user(session, user).value == 0


def test_clearing_feedback_removes_its_effects(client, session, user):
    [product_id] = create_products(session, 1)
    dislike_product(client, product_id, "price")

    client.delete(f"/products/{product_id}/feedback")

    assert load_preferences(session, user.id) == Preferences()


def test_like_replaces_a_dislike_of_another_variant(client, session):
    first_id, second_id = create_products(session, 2, variant_group_id=uuid4())
    dislike_product(client, first_id)

    client.put(f"/products/{second_id}/like")

    assert client.get("/disliked-products").json()["items"] == []


def test_another_user_cannot_read_or_clear_a_dislike(client, other_client, session):
    [product_id] = create_products(session, 1)
    dislike_product(client, product_id, "color")

    other_client.delete(f"/products/{product_id}/feedback")

    assert other_client.get("/disliked-products").json()["items"] == []
    [item] = client.get("/disliked-products").json()["items"]
    assert (item["id"], item["reason"]) == (product_id, "color")


def test_unknown_product_returns_404(client):
    assert dislike_product(client, uuid4()).status_code == 404


def test_disliked_products_have_a_fixed_query_count(client, session, runtime):
    for product_id in create_products(session, 5):
        dislike_product(client, product_id)

    with record_queries(runtime) as statements:
        client.get("/disliked-products")

    assert len(statements) == 2
