import logging
from uuid import uuid4

import httpx2
import pytest
from aiosmtplib import SMTPRecipientRefused, SMTPRecipientsRefused
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from tests.support.users import create_user
from tuppence.core.job_queue import RUN_JOB_TASK_NAME
from tuppence.core.logging_config import configure_logging
from tuppence.fees.payer import FeeGatewayError, GatewayCard, HttpFeePayer
from tuppence.jobs import create_worker

# A traceback quotes source lines, so the values are defined away from the lines that raise.
EMAIL_ADDRESS = "priya@example.com"
SECRET = "tok-51b24f0e"


@pytest.fixture
def log_error(caplog):
    """A function that logs an exception as uvicorn does, and returns the log."""
    configure_logging()

    def log_error(error):
        logging.getLogger("uvicorn.error").error("Exception in ASGI application", exc_info=error)
        return caplog.text

    return log_error


def test_database_error_names_the_constraint_but_not_the_row(session, log_error):
    create_user(session, email=EMAIL_ADDRESS)
    with pytest.raises(IntegrityError) as raised:
        create_user(session, email=EMAIL_ADDRESS)

    log = log_error(raised.value)

    assert "constraint=uq_users_email" in log
    assert EMAIL_ADDRESS not in log


def test_http_error_names_the_status_but_not_the_url(log_error):
    transport = httpx2.MockTransport(lambda _request: httpx2.Response(502))
    client = httpx2.Client(base_url=f"https://gateway.example/{SECRET}", transport=transport)
    with pytest.raises(FeeGatewayError) as raised:
        HttpFeePayer(client).fetch_card(uuid4())

    log = log_error(raised.value)

    assert "host=gateway.example status=502" in log
    assert SECRET not in log


def test_validation_error_names_the_field_but_not_the_input(log_error):
    with pytest.raises(ValidationError) as raised:
        GatewayCard(token=SECRET)

    log = log_error(raised.value)

    assert "('brand',) missing" in log
    assert SECRET not in log


def test_other_error_in_a_group_has_its_frames_but_no_message(log_error):
    with pytest.raises(ValueError, match=SECRET) as raised:
        int(SECRET)

    log = log_error(ExceptionGroup("task group", [raised.value]))

    assert "int(SECRET)" in log
    assert SECRET not in log


def test_failed_job_names_the_smtp_code_but_not_the_recipient(
    runtime, adapters, anonymous_client, caplog
):
    configure_logging()
    refusal = SMTPRecipientRefused(550, f"<{EMAIL_ADDRESS}> is unknown", EMAIL_ADDRESS)
    adapters.mailer.error = SMTPRecipientsRefused([refusal])
    anonymous_client.post("/auth/email", json={"email": EMAIL_ADDRESS})
    [job_id] = adapters.job_queue.sent_job_ids

    create_worker(runtime).tasks[RUN_JOB_TASK_NAME].apply([str(job_id)])

    assert "SMTPRecipientsRefused: codes=[550]" in caplog.text
    assert EMAIL_ADDRESS not in caplog.text
