from typing import Literal, Self

from pydantic import Field, model_validator

from app.schemas.base import ApiModel
from app.schemas.content import ItemId, LanguageCode, check_item_ids
from app.schemas.jobs import JobSubmission

MAX_PAGE_COUNT = 1_000
MAX_IMAGE_BASE64_LENGTH = 12 * 1024 * 1024


class PageImage(ApiModel):
    id: ItemId
    mime_type: Literal["image/jpeg", "image/png"]
    image_base64: str = Field(max_length=MAX_IMAGE_BASE64_LENGTH, pattern=r"^[A-Za-z0-9+/]+={0,2}$")
    """The upright page, at most 12 MiB of base64. About 2,000 pixels on the long side is enough."""


class OcrRequest(JobSubmission):
    source_lang: LanguageCode | Literal["auto"]
    pages: list[PageImage] = Field(min_length=1, max_length=MAX_PAGE_COUNT)
    """With unique ids. A retry sends all of them again, unchanged."""
    missing_page_ids: list[ItemId] | None = Field(default=None, max_length=MAX_PAGE_COUNT)
    """On a retry, the pages that the app has no result for; only these run. The default is the
    pages that no response has included."""

    @model_validator(mode="after")
    def check_pages(self) -> Self:
        check_item_ids([page.id for page in self.pages], self.missing_page_ids)
        return self
