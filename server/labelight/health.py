"""The endpoint that load balancers poll."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from labelight.dependencies import DatabaseSession
from labelight.errors import ErrorCode, describe_errors
from labelight.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(ErrorCode.SERVICE_UNAVAILABLE))
async def check_health(session: DatabaseSession) -> Health:
    """Check that the database answers a query."""
    await session.execute(text("SELECT 1"))
    return Health(status="ok")
