"""Demo data: the catalogue and the lived-in demo account."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.accounts import DEMO_EMAIL, create_account
from dev.seed.catalog import seed_catalog
from dev.seed.conversations import seed_conversations
from dev.seed.orders import seed_orders
from dev.seed.payment_method import seed_payment_method
from dev.seed.price_watches import seed_price_watches
from dev.seed.shopping import seed_shopping
from dev.seed.taste import seed_taste
from tuppence.runtime import Runtime
from tuppence.users.models import User


def seed_once(runtime: Runtime) -> None:
    """Seed in one transaction, unless the demo account exists."""
    with runtime.open_transaction() as session:
        if session.scalar(select(User.id).filter_by(email=DEMO_EMAIL)) is not None:
            return
        seed_catalog(session)
        seed_account_history(session, create_account(session, DEMO_EMAIL))


def seed_account_history(session: Session, user: User) -> None:
    seed_payment_method(session, user)
    seed_taste(session, user)
    seed_conversations(session, user)
    seed_price_watches(session, user)
    seed_orders(session, user)
    seed_shopping(session, user)
