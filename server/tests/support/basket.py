from uuid import UUID

from tests.support.catalog import create_offer


def add_offer(client, offer, quantity=1):
    return client.post("/basket/items", json={"offerId": str(offer.id), "quantity": quantity})


def add_new_offer(client, session, quantity=1, **offer_fields):
    offer = create_offer(session, **offer_fields)
    add_offer(client, offer, quantity).raise_for_status()
    return offer


def get_basket(client):
    return client.get("/basket").json()


def list_basket_items(client):
    return [item for group in get_basket(client)["groups"] for item in group["items"]]


def get_quantities(client):
    """Return the basket as a mapping from offer id to quantity."""
    return {UUID(item["offerId"]): item["quantity"] for item in list_basket_items(client)}


def apply_moves(client, moves):
    return client.post("/basket/moves", json={"moves": moves})
