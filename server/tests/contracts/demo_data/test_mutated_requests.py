"""Changes part of a valid request, so that generated values reach the code behind validation."""

from functools import partial
from types import SimpleNamespace
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.support.fees import create_payment_method
from tests.support.generated_requests import GENERATION_SETTINGS, draw_case, send_and_roll_back
from tests.support.transactions import build_csv, build_monthly_charges
from tests.support.uploads import build_blank_pdf, build_image
from tests.support.users import create_user
from tests.support.valid_requests import VALID_REQUESTS

STATEMENT = build_csv(build_monthly_charges("2026-09-01", [999, 999, 1299]))
VALID_FILES = [
    pytest.param("/uploads", build_image("JPEG"), id="jpeg"),
    pytest.param("/uploads", build_image("PNG"), id="png"),
    pytest.param("/uploads", build_blank_pdf(), id="pdf"),
    pytest.param("/statements/preview", STATEMENT, id="statement-preview"),
    pytest.param("/statements", STATEMENT, id="statement"),
]


@pytest.fixture
def user(session):
    user = create_user(session)
    create_payment_method(session, user)
    return user


@pytest.fixture(params=VALID_REQUESTS, ids=lambda parameter: str(parameter[0]))
def valid_request(request, runtime, session, user, client, operator_client):
    route, build_request = request.param
    context = SimpleNamespace(runtime=runtime, session=session, user=user, client=client)
    path_parameters, body = build_request(context)
    session.commit()
    caller = operator_client if route.path.startswith("/operator/") else client
    path = route.path.format(**path_parameters)
    send = partial(caller.request, route.method, path, headers={"Idempotency-Key": str(uuid4())})
    return SimpleNamespace(route=route, body=body, send=send)


def post_file(client, path, content):
    return client.post(path, files={"file": ("file", content)}, data={"accountName": "Everyday"})


def test_valid_request_succeeds(valid_request):
    response = valid_request.send(json=valid_request.body)

    assert response.is_success, response.text


@GENERATION_SETTINGS
@given(data=st.data())
def test_valid_request_with_generated_fields_raises_no_server_error(
    runtime, connection, valid_request, data
):
    case = draw_case(data, valid_request.route, GenerationMode.POSITIVE, ids_by_name={})
    fields = {name: value for name, value in case.body.items() if data.draw(st.booleans())}
    send_request = partial(valid_request.send, json=valid_request.body | fields)

    response = send_and_roll_back(runtime, connection, send_request)

    assert response.status_code < 500, response.text


@pytest.mark.parametrize(("path", "content"), VALID_FILES)
def test_valid_file_is_accepted(client, path, content):
    assert post_file(client, path, content).is_success


@pytest.mark.parametrize(("path", "content"), VALID_FILES)
@GENERATION_SETTINGS
@given(data=st.data())
def test_valid_file_with_generated_bytes_raises_no_server_error(
    runtime, connection, client, path, content, data
):
    start_index = data.draw(st.integers(0, len(content)))
    end_index = start_index + data.draw(st.integers(0, 12))
    replacement = data.draw(st.binary(max_size=12) | st.text('0123456789,.-/"\n').map(str.encode))
    mutated_content = content[:start_index] + replacement + content[end_index:]
    send_request = partial(post_file, client, path, mutated_content)

    response = send_and_roll_back(runtime, connection, send_request)

    assert response.status_code < 500, response.text
