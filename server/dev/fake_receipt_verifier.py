"""Accepts the receipts that the app's dev/FakeBilling.ts issues."""

from typing import Literal

from pydantic import ValidationError

from labelight.entitlements.verifier import InvalidReceiptError, PaidPlan, Subscription
from labelight.schemas import Schema, Timestamp


class FakeReceipt(Schema):
    issuer: Literal["labelight-dev"]
    plan: PaidPlan
    trial_active: bool
    expires_at: Timestamp


class FakeReceiptVerifier:
    async def verify_receipt(self, receipt: str, /) -> Subscription:
        try:
            content = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            raise InvalidReceiptError("The receipt is not a development receipt.") from None
        return Subscription(content.plan, content.trial_active, content.expires_at)
