"""Dependencies that the endpoints of every domain use."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.settings import ApiSettings


async def get_settings(connection: HTTPConnection) -> ApiSettings:
    settings: ApiSettings = connection.state.settings
    return settings


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Commit before the response is sent, or roll back when the endpoint raises.

    The session holds a pooled connection only between its first query and the next commit.
    """
    async with connection.state.session_factory() as session:
        yield session
        await session.commit()


Settings = Annotated[ApiSettings, Depends(get_settings)]
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
