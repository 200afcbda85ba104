"""The demo gateway's test cards. A token encodes its card and customer, so it survives restarts."""

from dataclasses import dataclass
from uuid import UUID

from tuppence.fees.payer import GatewayCard


@dataclass(frozen=True)
class DemoCard:
    brand: str
    number: str
    is_declined: bool = False

    @property
    def last_four(self) -> str:
        return self.number[-4:]


VISA = DemoCard("Visa", "4242 4242 4242 4242")
MASTERCARD = DemoCard("Mastercard", "5555 5555 5555 4444")
DECLINED_VISA = DemoCard("Visa", "4000 0000 0000 0002", is_declined=True)
CARDS_BY_NUMBER = {card.number: card for card in [VISA, MASTERCARD, DECLINED_VISA]}


def tokenize_card(card: DemoCard, customer_id: UUID) -> GatewayCard:
    return GatewayCard(
        customer_id=customer_id,
        token=f"demo-{card.last_four}-{customer_id}",
        brand=card.brand,
        last_four=card.last_four,
    )


def is_chargeable(card_token: str, customer_id: UUID) -> bool:
    return any(
        tokenize_card(card, customer_id).token == card_token and not card.is_declined
        for card in CARDS_BY_NUMBER.values()
    )
