from contextlib import ExitStack

import httpx2
from fastapi.testclient import TestClient
from openai import AsyncOpenAI

from app.application import create_app
from app.settings import Settings
from tests.support.client import DeviceClient
from tests.support.fakes import FakeModel, FakeStore, FrozenClock

HIGH_LIMIT = 1_000_000
LEASE_SECONDS = 900
TEST_SETTINGS = {
    "model_base_url": "http://model.invalid/v1",
    "model_name": "text-model",
    "vision_model_name": "vision-model",
    "model_api_key": "key",
    "model_max_retries": 0,
    # No renewal happens in real time, so advancing the clock expires a lease.
    "lease_seconds": LEASE_SECONDS,
    # A replica sweeps only when it starts.
    "sweep_interval_seconds": HIGH_LIMIT,
    "shutdown_grace_seconds": 0,
    "registrations_per_hour": HIGH_LIMIT,
    "submissions_per_minute": HIGH_LIMIT,
    "polls_per_minute": HIGH_LIMIT,
    "verifications_per_hour": HIGH_LIMIT,
}


class Server:
    """One running replica, with the real model adapter over an in-process transport."""

    def __init__(self, database, clock=None, store=None, model=None, **setting_overrides):
        self.database = database
        self.clock = clock or FrozenClock()
        self.store = store or FakeStore(self.clock)
        self.model = model or FakeModel()
        settings = Settings(database_url=database.url, **TEST_SETTINGS | setting_overrides)
        model_client = AsyncOpenAI(
            base_url=settings.model_base_url,
            api_key="key",
            max_retries=settings.model_max_retries,
            http_client=httpx2.AsyncClient(
                transport=httpx2.MockTransport(self.model.handle_request)
            ),
        )
        self.app = create_app(
            settings, verifier=self.store, clock=self.clock, model_client=model_client
        )
        self._exit_stack = ExitStack()
        self.http = self._exit_stack.enter_context(TestClient(self.app))

    def register_device(self):
        return DeviceClient(self)

    def register_pro_device(self, product_id="pro_monthly"):
        device = self.register_device()
        device.subscribe(product_id)
        return device

    def reset_state(self):
        """Interrupt the running jobs, and return the fakes and the counters to their start."""
        self.http.portal.call(self.app.state.context.runner.shut_down)
        self.database.run_script("DELETE FROM window_counter")
        for fake in (self.clock, self.store, self.model):
            fake.reset_state()

    def close(self):
        self._exit_stack.close()
