import gzip
import zipfile

import pytest

from app.services.conversion.external_links import write_package_without_links
from tests.support.office import build_package, build_relationships, build_svg

URL = "https://example.invalid/target"
RELATIONSHIPS_NAME = "word/_rels/document.xml.rels"


@pytest.fixture
def filter_parts(tmp_path):
    def write_and_read_package(parts):
        output_path = tmp_path / "output.zip"
        write_package_without_links(build_package(parts), output_path)
        with zipfile.ZipFile(output_path) as package:
            return {name: package.read(name) for name in package.namelist()}

    return write_and_read_package


@pytest.mark.parametrize(
    ("body", "is_kept"),
    [
        ('<w:hyperlink r:id="rId1"/>', True),
        ('<a:blip r:link="rId1"/>', False),
        ('<w:hyperlink r:id="rId1"/><a:blip r:link="rId1"/>', False),
        ('<w:hyperlink r:id="rId1"/><', False),
    ],
    ids=["hyperlink", "fill", "both", "malformed part"],
)
def test_link_is_kept_only_if_nothing_loads_it(filter_parts, body, is_kept):
    parts = {
        "word/document.xml": f"<w:document>{body}</w:document>",
        RELATIONSHIPS_NAME: build_relationships("hyperlink", URL, "External"),
    }
    assert (URL.encode() in filter_parts(parts)[RELATIONSHIPS_NAME]) == is_kept


@pytest.mark.parametrize(
    "svg",
    [
        build_svg(URL).encode(),
        build_svg(URL).encode("utf-16"),
        gzip.compress(build_svg(URL).encode()),
    ],
    ids=["UTF-8", "UTF-16", "gzip"],
)
def test_svg_that_names_an_image_is_emptied_under_any_name(filter_parts, svg):
    assert filter_parts({"picture.png": svg}) == {"picture.png": b""}


def test_other_parts_are_unchanged(filter_parts):
    parts = {
        "icon.svg": b"<svg><path/></svg>",
        "chart.emz": gzip.compress(b"EMF"),
        RELATIONSHIPS_NAME: build_relationships("image", "icon.svg").encode(),
    }
    assert filter_parts(parts) == parts
