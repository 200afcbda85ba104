"""Predicts the date of a series' next payment."""

from calendar import monthrange
from collections.abc import Sequence
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from tuppence.alerts.findings import SERIES_END_DELAY

# The last payment may have been taken early, so the next is at least this long after it.
MIN_INTERVAL = timedelta(days=15)


def predict_next_date(payment_dates: Sequence[date], today: date) -> date | None:
    """Return a date from `today` on, or None if the last payment is too old to predict from."""
    last_date = payment_dates[-1]
    if today - last_date > SERIES_END_DELAY:
        return None
    billing_day = _find_billing_day(payment_dates)
    earliest_date = max(last_date + MIN_INTERVAL, today)
    # `relativedelta` moves day 31 to the last day of a shorter month.
    candidates = (earliest_date + relativedelta(months=count, day=billing_day) for count in (0, 1))
    return next(candidate for candidate in candidates if candidate >= earliest_date)


def _find_billing_day(payment_dates: Sequence[date]) -> int:
    """Return the day that explains most payments or, of several, the most recent payments."""

    def score_day(day: int) -> tuple[int, list[bool]]:
        matches = [
            paid.day == min(day, monthrange(paid.year, paid.month)[1])
            for paid in reversed(payment_dates)
        ]
        return sum(matches), matches

    return max(sorted({paid.day for paid in payment_dates}), key=score_day)
