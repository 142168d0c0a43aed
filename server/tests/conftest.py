from contextlib import ExitStack, closing

import pytest

from dev.database import prepare_database
from tests.support.database import Database, create_temporary_database
from tests.support.server import TEST_SETTINGS, Server


@pytest.fixture(scope="session")
def database():
    """One database for the run. Tests stay apart by registering devices of their own."""
    with create_temporary_database() as url, closing(Database(url)) as database:
        prepare_database(url)
        yield database


@pytest.fixture(scope="session")
def shared_server(database):
    """One replica for the run, because a new one spends 100 ms on building routes and SQL."""
    server = Server(database)
    yield server
    server.close()


@pytest.fixture
def server(shared_server):
    shared_server.reset_state()
    return shared_server


@pytest.fixture
def clock(server):
    return server.clock


@pytest.fixture
def store(server):
    return server.store


@pytest.fixture
def model(server):
    return server.model


@pytest.fixture
def start_server(database, clock, store, model):
    """Return a function that starts one more replica, with the given settings."""
    with ExitStack() as stack:

        def start_replica(**settings):
            server = Server(database, clock, store, model, **settings)
            stack.callback(server.close)
            return server

        yield start_replica


@pytest.fixture
def server_environment(database, monkeypatch):
    """Set the environment variables that an entry point reads its settings from."""
    for name, value in (TEST_SETTINGS | {"database_url": database.url}).items():
        monkeypatch.setenv(name.upper(), str(value))


@pytest.fixture
def device(server):
    return server.register_device()


@pytest.fixture
def pro_device(server):
    return server.register_pro_device()
