from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.users.models import User


def get_or_create_user(session: Session, column: Literal["email", "phone"], value: str) -> User:
    """Return the user whose verified `column` equals `value`, which must be normalized."""
    identity = {column: value}
    session.execute(
        insert(User).values(auth_uid=f"{column}:{value}", **identity).on_conflict_do_nothing()
    )
    return session.scalars(select(User).filter_by(**identity)).one()


def lock_user(session: Session, user_id: UUID) -> None:
    """Serialize one user's writes until the commit. Take this lock before any other."""
    session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


def rename_user(session: Session, user: User, name: str) -> None:
    user.name = name
    announce_change(session, user.id, Tag.ACCOUNT)
