from uuid import uuid4

import pytest

from tests.support.taste import create_products, create_styled_catalog, save_taste


def take_test(client, own_style):
    """Choose `own_style` and skip pairs without it. Return the pairs shown and the result."""
    pairs, answers = [], []
    pair = client.post("/taste-test/start").json()["pair"]
    while pair:
        pairs.append(pair)
        product_ids = [product["id"] for product in pair]
        chosen_id = next((item["id"] for item in pair if own_style in item["title"]), None)
        body = {"answers": answers, "productIds": product_ids}
        options = client.post("/taste-test/next-pairs", json=body).json()
        answers.append({"productIds": product_ids, "chosenProductId": chosen_id})
        [pair] = [option["pair"] for option in options if option["chosenProductId"] == chosen_id]
    return pairs, client.post("/taste-test/complete", json={"answers": answers}).json()


def test_twelve_pairs_each_show_a_new_product_type_in_two_styles(client, session):
    create_styled_catalog(session, type_count=12)

    pairs, _ = take_test(client, "rustic")

    titles = [[product["title"].split() for product in pair] for pair in pairs]
    assert all(first[0] != second[0] and first[1] == second[1] for first, second in titles)
    assert len({first[1] for first, _ in titles}) == len(pairs) == 12


def test_completing_saves_the_styles_and_fills_the_store(client, session):
    [rustic_id] = create_products(session, 1, styles=["rustic"], image_urls=["rustic.webp"])
    [classic_id] = create_products(session, 1, styles=["classic"])
    answer = {"productIds": [rustic_id, classic_id], "chosenProductId": rustic_id}

    result = client.post("/taste-test/complete", json={"answers": [answer]}).json()

    assert result["styles"] == [
        {"style": "rustic", "chosenCount": 1, "shownCount": 1, "imageUrls": ["rustic.webp"]}
    ]
    assert client.get("/store").json()["picks"][0]["reason"] == "Suits your rustic style"


def test_small_catalog_gives_a_shorter_test(client, session):
    create_products(session, 5, styles=["classic"])
    create_products(session, 3, styles=["minimal"])

    pairs, _ = take_test(client, "rustic")

    assert client.post("/taste-test/start").json()["pairCount"] == len(pairs) == 3


@pytest.mark.parametrize(
    "fields",
    [{"best_total_pence": None}, {"image_urls": []}, {"product_type": "Mugs"}, {"styles": []}],
)
def test_start_returns_no_pair_when_nothing_is_comparable(client, session, fields):
    create_products(session, 3, styles=["classic"])
    create_products(session, 3, **{"styles": ["minimal"]} | fields)

    assert client.post("/taste-test/start").json() == {"pairCount": 0, "pair": None}


def test_start_returns_no_pair_when_there_are_fewer_than_three(client, session):
    create_products(session, 5, styles=["classic"])
    create_products(session, 2, styles=["minimal"])

    assert client.post("/taste-test/start").json()["pair"] is None


def test_skipping_every_pair_keeps_the_saved_styles(client, session):
    create_styled_catalog(session, type_count=1)
    save_taste(client, styles=["playful"])

    _, result = take_test(client, "no style")

    assert result["styles"] == []
    assert client.get("/taste-profile").json()["styles"] == ["playful"]


def test_pair_with_an_unknown_product_is_ignored(client, session):
    [product_id] = create_products(session, 1, styles=["rustic"])
    answer = {"productIds": [product_id, str(uuid4())], "chosenProductId": product_id}

    assert client.post("/taste-test/complete", json={"answers": [answer]}).json() == {"styles": []}


def test_choice_outside_its_pair_is_refused(client):
    answer = {"productIds": [str(uuid4()), str(uuid4())], "chosenProductId": str(uuid4())}

    assert client.post("/taste-test/complete", json={"answers": [answer]}).status_code == 422
