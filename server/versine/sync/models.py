from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from versine.accounts.models import User
from versine.database import Base


class SyncedDocument(Base):
    """A user's document at its latest revision. A deleted one remains as a tombstone."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    id: Mapped[UUID]
    revision: Mapped[int] = mapped_column(BigInteger)
    deleted: Mapped[bool]
    # JSON rather than JSONB: PostgreSQL copies the stored text into a response without parsing it.
    content: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[PrimaryKeyConstraint, Index]:
        return PrimaryKeyConstraint("user_id", "id"), Index(None, "user_id", "revision")


class Preset(SyncedDocument):
    __tablename__ = "presets"


class LiveSetup(SyncedDocument):
    __tablename__ = "live_setups"
