"""Polling and acknowledging a job of any kind."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from app.api.dependencies import Context, PollingCaller, Session
from app.api.errors import describe_errors
from app.schemas.errors import ErrorCode
from app.schemas.jobs import MAX_ATTEMPT, Job
from app.services.jobs.delivery import (
    acknowledge_attempt,
    deliver_job,
    deliver_pdf,
    find_job_without_results,
)

PDF_MEDIA_TYPE = "application/pdf"
PDF_RESPONSE = {"content": {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}

JobId = Annotated[UUID, Path(alias="jobId")]

router = APIRouter(
    tags=["jobs"],
    responses=describe_errors(
        ErrorCode.UNAUTHORIZED, ErrorCode.JOB_NOT_FOUND, ErrorCode.RATE_LIMITED
    ),
)


@router.get("/v1/jobs/{jobId}")
async def get_job(job_id: JobId, context: Context, caller: PollingCaller) -> Job:
    """Return the job with all results of its current attempt so far.

    A result is delivered, and so paid for, once a response includes it. Results can be read again
    until the acknowledgement, or for one hour from the start of the attempt. If the server died,
    the job stays `running` until its lease expires (15 s by default) and is then `partial`.
    """
    async with context.autocommit_engine.connect() as connection:
        job = await find_job_without_results(connection, caller, job_id)
    if job is not None:
        return job
    async with context.create_session() as session:
        return await deliver_job(session, caller, job_id)


@router.get(
    "/v1/jobs/{jobId}/pdf",
    response_class=Response,
    responses={
        200: PDF_RESPONSE,
        **describe_errors(ErrorCode.JOB_NOT_FOUND, ErrorCode.RESULT_NOT_FOUND),
    },
)
async def get_job_pdf(job_id: JobId, session: Session, caller: PollingCaller) -> Response:
    """Download the result of a conversion, which delivers it."""
    return Response(await deliver_pdf(session, caller, job_id), media_type=PDF_MEDIA_TYPE)


@router.delete("/v1/jobs/{jobId}")
async def acknowledge_job(
    job_id: JobId,
    attempt: Annotated[int, Query(ge=1, le=MAX_ATTEMPT)],
    context: Context,
    session: Session,
    caller: PollingCaller,
) -> Job:
    """Acknowledge or cancel an attempt: stop it, delete its results and settle the charge.

    Whatever no response included is refunded. The call is idempotent, and does nothing if
    `attempt` is lower than the current one. `job_not_found` means that nothing was charged.
    """
    return await acknowledge_attempt(session, caller, job_id, attempt, context.clock())
