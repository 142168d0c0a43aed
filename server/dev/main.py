"""The dev entry, with test purchases, a settable clock and CORS: `python -m dev.main HOST PORT`."""

import sys

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import AwareDatetime, BaseModel

from app.application import create_app
from app.services.language_model import create_model_client
from app.settings import Settings
from dev.clock import AdjustableClock
from dev.verifier import DevVerifier

HIGH_LIMIT = 1_000_000


class DevSettings(Settings):
    """Defaults that a developer or a test suite on one address does not run into."""

    registrations_per_hour: int = HIGH_LIMIT
    verifications_per_hour: int = HIGH_LIMIT
    submissions_per_minute: int = HIGH_LIMIT
    polls_per_minute: int = HIGH_LIMIT
    shutdown_grace_seconds: float = 0


class ClockState(BaseModel):
    now: AwareDatetime


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    clock = AdjustableClock()
    verifier = DevVerifier(settings.database_url.get_secret_value(), clock)
    app = create_app(
        settings, verifier=verifier, clock=clock, model_client=create_model_client(settings)
    )

    @app.post("/dev/clock")
    async def set_clock(body: ClockState) -> ClockState:
        clock.set_time(body.now)
        return body

    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


if __name__ == "__main__":
    uvicorn.run(create_dev_app(), host=sys.argv[1], port=int(sys.argv[2]), log_level="warning")
