"""One-time sign-in codes."""

import secrets
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts.hashing import compute_keyed_hash
from labelight.accounts.models import SignInCode
from labelight.errors import ApiError, ErrorCode

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_code(secret: SecretStr, email: str, code: str) -> str:
    return compute_keyed_hash(secret, "code", f"{email}:{code}")


async def store_code(session: AsyncSession, secret: SecretStr, email: str, code: str) -> None:
    """Make `code` the only valid code of `email`."""
    values = {
        "code_hash": hash_code(secret, email, code),
        "attempt_count": 0,
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def consume_code(session: AsyncSession, secret: SecretStr, email: str, code: str) -> None:
    """Delete the stored code if it equals `code`. Otherwise count the attempt and raise."""
    # The update locks the row, so concurrent attempts are counted one at a time.
    stored_hash = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.attempt_count < MAX_ATTEMPTS,
            SignInCode.expires_at > func.now(),
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    if not secrets.compare_digest(stored_hash or "", hash_code(secret, email, code)):
        # Without this commit, the error would roll the attempt count back.
        await session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "The code is incorrect, expired or already used.")
    await delete_code(session, email)


async def delete_code(session: AsyncSession, email: str) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.email == email))
