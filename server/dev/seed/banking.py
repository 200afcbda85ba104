from sqlalchemy.orm import Session

from tuppence.users.models import User


def seed_banking(session: Session, user: User) -> None:
    """Give `user` a history of banking."""
