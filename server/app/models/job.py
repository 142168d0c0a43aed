from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from app.models.columns import define_enum, define_integer_array, define_timestamp
from app.schemas.jobs import ChunkStatus, FailureCode, JobKind, JobStatus


class JobRecord(SQLModel, table=True):
    """A job's accounting. Its items (blocks, pages or one file) are known by index only."""

    __tablename__ = "job"
    __table_args__ = (
        UniqueConstraint("device_id", "client_job_id"),
        Index("ix_job_due", "device_id", "due_at", postgresql_where=text("due_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    device_id: UUID = Field(foreign_key="device.id")
    client_job_id: UUID
    kind: JobKind = define_enum(JobKind)
    content_hmac: bytes

    # One operation pays for unit_size of weight: characters, pages or files.
    unit_size: int
    item_weights: list[int] = define_integer_array()
    # For each item, the number of attempts in which a response included its result.
    delivery_counts: list[int] = define_integer_array()
    # Charges minus refunds, which includes the current attempt's reservation.
    ops_charged: int = 0

    attempt: int = 0
    status: JobStatus = define_enum(JobStatus)
    failure_code: FailureCode | None = define_enum(FailureCode, nullable=True)
    attempt_started_at: datetime = define_timestamp()
    # The allowance that the current attempt was charged to, and that gets its refunds.
    subscription_id: UUID | None = Field(default=None, foreign_key="subscription.id")
    period_start: datetime | None = define_timestamp(nullable=True)
    # The lease's expiry while running, then the results' expiry. Null once fully settled.
    due_at: datetime | None = define_timestamp(nullable=True)


class JobChunk(SQLModel, table=True):
    """A part of the current attempt. Rows are deleted at acknowledgement or result expiry."""

    __tablename__ = "job_chunk"

    job_id: UUID = Field(foreign_key="job.id", primary_key=True)
    index: int = Field(primary_key=True)
    status: ChunkStatus = define_enum(ChunkStatus)
    failure_code: FailureCode | None = define_enum(FailureCode, nullable=True)
    item_indexes: list[int] = define_integer_array()
    # The subset of item_indexes that has a result in ciphertext.
    result_indexes: list[int] = define_integer_array()
    is_delivered: bool = False
    ciphertext: bytes | None = None
