from sqlalchemy.orm import Session

from tuppence.users.models import User


def seed_conversations(session: Session, user: User) -> None:
    """Give `user` a history of conversations."""
