from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.support.generated_requests import GENERATION_SETTINGS, draw_case, send_and_roll_back
from tests.support.routes import ROUTES


@pytest.mark.parametrize("route", ROUTES, ids=str)
@GENERATION_SETTINGS
@given(data=st.data())
def test_generated_request_and_its_jobs_raise_no_server_error(
    app, runtime, connection, client, operator_client, ids_by_name, route, data
):
    mode = data.draw(st.sampled_from([GenerationMode.POSITIVE] * 2 + [GenerationMode.NEGATIVE]))
    case = draw_case(data, route, mode, ids_by_name)
    caller = operator_client if route.path.startswith("/operator/") else client
    headers = {"Authorization": caller.headers["Authorization"]}

    response = send_and_roll_back(runtime, connection, partial(case.call, app=app, headers=headers))

    assert response.status_code < 500, response.text
