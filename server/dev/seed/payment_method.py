from sqlalchemy.orm import Session

from dev.fee_gateway.cards import VISA, tokenize_card
from tuppence.fees.payment_methods import save_payment_method
from tuppence.users.models import User


def seed_payment_method(session: Session, user: User) -> None:
    save_payment_method(session, tokenize_card(VISA, user.id))
