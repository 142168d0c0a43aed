"""Block text on the wire: escaped text with the inline codes <g1>...</g1> and <x2/>."""

import html
import re
import unicodedata

import regex

CODE_PATTERN = re.compile(r"(</?g[0-9]{1,6}>|<x[0-9]{1,6}/>)")
# NFC takes quadratic time in a run of combining marks. No language needs more than a few.
MAX_MARK_RUN_LENGTH = 64
MARK_RUN_PATTERN = regex.compile(r"\p{M}+")


def _unescape_text(text: str) -> str:
    return text.replace("&lt;", "<").replace("&gt;", ">").replace("&amp;", "&")


def list_codes(markup: str) -> list[str]:
    return CODE_PATTERN.findall(markup)


def list_pair_tags(markup: str) -> list[str]:
    return [code for code in list_codes(markup) if not code.startswith("<x")]


def get_closing_tag(opening_tag: str) -> str:
    return f"</{opening_tag[1:]}"


def has_long_mark_run(markup: str) -> bool:
    runs = MARK_RUN_PATTERN.findall(CODE_PATTERN.sub("", markup))
    return any(len(run) > MAX_MARK_RUN_LENGTH for run in runs)


def get_plain_text(markup: str) -> str:
    """Return the text that is charged: unescaped, without codes, in NFC."""
    return unicodedata.normalize("NFC", _unescape_text(CODE_PATTERN.sub("", markup)))


def normalize_markup(markup: str) -> str:
    """Escape the bare &, < and > that a model leaves in the text between codes."""
    parts = CODE_PATTERN.split(markup)
    parts[::2] = [html.escape(_unescape_text(text), quote=False) for text in parts[::2]]
    return "".join(parts)


def has_same_codes(source: str, translation: str) -> bool:
    """Whether `translation` has each code of `source` once, with pairs closed and not nested."""
    if sorted(list_codes(translation)) != sorted(list_codes(source)):
        return False
    pair_tags = list_pair_tags(translation)
    return pair_tags[1::2] == [get_closing_tag(tag) for tag in pair_tags[::2]]
