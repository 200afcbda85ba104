"""Who has the operator role."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tuppence.auth.identifiers import normalize_email
from tuppence.core.errors import InvalidInputError, NotFoundError
from tuppence.core.live_updates import announce_operator_change
from tuppence.core.tags import Tag
from tuppence.tasks.models import Task
from tuppence.users.models import Role, User
from tuppence.users.service import get_or_create_user
from tuppence.users.sessions import delete_user_sessions


def list_operators(session: Session) -> list[User]:
    return list(session.scalars(select(User).filter_by(role=Role.OPERATOR).order_by(User.name)))


def get_operator(session: Session, user_id: UUID) -> User:
    user = session.scalar(select(User).filter_by(id=user_id, role=Role.OPERATOR))
    if user is None:
        raise InvalidInputError("invalid_assignee", f"user {user_id} is not an operator")
    return user


def grant_operator_role(session: Session, email_text: str, name: str) -> User:
    """Creates the account if the address has none."""
    if not name.strip():
        raise InvalidInputError("invalid_request", "name must not be blank")
    user = get_or_create_user(session, "email", normalize_email(email_text))
    user.name = name.strip()
    _change_role(session, user, Role.OPERATOR)
    return user


def revoke_operator_role(session: Session, email_text: str) -> User:
    email = normalize_email(email_text)
    user = session.scalar(select(User).filter_by(email=email, role=Role.OPERATOR))
    if user is None:
        raise NotFoundError("Operator", email)
    _change_role(session, user, Role.USER)
    session.execute(update(Task).filter_by(assignee_id=user.id).values(assignee_id=None))
    return user


def _change_role(session: Session, user: User, role: Role) -> None:
    """Ends the user's sessions, so that none outlives the role that it started with."""
    user.role = role
    delete_user_sessions(session, user.id)
    announce_operator_change(session, Tag.OPERATOR_TASKS)
