from uuid import UUID

from pydantic import Field

from labelight.schemas import Schema
from labelight.sync.records import SyncRecord

MAX_BATCH_SIZE = 500


class Mutation(Schema):
    mutation_id: UUID
    record: SyncRecord


class PushRequest(Schema):
    mutations: list[Mutation] = Field(max_length=MAX_BATCH_SIZE)


class PushResponse(Schema):
    revision: int = Field(
        description="The user's latest revision. As `since`, it would skip records not yet pulled."
    )


class PullResponse(Schema):
    records: list[SyncRecord]
    revision: int = Field(description="The value of `since` for the next request.")
    has_more: bool


class SubscribeMessage(Schema):
    """The first message of a WebSocket client."""

    token: str
