"""Create the catalogue tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sound_packs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("sound_packs_pkey")),
        sa.UniqueConstraint("product_id", name=op.f("sound_packs_product_id_key")),
    )


def downgrade() -> None:
    op.drop_table("sound_packs")
