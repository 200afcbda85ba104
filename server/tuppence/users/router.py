from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.users import addresses, service
from tuppence.users.dependencies import CurrentUser
from tuppence.users.schemas import AccountInput, AccountView, AddressInput, AddressView
from tuppence.users.views import build_account_view

router = APIRouter()


@router.get("/me", tags=[Tag.ACCOUNT])
def get_account(session: DatabaseSession, user: CurrentUser) -> AccountView:
    return build_account_view(session, user)


@router.patch("/me", tags=[Tag.ACCOUNT])
def update_account(body: AccountInput, session: DatabaseSession, user: CurrentUser) -> AccountView:
    service.rename_user(session, user, body.name)
    return build_account_view(session, user)


@router.get("/addresses", tags=[Tag.ADDRESSES])
def list_addresses(session: DatabaseSession, user: CurrentUser) -> list[AddressView]:
    return [AddressView.model_validate(row) for row in addresses.list_addresses(session, user.id)]


@router.post("/addresses", tags=[Tag.ADDRESSES, Tag.ACCOUNT], status_code=HTTPStatus.CREATED)
def create_address(body: AddressInput, session: DatabaseSession, user: CurrentUser) -> AddressView:
    return AddressView.model_validate(addresses.create_address(session, user.id, body))


@router.put("/addresses/{address_id}", tags=[Tag.ADDRESSES, Tag.ACCOUNT])
def update_address(
    address_id: UUID, body: AddressInput, session: DatabaseSession, user: CurrentUser
) -> AddressView:
    return AddressView.model_validate(addresses.update_address(session, user.id, address_id, body))


@router.delete("/addresses/{address_id}", tags=[Tag.ADDRESSES], status_code=HTTPStatus.NO_CONTENT)
def delete_address(address_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    addresses.delete_address(session, user.id, address_id)
