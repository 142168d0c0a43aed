"""Rate limits, counted in PostgreSQL so that they hold across replicas."""

import math
from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError
from app.models import WindowCounter
from app.schemas.errors import ErrorCode


async def increment_counter(
    session: AsyncSession, key: str, amount: int, window: timedelta, now: datetime
) -> tuple[int, datetime]:
    """Add `amount` to the window of `key`, opening one if needed. Return its count and end."""
    count, window_ends_at = col(WindowCounter.count), col(WindowCounter.window_ends_at)
    is_open = window_ends_at > now
    statement = (
        insert(WindowCounter)
        .values(key=key, count=amount, window_ends_at=now + window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "count": case((is_open, count + amount), else_=amount),
                "window_ends_at": case((is_open, window_ends_at), else_=now + window),
            },
        )
        .returning(count, window_ends_at)
    )
    row = (await session.exec(statement)).one()
    return row[0], row[1]


def count_seconds_until(instant: datetime, now: datetime) -> int:
    return math.ceil((instant - now).total_seconds())


async def enforce_rate_limit(
    session: AsyncSession, key: str, limit: int, window: timedelta, now: datetime
) -> None:
    """Count one call and commit, so that it counts even if the request is then refused."""
    count, window_ends_at = await increment_counter(session, key, 1, window, now)
    await session.commit()
    if count > limit:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"more than {limit} calls in {window.total_seconds():.0f} s",
            retry_after_seconds=count_seconds_until(window_ends_at, now),
        )


async def delete_ended_counters(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(WindowCounter).where(col(WindowCounter.window_ends_at) <= now))
    await session.commit()
