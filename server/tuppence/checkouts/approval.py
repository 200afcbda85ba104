"""Turns an approved basket into one fee and a checkout per retailer."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.basket.checkout_routes import get_retailer_item_id
from tuppence.basket.models import BasketItem
from tuppence.basket.quote import Quote, RetailerQuote, calculate_quote
from tuppence.basket.service import list_items
from tuppence.basket.terms import APPROVAL_TERMS
from tuppence.catalog.models import CheckoutRoute
from tuppence.catalog.price_refetch import is_offer_stale
from tuppence.checkouts.models import Checkout, CheckoutApproval
from tuppence.checkouts.schemas import ApprovalInput, CheckoutLine
from tuppence.core.clock import get_now
from tuppence.core.errors import ConflictError, InvalidInputError, NotFoundError
from tuppence.core.live_updates import announce_change
from tuppence.core.outbox import enqueue_job
from tuppence.core.tags import Tag
from tuppence.fees.charges import create_fee_charge
from tuppence.fees.models import FeeSourceType
from tuppence.fees.payer import FeePayer
from tuppence.fees.payment_methods import require_payment_method
from tuppence.fees.rules import SHOPPING_FEE_PERCENT
from tuppence.orders.schemas import DeliveryAddress
from tuppence.users.addresses import list_addresses
from tuppence.users.models import Address
from tuppence.users.service import lock_user

PREPARE_CHECKOUT_JOB = "prepare_checkout"


def approve_basket(
    session: Session,
    user_id: UUID,
    idempotency_key: str,
    fields: ApprovalInput,
    fee_payer: FeePayer | None,
) -> CheckoutApproval | None:
    """Return the key's approval, or None if the basket's total is not the approved one."""
    lock_user(session, user_id)
    if approval := _get_repeated_approval(session, user_id, idempotency_key, fields):
        return approval

    items = list_items(session, user_id)
    _exclude_stale_items(items)
    quote = calculate_quote(items)
    if quote.groups and quote.total_pence != fields.approved_total_pence:
        return None
    if not quote.available_groups:
        raise ConflictError("basket_empty", "the basket has no available item")
    require_payment_method(session, user_id, fee_payer)

    approval = CheckoutApproval(
        user_id=user_id,
        idempotency_key=idempotency_key,
        total_pence=quote.total_pence,
        fee_percent=SHOPPING_FEE_PERCENT,
        fee_pence=quote.fee_pence,
        terms=APPROVAL_TERMS.model_dump(),
        checkouts=_create_checkouts(session, user_id, quote, fields.address_id_by_retailer_id),
    )
    session.add(approval)
    session.flush()
    # One job prepares all of the approval's checkouts.
    enqueue_job(session, PREPARE_CHECKOUT_JOB, approval.checkouts[0].id)
    names = ", ".join(group.retailer.name for group in quote.available_groups)
    create_fee_charge(session, user_id, FeeSourceType.BASKET, approval.id, quote.fee_pence, names)
    announce_change(session, user_id, Tag.BASKET, Tag.CHECKOUTS)
    return approval


def _get_repeated_approval(
    session: Session, user_id: UUID, idempotency_key: str, fields: ApprovalInput
) -> CheckoutApproval | None:
    approval = session.scalar(
        select(CheckoutApproval).filter_by(user_id=user_id, idempotency_key=idempotency_key)
    )
    if approval is not None and approval.total_pence != fields.approved_total_pence:
        detail = f"Idempotency-Key was used with approvedTotalPence={approval.total_pence}"
        raise InvalidInputError("idempotency_key_reused", detail)
    return approval


def _exclude_stale_items(items: list[BasketItem]) -> None:
    """The caller has re-fetched stale offers, so one that is still stale could not be."""
    for item in items:
        if item.is_available and is_offer_stale(item.offer):
            item.refetch_failed_at = get_now()


def _create_checkouts(
    session: Session, user_id: UUID, quote: Quote, address_id_by_retailer_id: Mapping[UUID, UUID]
) -> list[Checkout]:
    """Move the available items out of the basket."""
    addresses = list_addresses(session, user_id)
    checkouts: list[Checkout] = []
    # Created in reverse, so that a newest-first list has the basket's order.
    for group in reversed(quote.available_groups):
        address = _select_address(addresses, address_id_by_retailer_id.get(group.retailer.id))
        checkouts.insert(0, _build_checkout(group, address))
        for item in group.available_items:
            session.delete(item)
    return checkouts


def _select_address(addresses: list[Address], address_id: UUID | None) -> Address:
    """Return the address with `address_id`, or the default one for None."""
    for address in addresses:
        if address.id == address_id or (address_id is None and address.is_default):
            return address
    if address_id is None:
        raise ConflictError("address_required", "the user has no default address")
    raise NotFoundError("Address", address_id)


def _build_checkout(group: RetailerQuote, address: Address) -> Checkout:
    lines = [_build_line(item, group.route) for item in group.available_items]
    return Checkout(
        user_id=address.user_id,
        retailer=group.retailer,
        route=group.route,
        lines=[line.model_dump(mode="json", round_trip=True) for line in lines],
        address=DeliveryAddress.model_validate(address).model_dump(),
        delivery_pence=group.delivery_pence,
        subtotal_pence=group.subtotal_pence,
        created_at=get_now(),
    )


def _build_line(item: BasketItem, route: CheckoutRoute) -> CheckoutLine:
    offer, product = item.offer, item.product
    return CheckoutLine(
        product_id=product.id,
        offer_id=offer.id,
        title=product.title,
        variant_label=product.variant_label,
        image_url=product.image_url,
        quantity=item.quantity,
        price_pence=offer.price_pence,
        product_url=offer.url,
        retailer_item_id=get_retailer_item_id(route, offer),
    )
