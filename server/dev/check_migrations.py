import click
from alembic import command
from alembic.util import CommandError

from dev.databases import build_alembic_config, create_temporary_database
from dev.settings import DevelopmentSettings
from labelight.settings import load_settings


@click.command()
def check_migrations() -> None:
    """Run `alembic check` on a temporary database: fail if a model change has no migration."""
    with create_temporary_database(load_settings(DevelopmentSettings).database_url) as database_url:
        try:
            command.check(build_alembic_config(database_url))
        except CommandError as error:
            raise click.ClickException(str(error)) from None


if __name__ == "__main__":
    check_migrations()
