from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient

from dev.main import create_dev_app
from tests.support.client import DeviceClient, get_error, read_json


@pytest.fixture
def start_dev_app(server_environment):
    return lambda: TestClient(create_dev_app())


def test_dev_purchase_keeps_its_date_across_a_restart(start_dev_app):
    with start_dev_app() as http:
        device = DeviceClient(SimpleNamespace(http=http))
        http.post("/dev/clock", json={"now": "2030-01-31T12:00:00Z"})
        state = read_json(device.verify_token("dev:pro_yearly:restart"))
        assert state["expiresAt"].startswith("2031-01-31")
    with start_dev_app() as device.server.http:
        device.server.http.post("/dev/clock", json={"now": "2030-03-01T00:00:00Z"})
        assert device.sync_credits()["expiresAt"] == state["expiresAt"]


def test_dev_verifier_rejects_other_tokens(start_dev_app):
    with start_dev_app() as http:
        response = DeviceClient(SimpleNamespace(http=http)).verify_token("dev:lifetime:1")
        assert get_error(response) == (422, "invalid_purchase")
