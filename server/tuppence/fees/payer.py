from typing import Protocol

from tuppence.settings import Settings


class FeePayer(Protocol):
    pass


def create_fee_payer(settings: Settings) -> FeePayer | None:
    return None
