"""For a longer run, set GENERATED_REQUEST_COUNT to a few hundred."""

import os
from functools import partial

import pytest
import schemathesis
from fastapi import FastAPI
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode

from tests.support.routes import ROUTES, list_route_contexts
from tuppence.core.clock import get_today
from tuppence.core.outbox import OutboxJob
from tuppence.jobs import HANDLERS

REQUEST_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "5"))
# Values that generation rarely finds.
VALUES_BY_NAME = {
    "email": ["priya@example.com", "zoë@bücher.example.com"],
    "phone": ["07400 123456"],
    "postcode": ["BS1 4DJ", "GY1 1AA"],
    "_date": [str(get_today()), "0001-01-01", "9999-12-31"],
    "_at": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
}


@pytest.fixture(scope="module")
def schema():
    schema_app = FastAPI()
    for context in list_route_contexts():
        schema_app.add_api_route(
            context.path, context.endpoint, methods=context.methods, response_model=None
        )
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_dict(schema_app.openapi(), config=config)


def substitute_values(data, values_by_name, value, name=""):
    """Replace most strings whose name, in the singular, ends with a key of `values_by_name`."""
    substitute = partial(substitute_values, data, values_by_name)
    if isinstance(value, dict):
        return {key: substitute(item, key) for key, item in value.items()}
    if isinstance(value, list):
        return [substitute(item, name.removesuffix("s")) for item in value]
    for suffix, values in values_by_name.items():
        if isinstance(value, str) and to_snake(name).endswith(suffix):
            return data.draw(st.sampled_from(values * 3 + [value] * len(values)))
    return value


def run_sent_jobs(runtime):
    job_ids = runtime.adapters.job_queue.sent_job_ids
    while job_ids:
        with runtime.open_transaction() as session:
            job = session.get_one(OutboxJob, job_ids.pop(0))
        HANDLERS[job.name](runtime, job.record_id)


@pytest.mark.parametrize("route", ROUTES, ids=str)
@settings(
    max_examples=REQUEST_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
@given(data=st.data())
def test_generated_request_and_its_jobs_raise_no_server_error(
    app, runtime, connection, client, operator_client, schema, ids_by_name, route, data
):
    mode = data.draw(st.sampled_from([GenerationMode.POSITIVE] * 2 + [GenerationMode.NEGATIVE]))
    case = data.draw(schema[route.path][route.method].as_strategy(generation_mode=mode))
    values_by_name = ids_by_name | VALUES_BY_NAME
    for part in ("path_parameters", "query", "body"):
        setattr(case, part, substitute_values(data, values_by_name, getattr(case, part)))
    caller = operator_client if route.path.startswith("/operator/") else client
    runtime.adapters.job_queue.sent_job_ids.clear()

    with connection.begin_nested() as savepoint:
        response = case.call(app=app, headers={"Authorization": caller.headers["Authorization"]})
        run_sent_jobs(runtime)
        savepoint.rollback()

    assert response.status_code < 500, response.text
