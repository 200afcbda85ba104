from typing import Annotated
from uuid import UUID

from pydantic import Field

from tuppence.core.schemas import ApiModel


class EmailInput(ApiModel):
    email: Annotated[str, Field(max_length=254)]


class PhoneInput(ApiModel):
    phone: Annotated[str, Field(max_length=30)]


class LinkTokenInput(ApiModel):
    token: Annotated[str, Field(max_length=200)]


class PhoneCodeInput(PhoneInput):
    code: Annotated[str, Field(min_length=6, max_length=6)]


class SessionView(ApiModel):
    session_token: str
    user_id: UUID
