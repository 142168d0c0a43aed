from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.content import BlockKind

MAX_ATTEMPT = 1_000_000

PageFraction = Annotated[float, Field(ge=0, le=1)]


class JobKind(StrEnum):
    TRANSLATION = "translation"
    OCR = "ocr"
    CONVERSION = "conversion"


class JobStatus(StrEnum):
    """The state of the current attempt.

    `done`: every requested item has a result. `partial`: the attempt was interrupted or
    cancelled, or some items failed. `failed`: it ran to its end and no item of the job has a
    result. A higher `attempt` retries either.
    """

    RUNNING = "running"
    DONE = "done"
    PARTIAL = "partial"
    FAILED = "failed"


class FailureCode(StrEnum):
    """Why an attempt is `partial` or `failed`."""

    MODEL_UNAVAILABLE = "model_unavailable"
    INVALID_MODEL_OUTPUT = "invalid_model_output"
    CONVERSION_FAILED = "conversion_failed"
    INTERRUPTED = "interrupted"
    CANCELLED = "cancelled"
    RESULTS_EXPIRED = "results_expired"


class ChunkStatus(StrEnum):
    """`done` has at least one result; `failed` has none."""

    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class JobSubmission(ApiModel):
    """The fields that every kind of job is submitted with."""

    job_id: UUID
    """Chosen by the app, and stored by it before the first call."""
    attempt: int = Field(ge=1, le=MAX_ATTEMPT)
    """1 at first. Only a higher value than the server has seen starts work."""
    max_ops_charged: int = Field(ge=0)
    """The estimate of the whole job that the user accepted. A retry sends the same value."""


class TranslatedBlock(ApiModel):
    id: str
    text: str
    """Markup that holds each inline code of the source block exactly once."""


class TableRef(ApiModel):
    """Zero-based. `table` counts the tables of one page."""

    table: int = Field(ge=0)
    row: int = Field(ge=0)
    col: int = Field(ge=0)


class RecognizedBlock(ApiModel):
    kind: BlockKind
    text: str
    """Plain text, not markup."""
    box: list[PageFraction] = Field(min_length=4, max_length=4)
    """[left, top, right, bottom] as fractions of the page's width and height."""
    table_ref: TableRef | None


class RecognizedPage(ApiModel):
    id: str
    blocks: list[RecognizedBlock]
    """In reading order. Empty for a blank page."""


class ChunkResults(ApiModel):
    blocks: list[TranslatedBlock]
    """A translation's results. A block that could not be translated is left out."""
    pages: list[RecognizedPage]
    """An OCR job's results."""


class Chunk(ChunkResults):
    index: int
    status: ChunkStatus


class Job(ApiModel):
    job_id: UUID
    attempt: int
    """The highest attempt that the server has accepted."""
    status: JobStatus
    failure_code: FailureCode | None
    ops_charged: int
    """Charges minus refunds over all attempts. It is final after acknowledgement."""
    chunks: list[Chunk]
    """Every chunk of the current attempt. Empty after acknowledgement or result expiry."""
