"""FastAPI dependencies that authenticate a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tuppence.core.errors import ForbiddenError, UnauthorizedError
from tuppence.dependencies import AppRuntime, DatabaseSession
from tuppence.users.models import Role, User, UserSession
from tuppence.users.sessions import authenticate_session, record_session_use

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("session_required", "Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_session(session: DatabaseSession, token: BearerToken) -> UserSession:
    user_session = authenticate_session(session, token)
    record_session_use(session, user_session)
    return user_session


CurrentUserSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(user_session: CurrentUserSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_operator(user: CurrentUser) -> User:
    if user.role is not Role.OPERATOR:
        raise ForbiddenError("operator_required", f"role must be operator, got {user.role}")
    return user


CurrentOperator = Annotated[User, Depends(get_current_operator)]


def get_current_user_id(runtime: AppRuntime, token: BearerToken) -> UUID:
    with runtime.open_transaction() as session:
        return get_current_session(session, token).user_id


# For a route that calls the network. It holds no connection or lock; the route opens its own
# transactions with `runtime.open_transaction()` before and after the call.
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
