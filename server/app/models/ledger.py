from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from app.models.columns import define_enum, define_timestamp
from app.schemas.credits import LedgerReason


class LedgerEntry(SQLModel, table=True):
    """The only source of a balance. A trigger rejects updates and deletions."""

    __tablename__ = "ledger_entry"
    __table_args__ = (
        Index("ix_ledger_entry_period", "subscription_id", "period_start"),
        Index(
            "uq_ledger_entry_monthly_grant",
            "subscription_id",
            "period_start",
            unique=True,
            postgresql_where=text("reason = 'grant_monthly'"),
        ),
        Index(
            "uq_ledger_entry_free_grant",
            "device_id",
            unique=True,
            postgresql_where=text("reason = 'grant_free'"),
        ),
        CheckConstraint("(reason = 'charge') = (delta < 0)", name="ck_ledger_entry_sign"),
    )

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    device_id: UUID = Field(foreign_key="device.id", index=True)
    # Both are null for the device's free operations.
    subscription_id: UUID | None = Field(foreign_key="subscription.id")
    period_start: datetime | None = define_timestamp(nullable=True)
    delta: int
    reason: LedgerReason = define_enum(LedgerReason)
    job_id: UUID | None
    at: datetime = define_timestamp()
