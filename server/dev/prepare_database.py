import click

from dev.databases import create_database, drop_database, migrate_database
from dev.settings import DevelopmentSettings
from labelight.settings import load_settings


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
def prepare_database(reset: bool) -> None:
    """Create and migrate the database of DATABASE_URL."""
    database_url = load_settings(DevelopmentSettings).database_url
    if reset:
        drop_database(database_url)
    create_database(database_url)
    migrate_database(database_url)


if __name__ == "__main__":
    prepare_database()
