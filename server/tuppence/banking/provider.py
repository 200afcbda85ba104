from typing import Protocol


class BankProvider(Protocol):
    pass
