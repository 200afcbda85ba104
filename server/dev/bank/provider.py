from dev.settings import DevelopmentSettings
from tuppence.banking.provider import BankProvider


def create_demo_bank_provider(settings: DevelopmentSettings) -> BankProvider | None:
    return None
