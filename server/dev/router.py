"""Passwordless test logins. Only the development entry includes this router."""

from uuid import uuid4

from fastapi import APIRouter

from dev.scenarios import SCENARIOS
from dev.seed.accounts import create_account
from tuppence.auth.schemas import SessionView
from tuppence.core.errors import NotFoundError
from tuppence.core.schemas import ApiModel
from tuppence.dependencies import DatabaseSession
from tuppence.users.service import get_or_create_user
from tuppence.users.sessions import create_session_token

router = APIRouter(prefix="/dev", include_in_schema=False)


class SessionInput(ApiModel):
    email: str


class ScenarioAccountInput(ApiModel):
    scenarios: list[str]


@router.post("/sessions")
def create_session(body: SessionInput, session: DatabaseSession) -> SessionView:
    """Sign in as `email`. An unknown address gets a new account, which starts at Profile setup."""
    user = get_or_create_user(session, "email", body.email)
    return SessionView(session_token=create_session_token(session, user), user_id=user.id)


@router.post("/accounts")
def create_scenario_account(body: ScenarioAccountInput, session: DatabaseSession) -> SessionView:
    """Sign in to a new account that has finished Profile setup, with `scenarios` applied."""
    user = create_account(session, f"sam.{uuid4().hex[:6]}@example.com")
    for name in body.scenarios:
        if name not in SCENARIOS:
            raise NotFoundError("scenario", name)
        SCENARIOS[name](session, user)
    return SessionView(session_token=create_session_token(session, user), user_id=user.id)
