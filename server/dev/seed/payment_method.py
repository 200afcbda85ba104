from sqlalchemy.orm import Session

from tuppence.users.models import User


def seed_payment_method(session: Session, user: User) -> None:
    """Give `user` a demo payment method."""
