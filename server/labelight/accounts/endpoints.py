from fastapi import APIRouter, Depends, status

from labelight.accounts import service
from labelight.accounts.dependencies import (
    AUTHENTICATION_ERRORS,
    CurrentUser,
    limit_sign_in_requests,
)
from labelight.accounts.schemas import CodeRequest, VerifyRequest, VerifyResponse
from labelight.dependencies import DatabaseSession, Settings
from labelight.errors import BODY_ERRORS, ErrorCode, describe_errors

SIGN_IN_ERRORS = (*BODY_ERRORS, ErrorCode.RATE_LIMITED, ErrorCode.SERVICE_UNAVAILABLE)

router = APIRouter(tags=["accounts"])


@router.post(
    "/auth/request",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(limit_sign_in_requests)],
    responses=describe_errors(*SIGN_IN_ERRORS, ErrorCode.EMAIL_UNAVAILABLE),
)
async def request_code(body: CodeRequest, session: DatabaseSession, settings: Settings) -> None:
    """Email a one-time code, which replaces any earlier code of the address."""
    await service.send_code(session, settings, body.email, body.language)


@router.post(
    "/auth/verify",
    dependencies=[Depends(limit_sign_in_requests)],
    responses=describe_errors(*SIGN_IN_ERRORS, ErrorCode.INVALID_CODE),
)
async def verify_code(
    body: VerifyRequest, session: DatabaseSession, settings: Settings
) -> VerifyResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    return await service.sign_in(session, settings, body.email, body.code)


@router.post(
    "/auth/sign-out",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(*AUTHENTICATION_ERRORS),
)
async def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    """Revoke the request's token. The account's other tokens stay valid."""
    await service.sign_out(session, user)


@router.delete(
    "/account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(*AUTHENTICATION_ERRORS),
)
async def delete_account(user: CurrentUser, session: DatabaseSession, settings: Settings) -> None:
    """Delete the account and all of its data."""
    await service.delete_account(session, settings, user)
