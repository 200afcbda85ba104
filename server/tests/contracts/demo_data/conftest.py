"""The demo data, seeded once. Each test runs in a transaction that is rolled back."""

from datetime import timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.databases import open_scratch_database
from dev.seed import seed_once
from dev.seed.accounts import DEMO_EMAIL
from dev.settings import DevelopmentSettings
from tests.support.adapters import create_test_adapters
from tests.support.providers import create_provider
from tests.support.records import list_records
from tests.support.routes import OTHER_TABLES_BY_ID_NAME, OWNED_TABLES_BY_ID_NAME
from tests.support.tasks import create_operator
from tests.support.transactions import build_charge, import_rows
from tests.support.uploads import create_upload
from tests.support.users import sign_in
from tuppence.app import create_app
from tuppence.core.clock import get_today
from tuppence.core.database import Base
from tuppence.fees.models import FeeCharge, FeeStatus
from tuppence.users.models import User

MAX_SHARED_ID_COUNT = 20


@pytest.fixture(scope="session")
def app():
    with open_scratch_database(DevelopmentSettings().database_url) as database_url:
        app = create_app(DevelopmentSettings(database_url=database_url), create_test_adapters())
        seed_once(app.state.runtime)
        with Session(app.state.runtime.engine) as session:
            add_missing_records(app, session)
            register_paid_fees(app.state.runtime.adapters.fee_payer, session)
        yield app


@pytest.fixture(autouse=True)
def connection(app):
    """The one connection of the app and the test. Their commits only release savepoints."""
    runtime = app.state.runtime
    engine = runtime.engine
    with engine.connect() as connection:
        connection.begin_nested()
        runtime.engine = connection
        yield connection
        runtime.engine = engine


@pytest.fixture
def user(session):
    return get_demo_user(session)


@pytest.fixture
def operator_client(app, session):
    return sign_in(app, session, create_operator(session))


@pytest.fixture(scope="session")
def ids_by_name(app):
    """The ids of the demo user's records, and some of the shared ones."""
    with Session(app.state.runtime.engine) as session:
        user_id = get_demo_user(session).id
        statements = {
            name: select_ids(table_name).filter_by(user_id=user_id)
            for name, table_name in OWNED_TABLES_BY_ID_NAME.items()
        } | {
            name: select_ids(table_name).limit(MAX_SHARED_ID_COUNT)
            for name, table_name in OTHER_TABLES_BY_ID_NAME.items()
        }
        return {name: list(map(str, session.scalars(query))) for name, query in statements.items()}


def select_ids(table_name):
    return select(Base.metadata.tables[table_name].c.id)


def get_demo_user(session):
    return session.scalars(select(User).filter_by(email=DEMO_EMAIL)).one()


def register_paid_fees(fee_payer, session):
    for charge in list_records(session, FeeCharge, status=FeeStatus.PAID):
        fee_payer.amounts_by_key[charge.id] = charge.amount_pence


def add_missing_records(app, session):
    """Give the demo user the kinds of record that the seed omits."""
    user = get_demo_user(session)
    client = sign_in(app, session, user)
    end_date = get_today() + timedelta(days=200)
    provider = create_provider(session, name="Larkfield Fibre")
    reminder = {"providerId": str(provider.id), "contractEndDate": str(end_date)}
    bill = {"uploadIds": [str(create_upload(session, user).id)]}
    client.post("/contract-reminders", json=reminder).raise_for_status()
    client.post("/bills", json=bill).raise_for_status()
    client.post("/card-setups").raise_for_status()
    import_rows(client, [build_charge("2026-12-01")])
