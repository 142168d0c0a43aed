from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient

from app.main import create_production_app
from tests.support.client import DeviceClient, get_error


@pytest.fixture
def http(server_environment):
    with TestClient(create_production_app()) as http:
        yield http


def test_dev_purchase_is_rejected(http):
    response = DeviceClient(SimpleNamespace(http=http)).verify_token("dev:pro_yearly:1")
    assert get_error(response) == (422, "invalid_purchase")


def test_clock_cannot_be_set(http):
    assert get_error(http.post("/dev/clock")) == (404, "not_found")


def test_cross_origin_requests_are_not_allowed(http):
    response = http.get("/health", headers={"Origin": "http://localhost:8082"})
    assert "access-control-allow-origin" not in response.headers
