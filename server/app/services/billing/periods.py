"""Billing months. All instants are in UTC."""

import calendar
from datetime import datetime, timedelta

MONTHS_PER_YEAR = 12
# Stores report an expiry hours or days off the anniversary, in either direction.
EXPIRY_TOLERANCE = timedelta(days=14)


def get_period_start(anchor: datetime, period_index: int) -> datetime:
    """Return the instant `period_index` months after `anchor`, clamped to the month's last day."""
    year_offset, month_index = divmod(anchor.month - 1 + period_index, MONTHS_PER_YEAR)
    year, month = anchor.year + year_offset, month_index + 1
    last_day = calendar.monthrange(year, month)[1]
    return anchor.replace(year=year, month=month, day=min(anchor.day, last_day))


def get_period_index(anchor: datetime, instant: datetime) -> int:
    """Return the index of the period that contains `instant`; negative before `anchor`."""
    index = (instant.year - anchor.year) * MONTHS_PER_YEAR + instant.month - anchor.month
    return index if get_period_start(anchor, index) <= instant else index - 1


def get_current_period(anchor: datetime, now: datetime) -> tuple[datetime, datetime]:
    """Return the start and end of the period at `now`.

    The store's clock may be ahead of ours, so an instant before `anchor` is in the first period.
    """
    index = max(0, get_period_index(anchor, now))
    return get_period_start(anchor, index), get_period_start(anchor, index + 1)


def count_paid_periods(purchased_at: datetime, expires_at: datetime) -> int:
    return max(1, get_period_index(purchased_at, expires_at + EXPIRY_TOLERANCE))
