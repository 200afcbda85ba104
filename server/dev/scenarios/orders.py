from uuid import uuid4

from sqlalchemy.orm import Session

from dev.fee_gateway.cards import DECLINED_VISA, tokenize_card
from dev.retailers.definitions import HARBOUR_HOME, NORTHLIGHT, PARCEL_LANE
from dev.seed.orders import create_past_order, deliver_order, seed_orders
from tuppence.fees.charges import create_fee_charge, create_fee_refund
from tuppence.fees.models import FeeSourceType
from tuppence.fees.payment_methods import save_payment_method
from tuppence.orders.service import mark_order_problem
from tuppence.users.models import User


def seed_placed_order(session: Session, user: User) -> None:
    create_past_order(session, user, HARBOUR_HOME, ["Kiln stoneware vase"], age_days=0)


def seed_problem_order(session: Session, user: User) -> None:
    order = create_past_order(session, user, PARCEL_LANE, ["kettle"], age_days=15)
    deliver_order(session, order)
    mark_order_problem(session, order)


def seed_many_orders(session: Session, user: User) -> None:
    for age_days in range(200):
        create_past_order(session, user, HARBOUR_HOME, ["vase"], age_days=age_days)


def seed_declined_card(session: Session, user: User) -> None:
    save_payment_method(session, tokenize_card(DECLINED_VISA, user.id))


def seed_refunded_fee(session: Session, user: User) -> None:
    """Create a £5.00 fee with £2.80 refunded, which the worker then tries to settle."""
    description = f"{HARBOUR_HOME.name}, {NORTHLIGHT.name}"
    charge = create_fee_charge(session, user.id, FeeSourceType.BASKET, uuid4(), 500, description)
    create_fee_refund(session, charge, 280, NORTHLIGHT.name)


SCENARIOS = {
    "declined_card": seed_declined_card,
    "many_orders": seed_many_orders,
    "past_orders": seed_orders,
    "placed_order": seed_placed_order,
    "problem_order": seed_problem_order,
    "refunded_fee": seed_refunded_fee,
}
