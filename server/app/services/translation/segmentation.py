"""Splits a block that is too long for one model call into segments, and joins their results."""

from collections.abc import Sequence
from dataclasses import dataclass

import regex

from app.schemas.content import BlockKind, LanguageCode
from app.schemas.translation import SourceBlock
from app.services.translation.markup import CODE_PATTERN, get_closing_tag, list_pair_tags

MAX_SEGMENT_LENGTH = 3_000
# A last segment of a word or two would be translated without its sentence.
MIN_LAST_SEGMENT_LENGTH = 200
UNSPACED_LANGUAGES = {
    LanguageCode.SIMPLIFIED_CHINESE,
    LanguageCode.TRADITIONAL_CHINESE,
    LanguageCode.JAPANESE,
}
# In order of preference: a line, a sentence, a word, a grapheme. (?r) finds the last match.
BOUNDARY_PATTERNS = [
    regex.compile(r"(?r)(?=\n)"),
    regex.compile(r"(?r)(?<=\p{Sentence_Terminal})(?=\s)|(?<=[。！？])"),
    regex.compile(r"(?r)(?=\s)"),
    regex.compile(r"(?r)(?<!<[/gx0-9]{0,8}|&[a-z]{0,3})(?=\P{M})"),
]


@dataclass(frozen=True)
class Segment:
    """The unit that the model translates: a whole block, or a part of a long one."""

    kind: BlockKind
    text: str
    # The whitespace between the previous segment of the block and this one.
    separator: str = ""
    # The tags in `text` that were added because a pair spans the boundary between two segments.
    added_tags: tuple[str, ...] = ()


def split_block(block: SourceBlock) -> list[Segment]:
    segments = []
    start, separator, opening_tag = 0, "", ""
    while start < len(block.text):
        end = _find_segment_end(block.text, start)
        text = opening_tag + block.text[start:end]
        next_opening_tag = _find_unclosed_tag(text)
        closing_tag = get_closing_tag(next_opening_tag) if next_opening_tag else ""
        added_tags = tuple(tag for tag in (opening_tag, closing_tag) if tag)
        segments.append(Segment(block.kind, text + closing_tag, separator, added_tags))
        separator = regex.match(r"\s*", block.text, pos=end)[0]
        start, opening_tag = end + len(separator), next_opening_tag
    return segments


def join_translations(
    segments: Sequence[Segment], translations: Sequence[str], language: LanguageCode
) -> str:
    """Return the block's markup from the `translations` of its `segments` into `language`."""
    default_separator = "" if language in UNSPACED_LANGUAGES else " "
    parts = []
    for index, (segment, translation) in enumerate(zip(segments, translations, strict=True)):
        if index > 0:
            parts.append(segment.separator or default_separator)
        parts += [
            part for part in CODE_PATTERN.split(translation) if part not in segment.added_tags
        ]
    return "".join(parts)


def _find_segment_end(markup: str, start: int) -> int:
    if len(markup) - start <= MAX_SEGMENT_LENGTH:
        return len(markup)
    max_end = min(start + MAX_SEGMENT_LENGTH, len(markup) - MIN_LAST_SEGMENT_LENGTH)
    min_end = start + MAX_SEGMENT_LENGTH // 2
    matches = (pattern.search(markup, min_end, max_end) for pattern in BOUNDARY_PATTERNS)
    return next((match.start() for match in matches if match), max_end)


def _find_unclosed_tag(markup: str) -> str:
    pair_tags = list_pair_tags(markup)
    return pair_tags[-1] if pair_tags and pair_tags[-1].startswith("<g") else ""
