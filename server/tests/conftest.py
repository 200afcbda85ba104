"""Tests run on a real, migrated PostgreSQL database, which is emptied after each one."""

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.databases import open_scratch_database
from dev.settings import DevelopmentSettings
from tests.support.adapters import create_test_adapters
from tests.support.users import create_user, sign_in
from tuppence.app import create_app
from tuppence.core.database import Base
from tuppence.settings import Settings

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with open_scratch_database(DevelopmentSettings().database_url) as url:
        yield url


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        redis_url=DevelopmentSettings().redis_url,
        secret_key="test-secret-key-of-32-characters",
        public_url="https://api.tuppence.example",
        smtp_url="smtp://127.0.0.1:1025",
        mail_from="Tuppence <hello@tuppence.example>",
        reply_address="cases@tuppence.example",
        imap_url="imap://127.0.0.1:1143",
        mail_authserv_id="mx.tuppence.example",
        console_url="https://console.tuppence.example",
        app_launch_url="https://open.tuppence.example/app",
    )


@pytest.fixture
def adapters():
    return create_test_adapters()


@pytest.fixture(scope="session")
def apps_by_settings():
    """Tests with equal settings share an app, so its routes and SQL are compiled only once."""
    return {}


@pytest.fixture
def app(apps_by_settings, settings, adapters):
    key = settings.model_dump_json()
    if key not in apps_by_settings:
        apps_by_settings[key] = create_app(settings, adapters)
    runtime = apps_by_settings[key].state.runtime
    runtime.settings = settings
    runtime.adapters = adapters

    yield apps_by_settings[key]

    tables = reversed(Base.metadata.sorted_tables)
    with runtime.engine.begin() as connection:
        connection.execute(text("".join(f"DELETE FROM {table.name};" for table in tables)))
    runtime.engine.dispose()


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def session(runtime):
    """A session for set-up and assertions. Factories commit, so that requests see their rows."""
    with Session(runtime.engine) as session:
        yield session


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def client(app, session, user):
    """A client signed in as `user`."""
    return sign_in(app, session, user)


@pytest.fixture
def other_client(app, session):
    """A client signed in as a second user."""
    return sign_in(app, session, create_user(session))
