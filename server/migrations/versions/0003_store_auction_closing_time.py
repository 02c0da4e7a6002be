"""Store the closing time of past auctions"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("auctions", sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(op.f("ix_auctions_closed_at"), "auctions", ["closed_at"])


def downgrade() -> None:
    op.drop_column("auctions", "closed_at")
