"""The interface between job accounting and the three kinds of work."""

import math
from dataclasses import dataclass, field
from typing import Protocol

from app.schemas.jobs import FailureCode, JobKind


@dataclass(frozen=True)
class ChunkOutcome:
    # The items whose results are in payload.
    result_indexes: list[int] = field(default_factory=list)
    payload: bytes | None = field(default=None, repr=False)
    # Set when any item of the chunk has no result.
    failure_code: FailureCode | None = None


class Work(Protocol):
    """A job's content. It exists only in the memory of the process that accepted the attempt."""

    kind: JobKind
    # One operation pays for unit_size of the items' weight.
    unit_size: int
    item_weights: list[int]
    # The items that the app lacks, or None for those that were never delivered.
    missing_indexes: list[int] | None

    def serialize_content(self) -> bytes:
        """Return everything that must be the same in each attempt."""

    def split_into_chunks(self, item_indexes: list[int]) -> list[list[int]]: ...

    async def process_chunk(self, item_indexes: list[int]) -> ChunkOutcome: ...


def count_operations(weight: int, unit_size: int) -> int:
    return math.ceil(weight / unit_size)


def find_item_indexes(item_ids: list[str], selected_ids: list[str] | None) -> list[int] | None:
    if selected_ids is None:
        return None
    selected = set(selected_ids)
    return [index for index, item_id in enumerate(item_ids) if item_id in selected]
