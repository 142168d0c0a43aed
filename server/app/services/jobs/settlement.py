"""Refunds. An attempt settles in two steps, each of them once and under the job's row lock.

Finishing refunds the items that have no result. Closing deletes the results and refunds those that
were never delivered, which leaves a net charge of ceil(delivered weight / unit size).
"""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.logs import logger
from app.metrics import FINISHED_ATTEMPTS
from app.models import JobChunk, JobRecord
from app.schemas.credits import LedgerReason
from app.schemas.jobs import ChunkStatus, FailureCode, JobStatus
from app.services.billing.ledger import Allowance, add_ledger_entry
from app.services.jobs.records import list_chunks, lock_job
from app.services.jobs.refund_limit import record_unpaid_work
from app.services.jobs.work import count_operations

RESULT_RETENTION = timedelta(hours=1)
# The caller does not cause these, so they do not count toward the refund limit.
SERVER_FAILURE_CODES = (FailureCode.MODEL_UNAVAILABLE, FailureCode.INTERRUPTED)

_DELETE_CHUNKS = (
    delete(JobChunk)
    .where(col(JobChunk.job_id) == bindparam("record_id"))
    .execution_options(synchronize_session=False)
)


async def finish_attempt(
    session: AsyncSession, job: JobRecord, now: datetime, stop_reason: FailureCode | None = None
) -> None:
    """End the running attempt. `stop_reason` is set when chunks may still be pending."""
    chunks = await list_chunks(session, job)
    failure_codes = [chunk.failure_code for chunk in chunks if chunk.failure_code]
    pending_chunks = [chunk for chunk in chunks if chunk.status == ChunkStatus.PENDING]
    for chunk in pending_chunks:
        chunk.status, chunk.failure_code = ChunkStatus.FAILED, stop_reason

    billable_indexes = _get_delivered_indexes(job).union(
        *(chunk.result_indexes for chunk in chunks)
    )
    if pending_chunks:
        job.status, job.failure_code = JobStatus.PARTIAL, stop_reason
    elif failure_codes:
        job.status = JobStatus.PARTIAL if billable_indexes else JobStatus.FAILED
        job.failure_code = failure_codes[0]
    else:
        job.status = JobStatus.DONE
    job.due_at = job.attempt_started_at + RESULT_RETENTION
    _refund_unbillable_items(session, job, billable_indexes, now)
    failed_operation_count = _count_item_operations(job, _get_failed_indexes(chunks))
    await record_unpaid_work(session, _get_allowance(job), failed_operation_count, now)

    FINISHED_ATTEMPTS.labels(job.kind, job.status).inc()
    logger.info(
        "attempt_finished",
        job_id=str(job.client_job_id),
        attempt=job.attempt,
        status=job.status,
        failure_code=job.failure_code,
    )


async def close_attempt(
    session: AsyncSession, job: JobRecord, now: datetime, reason: FailureCode
) -> None:
    """Stop the current attempt if it runs, delete its results and make its charge final."""
    if job.due_at is None:
        return
    if job.status == JobStatus.RUNNING:
        await finish_attempt(session, job, now, reason)
    chunks = await list_chunks(session, job)
    if _get_undelivered_indexes(chunks):
        job.status, job.failure_code = JobStatus.PARTIAL, job.failure_code or reason
    job.due_at = None
    _refund_unbillable_items(session, job, _get_delivered_indexes(job), now)
    await record_unpaid_work(
        session, _get_allowance(job), _count_undelivered_work(job, chunks), now
    )
    await session.exec(_DELETE_CHUNKS, params={"record_id": job.id})


async def settle_overdue_jobs(
    session: AsyncSession, now: datetime, device_id: UUID | None = None
) -> None:
    """Settle the expired leases and results of one device, or of all, committing each job."""
    statement = select(JobRecord.id).where(col(JobRecord.due_at) <= now)
    if device_id is not None:
        statement = statement.where(JobRecord.device_id == device_id)
    for record_id in (await session.exec(statement)).all():
        job = await lock_job(session, record_id)
        # Another replica may have settled it, or its worker renewed it, since the query above.
        if job.due_at is not None and job.due_at <= now:
            if job.status == JobStatus.RUNNING:
                await finish_attempt(session, job, now, FailureCode.INTERRUPTED)
            if job.attempt_started_at + RESULT_RETENTION <= now:
                await close_attempt(session, job, now, FailureCode.RESULTS_EXPIRED)
        await session.commit()


def _get_delivered_indexes(job: JobRecord) -> set[int]:
    return {index for index, count in enumerate(job.delivery_counts) if count > 0}


def _get_allowance(job: JobRecord) -> Allowance:
    return Allowance(job.device_id, job.subscription_id, job.period_start)


def _count_item_operations(job: JobRecord, item_indexes: Iterable[int]) -> int:
    return count_operations(sum(job.item_weights[index] for index in item_indexes), job.unit_size)


def _refund_unbillable_items(
    session: AsyncSession, job: JobRecord, billable_indexes: set[int], now: datetime
) -> None:
    # Deliveries are never undone, so this is at most the current attempt's reservation.
    refund = job.ops_charged - _count_item_operations(job, billable_indexes)
    add_ledger_entry(
        session, _get_allowance(job), LedgerReason.REFUND, refund, now, job.client_job_id
    )
    job.ops_charged -= refund


def _get_failed_indexes(chunks: Sequence[JobChunk]) -> set[int]:
    """Return the items without a result, except those that a failure of the server explains."""
    failed_indexes: set[int] = set()
    for chunk in chunks:
        if chunk.failure_code not in SERVER_FAILURE_CODES:
            failed_indexes |= set(chunk.item_indexes) - set(chunk.result_indexes)
    return failed_indexes


def _get_undelivered_indexes(chunks: Sequence[JobChunk]) -> set[int]:
    return {index for chunk in chunks if not chunk.is_delivered for index in chunk.result_indexes}


def _count_undelivered_work(job: JobRecord, chunks: Sequence[JobChunk]) -> int:
    """Count the unpaid operations that finish_attempt has not counted, rounding up only once."""
    failed_indexes = _get_failed_indexes(chunks)
    unpaid_count = _count_item_operations(job, failed_indexes | _get_undelivered_indexes(chunks))
    return unpaid_count - _count_item_operations(job, failed_indexes)
