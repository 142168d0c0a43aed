"""Checks of one translated segment against its source."""

import re

import regex

from app.services.translation.markup import get_plain_text, has_same_codes

# A Chinese, Japanese or Korean character says about as much as three letters.
WIDE_CHARACTER_WEIGHT = 3
MAX_LENGTH_RATIO = 4
# Short labels and abbreviations can grow or shrink by any ratio.
LENGTH_MARGIN = 60
# A reply that grew by more than this may hold an acknowledgement besides the translation.
MAX_UNCOMMENTED_LENGTH_RATIO = 2

# Dot leaders and runs of spaces are layout, which a translation may shorten.
LAYOUT_PATTERN = regex.compile(r"[^\p{L}\p{M}\p{N}]+")
WIDE_CHARACTER_PATTERN = regex.compile(r"\p{East_Asian_Width=Wide}")
LABELLED_COMMENT_PATTERN = re.compile(
    r"^[^:\n]{0,60}\btranslat[^:\n]{0,60}:|[(\[\n]\s*(translator'?s )?note\s*:", re.IGNORECASE
)
ACKNOWLEDGEMENT_PATTERN = re.compile(
    r"^(sure|certainly|understood|ok(ay)?|of course|sorry|i('m| am) sorry|i (will|can))"
    r".{0,120}\b(translat|instruction|provide the text)",
    re.IGNORECASE | re.DOTALL,
)


def is_valid_translation(source: str, translation: str) -> bool:
    """Reject markup that is empty, truncated, padded or commented, or has broken codes."""
    source_text = get_plain_text(source).strip()
    translated_text = get_plain_text(translation).strip()
    return (
        bool(translated_text) == bool(source_text)
        and has_same_codes(source, translation)
        and _has_plausible_length(source_text, translated_text)
        and not _has_commentary(source_text, translated_text)
    )


def _measure_length(text: str) -> int:
    characters = LAYOUT_PATTERN.sub("", text)
    wide_count = len(WIDE_CHARACTER_PATTERN.findall(characters))
    return len(characters) + (WIDE_CHARACTER_WEIGHT - 1) * wide_count


def _has_plausible_length(source_text: str, translated_text: str) -> bool:
    shorter, longer = sorted([_measure_length(source_text), _measure_length(translated_text)])
    return longer <= MAX_LENGTH_RATIO * shorter + LENGTH_MARGIN


def _count_colons(text: str) -> int:
    return text.count(":") + text.count("：")


def _has_commentary(source_text: str, translated_text: str) -> bool:
    """A document may itself talk about translation, so a phrase counts only if it was added."""
    has_added_colon = _count_colons(translated_text) > _count_colons(source_text)
    if has_added_colon and LABELLED_COMMENT_PATTERN.search(translated_text):
        return True
    max_length = MAX_UNCOMMENTED_LENGTH_RATIO * _measure_length(source_text)
    has_added_text = _measure_length(translated_text) > max_length
    return has_added_text and ACKNOWLEDGEMENT_PATTERN.search(translated_text) is not None
