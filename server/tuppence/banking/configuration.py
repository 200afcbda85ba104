from tuppence.banking.provider import BankProvider
from tuppence.settings import Settings


def create_bank_provider(settings: Settings) -> BankProvider | None:
    return None
