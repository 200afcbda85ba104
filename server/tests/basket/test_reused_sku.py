import pytest

from tests.support.basket import add_new_offer, add_offer, list_basket_items
from tests.support.catalog import create_product


@pytest.fixture
def reassigned_offer(client, session):
    offer = add_new_offer(
        client, session, quantity=3, product=create_product(session, title="Lamp")
    )
    offer.product = create_product(session, title="Kettle")
    session.commit()
    return offer


@pytest.mark.usefixtures("reassigned_offer")
def test_line_keeps_its_product_and_becomes_unavailable(client):
    [item] = list_basket_items(client)

    assert (item["title"], item["isAvailable"]) == ("Lamp", False)


def test_adding_the_offer_again_replaces_the_line(client, reassigned_offer):
    add_offer(client, reassigned_offer)

    [item] = list_basket_items(client)
    assert (item["title"], item["quantity"], item["isAvailable"]) == ("Kettle", 1, True)
