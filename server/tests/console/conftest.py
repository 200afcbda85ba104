import pytest

from tests.support.tasks import create_approved_task, create_operator
from tests.support.users import sign_in


@pytest.fixture
def operator(session):
    return create_operator(session)


@pytest.fixture
def operator_client(app, session, operator):
    return sign_in(app, session, operator)


@pytest.fixture
def task(session, user):
    """A £30 dispute in progress."""
    return create_approved_task(session, user)
