from sqlalchemy.orm import Mapped, mapped_column

from versine.database import Base


class SoundPack(Base):
    __tablename__ = "sound_packs"

    id: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[str | None] = mapped_column(unique=True)
