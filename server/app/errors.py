from http import HTTPStatus

from app.schemas.errors import ErrorBody, ErrorCode

STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.DEVICE_EXISTS: HTTPStatus.CONFLICT,
    ErrorCode.INSUFFICIENT_BALANCE: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.REQUEST_CAP_EXCEEDED: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.COST_EXCEEDS_MAXIMUM: HTTPStatus.CONFLICT,
    ErrorCode.JOB_CONTENT_MISMATCH: HTTPStatus.CONFLICT,
    ErrorCode.RERUN_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.JOB_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.RESULT_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.INVALID_FILE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_PURCHASE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.REFUND_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.VERIFIER_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.CONVERSION_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}


class ApiError(Exception):
    """A refused request. `values` are fields of ErrorBody; `message` must hold no content."""

    def __init__(self, code: ErrorCode, message: str, **values: int) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, **values)
