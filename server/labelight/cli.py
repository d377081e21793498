"""The `labelight` command. Each subcommand imports its heavy dependencies when it runs."""

import json
from datetime import timedelta
from pathlib import Path

import click

from labelight.accounts.schemas import normalize_email
from labelight.database import DATABASE_UNAVAILABLE_ERRORS, run_in_session
from labelight.entitlements import service as entitlements
from labelight.entitlements.verifier import PaidPlan
from labelight.errors import ApiError
from labelight.labels.commands import read_label
from labelight.settings import DatabaseSettings, load_settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
DAYS_BY_PLAN = {"monthly": 31, "yearly": 366}


@click.group()
def cli() -> None:
    """Operator commands of the Labelight server."""


cli.add_command(read_label)


@cli.command()
@click.option("--check", is_flag=True, help="Write nothing, and fail if the file is out of date.")
def export_openapi(check: bool) -> None:
    """Write openapi.json, the source of the app's API types."""
    from labelight.app import create_api

    document = json.dumps(create_api().openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document)
    elif not OPENAPI_PATH.exists() or OPENAPI_PATH.read_text() != document:
        raise click.ClickException("openapi.json is out of date. Run `labelight export-openapi`.")


@cli.command()
@click.argument("email", type=normalize_email)
@click.option("--plan", type=click.Choice(list(DAYS_BY_PLAN)), default="yearly", show_default=True)
@click.option(
    "--days",
    type=click.IntRange(0, 36500),
    help="Duration from now; 0 ends Premium.  [default: one period of the plan]",
)
def grant_premium(email: str, plan: PaidPlan, days: int | None) -> None:
    """Grant Premium to the account of EMAIL, without a receipt."""
    settings = load_settings(DatabaseSettings)
    duration = timedelta(days=DAYS_BY_PLAN[plan] if days is None else days)
    try:
        subscription = run_in_session(
            settings.database_url,
            lambda session: entitlements.grant_premium(session, email, plan, duration),
        )
    except ApiError as error:
        raise click.ClickException(error.message) from None
    except DATABASE_UNAVAILABLE_ERRORS as error:
        raise click.ClickException(str(error).splitlines()[0]) from None
    click.echo(f"{email} has Premium until {subscription.expires_at:%Y-%m-%d %H:%M} UTC.")
