import asyncio
from uuid import uuid4

import httpx2
import pytest
from fastapi.testclient import TestClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from app.api.large_json_route import MAX_DELIMITER_COUNT
from app.api.middleware import MAX_BODY_BYTES_BY_PATH
from app.application import create_api
from tests.support.client import build_job, get_error

PROXY_ADDRESS = "192.0.2.1"
JSON_HEADERS = {"Content-Type": "application/json"}


def register_device(http, **options):
    return http.post("/v1/devices", json={"deviceId": str(uuid4())}, **options)


def test_known_device_id_gets_no_token(server, device):
    response = server.http.post("/v1/devices", json={"deviceId": str(device.id)})
    assert get_error(response) == (409, "device_exists")
    assert device.get_balance() == 5


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
def test_call_without_a_valid_token_is_unauthorized(server, headers):
    assert get_error(server.http.post("/v1/credits/sync", headers=headers)) == (401, "unauthorized")


def test_registration_limit_holds_across_replicas_and_resets(start_server, clock):
    first, second = (start_server(registrations_per_hour=2) for _ in range(2))
    assert [register_device(server.http).status_code for server in (first, second)] == [201, 201]
    clock.advance_time(minutes=50)
    response = register_device(first.http)
    assert (get_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "600")
    clock.advance_time(minutes=10)
    assert register_device(second.http).status_code == 201


@pytest.mark.parametrize(
    ("peer", "forwarded_addresses", "expected_status"),
    [
        (PROXY_ADDRESS, ["198.51.100.1", "198.51.100.2"], 201),
        (PROXY_ADDRESS, ["2001:db8::1", "2001:db8::2"], 429),
        ("192.0.2.99", ["198.51.100.1", "198.51.100.2"], 429),
    ],
    ids=["two clients of a trusted proxy", "one IPv6 network", "untrusted peer"],
)
def test_registration_limit_uses_the_trusted_forwarded_address(
    start_server, peer, forwarded_addresses, expected_status
):
    server = start_server(registrations_per_hour=1)
    server.close()
    app = ProxyHeadersMiddleware(server.app, trusted_hosts=PROXY_ADDRESS)
    with TestClient(app, client=(peer, 1)) as http:
        statuses = [
            register_device(http, headers={"X-Forwarded-For": address}).status_code
            for address in forwarded_addresses
        ]
    assert statuses == [201, expected_status]


def test_submissions_are_limited_for_each_device(start_server):
    server = start_server(submissions_per_minute=1)
    device = server.register_device()
    assert [device.submit_job(build_job()).status_code for _ in range(2)] == [200, 429]
    assert server.register_device().submit_job(build_job()).status_code == 200


def test_polls_are_limited(start_server):
    device = start_server(polls_per_minute=1).register_device()
    statuses = [device.send_request("GET", f"/v1/jobs/{uuid4()}").status_code for _ in range(2)]
    assert statuses == [404, 429]


@pytest.mark.parametrize("path", MAX_BODY_BYTES_BY_PATH)
def test_declared_size_over_the_limit_is_refused_unread(start_server, path):
    device = start_server(libreoffice_path="true").register_device()
    max_bytes = MAX_BODY_BYTES_BY_PATH[path]
    query = {"jobId": str(uuid4()), "attempt": 1, "maxOpsCharged": 1, "format": "docx"}
    headers = {"Content-Length": str(max_bytes + 1)}
    response = device.send_request("POST", path, headers, params=query, content=b"{}")
    assert (get_error(response), response.json()["maxBytes"]) == (
        (413, "body_too_large"),
        max_bytes,
    )


def test_unbounded_body_is_refused_while_it_is_read():
    async def generate_body():
        while True:
            yield b" " * 65_536

    async def post_body():
        transport = httpx2.ASGITransport(create_api())
        async with httpx2.AsyncClient(transport=transport, base_url="http://test") as client:
            return await client.post("/v1/jobs", content=generate_body())

    assert get_error(asyncio.run(post_body())) == (413, "body_too_large")


def test_readiness_follows_the_database_and_health_does_not(server, database):
    with database.simulate_outage():
        assert server.http.get("/health").status_code == 200
        assert get_error(server.http.get("/ready")) == (503, "service_unavailable")
    assert server.http.get("/ready").status_code == 200


def test_first_call_after_a_database_restart_succeeds(device, database):
    with database.simulate_outage():
        pass
    assert device.get_balance() == 5


def test_ocr_body_is_not_parsed_without_a_valid_token(server):
    response = server.http.post("/v1/ocr", content=b"{", headers=JSON_HEADERS)
    assert get_error(response) == (401, "unauthorized")


def test_ocr_body_of_many_small_values_is_refused_unparsed(device):
    content = b"[" + b"[]," * MAX_DELIMITER_COUNT
    response = device.send_request("POST", "/v1/ocr", JSON_HEADERS, content=content)
    assert get_error(response) == (422, "invalid_request")
    assert "JSON delimiters" in response.json()["message"]
