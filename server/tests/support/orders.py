from uuid import uuid4

from tests.support.catalog import create_retailer
from tuppence.orders import service
from tuppence.orders.schemas import DeliveryAddress, PurchaseLine
from tuppence.users.addresses import get_default_address


def build_purchase_line(**fields):
    defaults = {
        "product_id": uuid4(),
        "offer_id": uuid4(),
        "title": "Kiln stoneware vase",
        "image_url": None,
        "quantity": 1,
        "price_pence": 4000,
    }
    return PurchaseLine(**defaults | fields)


def create_order(session, user, *, retailer=None, **fields):
    """Create a placed order of one £40 item with £4 delivery."""
    defaults = {
        "checkout_id": uuid4(),
        "retailer": retailer or create_retailer(session),
        "lines": [build_purchase_line()],
        "address": DeliveryAddress.model_validate(get_default_address(session, user.id)),
        "delivery_pence": 400,
        "total_pence": 4400,
    }
    order = service.create_order(session, user_id=user.id, **defaults | fields)
    session.commit()
    return order
