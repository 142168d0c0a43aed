"""Queries on jobs. A job and its chunks change only under the job's row lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import defer
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models import JobChunk, JobRecord


async def lock_job(session: AsyncSession, *conditions: ColumnElement[bool]) -> JobRecord | None:
    statement = (
        select(JobRecord)
        .where(*conditions)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).first()


async def lock_device_job(session: AsyncSession, device_id: UUID, job_id: UUID) -> JobRecord | None:
    """Lock the job that the device knows as `job_id`."""
    return await lock_job(
        session, col(JobRecord.device_id) == device_id, col(JobRecord.client_job_id) == job_id
    )


async def list_chunks(
    session: AsyncSession, job: JobRecord, *, with_results: bool = False
) -> Sequence[JobChunk]:
    statement = (
        select(JobChunk)
        .where(JobChunk.job_id == job.id)
        .order_by(col(JobChunk.index))
        .execution_options(populate_existing=True)
    )
    if not with_results:
        # A converted PDF can be tens of megabytes.
        statement = statement.options(defer(vars(JobChunk)["ciphertext"], raiseload=True))
    return (await session.exec(statement)).all()
