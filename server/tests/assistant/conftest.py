from uuid import uuid4

import pytest

from tests.support.search import stock_products


class Chat:
    """One conversation, held through the API."""

    def __init__(self, client):
        self.client = client
        self.path = f"/conversations/{uuid4()}/messages"

    def send_message(self, text, **fields):
        """Return the reply's fields, with its text, card titles and chip labels."""
        response = self.client.post(self.path, json={"id": str(uuid4()), "text": text} | fields)
        assert response.status_code == 200
        message = response.json()[0]
        reply = message["reply"]
        return reply | {
            "text": message["text"],
            "titles": [item["product"]["title"] for item in reply["recommendations"]],
            "chips": [constraint["label"] for constraint in reply["constraints"]],
        }


@pytest.fixture
def chat(client):
    return Chat(client)


@pytest.fixture
def catalog(session):
    stock_products(
        session,
        ("Sage stoneware mug", "Mugs", 1800, {"brand": "Fjord", "description": "Dishwasher safe."}),
        ("Pink china mug", "Mugs", 2400, {"description": "It is not dishwasher safe."}),
        ("Navy enamel mug", "Mugs", 1200),
        ("Oak table lamp", "Table lamps", 6000, {"category": "Lighting"}),
        ("Steel kettle", "Kettles", 4500, {"category": "Kitchen"}),
        ("Zinc watering can", "Watering cans", 3000),
        ("Cork yoga mat", "Yoga mats", 3500),
    )
