from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models import LedgerEntry, Subscription
from app.schemas.credits import LedgerItem, LedgerPage, LedgerReason

_SELECT_SUM = select(func.coalesce(func.sum(LedgerEntry.delta), 0))
_SELECT_FREE_BALANCE = _SELECT_SUM.where(
    col(LedgerEntry.device_id) == bindparam("device_id"),
    col(LedgerEntry.subscription_id).is_(None),
)
_SELECT_MONTHLY_BALANCE = _SELECT_SUM.where(
    col(LedgerEntry.subscription_id) == bindparam("subscription_id"),
    col(LedgerEntry.period_start) >= bindparam("period_start"),
)


@dataclass(frozen=True)
class Allowance:
    """What an entry is booked on: a device's free operations, or a subscription's period."""

    device_id: UUID
    subscription_id: UUID | None = None
    period_start: datetime | None = None


def add_ledger_entry(
    session: AsyncSession,
    allowance: Allowance,
    reason: LedgerReason,
    delta: int,
    now: datetime,
    job_id: UUID | None = None,
) -> None:
    if delta == 0:
        return
    session.add(
        LedgerEntry(
            device_id=allowance.device_id,
            subscription_id=allowance.subscription_id,
            period_start=allowance.period_start,
            delta=delta,
            reason=reason,
            job_id=job_id,
            at=now,
        )
    )


async def get_free_balance(session: AsyncSession, device_id: UUID) -> int:
    return (await session.exec(_SELECT_FREE_BALANCE, params={"device_id": device_id})).one()


async def get_monthly_balance(session: AsyncSession, subscription: Subscription) -> int:
    """Sum the latest granted period and the periods after it.

    A later period has entries only in grace. They reduce the old remainder for now, and that
    period's own grant once it is paid.
    """
    parameters = {
        "subscription_id": subscription.id,
        "period_start": subscription.granted_period_start,
    }
    return (await session.exec(_SELECT_MONTHLY_BALANCE, params=parameters)).one()


async def list_ledger_entries(
    session: AsyncSession,
    device_id: UUID,
    subscription_id: UUID | None,
    cursor: int | None,
    limit: int,
) -> LedgerPage:
    """List the device's entries and those of the subscription that it shares, newest first."""
    is_visible = col(LedgerEntry.device_id) == device_id
    if subscription_id is not None:
        is_visible |= col(LedgerEntry.subscription_id) == subscription_id
    statement = select(LedgerEntry).where(is_visible).order_by(col(LedgerEntry.id).desc())
    if cursor is not None:
        statement = statement.where(col(LedgerEntry.id) < cursor)
    entries = (await session.exec(statement.limit(limit + 1))).all()

    items = [_build_ledger_item(entry, device_id) for entry in entries[:limit]]
    return LedgerPage(entries=items, next_cursor=items[-1].id if len(entries) > limit else None)


def _build_ledger_item(entry: LedgerEntry, device_id: UUID) -> LedgerItem:
    item = LedgerItem.model_validate(entry, from_attributes=True)
    if entry.device_id != device_id:
        item.job_id = None
    return item
