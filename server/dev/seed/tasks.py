from sqlalchemy.orm import Session

from tuppence.users.models import User


def seed_tasks(session: Session, user: User) -> None:
    """Give `user` a history of tasks."""
