from datetime import datetime, time, timedelta

from sqlalchemy.orm import Session

from dev.seed.taste import seed_taste_test
from tuppence.core.clock import UK_TIME_ZONE, get_now
from tuppence.store_picks.schedule import get_week_start
from tuppence.users.models import User


def complete_taste_test_on_wednesday(session: Session, user: User) -> None:
    """Complete the test, and generate its batch, two days before the latest Friday refresh."""
    wednesday = get_week_start(get_now()) - timedelta(days=2)
    seed_taste_test(session, user, datetime.combine(wednesday, time(12), UK_TIME_ZONE))


SCENARIOS = {"taste_test_completed_on_wednesday": complete_taste_test_on_wednesday}
