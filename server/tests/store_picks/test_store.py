from collections import Counter
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import update

from tests.support.concurrency import run_concurrently
from tests.support.records import record_queries
from tests.support.taste import create_products, create_styled_catalog, save_taste
from tuppence.catalog.models import Product

WEDNESDAY = datetime(2027, 1, 6, 12, tzinfo=UTC)


def list_picks(client):
    return client.get("/store").json()["picks"]


def list_product_ids(client):
    return [pick["product"]["id"] for pick in list_picks(client)]


def test_store_has_no_picks_before_the_taste_test(client, session):
    create_products(session, 3)

    store = client.get("/store").json()

    assert (store["needsTasteTest"], store["picks"]) == (True, [])


def test_batch_changes_on_friday_at_six(client, session, time_machine):
    time_machine.move_to(WEDNESDAY, tick=False)
    create_products(session, 48)
    client.post("/taste-test/complete", json={"answers": []})
    wednesday_ids = list_product_ids(client)

    time_machine.move_to(datetime(2027, 1, 8, 5, 59, tzinfo=UTC))
    assert list_product_ids(client) == wednesday_ids

    time_machine.shift(timedelta(minutes=1))
    assert client.get("/store").json()["weekStart"] == "2027-01-08"
    assert len({*wednesday_ids, *list_product_ids(client)}) == 48


def test_batch_has_24_picks_in_the_users_styles_across_categories(client, session):
    create_styled_catalog(session, type_count=30)
    save_taste(client, styles=["scandi", "rustic"])

    products = [pick["product"] for pick in list_picks(client)]

    style_counts = Counter(product["title"].split()[0] for product in products)
    assert style_counts["scandi"] + style_counts["rustic"] == len(products) == 24
    assert style_counts["scandi"] > style_counts["rustic"] > 0
    assert set(Counter(product["category"] for product in products).values()) == {4}


def test_picks_rotate_through_their_true_reasons(client, session):
    create_products(session, 3, styles=["scandi"], colors=["sage"], materials=["oak"])

    save_taste(client, likes=["sage", "oak", "linen"])

    assert [pick["reason"] for pick in list_picks(client)] == [
        "Because you like sage",
        "Because you like oak",
        "Suits your Scandi style",
    ]


def test_no_pick_repeats_within_four_weeks(client, session, time_machine):
    time_machine.move_to(WEDNESDAY)
    create_styled_catalog(session, type_count=20)
    save_taste(client)
    product_ids = set()

    for _ in range(5):
        product_ids.update(list_product_ids(client))
        time_machine.shift(timedelta(weeks=1))

    assert len(product_ids) == 120


def test_small_catalog_repeats_picks_but_never_a_disliked_one(client, session, time_machine):
    time_machine.move_to(WEDNESDAY)
    disliked_id, other_id = create_products(session, 2)
    save_taste(client)
    list_picks(client)
    client.put(f"/products/{disliked_id}/dislike", json={})

    time_machine.shift(timedelta(weeks=1))

    assert list_product_ids(client) == [other_id]


def test_picks_stay_within_the_budget_while_the_catalog_allows(client, session):
    affordable_ids = create_products(session, 24, best_total_pence=2500)
    create_products(session, 5, best_total_pence=2501, styles=["scandi"])

    save_taste(client, budgetMaxPence=2500)

    assert set(list_product_ids(client)) == set(affordable_ids)


def test_pick_above_the_budget_says_so(client, session):
    create_products(session, 1, best_total_pence=2501, styles=["scandi"])

    save_taste(client, budgetMaxPence=2500)

    assert list_picks(client)[0]["reason"] == "Above your usual budget"


def test_variants_share_one_pick_and_sold_out_products_have_none(client, session):
    create_products(session, 3, variant_group_id=uuid4())
    create_products(session, 1, best_total_pence=None)

    save_taste(client)

    assert len(list_picks(client)) == 1


def test_rare_product_that_matches_a_like_is_found(client, session):
    create_products(session, 400, styles=["classic"])
    [grinder_id] = create_products(session, 1, title="Coffee grinder", styles=["classic"])

    save_taste(client, likes=["coffee"])

    assert list_product_ids(client)[0] == grinder_id


def test_changing_taste_replaces_this_weeks_batch(client, session):
    create_products(session, 1, colors=["pink"])
    blue_ids = create_products(session, 1, colors=["blue"])
    save_taste(client)
    list_picks(client)

    save_taste(client, dislikes=["pink"])

    assert list_product_ids(client) == blue_ids


def test_saving_an_unchanged_taste_keeps_the_batch(client, session):
    create_products(session, 3)
    save_taste(client)
    expected = list_picks(client)

    save_taste(client)

    assert list_picks(client) == expected


def test_pick_shows_only_its_users_feedback(client, other_client, session):
    [product_id] = create_products(session, 1)
    save_taste(client)
    save_taste(other_client)

    client.put(f"/products/{product_id}/like")

    assert list_picks(client)[0]["feedback"] == "like"
    assert list_picks(other_client)[0]["feedback"] == "none"


def test_pick_reports_a_price_drop(client, session):
    create_products(session, 1, best_total_pence=4000)
    save_taste(client)
    list_picks(client)

    session.execute(update(Product).values(best_total_pence=3000))
    session.commit()

    assert list_picks(client)[0]["priceDropPence"] == 1000


def test_concurrent_reads_generate_one_batch(client, session):
    create_products(session, 30)
    save_taste(client)

    first, second = run_concurrently([lambda: list_picks(client)] * 2)

    assert first == second


def test_reading_a_batch_has_a_fixed_query_count(client, session, runtime):
    create_products(session, 30)
    save_taste(client)
    list_picks(client)

    with record_queries(runtime) as statements:
        list_picks(client)

    assert len(statements) == 4


def test_user_with_rare_styles_gets_a_full_batch_from_other_styles(client, session):
    [scandi_id] = create_products(session, 1, styles=["scandi"])
    create_products(session, 400, styles=["classic"])

    save_taste(client, styles=["scandi"])

    product_ids = list_product_ids(client)
    assert (product_ids[0], len(set(product_ids))) == (scandi_id, 24)
