from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.services.billing.periods import count_paid_periods, get_period_index, get_period_start

instants = st.datetimes(timezones=st.just(UTC)).filter(lambda instant: 100 < instant.year < 9000)


@pytest.mark.parametrize(
    ("purchase_date", "period_index", "expected_date"),
    [
        ("2027-01-31", 1, "2027-02-28"),
        ("2027-01-31", 2, "2027-03-31"),
        ("2027-01-31", 3, "2027-04-30"),
        ("2027-01-30", 1, "2027-02-28"),
        ("2027-01-30", 2, "2027-03-30"),
        ("2027-01-29", 1, "2027-02-28"),
        ("2028-01-29", 1, "2028-02-29"),
        ("2028-02-29", 1, "2028-03-29"),
        ("2028-02-29", 12, "2029-02-28"),
        ("2028-02-29", 48, "2032-02-29"),
        ("2027-12-31", 1, "2028-01-31"),
    ],
)
def test_period_start_is_clamped_and_counted_from_the_purchase(
    purchase_date, period_index, expected_date
):
    anchor = datetime.fromisoformat(f"{purchase_date}T23:30Z")
    expected = datetime.fromisoformat(f"{expected_date}T23:30Z")
    assert get_period_start(anchor, period_index) == expected


@settings(derandomize=True, deadline=None)
@given(instants, instants)
def test_every_instant_lies_in_the_period_of_its_index(anchor, instant):
    index = get_period_index(anchor, instant)
    assert get_period_start(anchor, index) <= instant < get_period_start(anchor, index + 1)


@pytest.mark.parametrize("offset_hours", [-72, -1, 0, 1, 72])
def test_a_year_is_twelve_periods_when_the_expiry_is_off_the_anniversary(offset_hours):
    purchased_at = datetime(2027, 1, 31, tzinfo=UTC)
    expires_at = datetime(2028, 1, 31, tzinfo=UTC) + timedelta(hours=offset_hours)
    assert count_paid_periods(purchased_at, expires_at) == 12
