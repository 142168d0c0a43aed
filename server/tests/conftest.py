from contextlib import ExitStack, closing

import pytest

from dev.database import prepare_database
from tests.support.database import Database, create_temporary_database
from tests.support.fakes import FakeModel, FakeStore, FrozenClock
from tests.support.server import Server


@pytest.fixture(scope="session")
def database():
    """One database for the run. Tests stay apart by registering devices of their own."""
    with create_temporary_database() as url, closing(Database(url)) as database:
        prepare_database(url)
        yield database


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def store(clock):
    return FakeStore(clock)


@pytest.fixture
def model():
    return FakeModel()


@pytest.fixture
def start_server(database, clock, store, model):
    """Return a function that starts one more replica, with the given settings."""
    database.run_script("DELETE FROM window_counter")
    with ExitStack() as stack:

        def start_replica(**settings):
            server = Server(database, clock, store, model, **settings)
            stack.callback(server.shut_down)
            return server

        yield start_replica


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def device(server):
    return server.register_device()


@pytest.fixture
def pro_device(server):
    return server.register_pro_device()
