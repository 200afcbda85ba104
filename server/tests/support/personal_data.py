from sqlalchemy import func, select, text

from dev.seed import seed_account_history
from dev.seed.catalog import seed_catalog
from dev.seed.providers import seed_providers
from tests.support.providers import create_provider
from tests.support.tasks import create_task
from tests.support.transactions import build_charge, import_rows
from tests.support.uploads import create_upload
from tuppence.alerts.models import IgnoredMerchant
from tuppence.basket.models import OfferFailure
from tuppence.bills.models import Bill
from tuppence.catalog.models import Offer
from tuppence.core.clock import get_now, get_today
from tuppence.core.database import Base
from tuppence.deals.models import ContractReminder
from tuppence.fees.models import CardSetup

# Any table that is not listed here counts as personal, so a new one must be classified.
NON_PERSONAL_TABLE_NAMES = {
    "deals",
    "feed_imports",
    "lexeme_frequencies",
    "offers",
    "outbox_jobs",
    "price_changes",
    "product_type_summaries",
    "products",
    "rate_limit_windows",
    "retailers",
    "reviews",
    "spelling_words",
}


def list_personal_table_names():
    return set(Base.metadata.tables) - NON_PERSONAL_TABLE_NAMES


def list_populated_table_names(session):
    return {
        name
        for name in list_personal_table_names()
        if session.scalar(select(func.count()).select_from(Base.metadata.tables[name]))
    }


def find_tables_containing(session, value):
    query = "SELECT true FROM {} AS record WHERE strpos(record::text, :value) > 0 LIMIT 1"
    return {
        name
        for name in Base.metadata.tables
        if session.scalar(text(query.format(name)), {"value": value})
    }


def populate_account(session, user, client):
    """Give `user` the demo history, and a row in each table that the demo leaves empty."""
    seed_catalog(session)
    seed_providers(session)
    seed_account_history(session, user)
    user.phone = "+447400123456"
    provider = create_provider(session, name="Acme Climbing", suggested_by_id=user.id)
    upload = create_upload(session, user)
    task = create_task(session, user, provider=provider)
    task.attachments.append(upload)
    session.add_all(
        [
            Bill(user_id=user.id, upload_ids=[], pasted_text=f"Bill for {user.name}"),
            CardSetup(user_id=user.id),
            ContractReminder(user_id=user.id, provider=provider, contract_end_date=get_today()),
            IgnoredMerchant(user_id=user.id, merchant_key="city bus"),
            OfferFailure(
                user_id=user.id, offer_id=session.scalar(select(Offer.id)), expires_at=get_now()
            ),
        ]
    )
    session.commit()
    import_rows(client, [build_charge("2026-03-02")])
    client.put("/notification-preferences/phone/reminder", json={"isEnabled": False})
    client.post("/auth/email", json={"email": user.email})
    client.post("/auth/phone", json={"phone": user.phone})
