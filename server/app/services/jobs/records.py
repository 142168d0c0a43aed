"""Queries on jobs. A job and its chunks change only under the job's row lock.

The statements are built once, because building one costs about as much as running it.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam
from sqlalchemy.orm import defer
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models import JobChunk, JobRecord
from app.schemas.jobs import ChunkStatus
from app.services.jobs.work import ChunkOutcome

IS_DEVICE_JOB = and_(
    col(JobRecord.device_id) == bindparam("device_id"),
    col(JobRecord.client_job_id) == bindparam("job_id"),
)

_LOCK_JOBS = select(JobRecord).with_for_update().execution_options(populate_existing=True)
_LOCK_JOB = _LOCK_JOBS.where(col(JobRecord.id) == bindparam("record_id"))
_LOCK_DEVICE_JOB = _LOCK_JOBS.where(IS_DEVICE_JOB)
_SELECT_CHUNKS_WITH_RESULTS = (
    select(JobChunk)
    .where(col(JobChunk.job_id) == bindparam("record_id"))
    .order_by(col(JobChunk.index))
    .execution_options(populate_existing=True)
)
# A converted PDF can be tens of megabytes.
_SELECT_CHUNKS = _SELECT_CHUNKS_WITH_RESULTS.options(
    defer(vars(JobChunk)["ciphertext"], raiseload=True)
)
_UPDATE_CHUNK = update(JobChunk).where(
    col(JobChunk.job_id) == bindparam("record_id"), col(JobChunk.index) == bindparam("chunk_index")
)


async def lock_job(session: AsyncSession, record_id: UUID) -> JobRecord:
    return (await session.exec(_LOCK_JOB, params={"record_id": record_id})).one()


async def lock_device_job(session: AsyncSession, device_id: UUID, job_id: UUID) -> JobRecord | None:
    """Lock the job that the device knows as `job_id`."""
    parameters = {"device_id": device_id, "job_id": job_id}
    return (await session.exec(_LOCK_DEVICE_JOB, params=parameters)).first()


async def list_chunks(
    session: AsyncSession, job: JobRecord, *, with_results: bool = False
) -> Sequence[JobChunk]:
    statement = _SELECT_CHUNKS_WITH_RESULTS if with_results else _SELECT_CHUNKS
    return (await session.exec(statement, params={"record_id": job.id})).all()


async def store_chunk(
    session: AsyncSession,
    job: JobRecord,
    index: int,
    outcome: ChunkOutcome,
    ciphertext: bytes | None,
) -> None:
    parameters = {
        "record_id": job.id,
        "chunk_index": index,
        "status": ChunkStatus.DONE if outcome.result_indexes else ChunkStatus.FAILED,
        "failure_code": outcome.failure_code,
        "result_indexes": outcome.result_indexes,
        "ciphertext": ciphertext,
    }
    connection = await session.connection()
    await connection.execute(_UPDATE_CHUNK, parameters)
