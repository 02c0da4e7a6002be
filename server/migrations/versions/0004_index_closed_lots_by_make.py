"""Index closed lots by make and model"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(op.f("ix_closed_lots_make_key_model_key"), "closed_lots", ["make_key", "model_key"])


def downgrade() -> None:
    op.drop_index(op.f("ix_closed_lots_make_key_model_key"), "closed_lots")
