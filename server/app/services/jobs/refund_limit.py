"""The daily limit on operations that ran but were not charged."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError
from app.models import WindowCounter
from app.schemas.errors import ErrorCode
from app.services.billing.ledger import Allowance
from app.services.counters import count_seconds_until, increment_counter

REFUND_WINDOW = timedelta(days=1)

_SELECT_COUNTER = select(WindowCounter).where(col(WindowCounter.key) == bindparam("key"))


def _get_counter_key(allowance: Allowance) -> str:
    if allowance.subscription_id is None:
        return f"refund:device:{allowance.device_id}"
    return f"refund:subscription:{allowance.subscription_id}"


async def record_unpaid_work(
    session: AsyncSession, allowance: Allowance, operation_count: int, now: datetime
) -> None:
    if operation_count > 0:
        key = _get_counter_key(allowance)
        await increment_counter(
            await session.connection(), key, operation_count, REFUND_WINDOW, now
        )


async def check_refund_limit(
    session: AsyncSession, allowance: Allowance, limit: int, now: datetime
) -> None:
    counter = (
        await session.exec(_SELECT_COUNTER, params={"key": _get_counter_key(allowance)})
    ).first()
    if counter is not None and counter.window_ends_at > now and counter.count >= limit:
        raise ApiError(
            ErrorCode.REFUND_LIMIT_REACHED,
            f"{counter.count} operations were refunded within a day; the limit is {limit}",
            retry_after_seconds=count_seconds_until(counter.window_ends_at, now),
        )
