from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Enum, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from versine.accounts.models import User
from versine.database import Base


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Purchase(Base):
    """One payment. It entitles its owner to the pack until it is revoked."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "store_key", "environment"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store: Mapped[Store] = mapped_column(Enum(Store, native_enum=False, length=32))
    environment: Mapped[str]
    # Apple's original transaction id or Google's purchase token.
    store_key: Mapped[str]
    # Apple's transaction id or Google's order id.
    transaction_id: Mapped[str]
    pack_id: Mapped[str] = mapped_column(ForeignKey("sound_packs.id"))
    # Null after the owner's account is deleted, or when a refund arrives before the receipt.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    verified_at: Mapped[datetime] = mapped_column(server_default=func.now())
    needs_acknowledgement: Mapped[bool] = mapped_column(default=False)
    revoked_at: Mapped[datetime | None]
    # The store's time of the latest refund or reversal applied; an older one is ignored.
    revocation_changed_at: Mapped[datetime | None]
