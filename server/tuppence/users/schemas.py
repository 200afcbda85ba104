from typing import Annotated
from uuid import UUID

from pydantic import Field

from tuppence.core.schemas import ApiModel, ShortText
from tuppence.users.models import Role


class AddressInput(ApiModel):
    recipient_name: ShortText
    line1: ShortText
    line2: ShortText | None = None
    city: ShortText
    postcode: Annotated[str, Field(max_length=12)]
    is_default: bool = False


class AddressView(ApiModel):
    id: UUID
    recipient_name: str
    line1: str
    line2: str | None
    city: str
    postcode: str
    is_default: bool


class AccountInput(ApiModel):
    name: ShortText


class AccountView(ApiModel):
    id: UUID
    name: str
    email: str | None
    pending_email: str | None
    phone: str | None
    role: Role
    default_address: AddressView | None
    is_profile_complete: bool
