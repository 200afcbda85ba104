import pytest
from sqlalchemy import select

from tests.support.users import create_user
from tuppence.core.clock import get_now
from tuppence.core.errors import InvalidInputError
from tuppence.core.pagination import PageRequest, fetch_page
from tuppence.users.models import User


def fetch_users(session, page):
    return fetch_page(session, select(User), page, time_column=User.created_at, id_column=User.id)


def test_pages_hold_each_row_once_when_timestamps_are_equal(session):
    now = get_now()
    users = [create_user(session, created_at=now) for _ in range(4)]

    first = fetch_users(session, PageRequest(limit=2))
    second = fetch_users(session, PageRequest(first.next_cursor, limit=2))

    assert set(first.items + second.items) == set(users)
    assert second.next_cursor is None


def test_malformed_cursor_is_refused(session):
    with pytest.raises(InvalidInputError, match="malformed"):
        fetch_users(session, PageRequest(cursor="£"))
