import asyncpg
from sqlalchemy import event, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry
from sqlmodel.ext.asyncio.session import AsyncSession

from app.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]

_CONNECTION_ERRORS = (
    OSError,
    exc.TimeoutError,
    exc.InterfaceError,
    exc.OperationalError,
    # SQLAlchemy wraps the errors of statements, but not those of connecting.
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
)


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Create a pool for `database_url`, a libpq URL that may carry options such as sslmode."""
    engine = create_async_engine(
        make_url("postgresql+asyncpg://"),
        connect_args={
            "dsn": settings.database_url.get_secret_value(),
            "timeout": CONNECT_TIMEOUT_SECONDS,
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(_: object, entry: ConnectionPoolEntry, __: object) -> None:
    """Make the pool reconnect after a restart of PostgreSQL.

    asyncpg notices a closed socket while idle, so this needs none of pool_pre_ping's round trips.
    """
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise exc.DisconnectionError


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


def is_database_outage(error: Exception) -> bool:
    """Whether `error` means that PostgreSQL is unreachable, as opposed to a faulty statement."""
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    return isinstance(error, _CONNECTION_ERRORS)
