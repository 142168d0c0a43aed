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
from app.services.counters import enforce_rate_limit
from app.services.devices import Caller, authenticate_device
from app.services.jobs.settlement import settle_overdue_jobs

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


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
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_caller(context: Context, session: Session, credentials: Credentials) -> Caller:
    """Authenticate the device, then settle its overdue jobs and make the grant that is due."""
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the Authorization header has no bearer token")
    now = context.clock()
    caller = await authenticate_device(session, credentials.credentials, now)
    if caller.has_overdue_jobs:
        await settle_overdue_jobs(session, now, caller.device_id)
    await refresh_subscription_if_due(
        session, context.verifier, caller.device_id, caller.subscription, now
    )
    return caller


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def limit_submissions(context: Context, session: Session, caller: CurrentCaller) -> None:
    limit = context.settings.submissions_per_minute
    await enforce_rate_limit(session, f"submit:{caller.device_id}", limit, MINUTE, context.clock())


async def limit_polls(context: Context, session: Session, caller: CurrentCaller) -> None:
    limit = context.settings.polls_per_minute
    await enforce_rate_limit(session, f"poll:{caller.device_id}", limit, MINUTE, context.clock())


async def limit_verifications(context: Context, session: Session, caller: CurrentCaller) -> None:
    limit = context.settings.verifications_per_hour
    await enforce_rate_limit(session, f"verify:{caller.device_id}", limit, HOUR, context.clock())
