"""Turns exceptions into ErrorBody responses, and describes those responses in OpenAPI."""

from collections import defaultdict
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.errors import STATUS_BY_ERROR_CODE, ApiError
from app.schemas.errors import ErrorBody, ErrorCode

MAX_REPORTED_FIELD_COUNT = 5
COMMON_ERROR_CODES = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.SERVICE_UNAVAILABLE,
)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` for `codes` and the codes that any route can return."""
    codes_by_status: dict[int, list[str]] = defaultdict(list)
    for code in (*codes, *COMMON_ERROR_CODES):
        codes_by_status[STATUS_BY_ERROR_CODE[code].value].append(f"`{code}`")
    return {
        status: {"model": ErrorBody, "description": ", ".join(names)}
        for status, names in sorted(codes_by_status.items())
    }


def build_error_response(error: ApiError, status: int | None = None) -> JSONResponse:
    body = error.body
    headers = {}
    if body.retry_after_seconds is not None:
        headers["Retry-After"] = str(body.retry_after_seconds)
    if body.code == ErrorCode.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    content = body.model_dump(mode="json", exclude_none=True)
    return JSONResponse(content, status or STATUS_BY_ERROR_CODE[body.code], headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's own handler echoes the input, which is document content.
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        ]
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, "; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps whatever is raised while it reads a body, such as the size limit.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        if error.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.METHOD_NOT_ALLOWED):
            return build_error_response(
                ApiError(ErrorCode.NOT_FOUND, error.detail), error.status_code
            )
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, error.detail))
