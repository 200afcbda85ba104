from datetime import datetime

from sqlalchemy.orm import Session

from tuppence.core.clock import get_now
from tuppence.store_picks.models import StorePick
from tuppence.store_picks.schedule import get_week_start
from tuppence.store_picks.service import get_or_generate_picks
from tuppence.taste.feedback import like_product
from tuppence.taste.service import get_or_create_profile
from tuppence.users.models import User


def seed_taste(session: Session, user: User) -> None:
    """Give `user` a completed taste test and this week's picks, the second with a thumb up."""
    for pick in seed_taste_test(session, user, completed_at=get_now())[1:2]:
        like_product(session, user.id, pick.product_id)


def seed_taste_test(session: Session, user: User, completed_at: datetime) -> list[StorePick]:
    """Save a demo taste, and return the batch of the week that contains `completed_at`."""
    profile = get_or_create_profile(session, user.id)
    profile.styles = ["scandi", "rustic"]
    profile.likes = ["sage", "oak", "stoneware", "linen"]
    profile.dislikes = ["plastic"]
    profile.test_completed_at = completed_at
    session.flush()
    return get_or_generate_picks(session, profile, get_week_start(completed_at))
