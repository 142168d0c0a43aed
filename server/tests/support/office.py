"""Minimal Office packages."""

import io
import zipfile

RELATIONSHIP_TYPES = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
CONTENT_TYPES = """<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/ppt/presentation.xml"
 ContentType="application/vnd.openxmlformats-officedocument.presentationml.presentation.main+xml"/>
<Override PartName="/word/document.xml"
 ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
</Types>"""
PICTURE = """<w:r><w:drawing
 xmlns:wp="http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing"
 xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main"
 xmlns:pic="http://schemas.openxmlformats.org/drawingml/2006/picture">
<wp:inline><wp:extent cx="914400" cy="914400"/><wp:docPr id="1" name="Picture"/><a:graphic>
<a:graphicData uri="http://schemas.openxmlformats.org/drawingml/2006/picture"><pic:pic>
<pic:nvPicPr><pic:cNvPr id="1" name="Picture"/><pic:cNvPicPr/></pic:nvPicPr>
<pic:blipFill><a:blip {reference}="rId1"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill>
<pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext cx="914400" cy="914400"/></a:xfrm>
<a:prstGeom prst="rect"/></pic:spPr></pic:pic></a:graphicData></a:graphic></wp:inline>
</w:drawing></w:r>"""

PRESENTATION_NAMESPACES = f"""xmlns:r="{RELATIONSHIP_TYPES}"
 xmlns:p="http://schemas.openxmlformats.org/presentationml/2006/main"
 xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main" """


def build_package(parts, compression=zipfile.ZIP_DEFLATED):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", compression) as package:
        for name, content in parts.items():
            package.writestr(name, content)
    return buffer.getvalue()


def build_relationships(relationship_type, target, mode="Internal"):
    return f"""<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">
<Relationship Id="rId1" Type="{RELATIONSHIP_TYPES}/{relationship_type}" Target="{target}"
 TargetMode="{mode}"/></Relationships>"""


def build_svg(image_url):
    return f"""<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"
 width="50" height="50"><image width="50" height="50" xlink:href="{image_url}"/></svg>"""


def build_word_package(paragraph_content, other_parts):
    document = f"""<w:document xmlns:r="{RELATIONSHIP_TYPES}"
 xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>
<w:p>{paragraph_content}</w:p></w:body></w:document>"""
    parts = {
        "[Content_Types].xml": CONTENT_TYPES,
        "_rels/.rels": build_relationships("officeDocument", "word/document.xml"),
        "word/document.xml": document,
    }
    return build_package(parts | other_parts)


def build_docx(text):
    return build_word_package(f"<w:r><w:t>{text}</w:t></w:r>", {})


def build_docx_with_linked_picture(url):
    parts = {"word/_rels/document.xml.rels": build_relationships("image", url, "External")}
    return build_word_package(PICTURE.format(reference="r:link"), parts)


def build_docx_with_linking_svg(url):
    parts = {
        "word/_rels/document.xml.rels": build_relationships("image", "picture.svg"),
        "word/picture.svg": build_svg(url),
    }
    return build_word_package(PICTURE.format(reference="r:embed"), parts)


def build_pptx_with_linked_background(url):
    presentation = f"""<p:presentation {PRESENTATION_NAMESPACES}><p:sldIdLst>
<p:sldId id="256" r:id="rId1"/></p:sldIdLst><p:sldSz cx="9144000" cy="6858000"/></p:presentation>"""
    slide = f"""<p:sld {PRESENTATION_NAMESPACES}><p:cSld><p:bg><p:bgPr><a:blipFill>
<a:blip r:link="rId1"/><a:stretch/></a:blipFill></p:bgPr></p:bg><p:spTree/></p:cSld></p:sld>"""
    return build_package(
        {
            "[Content_Types].xml": CONTENT_TYPES,
            "_rels/.rels": build_relationships("officeDocument", "ppt/presentation.xml"),
            "ppt/presentation.xml": presentation,
            "ppt/_rels/presentation.xml.rels": build_relationships("slide", "slide.xml"),
            "ppt/slide.xml": slide,
            "ppt/_rels/slide.xml.rels": build_relationships("image", url, "External"),
        }
    )
