import hashlib
import secrets
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError
from app.models import Device, JobRecord, Subscription
from app.schemas.credits import LedgerReason
from app.schemas.errors import ErrorCode
from app.services.billing.ledger import Allowance, add_ledger_entry
from app.services.billing.plans import FREE_OPERATION_COUNT

TOKEN_BYTE_COUNT = 32


@dataclass(frozen=True)
class Caller:
    """An authenticated device, as read at the start of the request and without a lock."""

    device_id: UUID
    subscription_id: UUID | None
    is_verification_due: bool
    has_overdue_jobs: bool
    token: str = field(repr=False)


# Every request runs this statement, so it is built once.
_SELECT_CALLER = (
    select(
        Device.id,
        Device.subscription_id,
        col(Subscription.next_verification_at) <= bindparam("now"),
        exists().where(
            col(JobRecord.device_id) == Device.id, col(JobRecord.due_at) <= bindparam("now")
        ),
    )
    .select_from(Device)
    .outerjoin(Subscription)
    .where(col(Device.token_hash) == bindparam("token_hash"))
)


def _hash_token(token: str) -> bytes:
    # The token is 256 random bits, so a slow hash would add nothing.
    return hashlib.sha256(token.encode()).digest()


async def register_device(session: AsyncSession, device_id: UUID, now: datetime) -> str:
    """Create the device with its free operations, and return its bearer token."""
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    result = await session.exec(
        insert(Device)
        .values(id=device_id, token_hash=_hash_token(token), created_at=now)
        .on_conflict_do_nothing()
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.DEVICE_EXISTS, f"deviceId {device_id} is already registered")
    add_ledger_entry(
        session, Allowance(device_id), LedgerReason.GRANT_FREE, FREE_OPERATION_COUNT, now
    )
    await session.commit()
    return token


async def authenticate_device(connection: AsyncConnection, token: str, now: datetime) -> Caller:
    parameters = {"token_hash": _hash_token(token), "now": now}
    row = (await connection.execute(_SELECT_CALLER, parameters)).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the bearer token belongs to no device")
    device_id, subscription_id, is_verification_due, has_overdue_jobs = row
    return Caller(device_id, subscription_id, bool(is_verification_due), has_overdue_jobs, token)
