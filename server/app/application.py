import asyncio
import gc
from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager

from fastapi import FastAPI
from openai import AsyncOpenAI
from pydantic.alias_generators import to_camel

from app.api import credits, devices, jobs, monitoring, submissions
from app.api.errors import add_error_handlers
from app.api.middleware import BodyLimitMiddleware, RequestBoundaryMiddleware
from app.clock import Clock
from app.database import create_database_engine, create_session_factory
from app.logs import configure_logging
from app.services.billing.verifier import PurchaseVerifier
from app.services.context import ServerContext
from app.services.conversion.libreoffice import LibreOffice
from app.services.jobs.runner import JobRunner
from app.services.jobs.sweeper import sweep_periodically
from app.services.language_model import LanguageModel
from app.settings import Settings

Lifespan = Callable[[FastAPI], AbstractAsyncContextManager[None]]


def create_api(lifespan: Lifespan | None = None) -> FastAPI:
    """Create the routes and their contract. Serving them needs create_app's lifespan."""
    app = FastAPI(
        title="Twinleaf API",
        version="1.0.0",
        lifespan=lifespan,
        # The contract is the committed openapi.json.
        openapi_url=None,
        # With OTEL_ variables set, FastAPI would export exception messages, which quote content.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for module in (devices, credits, submissions, jobs, monitoring):
        app.include_router(module.router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestBoundaryMiddleware)
    return app


def create_app(
    settings: Settings, *, verifier: PurchaseVerifier, clock: Clock, model_client: AsyncOpenAI
) -> FastAPI:
    @asynccontextmanager
    async def run_services(app: FastAPI) -> AsyncIterator[None]:
        engine = create_database_engine(settings)
        create_session = create_session_factory(engine)
        context = app.state.context = ServerContext(
            settings=settings,
            clock=clock,
            create_session=create_session,
            autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
            verifier=verifier,
            model=LanguageModel(settings, model_client),
            libreoffice=LibreOffice(settings),
            runner=JobRunner(settings, create_session, clock),
        )
        # A full collection would otherwise stop the event loop to traverse every loaded module.
        gc.freeze()
        sweeper = asyncio.create_task(sweep_periodically(context))
        yield
        sweeper.cancel()
        await asyncio.wait([sweeper])
        await context.runner.shut_down()
        await model_client.close()
        await engine.dispose()

    configure_logging()
    return create_api(run_services)
