"""The part of account deletion that happens at once."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from tuppence.auth.models import EmailLink, PhoneCode
from tuppence.banking.connections.models import BankConnection, ConnectionStatus
from tuppence.banking.connections.service import revoke_user_connections
from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.fees.charges import list_pending_charges
from tuppence.privacy.models import AccountDeletion
from tuppence.privacy.purge import schedule_purge
from tuppence.privacy.schemas import DeletionPreview
from tuppence.tasks.enums import ACTIVE_STATUSES
from tuppence.tasks.models import Task
from tuppence.tasks.outcomes.closing import cancel_open_tasks
from tuppence.users.models import Role, User
from tuppence.users.service import lock_user
from tuppence.users.sessions import delete_user_sessions


def preview_deletion(session: Session, user_id: UUID) -> DeletionPreview:
    task_count = select(func.count()).where(
        Task.user_id == user_id, Task.status.in_(ACTIVE_STATUSES)
    )
    connection_count = select(func.count()).where(
        BankConnection.user_id == user_id, BankConnection.status == ConnectionStatus.ACTIVE
    )
    balance_pence = sum(charge.amount_pence for charge in list_pending_charges(session, user_id))
    return DeletionPreview(
        active_task_count=session.scalars(task_count).one(),
        bank_connection_count=session.scalars(connection_count).one(),
        fee_due_pence=max(balance_pence, 0),
        refund_due_pence=max(-balance_pence, 0),
    )


def close_account(session: Session, user: User) -> None:
    lock_user(session, user.id)
    if session.get(AccountDeletion, user.id) is not None:
        return

    cancel_open_tasks(session, user.id)
    revoke_user_connections(session, user.id)
    _release_identifiers(session, user)
    # After the links and codes, whose deletion waits for a concurrent sign-in to commit.
    delete_user_sessions(session, user.id)
    user.role = Role.USER
    session.add(AccountDeletion(user_id=user.id))
    schedule_purge(session, user.id)
    # Other devices refetch, receive a 401 and clear their caches.
    announce_change(session, user.id, Tag.ACCOUNT)


def _release_identifiers(session: Session, user: User) -> None:
    """Free the email address and phone number for a new account. Withdrawals need the name."""
    session.execute(delete(EmailLink).filter_by(email=user.email))
    session.execute(delete(PhoneCode).filter_by(phone=user.phone))
    user.auth_uid = f"deleted:{user.id}"
    user.email = user.pending_email = user.phone = None
