from datetime import UTC, datetime

import pytest

from tests.support.fees import create_payment_method
from tests.support.jobs import run_due_jobs
from tests.support.tasks import create_approved_task, create_operator
from tests.support.users import create_user

MONDAY_4_JANUARY = datetime(2027, 1, 4, 10, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(MONDAY_4_JANUARY)


@pytest.fixture
def user(session):
    """A user with a saved card."""
    user = create_user(session)
    create_payment_method(session, user)
    return user


@pytest.fixture
def operator(session):
    return create_operator(session)


@pytest.fixture
def sent_messages(adapters):
    return adapters.retailer_contact.sent_messages


@pytest.fixture
def start_task(runtime, session, user):
    """A function that creates an approved task and sends its opening letter."""

    def start_task(task_type="dispute", **fields):
        task = create_approved_task(session, user, task_type, **fields)
        run_due_jobs(runtime)
        session.expire_all()
        return task

    return start_task
