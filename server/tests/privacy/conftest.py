from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.jobs import run_due_jobs
from tuppence.core.clock import get_now
from tuppence.privacy.purge import POLL_INTERVAL


@pytest.fixture
def fetch_export(client):
    def fetch_export():
        """Return the content of each archive entry, by name."""
        with ZipFile(BytesIO(client.get("/me/export").raise_for_status().content)) as archive:
            return {name: archive.read(name) for name in archive.namelist()}

    return fetch_export


@pytest.fixture
def run_purge_cycle(runtime, time_machine):
    def run_purge_cycle():
        run_due_jobs(runtime)
        time_machine.move_to(get_now() + POLL_INTERVAL)
        run_due_jobs(runtime)

    return run_purge_cycle
