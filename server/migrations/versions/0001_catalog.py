"""Create the catalogue tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_releases",
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "published_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.PrimaryKeyConstraint("version", name=op.f("catalog_releases_pkey")),
    )
    op.create_table(
        "sound_packs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=True),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("withdrawn", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("sound_packs_pkey")),
        sa.UniqueConstraint("product_id", name=op.f("sound_packs_product_id_key")),
    )
    op.create_table(
        "catalog_sounds",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("pack_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("engine_params", JSONB(), nullable=False),
        sa.Column("sample_url", sa.Text(), nullable=True),
        sa.Column("sample_root_note", sa.Integer(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("withdrawn", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("catalog_sounds_pkey")),
        sa.ForeignKeyConstraint(
            ["pack_id"], ["sound_packs.id"], name=op.f("catalog_sounds_pack_id_fkey")
        ),
    )


def downgrade() -> None:
    op.drop_table("catalog_sounds")
    op.drop_table("sound_packs")
    op.drop_table("catalog_releases")
