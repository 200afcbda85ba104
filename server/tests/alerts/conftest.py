from datetime import UTC, datetime
from functools import partial

import pytest
import time_machine

from tests.support.transactions import sync_rows


@pytest.fixture(autouse=True)
def _start_on_10_january():
    with time_machine.travel(datetime(2027, 1, 10, 9, tzinfo=UTC)):
        yield


@pytest.fixture
def sync_test_account(runtime, user):
    return partial(sync_rows, runtime, user)
