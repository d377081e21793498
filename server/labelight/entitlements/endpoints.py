from fastapi import APIRouter

from labelight.accounts.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from labelight.dependencies import DatabaseSession
from labelight.entitlements import service
from labelight.entitlements.dependencies import Verifier
from labelight.entitlements.schemas import Entitlement, ReceiptRequest
from labelight.errors import BODY_ERRORS, ErrorCode, describe_errors

router = APIRouter(tags=["entitlements"])


@router.get("/entitlement", responses=describe_errors(*AUTHENTICATION_ERRORS))
async def get_entitlement(user: CurrentUser, session: DatabaseSession) -> Entitlement:
    """Return the user's current entitlement."""
    return await service.get_entitlement(session, user.id)


@router.put(
    "/entitlement",
    responses=describe_errors(*AUTHENTICATION_ERRORS, *BODY_ERRORS, ErrorCode.INVALID_RECEIPT),
)
async def redeem_receipt(
    body: ReceiptRequest, user: CurrentUser, session: DatabaseSession, verifier: Verifier
) -> Entitlement:
    """Verify a store receipt and replace the user's entitlement with its subscription."""
    return await service.redeem_receipt(session, verifier, user.id, body.receipt)
