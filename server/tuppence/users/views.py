"""Builds response bodies from records."""

from sqlalchemy.orm import Session

from tuppence.users.addresses import get_default_address
from tuppence.users.models import User
from tuppence.users.schemas import AccountView, AddressView


def build_account_view(session: Session, user: User) -> AccountView:
    address = get_default_address(session, user.id)
    return AccountView(
        id=user.id,
        name=user.name,
        email=user.email,
        pending_email=user.pending_email,
        phone=user.phone,
        role=user.role,
        default_address=AddressView.model_validate(address) if address else None,
        is_profile_complete=bool(user.name) and address is not None,
    )
