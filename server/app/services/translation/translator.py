"""The model calls of a translation: one for a batch of segments, then one for each rejected."""

import asyncio
from collections import Counter

from app.schemas.jobs import FailureCode
from app.schemas.translation import TranslationRequest
from app.services.language_model import LanguageModel, ModelUnavailableError, ReplyModel
from app.services.translation.markup import normalize_markup
from app.services.translation.prompts import MessageBuilder, build_instructions, get_segment_id
from app.services.translation.segmentation import Segment
from app.services.translation.validation import is_valid_translation

# The base leaves room for a model's reasoning tokens.
BASE_OUTPUT_TOKENS = 2_048
OUTPUT_TOKENS_PER_CHARACTER = 4
OUTPUT_TOKENS_PER_SEGMENT = 20


class SegmentReply(ReplyModel):
    id: str
    text: str


class TranslationReply(ReplyModel):
    segments: list[SegmentReply]


class SegmentTranslator:
    def __init__(
        self, request: TranslationRequest, segments: list[Segment], model: LanguageModel
    ) -> None:
        self._segments = segments
        self._model = model
        self._instructions = build_instructions(request)
        self._messages = MessageBuilder(request, segments)

    async def translate_batch(self, indexes: list[int]) -> tuple[dict[int, str], set[FailureCode]]:
        """Return the valid translations by segment index, and why the other segments have none."""
        translations = await self._request_translations(indexes)
        if translations is None:
            return {}, {FailureCode.MODEL_UNAVAILABLE}

        retries = [
            self._request_translations([index]) for index in indexes if index not in translations
        ]
        failure_codes = set()
        for retried_translations in await asyncio.gather(*retries):
            if retried_translations is None:
                failure_codes.add(FailureCode.MODEL_UNAVAILABLE)
            elif retried_translations:
                translations |= retried_translations
            else:
                failure_codes.add(FailureCode.INVALID_MODEL_OUTPUT)
        return translations, failure_codes

    async def _request_translations(self, indexes: list[int]) -> dict[int, str] | None:
        """Return the valid translations by segment index, or None if the model is unavailable."""
        max_output_tokens = BASE_OUTPUT_TOKENS + sum(
            OUTPUT_TOKENS_PER_SEGMENT
            + OUTPUT_TOKENS_PER_CHARACTER * len(self._segments[index].text)
            for index in indexes
        )
        message = self._messages.build_message(indexes)
        try:
            reply = await self._model.request_reply(
                TranslationReply, self._instructions, message, max_output_tokens
            )
        except ModelUnavailableError:
            return None
        texts = _match_segments(indexes, reply.segments if reply else [])
        return {
            index: text
            for index, text in texts.items()
            if is_valid_translation(self._segments[index].text, text)
        }


def _match_segments(indexes: list[int], replies: list[SegmentReply]) -> dict[int, str]:
    """Return the markup by segment index, without segments that a merge may have touched."""
    id_counts = Counter(reply.id for reply in replies)
    texts_by_id = {
        reply.id: reply.text for reply in replies if id_counts[reply.id] == 1 and reply.text.strip()
    }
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
