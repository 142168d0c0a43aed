"""Accepting an attempt: the checks and the reservation, before any work starts."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError
from app.models import JobChunk, JobRecord
from app.schemas.credits import LedgerReason
from app.schemas.errors import ErrorCode
from app.schemas.jobs import ChunkStatus, FailureCode, Job, JobStatus, JobSubmission
from app.services.billing.accounts import Account, get_balance, lock_account
from app.services.billing.ledger import add_ledger_entry
from app.services.context import ServerContext
from app.services.devices import Caller
from app.services.jobs.delivery import build_job_response, deliver_job
from app.services.jobs.encryption import JobKeys
from app.services.jobs.records import lock_device_job
from app.services.jobs.refund_limit import check_refund_limit
from app.services.jobs.runner import Attempt
from app.services.jobs.settlement import close_attempt
from app.services.jobs.work import Work, count_operations
from app.settings import Settings

# The paid delivery, and one free rerun in case that response was lost.
MAX_DELIVERY_COUNT = 2


async def submit_job(
    context: ServerContext,
    session: AsyncSession,
    caller: Caller,
    submission: JobSubmission,
    work: Work,
) -> Job:
    """Start the attempt, or return the job unchanged if the attempt is not a higher one."""
    keys = JobKeys(caller.token, submission.job_id)
    content_hmac = keys.sign_content(work.serialize_content())
    estimate = count_operations(sum(work.item_weights), work.unit_size)

    account = await lock_account(session, caller.device_id)
    job = await lock_device_job(session, caller.device_id, submission.job_id)
    now = context.clock()
    if job is None:
        _check_request_cap(account, estimate)
        job = _build_job_record(caller, submission, work, content_hmac, now)
    elif (job.kind, job.content_hmac) != (work.kind, content_hmac):
        message = f"jobId {submission.job_id} was used with other content"
        raise ApiError(ErrorCode.JOB_CONTENT_MISMATCH, message)
    elif submission.attempt <= job.attempt:
        return await deliver_job(session, caller, submission.job_id)

    _check_accepted_cost(submission, estimate)
    item_indexes = _select_items_to_run(job, work)
    refund_limit = _get_refund_limit(context.settings, account)
    await check_refund_limit(session, account.get_allowance(now), refund_limit, now)
    await close_attempt(session, job, now, FailureCode.CANCELLED)
    await _reserve_operations(session, account, job, estimate - job.ops_charged, now)

    job.attempt, job.attempt_started_at = submission.attempt, now
    job.status, job.failure_code = JobStatus.RUNNING, None
    job.due_at = now + timedelta(seconds=context.settings.lease_seconds)
    session.add(job)
    await session.flush()
    chunk_items = work.split_into_chunks(item_indexes)
    chunks = [
        JobChunk(job_id=job.id, index=index, status=ChunkStatus.PENDING, item_indexes=items)
        for index, items in enumerate(chunk_items)
    ]
    session.add_all(chunks)
    await session.commit()

    context.runner.start_attempt(Attempt(job.id, job.attempt, work, chunk_items, keys))
    return build_job_response(job, chunks)


def _build_job_record(
    caller: Caller, submission: JobSubmission, work: Work, content_hmac: bytes, now: datetime
) -> JobRecord:
    return JobRecord(
        device_id=caller.device_id,
        client_job_id=submission.job_id,
        kind=work.kind,
        content_hmac=content_hmac,
        unit_size=work.unit_size,
        item_weights=work.item_weights,
        delivery_counts=[0] * len(work.item_weights),
        status=JobStatus.RUNNING,
        attempt_started_at=now,
    )


def _check_request_cap(account: Account, estimate: int) -> None:
    cap = account.limits.max_ops_per_request
    if estimate > cap:
        raise ApiError(
            ErrorCode.REQUEST_CAP_EXCEEDED,
            f"the job costs {estimate} operations; maxOpsPerRequest is {cap}",
            required_ops=estimate,
            max_ops_per_request=cap,
        )


def _check_accepted_cost(submission: JobSubmission, estimate: int) -> None:
    if estimate > submission.max_ops_charged:
        raise ApiError(
            ErrorCode.COST_EXCEEDS_MAXIMUM,
            f"the job costs {estimate} operations; maxOpsCharged is {submission.max_ops_charged}",
            required_ops=estimate,
        )


def _select_items_to_run(job: JobRecord, work: Work) -> list[int]:
    if work.missing_indexes is None:
        return [index for index, count in enumerate(job.delivery_counts) if count == 0]
    if any(job.delivery_counts[index] >= MAX_DELIVERY_COUNT for index in work.missing_indexes):
        message = f"a missing item was delivered in {MAX_DELIVERY_COUNT} attempts; use a new jobId"
        raise ApiError(ErrorCode.RERUN_LIMIT_REACHED, message)
    return work.missing_indexes


def _get_refund_limit(settings: Settings, account: Account) -> int:
    if account.pro_subscription:
        return settings.pro_refunded_operations_per_day
    return settings.free_refunded_operations_per_day


async def _reserve_operations(
    session: AsyncSession, account: Account, job: JobRecord, operation_count: int, now: datetime
) -> None:
    balance = await get_balance(session, account)
    if operation_count > balance:
        raise ApiError(
            ErrorCode.INSUFFICIENT_BALANCE,
            f"the attempt needs {operation_count} operations; the balance is {balance}",
            required_ops=operation_count,
            remaining_ops=balance,
        )
    allowance = account.get_allowance(now)
    add_ledger_entry(
        session, allowance, LedgerReason.CHARGE, -operation_count, now, job.client_job_id
    )
    job.subscription_id, job.period_start = allowance.subscription_id, allowance.period_start
    job.ops_charged += operation_count
