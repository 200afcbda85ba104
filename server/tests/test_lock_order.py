"""A transaction that waits for a user's lock must hold nothing that the lock's holder needs."""

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tests.support.catalog import create_retailer
from tuppence.core.clock import get_now
from tuppence.providers.service import get_or_create_retailer_provider
from tuppence.users.dependencies import get_current_session
from tuppence.users.service import lock_user
from tuppence.users.sessions import LAST_USED_RESOLUTION, create_session_token


@pytest.fixture
def concurrent_session(runtime):
    """A second transaction, which raises instead of waiting for a lock."""
    with Session(runtime.engine) as session:
        session.execute(text("SET LOCAL lock_timeout = '50ms'"))
        yield session


def test_recording_a_session_use_takes_the_user_lock(
    session, concurrent_session, user, time_machine
):
    time_machine.move_to(get_now())
    token = create_session_token(session, user)
    session.commit()
    time_machine.shift(LAST_USED_RESOLUTION)

    lock_user(session, user.id)

    with pytest.raises(OperationalError, match="lock timeout"):
        get_current_session(concurrent_session, token)


def test_retailer_provider_is_read_without_waiting_for_an_edit(session, concurrent_session):
    retailer = create_retailer(session)
    provider = get_or_create_retailer_provider(session, retailer)
    session.commit()

    provider.contact_email = "help@retailer.example"
    session.flush()

    assert get_or_create_retailer_provider(concurrent_session, retailer).id == provider.id
