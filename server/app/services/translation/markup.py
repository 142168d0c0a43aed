"""Block text on the wire: escaped text with the inline codes <g1>...</g1> and <x2/>."""

import html
import re
import unicodedata

CODE_PATTERN = re.compile(r"(</?g[0-9]{1,6}>|<x[0-9]{1,6}/>)")


def _unescape_text(text: str) -> str:
    return text.replace("&lt;", "<").replace("&gt;", ">").replace("&amp;", "&")


def list_codes(markup: str) -> list[str]:
    return CODE_PATTERN.findall(markup)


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
    codes = list_codes(translation)
    if sorted(codes) != sorted(list_codes(source)):
        return False
    pair_tags = [code for code in codes if not code.startswith("<x")]
    return pair_tags[1::2] == [f"</{opening[1:]}" for opening in pair_tags[::2]]
