from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts import codes, tokens
from labelight.accounts.emails import send_code_email
from labelight.accounts.hashing import compute_keyed_hash
from labelight.accounts.models import SessionToken, SignInCode, User
from labelight.accounts.schemas import VerifyResponse
from labelight.accounts.tokens import AuthenticatedUser
from labelight.errors import ApiError
from labelight.notifications import publish_change
from labelight.rate_limits import RateLimit, decrement_counter, delete_counters, enforce_rate_limit
from labelight.schemas import Language
from labelight.settings import ApiSettings


def hash_email(settings: ApiSettings, email: str) -> str:
    return compute_keyed_hash(settings.jwt_secret, "email", email)


async def send_code(
    session: AsyncSession, settings: ApiSettings, email: str, language: Language
) -> None:
    """Email a new code. It never reads `users`, so it cannot reveal that an account exists."""
    limit = RateLimit("codes_per_address", settings.codes_per_address_per_hour, timedelta(hours=1))
    email_hash = hash_email(settings, email)
    await enforce_rate_limit(session, limit, email_hash)

    # Sending before storing keeps the previous code valid when SMTP fails, and holds no
    # database connection while the SMTP server answers.
    code = codes.generate_code()
    try:
        await send_code_email(settings, email, code, language)
    except ApiError:
        await decrement_counter(session, limit, email_hash)
        raise
    await codes.store_code(session, settings.jwt_secret, email, code)


async def sign_in(
    session: AsyncSession, settings: ApiSettings, email: str, code: str
) -> VerifyResponse:
    """Exchange a code for a token. The first sign-in of `email` creates its account."""
    await codes.consume_code(session, settings.jwt_secret, email, code)
    # Unlike DO NOTHING, the no-op update returns the id of an existing row.
    result = await session.execute(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    user_id = result.scalar_one()
    token = tokens.issue_token(session, settings.jwt_secret, user_id)
    return VerifyResponse(token=token, account_id=user_id, email=email)


async def sign_out(session: AsyncSession, user: AuthenticatedUser) -> None:
    await tokens.revoke_token(session, user.token_id)
    await publish_change(session, user.id)


async def delete_account(
    session: AsyncSession, settings: ApiSettings, user: AuthenticatedUser
) -> None:
    await codes.delete_code(session, user.email)
    # Foreign keys cascade to the tokens, the entitlement and all sync tables.
    await session.execute(delete(User).where(User.id == user.id))
    await delete_counters(session, [str(user.id), hash_email(settings, user.email)])
    await publish_change(session, user.id)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Make the user's other writes, and account deletion, wait until this transaction ends."""
    user = await session.get(User, user_id, with_for_update=True)
    if user is None:
        raise tokens.build_account_deleted_error()
    return user


async def delete_expired_credentials(session: AsyncSession) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= func.now()))
    await session.execute(delete(SessionToken).where(SessionToken.expires_at <= func.now()))
