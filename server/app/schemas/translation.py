from enum import StrEnum
from typing import Literal, Self

from pydantic import Field, model_validator

from app.schemas.base import ApiModel
from app.schemas.content import BlockKind, ItemId, LanguageCode, check_item_ids
from app.schemas.jobs import JobSubmission

MAX_BLOCK_COUNT = 30_000
MAX_CONTEXT_LENGTH = 6_000
MAX_GLOSSARY_ENTRY_COUNT = 500
MAX_GLOSSARY_TERM_LENGTH = 500
MAX_INSTRUCTIONS_LENGTH = 500


class TranslationMode(StrEnum):
    STANDARD = "standard"
    PROFESSIONAL = "professional"
    LEGAL_BUSINESS = "legal_business"
    CUSTOM = "custom"


class SourceBlock(ApiModel):
    id: ItemId
    kind: BlockKind
    text: str = Field(min_length=1)
    """Markup. `&`, `<` and `>` are escaped as entities; `<g1>words</g1>` is a paired inline
    code, never nested in another pair; `<x2/>` is a placeholder. The NFC code points of the
    unescaped text without codes are charged, and there must be at least one."""


class GlossaryEntry(ApiModel):
    source: str = Field(min_length=1, max_length=MAX_GLOSSARY_TERM_LENGTH)
    target: str = Field(min_length=1, max_length=MAX_GLOSSARY_TERM_LENGTH)


class RetranslationContext(ApiModel):
    """The block around a selection, as plain text. It is not charged.

    Each text is at most 6,000 characters: of a longer block, send the part around the selection.
    """

    source_text: str = Field(max_length=MAX_CONTEXT_LENGTH)
    translated_text: str = Field(max_length=MAX_CONTEXT_LENGTH)


class TranslationRequest(JobSubmission):
    source_lang: LanguageCode | Literal["auto"]
    target_lang: LanguageCode
    mode: TranslationMode
    blocks: list[SourceBlock] = Field(min_length=1, max_length=MAX_BLOCK_COUNT)
    """In reading order, with unique ids. A retry sends all of them again, unchanged."""
    custom_instructions: str | None = Field(default=None, max_length=MAX_INSTRUCTIONS_LENGTH)
    """Used in the `custom` mode only."""
    glossary: list[GlossaryEntry] | None = Field(default=None, max_length=MAX_GLOSSARY_ENTRY_COUNT)
    context: RetranslationContext | None = None
    """Makes the job a re-translation. `blocks` then holds one block: the selected part of the
    source or of the current translation. The result is the new translation of that part only."""
    missing_block_ids: list[ItemId] | None = Field(default=None, max_length=MAX_BLOCK_COUNT)
    """On a retry, the blocks that the app has no result for; only these run. The default is the
    blocks that no response has included."""

    @model_validator(mode="after")
    def check_blocks(self) -> Self:
        check_item_ids([block.id for block in self.blocks], self.missing_block_ids)
        if self.context is not None and len(self.blocks) != 1:
            raise ValueError("a request with context must have exactly one block")
        return self
