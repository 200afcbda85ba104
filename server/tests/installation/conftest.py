"""These tests build the wheel, install it outside the checkout and run it as real processes."""

import os
import subprocess
import sys
import venv
from pathlib import Path

import pytest

from dev.databases import create_database_if_absent, drop_database
from tests.installation.deployment import Deployment
from tests.installation.outside_services import FeeGateway, MailServer
from tests.support.ports import find_free_port
from tests.support.redis_server import RedisServer

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture(scope="session")
def bin_directory(tmp_path_factory):
    """The commands of a new environment that has the wheel and no development package."""
    directory = tmp_path_factory.mktemp("installation")
    build_command = [sys.executable, "-m", "build", "--wheel", "--outdir", directory]
    subprocess.run([*build_command, SERVER_DIRECTORY], check=True)
    [wheel_path] = directory.glob("*.whl")
    venv.create(directory, with_pip=True)
    lock_path = SERVER_DIRECTORY / "requirements.lock"
    pip_path = directory / "bin" / "pip"
    subprocess.run([pip_path, "install", "--no-compile", "-c", lock_path, wheel_path], check=True)
    return pip_path.parent


def run_service(service):
    service.start()
    yield service
    service.stop()


@pytest.fixture(scope="module")
def redis_server():
    yield from run_service(RedisServer())


@pytest.fixture(scope="module")
def mail_server():
    yield from run_service(MailServer())


@pytest.fixture(scope="module")
def fee_gateway():
    yield from run_service(FeeGateway())


@pytest.fixture(scope="module")
def deployment(
    bin_directory, tmp_path_factory, database_url, redis_server, mail_server, fee_gateway
):
    """A deployment with no process yet, on a database that its own command has migrated."""
    environment = {name: value for name, value in os.environ.items() if name.startswith("PG")} | {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_server.url,
        "SECRET_KEY": "test-secret-key-of-32-characters",
        "PUBLIC_URL": "https://api.tuppence.example",
        "SMTP_URL": mail_server.url,
        "MAIL_FROM": "hello@tuppence.example",
        "REPLY_ADDRESS": "cases@tuppence.example",
        # Nothing listens here, so the mailbox is down throughout.
        "IMAP_URL": f"imap://127.0.0.1:{find_free_port()}",
        "MAIL_AUTHSERV_ID": "mx.tuppence.example",
        "FEE_GATEWAY_URL": fee_gateway.url,
        "FEE_GATEWAY_KEY": "test-gateway-key",
    }
    drop_database(database_url)
    create_database_if_absent(database_url)
    deployment = Deployment(bin_directory, tmp_path_factory.mktemp("deployment"), environment)
    deployment.run_command("tuppence migrate")
    yield deployment
    deployment.stop()
