"""Integer-pence arithmetic and formatting."""

from decimal import Decimal

MAX_AMOUNT_PENCE = 100_000_000


def divide_half_up(dividend: int, divisor: int) -> int:
    """Divide and round half up. The built-in `round` rounds half to even."""
    if dividend < 0 or divisor <= 0:
        raise ValueError(f"dividend must be >= 0 and divisor > 0, got {dividend} and {divisor}")
    return (2 * dividend + divisor) // (2 * divisor)


def calculate_percentage(amount_pence: int, percent: int) -> int:
    return divide_half_up(amount_pence * percent, 100)


def format_pence(amount_pence: int) -> str:
    """Format 123456 as "£1,234.56"."""
    sign = "-" if amount_pence < 0 else ""
    return f"{sign}£{Decimal(abs(amount_pence)) / 100:,.2f}"
