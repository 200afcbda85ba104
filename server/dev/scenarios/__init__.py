"""Named starting states for an account, which tests, screenshots and the preview request."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from dev.scenarios import alerts, banking, orders, shopping, tasks, taste
from dev.seed import seed_account_history
from dev.seed.payment_method import seed_payment_method
from dev.seed.taste import seed_taste
from tuppence.users.models import User

SCENARIOS: dict[str, Callable[[Session, User], None]] = {
    "lived_in": seed_account_history,
    "saved_card": seed_payment_method,
    "taste_test_completed": seed_taste,
    **orders.SCENARIOS,
    **shopping.SCENARIOS,
    **tasks.SCENARIOS,
    **banking.SCENARIOS,
    **alerts.SCENARIOS,
    **taste.SCENARIOS,
}
