from contextlib import closing
from pathlib import Path

from alembic import command

from dev.database import create_alembic_config, prepare_database
from tests.support.client import get_error, get_translations
from tests.support.database import Database, create_temporary_database
from tests.support.server import Server

FIXTURE_PATH = Path(__file__).parent / "fixtures" / "schema_0001.sql"
FIXTURE_JOB = {"jobId": "00000000-0000-4000-8000-000000000001"}


def test_migrations_match_the_models(database):
    """The command raises if autogeneration finds a difference."""
    assert command.check(create_alembic_config(database.url)) is None


def test_database_of_the_first_release_opens_with_its_balance_and_results():
    with create_temporary_database() as url, closing(Database(url)) as database:
        database.run_script(FIXTURE_PATH.read_text(encoding="utf-8"))
        prepare_database(url)
        with closing(Server(database)) as server:
            device = server.register_device()
            device.token = "fixture-token"
            assert device.get_plan_and_balance() == ("pro_yearly", 96)
            assert get_translations(device.poll_job(FIXTURE_JOB)) == {"b0": "STORED RESULT"}


def test_replica_is_not_ready_before_the_migrations():
    with (
        create_temporary_database() as url,
        closing(Database(url)) as database,
        closing(Server(database)) as server,
    ):
        assert get_error(server.http.get("/ready")) == (503, "service_unavailable")
