"""Tunes Python's cycle collector for a long-running process."""

import gc

# The default of 700 makes a request that loads many rows collect several times.
ALLOCATION_THRESHOLD = 10_000


def configure_garbage_collector() -> None:
    """Call this after start-up. A full collection would otherwise scan every imported module."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
