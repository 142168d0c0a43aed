"""Translation of a job's blocks: one model call a chunk, then one for each rejected segment."""

import asyncio
from collections import Counter

from app.errors import ApiError
from app.schemas.errors import ErrorCode
from app.schemas.jobs import ChunkResults, FailureCode, JobKind, JobSubmission, TranslatedBlock
from app.schemas.translation import TranslationRequest
from app.services.jobs.work import ChunkOutcome, count_operations, find_item_indexes
from app.services.language_model import LanguageModel, ModelUnavailableError, ReplyModel
from app.services.translation.estimate import get_unit_size
from app.services.translation.markup import get_plain_text, list_codes, normalize_markup
from app.services.translation.prompts import build_instructions, build_message, get_segment_id
from app.services.translation.validation import is_valid_translation

MAX_CHUNK_LENGTH = 1_500
MAX_CHUNK_BLOCK_COUNT = 40
# Inline codes are not charged, so their number is bounded instead.
MAX_CODES_PER_OPERATION = 3_000
# The base leaves room for a model's reasoning tokens.
BASE_OUTPUT_TOKENS = 2_048
OUTPUT_TOKENS_PER_CHARACTER = 4
OUTPUT_TOKENS_PER_SEGMENT = 20


class SegmentReply(ReplyModel):
    id: str
    text: str


class TranslationReply(ReplyModel):
    segments: list[SegmentReply]


class TranslationWork:
    kind = JobKind.TRANSLATION

    def __init__(self, request: TranslationRequest, model: LanguageModel) -> None:
        self._request = request
        self._model = model
        plain_texts = [get_plain_text(block.text) for block in request.blocks]
        self.item_weights = [len(text) for text in plain_texts]
        self.unit_size = get_unit_size(
            request.source_lang, request.target_lang, "".join(plain_texts)
        )
        block_ids = [block.id for block in request.blocks]
        self.missing_indexes = find_item_indexes(block_ids, request.missing_block_ids)
        self._check_uncharged_input()

    def serialize_content(self) -> bytes:
        attempt_fields = {*JobSubmission.model_fields, "missing_block_ids"}
        return self._request.model_dump_json(exclude=attempt_fields, exclude_none=True).encode()

    def split_into_chunks(self, item_indexes: list[int]) -> list[list[int]]:
        chunks: list[list[int]] = []
        chunk_length = 0
        for index in item_indexes:
            block_length = len(self._request.blocks[index].text)
            is_too_long = chunk_length + block_length > MAX_CHUNK_LENGTH
            if not chunks or is_too_long or len(chunks[-1]) == MAX_CHUNK_BLOCK_COUNT:
                chunks.append([])
                chunk_length = 0
            chunks[-1].append(index)
            chunk_length += block_length
        return chunks

    async def process_chunk(self, item_indexes: list[int]) -> ChunkOutcome:
        translations = await self._translate_blocks(item_indexes)
        if translations is None:
            return ChunkOutcome(failure_code=FailureCode.MODEL_UNAVAILABLE)

        rejected_indexes = [index for index in item_indexes if index not in translations]
        retries = await asyncio.gather(*(self._translate_blocks([i]) for i in rejected_indexes))
        for retry in retries:
            translations |= retry or {}

        failure_code = None
        if {} in retries:
            failure_code = FailureCode.INVALID_MODEL_OUTPUT
        elif None in retries:
            failure_code = FailureCode.MODEL_UNAVAILABLE
        return self._build_outcome(translations, failure_code)

    def _check_uncharged_input(self) -> None:
        if 0 in self.item_weights:
            message = f"blocks.{self.item_weights.index(0)}.text has only inline codes"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)
        code_count = sum(len(list_codes(block.text)) for block in self._request.blocks)
        limit = MAX_CODES_PER_OPERATION * count_operations(sum(self.item_weights), self.unit_size)
        if code_count > limit:
            message = f"blocks have {code_count} inline code tags; the limit is {limit}"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)

    async def _translate_blocks(self, indexes: list[int]) -> dict[int, str] | None:
        """Return the valid translations by block index, or None if the model is unavailable."""
        sources = {index: self._request.blocks[index].text for index in indexes}
        max_output_tokens = BASE_OUTPUT_TOKENS + sum(
            OUTPUT_TOKENS_PER_SEGMENT + OUTPUT_TOKENS_PER_CHARACTER * len(source)
            for source in sources.values()
        )
        try:
            reply = await self._model.request_reply(
                TranslationReply,
                build_instructions(self._request),
                build_message(self._request, indexes),
                max_output_tokens,
            )
        except ModelUnavailableError:
            return None
        texts = _match_segments(indexes, reply.segments if reply else [])
        return {i: text for i, text in texts.items() if is_valid_translation(sources[i], text)}

    def _build_outcome(
        self, translations: dict[int, str], failure_code: FailureCode | None
    ) -> ChunkOutcome:
        indexes = sorted(translations)
        if not indexes:
            return ChunkOutcome(failure_code=failure_code)
        blocks = [
            TranslatedBlock(id=self._request.blocks[index].id, text=translations[index])
            for index in indexes
        ]
        payload = ChunkResults(blocks=blocks, pages=[]).model_dump_json().encode()
        return ChunkOutcome(indexes, payload, failure_code)


def _match_segments(indexes: list[int], segments: list[SegmentReply]) -> dict[int, str]:
    """Return the reply's markup by block index, without segments that a merge may have touched."""
    id_counts = Counter(segment.id for segment in segments)
    texts_by_id = {s.id: s.text for s in segments if id_counts[s.id] == 1 and s.text.strip()}
    texts = [texts_by_id.get(get_segment_id(index)) for index in indexes]
    if texts[-1] is None:
        # After a merge, a model may renumber: every later text then has the wrong id.
        return {}
    # A missing segment's text may have been merged into either neighbor.
    return {
        index: normalize_markup(text)
        for position, (index, text) in enumerate(zip(indexes, texts, strict=True))
        if text is not None and None not in texts[max(0, position - 1) : position + 2]
    }
