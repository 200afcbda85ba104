from sqlalchemy.orm import Session

from tuppence.users.addresses import create_address
from tuppence.users.models import User
from tuppence.users.schemas import AddressInput
from tuppence.users.service import get_or_create_user

DEMO_EMAIL = "shopper@example.com"


def create_account(session: Session, email: str) -> User:
    """Create an account that has finished Profile setup."""
    user = get_or_create_user(session, "email", email)
    user.name = "Sam Taylor"
    address = AddressInput(
        recipient_name=user.name, line1="1 Example Street", city="Bristol", postcode="BS1 4DJ"
    )
    create_address(session, user.id, address)
    return user
