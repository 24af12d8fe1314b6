"""The published catalogue. Rows are withdrawn and never deleted, because presets refer to them."""

from datetime import datetime
from typing import Any

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from versine.database import Base


class CatalogRelease(Base):
    """One row for each publish that changed something. The highest is the catalogue's version."""

    __tablename__ = "catalog_releases"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    published_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SoundPack(Base):
    __tablename__ = "sound_packs"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    product_id: Mapped[str | None] = mapped_column(unique=True)
    size_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    sha256: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=0)
    withdrawn: Mapped[bool] = mapped_column(default=False)

    @property
    def free(self) -> bool:
        return self.product_id is None


class CatalogSound(Base):
    __tablename__ = "catalog_sounds"

    id: Mapped[str] = mapped_column(primary_key=True)
    pack_id: Mapped[str] = mapped_column(ForeignKey(SoundPack.id))
    name: Mapped[str]
    category: Mapped[str]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    engine_params: Mapped[dict[str, Any]] = mapped_column(JSONB)
    sample_url: Mapped[str | None]
    sample_root_note: Mapped[int | None]
    version: Mapped[int]
    withdrawn: Mapped[bool]
