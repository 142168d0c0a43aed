"""The three calls that start work."""

import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, Request

from app.api.dependencies import Context, Session, SubmittingCaller
from app.api.errors import describe_errors
from app.api.large_json_route import LargeJsonRoute
from app.errors import ApiError
from app.schemas.conversion import ConversionQuery
from app.schemas.errors import ErrorCode
from app.schemas.jobs import Job
from app.schemas.ocr import OcrRequest
from app.schemas.translation import TranslationRequest
from app.services.conversion.work import ConversionWork
from app.services.jobs.submission import submit_job
from app.services.ocr import OcrWork
from app.services.translation.work import TranslationWork

BINARY_REQUEST_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}

router = APIRouter(
    tags=["jobs"],
    responses=describe_errors(
        ErrorCode.UNAUTHORIZED,
        ErrorCode.INSUFFICIENT_BALANCE,
        ErrorCode.REQUEST_CAP_EXCEEDED,
        ErrorCode.COST_EXCEEDS_MAXIMUM,
        ErrorCode.JOB_CONTENT_MISMATCH,
        ErrorCode.RERUN_LIMIT_REACHED,
        ErrorCode.RATE_LIMITED,
        ErrorCode.REFUND_LIMIT_REACHED,
    ),
)


@router.post("/v1/jobs")
async def submit_translation(
    body: TranslationRequest, context: Context, session: Session, caller: SubmittingCaller
) -> Job:
    """Reserve the operations and start a translation. The call returns at once.

    1. Store `jobId`, `attempt` and the body, then post. Posting the same or a lower `attempt`
       again starts nothing, charges nothing and answers like `GET /v1/jobs/{jobId}`.
    2. Poll while `status` is `running`, and store the results of every response.
    3. Acknowledge with `DELETE /v1/jobs/{jobId}?attempt=N`.
    4. To retry, post the same content with a higher `attempt` and `missingBlockIds`. This closes
       the previous attempt and reserves the estimate minus the net charge, possibly 0. The cap
       does not apply again. A block that was delivered but never reached the app reruns free,
       once; after `rerun_limit_reached`, send the missing blocks under a new `jobId`.

    An error response reserves nothing. The body is limited to 4 MiB.
    """
    # Measuring and splitting a body at the size limit takes about a second.
    work = await asyncio.to_thread(TranslationWork, body, context.model)
    return await submit_job(context, session, caller, body, work)


async def submit_ocr(
    body: OcrRequest, context: Context, session: Session, caller: SubmittingCaller
) -> Job:
    """Start cloud OCR, for 1 operation per 5 pages.

    The protocol is that of `POST /v1/jobs`. Each page is one chunk, with its result in `pages`.
    The body is limited to 64 MiB.
    """
    return await submit_job(context, session, caller, body, OcrWork(body, context.model))


router.add_api_route("/v1/ocr", submit_ocr, methods=["POST"], route_class_override=LargeJsonRoute)


@router.post(
    "/v1/convert",
    openapi_extra={"requestBody": BINARY_REQUEST_BODY},
    responses=describe_errors(ErrorCode.INVALID_FILE, ErrorCode.CONVERSION_UNAVAILABLE),
)
async def submit_conversion(
    query: Annotated[ConversionQuery, Query()],
    request: Request,
    context: Context,
    session: Session,
    caller: SubmittingCaller,
) -> Job:
    """Start the conversion of an Office file to an exact-layout PDF, for 1 operation.

    The body is the file's bytes, at most 50 MiB. The protocol is that of `POST /v1/jobs`, with one
    chunk that holds no result: once `status` is `done`, download `GET /v1/jobs/{jobId}/pdf`, store
    the file, then acknowledge.
    """
    if not context.libreoffice.is_installed:
        raise ApiError(ErrorCode.CONVERSION_UNAVAILABLE, "LibreOffice is not installed")
    work = ConversionWork(await request.body(), query.format, context.libreoffice)
    return await submit_job(context, session, caller, query, work)
