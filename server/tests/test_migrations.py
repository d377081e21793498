import psycopg
import pytest
from alembic import command
from click.testing import CliRunner

from dev.check_migrations import check_migrations
from dev.databases import build_alembic_config, create_temporary_database
from dev.prepare_database import prepare_database
from dev.processes import find_free_port


@pytest.fixture
def separate_database_url(database_url):
    with create_temporary_database(database_url) as url:
        yield url


def count_affected_rows(database_url, statement):
    with psycopg.connect(database_url) as connection:
        return connection.execute(statement).rowcount


def test_migrations_match_the_models():
    result = CliRunner().invoke(check_migrations)

    assert result.exit_code == 0, result.output


def test_downgrade_drops_every_table(separate_database_url):
    command.downgrade(build_alembic_config(separate_database_url), "base")

    query = "SELECT FROM pg_stat_user_tables WHERE relname <> 'alembic_version'"
    assert count_affected_rows(separate_database_url, query) == 0


@pytest.mark.parametrize(("arguments", "expected_row_count"), [([], 1), (["--reset"], 0)])
def test_prepare_database_keeps_data_unless_reset(
    separate_database_url, arguments, expected_row_count
):
    count_affected_rows(
        separate_database_url, "INSERT INTO users VALUES (gen_random_uuid(), 'ana@example.com')"
    )

    CliRunner().invoke(prepare_database, arguments, env={"DATABASE_URL": separate_database_url})

    assert count_affected_rows(separate_database_url, "SELECT FROM users") == expected_row_count


def test_prepare_database_reports_an_unreachable_server_in_one_line_without_the_password():
    unreachable_url = f"postgresql://ana:hunter2@127.0.0.1:{find_free_port()}/labelight"

    result = CliRunner().invoke(prepare_database, env={"DATABASE_URL": unreachable_url})

    assert (result.exit_code, len(result.output.splitlines())) == (1, 1)
    assert "hunter2" not in result.output
