"""Generates requests from the routes' schemas.

For a longer run, set GENERATED_REQUEST_COUNT to a few hundred.
"""

import os
from functools import cache, partial

import schemathesis
from fastapi import FastAPI
from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake

from tests.support.routes import list_route_contexts
from tuppence.core.clock import get_today
from tuppence.core.outbox import OutboxJob
from tuppence.jobs import HANDLERS

GENERATION_SETTINGS = settings(
    max_examples=int(os.environ.get("GENERATED_REQUEST_COUNT", "5")),
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
# Values that generation rarely finds.
VALUES_BY_NAME = {
    "email": ["priya@example.com", "zoë@bücher.example.com"],
    "phone": ["07400 123456"],
    "postcode": ["BS1 4DJ", "GY1 1AA"],
    "_date": [str(get_today()), "0001-01-01", "9999-12-31"],
    "_at": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
}


@cache
def load_schema():
    schema_app = FastAPI()
    for context in list_route_contexts():
        schema_app.add_api_route(
            context.path, context.endpoint, methods=context.methods, response_model=None
        )
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_dict(schema_app.openapi(), config=config)


def draw_case(data, route, mode, ids_by_name):
    """Return a request for `route`, in which most ids come from `ids_by_name`."""
    case = data.draw(load_schema()[route.path][route.method].as_strategy(generation_mode=mode))
    values_by_name = ids_by_name | VALUES_BY_NAME
    for part in ("path_parameters", "query", "body"):
        setattr(case, part, substitute_values(data, values_by_name, getattr(case, part)))
    return case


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
    """Call the handlers directly, because a job's lock needs a second connection."""
    job_ids = runtime.adapters.job_queue.sent_job_ids
    while job_ids:
        with runtime.open_transaction() as session:
            job = session.get_one(OutboxJob, job_ids.pop(0))
        HANDLERS[job.name](runtime, job.record_id)


def send_and_roll_back(runtime, connection, send_request):
    """Return the response, after running its jobs. An exception in either propagates."""
    runtime.adapters.job_queue.sent_job_ids.clear()
    with connection.begin_nested() as savepoint:
        response = send_request()
        run_sent_jobs(runtime)
        savepoint.rollback()
    return response
