"""The interface that an App Store or Google Play adapter implements."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from labelight.errors import ApiError, ErrorCode

PaidPlan = Literal["monthly", "yearly"]


@dataclass(frozen=True)
class Subscription:
    plan: PaidPlan
    trial_active: bool
    expires_at: datetime


class InvalidReceiptError(ApiError):
    """The store does not recognise the receipt, or has revoked the purchase."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_RECEIPT, message)


class StoreUnavailableError(ApiError):
    """The store did not answer, so the receipt's validity is unknown."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str, /) -> Subscription:
        """Return the current state of the receipt's subscription, which may have expired.

        Raises `InvalidReceiptError` or `StoreUnavailableError`.
        """


class RejectingReceiptVerifier:
    """The verifier of a server that has no store adapter."""

    async def verify_receipt(self, _receipt: str, /) -> Subscription:
        raise InvalidReceiptError("This server has no store adapter and accepts no receipt.")
