from uuid import uuid4

from fastapi.testclient import TestClient

from tests.support.records import save_record
from tuppence.users.models import Address, User
from tuppence.users.sessions import create_session_token


def create_user(session, *, postcode="BS1 4DJ", **fields):
    """Create a user who has finished Profile setup."""
    email = f"user-{uuid4().hex[:8]}@example.com"
    defaults = {"auth_uid": f"email:{email}", "email": email, "name": "Sam Taylor"}
    user = save_record(session, User(**defaults | fields))
    address = Address(
        user_id=user.id,
        recipient_name=user.name,
        line1="1 Example Street",
        city="Bristol",
        postcode=postcode,
        is_default=True,
    )
    save_record(session, address)
    return user


def create_client(app, session_token):
    return TestClient(app, headers={"Authorization": f"Bearer {session_token}"})


def sign_in(app, session, user):
    session_token = create_session_token(session, user)
    session.commit()
    return create_client(app, session_token)
