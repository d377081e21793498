from typing import Annotated

from fastapi import Depends, Request

from labelight.accounts.dependencies import CurrentUser
from labelight.accounts.tokens import AuthenticatedUser
from labelight.dependencies import DatabaseSession
from labelight.entitlements.service import get_entitlement
from labelight.entitlements.verifier import ReceiptVerifier
from labelight.errors import ApiError, ErrorCode


async def get_receipt_verifier(request: Request) -> ReceiptVerifier:
    verifier: ReceiptVerifier = request.state.receipt_verifier
    return verifier


async def require_premium(user: CurrentUser, session: DatabaseSession) -> AuthenticatedUser:
    entitlement = await get_entitlement(session, user.id)
    # Return the connection to the pool before the endpoint starts a slow upload.
    await session.commit()
    if not entitlement.is_premium:
        raise ApiError(ErrorCode.PREMIUM_REQUIRED, "The account has no Premium entitlement.")
    return user


Verifier = Annotated[ReceiptVerifier, Depends(get_receipt_verifier)]
PremiumUser = Annotated[AuthenticatedUser, Depends(require_premium)]
