"""Record when a mutation was applied."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "applied_mutations",
        sa.Column(
            "applied_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index(op.f("ix_applied_mutations_applied_at"), "applied_mutations", ["applied_at"])


def downgrade() -> None:
    op.drop_column("applied_mutations", "applied_at")
