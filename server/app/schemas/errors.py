from enum import StrEnum

from app.schemas.base import ApiModel


class ErrorCode(StrEnum):
    """Stable identifiers that the app maps to localized text."""

    INVALID_REQUEST = "invalid_request"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    DEVICE_EXISTS = "device_exists"
    INSUFFICIENT_BALANCE = "insufficient_balance"
    REQUEST_CAP_EXCEEDED = "request_cap_exceeded"
    BODY_TOO_LARGE = "body_too_large"
    COST_EXCEEDS_MAXIMUM = "cost_exceeds_maximum"
    JOB_CONTENT_MISMATCH = "job_content_mismatch"
    RERUN_LIMIT_REACHED = "rerun_limit_reached"
    JOB_NOT_FOUND = "job_not_found"
    RESULT_NOT_FOUND = "result_not_found"
    INVALID_FILE = "invalid_file"
    INVALID_PURCHASE = "invalid_purchase"
    RATE_LIMITED = "rate_limited"
    REFUND_LIMIT_REACHED = "refund_limit_reached"
    VERIFIER_UNAVAILABLE = "verifier_unavailable"
    CONVERSION_UNAVAILABLE = "conversion_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


class ErrorBody(ApiModel):
    """Every error response. A value is present only for the codes that its description names."""

    code: ErrorCode
    message: str
    """Technical English for developers. It never holds document content."""
    required_ops: int | None = None
    """`insufficient_balance`, `request_cap_exceeded`, `cost_exceeds_maximum`."""
    remaining_ops: int | None = None
    """`insufficient_balance`."""
    max_ops_per_request: int | None = None
    """`request_cap_exceeded`."""
    max_bytes: int | None = None
    """`body_too_large`."""
    retry_after_seconds: int | None = None
    """`rate_limited`, `refund_limit_reached`. Also sent as the Retry-After header."""
