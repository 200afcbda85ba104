from sqlalchemy.orm import Session

from tuppence.users.models import User


def seed_taste(session: Session, user: User) -> None:
    """Give `user` a demo taste."""
