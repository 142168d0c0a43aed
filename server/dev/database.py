"""`python -m dev.database prepare|drop` creates and migrates, or drops, DATABASE_URL's database."""

import asyncio
import contextlib
import sys
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from app.database import CONNECT_TIMEOUT_SECONDS
from app.settings import DatabaseSettings

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def quote_database_name(database_url: str) -> str:
    name = make_url(database_url).database or ""
    return '"' + name.replace('"', '""') + '"'


async def run_server_command(database_url: str, statement: str) -> None:
    """Run `statement` in the maintenance database of `database_url`'s server."""
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        statement = f"CREATE DATABASE {quote_database_name(database_url)}"
        with contextlib.suppress(asyncpg.DuplicateDatabaseError, asyncpg.UniqueViolationError):
            await run_server_command(database_url, statement)
    else:
        await connection.close()


def create_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(toml_file=PYPROJECT_PATH, attributes={"settings": settings})


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database_if_missing(database_url))
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    statement = f"DROP DATABASE IF EXISTS {quote_database_name(database_url)} WITH (FORCE)"
    asyncio.run(run_server_command(database_url, statement))


def run_command(name: str) -> None:
    database_url = DatabaseSettings().database_url.get_secret_value()
    try:
        {"prepare": prepare_database, "drop": drop_database}[name](database_url)
    except OSError:
        sys.exit(
            f"PostgreSQL does not answer at {make_url(database_url)}: "
            "start it, or set DATABASE_URL in .env (see .env.example)."
        )
    except (
        asyncpg.InvalidAuthorizationSpecificationError,
        asyncpg.InsufficientPrivilegeError,
    ) as error:
        sys.exit(f"PostgreSQL refused ({error}): correct DATABASE_URL in .env (see .env.example).")


if __name__ == "__main__":
    run_command(sys.argv[1])
