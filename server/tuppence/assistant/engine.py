from typing import Protocol


class AssistantEngine(Protocol):
    pass
