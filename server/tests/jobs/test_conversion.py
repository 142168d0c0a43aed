import subprocess
import tempfile
import threading
import zipfile
from http.server import BaseHTTPRequestHandler, HTTPServer
from uuid import uuid4

import pytest

from app.services.conversion.work import MAX_RELATIONSHIPS_BYTES
from tests.support.client import get_error, read_json, wait_until
from tests.support.office import (
    build_docx,
    build_docx_with_linked_picture,
    build_docx_with_linking_svg,
    build_package,
    build_pptx_with_linked_background,
)

PIXEL_IMAGE = b"P6 1 1 255 \xff\x00\x00"
WRITE_PDF_SCRIPT = 'echo %PDF > "$HOME/document.pdf"'


@pytest.fixture(autouse=True)
def temporary_directory(tmp_path, monkeypatch):
    directory = tmp_path / "server"
    directory.mkdir()
    monkeypatch.setattr(tempfile, "tempdir", str(directory))
    return directory


@pytest.fixture
def start_with_script(start_server, tmp_path):
    """Start a server whose LibreOffice is a shell script, and return a device of it."""

    def start_device(script, **settings):
        path = tmp_path / "soffice"
        path.write_text(f"#!/bin/sh\n{script}\n")
        path.chmod(0o755)
        return start_server(libreoffice_path=str(path), **settings).register_device()

    return start_device


@pytest.fixture
def image_host():
    class ImageHandler(BaseHTTPRequestHandler):
        def parse_request(self):
            host.request_count += 1
            return super().parse_request()

    with HTTPServer(("127.0.0.1", 0), ImageHandler) as host:
        host.request_count = 0
        threading.Thread(target=host.serve_forever, args=[0.01]).start()
        yield host
        host.shutdown()


def submit_file(device, content, file_format="docx"):
    query = {"jobId": str(uuid4()), "attempt": 1, "maxOpsCharged": 1, "format": file_format}
    return device.send_request("POST", "/v1/convert", params=query, content=content)


def convert_file(device, content, file_format="docx"):
    job = read_json(submit_file(device, content, file_format))
    device.wait_for_job(job)
    return device.poll_job(job)


def download_pdf(device, job):
    return device.send_request("GET", f"/v1/jobs/{job['jobId']}/pdf")


def run_poppler(*command, pdf):
    return subprocess.run(command, input=pdf, capture_output=True, check=True).stdout.decode()


def test_docx_becomes_a_pdf_with_its_text(device):
    pdf = download_pdf(device, convert_file(device, build_docx("Quarterly report"))).content
    assert "Quarterly report" in run_poppler("pdftotext", "-", "-", pdf=pdf)


def test_conversion_leaves_no_file(device, temporary_directory):
    assert convert_file(device, build_docx("Text"))["status"] == "done"
    assert list(temporary_directory.iterdir()) == []


def test_downloaded_pdf_costs_one_operation(start_with_script):
    device = start_with_script(WRITE_PDF_SCRIPT)
    job = convert_file(device, build_docx("Text"))
    download_pdf(device, job)
    assert device.acknowledge_job(job)["opsCharged"] == 1


@pytest.mark.parametrize(
    ("build_file", "file_format"),
    [(build_docx_with_linked_picture, "docx"), (build_pptx_with_linked_background, "pptx")],
)
def test_linked_picture_is_not_requested(device, image_host, build_file, file_format):
    url = f"http://127.0.0.1:{image_host.server_port}/picture.ppm"
    assert convert_file(device, build_file(url), file_format)["status"] == "done"
    assert image_host.request_count == 0


@pytest.mark.parametrize(
    "build_file", [build_docx_with_linked_picture, build_docx_with_linking_svg]
)
def test_linked_local_file_is_not_embedded(device, tmp_path, build_file):
    image_path = tmp_path / "private.ppm"
    image_path.write_bytes(PIXEL_IMAGE)
    job = convert_file(device, build_file(image_path.as_uri()))
    image_list = run_poppler("pdfimages", "-list", "-", pdf=download_pdf(device, job).content)
    assert [line.split()[3] for line in image_list.splitlines()[2:]].count("1") == 0


def test_pdf_that_was_never_downloaded_is_refunded(start_with_script):
    device = start_with_script(WRITE_PDF_SCRIPT)
    job = convert_file(device, build_docx("Text"))
    assert (job["status"], device.acknowledge_job(job)["opsCharged"]) == ("done", 0)
    assert get_error(download_pdf(device, job)) == (404, "result_not_found")


@pytest.mark.parametrize(
    ("script", "timeout_seconds"), [("exit 0", 60), ("exit 1", 60), ("sleep 600", 0.5)]
)
def test_failure_or_timeout_is_refunded(
    start_with_script, temporary_directory, script, timeout_seconds
):
    device = start_with_script(script, conversion_timeout_seconds=timeout_seconds)
    job = convert_file(device, build_docx("Text"))
    assert (job["status"], job["failureCode"]) == ("failed", "conversion_failed")
    assert (device.get_balance(), list(temporary_directory.iterdir())) == (5, [])


def test_interrupted_conversion_leaves_no_file(start_with_script, temporary_directory):
    device = start_with_script("sleep 600")
    submit_file(device, build_docx("Text"))
    wait_until(lambda: any(temporary_directory.glob("*/profile")))
    device.server.close()
    assert list(temporary_directory.iterdir()) == []


def test_damaged_package_is_refunded(start_with_script):
    device = start_with_script(WRITE_PDF_SCRIPT)
    job = convert_file(device, build_package({"[Content_Types].xml": "", "_rels/.rels": "<"}))
    assert (job["failureCode"], device.get_balance()) == ("conversion_failed", 5)


def test_server_without_libreoffice_answers_503_and_charges_nothing(start_server):
    device = start_server(libreoffice_path="missing-soffice").register_device()
    assert get_error(submit_file(device, build_docx("Text"))) == (503, "conversion_unavailable")
    assert device.list_deltas("charge") == []


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"\xd0\xcf\x11\xe0 legacy",
        build_package({"mimetype": "other"}),
        build_package({"[Content_Types].xml": ""} | {str(index): "" for index in range(10_000)}),
        build_package({"[Content_Types].xml": ""}, zipfile.ZIP_BZIP2),
        build_package({"[Content_Types].xml": "", ".rels": " " * (MAX_RELATIONSHIPS_BYTES + 1)}),
    ],
    ids=["empty", "legacy", "other ZIP", "too many entries", "bzip2", "large .rels"],
)
def test_invalid_office_package_is_refused(start_with_script, content):
    assert get_error(submit_file(start_with_script("exit 1"), content)) == (422, "invalid_file")
