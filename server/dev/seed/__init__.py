"""Demo data: the catalog and the lived-in demo account."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.accounts import DEMO_EMAIL, create_account
from dev.seed.banking import seed_banking
from dev.seed.catalog import seed_catalog
from dev.seed.conversations import seed_conversations
from dev.seed.deals import seed_deals
from dev.seed.notifications import seed_notifications
from dev.seed.operator import seed_operator
from dev.seed.orders import seed_orders
from dev.seed.payment_method import seed_payment_method
from dev.seed.price_watches import seed_price_watches
from dev.seed.providers import seed_providers
from dev.seed.shopping import seed_shopping
from dev.seed.task_queue import seed_operator_queue
from dev.seed.tasks import seed_tasks
from dev.seed.taste import seed_taste
from tuppence.providers.directory import sync_provider_directory
from tuppence.runtime import Runtime
from tuppence.users.models import User


def seed_once(runtime: Runtime) -> None:
    """Seed in one transaction, unless the demo account exists."""
    with runtime.open_transaction() as session:
        sync_provider_directory(session)
        if session.scalar(select(User.id).filter_by(email=DEMO_EMAIL)) is not None:
            return
        seed_catalog(session)
        seed_providers(session)
        seed_deals(session)
        seed_operator(session)
        seed_account_history(session, create_account(session, DEMO_EMAIL))
        seed_operator_queue(session)


def seed_account_history(session: Session, user: User) -> None:
    seed_payment_method(session, user)
    seed_taste(session, user)
    seed_conversations(session, user)
    seed_price_watches(session, user)
    seed_orders(session, user)
    seed_shopping(session, user)
    seed_tasks(session, user)
    seed_banking(session, user)
    seed_notifications(session, user)
