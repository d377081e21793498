import pytest
from click.testing import CliRunner

from dev.processes import find_free_port
from labelight.cli import cli
from tests.support.phone import receive_message


@pytest.fixture
def run_command(database_url):
    def run(*arguments, database_url=database_url):
        return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})

    return run


@pytest.fixture
def outdated_openapi_file(tmp_path, monkeypatch):
    (tmp_path / "openapi.json").write_text("{}")
    monkeypatch.setattr("labelight.cli.OPENAPI_PATH", tmp_path / "openapi.json")


def test_committed_openapi_file_is_current(run_command):
    result = run_command("export-openapi", "--check", database_url=None)

    assert (result.exit_code, result.output) == (0, "")


def test_check_fails_for_an_outdated_openapi_file(run_command, outdated_openapi_file):
    assert run_command("export-openapi", "--check").exit_code == 1


def test_export_updates_the_openapi_file(run_command, outdated_openapi_file):
    run_command("export-openapi")

    assert run_command("export-openapi", "--check").exit_code == 0


def test_grant_gives_premium_to_the_account(run_command, phone):
    run_command("grant-premium", phone.email.upper(), "--plan", "monthly")

    assert phone.get_entitlement()["plan"] == "monthly"


def test_grant_is_announced_to_the_phones(run_command, phone):
    with phone.subscribe_to_updates() as websocket:
        run_command("grant-premium", phone.email)

        assert receive_message(websocket) == {"type": "changed"}


def test_grant_of_zero_days_ends_premium(run_command, sign_in):
    phone = sign_in(is_premium=True)

    run_command("grant-premium", phone.email, "--days", "0")

    assert not phone.get_entitlement()["isPremium"]


def test_grant_fails_for_an_address_without_an_account(run_command, email):
    result = run_command("grant-premium", email)

    assert result.exit_code == 1
    assert f"No account has the address {email}" in result.output


def test_grant_reports_an_unreachable_database_in_one_line(run_command, email):
    unreachable_url = f"postgresql://127.0.0.1:{find_free_port()}/labelight"

    result = run_command("grant-premium", email, database_url=unreachable_url)

    assert (result.exit_code, len(result.output.splitlines())) == (1, 1)
