import asyncio
import os
from contextlib import contextmanager
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

from dev.database import (
    create_database_if_missing,
    drop_database,
    quote_database_name,
    run_server_command,
)

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/twinleaf"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database on the server of DATABASE_URL."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = server_url.set(database=f"twinleaf_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    asyncio.run(create_database_if_missing(database_url))
    try:
        alter_database(database_url, "SET synchronous_commit = off")
        yield database_url
    finally:
        drop_database(database_url)


def alter_database(database_url, clause):
    statement = f"ALTER DATABASE {quote_database_name(database_url)} {clause}"
    asyncio.run(run_server_command(database_url, statement))


class Database:
    """A synchronous connection, for looking at rows without going through the API."""

    def __init__(self, url):
        self.url = url
        self._loop = asyncio.new_event_loop()
        self._connection = self._loop.run_until_complete(asyncpg.connect(url))

    def fetch_rows(self, statement, *parameters):
        return self._loop.run_until_complete(self._connection.fetch(statement, *parameters))

    def fetch_value(self, statement, *parameters):
        return self._loop.run_until_complete(self._connection.fetchval(statement, *parameters))

    def run_script(self, script):
        self._loop.run_until_complete(self._connection.execute(script))

    @contextmanager
    def simulate_outage(self):
        """End the other connections to this database and refuse new ones, as a restart does."""
        alter_database(self.url, "ALLOW_CONNECTIONS false")
        try:
            self.fetch_rows(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE "
                "datname = current_database() AND pid <> pg_backend_pid() AND usename = user"
            )
            yield
        finally:
            alter_database(self.url, "ALLOW_CONNECTIONS true")

    def close(self):
        self._loop.run_until_complete(self._connection.close())
        self._loop.close()
