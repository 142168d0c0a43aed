import time
from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.api.errors import build_error_response
from app.database import is_database_outage
from app.errors import ApiError
from app.logs import log_exception, logger
from app.metrics import REQUEST_SECONDS
from app.schemas.errors import ErrorCode
from app.services.billing.plans import MEBIBYTE, PRO_LIMITS

DEFAULT_MAX_BODY_BYTES = 16 * 1024
MAX_BODY_BYTES_BY_PATH = {
    "/v1/jobs": 4 * MEBIBYTE,
    "/v1/ocr": 64 * MEBIBYTE,
    # The free plan's file limit applies at import, not to documents that are already stored.
    "/v1/convert": PRO_LIMITS.max_file_bytes,
}


class BodyLimitMiddleware:
    """Stops reading a body as soon as its declared or received size passes the path's limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                message = f"the body is larger than {max_bytes} bytes"
                raise ApiError(ErrorCode.BODY_TOO_LARGE, message, max_bytes=max_bytes)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        return await self._app(scope, receive_within_limit, send)


class RequestBoundaryMiddleware:
    """Logs and measures each request, and forbids caching of its response.

    It also answers unexpected exceptions, because uvicorn would log their messages.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        started_at = time.perf_counter()
        status: int | None = None

        async def send_uncached(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        try:
            await self._app(scope, receive, send_uncached)
        except ClientDisconnect:
            status = HTTPStatus.BAD_REQUEST.value
        except Exception as error:
            log_exception("request_failed", error)
            if status is None:
                response = build_error_response(_classify_exception(error))
                await response(scope, receive, send_uncached)
        return _record_request(scope, status, time.perf_counter() - started_at)


def _classify_exception(error: Exception) -> ApiError:
    if is_database_outage(error):
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the database is unreachable")
    return ApiError(ErrorCode.INTERNAL_ERROR, "the server failed; see its log")


def _record_request(scope: Scope, status: int | None, duration_seconds: float) -> None:
    # The route's name, because the path is the caller's text.
    route = scope["route"].name if "route" in scope else "unmatched"
    REQUEST_SECONDS.labels(route, status).observe(duration_seconds)
    logger.info("request", route=route, status=status, duration_ms=round(duration_seconds * 1000))
