import pytest

from tests.support.banking import connect_fake_bank
from tests.support.jobs import run_due_jobs


@pytest.fixture
def bank(adapters):
    return adapters.bank_provider


@pytest.fixture
def connection_path(client, runtime):
    """The path of a connection that has finished its first sync."""
    path = connect_fake_bank(client)
    run_due_jobs(runtime)
    return path
