"""Creates, migrates and drops databases on the developer's PostgreSQL server."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must end with a database name.")
    return name


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection[TupleRow]]:
    """Connect to the maintenance database. Any failure exits with a one-line message."""
    try:
        with psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=3
        ) as connection:
            yield connection
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)}: start it, or set DATABASE_URL "
            f"to a server on which you can create databases ({str(error).splitlines()[0]})."
        ) from None


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        existing = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if existing.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(base_url: str) -> Iterator[str]:
    """Yield the URL of a migrated database with a unique name on the server of `base_url`."""
    database_url = replace_database_name(base_url, f"labelight_temporary_{secrets.token_hex(8)}")
    create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
