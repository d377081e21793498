"""The PostgreSQL connection pool and the base class of all tables."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, TypeVar

from sqlalchemy import URL, DateTime, MetaData, Text, exc, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 5

# libpq parameters. The timeouts turn an unreachable host into an error within seconds.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 2,
    "tcp_user_timeout": 5000,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "options": "-c timezone=UTC -c statement_timeout=20s",
}

# A failed or lost connection, a cancelled statement, or an exhausted pool.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]
ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


def build_driver_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    """Open a pool that connects on first use and replaces connections that were closed."""
    engine = create_async_engine(
        build_driver_url(database_url),
        connect_args=CONNECTION_PARAMETERS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


def run_in_session(
    database_url: str, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    """Run and commit `operation` from synchronous code, such as a task or a command."""

    async def run_operation() -> ResultT:
        async with open_database(database_url) as session_factory, session_factory() as session:
            result = await operation(session)
            await session.commit()
            return result

    return asyncio.run(run_operation())
