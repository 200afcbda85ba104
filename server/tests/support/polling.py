from collections.abc import Callable
from time import monotonic, sleep

POLL_INTERVAL_SECONDS = 0.2


def wait_until(condition: Callable[[], object], timeout_seconds: float = 120) -> None:
    deadline = monotonic() + timeout_seconds
    while not condition():
        if monotonic() > deadline:
            raise TimeoutError(f"condition was false for timeout_seconds={timeout_seconds}")
        sleep(POLL_INTERVAL_SECONDS)
