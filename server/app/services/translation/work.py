"""A translation job: its cost, its chunks of blocks, and their results."""

import asyncio

from app.errors import ApiError
from app.schemas.errors import ErrorCode
from app.schemas.jobs import ChunkResults, FailureCode, JobKind, JobSubmission, TranslatedBlock
from app.schemas.translation import SourceBlock, TranslationRequest
from app.services.jobs.work import ChunkOutcome, count_operations, find_item_indexes
from app.services.language_model import LanguageModel
from app.services.translation.estimate import get_unit_size
from app.services.translation.markup import (
    MAX_MARK_RUN_LENGTH,
    get_plain_text,
    has_long_mark_run,
    has_same_codes,
    list_codes,
)
from app.services.translation.segmentation import Segment, join_translations, split_block
from app.services.translation.translator import SegmentTranslator

MAX_BATCH_LENGTH = 1_500
MAX_BATCH_SIZE = 40
# Inline codes are not charged, so their number is bounded instead.
MAX_CODES_PER_OPERATION = 3_000


class TranslationWork:
    kind = JobKind.TRANSLATION

    def __init__(self, request: TranslationRequest, model: LanguageModel) -> None:
        _check_mark_runs(request.blocks)
        self._request = request
        plain_texts = [get_plain_text(block.text) for block in request.blocks]
        self.item_weights = [len(text) for text in plain_texts]
        self.unit_size = get_unit_size(
            request.source_lang, request.target_lang, "".join(plain_texts)
        )
        block_ids = [block.id for block in request.blocks]
        self.missing_indexes = find_item_indexes(block_ids, request.missing_block_ids)
        self._check_uncharged_input()

        self._segments: list[Segment] = []
        self._segment_indexes_by_block: list[range] = []
        for block in request.blocks:
            first_index = len(self._segments)
            self._segments += split_block(block)
            self._segment_indexes_by_block.append(range(first_index, len(self._segments)))
        self._translator = SegmentTranslator(request, self._segments, model)

    def serialize_content(self) -> bytes:
        attempt_fields = {*JobSubmission.model_fields, "missing_block_ids"}
        return self._request.model_dump_json(exclude=attempt_fields, exclude_none=True).encode()

    def split_into_chunks(self, item_indexes: list[int]) -> list[list[int]]:
        return _split_into_batches(
            {index: self._request.blocks[index].text for index in item_indexes}
        )

    async def process_chunk(self, item_indexes: list[int]) -> ChunkOutcome:
        translations, failure_codes = await self._translate_segments(item_indexes)
        blocks = {
            index: block
            for index in item_indexes
            if (block := self._assemble_block(index, translations))
        }
        failure_code = None
        if len(blocks) < len(item_indexes):
            is_outage = failure_codes == {FailureCode.MODEL_UNAVAILABLE}
            failure_code = (
                FailureCode.MODEL_UNAVAILABLE if is_outage else FailureCode.INVALID_MODEL_OUTPUT
            )
        if not blocks:
            return ChunkOutcome(failure_code=failure_code)
        results = ChunkResults(blocks=list(blocks.values()), pages=[])
        return ChunkOutcome(list(blocks), results.model_dump_json().encode(), failure_code)

    def _check_uncharged_input(self) -> None:
        if 0 in self.item_weights:
            message = f"blocks.{self.item_weights.index(0)}.text has only inline codes"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)
        code_count = sum(len(list_codes(block.text)) for block in self._request.blocks)
        limit = MAX_CODES_PER_OPERATION * count_operations(sum(self.item_weights), self.unit_size)
        if code_count > limit:
            message = f"blocks have {code_count} inline code tags; the limit is {limit}"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)

    async def _translate_segments(
        self, block_indexes: list[int]
    ) -> tuple[dict[int, str], set[FailureCode]]:
        """A chunk is one batch, unless it is a long block in several segments."""
        texts = {
            index: self._segments[index].text
            for block_index in block_indexes
            for index in self._segment_indexes_by_block[block_index]
        }
        calls = map(self._translator.translate_batch, _split_into_batches(texts))
        translations: dict[int, str] = {}
        failure_codes: set[FailureCode] = set()
        for batch_translations, batch_failure_codes in await asyncio.gather(*calls):
            translations |= batch_translations
            failure_codes |= batch_failure_codes
        return translations, failure_codes

    def _assemble_block(
        self, block_index: int, translations: dict[int, str]
    ) -> TranslatedBlock | None:
        """Return None unless `translations` has every segment of the block, and they join."""
        block = self._request.blocks[block_index]
        indexes = self._segment_indexes_by_block[block_index]
        if not all(index in translations for index in indexes):
            return None
        text = join_translations(
            [self._segments[index] for index in indexes],
            [translations[index] for index in indexes],
            self._request.target_lang,
        )
        return TranslatedBlock(id=block.id, text=text) if has_same_codes(block.text, text) else None


def _check_mark_runs(blocks: list[SourceBlock]) -> None:
    for index, block in enumerate(blocks):
        if has_long_mark_run(block.text):
            message = f"blocks.{index}.text has over {MAX_MARK_RUN_LENGTH} combining marks in a row"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)


def _split_into_batches(texts_by_index: dict[int, str]) -> list[list[int]]:
    """Group the indexes in order. A text over MAX_BATCH_LENGTH is a batch of its own."""
    batches: list[list[int]] = []
    batch_length = 0
    for index, text in texts_by_index.items():
        is_too_long = batch_length + len(text) > MAX_BATCH_LENGTH
        if not batches or is_too_long or len(batches[-1]) == MAX_BATCH_SIZE:
            batches.append([])
            batch_length = 0
        batches[-1].append(index)
        batch_length += len(text)
    return batches
