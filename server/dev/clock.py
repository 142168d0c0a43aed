from datetime import datetime, timedelta

from app.clock import read_system_clock


class AdjustableClock:
    """The system clock with an offset. It keeps running, so leases still expire."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def __call__(self) -> datetime:
        return read_system_clock() + self._offset

    def set_time(self, now: datetime) -> None:
        self._offset = now - read_system_clock()
