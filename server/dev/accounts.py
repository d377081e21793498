"""Creates signed-in accounts for tests and benchmarks, without an email."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts.codes import generate_code, store_code
from labelight.accounts.schemas import VerifyResponse
from labelight.accounts.service import sign_in
from labelight.database import run_in_session
from labelight.entitlements.service import grant_premium
from labelight.settings import ApiSettings


def create_account(settings: ApiSettings, email: str, *, is_premium: bool) -> VerifyResponse:
    """Return a new token of the account of `email`, which is created unless it exists."""

    async def sign_in_without_email(session: AsyncSession) -> VerifyResponse:
        code = generate_code()
        await store_code(session, settings.jwt_secret, email, code)
        account = await sign_in(session, settings, email, code)
        if is_premium:
            await grant_premium(session, email, "monthly", timedelta(days=30))
        return account

    return run_in_session(settings.database_url, sign_in_without_email)
