"""Reading results. A delivery is committed before the response that carries it is sent."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError
from app.models import JobChunk, JobRecord
from app.schemas.errors import ErrorCode
from app.schemas.jobs import Chunk, ChunkResults, ChunkStatus, FailureCode, Job, JobKind
from app.services.devices import Caller
from app.services.jobs.encryption import JobKeys
from app.services.jobs.records import IS_DEVICE_JOB, list_chunks, lock_device_job
from app.services.jobs.settlement import close_attempt

NO_RESULTS = ChunkResults(blocks=[], pages=[])

_SELECT_PROGRESS: Select[Any] = (
    select(
        col(JobRecord.attempt),
        col(JobRecord.status),
        col(JobRecord.failure_code),
        col(JobRecord.ops_charged),
        col(JobChunk.index).label("chunk_index"),
        col(JobChunk.status).label("chunk_status"),
    )
    .join_from(JobRecord, JobChunk)
    .where(IS_DEVICE_JOB)
    .order_by(col(JobChunk.index))
)


async def find_job_without_results(
    connection: AsyncConnection, caller: Caller, job_id: UUID
) -> Job | None:
    """Return the job if it has chunks but no result yet, as in most polls. That needs no lock."""
    parameters = {"device_id": caller.device_id, "job_id": job_id}
    rows = (await connection.execute(_SELECT_PROGRESS, parameters)).all()
    if not rows or any(row.chunk_status == ChunkStatus.DONE for row in rows):
        return None
    return Job(
        job_id=job_id,
        attempt=rows[0].attempt,
        status=rows[0].status,
        failure_code=rows[0].failure_code,
        ops_charged=rows[0].ops_charged,
        chunks=[_build_chunk(row.chunk_index, row.chunk_status, None) for row in rows],
    )


async def deliver_job(session: AsyncSession, caller: Caller, job_id: UUID) -> Job:
    """Return the job with its results, except a conversion's, which deliver_pdf returns."""
    job = await _lock_caller_job(session, caller, job_id)
    if job.kind == JobKind.CONVERSION:
        response = build_job_response(job, await list_chunks(session, job))
    else:
        chunks = await list_chunks(session, job, with_results=True)
        payloads = _deliver_payloads(job, chunks, JobKeys(caller.token, job_id))
        response = build_job_response(job, chunks, payloads)
    await session.commit()
    return response


async def deliver_pdf(session: AsyncSession, caller: Caller, job_id: UUID) -> bytes:
    job = await _lock_caller_job(session, caller, job_id)
    payloads = {}
    if job.kind == JobKind.CONVERSION:
        chunks = await list_chunks(session, job, with_results=True)
        payloads = _deliver_payloads(job, chunks, JobKeys(caller.token, job_id))
    if not payloads:
        raise ApiError(ErrorCode.RESULT_NOT_FOUND, f"job {job_id} has no PDF")
    await session.commit()
    return payloads[0]


async def acknowledge_attempt(
    session: AsyncSession, caller: Caller, job_id: UUID, attempt: int, now: datetime
) -> Job:
    job = await _lock_caller_job(session, caller, job_id)
    # A queued acknowledgement of an earlier attempt must not cancel the retry.
    if attempt >= job.attempt:
        await close_attempt(session, job, now, FailureCode.CANCELLED)
    await session.commit()
    return build_job_response(job, [])


def build_job_response(
    job: JobRecord, chunks: Sequence[JobChunk], payloads: dict[int, bytes] | None = None
) -> Job:
    """Build the response. `payloads` maps a chunk's index to its ChunkResults as JSON."""
    payloads = payloads or {}
    return Job(
        job_id=job.client_job_id,
        attempt=job.attempt,
        status=job.status,
        failure_code=job.failure_code,
        ops_charged=job.ops_charged,
        chunks=[
            _build_chunk(chunk.index, chunk.status, payloads.get(chunk.index)) for chunk in chunks
        ],
    )


def _build_chunk(index: int, status: ChunkStatus, payload: bytes | None) -> Chunk:
    results = ChunkResults.model_validate_json(payload) if payload else NO_RESULTS
    return Chunk(index=index, status=status, blocks=results.blocks, pages=results.pages)


async def _lock_caller_job(session: AsyncSession, caller: Caller, job_id: UUID) -> JobRecord:
    job = await lock_device_job(session, caller.device_id, job_id)
    if job is None:
        raise ApiError(ErrorCode.JOB_NOT_FOUND, f"this device has no job {job_id}")
    return job


def _deliver_payloads(
    job: JobRecord, chunks: Sequence[JobChunk], keys: JobKeys
) -> dict[int, bytes]:
    """Decrypt the results of `chunks` by chunk index, and record them as delivered."""
    delivery_counts = list(job.delivery_counts)
    payloads = {}
    for chunk in chunks:
        if chunk.ciphertext is None:
            continue
        payloads[chunk.index] = keys.decrypt_result(chunk.ciphertext)
        if not chunk.is_delivered:
            chunk.is_delivered = True
            for index in chunk.result_indexes:
                delivery_counts[index] += 1
    job.delivery_counts = delivery_counts
    return payloads
