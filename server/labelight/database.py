"""The PostgreSQL connection pool and the base class of all tables."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, TypeVar

import psycopg
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from sqlalchemy import URL, DateTime, MetaData, Text, exc, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from labelight.settings import DEFAULT_DATABASE_TIMEOUT_SECONDS

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 5
# How long after `statement_timeout` PostgreSQL's cancellation may take to arrive.
RESPONSE_MARGIN_SECONDS = 1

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


class TimeoutConnection(psycopg.AsyncConnection[Any]):
    """Fails and closes when the host acknowledges packets but PostgreSQL does not respond.

    No libpq or server parameter covers that case.
    """

    response_timeout_seconds: float | None = None

    async def wait(
        self,
        gen: PQGen[ResultT],
        interval: float = 0.1,
        timeout: float | None = None,  # noqa: ASYNC109
    ) -> ResultT:
        try:
            return await super().wait(gen, interval, timeout or self.response_timeout_seconds)
        except psycopg.OperationalError:
            # A statement that is still active after an error has timed out.
            if self.info.transaction_status == TransactionStatus.ACTIVE:
                await self.close()
            raise


async def open_connection(database_url: str, timeout_seconds: int) -> TimeoutConnection:
    """Connect with `timeout_seconds` as the limit of a statement and of an idle transaction."""
    connection = await TimeoutConnection.connect(
        database_url,
        connect_timeout=2,
        tcp_user_timeout=5000,
        keepalives_idle=15,
        keepalives_interval=5,
        options=(
            f"-c timezone=UTC -c statement_timeout={timeout_seconds}s "
            f"-c idle_in_transaction_session_timeout={timeout_seconds}s"
        ),
    )
    connection.response_timeout_seconds = timeout_seconds + RESPONSE_MARGIN_SECONDS
    return connection


@asynccontextmanager
async def open_database(
    database_url: str, timeout_seconds: int = DEFAULT_DATABASE_TIMEOUT_SECONDS
) -> AsyncIterator[SessionFactory]:
    """Open a pool that connects on first use and replaces closed or unresponsive connections."""
    engine = create_async_engine(
        build_driver_url(database_url),
        async_creator=lambda: open_connection(database_url, timeout_seconds),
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
