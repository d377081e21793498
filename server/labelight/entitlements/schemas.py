from typing import Literal

from pydantic import Field

from labelight.schemas import Schema, StorableText, Timestamp


class ReceiptRequest(Schema):
    receipt: StorableText = Field(max_length=100_000)


class Entitlement(Schema):
    is_premium: bool
    plan: Literal["monthly", "yearly", "none"]
    trial_active: bool
    expires_at: Timestamp | None = Field(description="In the past once Premium has ended.")
    checked_at: Timestamp = Field(description="The server's time of this response.")
