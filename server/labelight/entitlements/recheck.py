"""Verifies stored receipts again, to learn of renewals and refunds while the app is closed."""

import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from labelight.accounts.service import lock_user
from labelight.entitlements.models import EntitlementRow
from labelight.entitlements.service import save_subscription
from labelight.entitlements.verifier import InvalidReceiptError, ReceiptVerifier, Subscription
from labelight.errors import ApiError

logger = logging.getLogger(__name__)

RECHECK_INTERVAL = timedelta(days=1)
# A store can renew an expired subscription while it retries a failed payment.
BILLING_RETRY_PERIOD = timedelta(days=60)


async def recheck_entitlements(session: AsyncSession, verifier: ReceiptVerifier) -> None:
    """Verify each receipt once per `RECHECK_INTERVAL`, and as soon as its period has ended."""
    due_receipts = await session.execute(
        select(EntitlementRow.user_id, EntitlementRow.receipt).where(
            EntitlementRow.receipt.is_not(None),
            EntitlementRow.expires_at > func.now() - BILLING_RETRY_PERIOD,
            or_(
                EntitlementRow.verified_at <= func.now() - RECHECK_INTERVAL,
                EntitlementRow.expires_at.between(EntitlementRow.verified_at, func.now()),
            ),
        )
    )
    await session.commit()
    for row in due_receipts:
        try:
            await recheck_receipt(session, verifier, row.user_id, row.receipt)
        except ApiError as error:
            logger.warning("The receipt of user %s was not re-checked: %s", row.user_id, error)
        await session.commit()


async def recheck_receipt(
    session: AsyncSession, verifier: ReceiptVerifier, user_id: UUID, receipt: str
) -> None:
    try:
        subscription = await verifier.verify_receipt(receipt)
    except InvalidReceiptError:
        subscription = None

    await lock_user(session, user_id)
    stored = await session.get_one(EntitlementRow, user_id)
    if stored.receipt != receipt:
        # A purchase or a grant replaced the receipt while the store was answering.
        return
    if subscription is None:
        ended = Subscription(stored.plan, trial_active=False, expires_at=datetime.now(UTC))
        await save_subscription(session, user_id, ended, receipt=None)
    else:
        await save_subscription(session, user_id, subscription, receipt)
