from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError
from app.schemas.errors import ErrorCode
from app.services.billing.subscriptions import refresh_subscription_if_due
from app.services.context import ServerContext
from app.services.counters import RateLimit, enforce_rate_limit
from app.services.devices import Caller, authenticate_device
from app.services.jobs.settlement import settle_overdue_jobs

read_credentials = HTTPBearer(auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(read_credentials)]


async def get_context(request: Request) -> ServerContext:
    context: ServerContext = request.app.state.context
    return context


Context = Annotated[ServerContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Services commit explicitly; whatever is uncommitted when a route ends is rolled back."""
    async with context.create_session() as session:
        yield session


# The function scope releases locks and the connection before the response is sent.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def _authorize_caller(
    context: ServerContext, credentials: Credentials, rate_limit: RateLimit | None
) -> Caller:
    """Authenticate and count the call, then settle overdue jobs and make the grant that is due."""
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the Authorization header has no bearer token")
    now = context.clock()
    async with context.autocommit_engine.connect() as connection:
        caller = await authenticate_device(connection, credentials.credentials, now)
        if rate_limit is not None:
            await enforce_rate_limit(connection, rate_limit, str(caller.device_id), now)
    if caller.has_overdue_jobs:
        async with context.create_session() as session:
            await settle_overdue_jobs(session, now, caller.device_id)
    if caller.subscription_id is not None and caller.is_verification_due:
        async with context.create_session() as session:
            await refresh_subscription_if_due(
                session, context.verifier, caller.device_id, caller.subscription_id, now
            )
    return caller


async def get_caller(context: Context, credentials: Credentials) -> Caller:
    return await _authorize_caller(context, credentials, None)


async def get_submitting_caller(context: Context, credentials: Credentials) -> Caller:
    limit = RateLimit("submit", context.settings.submissions_per_minute, timedelta(minutes=1))
    return await _authorize_caller(context, credentials, limit)


async def get_polling_caller(context: Context, credentials: Credentials) -> Caller:
    limit = RateLimit("poll", context.settings.polls_per_minute, timedelta(minutes=1))
    return await _authorize_caller(context, credentials, limit)


async def get_verifying_caller(context: Context, credentials: Credentials) -> Caller:
    limit = RateLimit("verify", context.settings.verifications_per_hour, timedelta(hours=1))
    return await _authorize_caller(context, credentials, limit)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
SubmittingCaller = Annotated[Caller, Depends(get_submitting_caller)]
PollingCaller = Annotated[Caller, Depends(get_polling_caller)]
VerifyingCaller = Annotated[Caller, Depends(get_verifying_caller)]
