"""Session tokens: signed JWTs that the server can revoke."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts.models import SessionToken, User
from labelight.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=180)

# Built once, because it runs on every authenticated request.
SELECT_TOKEN_OWNER = select(
    User.email,
    User.sync_revision,
    exists()
    .where(SessionToken.id == bindparam("token_id"), SessionToken.user_id == User.id)
    .label("has_token"),
).where(User.id == bindparam("user_id"))


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    token_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    email: str
    sync_revision: int
    token_id: UUID


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)


def issue_token(session: AsyncSession, secret: SecretStr, user_id: UUID) -> str:
    row = SessionToken(id=uuid4(), user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(row)
    payload = {"sub": str(user_id), "jti": str(row.id), "exp": row.expires_at}
    return jwt.encode(payload, load_signing_key(secret), ALGORITHM)


def decode_token(secret: SecretStr, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "jti", "exp"]},
        )
        return TokenClaims(
            user_id=UUID(payload["sub"]),
            token_id=UUID(payload["jti"]),
            expires_at=datetime.fromtimestamp(payload["exp"], UTC),
        )
    except (jwt.InvalidTokenError, ValueError):
        raise ApiError(ErrorCode.INVALID_TOKEN, "The token is invalid or expired.") from None


async def load_token_owner(session: AsyncSession, claims: TokenClaims) -> AuthenticatedUser:
    connection = await session.connection()
    result = await connection.execute(
        SELECT_TOKEN_OWNER, {"user_id": claims.user_id, "token_id": claims.token_id}
    )
    owner = result.one_or_none()
    # The signature proves that the account existed, so its deletion needs no stored marker.
    if owner is None:
        raise build_account_deleted_error()
    if not owner.has_token:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The token was revoked.")
    return AuthenticatedUser(claims.user_id, owner.email, owner.sync_revision, claims.token_id)


async def revoke_token(session: AsyncSession, token_id: UUID) -> None:
    await session.execute(delete(SessionToken).where(SessionToken.id == token_id))


def build_account_deleted_error() -> ApiError:
    return ApiError(ErrorCode.ACCOUNT_DELETED, "The token's account was deleted.")
