"""Adds a card through the gateway's own page. Only the gateway says which card was entered."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from tuppence.core.clock import get_now
from tuppence.core.errors import ConflictError, ServiceUnavailableError
from tuppence.core.rate_limits import RateLimit, enforce_rate_limit
from tuppence.core.records import get_owned_record
from tuppence.fees.models import CardSetup
from tuppence.fees.payer import FeeGatewayError, FeePayer
from tuppence.fees.payment_methods import save_payment_method
from tuppence.fees.schemas import CardSetupView
from tuppence.runtime import Runtime
from tuppence.users.service import lock_user

RETURN_PATH = "/card-setups/return"
CARD_SETUP_LIFETIME = timedelta(days=1)
CARD_SETUP_LIMIT = RateLimit("card_setups_per_user", max_count=20, window=timedelta(hours=1))


def create_card_setup(runtime: Runtime, user_id: UUID) -> CardSetupView:
    with _use_fee_payer(runtime) as fee_payer:
        with runtime.open_transaction() as session:
            enforce_rate_limit(session, CARD_SETUP_LIMIT, str(user_id))
            setup = CardSetup(user_id=user_id)
            session.add(setup)
        return_url = runtime.settings.public_url + RETURN_PATH
        url = fee_payer.create_card_page(user_id, setup_id=setup.id, return_url=return_url)
    return CardSetupView(id=setup.id, url=url)


def confirm_card_setup(runtime: Runtime, user_id: UUID, setup_id: UUID) -> bool:
    """Save the card if the gateway has one for `setup_id`, and return whether it has."""
    with runtime.open_transaction() as session:
        if get_owned_record(session, CardSetup, setup_id, user_id).is_completed:
            return True

    with _use_fee_payer(runtime) as fee_payer:
        card = fee_payer.fetch_card(setup_id)
        if card is None:
            return False
        if card.customer_id != user_id:
            raise FeeGatewayError(f"card of setup {setup_id} belongs to another customer")

    with runtime.open_transaction() as session:
        lock_user(session, user_id)
        setup = get_owned_record(session, CardSetup, setup_id, user_id)
        if not setup.is_completed:
            setup.is_completed = True
            save_payment_method(session, card)
    return True


def delete_expired_card_setups(runtime: Runtime) -> None:
    is_expired = CardSetup.created_at <= get_now() - CARD_SETUP_LIFETIME
    with runtime.open_transaction() as session:
        session.execute(delete(CardSetup).where(is_expired))


@contextmanager
def _use_fee_payer(runtime: Runtime) -> Iterator[FeePayer]:
    """Yield the adapter, and report its absence or failure as an API error."""
    if runtime.adapters.fee_payer is None:
        raise ConflictError("fee_payments_disabled", "FEE_GATEWAY_URL is not set")
    try:
        yield runtime.adapters.fee_payer
    except FeeGatewayError as error:
        raise ServiceUnavailableError("fee_gateway_unavailable", str(error)) from error
