import re
from uuid import uuid4

import pytest

from tests.support.fees import create_payment_method
from tests.support.routes import (
    OTHER_TABLES_BY_ID_NAME,
    OWNED_TABLES_BY_ID_NAME,
    PUBLIC_ROUTES,
    ROUTES,
)
from tests.support.users import create_user, sign_in

# Unknown fields are ignored, so one body is valid for every route.
BODY = {
    "id": str(uuid4()),
    "text": "A table lamp",
    "recipientName": "Sam Taylor",
    "line1": "1 Example Street",
    "city": "Bristol",
    "postcode": "BS1 4DJ",
    "quantity": 1,
    "orderNumber": None,
    "totalPence": 1000,
    "deliveredDate": None,
    "type": "bill",
    "isDraft": True,
    "termsVersion": 1,
    "isAccepted": True,
}
REASONS_BY_PATH = {
    "/checkouts/{checkout_id}/failure": "sold_out",
    "/orders/{order_id}/close": "kept",
}


def list_id_names(route):
    return re.findall(r"\{(\w+_id)\}", route.path)


OWNED_ROUTES = [
    route
    for route in ROUTES
    if not route.path.startswith("/operator/")
    and str(route) not in PUBLIC_ROUTES
    and OWNED_TABLES_BY_ID_NAME.keys() & list_id_names(route)
]


def test_every_path_id_is_classified_as_owned_or_not():
    id_names = {name for route in ROUTES for name in list_id_names(route)}

    assert id_names <= OWNED_TABLES_BY_ID_NAME.keys() | OTHER_TABLES_BY_ID_NAME.keys()


@pytest.mark.parametrize("route", OWNED_ROUTES, ids=str)
def test_record_of_another_user_returns_404(app, session, ids_by_name, route):
    other_user = create_user(session)
    create_payment_method(session, other_user)
    ids = {name: ids_by_name[name][0] for name in list_id_names(route)}
    owned_id, *_ = ids.values()
    body = BODY | {"reason": REASONS_BY_PATH.get(route.path)}

    client = sign_in(app, session, other_user)
    response = client.request(route.method, route.path.format(**ids), json=body)

    assert response.status_code == 404
    assert owned_id in response.json()["detail"]
