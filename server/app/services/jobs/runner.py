"""Runs the attempts that this process accepted, and keeps their leases."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import Clock
from app.database import SessionFactory, is_database_outage
from app.logs import log_exception
from app.metrics import RUNNING_JOBS
from app.models import JobRecord
from app.schemas.jobs import FailureCode, JobStatus
from app.services.jobs.encryption import JobKeys
from app.services.jobs.records import lock_job, store_chunk
from app.services.jobs.settlement import finish_attempt
from app.services.jobs.work import Work
from app.settings import Settings

ATTEMPT_TIMEOUT_SECONDS = 30 * 60
RENEWALS_PER_LEASE = 3
WRITE_RETRY_SECONDS = 0.5

JobWrite = Callable[[AsyncSession, JobRecord], Awaitable[None]]


@dataclass
class Attempt:
    record_id: UUID
    number: int
    work: Work
    chunk_items: list[list[int]]
    keys: JobKeys
    stored_chunk_count: int = 0
    is_finished: bool = False


class AttemptEndedError(Exception):
    """The attempt was cancelled, superseded or settled, possibly by another replica."""


class JobRunner:
    def __init__(self, settings: Settings, create_session: SessionFactory, clock: Clock) -> None:
        self._settings = settings
        self._create_session = create_session
        self._clock = clock
        self._tasks: set[asyncio.Task[None]] = set()

    def start_attempt(self, attempt: Attempt) -> None:
        task = asyncio.create_task(self._run_attempt(attempt))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def shut_down(self) -> None:
        """Give running attempts the grace period, then interrupt and refund the rest."""
        if not self._tasks:
            return
        _, running = await asyncio.wait(self._tasks, timeout=self._settings.shutdown_grace_seconds)
        for task in running:
            task.cancel()
        await asyncio.gather(*running, return_exceptions=True)

    async def _run_attempt(self, attempt: Attempt) -> None:
        try:
            with RUNNING_JOBS.track_inprogress():
                await self._process_chunks(attempt)
        except* AttemptEndedError:
            pass
        except* Exception as errors:
            log_exception("attempt_failed", errors.exceptions[0])
        finally:
            if not attempt.is_finished:
                await self._finish_attempt(attempt)

    async def _process_chunks(self, attempt: Attempt) -> None:
        async with asyncio.timeout(ATTEMPT_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            renewal = tasks.create_task(self._renew_lease(attempt))
            chunk_tasks = [
                tasks.create_task(self._process_chunk(attempt, index))
                for index in range(len(attempt.chunk_items))
            ]
            for task in chunk_tasks:
                await task
            renewal.cancel()

    async def _process_chunk(self, attempt: Attempt, index: int) -> None:
        outcome = await attempt.work.process_chunk(attempt.chunk_items[index])
        ciphertext = attempt.keys.encrypt_result(outcome.payload) if outcome.payload else None
        # The last chunk ends the attempt in the same transaction, so one poll sees both. If the
        # last ones are written concurrently, _finish_attempt ends it.
        is_last_chunk = attempt.stored_chunk_count == len(attempt.chunk_items) - 1

        async def store_outcome(session: AsyncSession, job: JobRecord) -> None:
            await store_chunk(session, job, index, outcome, ciphertext)
            if is_last_chunk:
                await finish_attempt(session, job, self._clock())

        await self._write_job(attempt, store_outcome)
        attempt.stored_chunk_count += 1
        attempt.is_finished = is_last_chunk

    async def _renew_lease(self, attempt: Attempt) -> None:
        lease = timedelta(seconds=self._settings.lease_seconds)

        async def extend_lease(_: AsyncSession, job: JobRecord) -> None:
            job.due_at = self._clock() + lease

        while True:
            await asyncio.sleep(lease.total_seconds() / RENEWALS_PER_LEASE)
            await self._write_job(attempt, extend_lease)

    async def _finish_attempt(self, attempt: Attempt) -> None:
        async def settle_job(session: AsyncSession, job: JobRecord) -> None:
            await finish_attempt(session, job, self._clock(), FailureCode.INTERRUPTED)

        try:
            async with asyncio.timeout(self._settings.lease_seconds):
                await self._write_job(attempt, settle_job)
        except AttemptEndedError:
            pass
        except Exception as error:
            # The lease will expire, and any replica then settles the attempt.
            log_exception("settlement_failed", error)

    async def _write_job(self, attempt: Attempt, write: JobWrite) -> None:
        """Commit `write` under the job's lock, retrying through a database outage.

        Raises AttemptEndedError unless `attempt` is current and running.
        """
        while True:
            try:
                async with self._create_session() as session:
                    job = await lock_job(session, attempt.record_id)
                    if job.attempt != attempt.number or job.status != JobStatus.RUNNING:
                        raise AttemptEndedError
                    await write(session, job)
                    await session.commit()
                    return
            except Exception as error:
                if not is_database_outage(error):
                    raise
                await asyncio.sleep(WRITE_RETRY_SECONDS)
