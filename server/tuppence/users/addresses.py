"""The address book. A user with any address has exactly one default."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tuppence.core.errors import ConflictError, InvalidInputError
from tuppence.core.live_updates import announce_change
from tuppence.core.records import get_owned_record
from tuppence.core.tags import Tag
from tuppence.users.models import Address
from tuppence.users.postcodes import normalize_postcode
from tuppence.users.schemas import AddressInput
from tuppence.users.service import lock_user

MAX_ADDRESS_COUNT = 20


def list_addresses(session: Session, user_id: UUID) -> list[Address]:
    statement = select(Address).filter_by(user_id=user_id)
    return list(session.scalars(statement.order_by(Address.is_default.desc(), Address.created_at)))


def get_default_address(session: Session, user_id: UUID) -> Address | None:
    return session.scalar(select(Address).filter_by(user_id=user_id, is_default=True))


def create_address(session: Session, user_id: UUID, fields: AddressInput) -> Address:
    lock_user(session, user_id)
    address_count = len(list_addresses(session, user_id))
    if address_count >= MAX_ADDRESS_COUNT:
        raise ConflictError("address_limit", f"a user can have {MAX_ADDRESS_COUNT} addresses")

    address = Address(user_id=user_id, is_default=address_count == 0)
    _apply_fields(session, address, fields)
    session.add(address)
    session.flush()
    return address


def update_address(
    session: Session, user_id: UUID, address_id: UUID, fields: AddressInput
) -> Address:
    lock_user(session, user_id)
    address = get_owned_record(session, Address, address_id, user_id)
    _apply_fields(session, address, fields)
    return address


def delete_address(session: Session, user_id: UUID, address_id: UUID) -> None:
    lock_user(session, user_id)
    address = get_owned_record(session, Address, address_id, user_id)
    if address.is_default:
        raise ConflictError("address_is_default", f"address {address_id} is the default")
    session.delete(address)
    announce_change(session, user_id, Tag.ADDRESSES)


def _apply_fields(session: Session, address: Address, fields: AddressInput) -> None:
    postcode = normalize_postcode(fields.postcode)
    if postcode is None:
        raise InvalidInputError("invalid_postcode", f"postcode {fields.postcode!r} is malformed")

    if fields.is_default and not address.is_default:
        session.execute(update(Address).filter_by(user_id=address.user_id).values(is_default=False))
        address.is_default = True
    address.recipient_name = fields.recipient_name
    address.line1 = fields.line1
    address.line2 = fields.line2
    address.city = fields.city
    address.postcode = postcode
    announce_change(session, address.user_id, Tag.ADDRESSES, Tag.ACCOUNT)
