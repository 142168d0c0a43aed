"""Rate limits, counted in PostgreSQL so that they hold across replicas."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError
from app.models import WindowCounter
from app.schemas.errors import ErrorCode

# Every poll runs this. It is text because SQLAlchemy compiles its ON CONFLICT anew each time.
_INCREMENT_COUNTER = text("""
    INSERT INTO window_counter AS stored (key, count, window_ends_at)
    VALUES (:key, :amount, :ends_at)
    ON CONFLICT (key) DO UPDATE SET
        count = :amount + CASE WHEN stored.window_ends_at > :now THEN stored.count ELSE 0 END,
        window_ends_at =
            CASE WHEN stored.window_ends_at > :now THEN stored.window_ends_at ELSE :ends_at END
    RETURNING count, window_ends_at
""")


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


async def increment_counter(
    connection: AsyncConnection, key: str, amount: int, window: timedelta, now: datetime
) -> tuple[int, datetime]:
    """Add `amount` to the window of `key`, opening one if needed. Return its count and end."""
    parameters = {"key": key, "amount": amount, "now": now, "ends_at": now + window}
    row = (await connection.execute(_INCREMENT_COUNTER, parameters)).one()
    return row[0], row[1]


def count_seconds_until(instant: datetime, now: datetime) -> int:
    return math.ceil((instant - now).total_seconds())


async def enforce_rate_limit(
    connection: AsyncConnection, limit: RateLimit, client_key: str, now: datetime
) -> None:
    """Count one call. `connection` must autocommit, so that a refused request counts too."""
    key = f"{limit.name}:{client_key}"
    count, window_ends_at = await increment_counter(connection, key, 1, limit.window, now)
    if count > limit.max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"more than {limit.max_count} calls in {limit.window.total_seconds():.0f} s",
            retry_after_seconds=count_seconds_until(window_ends_at, now),
        )


async def delete_ended_counters(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(WindowCounter).where(col(WindowCounter.window_ends_at) <= now))
    await session.commit()
