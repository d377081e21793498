from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from labelight.accounts.models import User
from labelight.database import Base
from labelight.entitlements.verifier import PaidPlan


class EntitlementRow(Base):
    __tablename__ = "entitlements"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    plan: Mapped[PaidPlan] = mapped_column(Text)
    trial_active: Mapped[bool]
    expires_at: Mapped[datetime]
    # Null for an operator's grant, which is never re-checked.
    receipt: Mapped[str | None]
    verified_at: Mapped[datetime]
