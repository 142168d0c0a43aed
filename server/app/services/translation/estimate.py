"""The unit size of a translation. tests/vectors/operation_estimates.json binds the app to it."""

import regex

from app.schemas.content import LanguageCode

ALPHABETIC_UNIT_SIZE = 3_000
DENSE_UNIT_SIZE = 1_500

DENSE_LANGUAGES = {"ar", "he", "fa", "ur", "hi", "th", "zh-Hans", "zh-Hant", "ja", "ko"}
DENSE_LETTER_PATTERN = regex.compile(
    r"(?=\p{L})[\p{Arabic}\p{Hebrew}\p{Devanagari}\p{Thai}\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}]"
)
ALPHABETIC_LETTER_PATTERN = regex.compile(r"(?=\p{L})[\p{Latin}\p{Cyrillic}\p{Greek}]")


def get_unit_size(source_language: str, target_language: LanguageCode, plain_text: str) -> int:
    """Return the characters that one operation pays for. `source_language` may be "auto"."""
    if source_language == "auto":
        dense_count = len(DENSE_LETTER_PATTERN.findall(plain_text))
        is_source_dense = dense_count > len(ALPHABETIC_LETTER_PATTERN.findall(plain_text))
    else:
        is_source_dense = source_language in DENSE_LANGUAGES
    is_dense = is_source_dense or target_language in DENSE_LANGUAGES
    return DENSE_UNIT_SIZE if is_dense else ALPHABETIC_UNIT_SIZE
