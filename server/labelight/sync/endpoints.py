from typing import Annotated

from fastapi import APIRouter, Query

from labelight.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from labelight.dependencies import DatabaseSession
from labelight.errors import BODY_ERRORS, ErrorCode, describe_errors
from labelight.sync import pull, push
from labelight.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


@router.get("/sync", responses=describe_errors(*AUTHENTICATION_ERRORS, ErrorCode.INVALID_REQUEST))
async def pull_changes(
    user: CurrentUser, session: DatabaseSession, since: Annotated[int, Query(ge=0)] = 0
) -> PullResponse:
    """Return one page of the records that changed after revision `since`, in revision order."""
    return await pull.pull_changes(session, user, since)


@router.put(
    "/sync",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, *BODY_ERRORS, ErrorCode.RECORD_LIMIT_EXCEEDED
    ),
)
async def push_mutations(
    body: PushRequest, user: CurrentUser, session: DatabaseSession
) -> PushResponse:
    """Apply all mutations in order, or none. Every addressed record gets a new revision."""
    return PushResponse(revision=await push.push_mutations(session, user.id, body.mutations))
