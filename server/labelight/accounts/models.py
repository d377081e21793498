from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from labelight.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The highest revision among the user's sync records.
    sync_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The number of sync records of each type, so that a write never has to count rows.
    record_counts: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")


class SessionToken(Base):
    """A JWT is valid only while the row with its `jti` claim exists."""

    __tablename__ = "session_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    """The latest code that was sent to an address, which need not have an account."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
