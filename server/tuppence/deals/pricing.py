"""What a plan costs over its minimum term."""

from dataclasses import dataclass
from datetime import date

from tuppence.core.dates import MONTHS_PER_YEAR
from tuppence.core.money import divide_half_up

# UK contracts state their rise in pounds and pence, and apply it to the April payment.
RISE_MONTH = 4


@dataclass(frozen=True)
class PriceTerms:
    monthly_pence: int
    # 1 for a rolling monthly contract.
    term_months: int
    setup_pence: int = 0
    annual_rise_pence: int = 0


def calculate_total_pence(terms: PriceTerms, start_date: date) -> int:
    """Add the set-up cost and every monthly payment, the first of which is on `start_date`."""
    months_since_rise = (start_date.month - RISE_MONTH) % MONTHS_PER_YEAR
    rise_counts = (
        (months_since_rise + month_index) // MONTHS_PER_YEAR
        for month_index in range(terms.term_months)
    )
    return terms.setup_pence + sum(
        terms.monthly_pence + rise_count * terms.annual_rise_pence for rise_count in rise_counts
    )


def calculate_average_monthly_pence(terms: PriceTerms, start_date: date) -> int:
    return divide_half_up(calculate_total_pence(terms, start_date), terms.term_months)
