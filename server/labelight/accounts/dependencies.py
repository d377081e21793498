"""Identifies the caller of a request and applies the caller's rate limit."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts.hashing import compute_keyed_hash
from labelight.accounts.tokens import AuthenticatedUser, TokenClaims, decode_token, load_token_owner
from labelight.dependencies import DatabaseSession, Settings
from labelight.errors import ApiError, ErrorCode
from labelight.rate_limits import RateLimit, enforce_rate_limit
from labelight.settings import ApiSettings

# The errors of every endpoint that depends on `CurrentUser`.
AUTHENTICATION_ERRORS = (
    ErrorCode.INVALID_TOKEN,
    ErrorCode.ACCOUNT_DELETED,
    ErrorCode.RATE_LIMITED,
    ErrorCode.SERVICE_UNAVAILABLE,
)

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def authenticate_request(
    session: AsyncSession, settings: ApiSettings, claims: TokenClaims
) -> AuthenticatedUser:
    """Load the token's owner and count the request. No database connection stays checked out."""
    # The two statements need no transaction, and omitting it saves two round trips per request.
    await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    user = await load_token_owner(session, claims)
    limit = RateLimit(
        "requests_per_user", settings.requests_per_user_per_minute, timedelta(minutes=1)
    )
    await enforce_rate_limit(session, limit, str(user.id))
    return user


async def get_current_user(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: DatabaseSession,
    settings: Settings,
) -> AuthenticatedUser:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The Authorization header has no bearer token.")
    claims = decode_token(settings.jwt_secret, credentials.credentials)
    return await authenticate_request(session, settings, claims)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


def identify_client(host: str) -> str:
    """Reduce an IPv6 `host` to its /64 network, all of which one subscriber controls."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def limit_sign_in_requests(
    request: Request, session: DatabaseSession, settings: Settings
) -> None:
    limit = RateLimit(
        "sign_in_requests_per_client",
        settings.sign_in_requests_per_client_per_hour,
        timedelta(hours=1),
    )
    client = identify_client(request.client.host if request.client else "")
    client_hash = compute_keyed_hash(settings.jwt_secret, "client", client)
    await enforce_rate_limit(session, limit, client_hash)
