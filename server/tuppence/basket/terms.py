"""The wording that the approval sheet shows, and that each approval stores."""

from tuppence.basket.schemas import ApprovalTerms

APPROVAL_TERMS = ApprovalTerms(
    refund_policy="If we can’t prepare a shop’s checkout, we refund its share of the fee.",
    # Consumer Contracts Regulations 2013, regulation 36.
    start_request=(
        "You’re asking us to start now. "
        "Your right to cancel this fee ends once the checkouts are ready."
    ),
)
