"""Removes the links of an Office package that LibreOffice would load.

LibreOffice's own settings do not cover them all: it fetches the linked fill of a slide or shape,
and the images that an SVG names, from any URL or local path.

This is a script, `external_links.py OUTPUT_PATH < PACKAGE`, because a large package takes seconds
of CPU time and must be subject to the timeout. It exits with 1 for a damaged package.
"""

import io
import re
import sys
import zipfile
import zlib
from collections.abc import Callable
from pathlib import Path
from xml.parsers import expat
from xml.sax.saxutils import quoteattr

RELATIONSHIPS_NAME_PATTERN = re.compile(r"(?P<directory>.*/|)_rels/(?P<name>[^/]*)\.rels")
RELATIONSHIPS_NAMESPACE = "http://schemas.openxmlformats.org/package/2006/relationships"
RELATIONSHIP_ATTRIBUTES = ("Id", "Type", "Target", "TargetMode")
# A click follows a hyperlink, and the profile keeps the cached values of an external workbook.
PASSIVE_LINK_ELEMENTS = {"hyperlink", "hlinkClick", "hlinkHover", "externalBook"}
SVG_IMAGE_ELEMENTS = {"image", "feImage"}
# LibreOffice recognizes an SVG by its first bytes, also in UTF-16 or gzip, whatever its name.
SVG_PATTERN = re.compile(rb"<svg|DOCTYPE svg", re.IGNORECASE)
SVG_HEADER_BYTE_COUNT = 4_096
GZIP_SIGNATURE = b"\x1f\x8b"
GZIP_WINDOW_BITS = 31


def write_package_without_links(content: bytes, output_path: Path) -> None:
    with (
        zipfile.ZipFile(io.BytesIO(content)) as package,
        zipfile.ZipFile(output_path, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as output,
    ):
        for name in dict.fromkeys(package.namelist()):
            part = _read_part(package, name)
            if is_relationships_part(name):
                part = _remove_loaded_links(part, _read_source_part(package, name))
            elif _is_svg(part) and _may_load_images(part):
                part = b""
            output.writestr(name, part)


def is_relationships_part(name: str) -> bool:
    return name.lower().endswith(".rels")


def _read_part(package: zipfile.ZipFile, name: str) -> bytes:
    # The declared size was checked against the limit. Without it, read() inflates up to 2 GiB.
    with package.open(name) as stream:
        return stream.read(package.getinfo(name).file_size)


def _read_source_part(package: zipfile.ZipFile, relationships_name: str) -> bytes:
    """Return `word/document.xml` for `word/_rels/document.xml.rels`, or b"" if it is missing."""
    match = RELATIONSHIPS_NAME_PATTERN.fullmatch(relationships_name)
    try:
        return _read_part(package, match["directory"] + match["name"]) if match else b""
    except KeyError:
        return b""


def _remove_loaded_links(part: bytes, source_part: bytes) -> bytes:
    relationships = _parse_relationships(part)
    link_ids = {
        relationship.get("Id", "")
        for relationship in relationships
        if relationship.get("TargetMode", "Internal") != "Internal"
    }
    if not link_ids:
        return part
    removed_ids = link_ids - _find_passive_ids(source_part, link_ids)
    elements = "".join(
        _format_relationship(relationship)
        for relationship in relationships
        if relationship.get("Id", "") not in removed_ids
    )
    return f'<Relationships xmlns="{RELATIONSHIPS_NAMESPACE}">{elements}</Relationships>'.encode()


def _parse_relationships(part: bytes) -> list[dict[str, str]]:
    relationships = []

    def record_relationship(element_name: str, attributes: dict[str, str]) -> None:
        if element_name == "Relationship":
            relationships.append(attributes)

    if not _visit_elements(part, record_relationship):
        raise ValueError("a .rels part is not well-formed XML")
    return relationships


def _format_relationship(relationship: dict[str, str]) -> str:
    attributes = [
        f"{name}={quoteattr(relationship[name])}"
        for name in RELATIONSHIP_ATTRIBUTES
        if name in relationship
    ]
    return f"<Relationship {' '.join(attributes)}/>"


def _find_passive_ids(source_part: bytes, link_ids: set[str]) -> set[str]:
    """Return those of `link_ids` that only PASSIVE_LINK_ELEMENTS use.

    A relationship's type says nothing: LibreOffice loads a hyperlink that a fill refers to.
    """
    passive_ids: set[str] = set()
    loaded_ids: set[str] = set()

    def record_ids(element_name: str, attributes: dict[str, str]) -> None:
        ids = passive_ids if element_name in PASSIVE_LINK_ELEMENTS else loaded_ids
        ids.update(link_ids.intersection(attributes.values()))

    return passive_ids - loaded_ids if _visit_elements(source_part, record_ids) else set()


def _is_svg(part: bytes) -> bool:
    header = part[:SVG_HEADER_BYTE_COUNT]
    if part.startswith(GZIP_SIGNATURE):
        header = zlib.decompressobj(GZIP_WINDOW_BITS).decompress(part, SVG_HEADER_BYTE_COUNT)
    return SVG_PATTERN.search(header.replace(b"\0", b"")) is not None


def _may_load_images(svg: bytes) -> bool:
    element_names: set[str] = set()
    is_well_formed = _visit_elements(svg, lambda name, _: element_names.add(name))
    return not is_well_formed or not element_names.isdisjoint(SVG_IMAGE_ELEMENTS)


def _visit_elements(xml: bytes, visit: Callable[[str, dict[str, str]], None]) -> bool:
    """Call `visit` with each element's local name and attributes. Return whether `xml` parsed."""
    parser = expat.ParserCreate()
    parser.StartElementHandler = lambda name, attributes: visit(name.split(":")[-1], attributes)
    try:
        parser.Parse(xml, True)
    except expat.ExpatError:
        return False
    return True


if __name__ == "__main__":
    write_package_without_links(sys.stdin.buffer.read(), Path(sys.argv[1]))
