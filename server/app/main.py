"""The production entry: `uvicorn --factory app.main:create_production_app`."""

from fastapi import FastAPI

from app.application import create_app
from app.clock import read_system_clock
from app.services.billing.verifier import RejectingVerifier
from app.services.language_model import create_model_client
from app.settings import Settings


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(
        settings,
        verifier=RejectingVerifier(),
        clock=read_system_clock,
        model_client=create_model_client(settings),
    )
