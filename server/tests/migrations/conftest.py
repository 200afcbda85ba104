"""A migration's test stores rows at the previous revision with SQL, upgrades, and reads them."""

from contextlib import ExitStack

import psycopg
import pytest

from dev.databases import open_scratch_database
from dev.settings import DevelopmentSettings


@pytest.fixture
def open_database_at():
    """Returns a function that gives the URL of a new database at a revision, and a connection."""
    with ExitStack() as stack:

        def open_database(revision):
            server_url = DevelopmentSettings().database_url
            url = stack.enter_context(open_scratch_database(server_url, revision))
            return url, stack.enter_context(psycopg.connect(url, autocommit=True))

        yield open_database
