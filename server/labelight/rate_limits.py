"""Fixed-window rate limits. The counters are in PostgreSQL, so all replicas share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Interval, bindparam, case, delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from labelight.database import Base
from labelight.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    # An unlogged table is written without a disk flush. A crash only resets the counters.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    subject: Mapped[str] = mapped_column(primary_key=True)
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


IS_EXPIRED = RateLimitCounter.expires_at <= func.now()
NEW_WINDOW_END = func.now() + bindparam("window", type_=Interval)

# Built once, because it runs on every authenticated request.
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(request_count=1, expires_at=NEW_WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.subject, RateLimitCounter.limit_name],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case((IS_EXPIRED, NEW_WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
)


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one request of `subject`, and raise `rate_limited` when it exceeds `limit`.

    Commits `session`, so that a request that fails later is still counted.
    """
    connection = await session.connection()
    result = await connection.execute(
        INCREMENT_COUNTER, {"subject": subject, "limit_name": limit.name, "window": limit.window}
    )
    request_count, expires_at, now = result.one()
    await session.commit()
    if request_count > limit.max_requests:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The rate limit {limit.name} allows {limit.max_requests} requests "
            f"in {limit.window.total_seconds():.0f} seconds.",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def decrement_counter(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Undo `enforce_rate_limit` for a request that the server failed. Commits `session`."""
    await session.execute(
        update(RateLimitCounter)
        .filter_by(subject=subject, limit_name=limit.name)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
    await session.commit()


async def delete_counters(session: AsyncSession, subjects: list[str]) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.subject.in_(subjects)))


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(delete(RateLimitCounter).where(IS_EXPIRED))
