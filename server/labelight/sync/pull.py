"""Reads a user's changes in revision order."""

from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts.tokens import AuthenticatedUser
from labelight.sync.queries import select_changes
from labelight.sync.schemas import PullResponse
from labelight.sync.tables import convert_to_fields

PAGE_SIZE = 500


async def pull_changes(session: AsyncSession, user: AuthenticatedUser, since: int) -> PullResponse:
    if since >= user.sync_revision:
        return PullResponse(records=[], revision=user.sync_revision, has_more=False)

    rows = await select_changes(session, user.id, since, limit=PAGE_SIZE + 1)
    page = rows[:PAGE_SIZE]
    return PullResponse(
        records=[convert_to_fields(row.record_type, row.columns) for row in page],
        revision=page[-1].revision if page else since,
        has_more=len(rows) > PAGE_SIZE,
    )
