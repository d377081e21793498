from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts.models import User
from labelight.accounts.service import lock_user
from labelight.entitlements.models import EntitlementRow
from labelight.entitlements.schemas import Entitlement
from labelight.entitlements.verifier import PaidPlan, ReceiptVerifier, Subscription
from labelight.errors import ApiError, ErrorCode
from labelight.notifications import publish_change


async def get_entitlement(session: AsyncSession, user_id: UUID) -> Entitlement:
    row = await session.get(EntitlementRow, user_id)
    now = datetime.now(UTC)
    if row is None or row.expires_at <= now:
        return Entitlement(
            is_premium=False,
            plan="none",
            trial_active=False,
            expires_at=row.expires_at if row else None,
            checked_at=now,
        )
    return Entitlement(
        is_premium=True,
        plan=row.plan,
        trial_active=row.trial_active,
        expires_at=row.expires_at,
        checked_at=now,
    )


async def redeem_receipt(
    session: AsyncSession, verifier: ReceiptVerifier, user_id: UUID, receipt: str
) -> Entitlement:
    subscription = await verifier.verify_receipt(receipt)
    await save_subscription(session, user_id, subscription, receipt)
    return await get_entitlement(session, user_id)


async def grant_premium(
    session: AsyncSession, email: str, plan: PaidPlan, duration: timedelta
) -> Subscription:
    user_id = await session.scalar(select(User.id).where(User.email == email))
    if user_id is None:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"No account has the address {email}. The user must sign in first."
        )
    subscription = Subscription(plan, trial_active=False, expires_at=datetime.now(UTC) + duration)
    await save_subscription(session, user_id, subscription, receipt=None)
    return subscription


async def save_subscription(
    session: AsyncSession, user_id: UUID, subscription: Subscription, receipt: str | None
) -> None:
    await lock_user(session, user_id)
    is_unchanged = await session.scalar(
        select(select(EntitlementRow).filter_by(user_id=user_id, **asdict(subscription)).exists())
    )
    values = {**asdict(subscription), "receipt": receipt, "verified_at": func.now()}
    await session.execute(
        insert(EntitlementRow)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[EntitlementRow.user_id], set_=values)
    )
    # A client may answer a notification by resending its receipt, which must not notify again.
    if not is_unchanged:
        await publish_change(session, user_id)
