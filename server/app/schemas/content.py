"""Types that translation and OCR share."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field

ItemId = Annotated[str, Field(min_length=1, max_length=128)]


class LanguageCode(StrEnum):
    """BCP 47 codes. Prompts name a language by its member name."""

    ENGLISH = "en"
    SPANISH = "es"
    FRENCH = "fr"
    GERMAN = "de"
    ITALIAN = "it"
    PORTUGUESE = "pt"
    DUTCH = "nl"
    POLISH = "pl"
    TURKISH = "tr"
    VIETNAMESE = "vi"
    INDONESIAN = "id"
    RUSSIAN = "ru"
    UKRAINIAN = "uk"
    GREEK = "el"
    ARABIC = "ar"
    HEBREW = "he"
    PERSIAN = "fa"
    URDU = "ur"
    HINDI = "hi"
    THAI = "th"
    SIMPLIFIED_CHINESE = "zh-Hans"
    TRADITIONAL_CHINESE = "zh-Hant"
    JAPANESE = "ja"
    KOREAN = "ko"

    @property
    def english_name(self) -> str:
        return self.name.replace("_", " ").title()


class BlockKind(StrEnum):
    HEADING = "heading"
    PARAGRAPH = "paragraph"
    TABLE_CELL = "table_cell"
    HEADER = "header"
    FOOTER = "footer"
    LIST_ITEM = "list_item"


def check_item_ids(item_ids: list[str], missing_ids: list[str] | None) -> None:
    """Raise ValueError unless item_ids are unique and include every one of missing_ids."""
    known_ids = set(item_ids)
    if len(known_ids) != len(item_ids):
        raise ValueError("ids must be unique within a request")
    if not known_ids.issuperset(missing_ids or []):
        raise ValueError("every missing id must be the id of an item in the request")
