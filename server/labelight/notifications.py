"""Tells every replica that a user's state changed, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.database import open_connection

logger = logging.getLogger(__name__)

CHANNEL = "user_changes"
RECONNECT_DELAY_SECONDS = 1


async def publish_change(session: AsyncSession, user_id: UUID) -> None:
    """Notify the subscribers of `user_id` when, and only if, the transaction commits."""
    await session.execute(select(func.pg_notify(CHANNEL, str(user_id))))


class ChangeListener:
    """Shares one LISTEN connection between all subscribers in this process."""

    def __init__(self) -> None:
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each change. The subscriber clears it."""
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    async def listen_forever(self, database_url: str, timeout_seconds: int) -> None:
        while True:
            try:
                await self._dispatch_notifications(database_url, timeout_seconds)
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed and will be reopened: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self, database_url: str, timeout_seconds: int) -> None:
        async with await open_connection(database_url, timeout_seconds) as connection:
            await connection.set_autocommit(True)
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL does not keep the notifications that were sent while disconnected.
            for user_id in self._events_by_user_id:
                self._notify_subscribers(user_id)
            while True:
                async for notification in connection.notifies(timeout=timeout_seconds):
                    self._notify_subscribers(notification.payload)
                # Only a query distinguishes an unresponsive connection from an idle one.
                await connection.execute("SELECT 1")

    def _notify_subscribers(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()


@asynccontextmanager
async def open_change_listener(
    database_url: str, timeout_seconds: int
) -> AsyncIterator[ChangeListener]:
    listener = ChangeListener()
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(listener.listen_forever(database_url, timeout_seconds))
        yield listener
        task.cancel()
