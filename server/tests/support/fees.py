from uuid import uuid4

from tests.support.records import save_record
from tuppence.fees.charges import create_fee_charge, create_fee_refund
from tuppence.fees.models import FeeSourceType, PaymentMethod
from tuppence.fees.payer import FeeGatewayError, GatewayCard, PaymentStatus
from tuppence.fees.payment_methods import save_payment_method

VALID_TOKEN = "valid-token"
DECLINED_TOKEN = "declined-token"


class FakeFeePayer:
    """Follows the contract in docs/gateways.md, in memory."""

    def __init__(self):
        # The money that moved, by idempotency key. A refund is negative.
        self.amounts_by_key = {}
        self.attempt_count = 0
        self.deleted_customer_ids = []
        self.is_unreachable = False
        # A payment takes effect, but its response is lost.
        self.is_timing_out = False
        self.is_declining_refunds = False
        self._cards_by_setup_id = {}

    def enter_card(self, setup_id, user_id, *, token=VALID_TOKEN, last_four="4444"):
        """Act as the user on the gateway's card page."""
        self._cards_by_setup_id[str(setup_id)] = GatewayCard(
            customer_id=user_id, token=token, brand="Mastercard", last_four=last_four
        )

    def create_card_page(self, user_id, *, setup_id, return_url):
        self._require_reachable()
        return f"https://gateway.example/cards/{setup_id}"

    def fetch_card(self, setup_id):
        self._require_reachable()
        return self._cards_by_setup_id.get(str(setup_id))

    def charge(self, user_id, amount_pence, *, card_token, idempotency_key):
        return self._record_payment(idempotency_key, amount_pence, card_token == DECLINED_TOKEN)

    def refund(self, charge_id, amount_pence, *, idempotency_key):
        assert charge_id in self.amounts_by_key, f"charge {charge_id} is not paid"
        return self._record_payment(idempotency_key, -amount_pence, self.is_declining_refunds)

    def delete_customer(self, user_id):
        self._require_reachable()
        self.deleted_customer_ids.append(user_id)

    def _record_payment(self, idempotency_key, amount_pence, is_declined):
        self._require_reachable()
        self.attempt_count += 1
        if not is_declined:
            self.amounts_by_key.setdefault(idempotency_key, amount_pence)
        if self.is_timing_out:
            raise FeeGatewayError("fee gateway failed with ReadTimeout")
        is_paid = idempotency_key in self.amounts_by_key
        return PaymentStatus.PAID if is_paid else PaymentStatus.FAILED

    def _require_reachable(self):
        if self.is_unreachable:
            raise FeeGatewayError("fee gateway failed with ConnectError")


def create_payment_method(session, user, *, token=VALID_TOKEN):
    payment_method = PaymentMethod(user_id=user.id, token=token, brand="Visa", last_four="4242")
    return save_record(session, payment_method)


def replace_card(session, user, token=VALID_TOKEN):
    card = GatewayCard(customer_id=user.id, token=token, brand="Visa", last_four="4242")
    save_payment_method(session, card)
    session.commit()


def create_charge(session, user, amount_pence=500, description="Harbour Home"):
    charge = create_fee_charge(
        session, user.id, FeeSourceType.BASKET, uuid4(), amount_pence, description
    )
    session.commit()
    return charge


def create_refund(session, charge, amount_pence):
    refund = create_fee_refund(session, charge, amount_pence)
    session.commit()
    return refund
