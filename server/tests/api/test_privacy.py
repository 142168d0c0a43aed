import logging
import subprocess
from uuid import uuid4

import pytest
from cryptography.exceptions import InvalidTag

from app.services.jobs.encryption import JobKeys
from tests.support.client import build_job, build_text, get_translations
from tests.support.fakes import FAIL

MARKER = "zebracrossing"


def assert_no_marker(text):
    """The translation of the marker is its upper case. A dump holds bytes in hexadecimal."""
    for marker in (MARKER, MARKER.upper()):
        assert marker not in text
        assert marker.encode().hex() not in text


def dump_database(database):
    command = ["pg_dump", "--data-only", database.url]
    return subprocess.run(command, capture_output=True, check=True, text=True).stdout


def raise_with_content(segments):
    raise RuntimeError(segments)


def test_content_is_in_no_dump_log_or_metric(server, pro_device, database, capfd, caplog):
    caplog.set_level(logging.DEBUG)
    body = build_job(
        build_text(MARKER),
        build_text(f"{FAIL} {MARKER}"),
        mode="custom",
        customInstructions=MARKER,
        glossary=[{"source": MARKER, "target": MARKER}],
    )
    assert MARKER.upper() in get_translations(pro_device.run_job(body))["b0"]

    dump, logs = dump_database(database), "".join(capfd.readouterr()) + caplog.text
    assert body["jobId"] in dump
    assert body["jobId"] in logs
    assert_no_marker(dump + logs + server.http.get("/metrics").text)


def test_bearer_token_is_not_stored(device, database):
    dump = dump_database(database)
    assert device.token not in dump
    assert device.token.encode().hex() not in dump


def test_result_cannot_be_decrypted_without_the_token():
    job_id = uuid4()
    ciphertext = JobKeys("token", job_id).encrypt_result(b"result")
    with pytest.raises(InvalidTag):
        JobKeys("other token", job_id).decrypt_result(ciphertext)


def test_validation_error_does_not_echo_the_input(device, capfd):
    response = device.submit_job(build_job(MARKER, mode=MARKER, glossary=MARKER, attempt=MARKER))
    assert "body.mode" in response.json()["message"]
    assert_no_marker(response.text + "".join(capfd.readouterr()))


def test_crash_in_a_worker_is_refunded_and_logged_without_content(device, monkeypatch, capfd):
    monkeypatch.setattr("app.services.translation.translator.normalize_markup", raise_with_content)
    job = device.run_job(build_job(MARKER))
    logs = "".join(capfd.readouterr())
    assert (job["failureCode"], job["opsCharged"]) == ("interrupted", 0)
    assert "RuntimeError" in logs
    assert_no_marker(logs)


def test_crash_in_a_route_is_logged_without_content(device, monkeypatch, capfd):
    monkeypatch.setattr("app.services.translation.work.get_plain_text", raise_with_content)
    response = device.submit_job(build_job(MARKER))
    logs = "".join(capfd.readouterr())
    assert (response.status_code, "RuntimeError" in logs) == (500, True)
    assert_no_marker(logs + response.text)
