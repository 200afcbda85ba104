import re
from dataclasses import dataclass


@dataclass(frozen=True)
class OutcomePhrases:
    # Shows, in a subject, that this outcome was requested.
    topic: re.Pattern[str]
    # States the outcome as finished.
    completion: re.Pattern[str]
    # Does so only if `evidence` also appears in the reply.
    implied_completion: re.Pattern[str]
    evidence: re.Pattern[str]
    # Puts the outcome in doubt, wherever it appears.
    denial: re.Pattern[str]
    # Follows the outcome without affecting it, though it has the form of a reservation.
    routine: re.Pattern[str]
