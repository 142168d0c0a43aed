import asyncio

from alembic import context
from sqlalchemy import Connection, text

from app.database import create_database_engine
from app.models import metadata
from app.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        # Replicas that are deployed together migrate one at a time.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('alembic'))"))
        context.run_migrations()


async def connect_and_migrate() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    engine = create_database_engine(settings)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
